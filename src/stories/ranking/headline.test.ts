import { feed, HOUR, item, testIndex, NOON } from '../testing/storyFixtures'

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
  const room = testIndex()
  room.refresh(reports())
  expect(room.clusterOf('report3')).toMatchObject({ headline: REPORTS[0], leadArticleId: 'report0' })
})

test('a source of higher priority takes the headline, also when it comes later', () => {
  const room = testIndex(withPriority('c'))
  room.refresh({ b: reports().b })
  room.refresh({ c: reports().c })
  expect(room.clusterOf('report0').headline).toBe(REPORTS[1])
})

test('a forerunner gives way once the story has grown past it, whatever its priority', () => {
  const room = testIndex(withPriority('a'))
  room.refresh({ a: [item('forerunner', FORERUNNER, at(4))] })
  room.refresh(reports())
  expect(room.clusterOf('forerunner')).toMatchObject({ sourceCount: 5, headline: REPORTS[0] })
})

test('the headline stays when an equally good one turns up with an earlier time', () => {
  const room = testIndex()
  room.refresh(reports())
  room.refresh({ a: [item('late', 'Thousands evacuated in Valdoria: Kessel dam collapses', at(3))] })
  expect(room.clusterOf('late').headline).toBe(REPORTS[0])
  expect(room.restarted().refresh().clusters).toEqual(room.news.clusters)
})
