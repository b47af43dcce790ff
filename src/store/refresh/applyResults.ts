import { millisecondsInHour } from 'date-fns/constants'
import pLimit from 'p-limit'

import { NEVER_FETCHED, statusAfterAnswer, statusAfterFailure } from '@/src/feeds/http/status'
import type { FeedItems, IdentifiedItem } from '@/src/stories/intake'
import { newestItems } from '@/src/stories/retention'
import { createStoryIndex, type StoryIndex } from '@/src/stories/storyIndex'
import { isAdvert } from '@/src/stories/title/adverts'
import type { Feed, FeedItem, FeedStatus, News, RefreshRecord, Time } from '@/src/types'
import { inOneStep } from '@/src/work'

import { enabledSources, type SourceList } from '../sources/sourceList'
import type { AppStore, LatestNews, Services } from '../state'
import { CLOCK_TOLERANCE } from './hostClock'
import type { Attempt, Verdict } from './verdicts'

export interface Results {
  answers: Attempt[]
  verdicts?: Verdict[]
  /** The answer was of no use, and its feed must be asked again. */
  onDropped(answer: Attempt): void
  /** Published together with the news. */
  report?(): Partial<LatestNews>
}

type Statuses = LatestNews['statuses']

/** The steps of a refresh after its fetches: group, store, publish. One set of results at a time. */
export interface ResultPipeline {
  /** Reads what earlier refreshes stored. */
  load(record: RefreshRecord): Promise<Pick<LatestNews, 'news' | 'statuses'>>
  apply(results: Results): Promise<void>
  /** Drops the status of a feed that is not listed, and the articles that only it carried. Nothing expires. */
  forgetFeed(feedId: string): Promise<void>
}

/** Each hash is a native call, so a long feed must not ask for all of them at once. */
const ITEMS_AT_ONCE = 50

const mapStatuses = (statuses: Statuses, change: (status: FeedStatus) => Partial<FeedStatus>): Statuses =>
  Object.fromEntries(Object.entries(statuses).map(([id, status]) => [id, { ...status, ...change(status) }]))

/** For when articles have gone missing, which only whole downloads bring back. */
const withoutValidators = (statuses: Statuses): Statuses => mapStatuses(statuses, () => ({ validators: null }))

/** A clock that ran ahead has expired articles early, and dated fetches in the future. */
const afterClockWentBack = (statuses: Statuses, now: Time): Statuses =>
  mapStatuses(withoutValidators(statuses), ({ lastFetchedAt }) => ((lastFetchedAt ?? 0) > now ? { lastFetchedAt: null } : {}))

export function createResultPipeline(
  store: AppStore,
  { storage, hash, run }: Services,
  now: () => Time,
  sourceList: SourceList
): ResultPipeline {
  const inTurn = pLimit(1)
  let index: StoryIndex

  /** Leaves out adverts. An item that is already an article has passed that test, and has its id. */
  function withIds(items: FeedItem[], feed: Feed): Promise<IdentifiedItem>[] {
    return items.flatMap((item) => {
      const id = index.idOfLink(item.link)
      if (id !== undefined) return Promise.resolve({ ...item, id })
      return isAdvert(item, feed) ? [] : hash(item.link).then((hashed) => ({ ...item, id: hashed }))
    })
  }

  async function identify(items: FeedItem[], feed: Feed): Promise<IdentifiedItem[]> {
    const identified: IdentifiedItem[] = []
    for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
      const batch = items.slice(start, start + ITEMS_AT_ONCE)
      identified.push(...(await run(inOneStep(() => Promise.all(withIds(batch, feed))))))
    }
    return identified
  }

  async function itemsOf({ feed, outcome }: Attempt, time: Time): Promise<FeedItems[]> {
    if (outcome.result !== 'read') return []
    const { validators, lastFetchedAt } = store.getState().statuses[feed.id] ?? NEVER_FETCHED
    const firstFetch = validators === null || Math.abs(time - (lastFetchedAt ?? 0)) > millisecondsInHour
    return [{ feed, firstFetch, items: await identify(newestItems(outcome.feed.items, time), feed) }]
  }

  /** Keeps only the statuses of feeds that are listed. */
  function statusesAfter(before: Statuses, answers: Attempt[], verdicts: Verdict[]): Statuses {
    const { sources, clockOffset } = store.getState()
    const statuses = { ...before }
    const statusOf = ({ id, url }: Feed): FeedStatus => ({ ...(statuses[id] ?? NEVER_FETCHED), fetchedUrl: url })
    for (const { feed, outcome } of answers) {
      if (outcome.result !== 'failed') statuses[feed.id] = statusAfterAnswer(statusOf(feed), outcome, outcome.endedAt + clockOffset)
    }
    for (const { feed, outcome, isShown, isCounted } of verdicts) {
      if (isShown) statuses[feed.id] = statusAfterFailure(statusOf(feed), outcome, isCounted, outcome.endedAt + clockOffset)
    }
    return Object.fromEntries(sources.filter(({ id }) => id in statuses).map(({ id }) => [id, statuses[id]]))
  }

  /** An answer is left out if its links cannot be hashed, and all are if the grouping fails. */
  async function group(answers: Attempt[], time: Time): Promise<{ news: News; taken: Attempt[] }> {
    const listed = await Promise.all(answers.map((answer) => itemsOf(answer, time).catch(() => null)))
    const feedItems = listed.flatMap((items) => items ?? [])
    const taken = answers.filter((_, at) => listed[at])
    const news = await run(index.update({ feedItems, feeds: store.getState().sources, now: time })).catch(() => null)
    return news ? { news, taken } : { news: store.getState().news, taken: [] }
  }

  async function write(news: News, statuses: Statuses, rankedAt: Time | null): Promise<void> {
    // A validator that was stored without its articles would hide them behind "not modified".
    if (!(await storage.news.write(news))) return
    await storage.statuses.write(statuses)
    await storage.lastRefresh.write({ rankedAt, clockOffset: store.getState().clockOffset, articleCount: news.articles.size })
  }

  async function forgetFeed(forgottenFeedId: string): Promise<void> {
    const { rankedAt, sources } = store.getState()
    const news = await run(index.update({ feedItems: [], feeds: sources, now: rankedAt ?? now(), forgottenFeedId }))
    const statuses = statusesAfter(store.getState().statuses, [], [])
    await write(news, statuses, rankedAt)
    sourceList.setState({ news, statuses })
  }

  async function apply({ answers, verdicts = [], onDropped, report }: Results): Promise<void> {
    const time = now()
    const before = store.getState()
    // With no answer from any host the clock is unchecked, so nothing expires and the board stays as it was ranked.
    const isOutage = answers.length === 0 && enabledSources(before.sources).length > 0
    const hasClockGoneBack = !isOutage && (before.rankedAt ?? 0) > time + CLOCK_TOLERANCE
    const usable = hasClockGoneBack ? answers.filter(({ outcome }) => outcome.result === 'read') : answers

    const { news, taken } = isOutage ? { news: before.news, taken: [] as Attempt[] } : await group(usable, time)
    const known = store.getState().statuses
    const statuses = statusesAfter(hasClockGoneBack ? afterClockWentBack(known, time) : known, taken, verdicts)
    const rankedAt = isOutage ? before.rankedAt : time
    await write(news, statuses, rankedAt)

    for (const answer of answers) if (!taken.includes(answer)) onDropped(answer)
    sourceList.setState({ news, statuses, rankedAt, ...report?.() })
  }

  return {
    async load({ articleCount }) {
      const [news, statuses] = await Promise.all([storage.news.read(), storage.statuses.read()])
      index = createStoryIndex(news)
      return { news, statuses: news.articles.size === articleCount ? statuses : withoutValidators(statuses) }
    },
    apply: (results) => inTurn(apply, results),
    forgetFeed: (feedId) => inTurn(forgetFeed, feedId)
  }
}
