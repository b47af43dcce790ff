import type { FeedOutcome, ReadFeed } from '@/src/feeds/http/reader'
import type { Feed, Source, Time } from '@/src/types'

import { enabledSources, workingSources } from '../sources/sourceList'
import type { AppStore, LatestNews, RefreshProblem } from '../state'
import type { ResultPipeline } from './applyResults'
import { Cycle } from './cycle'
import { FetchQueue } from './fetchQueue'
import { HostClock } from './hostClock'
import { blameFor, endsInDoubt, isOffline, type Attempt, type NetworkState } from './verdicts'

/** 'cycle' is the timed refresh. 'owed' asks only the sources that the last cycle or pull has not settled. */
export type Trigger = 'cycle' | 'pull' | 'owed'

export interface Refresher {
  /** Joins the refresh under way, if there is one. Answers how many requests it made. */
  refresh(trigger: Trigger): Promise<number>
  /** Takes an answer that was fetched outside a refresh. */
  accept(feed: Feed, outcome: FeedOutcome): Promise<void>
  /** Ends the refresh under way with what it has. The sources that it had not heard from stay owed. */
  interrupt(): void
  hasOwedSources(): boolean
  /** What the system says of the network. */
  setConnected(connected: boolean): void
}

interface Round {
  queue: FetchQueue
  hostClock: HostClock
  /** Answers that have not gone into the pipeline yet. */
  answers: Attempt[]
}

const PUBLISH_EVERY_MS = 6000
const OFFLINE: RefreshProblem = { kind: 'offline' }

export function createRefresher(store: AppStore, now: () => Time, readFeed: ReadFeed, pipeline: ResultPipeline): Refresher {
  const cycle = new Cycle()
  let current: { round: Round; ended: Promise<number> } | null = null
  let connected = true
  let hostsSendTime = false

  const owed = (): Source[] => cycle.owed(store.getState().sources, now())

  function read({ url, validators, lastFetchedAt }: Source, signal: AbortSignal): Promise<FeedOutcome> {
    // A clock that ran ahead has swept articles away, and only a whole download brings them back.
    const wasAhead = (lastFetchedAt ?? 0) > now()
    // An offset that came from the items' dates can only be checked against them.
    const needsItems = store.getState().clockOffset !== 0 && !hostsSendTime
    return readFeed(url, { signal, validators: wasAhead || needsItems ? null : validators })
  }

  function onAttempt(round: Round, attempt: Attempt): void {
    const { queue } = round
    let { problem } = store.getState()
    round.hostClock.note(attempt.outcome)
    hostsSendTime ||= round.hostClock.hasDateHeaders
    if (attempt.outcome.result !== 'failed') {
      round.answers.push(attempt)
      cycle.noteAnswer(attempt.feed.id)
      connected = true
      problem = null
    } else if (queue.firstWave && isOffline(queue.attempts) && !cycle.knownToWork(store.getState().sources)) problem = OFFLINE
    store.setState({ progress: queue.progress, problem })
  }

  const onDropped = (id: string): void => cycle.noteDropped(id)

  function publishSoFar({ answers, hostClock }: Round): void {
    if (answers.length === 0 || hostClock.isInDoubt(store.getState().clockOffset)) return
    void pipeline.apply({ answers: answers.splice(0), clockOffset: hostClock.offset(), onDropped })
  }

  function shortfallOf(statuses: LatestNews['statuses']): RefreshProblem | null {
    const working = workingSources(store.getState().sources, statuses)
    const answered = working.filter(({ id }) => cycle.answered.has(id)).length
    const total = working.length || enabledSources(store.getState().sources).length
    return total === 0 || 2 * answered > total ? null : { kind: 'partial', answered, total }
  }

  /** Runs until nothing is left to ask, and says what is then known of the network. */
  async function fetchAll({ queue }: Round): Promise<NetworkState> {
    let network: NetworkState = 'unknown'
    // A pull may add requests while the check is under way.
    for (let judged = -1; judged < queue.attempts.length;) {
      await queue.untilEmpty()
      judged = queue.attempts.length
      const check = !queue.stopped && endsInDoubt(queue.attempts) && cycle.knownToWork(store.getState().sources)
      network = !check ? 'unknown' : (await queue.answers(check)) ? 'up' : 'down'
      await queue.untilEmpty()
    }
    if (network === 'up') connected = true
    return queue.stopped || !connected ? 'down' : network
  }

  async function runRound(round: Round): Promise<number> {
    const { queue, answers, hostClock } = round
    const timer = setInterval(publishSoFar, PUBLISH_EVERY_MS, round)
    const network = await fetchAll(round)
    clearInterval(timer)
    if (current?.round === round) current = null

    const { attempts, stopped } = queue
    const failures = blameFor(attempts, network)
    const offline = stopped ? store.getState().problem === OFFLINE : !connected || (network !== 'up' && isOffline(attempts))
    failures.forEach((blame, { feed }) => (blame === 'feed' || (blame === 'unsure' && !offline)) && cycle.settled.add(feed.id))
    await pipeline.apply({
      answers,
      failures,
      clockOffset: hostClock.offset(),
      onDropped,
      // A refresh that has begun since reports for itself.
      report: (statuses) => (current ? {} : { progress: null, problem: offline ? OFFLINE : shortfallOf(statuses) })
    })
    return attempts.length
  }

  return {
    refresh(trigger) {
      if (trigger !== 'owed') {
        if (!current) cycle.answered.clear()
        cycle.restart(trigger, store.getState().sources)
        current?.round.queue.forgetEnded()
      } else if (!current && owed().length === 0) return Promise.resolve(0)

      if (!current) {
        const queue = new FetchQueue({ wanted: owed, read, onAttempt: (attempt) => onAttempt(round, attempt) })
        const round: Round = { queue, hostClock: new HostClock(), answers: [] }
        current = { round, ended: runRound(round) }
      }
      current.round.queue.fill()
      store.setState({ progress: current.round.queue.progress })
      return current.ended
    },
    accept(feed, outcome) {
      cycle.noteAnswer(feed.id)
      return pipeline.apply({ answers: [{ feed, outcome }], onDropped })
    },
    interrupt() {
      current?.round.queue.stop()
      current = null
    },
    hasOwedSources: () => owed().length > 0,
    setConnected(isConnected) {
      connected = isConnected
      if (!connected) store.setState({ problem: OFFLINE })
    }
  }
}
