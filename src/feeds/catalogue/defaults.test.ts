import { CATEGORIES, REGIONS } from '@/src/types'
import { CATALOGUE } from './catalogue'
import { COUNTRIES, mainLanguageOf, regionOf } from './countries'
import { defaultSources } from './defaults'

const distinct = (entries, key) => new Set(entries.map((entry) => entry[key])).size
const worldDesks = (entries) => entries.filter((entry) => entry.region === 'global' && entry.defaultCategory === null)
const domestic = (entries, country) => entries.filter((entry) => entry.country === country)
const neighbours = (entries, { country, region }) =>
  entries.filter((entry) => entry.region === region && entry.country !== null && entry.country !== country)
const defaultsFor = (country, language, region = regionOf(country)) => defaultSources(CATALOGUE, { country, region }, language)
const ids = (entries) => entries.map(({ id }) => id)

function brokenRules(sources, home) {
  const desks = worldDesks(sources)
  const homePublishers = distinct(domestic(sources, home.country), 'publisher')
  const rules = {
    'at most 45, none twice': sources.length <= 45 && distinct(sources, 'id') === sources.length,
    '8 world desks in one language':
      distinct(
        desks.filter(({ language }) => language === 'en'),
        'publisher'
      ) >= 8,
    'world desks from 5 countries': distinct(desks, 'publisherCountry') >= 5,
    'no state-run world desk': desks.every(({ priority }) => priority < 3),
    'at most 2 US world desks': desks.filter(({ publisherCountry }) => publisherCountry === 'US').length <= 2,
    '2 publishers a category': CATEGORIES.slice(1).every(
      (category) =>
        distinct(
          sources.filter(({ defaultCategory }) => defaultCategory === category),
          'publisher'
        ) >= 2
    ),
    '3 to 8 home publishers':
      homePublishers <= 8 && homePublishers >= Math.min(3, distinct(domestic(CATALOGUE, home.country), 'publisher')),
    '4 neighbours': distinct(neighbours(sources, home), 'country') >= Math.min(4, distinct(neighbours(CATALOGUE, home), 'country')),
    'nothing from other regions': sources.every(
      ({ region, country }) => ['global', home.region].includes(region) || country === home.country
    )
  }
  return Object.keys(rules)
    .filter((rule) => !rules[rule])
    .map((rule) => `${home.country} in ${home.region}: ${rule}`)
}

test('the rules hold for every country in its main language', () => {
  const homes = COUNTRIES.map((country) => ({ country, region: regionOf(country) }))
  expect(homes.flatMap((home) => brokenRules(defaultSources(CATALOGUE, home, mainLanguageOf(home.country)), home))).toEqual([])
})

test.each(['en', 'fr', 'es', 'de', 'ar', 'pt', 'ja'])(
  'the rules hold for every country in every region on a phone set to %s',
  (language) => {
    const homes = COUNTRIES.flatMap((country) => REGIONS.map((region) => ({ country, region })))
    expect(homes.flatMap((home) => brokenRules(defaultSources(CATALOGUE, home, language), home))).toEqual([])
  }
)

test.each(['fr', 'es', 'ar', 'pt'])('a reader of %s gets world desks in it, wherever they live', (language) => {
  expect(worldDesks(defaultsFor('JP', language)).filter((desk) => desk.language === language).length).toBeGreaterThanOrEqual(2)
})

test("the region's press is in the device's language, else English, else its own", () => {
  const languageIn = (sources, country) => domestic(sources, country)[0].language
  expect(languageIn(defaultsFor('FR', 'fr'), 'CH')).toBe('fr')
  expect(languageIn(defaultsFor('FR', 'de'), 'CH')).toBe('de')
  expect(languageIn(defaultsFor('FR', 'fr'), 'DE')).toBe('en')
  expect(languageIn(defaultsFor('BR', 'pt'), 'CO')).toBe('es')
  expect(languageIn(defaultsFor('FR', 'nb'), 'NO')).toBe('no')
})

test("a country's domestic sections are taken, not the same publishers' front pages", () => {
  const chosen = ids(defaultsFor('GB', 'en'))
  expect(chosen).toEqual(expect.arrayContaining(['bbc-uk', 'guardian-uk', 'sky-news-uk']))
  expect(chosen.filter((id) => ['bbc-news', 'guardian', 'sky-news'].includes(id))).toEqual([])
})

test('a country with category feeds of its own gets one for each', () => {
  const categories = domestic(defaultsFor('FR', 'fr'), 'FR').map(({ defaultCategory }) => defaultCategory)
  expect(categories).toEqual(expect.arrayContaining(CATEGORIES.slice(1)))
})

test('state-run outlets only make up the three publishers of a country', () => {
  const priorities = (country) => domestic(defaultsFor(country, 'en'), country).map(({ priority }) => priority)
  expect(priorities('RU')).not.toContain(3)
  expect(priorities('CN')).toEqual([2, 3, 3])
})

test('the first feeds to be fetched serve both Global and Country', () => {
  const first = defaultsFor('NG', 'en').slice(0, 12)
  expect(worldDesks(first).length).toBeGreaterThanOrEqual(8)
  expect(domestic(first, 'NG').length).toBeGreaterThanOrEqual(3)
})
