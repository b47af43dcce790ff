import { COUNTRIES } from '@/src/feeds/catalogue/countries'
import { countryName } from '@/src/locales/countryNames'
import { COUNTRY_ALIASES } from './countryAliases'
import { countriesMatching, searchPlaces, searchRegions } from './placeSearch'

const PLACES = Object.entries({
  US: 'États-Unis',
  AU: 'Australie',
  CI: 'Côte d’Ivoire',
  GB: 'Royaume-Uni',
  UA: 'Ukraine',
  RU: 'Russie'
}).map(([code, name]) => ({ code, name }))

test.each([
  ['', ['RU', 'AU', 'CI', 'US', 'GB', 'UA']],
  [' ETATS unis', ['US']],
  ["cote d'iv", ['CI']],
  ['us', ['US', 'AU', 'RU']],
  ['uk', ['GB', 'UA']],
  ['atlantide', []]
])('%j finds %j', (query, codes) => {
  expect(searchPlaces(PLACES, query, 'RU').map(({ code }) => code)).toEqual(codes)
})

describe.each(['en', 'fr'])('on a phone in %s', (language) => {
  const places = COUNTRIES.map((code) => ({ code, name: countryName(code, language) }))
  const firstFor = (query) => searchPlaces(places, query, 'RU')[0]?.code

  test.each([
    ['TR', ['Turkey', 'Turquie', 'turkiye', 'Republic of Türkiye']],
    ['CZ', ['Czech Republic', 'the Czech Rep.', 'République tchèque', 'Česko']],
    ['GB', ['England', 'Britain', 'U.K.', 'the UK', 'Angleterre', 'l’Écosse', 'grande bretagne']],
    ['NL', ['Holland', 'les Pays-Bas', 'Nederland', 'Royaume des Pays-Bas']],
    ['CI', ["Côte d'Ivoire", 'cote divoire', 'cote ivoire', 'the Ivory Coast']],
    ['US', ['United States of America', 'U.S.A.', 'America', 'les Etats-Unis']],
    ['LC', ['St Lucia', 'St. Lucia', 'Ste-Lucie']],
    ['KN', ['St Kitts & Nevis', 'st kitts an', 'Nevis']],
    ['BA', ['Bosnia-Herzegovina']],
    ['MM', ['Burma', 'Birmanie']],
    ['MU', ['Île Maurice']],
    ['DE', ['Deutschland', 'Federal Republic of Germany', 'République fédérale d’Allemagne']],
    ['IE', ['Ireland', 'Republic of Ireland', 'republic of irel', 'Eire']],
    ['CD', ['Democratic Republic of Congo', 'RDC', 'Zaïre']],
    ['CG', ['Republic of Congo']],
    ['KR', ['Korea', 'Republic of Korea', '한국']],
    ['NE', ['Niger']],
    ['JP', ['日本']],
    ['UA', ['україна']]
  ])('%s comes first for %j', (code, queries) => {
    expect(queries.filter((query) => firstFor(query) !== code)).toEqual([])
  })

  test('every country comes first for its English and its French name', () => {
    const misses = COUNTRIES.flatMap((code) => [countryName(code, 'en'), countryName(code, 'fr')].filter((name) => firstFor(name) !== code))
    expect(misses).toEqual([])
  })

  test('every added name finds its country first', () => {
    const misses = Object.entries(COUNTRY_ALIASES).flatMap(([code, names]) => names.split(',').filter((name) => firstFor(name) !== code))
    expect(misses).toEqual([])
  })
})

test.each([
  ['le nord', [['north-america', undefined]]],
  ['Ukraine', [['europe', 'Ukraine']]],
  ['usa', [['north-america', 'États-Unis']]],
  ['atlantide', []]
])('a region is found by its name or a country’s: %j', (query, found) => {
  const regions = [
    { code: 'europe', name: 'Europe' },
    { code: 'north-america', name: 'Amérique du Nord' }
  ]
  expect(searchRegions(regions, PLACES, query, 'europe').map(({ code, foundBy }) => [code, foundBy])).toEqual(found)
})

test.each([
  ['GB', 'scot', true],
  ['GB', 'gb', true],
  ['LV', 'la', true],
  ['KP', 'korea', true],
  ['GB', 'ireland', false],
  ['TW', 'china', false],
  ['US', 'united kingdom', false],
  ['RU', 'us', false],
  ['FR', 'france 24', false],
  ['FR', ' ', false],
  ['ZZ', 'zz', false]
])('whether %s matches %j is %s', (code, query, matches) => {
  expect(countriesMatching(query).includes(code)).toBe(matches)
})
