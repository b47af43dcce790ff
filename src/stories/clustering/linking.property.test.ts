import * as fc from 'fast-check'
import { feed, item, MINUTE, NOON, testIndex } from '../testing/storyFixtures'

// English has the most publishers, so it is the hub. The first refresh has an article from every feed.
const FEEDS = ['en1', 'en2', 'en3', 'fr1', 'fr2', 'pl1'].map((id) => feed(id, { language: id.slice(0, 2) }))
const isEnglish = (id) => id.startsWith('en')

/** Names that read alike in every language, and so few that links are common. */
const NAMES = 'Okoro Marlow Denby Orbix Tessel Valdor Kestrel Ostrava Brindle Gorman Lumen Parvin'.split(' ')
/** Numbers that no other title has. They keep the first step, which knows no languages, from making the links. */
const ownWords = (count) => [1, 2, 3, 4].map((digit) => `${100 + count}00${digit}`)

const NAMES_PER_EVENT = 3
const eventOf = (name) => Math.floor(NAMES.indexOf(name) / NAMES_PER_EVENT)

/** An English title has one event's names, which no other event has. A title in another language mixes them. */
const listing = fc
  .tuple(fc.constantFrom(...FEEDS.map(({ id }) => id)), fc.shuffledSubarray(NAMES, { minLength: 3, maxLength: 8 }))
  .map(([feedId, names]) => ({ feedId, names: isEnglish(feedId) ? NAMES.filter((name) => eventOf(name) === eventOf(names[0])) : names }))
const refreshes = fc.array(fc.array(listing, { minLength: 4, maxLength: 12 }), { minLength: 2, maxLength: 5 }).map((rounds) => {
  let count = 0
  return rounds.map((listings, round) => {
    // Within the hour, so that nothing is grouped afresh.
    const now = NOON + round * 10 * MINUTE
    const itemsByFeed = Object.fromEntries(FEEDS.map(({ id }) => [id, round === 0 ? [item(id, `${id}${id}`)] : []]))
    for (const { feedId, names } of listings) {
      const title = [...ownWords(++count), ...names].join(' ')
      itemsByFeed[feedId].push(item(`${feedId}-${count}`, title, { publishedAt: now }))
    }
    return { itemsByFeed, now }
  })
})

const idsOf = ({ clusters }) => [...clusters.values()].map(({ articles }) => articles.map(({ id }) => id).sort())
const linkCount = (news) => idsOf(news).filter((ids) => new Set(ids.map((id) => id.slice(0, 2))).size > 1).length

/** Also proves that the cases had links in them. */
const holds = (check) => () => {
  let links = 0
  fc.assert(
    fc.property(refreshes, (rounds) => {
      const grouped = testIndex(FEEDS)
      check(rounds, grouped)
      links += linkCount(grouped.news)
    }),
    { seed: 11, numRuns: 60 }
  )
  expect(links).toBeGreaterThan(30)
}

test(
  'a link never undoes a join',
  holds((rounds, grouped) => {
    for (const { itemsByFeed, now } of rounds) {
      const before = idsOf(grouped.news)
      const { articles } = grouped.refresh(itemsByFeed, now)
      for (const ids of before) expect(new Set(ids.map((id) => articles.get(id).clusterId)).size).toBe(1)
    }
  })
)

test(
  'a link never joins two English stories, even through a third',
  holds((rounds, grouped) => {
    for (const { itemsByFeed, now } of rounds) {
      for (const { articles } of grouped.refresh(itemsByFeed, now).clusters.values()) {
        const events = articles.filter(({ id }) => isEnglish(id)).map(({ title }) => eventOf(title.split(' ').at(-1)))
        expect(new Set(events).size).toBeLessThanOrEqual(1)
      }
    }
  })
)
