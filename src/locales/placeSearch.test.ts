import { searchPlaces } from './placeSearch'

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
