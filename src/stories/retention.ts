import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants'
import type { Time } from '@/src/types'

export const RETENTION = 48 * millisecondsInHour

export function isExpired(time: Time, now: Time, retention: number = RETENTION): boolean {
  return now - time > retention
}

/** What was stamped under a clock that ran days ahead would otherwise stay until that date came. */
export function isKept(time: Time, now: Time, retention: number = RETENTION): boolean {
  return Math.abs(now - time) <= retention
}

/** An expired article is remembered until no feed has listed it for a week. */
export function isForgotten(lastListedAt: Time, now: Time): boolean {
  return Math.abs(now - lastListedAt) > millisecondsInWeek
}
