import * as fc from 'fast-check'
import { feed, HOUR, item, testIndex, NOON } from './testing/storyFixtures'

const FEEDS = [
  feed('a', { region: 'europe', country: 'FR', priority: 1 }),
  feed('b', { region: 'asia', country: 'JP', publisher: 'a' }),
  feed('c', { region: 'africa', defaultCategory: 'Sports' }),
  feed('d', { language: null }),
  feed('e', { region: 'oceania', country: 'NZ', priority: 3 })
]

// So few words that joins, merges and exact ties are common.
const WORDS = 'dam flood ferry strike comet mill bank quota harbour judge Okoro Marlow Denby Orbix Tessel Valdoria rail tax'.split(' ')
const text = (minLength) => fc.shuffledSubarray(WORDS, { minLength, maxLength: 6 }).map((words) => words.join(' '))
const listing = fc.record({
  feedId: fc.constantFrom(...FEEDS.map(({ id }) => id)),
  id: fc.nat(60).map(String),
  title: text(1),
  summary: text(0),
  hoursOld: fc.option(fc.integer({ min: -2, max: 20 })),
  categories: fc.subarray(['Tennis', 'Markets'])
})

/** Refreshes up to 20 hours apart, so that articles expire on the way. */
const refreshes = fc
  .array(fc.tuple(fc.nat(20), fc.array(listing, { minLength: 3, maxLength: 25, size: 'max' })), { minLength: 2, maxLength: 6 })
  .map((rounds) => {
    let now = NOON
    return rounds.map(([hoursLater, listings]) => {
      now += hoursLater * HOUR
      const itemsByFeed = {}
      for (const { feedId, id, title, hoursOld, ...fields } of listings) {
        const items = (itemsByFeed[feedId] ??= [])
        items.push(item(id, title, { ...fields, publishedAt: hoursOld === null ? null : now - hoursOld * HOUR }))
      }
      return { itemsByFeed, now }
    })
  })

const holds = (check) => () => fc.assert(fc.property(refreshes, check), { seed: 7, numRuns: 60 })

function jaccard(a, b) {
  const [first, second] = [a, b].map(({ title }) => title.split(' '))
  const shared = first.filter((word) => second.includes(word)).length
  return shared / (first.length + second.length - shared)
}

test(
  'an article lands with its most similar title, and what is joined is never parted',
  holds((rounds) => {
    const room = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const before = room.news
      const { articles } = room.refresh(itemsByFeed, now)
      const isOld = (article) => article?.fetchedAt === before.articles.get(article?.id)?.fetchedAt && article !== undefined
      for (const { articleIds } of before.clusters.values()) {
        const staying = articleIds.map((id) => articles.get(id)).filter(isOld)
        expect(new Set(staying.map(({ clusterId }) => clusterId)).size).toBeLessThanOrEqual(1)
      }
      const taken = [...articles.values()].filter(isOld)
      const arrivals = [...articles.values()].filter((article) => !isOld(article))
      for (const article of arrivals.sort((a, b) => a.publishedAt - b.publishedAt || (a.link < b.link ? -1 : 1))) {
        const best = Math.max(0.45, ...taken.map((other) => jaccard(article, other)))
        const matches = taken.filter((other) => jaccard(article, other) === best)
        if (matches.length > 0 && matches.every((other) => article.publishedAt - other.publishedAt <= 24 * HOUR)) {
          expect(matches.map(({ clusterId }) => clusterId)).toContain(article.clusterId)
        }
        taken.push(article)
      }
    }
  })
)

test(
  'the order in which feeds answer changes nothing',
  holds((rounds) => {
    const [room, reversed] = [testIndex(FEEDS), testIndex([...FEEDS].reverse())]
    for (const { itemsByFeed, now } of rounds) {
      expect(reversed.refresh(Object.fromEntries(Object.entries(itemsByFeed).reverse()), now)).toEqual(room.refresh(itemsByFeed, now))
    }
  })
)

test(
  'a link keeps the scope of every feed that carried it',
  holds((rounds) => {
    const room = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      room.refresh(itemsByFeed, now)
      for (const { id, region, country } of FEEDS) {
        for (const listed of (itemsByFeed[id] ?? []).filter((one) => !room.news.expiredIds.has(one.id))) {
          expect(room.clusterOf(listed.id).regions).toContain(region)
          if (country) expect(room.clusterOf(listed.id).countries).toContain(country)
        }
      }
    }
  })
)

test(
  'refreshing with the same feeds changes nothing, before or after a restart',
  holds((rounds) => {
    const room = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const news = room.refresh(itemsByFeed, now)
      const restarted = room.restarted()
      const stored = restarted.news
      expect(room.refresh(itemsByFeed, now)).toBe(news)
      expect(restarted.refresh(itemsByFeed, now)).toBe(stored)
    }
  })
)

test(
  'a restart changes no id, and groups later arrivals as an unbroken run does',
  holds((rounds) => {
    const room = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      expect(room.restarted().refresh(itemsByFeed, now)).toEqual(room.refresh(itemsByFeed, now))
    }
  })
)

test(
  'every article is in exactly the cluster that it names',
  holds((rounds) => {
    const room = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const { articles, clusters } = room.refresh(itemsByFeed, now)
      const listed = [...clusters.values()].flatMap(({ id, articleIds }) => articleIds.map((articleId) => `${articleId} in ${id}`))
      expect(listed.sort()).toEqual([...articles.values()].map(({ id, clusterId }) => `${id} in ${clusterId}`).sort())
      for (const { articleIds, leadArticleId } of clusters.values()) expect(articleIds).toContain(leadArticleId)
    }
  })
)
