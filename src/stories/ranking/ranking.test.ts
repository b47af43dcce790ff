import { EVERYTHING, feed, HOUR, item, MINUTE, NOON, rank, testIndex } from '../testing/storyFixtures'

const FERRY = 'Ferry strike halts crossings'
const COMET = 'Comet visible tonight'

/** One article from each of the named feeds. */
const coverage = (feedIds, title, age = 0, fields = {}) =>
  [...feedIds].map((id) => [id, item(`${id}-${title}`, title, { publishedAt: NOON - age, ...fields })])

function newsOf(articles, feeds = undefined, firstFetch = false) {
  const byFeed = {}
  for (const [id, one] of articles) (byFeed[id] ??= []).push(one)
  const grouped = testIndex(feeds)
  return { ...grouped.refresh(byFeed, NOON, firstFetch), feeds: grouped.feeds }
}

const rankStories = (news, view, now) => rank(news, news.feeds, view, now)

const headlines = (news, view, now = NOON) => rankStories(news, { ...EVERYTHING, ...view }, now).map((story) => story.headline)

describe('score', () => {
  test.each([
    [0, 3 + 1.5],
    [HOUR, 3 * Math.exp(-1 / 6) + 1.5],
    [HOUR + 1, 3 * Math.exp(-1 / 6)],
    [6 * HOUR, 3 / Math.E]
  ])('of three sources at an age of %d ms', (age, score) => {
    expect(rankStories(newsOf(coverage('abc', FERRY, age)), EVERYTHING, NOON)[0].score).toBeCloseTo(score, 5)
  })

  test('ages from the latest article, and counts only the fresh ones', () => {
    const news = newsOf([...coverage('ab', FERRY, 5 * HOUR), ...coverage('c', FERRY, 30 * MINUTE)])
    expect(rankStories(news, EVERYTHING, NOON)[0].score).toBeCloseTo(3 * Math.exp(-0.5 / 6) + 0.5)
  })

  test('counts the feeds of one publisher as one source', () => {
    const news = newsOf(coverage('abc', FERRY, 6 * HOUR), [feed('a'), feed('b', { publisher: 'a' }), feed('c')])
    expect(rankStories(news, EVERYTHING, NOON)[0]).toMatchObject({ sourceCount: 2, score: expect.closeTo(2 / Math.E) })
  })

  test('is not raised by a future date, nor by a clock set back', () => {
    expect(rankStories(newsOf(coverage('a', FERRY, -9 * HOUR)), EVERYTHING, NOON)[0].score).toBe(1.5)
    expect(rankStories(newsOf(coverage('a', FERRY)), EVERYTHING, NOON - 6 * HOUR)[0].score).toBeCloseTo(1 / Math.E)
  })
})

test('the radius runs from 28 to 110 with the square root of the share of the top score', () => {
  const news = newsOf([...coverage('abcd', FERRY), ...coverage('e', COMET), ...coverage('f', 'Old mill sold', 48 * HOUR)])
  expect(rankStories(news, EVERYTHING, NOON).map((story) => story.radius)).toEqual([110, 69, expect.closeTo(28.6, 1)])
})

test('the radius is relative to the filtered board', () => {
  const news = newsOf([...coverage('abcd', FERRY), ...coverage('e', COMET, 0, { categories: ['Space'] })])
  expect(rankStories(news, { ...EVERYTHING, category: 'Science' }, NOON)).toMatchObject([{ headline: COMET, radius: 110 }])
})

test('the board is the best 40 after filtering', () => {
  const titles = Array.from({ length: 90 }, (_, index) => `${1000 + index}`)
  const news = newsOf(titles.flatMap((title, index) => coverage('a', title, index * MINUTE, { categories: index >= 45 ? ['Sport'] : [] })))
  expect(headlines(news, {})).toEqual(titles.slice(0, 40))
  expect(headlines(news, { category: 'Sports' })).toEqual(titles.slice(45, 85))
  expect(headlines(news, { category: 'Health' })).toEqual([])
})

test('equal scores keep one order however the clusters were stored', () => {
  const news = newsOf(Array.from({ length: 50 }, (_, index) => coverage('a', `${1000 + index}`)[0]))
  expect(headlines({ ...news, clusters: new Map([...news.clusters].reverse()) }, {})).toEqual(headlines(news, {}))
})

test('scope follows what the sources of a story cover', () => {
  const feeds = [
    feed('a'),
    feed('b', { region: 'europe', country: 'FR' }),
    feed('c', { region: 'europe' }),
    feed('d', { region: 'asia', country: 'JP' })
  ]
  const news = newsOf([...coverage('abd', FERRY), ...coverage('ac', COMET), ...coverage('a', 'Old mill sold')], feeds)
  expect(headlines(news, { scope: 'global' })).toHaveLength(3)
  expect(headlines(news, { scope: 'region' })).toEqual([FERRY, COMET])
  expect(headlines(news, { scope: 'country' })).toEqual([FERRY])
  expect(headlines(news, { scope: 'region', region: 'africa' })).toEqual([])
})

describe('Live', () => {
  test.each([
    ['ab', 30 * MINUTE, true],
    ['ab', HOUR, true],
    ['ab', HOUR + 1, false],
    ['abcde', 3 * HOUR, false],
    ['a', 0, false]
  ])('sources %s at an age of %d ms: %s', (feedIds, age, live) => {
    expect(headlines(newsOf(coverage(feedIds, FERRY, age)), { liveOnly: true })).toEqual(live ? [FERRY] : [])
  })

  test.each([null, NOON + 5 * HOUR])('an article dated %s makes a story Live only after its feed’s first fetch', (publishedAt) => {
    const articles = [...coverage('a', FERRY, 3 * HOUR), ...coverage('b', FERRY, 0, { publishedAt })]
    expect(headlines(newsOf(articles, undefined, true), { liveOnly: true })).toEqual([])
    expect(headlines(newsOf(articles, undefined, false), { liveOnly: true })).toEqual([FERRY])
  })
})

test('a stored story leaves the board after 48 hours, swept or not', () => {
  const news = newsOf(coverage('a', FERRY))
  expect(headlines(news, {}, NOON + 48 * HOUR)).toEqual([FERRY])
  expect(headlines(news, {}, NOON + 48 * HOUR + 1)).toEqual([])
})

describe('a scope', () => {
  const feeds = [...[...'abcdef'].map((id) => feed(id)), ...[...'xyz'].map((id) => feed(id, { region: 'europe', country: 'FR' }))]
  const france = { scope: 'country' }

  test('is sized and titled by its own press, and keeps the whole count', () => {
    const news = newsOf([...coverage('abcdef', FERRY, HOUR), ...coverage('x', `${FERRY} in Brest`), ...coverage('yz', COMET)], feeds)
    expect(headlines(news, {})).toEqual([FERRY, COMET])
    expect(rankStories(news, france, NOON)).toMatchObject([
      { headline: COMET, score: 3 },
      { headline: `${FERRY} in Brest`, score: 1.5, scopeSourceCount: 1, sourceCount: 7 }
    ])
  })

  test('gives a tie to the wider story', () => {
    for (const [wide, narrow] of [
      [FERRY, COMET],
      [COMET, FERRY]
    ]) {
      expect(headlines(newsOf([...coverage('xa', wide), ...coverage('x', narrow)], feeds), france)).toEqual([wide, narrow])
    }
  })

  test('judges Live by the whole cluster', () => {
    const news = newsOf([...coverage('x', FERRY, 3 * HOUR), ...coverage('a', FERRY)], feeds)
    expect(headlines(news, { ...france, liveOnly: true })).toEqual([FERRY])
  })
})

test('one publisher’s near-identical titles count once among the articles of the last hour', () => {
  const signs = ['Aries', 'Taurus', 'Gemini', 'Leo', 'Virgo', 'Libra'].flatMap((sign) =>
    coverage('a', `${sign} daily horoscope: what stars predict`)
  )
  const news = newsOf([...signs, ...coverage('bc', FERRY)])
  expect(rankStories(news, {}, NOON).map(({ score }) => score)).toEqual([3, 1.5])
})

describe('earlier coverage', () => {
  const feeds = [...[...'abcd'].map((id) => feed(id)), feed('x', { region: 'europe', country: 'FR' })]

  test('is not revived by one late article', () => {
    const news = newsOf([...coverage('abc', FERRY, 13 * HOUR), ...coverage('d', `${FERRY} again`)], feeds)
    expect(rankStories(news, {}, NOON)).toMatchObject([{ headline: `${FERRY} again`, sourceCount: 1, score: 1.5 }])
    expect(headlines(news, { liveOnly: true })).toEqual([])
  })

  test('begins twelve hours before the latest article of the scope', () => {
    const news = newsOf([...coverage('a', FERRY, 26 * HOUR), ...coverage('xb', FERRY, 13 * HOUR), ...coverage('c', FERRY)], feeds)
    expect(rankStories(news, {}, NOON)).toMatchObject([{ sourceCount: 1 }])
    expect(rankStories(news, { scope: 'country' }, NOON)).toMatchObject([{ scopeSourceCount: 1, sourceCount: 3 }])
  })
})

test.each(['country', 'region'])('in the %s, a story that one publisher has scores a third', (scope) => {
  const feeds = [feed('a'), feed('x', { region: 'europe', country: 'FR' })]
  const news = newsOf([...coverage('x', COMET), ...coverage('xa', FERRY, 3 * HOUR)], feeds)
  expect(rankStories(news, { scope }, NOON)).toMatchObject([{ headline: FERRY }, { headline: COMET, score: 0.5 }])
  expect(rankStories(news, {}, NOON)[0]).toMatchObject({ headline: COMET, score: 1.5 })
})

test('an undated page in a feed’s first fetch ranks under a report of two hours ago', () => {
  const articles = [...coverage('a', FERRY, 2 * HOUR), ...coverage('b', 'Our privacy policy', 0, { publishedAt: null })]
  expect(headlines(newsOf(articles, undefined, true), {})).toEqual([FERRY, 'Our privacy policy'])
})
