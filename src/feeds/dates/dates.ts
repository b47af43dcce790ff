import type { Time } from '@/src/types'
import { anythingBut } from '../patterns'
import { readLooseDate, type WrittenDate } from './looseDates'
import { minutesEastOf, type Locale } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
const NOT_RFC_822 = anythingBut(/\w\w\w, \d\d [A-Z][a-z][a-z] \d\d\d\d \d\d:\d\d:\d\d (?:[+-]\d\d\d\d|[A-Z][A-Z][A-Z]?T|UTC)/.source)
const NOT_ISO_8601 = anythingBut(/\d\d\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:?\d\d)/.source)
/** Where each form has its parts. */
const RFC_822_PLACES = { day: 5, month: 8, year: 12, hour: 17, minute: 20, second: 23, zone: 26 }
const ISO_8601_PLACES = { year: 0, month: 5, day: 8, hour: 11, minute: 14, second: 17, zone: 19 }
const ZERO = 48
const FURTHEST_ZONE_MINUTES = 14 * 60
const SHORTEST_MONTH = 28

const twoDigitsAt = (text: string, at: number): number => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO

function minutesEastOfZone(zone: string, locale: Locale): number {
  if (zone[0] !== '+' && zone[0] !== '-') return minutesEastOf(zone, locale)
  const minutes = twoDigitsAt(zone, 1) * 60 + twoDigitsAt(zone, zone.length - 2)
  return zone[0] === '+' ? minutes : -minutes
}

/** Nearly all dates have one of two standard forms, which are many times quicker to read than a loose one. */
function readStandardDate(text: string, locale: Locale): WrittenDate | null {
  const isRfc = !NOT_RFC_822.test(text)
  if (!isRfc && NOT_ISO_8601.test(text)) return null
  const places = isRfc ? RFC_822_PLACES : ISO_8601_PLACES
  const month = isRfc ? ENGLISH_MONTHS.indexOf(text.slice(places.month, places.month + 3)) / 4 + 1 : twoDigitsAt(text, places.month)
  if (month < 1) return null
  return {
    year: twoDigitsAt(text, places.year) * 100 + twoDigitsAt(text, places.year + 2),
    month,
    day: twoDigitsAt(text, places.day),
    hour: twoDigitsAt(text, places.hour),
    minute: twoDigitsAt(text, places.minute),
    second: twoDigitsAt(text, places.second),
    minutesEast: minutesEastOfZone(text.slice(places.zone), locale)
  }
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
