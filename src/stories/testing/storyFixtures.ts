import { finish } from '@/src/work'
import { NO_NEWS, withArticles } from '../news'
import { Ranker } from '../ranking/ranking'
import { createStoryIndex } from '../storyIndex'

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

export const rank = (news, feeds, view = {}, now = NOON, language = 'en') =>
  finish(new Ranker(feeds, language).rank(news, { ...EVERYTHING, ...view }, now))

/** A story index whose `refresh` takes the items of each feed by its id. */
export function testIndex(feeds = [...'abcdefgh'].map((id) => feed(id)), stored = NO_NEWS) {
  const index = {
    feeds,
    news: stored,
    storyIndex: createStoryIndex(stored),
    refresh(itemsByFeed = {}, now = NOON, firstFetch = false) {
      const feedItems = Object.entries(itemsByFeed).map(([id, items]) => ({
        feed: index.feeds.find((one) => one.id === id),
        firstFetch,
        items
      }))
      return (index.news = finish(index.storyIndex.update({ feedItems, feeds: index.feeds, now })))
    },
    /** The article's cluster as the Global view shows it, with the ids of its articles. */
    clusterOf(id, language = 'en') {
      const cluster = index.news.clusters.get(index.news.articles.get(id).clusterId)
      return { ...new Ranker(index.feeds, language).storyOf(cluster, EVERYTHING), articleIds: articleIdsOf(cluster) }
    },
    /** As storage gives it back: equal, in other objects and another order. */
    restarted() {
      const copy = (map) => new Map(JSON.parse(JSON.stringify([...map].reverse())))
      return testIndex(index.feeds, { ...withArticles(NO_NEWS, [], copy(index.news.articles).values()), expired: copy(index.news.expired) })
    }
  }
  return index
}

export const articleIdsOf = ({ articles }) => articles.map(({ id }) => id)

/** Groups headlines, each from its own outlet unless `publisher` is given, and returns each story's positions in the list. */
export function storiesOf(headlines, fields = {}) {
  const grouped = testIndex(headlines.map((_, at) => feed(`f${at}`, fields)))
  const items = headlines.map((headline, index) => item(`${index}`, headline.title ?? headline, headline.title ? headline : {}))
  grouped.refresh(Object.fromEntries(items.map((one, index) => [`f${index}`, [one]])))
  return [...grouped.news.clusters.values()]
    .map((cluster) =>
      articleIdsOf(cluster)
        .map(Number)
        .sort((a, b) => a - b)
    )
    .sort((a, b) => a[0] - b[0])
}
