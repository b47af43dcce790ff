import * as fc from 'fast-check'
import { parseDate } from './dates'
import { DATE_CASES } from '../testing/dateCases'

test.each(DATE_CASES.map(([written, utc, language = null]) => [written, utc, language]))('%j is %s', (written, utc, language) => {
  expect(parseDate(written, { language, country: null })).toBe(utc && Date.parse(`${utc}Z`))
})

const LOCALES =
  `am ar ar-DZ ar-MA ar-SY bg bn bs cs da de de-AT el en es et fa fi fr he hi hr hu id is it ka kk lt lv mk ms mt my ne nl no pl pt ro
  ru sk sl sq sr sr-Latn sv sw th tr uk ur vi`.split(/\s+/)

test.each(LOCALES)('reads every month and weekday name in %s', (locale) => {
  for (const width of ['short', 'long']) {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', calendar: 'gregory', weekday: width, day: 'numeric', month: width })
    for (let month = 0; month < 12; month++) {
      const time = Date.UTC(2026, month, 17, 9, 30)
      const names = Object.fromEntries(format.formatToParts(time).map(({ type, value }) => [type, value]))
      const written = `${names.weekday}, 17 ${names.month} 2026 09:30:00 +0000`
      expect([written, parseDate(written, { language: locale.slice(0, 2), country: null })]).toEqual([written, time])
    }
  }
})

// Intl gives Sinhala's lunar months, which news sites do not use.
test('reads a Sinhala month name', () => {
  expect(parseDate('17 පෙබරවාරි 2026 09:30:00 +0000')).toBe(Date.UTC(2026, 1, 17, 9, 30))
})

test.each([
  ['IST', 'IL', 'en', '10:00'],
  ['IST', 'IE', 'en', '11:00'],
  ['IST', 'IN', 'en', '06:30'],
  ['IST', null, 'he', '10:00'],
  ['IST', null, null, '06:30'],
  ['CST', 'TW', 'en', '04:00'],
  ['CST', 'US', 'en', '18:00'],
  ['CST', 'CU', 'es', '17:00'],
  ['BST', 'BD', 'en', '06:00'],
  ['PST', 'PH', 'en', '04:00'],
  ['AST', 'SA', 'en', '09:00'],
  ['GST', 'GU', 'en', '02:00'],
  ['GST', 'AE', 'en', '08:00'],
  ['GMT', 'IL', 'he', '12:00']
])('noon %s in a feed from %s in %s is %s UTC', (zone, country, language, clock) => {
  for (const written of [`Thu, 09 Apr 2026 12:00:00 ${zone}`, `April 9, 2026 12:00 pm ${zone}`]) {
    expect(parseDate(written, { country, language })).toBe(Date.parse(`2026-04-09T${clock}Z`))
  }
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
