import * as fc from 'fast-check'
import { getAlpha2Codes } from 'i18n-iso-countries'
import { REGIONS } from '@/src/types'
import { COUNTRIES, homeCountryOf, mainLanguageOf, regionOf } from './countries'

const locale = (languageTag, regionCode = null) => ({ languageTag, languageCode: languageTag.split('-')[0], regionCode })

test('every ISO country has a region and a language', () => {
  expect([...COUNTRIES].sort()).toEqual(Object.keys(getAlpha2Codes()).sort())
  for (const country of COUNTRIES) {
    expect(REGIONS).toContain(regionOf(country))
    expect(mainLanguageOf(country)).toMatch(/^[a-z]{2}$/)
  }
})

test.each([
  ['FR', 'europe', 'fr'],
  ['IE', 'europe', 'en'],
  ['RU', 'europe', 'ru'],
  ['BR', 'latin-america', 'pt'],
  ['MX', 'latin-america', 'es'],
  ['JM', 'latin-america', 'en'],
  ['CA', 'north-america', 'en'],
  ['EG', 'middle-east', 'ar'],
  ['TR', 'middle-east', 'tr'],
  ['ZA', 'africa', 'en'],
  ['JP', 'asia', 'ja'],
  ['AQ', 'oceania', 'en']
])('%s is in %s and reads %s', (country, region, language) => {
  expect([regionOf(country), mainLanguageOf(country)]).toEqual([region, language])
})

test.each([
  ['fr-CA', 'CA'],
  ['en-ng', 'NG'],
  ['pt_PT', 'PT'],
  ['de_AT.UTF-8', 'AT'],
  ['zh-Hant-HK', 'HK'],
  ['en-UK', 'GB'],
  ['fr-u-ca-gregory', 'FR'],
  ['en', 'US'],
  ['en-001', 'US'],
  ['en-150', 'GB'],
  ['es', 'ES'],
  ['es-419', 'MX'],
  ['ar-001', 'EG'],
  ['zh', 'CN'],
  ['zh-Hant', 'TW'],
  ['pt', 'BR'],
  ['de', 'DE'],
  ['de-ZZ', 'DE'],
  ['ja', 'JP'],
  ['uk', 'UA'],
  ['sv', 'SE'],
  ['fa', 'IR'],
  ['sr-Latn', 'RS'],
  ['nb', 'NO'],
  ['ta', 'IN'],
  ['sw', 'TZ'],
  ['und', 'US'],
  ['', 'US'],
  ['ja en-US', 'JP'],
  ['en fr-BE', 'BE'],
  ['es-419 es-AR', 'AR'],
  ['fr en-US fr-CH', 'CH']
])('the locales "%s" mean %s', (tags, country) => {
  expect(homeCountryOf(tags.split(' ').map((tag) => locale(tag)))).toBe(country)
})

test("the phone's region setting outranks its language, if it is a country", () => {
  expect(homeCountryOf([locale('en-US', 'de')])).toBe('DE')
  expect(homeCountryOf([locale('es-419', '419')])).toBe('MX')
})

test('any locales, or none, give a country', () => {
  expect(homeCountryOf([])).toBe('US')
  const locales = fc.array(fc.tuple(fc.string(), fc.option(fc.string({ maxLength: 3 }))).map((parts) => locale(...parts)))
  fc.assert(
    fc.property(locales, (given) => COUNTRIES.includes(homeCountryOf(given))),
    { seed: 1 }
  )
})
