import type { Time } from '@/src/types'
import { ExpectedText } from '../xml/strings'
import { readLooseDate } from './looseDates'
import { minutesEastOf } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
const RFC_822 = /^\w\w\w, \d\d [A-Z][a-z][a-z] \d\d\d\d \d\d:\d\d:\d\d (?:[+-]\d\d\d\d|[A-Z][A-Z][A-Z]?T|UTC)$/
const ISO_8601 = /^\d\d\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:?\d\d)$/
const CLOCK_LENGTH = 'hh:mm:ss'.length
const NOTHING = new ExpectedText('')
const ZERO = 48
const FURTHEST_ZONE_MINUTES = 14 * 60
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334, 365]

/** NaN unless there are two digits. */
function pairAt(text: string, at: number): number {
  const tens = text.charCodeAt(at) - ZERO
  const ones = text.charCodeAt(at + 1) - ZERO
  return tens >= 0 && tens <= 9 && ones >= 0 && ones <= 9 ? tens * 10 + ones : NaN
}

/** Days from 1970 to the start of a month, up to the year 2099. Date.UTC gives the same at several times the cost. */
const daysBefore = (year: number, month: number): number =>
  (year - 1970) * 365 + ((year - (month > 2 ? 1968 : 1969)) >> 2) + DAYS_BEFORE_MONTH[month - 1]

/** When a day starts in a zone. NaN if there is no such day or zone. */
function midnightOf(year: number, month: number, day: number, minutesEast: number): number {
  // Servers write the start of 1970 for a date that they lack.
  if (!(year > 1970 && year < 2100 && month >= 1 && month <= 12 && day >= 1)) return NaN
  const days = daysBefore(year, month) + day - 1
  const isDay = day <= 28 || days < daysBefore(year, month + 1)
  return isDay && Math.abs(minutesEast) <= FURTHEST_ZONE_MINUTES ? (days * 24 * 60 - minutesEast) * 60_000 : NaN
}

/** NaN if no clock shows this. */
const sinceMidnight = (hour: number, minute: number, second: number): number =>
  hour <= 24 && minute < 60 && second <= 60 ? (hour * 60 + minute) * 60_000 + Math.round(second * 1000) : NaN

const clockAt = (text: string, at: number): number =>
  text[at + 2] === ':' && text[at + 5] === ':' ? sinceMidnight(pairAt(text, at), pairAt(text, at + 3), pairAt(text, at + 6)) : NaN

function minutesEastAt(text: string, zone: number): number {
  const mark = text.charAt(zone)
  if (mark === '+' || mark === '-') return (mark === '+' ? 1 : -1) * (pairAt(text, zone + 1) * 60 + pairAt(text, text.length - 2))
  return text.endsWith('GMT') ? 0 : minutesEastOf(text.slice(zone))
}

/** Reads one feed's dates. Most differ from the one before only in their clock, so it remembers the last day and zone. */
export class DateReader {
  private beforeClock = NOTHING
  private afterClock = NOTHING
  private length = -1
  private midnight = NaN

  /** The time from `start` to `end`, if it has the last date's day and zone. Else null. */
  sameDayAt(text: string, start: number, end: number): Time | null {
    const clock = start + this.beforeClock.length
    if (end - start !== this.length || !this.beforeClock.isAt(text, start) || !this.afterClock.isAt(text, clock + CLOCK_LENGTH)) return null
    return this.midnight + clockAt(text, clock) || null
  }

  read(text: string, language: string | null): Time | null {
    const monthAt = RFC_822.test(text) ? ENGLISH_MONTHS.indexOf(text.slice(8, 11)) : -1
    if (monthAt >= 0) return this.readFixed(text, 12, monthAt / 4 + 1, 5, 17, 26)
    if (ISO_8601.test(text)) return this.readFixed(text, 0, pairAt(text, 5), 8, 11, 19)
    const date = text.length > MAX_LENGTH ? null : readLooseDate(text, language)
    return (
      (date && midnightOf(date.year, date.month, date.day, date.minutesEast) + sinceMidnight(date.hour, date.minute, date.second)) || null
    )
  }

  /** The two standard forms, nearly all that feeds write, have every field in a fixed place. All but `month` are places in the text. */
  private readFixed(text: string, year: number, month: number, day: number, clock: number, zone: number): Time | null {
    this.beforeClock = new ExpectedText(text.slice(0, clock))
    this.afterClock = new ExpectedText(text.slice(clock + CLOCK_LENGTH))
    this.length = text.length
    this.midnight = midnightOf(pairAt(text, year) * 100 + pairAt(text, year + 2), month, pairAt(text, day), minutesEastAt(text, zone))
    return this.midnight + clockAt(text, clock) || null
  }
}

/** Reads RFC 822 and ISO 8601 dates and what feeds write in their place. No zone means UTC. Null if it names no real moment. */
export const parseDate = (text: string, language: string | null = null): Time | null => new DateReader().read(text, language)
