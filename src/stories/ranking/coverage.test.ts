import { EVERYTHING, feed, HOUR, item, NOON, testIndex } from '../testing/storyFixtures'
import { coverageOf } from './coverage'
import { Ranker } from './ranking'

const FEEDS = [
  feed('a'),
  feed('b'),
  feed('b2', { publisher: 'b' }),
  feed('c', { region: 'europe', country: 'FR' }),
  feed('d', { language: 'fr' })
]
const report = (id, hoursAgo) => item(id, `Ferry strike halts Valdoria crossings ${id}`, { publishedAt: NOON - hoursAgo * HOUR })

function rowsFor(view, language) {
  const news = testIndex(FEEDS).refresh({
    a: [report('first', 5), report('sequel', 0)],
    b: [report('early', 4)],
    b2: [report('late', 1)],
    c: [report('middle', 2)],
    d: [report('french', 3)]
  })
  const { own, others } = coverageOf(
    new Ranker(FEEDS, language).articlesInScope(news.clusters.get('first'), { ...EVERYTHING, ...view }),
    language
  )
  return [own, others].map((rows) => rows.map(({ article }) => article.id))
}

test('a story has one row for each publisher, with its newest article', () => {
  expect(rowsFor({}, 'en')).toEqual([['sequel', 'late', 'middle', 'french'], []])
})

test('the reader’s language comes first', () => {
  expect(rowsFor({}, 'fr')[0]).toEqual(['french', 'sequel', 'late', 'middle'])
})

test('the scope’s own sources come before the others', () => {
  expect(rowsFor({ scope: 'country' }, 'en')).toEqual([['middle'], ['sequel', 'late', 'french']])
})
