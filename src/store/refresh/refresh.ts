import type { FeedOutcome, ReadFeed } from '@/src/feeds/http/reader'
import { RequestLimit } from '@/src/feeds/http/requestLimit'
import { keepsFailing } from '@/src/feeds/http/status'
import { publisherCount } from '@/src/stories/ranking/score'
import type { Feed, Source, Time } from '@/src/types'

import { enabledSources } from '../sources/sourceList'
import type { AppStore } from '../state'
import type { ResultPipeline } from './applyResults'
import { Cycle } from './cycle'
import { FetchQueue } from './fetchQueue'
import { clockOffsetBy, isDateInDoubt } from './hostClock'
import { inRequestOrder } from './requestOrder'
import { endsInDoubt, hasFailed, judgeFailures, looksOffline, reachedHost, type Attempt } from './verdicts'

/** 'cycle' is the timed refresh. 'owed' asks only the sources that the last cycle or pull has not settled. */
export type Trigger = 'cycle' | 'pull' | 'owed'

export interface Refresher {
  /** Joins the round under way, if there is one. Answers how many sources it asked. */
  refresh(trigger: Trigger): Promise<number>
  /** Reads an address outside a refresh, within the same limit on requests. */
  readFeed: ReadFeed
  /** Takes an answer that was fetched outside a refresh. */
  accept(feed: Feed, outcome: FeedOutcome): Promise<void>
  /** For when the network may change. Ends the round under way with what it has; the sources that it had not heard from stay owed. */
  interrupt(): void
  isFetching(): boolean
  hasOwedSources(): boolean
  /** What the system says of the network. Any host's reply overrules it. */
  setConnected(connected: boolean): void
}

/** One run of the queue, until nothing is left to ask. */
interface Round {
  queue: FetchQueue
  /** The cycle that it serves. An interrupted round may end after the next cycle has begun. */
  cycle: Cycle
  /** Answers that have not gone into the pipeline yet. */
  answers: Attempt[]
}

const PUBLISH_EVERY_MS = 6000

export function createRefresher(store: AppStore, now: () => Time, readFeed: ReadFeed, pipeline: ResultPipeline): Refresher {
  const limit = new RequestLimit()
  let cycle = new Cycle()
  let current: { round: Round; ended: Promise<number> } | null = null
  let connected = true

  function owed(): Source[] {
    const { sources, preferences } = store.getState()
    return cycle.owed(inRequestOrder(sources, preferences, now()), now())
  }

  function sourceThatAnswered(): Source | undefined {
    const { sources, answeredIds } = store.getState()
    return answeredIds.map((id) => sources.find((source) => source.id === id)).find((source) => source?.enabled)
  }

  function note(attempt: Attempt): void {
    const { id } = attempt.feed
    const { answeredIds, failedIds } = store.getState()
    const others = (ids: string[]): string[] => ids.filter((other) => other !== id)
    cycle.note(attempt)
    if (hasFailed(attempt)) store.setState({ answeredIds: others(answeredIds), failedIds: [...others(failedIds), id] })
    else store.setState({ answeredIds: [...others(answeredIds), id], failedIds: others(failedIds) })
  }

  function onAttempt({ queue, answers }: Round, attempt: Attempt): void {
    let { offline } = store.getState()
    note(attempt)
    if (!hasFailed(attempt)) answers.push(attempt)
    if (reachedHost(attempt)) {
      connected = true
      offline = false
    } else if (queue.hasFirstWaveEnded && looksOffline(queue.attempts) && !sourceThatAnswered()) offline = true
    store.setState({ progress: queue.progress, offline })
  }

  const askAgain = ({ feed }: Attempt): void => void cycle.settled.delete(feed.id)

  /** Corrects the clock by the cycle's answers so far. False if results should wait for more of them. */
  function checkClock({ hostClocks }: Cycle): boolean {
    const { sources, clockOffset: before } = store.getState()
    const publishersOn = publisherCount(enabledSources(sources).map((feed) => ({ feed })))
    const clockOffset = clockOffsetBy(hostClocks, publishersOn, before)
    store.setState({ clockOffset })
    return !isDateInDoubt(hostClocks, clockOffset)
  }

  function publishSoFar({ answers }: Round): void {
    if (answers.length > 0 && checkClock(cycle)) void pipeline.apply({ answers: answers.splice(0), onDropped: askAgain })
  }

  /** Failures at the end of a round may be the network's, which a source that has answered before can settle. */
  async function checkNetwork(queue: FetchQueue): Promise<boolean> {
    if (queue.stopped) return false
    if (!endsInDoubt(queue.attempts)) return connected
    const source = sourceThatAnswered()
    if (!source || !(await queue.reaches(source))) return false
    connected = true
    return true
  }

  /** Runs until nothing is left to ask, and answers whether the network is then up. */
  async function fetchAll(queue: FetchQueue): Promise<boolean> {
    await queue.untilEmpty()
    const lastAttempt = queue.attempts.at(-1)
    const isNetworkUp = await checkNetwork(queue)
    // A pull or a new source may have added requests during the check.
    const hasMore = !queue.isEmpty || queue.attempts.at(-1) !== lastAttempt
    return hasMore ? fetchAll(queue) : isNetworkUp
  }

  async function runRound(round: Round): Promise<number> {
    const { queue, answers } = round
    const timer = setInterval(publishSoFar, PUBLISH_EVERY_MS, round)
    const isNetworkUp = await fetchAll(queue)
    clearInterval(timer)
    if (current?.round === round) current = null

    const { attempts, stopped } = queue
    const verdicts = judgeFailures(attempts, { isNetworkUp, mostHostsFail: round.cycle.mostHostsFail })
    for (const { feed, isRetried } of verdicts) if (!isRetried) round.cycle.settled.add(feed.id)
    if (!stopped) store.setState({ offline: !connected || (!isNetworkUp && looksOffline(attempts)) })
    // The hosts that an interrupted round never heard from could have settled the date.
    if (!checkClock(round.cycle) && stopped) answers.splice(0).forEach(askAgain)
    // A round that has begun since has its own progress.
    await pipeline.apply({ answers, verdicts, onDropped: askAgain, report: () => (current ? {} : { progress: null }) })
    return attempts.length
  }

  function startRound(): NonNullable<typeof current> {
    const queue = new FetchQueue({ wanted: owed, readFeed, limit, onAttempt: (attempt) => onAttempt(round, attempt) })
    const round: Round = { queue, cycle, answers: [] }
    return { round, ended: runRound(round) }
  }

  function startCycle(trigger: 'cycle' | 'pull'): void {
    const isSkippedByPull = (source: Source): boolean => source.replaced || (source.enabled && keepsFailing(source))
    cycle = new Cycle(trigger === 'pull' ? store.getState().sources.filter(isSkippedByPull) : [])
    if (current) {
      current.round.cycle = cycle
      current.round.queue.forgetEnded()
    } else {
      limit.reset()
      store.setState({ answeredIds: [], progress: { done: 0, total: 0 } })
    }
  }

  return {
    refresh(trigger) {
      if (trigger !== 'owed') startCycle(trigger)
      else if (!current && owed().length === 0) return Promise.resolve(0)
      current ??= startRound()
      current.round.queue.fill()
      store.setState({ progress: current.round.queue.progress })
      return current.ended
    },
    readFeed: (url, request) => limit.inTurn(readFeed, url, request),
    accept(feed, outcome) {
      note({ feed, outcome })
      return pipeline.apply({ answers: [{ feed, outcome }], onDropped: askAgain })
    },
    interrupt() {
      current?.round.queue.stop()
      current = null
      store.setState({ failedIds: [] })
    },
    isFetching: () => current !== null,
    hasOwedSources: () => owed().length > 0,
    setConnected(isConnected) {
      connected = isConnected
      if (!connected) store.setState({ offline: true })
    }
  }
}
