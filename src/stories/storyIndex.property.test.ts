import * as fc from 'fast-check'
import { articleIdsOf, feed, HOUR, item, testIndex, NOON } from './testing/storyFixtures'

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
    // A feed's repeats of a title have tests of their own.
    const idOfTitle = {}
    return rounds.map(([hoursLater, listings]) => {
      now += hoursLater * HOUR
      const itemsByFeed = {}
      for (const { feedId, id, title, hoursOld, ...fields } of listings) {
        if ((idOfTitle[feedId + title] ??= id) !== id) continue
        const items = (itemsByFeed[feedId] ??= [])
        items.push(item(id, title, { ...fields, publishedAt: hoursOld === null ? null : now - hoursOld * HOUR }))
      }
      return { itemsByFeed, now }
    })
  })

const holds = (check) => () => fc.assert(fc.property(refreshes, check), { seed: 7, numRuns: 40 })

function jaccard(a, b) {
  const [first, second] = [a, b].map(({ title }) => title.split(' '))
  const shared = first.filter((word) => second.includes(word)).length
  return shared / (first.length + second.length - shared)
}

test(
  'an article lands with its most similar title, and no later step parts them',
  holds((rounds) => {
    for (const { itemsByFeed, now } of rounds) {
      const arrivals = [...testIndex(FEEDS).refresh(itemsByFeed, now).articles.values()]
      const taken = []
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
    const [grouped, reversed] = [testIndex(FEEDS), testIndex([...FEEDS].reverse())]
    for (const { itemsByFeed, now } of rounds) {
      expect(reversed.refresh(Object.fromEntries(Object.entries(itemsByFeed).reverse()), now)).toEqual(grouped.refresh(itemsByFeed, now))
    }
  })
)

test(
  'a link remembers every feed that carried it',
  holds((rounds) => {
    const grouped = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const before = grouped.news
      grouped.refresh(itemsByFeed, now)
      for (const [feedId, items] of Object.entries(itemsByFeed)) {
        for (const { id, title } of items.filter((one) => before.articles.has(one.id) && grouped.news.articles.has(one.id))) {
          const { sourceIds, fetchedAt } = grouped.news.articles.get(id)
          if (fetchedAt === before.articles.get(id).fetchedAt) expect([title, sourceIds]).toEqual([title, expect.arrayContaining([feedId])])
        }
      }
    }
  })
)

test(
  'refreshing with the same feeds changes nothing, before or after a restart',
  holds((rounds) => {
    const grouped = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const news = grouped.refresh(itemsByFeed, now)
      const restarted = grouped.restarted()
      const stored = restarted.news
      expect(grouped.refresh(itemsByFeed, now)).toBe(news)
      expect(restarted.refresh(itemsByFeed, now)).toBe(stored)
    }
  })
)

test(
  'after an hour or more, a restart gives the same clusters and ids as an unbroken run',
  holds((rounds) => {
    const grouped = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds.filter((round, index) => round.now !== rounds[index - 1]?.now)) {
      expect(grouped.restarted().refresh(itemsByFeed, now)).toEqual(grouped.refresh(itemsByFeed, now))
    }
  })
)

test(
  'every article is in exactly the cluster that it names',
  holds((rounds) => {
    const grouped = testIndex(FEEDS)
    for (const { itemsByFeed, now } of rounds) {
      const { articles, clusters } = grouped.refresh(itemsByFeed, now)
      const listed = [...clusters.values()].flatMap((cluster) => articleIdsOf(cluster).map((id) => `${id} in ${cluster.id}`))
      expect(listed.sort()).toEqual([...articles.values()].map(({ id, clusterId }) => `${id} in ${clusterId}`).sort())
    }
  })
)
