import type { Time } from '@/src/types'
import { readLooseDate, type WrittenDate } from './looseDates'
import { minutesEastOf, type Locale } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
const RFC_822 = /^\w\w\w, (\d\d) ([A-Z][a-z][a-z]) (\d\d\d\d) (\d\d):(\d\d):(\d\d) ([+-]\d\d\d\d|[A-Z][A-Z][A-Z]?T|UTC)$/
const ISO_8601 = /^(\d\d\d\d)-(\d\d)-(\d\d)T(\d\d):(\d\d):(\d\d)(Z|[+-]\d\d:?\d\d)$/
const FURTHEST_ZONE_MINUTES = 14 * 60
const SHORTEST_MONTH = 28

function minutesEastOfZone(zone: string, locale: Locale): number {
  const sign = zone[0] === '+' ? 1 : zone[0] === '-' ? -1 : 0
  return sign ? sign * (+zone.slice(1, 3) * 60 + +zone.slice(-2)) : minutesEastOf(zone, locale)
}

/** Nearly all dates have one of two standard forms, which are many times quicker to read than a loose one. */
function readStandardDate(text: string, locale: Locale): WrittenDate | null {
  const rfc = RFC_822.exec(text)
  const parts = rfc ?? ISO_8601.exec(text)
  if (!parts) return null
  const month = rfc ? ENGLISH_MONTHS.indexOf(parts[2]) / 4 + 1 : +parts[2]
  if (month < 1) return null
  const year = +parts[rfc ? 3 : 1]
  const day = +parts[rfc ? 1 : 3]
  return { year, month, day, hour: +parts[4], minute: +parts[5], second: +parts[6], minutesEast: minutesEastOfZone(parts[7], locale) }
}

function timeOf({ year, month, day, hour, minute, second, minutesEast }: WrittenDate): Time | null {
  // Servers write the start of 1970 for a date that they lack.
  const isMonth = year > 1970 && year < 2100 && month >= 1 && month <= 12
  const isDay = day >= 1 && (day <= SHORTEST_MONTH || Date.UTC(year, month - 1, day) < Date.UTC(year, month))
  const isClock = hour <= 24 && minute < 60 && second <= 60 && Math.abs(minutesEast) <= FURTHEST_ZONE_MINUTES
  return isMonth && isDay && isClock ? Date.UTC(year, month - 1, day, hour, minute - minutesEast) + Math.round(second * 1000) : null
}

/** Reads RFC 822 and ISO 8601 dates and what feeds write in their place. No zone means UTC. Null if it names no real moment. */
export function parseDate(text: string, locale: Locale = { language: null, country: null }): Time | null {
  const date = text.length > MAX_LENGTH ? null : (readStandardDate(text, locale) ?? readLooseDate(text, locale))
  return date && timeOf(date)
}
