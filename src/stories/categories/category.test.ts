import { labelOf, voteCategory } from './category'
import { CATEGORY_TAGS } from './categoryTags'
import { feed } from '../testing/storyFixtures'

test.each([
  [['SPORTS'], 'Sports'],
  [['Économie'], 'Business'],
  [['Economy, Business and Finance'], 'Business'],
  [['News/Technology'], 'Tech'],
  [['Television & radio'], 'Entertainment'],
  [['US sports'], 'Sports'],
  [['Piłka nożna'], 'Sports'],
  [['Здоровье'], 'Health'],
  [['科学'], 'Science'],
  [['World news'], 'World'],
  [['Valdoria', 'World news', 'Tennis'], 'Sports'],
  [['Politics', 'World news', 'Foreign policy', 'Economy'], 'World'],
  [['Film', 'Markets', 'Banking'], 'Business']
])('tags %j are %s, whatever the source’s default', (tags, category) => {
  expect(labelOf(tags, feed('a', { defaultCategory: 'Health' }))).toEqual({ category, uncategorised: false })
})

test('without a known tag the source’s default applies, and then World', () => {
  const tags = ['Transport', 'Cancel culture', 'constructor', '']
  expect(labelOf(tags, feed('a', { defaultCategory: 'Tech' }))).toEqual({ category: 'Tech', uncategorised: false })
  expect(labelOf(tags, feed('a'))).toEqual({ category: 'World', uncategorised: true })
})

test('every listed tag leads to its own category', () => {
  for (const [category, tags] of Object.entries(CATEGORY_TAGS)) {
    for (const tag of tags.split(/,\s*/)) expect([tag, labelOf([tag], feed('a'))]).toEqual([tag, { category, uncategorised: false }])
  }
})

test.each([
  [{ Sports: 2, none: 2 }, 'Sports'],
  [{ Business: 1, none: 20 }, 'World'],
  [{ Business: 1, none: 3 }, 'Business'],
  [{ Business: 1, none: 4 }, 'World'],
  [{ Business: 1, World: 2 }, 'World'],
  [{ Tech: 2, Science: 1, World: 1 }, 'Tech']
])('the vote of %j is %s', (counts, category) => {
  const labels = Object.entries(counts).flatMap(([name, count]) =>
    Array(count).fill(name === 'none' ? { category: 'World', uncategorised: true } : { category: name, uncategorised: false })
  )
  expect(voteCategory(labels.map((article) => ({ article, feed: feed('a') })))).toBe(category)
})
