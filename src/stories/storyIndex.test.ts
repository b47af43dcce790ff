import { finish } from '@/src/work'
import { NO_NEWS } from './news'
import { feed, HOUR, item, NOON, rank, testIndex } from './testing/storyFixtures'

const FERRY = 'Ferry strike halts crossings'
const DAY = 24 * HOUR

describe('time', () => {
  test.each([null, NOON + 5 * HOUR])('an article dated %s takes the time when it was first seen, and keeps it', (publishedAt) => {
    const grouped = testIndex()
    for (const hours of [0, 1, 6]) grouped.refresh({ a: [item('x', FERRY, { publishedAt })] }, NOON + hours * HOUR)
    expect(grouped.news.articles.get('x')).toMatchObject({ publishedAt: NOON, fetchedAt: NOON, timeUnknown: false })
  })

  test('an article of unknown time does not freshen its story', () => {
    const grouped = testIndex()
    grouped.refresh(
      { a: [item('dated', FERRY, { publishedAt: NOON - 9 * HOUR })], b: [item('undated', FERRY, { publishedAt: null })] },
      NOON,
      true
    )
    expect(grouped.clusterOf('undated')).toMatchObject({ sourceCount: 2, latestAt: NOON - 9 * HOUR })
  })

  test('a clock set back a few hours loses nothing', () => {
    const grouped = testIndex()
    const news = grouped.refresh({ a: [item('x', FERRY)] })
    expect(grouped.refresh({ a: [item('x', FERRY)] }, NOON - 5 * HOUR)).toBe(news)
  })

  test('the news comes back after the clock was a year ahead, and what was stamped then goes', () => {
    const grouped = testIndex()
    grouped.refresh({ a: [item('x', FERRY, { publishedAt: NOON - HOUR })] })
    grouped.refresh({ b: [item('undated', 'Comet visible tonight', { publishedAt: null })] }, NOON + 365 * DAY)
    grouped.refresh({ a: [item('x', FERRY, { publishedAt: NOON - HOUR })] })
    expect([...grouped.news.articles.keys()]).toEqual(['x'])
  })
})

describe('retention', () => {
  test('items over 48 hours old are not taken in', () => {
    const items = [item('edge', FERRY, { publishedAt: NOON - 2 * DAY }), item('old', 'Old mill sold', { publishedAt: NOON - 2 * DAY - 1 })]
    expect([...testIndex().refresh({ a: items }).articles.keys()]).toEqual(['edge'])
  })

  test('a story keeps its id as its articles expire, and goes with the last', () => {
    const grouped = testIndex()
    grouped.refresh({
      a: [item('first', FERRY, { publishedAt: NOON - 9 * HOUR })],
      b: [item('second', `${FERRY} again`, { publishedAt: NOON - HOUR })]
    })
    const { id } = grouped.clusterOf('first')
    grouped.refresh({}, NOON + 40 * HOUR)
    expect(grouped.clusterOf('second')).toMatchObject({ id, articleIds: ['second'], sourceCount: 1, headline: `${FERRY} again` })
    expect(grouped.storyIndex.idOfLink('https://news.example/first')).toBeUndefined()
    expect(grouped.refresh({}, NOON + 2 * DAY).clusters.size).toBe(0)
    expect(grouped.refresh({}, NOON + 3 * DAY)).toEqual(NO_NEWS)
  })

  test('an expired link that is published anew does not take over the story that it once began', () => {
    const grouped = testIndex()
    grouped.refresh({ a: [item('x', FERRY, { publishedAt: NOON - 9 * HOUR })], b: [item('y', FERRY)] })
    grouped.refresh({ a: [item('x', 'Comet visible tonight', { publishedAt: NOON + 39 * HOUR })] }, NOON + 40 * HOUR)
    expect([grouped.clusterOf('x').articleIds, grouped.clusterOf('y').articleIds]).toEqual([['x'], ['y']])
  })

  test.each([null, NOON + 3 * DAY])(
    'an item dated %s does not return while its feed lists it, and is forgotten afterwards',
    (publishedAt) => {
      let grouped = testIndex()
      for (let day = 0; day < 20; day++) {
        grouped.refresh({ a: [item('x', FERRY, { publishedAt })] }, NOON + day * DAY)
        expect(grouped.news.articles.size).toBe(day <= 2 ? 1 : 0)
        grouped = grouped.restarted()
      }
      expect(grouped.refresh({}, NOON + 30 * DAY)).toEqual(NO_NEWS)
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
    const grouped = testIndex(feeds())
    const news = grouped.refresh(both)
    expect([...news.articles.values()]).toMatchObject([{ title: FERRY, sourceId: 'a', sourceIds: ['a', 'b'], category: 'Business' }])
    expect(grouped.clusterOf('x')).toMatchObject({ sourceCount: 1 })
    for (const country of ['FR', 'JP']) expect(rank(news, feeds(), { scope: 'country', country })).toHaveLength(1)
    expect(grouped.refresh(both)).toBe(news)
  })

  test('shows under the other feed when one is switched off, and the rest of that feed is hidden', () => {
    const news = testIndex(feeds()).refresh({ ...both, a: [...both.a, item('y', 'Comet visible tonight')] })
    expect(rank(news, feeds().slice(1))).toMatchObject([{ leadArticleId: 'x' }])
    expect(rank(news, feeds().slice(1), { scope: 'country', country: 'FR' })).toEqual([])
  })
})

describe('a repeat', () => {
  test('of a title in one feed, under a changing link, is one article', () => {
    const grouped = testIndex()
    grouped.refresh({ a: [item('session-1', FERRY), item('session-2', FERRY)], b: [item('other', FERRY)] })
    grouped.refresh({ a: [item('session-3', FERRY)] })
    expect(grouped.clusterOf('other').articleIds).toEqual(['other', 'session-1'])
  })

  test.each([
    ['its link', () => 'x'],
    ['a changing link', (hour) => `x${hour}`]
  ])('of an unchanged item, dated anew under %s, does not return after 48 hours', (_, idAt) => {
    let grouped = testIndex()
    for (let hour = 0; hour < 20 * 24; hour += 7) {
      const now = NOON + hour * HOUR
      expect(grouped.refresh({ a: [item(idAt(hour), FERRY, { publishedAt: now })] }, now).articles.size).toBe(hour <= 48 ? 1 : 0)
      grouped = grouped.restarted()
    }
  })

  test('of a title after 48 hours is news if its summary is new', () => {
    const grouped = testIndex()
    grouped.refresh({ a: [item('monday', 'Morning briefing', { summary: 'Ferries.' })] })
    const later = NOON + 3 * DAY
    grouped.refresh({ a: [item('thursday', 'Morning briefing', { summary: 'Comets.', publishedAt: later })] }, later)
    expect([...grouped.news.articles.keys()]).toEqual(['thursday'])
  })
})

test('a feed holds its newest 1,000 articles', () => {
  const grouped = testIndex()
  const items = Array.from({ length: 1200 }, (_, at) => item(`n${at}`, `${1000 + at}`, { publishedAt: NOON - 1200 + at }))
  grouped.refresh({ a: items.slice(0, 900), b: [item('other', FERRY, { publishedAt: NOON - HOUR })] })
  const { articles } = grouped.refresh({ a: items.slice(900) })
  expect([articles.size, articles.has('n199'), articles.has('n200'), articles.has('other')]).toEqual([1001, false, true, true])
})

test('an edited title shows in the same story, and is matched from then on', () => {
  const grouped = testIndex()
  grouped.refresh({ a: [item('x', 'Ferry talks go on')] })
  const { id } = grouped.clusterOf('x')
  grouped.refresh({ a: [item('x', FERRY, { publishedAt: NOON + HOUR })] }, NOON + HOUR)
  expect(grouped.clusterOf('x')).toMatchObject({ id, headline: FERRY, latestAt: NOON })
  grouped.refresh({ b: [item('y', FERRY)] }, NOON + HOUR)
  expect(grouped.clusterOf('y').id).toBe(id)
})

test('a refresh leaves the last snapshot as it was, and shares with it what did not change', () => {
  const grouped = testIndex()
  const before = grouped.refresh({ a: [item('x', FERRY), item('y', 'Comet visible tonight')] })
  const copy = grouped.restarted().news
  const after = grouped.refresh({ b: [item('z', FERRY)] })
  expect(before).toEqual(copy)
  expect(after.articles.get('x')).toBe(before.articles.get('x'))
  expect(after.clusters.get('y')).toBe(before.clusters.get('y'))
})

test('links are known from the moment of a restart', () => {
  const grouped = testIndex()
  grouped.refresh({ a: [item('x', FERRY)] })
  expect([grouped, grouped.restarted()].map(({ storyIndex }) => storyIndex.idOfLink('https://news.example/x'))).toEqual(['x', 'x'])
  expect(grouped.storyIndex.idOfLink('https://news.example/y')).toBeUndefined()
})

test('an update that is dropped at any step leaves no trace', () => {
  const items = Array.from({ length: 60 }, (_, index) => item(`n${index}`, `Report ${index % 20} from zone${index % 20}`))
  const afterSteps = (steps) => {
    const grouped = testIndex()
    grouped.refresh({ a: [item('x', FERRY)] })
    const work = grouped.storyIndex.update({ feedItems: [{ feed: feed('b'), firstFetch: false, items }], feeds: grouped.feeds, now: NOON })
    for (let step = 0; step < steps; step++) if (work.next().done) return undefined
    return grouped.refresh({ c: items.slice(0, 5) })
  }
  let steps = 1
  for (let news; (news = afterSteps(steps)); steps++) expect(news).toEqual(afterSteps(0))
  expect(steps).toBeGreaterThan(3)
})

test('a forgotten feed’s articles go, unless another feed carried them, and come back only if it lists them again', () => {
  const grouped = testIndex()
  grouped.refresh({
    a: [item('shared', FERRY), item('old', 'Old mill sold'), item('listed', 'Comet visible tonight')],
    b: [item('shared', FERRY)]
  })
  const feedItems = [{ feed: feed('a'), firstFetch: true, items: [item('listed', 'Comet visible tonight')] }]
  const { articles } = finish(grouped.storyIndex.update({ feedItems, feeds: grouped.feeds, now: NOON, forgottenFeedId: 'a' }))
  expect([...articles.keys()].sort()).toEqual(['listed', 'shared'])
})
