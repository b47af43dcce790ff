import { PARALLEL_FETCHES, type FeedOutcome } from '@/src/feeds/http/reader'
import { publisherCount } from '@/src/stories/ranking/score'
import type { Feed } from '@/src/types'

export interface Attempt {
  feed: Feed
  outcome: FeedOutcome
}

/**
 * Whose fault a failure is. 'feed' is shown on its row and counted. 'unsure' is shown but not counted.
 * 'network' leaves the feed's status as it was.
 */
export type Blame = 'feed' | 'unsure' | 'network'

/** 'up' if a feed known to work has answered; 'down' if it has not, if the system says so, or if the app was suspended. */
export type NetworkState = 'up' | 'down' | 'unknown'

/** What Wi-Fi login pages answer in place of a feed, besides a page or a redirect. */
const LOGIN_STATUSES = [401, 403, 407, 511]

const hasFailed = ({ outcome }: Attempt): boolean => outcome.result === 'failed'
const isWave = (failures: Attempt[]): boolean => publisherCount(failures) >= PARALLEL_FETCHES

/** Whether the feed's own host may never have been reached. */
function mayBeTheNetwork({ outcome }: Attempt): boolean {
  if (outcome.result !== 'failed') return false
  return outcome.fault.reason === 'http' ? LOGIN_STATUSES.includes(outcome.fault.status) : outcome.fault.reason !== 'too-large'
}

/** The runs of failures, with an empty one wherever two answers are neighbours. */
function runsOfFailures(attempts: Attempt[]): Attempt[][] {
  const runs: Attempt[][] = [[]]
  for (const attempt of attempts) {
    if (hasFailed(attempt)) runs[runs.length - 1].push(attempt)
    else runs.push([])
  }
  return runs
}

/** One publisher's page in place of its feed says nothing of the network. */
export function isOffline(attempts: Attempt[]): boolean {
  const isUnreachable = ({ outcome }: Attempt): boolean => outcome.result === 'failed' && outcome.fault.reason === 'unreachable'
  return attempts.every(mayBeTheNetwork) && (publisherCount(attempts) > 1 || attempts.some(isUnreachable))
}

/** Whether the last failures could be the network's, which asking a feed known to work would settle. */
export function endsInDoubt(attempts: Attempt[]): boolean {
  const last = runsOfFailures(attempts).pop()!
  return isWave(last) || (last.length > 0 && attempts.every(mayBeTheNetwork))
}

/** Takes a refresh's attempts in the order that they started, and what was known of the network once they had ended. */
export function blameFor(attempts: Attempt[], network: NetworkState): Map<Attempt, Blame> {
  const noneReached = attempts.every(mayBeTheNetwork)
  const isLone = publisherCount(attempts) === 1 && network === 'unknown'
  const blames = new Map<Attempt, Blame>()
  runsOfFailures(attempts).forEach((run, index, runs) => {
    const isLast = index === runs.length - 1
    const isShared = isWave(run)
    for (const attempt of run) {
      const isOwn = !mayBeTheNetwork(attempt)
      const isExcused = isShared || noneReached || (isLast && network === 'down' && !isOwn)
      blames.set(attempt, !isExcused || (isLast && network === 'up') ? 'feed' : isOwn || isLone ? 'unsure' : 'network')
    }
  })
  return blames
}
