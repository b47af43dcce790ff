import { coverageOf } from './coverage'
import { feed, HOUR, item, testIndex, NOON } from '../testing/storyFixtures'

test('a story has one row per publisher: the lead, then the newest first', () => {
  const room = testIndex([feed('a'), feed('b'), feed('b2', { publisher: 'b' }), feed('c')])
  const report = (id, hoursAgo) => item(id, 'Ferry strike halts crossings', { publishedAt: NOON - hoursAgo * HOUR })
  room.refresh({
    a: [report('lead', 5), report('follow-up', 0)],
    b: [report('early', 4)],
    b2: [report('late', 1)],
    c: [report('middle', 2)]
  })
  const rows = coverageOf(room.clusterOf('lead'), room.news, room.feeds)
  expect(rows.map((row) => `${row.feed.id} ${row.article.id}`)).toEqual(['a lead', 'b2 late', 'c middle'])
  expect(rows).toHaveLength(room.clusterOf('lead').sourceCount)
})
