import { COUNTRY_WORDS, ENGLISH_COUNTRY_WORDS } from './countryWords'
import { fold } from './folding'
import { Glossary } from './glossary'
import { NEWS_WORDS } from './newsWords'

const meaningOf = (language, word) => new Glossary(language).meaningOf(fold(word))

test.each([
  ['en', 'Russians', 'RU'],
  ['fr', 'russes', 'RU'],
  ['de', 'Russlands', 'RU'],
  ['it', 'francese', 'FR'],
  ['en', 'Polish', 'PL'],
  ['pl', 'Niemczech', 'DE'],
  ['ru', 'Швейцарии', 'CH'],
  ['fr', 'Suède', 'SE'],
  ['de', 'Brand', 'fire']
])('in %s, %s means %s', (language, word, meaning) => {
  expect(meaningOf(language, word)).toBe(meaning)
})

test.each([
  ['en', 'Russell Francesco Francis Frances polished Indiana indie suede chili Holland Russo Germaine Turkeys Chinatown Dutchess Swissair'],
  ['fr', 'Russell Hollande Francesca Guerrero libéral Colombier'],
  ['it', 'Francesco Francesca Donnarumma Vittorio Vincenzo Alemanno'],
  ['de', 'Russell Brandenburg Regensburg Franziska Schwedt hungrig Irakli Belgin'],
  ['ru', 'Франциск Россини Ливанов Германика'],
  ['es', 'Francisco Bolsonaro Nevada Espanyol Marroquín turquesa']
])('in %s, names and other words are not taken for listed ones', (language, words) => {
  expect(words.split(' ').filter((word) => meaningOf(language, word))).toEqual([])
})

test('every listed word is folded, and every beginning is long enough to be found', () => {
  const words = [ENGLISH_COUNTRY_WORDS, COUNTRY_WORDS, ...Object.values(NEWS_WORDS)].join(' ').match(/(?<=[=,])[^\s,]+/g)
  expect(words.filter((word) => fold(word) !== word || /^.{0,3}\*/.test(word))).toEqual([])
})
