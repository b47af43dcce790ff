import { millisecondsInHour } from 'date-fns/constants'
import pLimit from 'p-limit'

import { isAdvert } from '@/src/feeds/adverts'
import { NEVER_FETCHED, statusAfterAnswer, statusAfterFailure } from '@/src/feeds/http/status'
import type { FeedItems, IdentifiedItem } from '@/src/stories/intake'
import { newestItems } from '@/src/stories/retention'
import { createStoryIndex, type StoryIndex } from '@/src/stories/storyIndex'
import type { Feed, FeedItem, FeedStatus, News, RefreshRecord, Time } from '@/src/types'
import { inOneStep } from '@/src/work'

import { enabledSources, workingSources, type SourceList } from '../sources/sourceList'
import type { AppStore, LatestNews, Services } from '../state'
import type { Attempt, Blame } from './verdicts'

export interface Results {
  answers: Attempt[]
  failures?: Map<Attempt, Blame>
  /** Null if the answers do not tell. */
  clockOffset?: number | null
  /** The feed's answer could not be taken in, and its status is as it was. */
  onDropped(feedId: string): void
  /** Published together with the news. */
  report?(statuses: LatestNews['statuses']): Partial<LatestNews>
}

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

/** The latest time by which more than half of them had answered, or the earlier value if that is later. */
function updatedAtOf(working: FeedStatus[], before: Time | null, now: Time): Time | null {
  // A time in the future was taken from a wrong clock.
  const past = (time: Time | null): Time => (time !== null && time <= now ? time : 0)
  const newestFirst = working.map(({ lastFetchedAt }) => past(lastFetchedAt)).sort((a, b) => b - a)
  return Math.max(newestFirst[newestFirst.length >> 1] ?? 0, past(before)) || null
}

export function createResultPipeline(store: AppStore, { storage, now, hash, run }: Services, sourceList: SourceList): ResultPipeline {
  const inTurn = pLimit(1)
  let index: StoryIndex

  /** Leaves out adverts. An item that is already an article has passed that test, and has its id. */
  function withIds(items: FeedItem[]): Promise<IdentifiedItem>[] {
    return items.flatMap((item) => {
      const id = index.idOfLink(item.link)
      if (id !== undefined) return Promise.resolve({ ...item, id })
      return isAdvert(item) ? [] : hash(item.link).then((hashed) => ({ ...item, id: hashed }))
    })
  }

  async function identify(items: FeedItem[]): Promise<IdentifiedItem[]> {
    const identified: IdentifiedItem[] = []
    for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
      identified.push(...(await run(inOneStep(() => Promise.all(withIds(items.slice(start, start + ITEMS_AT_ONCE)))))))
    }
    return identified
  }

  async function itemsOf({ feed, outcome }: Attempt, time: Time): Promise<FeedItems[]> {
    if (outcome.result !== 'read') return []
    const { validators, lastFetchedAt } = store.getState().statuses[feed.id] ?? NEVER_FETCHED
    const firstFetch = validators === null || Math.abs(time - (lastFetchedAt ?? 0)) > millisecondsInHour
    return [{ feed, firstFetch, items: await identify(newestItems(outcome.feed.items, time)) }]
  }

  function statusesAfter(answers: Attempt[], failures: Results['failures'], clockOffset: number): LatestNews['statuses'] {
    const { sources, statuses: before } = store.getState()
    const statuses = { ...before }
    const statusOf = ({ id, url }: Feed): FeedStatus => ({ ...(statuses[id] ?? NEVER_FETCHED), fetchedUrl: url })
    for (const { feed, outcome } of answers) {
      if (outcome.result !== 'failed') statuses[feed.id] = statusAfterAnswer(statusOf(feed), outcome, outcome.endedAt + clockOffset)
    }
    failures?.forEach((blame, { feed, outcome }) => {
      if (outcome.result !== 'failed' || blame === 'network') return
      statuses[feed.id] = statusAfterFailure(statusOf(feed), outcome, blame === 'feed', outcome.endedAt + clockOffset)
    })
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

  async function write({ news, statuses, ...record }: Pick<LatestNews, 'news' | 'statuses' | 'updatedAt' | 'rankedAt'>): Promise<void> {
    // A validator that was stored without its articles would hide them behind "not modified".
    if (!(await storage.news.write(news))) return
    await storage.statuses.write(statuses)
    await storage.lastRefresh.write({ ...record, articleCount: news.articles.size })
  }

  async function forgetFeed(forgottenFeedId: string): Promise<void> {
    const { updatedAt, rankedAt, clockOffset } = store.getState()
    const update = { feedItems: [], feeds: store.getState().sources, now: rankedAt ?? now() + clockOffset, forgottenFeedId }
    const news = await run(index.update(update))
    const statuses = statusesAfter([], undefined, clockOffset)
    await write({ news, statuses, updatedAt, rankedAt })
    sourceList.setState({ news, statuses })
  }

  async function apply({ answers, failures, clockOffset: measured, onDropped, report }: Results): Promise<void> {
    const clockOffset = measured ?? store.getState().clockOffset
    const time = now() + clockOffset
    // With no word from any host the clock is unchecked, so nothing expires and the board stays as it was ranked.
    const isOutage =
      answers.length === 0 && ![...(failures?.values() ?? [])].includes('feed') && enabledSources(store.getState().sources).length > 0
    const { news, taken } = isOutage ? { news: store.getState().news, taken: [] as Attempt[] } : await group(answers, time)

    const { sources, ...before } = store.getState()
    const statuses = statusesAfter(taken, failures, clockOffset)
    const updatedAt = isOutage ? before.updatedAt : updatedAtOf(workingSources(sources, statuses), before.updatedAt, time)
    const rankedAt = isOutage ? before.rankedAt : time
    await write({ news, statuses, updatedAt, rankedAt })

    for (const answer of answers) if (!taken.includes(answer)) onDropped(answer.feed.id)
    sourceList.setState({ news, statuses, updatedAt, rankedAt, clockOffset, ...report?.(statuses) })
  }

  return {
    async load({ articleCount }) {
      const [news, statuses] = await Promise.all([storage.news.read(), storage.statuses.read()])
      index = createStoryIndex(news)
      if (news.articles.size === articleCount) return { news, statuses }
      return { news, statuses: Object.fromEntries(Object.entries(statuses).map(([id, status]) => [id, { ...status, validators: null }])) }
    },
    apply: (results) => inTurn(apply, results),
    forgetFeed: (feedId) => inTurn(forgetFeed, feedId)
  }
}
