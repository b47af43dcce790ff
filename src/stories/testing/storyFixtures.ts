import { finish } from '@/src/work'
import { createStoryIndex, NO_NEWS } from '../storyIndex'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const NOON = Date.UTC(2030, 4, 6, 12)
export const EVERYTHING = { scope: 'global', country: 'FR', region: 'europe', category: 'All', liveOnly: false }

export const feed = (id, fields = {}) => ({
  id,
  name: id,
  url: `https://${id}.example/rss`,
  publisher: id,
  region: 'global',
  country: null,
  language: 'en',
  defaultCategory: null,
  priority: 2,
  ...fields
})

export const item = (id, title, fields = {}) => ({
  id,
  title,
  link: `https://news.example/${id}`,
  summary: '',
  publishedAt: NOON,
  categories: [],
  ...fields
})

/** A storyIndex whose `refresh` takes the items of each feed by its id. */
export function testIndex(feeds = [...'abcdefgh'].map((id) => feed(id)), stored = NO_NEWS) {
  const room = {
    feeds,
    news: stored,
    storyIndex: createStoryIndex(stored),
    refresh(itemsByFeed = {}, now = NOON, firstFetch = false) {
      const feedItems = Object.entries(itemsByFeed).map(([feedId, items]) => ({ feedId, firstFetch, items }))
      return (room.news = finish(room.storyIndex.update({ feedItems, feeds: room.feeds, now })))
    },
    clusterOf: (id) => room.news.clusters.get(room.news.articles.get(id).clusterId),
    /** As storage gives it back: equal, in other objects and another order. */
    restarted() {
      const copy = (map) => new Map(JSON.parse(JSON.stringify([...map].reverse())))
      return testIndex(room.feeds, {
        articles: copy(room.news.articles),
        clusters: copy(room.news.clusters),
        expiredIds: copy(room.news.expiredIds)
      })
    }
  }
  return room
}

/** Groups headlines, each from its own outlet unless `publisher` is given, and returns each story's positions in the list. */
export function storiesOf(headlines, fields = {}) {
  const room = testIndex(headlines.map((_, index) => feed(`f${index}`, fields)))
  const items = headlines.map((headline, index) => item(`${index}`, headline.title ?? headline, headline.title ? headline : {}))
  room.refresh(Object.fromEntries(items.map((one, index) => [`f${index}`, [one]])))
  return [...room.news.clusters.values()].map(({ articleIds }) => articleIds.map(Number).sort((a, b) => a - b)).sort((a, b) => a[0] - b[0])
}
