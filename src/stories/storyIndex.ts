import type { Article, Feed, FeedsById, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { Grouping } from './clustering/grouping'
import { takeIn, type FeedItems } from './intake'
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

function feedsWithArticles(feeds: Feed[], ...lists: ReadonlyMap<string, Article>[]): FeedsById {
  const named = new Set<string>()
  for (const articles of lists) articles.forEach(({ sourceId }) => named.add(sourceId))
  return new Map(feeds.filter(({ id }) => named.has(id)).map((feed) => [feed.id, feed]))
}

/** The stored articles are not indexed until there is an article to group. */
export function createStoryIndex(stored: News, retention: number = RETENTION): StoryIndex {
  let news = stored
  let ids: Map<string, string> | undefined
  let grouping: Grouping | undefined

  function* regroup(gone: Set<string>, written: Map<string, Article>, allFeeds: Feed[]): Work<Article[]> {
    const feeds = feedsWithArticles(allFeeds, news.articles, written)
    const restored = grouping
    // An update that throws or is abandoned leaves the grouping half changed, so the next one must not find it.
    grouping = undefined
    const current = restored ?? new Grouping()
    if (!restored) yield* current.restore([...news.articles.values()], feeds)
    const moved = yield* current.apply(gone, [...written.values()], feeds)
    grouping = current
    return moved
  }

  return {
    idOfLink: (link) => (ids ??= idsByLink(news)).get(link),

    *update({ feedItems, feeds, now, forgottenFeedId }) {
      const { gone, written, expired } = yield* takeIn(news, feedItems, now, retention, forgottenFeedId)
      if (gone.size + written.size === 0) return (news = expired === news.expired ? news : { ...news, expired })

      if (grouping || written.size > 0) for (const article of yield* regroup(gone, written, feeds)) written.set(article.id, article)
      for (const id of gone) ids?.delete(news.articles.get(id)!.link)
      for (const { link, id } of written.values()) ids?.set(link, id)
      return (news = { ...withArticles(news, gone, written.values()), expired })
    }
  }
}
