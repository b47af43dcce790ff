import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { canonicalLink } from '@/src/feeds/links/links'
import { CATEGORIES } from '@/src/types'
import { CATEGORY_NAMES } from './categoryNames'
import { categoryOfLink } from './linkCategory'
import { categoryOfTags } from './tagCategory'

const LANGUAGES = [...new Set([...CATALOGUE.map(({ language }) => language), ...Object.keys(CATEGORY_NAMES)])]

describe.each(LANGUAGES)('%s', (language) => {
  test.each(CATEGORIES)('has names for %s, which work as tags and as sections', (category) => {
    for (const listed of CATEGORY_NAMES[language][category].split(/,\s+/)) {
      const name = listed.replace('*', '')
      const link = canonicalLink(`https://news.example/${name.replaceAll(' ', '-')}/123`)
      expect([name, categoryOfTags([name], language), categoryOfLink(link, language)]).toEqual([name, category, category])
      if (name === listed) expect([name, categoryOfTags([name], null)]).toEqual([name, category])
    }
  })
})

test.each([
  ['Salute', 'it', 'Health', 'en'],
  ['Calcio', 'it', 'Sports', 'es'],
  ['Magazin', 'tr', 'Entertainment', 'de'],
  ['Spor', 'tr', 'Sports', 'no'],
  ['Viden', 'da', 'Science', 'cs'],
  ['Stage', 'en', 'Entertainment', 'fr'],
  ['Golf', 'en', 'Sports', 'de'],
  ['People', 'fr', 'Entertainment', 'en']
])('%s in %s is %s, but says nothing in %s or in an unknown language', (tag, own, category, other) => {
  expect([own, other, null].map((language) => categoryOfTags([tag], language))).toEqual([category, undefined, undefined])
})
