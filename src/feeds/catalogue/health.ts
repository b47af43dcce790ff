import { millisecondsInDay } from 'date-fns/constants'
import type { FeedStatus, Time } from '@/src/types'
import { keepsFailing } from '../http/status'

const LONGEST_FAILURE = millisecondsInDay
/** Longer than a holiday weekend. */
const LONGEST_SILENCE = 5 * millisecondsInDay
const RETRY_INTERVAL = millisecondsInDay

/** Judged by what was seen and not by the present, so that the reader's own absence kills no feed. */
function isDead(status: FeedStatus): boolean {
  const { failingSince, lastTriedAt, lastFetchedAt, newestItemAt } = status
  if (keepsFailing(status) && lastTriedAt !== null && failingSince !== null && lastTriedAt - failingSince >= LONGEST_FAILURE) return true
  return lastFetchedAt !== null && newestItemAt !== null && lastFetchedAt - newestItemAt >= LONGEST_SILENCE
}

/** The ids of feeds that stay gone, not a feed, or silent. If no other feed works, the fault is likelier the phone's. */
export function deadFeedIds(statuses: Record<string, FeedStatus>): string[] {
  const ids = Object.keys(statuses)
  const othersWork = ids.some((id) => statuses[id].lastStatus === 'ok' && !isDead(statuses[id]))
  return othersWork ? ids.filter((id) => isDead(statuses[id])) : []
}

export function isDueAnotherTry({ lastStatus, lastFetchedAt, lastFailedAt }: FeedStatus, now: Time): boolean {
  const lastAskedAt = lastStatus === 'error' ? lastFailedAt : lastFetchedAt
  return Math.abs(now - (lastAskedAt ?? 0)) >= RETRY_INTERVAL
}
