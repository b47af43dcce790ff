import { millisecondsInHour } from 'date-fns/constants'
import type { FeedFault, FeedStatus, Time } from '@/src/types'
import { usualSite } from '../links/site'
import type { FeedOutcome } from './reader'

const FAILURES_BEFORE_PULL_SKIPS = 3
const LONGEST_WAIT_MS = millisecondsInHour

export const NEVER_FETCHED: FeedStatus = {
  fetchedUrl: null,
  kind: 'rss',
  lastFetchedAt: null,
  lastStatus: 'never',
  lastError: null,
  consecutiveFailures: 0,
  failingSince: null,
  lastTriedAt: null,
  lastFailedAt: null,
  retryAt: null,
  validators: null,
  responseMs: null,
  newestItemAt: null,
  site: null
}

export function statusAfterAnswer(status: FeedStatus, outcome: Exclude<FeedOutcome, { result: 'failed' }>, now: Time): FeedStatus {
  const { responseMs } = outcome
  const cleared = { lastError: null, consecutiveFailures: 0, failingSince: null, retryAt: null }
  const answered: FeedStatus = { ...status, ...cleared, lastStatus: 'ok', lastFetchedAt: now, lastTriedAt: now, responseMs }
  if (outcome.result === 'unchanged') return answered
  const { kind, items } = outcome.feed
  const newest = items.reduce((latest, { publishedAt }) => Math.max(latest, Math.min(publishedAt ?? now, now)), 0)
  // An empty feed has been silent since it was first found empty.
  const newestItemAt = newest || (status.newestItemAt ?? now)
  return { ...answered, kind, validators: outcome.validators, newestItemAt, site: usualSite(items.map(({ link }) => link)) ?? status.site }
}

/** A failure that is not `counted` shows on the feed's row, but brings it no nearer to being skipped or replaced. */
export function statusAfterFailure(
  status: FeedStatus,
  { fault, retryAfterMs }: { fault: FeedFault; retryAfterMs: number | null },
  counted: boolean,
  now: Time
): FeedStatus {
  const retryAt = retryAfterMs === null ? null : now + Math.min(retryAfterMs, LONGEST_WAIT_MS)
  const shown: FeedStatus = { ...status, lastStatus: 'error', lastError: fault, lastFailedAt: now, retryAt }
  if (!counted) return shown
  return { ...shown, consecutiveFailures: status.consecutiveFailures + 1, failingSince: status.failingSince ?? now, lastTriedAt: now }
}

export const keepsFailing = ({ consecutiveFailures }: FeedStatus): boolean => consecutiveFailures >= FAILURES_BEFORE_PULL_SKIPS

/** Whether the host's Retry-After still holds. A longer wait than can have been granted means that the clock was set back. */
export function mustWait({ retryAt }: FeedStatus, now: Time): boolean {
  const wait = (retryAt ?? now) - now
  return wait > 0 && wait <= LONGEST_WAIT_MS
}
