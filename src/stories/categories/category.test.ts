import { labelOf, voteCategory } from './category'
import { feed } from '../testing/storyFixtures'

function sourced({ tags = [], section = 'news', ...fields }) {
  const source = feed('a', fields)
  return { article: { ...labelOf(tags, source), link: `https://news.example/${section}/123` }, feed: source }
}

test('a tag comes first, then the source’s default, then World', () => {
  const techFeed = feed('a', { defaultCategory: 'Tech' })
  expect(labelOf(['Tennis'], techFeed)).toEqual({ category: 'Sports', uncategorised: false })
  expect(labelOf(['World news'], techFeed)).toEqual({ category: 'World', uncategorised: false })
  expect(labelOf(['Ferries'], techFeed)).toEqual({ category: 'Tech', uncategorised: false })
  expect(labelOf(['Ferries'], feed('a'))).toEqual({ category: 'World', uncategorised: true })
})

test.each([
  [{}, 'World'],
  [{ section: 'sport' }, 'Sports'],
  [{ section: 'sport', defaultCategory: 'World' }, 'Sports'],
  [{ section: 'sport', defaultCategory: 'Tech' }, 'Tech'],
  [{ section: 'sport', tags: ['Politics'] }, 'World'],
  [{ section: 'science', tags: ['Health & Science'] }, 'Science'],
  [{ section: 'salute', language: 'it' }, 'Health'],
  [{ tags: ['Salute'], language: 'it' }, 'Health']
])('a story of the one article %j is %s', (article, category) => {
  expect(voteCategory([sourced(article)])).toBe(category)
})

const VOTERS = {
  unfiled: {},
  worldDesk: { defaultCategory: 'World' },
  businessLink: { section: 'business' },
  politicsLink: { section: 'politics' }
}

test.each([
  [{ Sports: 2, unfiled: 2 }, 'Sports'],
  [{ Business: 1, unfiled: 3 }, 'Business'],
  [{ Business: 1, unfiled: 4 }, 'World'],
  [{ Business: 1, World: 2 }, 'World'],
  [{ Tech: 2, Science: 1, World: 1 }, 'Tech'],
  [{ businessLink: 1, unfiled: 3 }, 'Business'],
  [{ businessLink: 1, worldDesk: 3 }, 'Business'],
  [{ businessLink: 1, politicsLink: 2 }, 'World']
])('the vote of %j is %s', (counts, category) => {
  const articles = Object.entries(counts).flatMap(([name, count]) => Array(count).fill(sourced(VOTERS[name] ?? { tags: [name] })))
  expect(voteCategory(articles)).toBe(category)
})
