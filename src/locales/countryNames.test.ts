import { COUNTRIES } from '@/src/feeds/catalogue/countries'
import { countryName } from './countryNames'

test.each([
  ['US', 'United States', 'États-Unis'],
  ['GB', 'United Kingdom', 'Royaume-Uni'],
  ['KR', 'South Korea', 'Corée du Sud'],
  ['RU', 'Russia', 'Russie'],
  ['TW', 'Taiwan', 'Taïwan'],
  ['TZ', 'Tanzania', 'Tanzanie'],
  ['CD', 'DR Congo', 'RD Congo']
])('%s has its everyday names', (country, english, french) => {
  expect([countryName(country, 'en'), countryName(country, 'fr')]).toEqual([english, french])
})

test.each(['en', 'fr'])('in %s every country has a name of its own, with no formal tail', (language) => {
  const names = COUNTRIES.map((country) => countryName(country, language))
  expect(new Set(names).size).toBe(COUNTRIES.length)
  expect(names.filter((name) => /^[A-Z]{2}$|,/.test(name))).toEqual([])
})
