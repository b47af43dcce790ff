import type { Time } from '@/src/types'
import { readLooseDate, type WrittenDate } from './looseDates'
import { minutesEastOf } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
const RFC_822 = /^[A-Za-z]{3}, \d\d (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d{4} \d\d:\d\d:\d\d (?:UTC|[A-Z]{2,3}T|[+-]\d{4})$/
const ISO_8601 = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:?\d\d)$/
const ZERO = 48
const FURTHEST_ZONE_MINUTES = 14 * 60

const pairAt = (text: string, at: number): number => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO

/** The two standard forms, nearly all that feeds write, have every field in a fixed place. */
function readFixed(text: string, year: number, month: number, day: number, clock: number, zone: number): WrittenDate {
  const sign = text[zone] === '+' ? 1 : text[zone] === '-' ? -1 : 0
  return {
    year: pairAt(text, year) * 100 + pairAt(text, year + 2),
    month,
    day: pairAt(text, day),
    hour: pairAt(text, clock),
    minute: pairAt(text, clock + 3),
    second: pairAt(text, clock + 6),
    minutesEast: sign ? sign * (pairAt(text, zone + 1) * 60 + pairAt(text, text.length - 2)) : minutesEastOf(text.slice(zone))
  }
}

function read(text: string, language: string | null): WrittenDate | null {
  if (RFC_822.test(text)) return readFixed(text, 12, ENGLISH_MONTHS.indexOf(text.slice(8, 11)) / 4 + 1, 5, 17, 26)
  if (ISO_8601.test(text)) return readFixed(text, 0, pairAt(text, 5), 8, 11, 19)
  return text.length > MAX_LENGTH ? null : readLooseDate(text, language)
}

/** Reads RFC 822 and ISO 8601 dates and what feeds write in their place. No zone means UTC. Null if it names no real moment. */
export function parseDate(text: string, language: string | null = null): Time | null {
  const date = read(text, language)
  if (!date) return null
  const { year, month, day, hour, minute, second, minutesEast } = date
  const midnight = Date.UTC(year, month - 1, day)
  // Servers write the start of 1970 for a date that they lack.
  const isDay = year > 1970 && year < 2200 && month >= 1 && month <= 12 && day >= 1 && (day <= 28 || midnight < Date.UTC(year, month))
  const isTime = hour <= 24 && minute < 60 && second <= 60 && Math.abs(minutesEast) <= FURTHEST_ZONE_MINUTES
  return isDay && isTime ? midnight + (hour * 60 + minute - minutesEast) * 60_000 + Math.round(second * 1000) : null
}
