import type { FeedFault, FeedStatus, Time } from '@/src/types'
import type { FeedOutcome } from './reader'

const FAILURES_BEFORE_PULL_SKIPS = 3
const LONGEST_WAIT_MS = 60 * 60 * 1000
const NETWORK_LOGIN_REQUIRED = 511

export const NEVER_FETCHED: FeedStatus = {
  kind: 'rss',
  lastFetchedAt: null,
  lastStatus: 'never',
  lastError: null,
  consecutiveFailures: 0,
  retryAt: null
}

export function statusAfter(status: FeedStatus, outcome: FeedOutcome, now: Time): FeedStatus {
  if (outcome.result !== 'failed') {
    return { ...NEVER_FETCHED, kind: outcome.result === 'read' ? outcome.feed.kind : status.kind, lastFetchedAt: now, lastStatus: 'ok' }
  }
  return {
    ...status,
    lastStatus: 'error',
    lastError: outcome.fault,
    consecutiveFailures: status.consecutiveFailures + 1,
    retryAt: outcome.retryAt === null ? null : Math.min(outcome.retryAt, now + LONGEST_WAIT_MS)
  }
}

export function isDue({ retryAt, consecutiveFailures }: FeedStatus, trigger: 'cycle' | 'pull', now: Time): boolean {
  const wait = (retryAt ?? now) - now
  // A longer wait than can have been granted means that the clock was set back.
  if (wait > 0 && wait <= LONGEST_WAIT_MS) return false
  return trigger === 'cycle' || consecutiveFailures < FAILURES_BEFORE_PULL_SKIPS
}

const mayBeTheNetwork = (fault: FeedFault): boolean =>
  fault.reason === 'http' ? fault.status === NETWORK_LOGIN_REQUIRED : fault.reason !== 'too-large'

/** Whether nothing shows that a feed's own host was reached. A Wi-Fi login page in place of every feed is offline too. */
export function isOffline(outcomes: FeedOutcome[]): boolean {
  return outcomes.length > 0 && outcomes.every((outcome) => outcome.result === 'failed' && mayBeTheNetwork(outcome.fault))
}
