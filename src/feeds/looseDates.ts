import { monthOf } from './months'
import { minutesEastOf } from './zones'

export interface WrittenDate {
  year: number
  month: number
  day: number
  hour: number
  minute: number
  second: number
  minutesEast: number
}

type Day = Pick<WrittenDate, 'year' | 'month' | 'day'>

const CLOCK =
  /(\d\d?)[:h時时시]\s?(\d\d)(?::(\d\d?(?:[.,]\d{1,3})?)\d*)?\s*(?:([ap])\.?\s?m\b\.?)?\s*\(?([a-z]{1,4}\b)?\s*(?:([+-])(\d\d?)(?::?(\d\d))?(?![\d/.-]))?/
const AFTERNOON = /午後|下午|오후|(?:^|\s)م(?:\s|$)/
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)?)?(?!\d)/
const UNIX_TIME = /^1\d{9}(?:\d{3})?$/
const WORD = /[^\s\d,،./()|-]+/g
// Arabic, Persian, Devanagari and Bengali digits.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯]/g
const BUDDHIST_ERA = 543

const toDigit = (digit: string): string => String((digit.charCodeAt(0) - (digit >= '०' ? 6 : 0)) % 16)

function fullYear(written: string): number {
  const year = Number(written)
  if (written.length <= 2) return year + (year < 70 ? 2000 : 1900)
  return year > 2500 && year < 2600 ? year - BUDDHIST_ERA : year
}

/** The last month name counts, since a weekday before it can look like one: "mar." is also Tuesday. */
function namedMonth(text: string): number | undefined {
  // Thai abbreviations have a dot inside, and four Levantine months are a name with "first" or "second".
  const joined = text.replace(/([ก-๙])\./g, '$1').replace(/ ال(?:[أا]ول|(ثاني))/, (_, second) => (second ? 'ث' : 'أ'))
  return (joined.match(WORD) ?? []).map(monthOf).findLast(Boolean)
}

function readDay(text: string): Day | null {
  const [first, second, third] = text.match(/\d+/g) ?? []
  if (!first || !second) return null
  const [a, b] = [Number(first), Number(second)]
  const yearFirst = first.length === 4
  if (!third) {
    const month = namedMonth(text)
    return month ? { year: fullYear(yearFirst ? first : second), month, day: yearFirst ? b : a } : null
  }
  if (yearFirst) return { year: fullYear(first), month: b, day: Number(third) }
  const year = fullYear(third)
  if (b > 12) return { year, month: a, day: b }
  // With dots, or in Vietnamese, the day is first. Otherwise 02/03 could be either way round, and no date is better than a wrong one.
  return a > 12 || a === b || /\d\.\s?\d|th[ứá]|nhật/.test(text) ? { year, month: b, day: a } : null
}

/** Finds the time of day wherever it stands, and reads the day from what is left. */
export function readLooseDate(written: string): WrittenDate | null {
  const standard = UNIX_TIME.test(written) ? new Date(Number(written.padEnd(13, '0'))).toISOString() : written
  const text = standard
    .toLowerCase()
    .replace(OTHER_DIGITS, toDigit)
    .replace(
      COMPACT,
      (_, year, month, day, hour = '00', minute = '00', second = '00') => `${year}-${month}-${day} ${hour}:${minute}:${second}`
    )
  const [clock = '', hour = '0', minute = '0', second = '0', half, zone = '', sign, zoneHours, zoneMinutes = '0'] = CLOCK.exec(text) ?? []
  // What follows a leading time may be the month, not a zone.
  const namedEast = minutesEastOf(zone.toUpperCase())
  const isMonth = namedEast === 0 && monthOf(zone) !== undefined
  const day = readDay(text.replace(clock, isMonth ? ` ${zone} ` : ' '))
  if (!day) return null
  const afternoon = half ? half === 'p' : AFTERNOON.test(text)
  return {
    ...day,
    hour: (half || afternoon) && Number(hour) <= 12 ? (Number(hour) % 12) + (afternoon ? 12 : 0) : Number(hour),
    minute: Number(minute),
    second: Number(second.replace(',', '.')),
    minutesEast: sign ? Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : namedEast
  }
}
