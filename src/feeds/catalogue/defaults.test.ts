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

const inLanguage = (entries, language) => entries.filter((entry) => entry.language === language)
const national = (entries, country) => domestic(entries, country).filter(({ defaultCategory }) => defaultCategory === null)
const mostInOneLanguage = (entries) => Math.max(0, ...entries.map(({ language }) => distinct(inLanguage(entries, language), 'publisher')))

function brokenRules(sources, home, language) {
  const desks = worldDesks(sources)
  const homePublishers = distinct(domestic(sources, home.country), 'publisher')
  const hasAtLeast = (wanted, count) => count(sources) >= Math.min(wanted, count(CATALOGUE))
  const ownPublishers = (entries) => distinct(inLanguage(national(entries, home.country), language), 'publisher')
  const isWellCovered = ownPublishers(CATALOGUE) >= 5
  const rules = {
    'at most 45, none twice': sources.length <= 45 && distinct(sources, 'id') === sources.length,
    '8 world desks in English': distinct(inLanguage(desks, 'en'), 'publisher') >= 8,
    "3 world desks in the reader's language": hasAtLeast(3, (entries) => distinct(inLanguage(worldDesks(entries), language), 'publisher')),
    '4 national publishers in one language': hasAtLeast(4, (entries) => mostInOneLanguage(national(entries, home.country))),
    "5 national publishers in the reader's language": !isWellCovered || ownPublishers(sources) >= 5,
    '6 publishers of the region in one language': mostInOneLanguage(sources.filter(({ region }) => region === home.region)) >= 6,
    'world desks from 5 countries': distinct(desks, 'publisherCountry') >= 5,
    'no state-run world desk in English': inLanguage(desks, 'en').every(({ priority }) => priority < 3),
    'at most 2 US world desks': desks.filter(({ publisherCountry }) => publisherCountry === 'US').length <= 2,
    '2 publishers a category': CATEGORIES.slice(1).every(
      (category) =>
        distinct(
          sources.filter(({ defaultCategory }) => defaultCategory === category),
          'publisher'
        ) >= 2
    ),
    '3 to 8 home publishers': homePublishers <= 8 && hasAtLeast(3, (entries) => distinct(domestic(entries, home.country), 'publisher')),
    '4 neighbours': hasAtLeast(4, (entries) => distinct(neighbours(entries, home), 'country')),
    'nothing from other regions': sources.every(
      ({ region, country }) => ['global', home.region].includes(region) || country === home.country
    )
  }
  return Object.keys(rules)
    .filter((rule) => !rules[rule])
    .map((rule) => `${home.country} in ${home.region}: ${rule}`)
}

const brokenRulesFor = (home, language) => brokenRules(defaultSources(CATALOGUE, home, language), home, language)

test('the rules hold for every country in every region, in its main language', () => {
  const homes = COUNTRIES.flatMap((country) => REGIONS.map((region) => ({ country, region })))
  expect(homes.flatMap((home) => brokenRulesFor(home, mainLanguageOf(home.country)))).toEqual([])
})

test.each(['en', 'fr', 'es', 'de', 'ar', 'pt', 'ja', 'vi'])('the rules hold for every country on a phone set to %s', (language) => {
  expect(COUNTRIES.flatMap((country) => brokenRulesFor({ country, region: regionOf(country) }, language))).toEqual([])
})

test('a region chosen by hand gets ten publishers, and its countries take turns', () => {
  const chosen = defaultsFor('PL', 'pl', 'north-america').filter(({ region }) => region === 'north-america')
  expect(distinct(chosen, 'publisher')).toBeGreaterThanOrEqual(10)
  expect([domestic(chosen, 'US').length, domestic(chosen, 'CA').length]).toEqual([5, 4])
})

test.each([
  ['IL', 'iw', 'he'],
  ['IL', 'fr', 'en'],
  ['IN', 'en', 'en'],
  ['IN', 'hi', 'hi'],
  ['JP', 'en', 'ja'],
  ['CH', 'fr', 'de']
])('in %s a phone set to %s gets most of its national press in %s', (country, language, pressLanguage) => {
  const press = national(defaultsFor(country, language), country)
  expect(inLanguage(press, pressLanguage).length).toBeGreaterThan(press.length / 2)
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

test('state-run outlets only make up a press that is too small without them', () => {
  const priorities = (country) => national(defaultsFor(country, 'en'), country).map(({ priority }) => priority)
  expect([...priorities('RU'), ...priorities('IR')]).not.toContain(3)
  expect(priorities('CN')).toEqual([2, 3, 3])
})

test('the first feeds to be fetched serve both Global and Country', () => {
  const first = defaultsFor('NG', 'en').slice(0, 12)
  expect(worldDesks(first).length).toBeGreaterThanOrEqual(8)
  expect(domestic(first, 'NG').length).toBeGreaterThanOrEqual(3)
})
