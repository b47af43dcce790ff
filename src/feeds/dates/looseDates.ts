import { monthOf } from './months'
import { minutesEastOf, withSeason, type Day, type Locale } from './zones'

export interface WrittenDate extends Day {
  hour: number
  minute: number
  second: number
  minutesEast: number
}

/** AM and PM as other languages write them after the time, where a zone may follow. */
const OTHER_AM = String.raw`ص|صباح[اً]*|صبح|ق\.? ?ظ\.?|π\.?μ\.?|पूर्वाह्न|পূর্বাহ্ণ|sa|öö|午前|上午|오전`
const OTHER_PM = String.raw`م|مساء[اً]*|ظهر[اً]*|عصر[اً]*|شام|ب\.? ?ظ\.?|μ\.?μ\.?|अपराह्न|অপরাহ্ণ|ch|ös|午後|下午|오후`
const TIME_OF_DAY = String.raw`(\d\d?)(?:[:h時时]|시 ?)(\d\d)(?::(\d\d?(?:[.,]\d{1,3})?)\d*)?\s*(?:([ap])\.? ?m\b\.?|uhr|hr?s?\b)?`
const ZONE = String.raw`\(?([a-z]{1,4}\b)?\s*(?:([+−-])(\d\d?)(?::?(\d\d))?(?![\d/.-]))?`
const CLOCK = new RegExp(`${TIME_OF_DAY}\\s*${ZONE}`)
/** These may stand before the time. */
const MORNING = /午前|上午|오전/
const AFTERNOON = /午後|下午|오후/
const OTHER_HALVES = new RegExp(`(\\d:\\d\\d)\\s*(?:(${OTHER_AM})|${OTHER_PM})(?=[\\s(+−,،-]|$)`)
const UNIX_TIME = /^1\d{9}(?:\d{3})?$/
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)?)?(?!\d)/
const DOTTED_CLOCK = /(\d{4}\D{1,6}\s\d\d?|\d{4}\s\d\d?)\.(\d\d)(?:\.(\d\d))?/
const VIETNAMESE_WEEKDAY = /^th(ứ)?\s?\d\b/
/** Arabic, Persian, Devanagari and Bengali. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯]/g
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g
const WORD = /[^\s\d,،./|'’-]+/g
const BUDDHIST_ERA = 543

/** In lower case, with ASCII digits, AM and PM, and with the forms that lack the usual separators given them. */
const respell = (written: string): string =>
  (UNIX_TIME.test(written) ? new Date(Number(written.padEnd(13, '0'))).toISOString() : written)
    .toLowerCase()
    .replace(DIRECTION_MARKS, '')
    .replace(OTHER_DIGITS, (digit) => String((digit.charCodeAt(0) - (digit >= '०' ? 6 : 0)) % 16))
    .replace(
      COMPACT,
      (_, year, month, day, hour = '0', minute = '00', second = '0') => `${year}-${month}-${day} ${hour}:${minute}:${second}`
    )
    .replace(DOTTED_CLOCK, (_, upToHour, minute, second = '0') => `${upToHour}:${minute}:${second}`)
    .replace(OTHER_HALVES, (_, clock, morning) => `${clock} ${morning ? 'am' : 'pm'} `)
    .replace(VIETNAMESE_WEEKDAY, 'thứ')

function fullYear(written: string): number {
  const year = Number(written)
  if (written.length <= 2) return year + (year < 70 ? 2000 : 1900)
  return year > 2500 && year < 2600 ? year - BUDDHIST_ERA : year
}

/** The last name before the last number, since a weekday can look like a month: "mar." is also Tuesday. */
function namedMonth(text: string, language: string | null): number | undefined {
  // Thai abbreviations have a dot inside, and four Levantine months are a name with "first" or "second".
  const joined = text.replace(/([ก-๙])\./g, '$1').replace(/ ال(?:[أا]ول|(ثاني))/, (_, second) => (second ? 'ث' : 'أ'))
  return (joined.replace(/\D*$/, '').match(WORD) ?? []).map((word) => monthOf(word, language)).findLast(Boolean)
}

function readDay(text: string, language: string | null): Day | null {
  const [first, second, third] = text.match(/\d+/g) ?? []
  if (!first || !second) return null
  const [a, b] = [Number(first), Number(second)]
  const yearFirst = first.length === 4
  if (!third || second.length === 4) {
    const month = namedMonth(text, language)
    return month ? { year: fullYear(yearFirst ? first : second), month, day: yearFirst ? b : a } : null
  }
  if (yearFirst) return { year: fullYear(first), month: b, day: Number(third) }
  const year = fullYear(third)
  if (b > 12) return { year, month: a, day: b }
  // In English 02/03 could be either way round, and no date is better than a wrong one.
  const dayFirst = a > 12 || a === b || (language ?? 'en') !== 'en' || /\d\.\s?\d|th[ứá]|nhật/.test(text)
  return dayFirst ? { year, month: b, day: a } : null
}

/** Finds the time of day wherever it stands, and reads the day from what is left. */
export function readLooseDate(written: string, locale: Locale): WrittenDate | null {
  const { language } = locale
  const text = respell(written)
  const [clock = '', hour = '0', minute = '0', second = '0', half, word = '', sign, zoneHours, zoneMinutes = '0'] = CLOCK.exec(text) ?? []
  // The word after a time that comes first is no zone, and may be the month.
  const day = readDay(text.replace(clock, ' '), language) ?? readDay(text.replace(clock, ` ${word} `), language)
  if (!day) return null
  const afternoon = half === 'p' || AFTERNOON.test(text)
  const twelveHour = (afternoon || half === 'a' || MORNING.test(text)) && Number(hour) <= 12
  const offset = (sign === '+' ? 1 : -1) * (Number(zoneHours) * 60 + Number(zoneMinutes))
  return {
    ...day,
    hour: twelveHour ? (Number(hour) % 12) + (afternoon ? 12 : 0) : Number(hour),
    minute: Number(minute),
    second: Number(second.replace(',', '.')),
    minutesEast: sign ? offset : minutesEastOf(withSeason(word.toUpperCase(), day), locale)
  }
}
