import { NO_NEWS } from './storyIndex'
import { feed, HOUR, item, testIndex, NOON } from './testing/storyFixtures'

const FERRY = 'Ferry strike halts crossings'
const DAY = 24 * HOUR

describe('time', () => {
  test.each([null, NOON + 5 * HOUR])('an article dated %s takes the time when it was first seen, and keeps it', (publishedAt) => {
    const room = testIndex()
    for (const hours of [0, 1, 6]) room.refresh({ a: [item('x', FERRY, { publishedAt })] }, NOON + hours * HOUR)
    expect(room.news.articles.get('x')).toMatchObject({ publishedAt: NOON, fetchedAt: NOON, timeUnknown: false })
  })

  test('an article of unknown time does not freshen its story', () => {
    const room = testIndex()
    room.refresh(
      { a: [item('dated', FERRY, { publishedAt: NOON - 9 * HOUR })], b: [item('undated', FERRY, { publishedAt: null })] },
      NOON,
      true
    )
    expect(room.clusterOf('undated')).toMatchObject({ sourceCount: 2, latestAt: NOON - 9 * HOUR })
  })

  test('a clock set back a few hours loses nothing', () => {
    const room = testIndex()
    const news = room.refresh({ a: [item('x', FERRY)] })
    expect(room.refresh({ a: [item('x', FERRY)] }, NOON - 5 * HOUR)).toBe(news)
  })

  test('the news comes back after the clock was a year ahead, and what was stamped then goes', () => {
    const room = testIndex()
    room.refresh({ a: [item('x', FERRY, { publishedAt: NOON - HOUR })] })
    room.refresh({ b: [item('undated', 'Comet visible tonight', { publishedAt: null })] }, NOON + 365 * DAY)
    room.refresh({ a: [item('x', FERRY, { publishedAt: NOON - HOUR })] })
    expect([...room.news.articles.keys()]).toEqual(['x'])
  })
})

describe('retention', () => {
  test('items over 48 hours old are not taken in', () => {
    const items = [item('edge', FERRY, { publishedAt: NOON - 2 * DAY }), item('old', 'Old mill sold', { publishedAt: NOON - 2 * DAY - 1 })]
    expect([...testIndex().refresh({ a: items }).articles.keys()]).toEqual(['edge'])
  })

  test('a story keeps its id as its articles expire, and goes with the last', () => {
    const room = testIndex()
    room.refresh({
      a: [item('first', FERRY, { publishedAt: NOON - 9 * HOUR })],
      b: [item('second', `${FERRY} again`, { publishedAt: NOON - HOUR })]
    })
    const { id } = room.clusterOf('first')
    room.refresh({}, NOON + 40 * HOUR)
    expect(room.news.clusters.get(id)).toMatchObject({ articleIds: ['second'], sourceCount: 1, headline: `${FERRY} again` })
    expect(room.storyIndex.idOfLink('https://news.example/first')).toBeUndefined()
    expect(room.refresh({}, NOON + 2 * DAY)).toEqual(NO_NEWS)
  })

  test('an expired link that is published anew does not take over the story that it once began', () => {
    const room = testIndex()
    room.refresh({ a: [item('x', FERRY, { publishedAt: NOON - 9 * HOUR })], b: [item('y', FERRY)] })
    room.refresh({ a: [item('x', 'Comet visible tonight', { publishedAt: NOON + 39 * HOUR })] }, NOON + 40 * HOUR)
    expect([room.clusterOf('x').articleIds, room.clusterOf('y').articleIds]).toEqual([['x'], ['y']])
  })

  test.each([null, NOON + 3 * DAY])(
    'an item dated %s does not return while its feed lists it, and is forgotten afterwards',
    (publishedAt) => {
      let room = testIndex()
      for (let day = 0; day < 20; day++) {
        room.refresh({ a: [item('x', FERRY, { publishedAt })] }, NOON + day * DAY)
        expect(room.news.articles.size).toBe(day <= 2 ? 1 : 0)
        room = room.restarted()
      }
      expect(room.refresh({}, NOON + 30 * DAY)).toEqual(NO_NEWS)
    }
  )
})

describe('a link in several feeds', () => {
  const feeds = () => [
    feed('a', { region: 'europe', country: 'FR' }),
    feed('b', { region: 'asia', country: 'JP', defaultCategory: 'Business' })
  ]
  const both = { a: [item('x', FERRY)], b: [item('x', 'Ferries stay in port')] }

  test('is one article from one source, with every scope and the most specific category', () => {
    const room = testIndex(feeds())
    const news = room.refresh(both)
    expect([...news.articles.values()]).toMatchObject([{ title: FERRY, sourceId: 'a', sourceIds: ['a', 'b'], category: 'Business' }])
    expect(room.clusterOf('x')).toMatchObject({ sourceCount: 1, regions: ['asia', 'europe'], countries: ['FR', 'JP'] })
    expect(room.refresh(both)).toBe(news)
  })

  test('stays with the other feed when one is switched off, and the rest of that feed goes', () => {
    const room = testIndex(feeds())
    room.refresh({ ...both, a: [...both.a, item('y', 'Comet visible tonight')] })
    room.feeds = room.feeds.slice(1)
    room.refresh({ a: both.a })
    expect([...room.news.articles.values()]).toMatchObject([{ id: 'x', sourceId: 'b', sourceIds: ['b'], country: 'JP', region: 'asia' }])
    expect([...room.news.clusters.values()]).toMatchObject([{ regions: ['asia'], countries: ['JP'] }])
  })
})

test('an edited title shows in the same story, and is matched from then on', () => {
  const room = testIndex()
  room.refresh({ a: [item('x', 'Ferry talks go on')] })
  const { id } = room.clusterOf('x')
  room.refresh({ a: [item('x', FERRY, { publishedAt: NOON + HOUR })] }, NOON + HOUR)
  expect(room.clusterOf('x')).toMatchObject({ id, headline: FERRY, latestAt: NOON })
  room.refresh({ b: [item('y', FERRY)] }, NOON + HOUR)
  expect(room.clusterOf('y').id).toBe(id)
})

test('a refresh leaves the last snapshot as it was, and shares with it what did not change', () => {
  const room = testIndex()
  const before = room.refresh({ a: [item('x', FERRY), item('y', 'Comet visible tonight')] })
  const copy = room.restarted().news
  const after = room.refresh({ b: [item('z', FERRY)] })
  expect(before).toEqual(copy)
  expect(after.articles.get('x')).toBe(before.articles.get('x'))
  expect(room.clusterOf('y')).toBe(before.clusters.get(room.clusterOf('y').id))
})

test('links are known from the moment of a restart', () => {
  const room = testIndex()
  room.refresh({ a: [item('x', FERRY)] })
  expect([room, room.restarted()].map(({ storyIndex }) => storyIndex.idOfLink('https://news.example/x'))).toEqual(['x', 'x'])
  expect(room.storyIndex.idOfLink('https://news.example/y')).toBeUndefined()
})

test('the first update repairs a cluster that storage recovered poorly', () => {
  const room = testIndex()
  const { articles, clusters, expiredIds } = room.refresh({ a: [item('x', FERRY)], b: [item('y', FERRY)] })
  const damaged = { ...room.clusterOf('x'), headline: '', leadArticleId: 'lost', sourceCount: 9, latestAt: 0, regions: [] }
  expect(testIndex(room.feeds, { articles, clusters: new Map([[damaged.id, damaged]]), expiredIds }).refresh().clusters).toEqual(clusters)
})

test('an update that is dropped at any step leaves no trace', () => {
  const items = Array.from({ length: 60 }, (_, index) => item(`n${index}`, `Report ${index % 20} from zone${index % 20}`))
  const afterSteps = (steps) => {
    const room = testIndex()
    room.refresh({ a: [item('x', FERRY)] })
    const work = room.storyIndex.update({ feedItems: [{ feedId: 'b', firstFetch: false, items }], feeds: room.feeds, now: NOON })
    for (let step = 0; step < steps; step++) if (work.next().done) return undefined
    return room.refresh({ c: items.slice(0, 5) })
  }
  let steps = 1
  for (let news; (news = afterSteps(steps)); steps++) expect(news).toEqual(afterSteps(0))
  expect(steps).toBeGreaterThan(3)
})
