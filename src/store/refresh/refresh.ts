import { millisecondsInHour } from 'date-fns/constants'

import type { FeedOutcome, FeedReader } from '@/src/feeds/http/reader'
import { isDue, isOffline, NEVER_FETCHED, statusAfter } from '@/src/feeds/http/status'
import type { FeedItems } from '@/src/stories/storyIndex'
import type { Source, Time } from '@/src/types'

import type { BoardActions } from '../board/board'
import type { Lander } from './applyResults'
import { enabledSources } from '../sources/sourceList'
import type { AppStore, RefreshReport, Services } from '../state'

export type Trigger = Parameters<typeof isDue>[1]

export interface Refresher {
  refresh(trigger: Trigger): Promise<void>
  /** Fetches the sources that have just come on, and clears the board of those that have gone. */
  followSources(before: Source[]): void
  /** Stands in for the next read of a feed that has only just been fetched. */
  supply(feedId: string, outcome: FeedOutcome): void
}

/** The reads under way. A refresh asked for meanwhile joins them, so no feed is fetched twice at once. */
interface Round {
  asked: Set<string>
  reads: Promise<void>[]
  outcomes: Map<string, FeedOutcome>
  feedItems: FeedItems[]
  landedCount: number
  /** The reader has little to look at, so results land in batches. Otherwise they land together, whoever answered first. */
  eager: boolean
  ended: Promise<void>
}

const BATCH_MS = 3000

export function createRefresher(store: AppStore, services: Services, reader: FeedReader, lander: Lander, board: BoardActions): Refresher {
  const { now, storage } = services
  const supplied = new Map<string, FeedOutcome>()
  let current: Round | null = null

  const isLongAgo = (time: Time | null): boolean => time === null || now() - time > millisecondsInHour
  const dueSources = (trigger: Trigger): Source[] => enabledSources(store.getState().sources).filter((one) => isDue(one, trigger, now()))

  async function read(round: Round, { id, url, lastFetchedAt }: Source, justOn: boolean): Promise<void> {
    // A clock that ran ahead has swept articles away, and only a whole download brings them back.
    if (lastFetchedAt !== null && lastFetchedAt > now()) reader.forget(url)
    const outcome = supplied.get(id) ?? (await reader.read(url))
    supplied.delete(id)
    round.outcomes.set(id, outcome)
    if (outcome.result !== 'read') return
    const items = await lander.identify(outcome.feed.items)
    round.feedItems.push({ feedId: id, firstFetch: justOn || isLongAgo(lastFetchedAt), items })
  }

  function join(sources: Source[], justOn: boolean = false): Promise<void> {
    const round = (current ??= open())
    const joining = sources.filter(({ id }) => justOn || !round.asked.has(id))
    for (const source of joining) {
      round.asked.add(source.id)
      round.reads.push(read(round, source, justOn))
    }
    const { news, lastRefresh } = store.getState()
    const awaited = justOn || news.clusters.size === 0 || joining.some(({ lastStatus }) => lastStatus === 'never')
    round.eager ||= awaited || isLongAgo(lastRefresh.updatedAt)
    store.setState({ refreshing: true, awaitingSources: round.eager })
    return round.ended
  }

  function open(): Round {
    const round: Round = {
      asked: new Set(),
      reads: [],
      outcomes: new Map(),
      feedItems: [],
      landedCount: 0,
      eager: false,
      ended: Promise.resolve().then(() => conclude(round))
    }
    return round
  }

  function landBatch(round: Round): void {
    const feedItems = round.feedItems.slice(round.landedCount)
    if (!round.eager || feedItems.length === 0) return
    round.landedCount = round.feedItems.length
    void lander.land({ feedItems, record: { updatedAt: now(), offline: false } })
  }

  function recordOutcomes(outcomes: Round['outcomes']): Partial<RefreshReport> {
    const all = [...outcomes.values()]
    if (all.length === 0) return {}
    if (isOffline(all)) return { offline: true }
    const { statuses: before, sources } = store.getState()
    const listed = sources.filter(({ id }) => id in before || outcomes.has(id))
    const statuses = Object.fromEntries(
      listed.map(({ id }) => {
        const outcome = outcomes.get(id)
        return [id, outcome ? statusAfter(before[id] ?? NEVER_FETCHED, outcome, now()) : before[id]]
      })
    )
    store.setState({ statuses })
    void storage.statuses.write(statuses)
    return all.some(({ result }) => result !== 'failed') ? { updatedAt: now(), offline: false } : { offline: false }
  }

  async function conclude(round: Round): Promise<void> {
    const fromNothing = store.getState().news.clusters.size === 0
    const batches = setInterval(landBatch, BATCH_MS, round)
    while (round.reads.length > 0) {
      await Promise.allSettled(round.reads.splice(0))
      // A few silent feeds do not show that the network is down: the others decide.
      if (round.outcomes.size > 0 && isOffline([...round.outcomes.values()])) void join(dueSources('pull'))
    }
    clearInterval(batches)
    current = null

    // The batches depended on who answered first. While nobody has a place to lose, group the whole refresh as one.
    const afresh = fromNothing && round.landedCount > 0 && board.isUntouched()
    const feedItems = round.feedItems.slice(afresh ? 0 : round.landedCount)
    try {
      await lander.land({ feedItems, afresh, record: recordOutcomes(round.outcomes) })
    } finally {
      if (!current) store.setState({ refreshing: false, awaitingSources: false })
    }
  }

  return {
    refresh: (trigger) => join(dueSources(trigger)),
    supply: (feedId, outcome) => supplied.set(feedId, outcome),
    followSources(before) {
      const wereOn = new Set(enabledSources(before).map(({ id }) => id))
      const on = enabledSources(store.getState().sources)
      const added = on.filter(({ id }) => !wereOn.has(id))
      if (on.length - added.length < wereOn.size) void lander.land({ feedItems: [] })
      // Their articles left with them, so "not modified" would bring nothing back.
      for (const { url } of added) reader.forget(url)
      const due = added.filter((source) => isDue(source, 'cycle', now()))
      if (due.length > 0) void join(due, true)
    }
  }
}
