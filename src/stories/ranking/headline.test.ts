import { feed, HOUR, item, testIndex, NOON } from '../testing/storyFixtures'
import { TitleReader } from '../text/titleWords'
import { chooseLead } from './headline'

const at = (hoursAgo) => ({ publishedAt: NOON - hoursAgo * HOUR })
const FORERUNNER = 'Engineers inspect cracks at Kessel dam in Valdoria'
const REPORTS = [
  'Kessel dam collapses in Valdoria, thousands evacuated',
  'Thousands evacuated as Kessel dam collapses in Valdoria',
  'Valdoria: thousands evacuated after Kessel dam collapses',
  'Kessel dam collapses, flooding Valdoria as thousands evacuated'
]
const reports = () =>
  Object.fromEntries(REPORTS.map((title, index) => ['bcde'[index], [item(`report${index}`, title, at(2 - index / 10))]]))
const withPriority = (id) => [...'abcde'].map((each) => feed(each, { priority: each === id ? 1 : 2 }))

test('among equal sources the earliest title is the headline', () => {
  const grouped = testIndex()
  grouped.refresh(reports())
  expect(grouped.clusterOf('report3')).toMatchObject({ headline: REPORTS[0], leadArticleId: 'report0' })
})

test('a source of higher priority takes the headline, also when it comes later', () => {
  const grouped = testIndex(withPriority('c'))
  grouped.refresh({ b: reports().b })
  grouped.refresh({ c: reports().c })
  expect(grouped.clusterOf('report0').headline).toBe(REPORTS[1])
})

test('a forerunner gives way once the story has grown past it, whatever its priority', () => {
  const grouped = testIndex(withPriority('a'))
  grouped.refresh({ a: [item('forerunner', FORERUNNER, at(4))] })
  grouped.refresh(reports())
  expect(grouped.clusterOf('forerunner')).toMatchObject({ sourceCount: 5, headline: REPORTS[0] })
})

test('the headline stays when an equally good one turns up with an earlier time', () => {
  const grouped = testIndex()
  grouped.refresh(reports())
  grouped.refresh({ a: [item('late', 'Thousands evacuated in Valdoria: Kessel dam collapses', at(3))] }, NOON + 1)
  expect(grouped.clusterOf('late').headline).toBe(REPORTS[0])
  expect(grouped.restarted().refresh().clusters).toEqual(grouped.news.clusters)
})

/** Each title is from an outlet of its own, in a refresh of its own. Gives the headline after each. */
function headlinesOver(timeline, language = 'en') {
  const grouped = testIndex(timeline.map(([, , fields], index) => feed(`f${index}`, { language: fields?.language ?? 'en' })))
  return timeline.map(([hour, title, fields], index) => {
    const now = NOON + hour * HOUR
    const { articles } = grouped.refresh({ [`f${index}`]: [item(`a${index}`, title, { publishedAt: now - 1, ...fields })] }, now)
    const sourced = [...articles.values()].map((article) => ({ article, feed: grouped.feeds.find(({ id }) => id === article.sourceId) }))
    return chooseLead(sourced, language, new TitleReader()).article.title
  })
}

test('a new development takes the headline once recent titles agree on it, and one stray title does not', () => {
  const headlines = headlinesOver([
    ...REPORTS.map((title, index) => [index / 10, title]),
    [6, 'Kessel dam: Valdoria minister visits a shelter'],
    [7, 'Kessel dam operator arrested over Valdoria disaster'],
    [7.2, 'Police arrest Kessel dam operator in Valdoria'],
    [7.4, 'Valdoria: operator of Kessel dam is arrested']
  ])
  expect(headlines.slice(0, 6)).toEqual(Array(6).fill(REPORTS[0]))
  expect(headlines.at(-1)).toMatch(/arrest/)
})

test.each([
  ['Why did the Kessel dam collapse in Valdoria?'],
  ['Opinion: Kessel dam collapse shames Valdoria'],
  ['Kessel dam collapses in Valdoria: what we know'],
  ['Kessel dam collapses and Valdoria pays', { link: 'https://gazette.example/commentisfree/dam' }],
  ['Kessel dam collapses in Valdoria', { link: 'https://gazette.example/world/live/dam' }]
])('%j gives way to a plain report, and never takes its place', (...[title, fields]) => {
  expect(
    headlinesOver([
      [0, title, fields],
      [1, REPORTS[0]]
    ])[1]
  ).toBe(REPORTS[0])
  expect(
    headlinesOver([
      [0, REPORTS[0]],
      [1, title, fields]
    ])[1]
  ).toBe(REPORTS[0])
})

test('a source in the phone’s language has the headline', () => {
  const timeline = [
    [0, REPORTS[0]],
    [0.1, REPORTS[1]],
    [0.2, 'Le barrage de Kessel cède', { language: 'fr' }]
  ]
  expect(['fr', 'pl'].map((language) => headlinesOver(timeline, language)[2])).toEqual(['Le barrage de Kessel cède', REPORTS[0]])
})

test('with no source in the phone’s language, an English one has the headline', () => {
  const timeline = [
    [0, 'Le barrage de Kessel cède', { language: 'fr' }],
    [0.1, REPORTS[0]]
  ]
  expect(headlinesOver(timeline, 'pl')[1]).toBe(REPORTS[0])
})
