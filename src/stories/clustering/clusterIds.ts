import type { Article } from '@/src/types'
import type { Work } from '@/src/work'
import { addTo } from '../lists'

/** The articles that grouping has put together. Each still has its old cluster id, or none if it is new. */
export interface Regrouped {
  articles: Article[]
  /** If false, and it is only a smaller part of an old cluster, it stays in that cluster. */
  maySplitOff: boolean
}

/** The articles that one new cluster has from one old cluster. */
interface Share {
  oldId: string
  of: Regrouped
  publisherCount: number
  articleCount: number
}

const CLUSTERS_PER_STEP = 200

const largestFirst = (a: Share, b: Share): number => b.publisherCount - a.publisherCount || b.articleCount - a.articleCount

function sharesOf(regrouped: Regrouped, publisherOf: (article: Article) => string): Share[] {
  const held = regrouped.articles.filter(({ clusterId }) => clusterId)
  // Most clusters are one article, and counting those would be most of a small refresh's work.
  if (held.length <= 1) return held.map(({ clusterId }) => ({ oldId: clusterId, of: regrouped, publisherCount: 1, articleCount: 1 }))
  const publishersByOldId = new Map<string, string[]>()
  for (const article of held) addTo(publishersByOldId, article.clusterId, publisherOf(article))
  return Array.from(publishersByOldId, ([oldId, publishers]) => ({
    oldId,
    of: regrouped,
    publisherCount: new Set(publishers).size,
    articleCount: publishers.length
  }))
}

/**
 * Gives each new cluster the id of the old one that it continues: in a merge the larger's, and in a split the larger part keeps it.
 * The articles that were not grouped again follow the larger part of their cluster. Returns those whose cluster id changes.
 */
export function* passOnIds(clusters: Regrouped[], all: Article[], publisherOf: (article: Article) => string): Work<Article[]> {
  const shares: Share[] = []
  for (let index = 0; index < clusters.length; index++) {
    if (index % CLUSTERS_PER_STEP === 0) yield
    sharesOf(clusters[index], publisherOf).forEach((share) => shares.push(share))
  }

  const ids = new Map<Regrouped, string>()
  const successorIds = new Map<string, string>()
  for (const { oldId, of } of shares.sort(largestFirst)) {
    if (successorIds.has(oldId)) continue
    if (!ids.has(of)) ids.set(of, oldId)
    successorIds.set(oldId, ids.get(of)!)
  }
  yield

  const taken = new Set(all.map(({ clusterId }) => clusterId))
  // A cluster is named after its first article, which may have named another before.
  const unusedId = (id: string): string => (taken.has(id) ? unusedId(`${id}+`) : id)
  const idsByArticle = new Map<string, string>()
  for (const cluster of clusters) {
    const id = ids.get(cluster) ?? (cluster.maySplitOff && unusedId(cluster.articles[0].id))
    if (id) for (const article of cluster.articles) idsByArticle.set(article.id, id)
  }
  yield

  const newIdOf = ({ id, clusterId }: Article): string => idsByArticle.get(id) ?? successorIds.get(clusterId) ?? clusterId
  return all.filter((article) => newIdOf(article) !== article.clusterId).map((article) => ({ ...article, clusterId: newIdOf(article) }))
}
