import * as fc from 'fast-check'
import { DateReader, parseDate } from './dates'
import { DATE_CASES } from '../testing/dateCases'

test.each(DATE_CASES.map(([written, utc, language = null]) => [written, utc, language]))('%j is %s', (written, utc, language) => {
  expect(parseDate(written, language)).toBe(utc && Date.parse(`${utc}Z`))
})

const LOCALES =
  `am ar ar-DZ ar-MA ar-SY bg bn bs cs da de de-AT el en es et fa fi fr he hi hr hu id is it ka lt lv mk ms mt my nl no pl pt ro
  ru sk sl sq sr sr-Latn sv sw th tr uk ur vi`.split(/\s+/)

test.each(LOCALES)('reads every month and weekday name in %s', (locale) => {
  for (const width of ['short', 'long']) {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', calendar: 'gregory', weekday: width, day: 'numeric', month: width })
    for (let month = 0; month < 12; month++) {
      const time = Date.UTC(2026, month, 17, 9, 30)
      const names = Object.fromEntries(format.formatToParts(time).map(({ type, value }) => [type, value]))
      const written = `${names.weekday}, 17 ${names.month} 2026 09:30:00 +0000`
      expect([written, parseDate(written, locale.slice(0, 2))]).toEqual([written, time])
    }
  }
})

test.each([
  ['Thu, 09 Apr 2026 12:00:00 +0200', 'Thu, 09 Apr 2026 23:59:07 +0200', Date.UTC(2026, 3, 9, 21, 59, 7)],
  ['2026-04-09T12:00:00Z', '2026-04-09T00:00:01Z', Date.UTC(2026, 3, 9, 0, 0, 1)],
  ['2026-04-09T12:00:00Z', '2026-04-10T12:00:00Z', null],
  ['2026-04-09T12:00:00+02:00', '2026-04-09T12:00:00+03:00', null],
  ['2026-04-09T12:00:00Z', '2026-04-09T12:00:00Z or so', null],
  ['2026-04-09T12:00:00Z', '2026-04-09T25:00:00Z', null],
  ['2026-04-09T12:00:00Z', '2026-04-09T 2:00:00Z', null],
  ['2026-04-09T12:00:00Z', '2026-04-09T12.00.00Z', null],
  ['2026-02-31T12:00:00Z', '2026-02-31T13:00:00Z', null]
])('after %s, the clock alone gives %s as %s', (first, second, time) => {
  const reader = new DateReader()
  reader.read(first, null)
  expect(reader.sameDayAt(`<date>${second}</date>`, 6, 6 + second.length)).toBe(time)
})

test('reads back any moment in the standard forms, in any zone', () => {
  const seconds = fc.integer({ min: 1e9, max: 2e9 })
  fc.assert(
    fc.property(seconds, fc.integer({ min: -48, max: 56 }), (second, quarters) => {
      const local = new Date((second + quarters * 900) * 1000)
      const zone = (quarters < 0 ? '-' : '+') + new Date(Math.abs(quarters) * 900_000).toISOString().slice(11, 16)
      const [rfc, iso] = [local.toUTCString(), local.toISOString()]
      const forms = [rfc.replace('GMT', zone.replace(':', '')), rfc.slice(5) + zone, iso.replace('.000Z', zone), iso.replace('Z', zone)]
      expect(forms.map((form) => parseDate(form))).toEqual(forms.map(() => second * 1000))
    }),
    { seed: 1, numRuns: 500 }
  )
})
