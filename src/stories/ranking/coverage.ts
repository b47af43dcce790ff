import type { Article, Feed, News, StoryCluster } from '@/src/types'
import { byTimeThenLink } from '../order'

/** One row per publisher, with its newest article. The headline's own article comes first, then the newest. */
export function coverageOf(cluster: StoryCluster, news: News, feeds: Feed[]): { feed: Feed; article: Article }[] {
  const feedsById = new Map(feeds.map((feed) => [feed.id, feed]))
  const isLead = (article: Article): number => Number(article.id === cluster.leadArticleId)
  const articles = cluster.articleIds.flatMap((id) => news.articles.get(id) ?? [])
  const rows = new Map<string, { feed: Feed; article: Article }>()
  for (const article of articles.sort((a, b) => isLead(b) - isLead(a) || byTimeThenLink(b, a))) {
    const feed = feedsById.get(article.sourceId)
    if (feed && !rows.has(feed.publisher)) rows.set(feed.publisher, { feed, article })
  }
  return [...rows.values()]
}
