import type { Article, Feed, FeedsById, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { Clusterer } from './clustering/clusterer'
import { takeIn, type FeedItems, type Intake } from './intake'
import { withArticles } from './news'
import { RETENTION } from './retention'

export interface IndexUpdate {
  feedItems: FeedItems[]
  /** Every known feed, on or off. */
  feeds: Feed[]
  now: Time
  /** A feed whose articles go, unless another feed carried them too. */
  forgottenFeedId?: string
}

/** Turns one snapshot of the news into the next. It holds the articles of every feed, whether it is on or off. */
export interface StoryIndex {
  /** So that only links not seen before need hashing. */
  idOfLink(link: string): string | undefined
  /** One at a time. Returns the same snapshot if nothing changed. */
  update(update: IndexUpdate): Work<News>
}

function idsByLink({ articles }: News): Map<string, string> {
  const ids = new Map<string, string>()
  articles.forEach(({ link, id }) => ids.set(link, id))
  return ids
}

function feedsWithArticles(feeds: Feed[], articles: News['articles']): FeedsById {
  const named = new Set<string>()
  articles.forEach(({ sourceId }) => named.add(sourceId))
  return new Map(feeds.filter(({ id }) => named.has(id)).map((feed) => [feed.id, feed]))
}

/** The stored articles are not indexed until there is an article to group. */
export function createStoryIndex(stored: News, retention: number = RETENTION): StoryIndex {
  const clusterer = new Clusterer()
  let news = stored
  let ids: Map<string, string> | undefined

  /** Returns every article that was given another cluster id. */
  function* cluster({ gone, written }: Intake, { feeds, now }: IndexUpdate): Work<Article[]> {
    const needsCluster = ({ id, title, clusterId }: Article): boolean => !clusterId || title !== news.articles.get(id)?.title
    const changed = new Set([...written.values()].filter(needsCluster))
    if (changed.size === 0) return []
    const articles = new Map(news.articles)
    gone.forEach((id) => articles.delete(id))
    written.forEach((article, id) => articles.set(id, article))
    yield
    return yield* clusterer.update({ articles, changed, clustersBefore: news.clusters, feeds: feedsWithArticles(feeds, articles), now })
  }

  return {
    idOfLink: (link) => (ids ??= idsByLink(news)).get(link),

    *update(update) {
      const intake = yield* takeIn(news, update.feedItems, update.now, retention, update.forgottenFeedId)
      const { gone, written, expired } = intake
      if (gone.size + written.size === 0) return (news = expired === news.expired ? news : { ...news, expired })

      for (const article of yield* cluster(intake, update)) written.set(article.id, article)
      yield
      for (const id of gone) ids?.delete(news.articles.get(id)!.link)
      for (const { link, id } of written.values()) ids?.set(link, id)
      return (news = { ...withArticles(news, gone, written.values()), expired })
    }
  }
}
