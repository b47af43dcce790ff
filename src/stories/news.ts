import type { Article, News } from '@/src/types'
import { addTo } from './lists'
import { byTimeThenLink } from './order'

export const NO_NEWS: News = { articles: new Map(), clusters: new Map(), expired: new Map() }

/** The next snapshot. Clusters follow from their articles' cluster ids, and only those that changed are made anew. */
export function withArticles(news: News, gone: Iterable<string>, written: Iterable<Article>): News {
  const articles = new Map(news.articles)
  const joining = new Map<string, Article[]>()
  const leave = (id: string): void => {
    const clusterId = news.articles.get(id)?.clusterId
    if (clusterId !== undefined && !joining.has(clusterId)) joining.set(clusterId, [])
  }
  for (const id of gone) {
    leave(id)
    articles.delete(id)
  }
  for (const article of written) {
    leave(article.id)
    articles.set(article.id, article)
    addTo(joining, article.clusterId, article)
  }

  const clusters = new Map(news.clusters)
  joining.forEach((joined, id) => {
    const staying = clusters.get(id)?.articles.filter((article) => articles.get(article.id) === article) ?? []
    if (staying.length + joined.length === 0) clusters.delete(id)
    else clusters.set(id, { id, articles: staying.concat(joined).sort(byTimeThenLink) })
  })
  return { articles, clusters, expired: news.expired }
}
