import { wasTooSlow, type FeedOutcome } from '@/src/feeds/http/reader'
import { MOST_AT_ONCE } from '@/src/feeds/http/requestLimit'
import { publisherCount } from '@/src/stories/ranking/score'
import type { Feed } from '@/src/types'

export interface Attempt {
  feed: Feed
  outcome: FeedOutcome
}

export interface Failure extends Attempt {
  outcome: Extract<FeedOutcome, { result: 'failed' }>
}

export interface Verdict extends Failure {
  /** It goes on the feed's row. */
  isShown: boolean
  /** It brings the feed nearer to being skipped and replaced. */
  isCounted: boolean
  /** The feed is asked again before the next timed refresh. */
  isRetried: boolean
}

/** What was known when a round of requests ended. */
interface Circumstances {
  isNetworkUp: boolean
  mostHostsFail: boolean
}

/** What Wi-Fi login pages answer in place of a feed, besides a page or a redirect. */
const LOGIN_STATUSES = [401, 403, 407, 511]

export const hasFailed = (attempt: Attempt): attempt is Failure => attempt.outcome.result === 'failed'

const gotNoReply = ({ outcome }: Attempt): boolean =>
  outcome.result === 'failed' && outcome.fault.reason === 'unreachable' && !wasTooSlow(outcome)

/** As many publishers as can be asked at once. */
export const isWave = (attempts: Attempt[]): boolean => publisherCount(attempts) >= MOST_AT_ONCE

/** False for whatever a dead network or a login page could have caused. */
export function reachedHost({ outcome }: Attempt): boolean {
  if (outcome.result !== 'failed' || wasTooSlow(outcome)) return true
  const { fault } = outcome
  return fault.reason === 'http' ? !LOGIN_STATUSES.includes(fault.status) : fault.reason === 'too-large'
}

/** The runs of failures between answers, and the one that follows the last answer. Any of them may be empty. */
function runsOfFailures(attempts: Attempt[]): { earlier: Failure[][]; last: Failure[] } {
  const earlier: Failure[][] = []
  let last: Failure[] = []
  for (const attempt of attempts) {
    if (hasFailed(attempt)) last.push(attempt)
    else {
      earlier.push(last)
      last = []
    }
  }
  return { earlier, last }
}

/** One publisher's page in place of its feed says nothing of the network. */
export function looksOffline(attempts: Attempt[]): boolean {
  return !attempts.some(reachedHost) && (publisherCount(attempts) > 1 || attempts.some(gotNoReply))
}

/** Whether the network may have been down when the last requests failed. */
export function endsInDoubt(attempts: Attempt[]): boolean {
  const { last } = runsOfFailures(attempts)
  return isWave(last) || (last.length > 0 && !attempts.some(reachedHost))
}

/** A wave of failures in a row is an outage that has passed. The last failures are one if the network is still down. */
function failuresInOutage(attempts: Attempt[], isNetworkUp: boolean): Set<Failure> {
  const { earlier, last } = runsOfFailures(attempts)
  return new Set([...earlier.filter(isWave).flat(), ...(isNetworkUp ? [] : last)])
}

/** Takes a round's attempts in the order that they started. */
export function judgeFailures(attempts: Attempt[], { isNetworkUp, mostHostsFail }: Circumstances): Verdict[] {
  const inOutage = failuresInOutage(attempts, isNetworkUp)
  const isLonePublisher = publisherCount(attempts) === 1
  return attempts.filter(hasFailed).map((failure) => {
    const isShared = mostHostsFail || inOutage.has(failure)
    const isCounted = isNetworkUp && !isShared && !wasTooSlow(failure.outcome)
    const isShown = isLonePublisher || reachedHost(failure) || !inOutage.has(failure)
    const isRetried = !isShown || (!isCounted && gotNoReply(failure))
    return { ...failure, isShown, isCounted, isRetried }
  })
}
