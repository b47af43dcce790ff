import type { Time } from '@/src/types'
import { readLooseDate } from './looseDates'
import { minutesEastOf } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
const RFC_822 = /^\w\w\w, \d\d [A-Z][a-z][a-z] \d\d\d\d \d\d:\d\d:\d\d (?:[+-]\d\d\d\d|[A-Z][A-Z][A-Z]?T|UTC)$/
const ISO_8601 = /^\d\d\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:?\d\d)$/
const ZERO = 48
const FURTHEST_ZONE_MINUTES = 14 * 60
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334, 365]

const pairAt = (text: string, at: number): number => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO

/** Days from 1970 to the start of a month, up to the year 2099. Date.UTC gives the same at several times the cost. */
const daysBefore = (year: number, month: number): number =>
  (year - 1970) * 365 + ((year - (month > 2 ? 1968 : 1969)) >> 2) + DAYS_BEFORE_MONTH[month - 1]

/** Null if there is no such moment. */
function timeOf(year: number, month: number, day: number, hour: number, minute: number, second: number, minutesEast: number): Time | null {
  // Servers write the start of 1970 for a date that they lack.
  if (!(year > 1970 && year < 2100 && month >= 1 && month <= 12 && day >= 1)) return null
  const days = daysBefore(year, month) + day - 1
  const isDay = day <= 28 || days < daysBefore(year, month + 1)
  const isTime = hour <= 24 && minute < 60 && second <= 60 && Math.abs(minutesEast) <= FURTHEST_ZONE_MINUTES
  return isDay && isTime ? ((days * 24 + hour) * 60 + minute - minutesEast) * 60_000 + Math.round(second * 1000) : null
}

function minutesEastAt(text: string, zone: number): number {
  const mark = text.charAt(zone)
  if (mark === '+' || mark === '-') return (mark === '+' ? 1 : -1) * (pairAt(text, zone + 1) * 60 + pairAt(text, text.length - 2))
  return text.endsWith('GMT') ? 0 : minutesEastOf(text.slice(zone))
}

/** The two standard forms, nearly all that feeds write, have every field in a fixed place. All but `month` are places in the text. */
const readFixed = (text: string, year: number, month: number, day: number, clock: number, zone: number): Time | null =>
  timeOf(
    pairAt(text, year) * 100 + pairAt(text, year + 2),
    month,
    pairAt(text, day),
    pairAt(text, clock),
    pairAt(text, clock + 3),
    pairAt(text, clock + 6),
    minutesEastAt(text, zone)
  )

/** Reads RFC 822 and ISO 8601 dates and what feeds write in their place. No zone means UTC. Null if it names no real moment. */
export function parseDate(text: string, language: string | null = null): Time | null {
  const monthAt = RFC_822.test(text) ? ENGLISH_MONTHS.indexOf(text.slice(8, 11)) : -1
  if (monthAt >= 0) return readFixed(text, 12, monthAt / 4 + 1, 5, 17, 26)
  if (ISO_8601.test(text)) return readFixed(text, 0, pairAt(text, 5), 8, 11, 19)
  const date = text.length > MAX_LENGTH ? null : readLooseDate(text, language)
  return date && timeOf(date.year, date.month, date.day, date.hour, date.minute, date.second, date.minutesEast)
}
