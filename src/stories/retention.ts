import { millisecondsInHour } from 'date-fns/constants'
import type { Article, Time } from '@/src/types'

export const RETENTION = 48 * millisecondsInHour

/** The longest real feeds list about 300 items, and the busiest publish under 1,000 in two days. */
export const MAX_ARTICLES_PER_FEED = 1000

export function isExpired(time: Time, now: Time, retention: number = RETENTION): boolean {
  return now - time > retention
}

/** Among items without a time, the feed's own order decides. */
export function newestItems<Item extends { publishedAt: Time | null }>(items: Item[], now: Time): Item[] {
  const recent = items.filter(({ publishedAt }) => !isExpired(publishedAt ?? now, now))
  if (recent.length <= MAX_ARTICLES_PER_FEED) return recent
  return recent.sort((a, b) => (b.publishedAt ?? now) - (a.publishedAt ?? now)).slice(0, MAX_ARTICLES_PER_FEED)
}

/** False if its feed gave no usable date, and the app put the time when it first saw it. */
export const hasOwnTime = ({ publishedAt, fetchedAt }: Article): boolean => publishedAt !== fetchedAt
