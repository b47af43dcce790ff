import type { Feed, News, StoryCluster, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { voteCategory } from './category'
import { Grouping, type Story } from './grouping'
import { takeIn, type Delivery } from './intake'
import { byTimeThenLink } from './order'
import { RETENTION } from './retention'

export type { Delivery }

export interface Desk {
  idOfLink(link: string): string | undefined
  update(refresh: { deliveries: Delivery[]; feeds: Feed[]; now: Time }): Work<News>
}

export const NO_NEWS: News = { articles: new Map(), clusters: new Map(), retired: new Map() }

function describe({ id, entries }: Story, feeds: Map<string, Feed>): StoryCluster {
  const articles = entries.sort((a, b) => byTimeThenLink(a.article, b.article)).map((entry) => entry.article)
  const lead = entries.reduce((best, entry) => (entry.feed.priority < best.feed.priority ? entry : best)).article
  const carriers = articles.flatMap((article) => article.sourceIds.flatMap((feedId) => feeds.get(feedId) ?? []))
  return {
    id,
    headline: lead.title,
    leadArticleId: lead.id,
    articleIds: articles.map((article) => article.id),
    sourceCount: new Set(entries.map((entry) => entry.feed.publisher)).size,
    firstSeenAt: Math.min(...articles.map((article) => article.fetchedAt)),
    latestAt: articles[articles.length - 1].publishedAt,
    category: voteCategory(articles),
    regions: [...new Set(carriers.map((feed) => feed.region))].sort(),
    countries: [...new Set(carriers.flatMap((feed) => feed.country ?? []))].sort()
  }
}

export function createDesk(stored: News, retention: number = RETENTION): Desk {
  let news = stored
  let grouping: Grouping | undefined
  const ids = new Map<string, string>()
  return {
    idOfLink: (link) => ids.get(link),
    *update({ deliveries, feeds, now }) {
      const byId = new Map(feeds.map((feed) => [feed.id, feed]))
      const { gone, written, retired } = yield* takeIn(news, deliveries, byId, true, now, retention)
      if (gone.size + written.size === 0 && retired === news.retired) return news
      const articles = new Map(news.articles)
      const clusters = new Map(news.clusters)
      const added = grouping ? [] : [...articles.values()].filter(({ id }) => !gone.has(id) && !written.has(id))
      if (!grouping) clusters.clear()
      grouping ??= new Grouping()
      for (const id of [...gone, ...written.keys()]) {
        grouping.remove(id)
        ids.delete(articles.get(id)?.link ?? '')
        articles.delete(id)
      }
      for (const article of [...added, ...[...written.values()].sort(byTimeThenLink)]) {
        grouping.add(article, byId.get(article.sourceId)!)
        ids.set(article.link, article.id)
        yield
      }
      for (const story of grouping.touched) {
        if (story.entries.length > 0) clusters.set(story.id, describe(story, byId))
        else clusters.delete(story.id)
        for (const entry of story.entries) {
          if (entry.article.clusterId !== story.id) entry.article = { ...entry.article, clusterId: story.id }
          articles.set(entry.article.id, entry.article)
        }
        yield
      }
      grouping.touched.clear()
      return (news = { articles, clusters, retired })
    }
  }
}
