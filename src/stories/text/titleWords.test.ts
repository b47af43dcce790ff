import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { stopwordsOf } from './stopwords'
import { TitleReader } from './titleWords'

const titles = new TitleReader()

test.each([
  ['en', 'The U.S. envoy’s plane, at last, LANDS in Valdoria!', ['us', 'envoy', 'plane', 'last', 'lands', 'valdoria']],
  ['en', 'Floods displace 12,000 — floods worsen', ['floods', 'displace', '12000', 'worsen']],
  ['en', '🔴 … ?!', []],
  ['fr', "L'Élysée annonce la réforme", ['elysee', 'annonce', 'reforme']],
  ['fr', '9 000 évacués', ['9000', 'evacues']],
  ['de', 'Neues Recht für die Straße', ['neues', 'recht', 'strasse']],
  ['ro', 'Acord în Iaşi şi Iași', ['acord', 'iasi']],
  ['vi', 'Giá cá và giá đô', ['giá', 'cá', 'đô']],
  ['he', 'הגשר של העיר לא נפתח', ['הגשר', 'העיר', 'נפתח']],
  ['si', 'ප්‍රවාහන සහ වරාය', ['ප්රවාහන', 'වරාය']],
  ['ja', '新空港でＡＩ実験', ['ai', '実験', '新空', '空港']]
])('the content words in %s of "%s"', (language, title, expected) => {
  expect(titles.wordsOf(title, language).sort()).toEqual(expected.sort())
})

test.each([
  ['sr', 'Пуцање бране код Љубовије, џип у води', 'Pucanje brane kod Ljubovije, džip u vodi'],
  ['zh', '總統選舉結果', '总统选举结果']
])('the two scripts of %s give the same words', (language, one, other) => {
  expect(titles.wordsOf(one, language)).toEqual(titles.wordsOf(other, language))
})

test.each([
  ['en', 'evacuations', 'en', 'evacuated'],
  ['en', 'Zelensky', 'de', 'Selenskyj'],
  ['en', 'Zelensky', 'uk', 'Зеленський'],
  ['en', 'Greenland', 'pl', 'Grenlandii'],
  ['fr', 'Allemagne', 'it', 'tedesco'],
  ['en', 'earthquake', 'es', 'terremoto']
])('%s "%s" and %s "%s" have one stem', (language, word, otherLanguage, other) => {
  expect(titles.stemsOf(word, language)).toEqual(titles.stemsOf(other, otherLanguage))
  expect(titles.stemsOf(word, language)).toHaveLength(1)
})

test('every language of the catalogue has stopwords', () => {
  const languages = [...new Set(CATALOGUE.map(({ language }) => language))]
  expect(languages.filter((language) => stopwordsOf(language).length < 20)).toEqual([])
})
