import type { Time } from '@/src/types'
import { monthOf } from './months'
import { minutesEastOf } from './zones'

// Date.parse is never used: engines disagree on everything but ISO dates.
const MAX_LENGTH = 80
const CLOCK = /t?(\d\d?)[:h](\d\d)(?::(\d\d?)([.,]\d+)?)?\s*(?:([ap])\.?m\b\.?)?\s*\(?([a-z]{1,4}\b)?\s*(?:([+-])(\d\d?):?(\d\d)?)?/
const WORD = /[^\s\d,./()-]+/g
const NUMBER = /\d+/g

type Day = [year: number, month: number, day: number]

function fullYear(year: string): number {
  const value = Number(year)
  return year.length > 2 ? value : value + (value < 70 ? 2000 : 1900)
}

/** The last month name counts, since a weekday before it can look like one: "mar." is also Tuesday. */
function namedMonth(text: string): number | undefined {
  const words = text.match(WORD) ?? []
  for (let index = words.length - 1; index >= 0; index--) {
    const month = monthOf(words[index])
    if (month) return month
  }
}

function readDay(text: string): Day | null {
  const [first, second, third] = text.match(NUMBER) ?? []
  if (!first || !second) return null
  const yearFirst = first.length === 4
  if (!third) {
    const month = namedMonth(text)
    if (!month) return null
    return yearFirst ? [Number(first), month, Number(second)] : [fullYear(second), month, Number(first)]
  }
  const [a, b] = [Number(first), Number(second)]
  if (yearFirst) return [a, b, Number(third)]
  if (b > 12) return [fullYear(third), a, b]
  // Dots always put the day first. Otherwise 02/03 could be either way round, and no date is better than a wrong one.
  return a > 12 || a === b || text.includes(`${first}.`) ? [fullYear(third), b, a] : null
}

function startOf([year, month, day]: Day): Time | null {
  const start = Date.UTC(year, month - 1, day)
  return year >= 1970 && year < 2200 && month >= 1 && month <= 12 && day >= 1 && start < Date.UTC(year, month) ? start : null
}

/** Milliseconds after the day's start in UTC. */
function readClock([, hour, minute, second = '0', fraction, half, zone, sign, zoneHours, zoneMinutes = '0']: string[]): number | null {
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour)
  const east = sign ? (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : minutesEastOf(zone)
  if (hours > 24 || Number(minute) > 59 || Number(second) > 60 || Math.abs(east) > 14 * 60) return null
  const milliseconds = fraction ? Number(fraction.slice(1, 4).padEnd(3, '0')) : 0
  return ((hours * 60 + Number(minute) - east) * 60 + Number(second)) * 1000 + milliseconds
}

/** Reads RFC 822 and ISO 8601 dates and what feeds write in their place. No zone means UTC. Null if it names no real moment. */
export function parseDate(written: string): Time | null {
  if (written.length > MAX_LENGTH) return null
  const text = written.toLowerCase()
  const clock = CLOCK.exec(text)
  const day = readDay(clock ? `${text.slice(0, clock.index)} ${text.slice(clock.index + clock[0].length)}` : text)
  const start = day && startOf(day)
  const elapsed = clock ? readClock(clock) : 0
  return start === null || elapsed === null ? null : start + elapsed
}
