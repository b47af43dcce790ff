import type { Article, News, StoryCluster } from '@/src/types'

/** Stands in for a cluster whose page was lost, under the same id, until the next refresh sums it up properly. */
function clusterOf(id: string, members: Article[]): StoryCluster {
  const [lead] = members
  return {
    id,
    headline: lead.title,
    leadArticleId: lead.id,
    articleIds: [],
    sourceCount: new Set(members.map((article) => article.sourceId)).size,
    firstSeenAt: members.reduce((first, article) => Math.min(first, article.fetchedAt), Infinity),
    latestAt: members.reduce((latest, article) => Math.max(latest, article.publishedAt), -Infinity),
    category: lead.category,
    regions: [...new Set(members.map((article) => article.region))],
    countries: [...new Set(members.flatMap((article) => article.country ?? []))]
  }
}

/**
 * Completes clusters fresh from their pages. Only an article says which cluster it is in,
 * so any mix of old, new and missing pages gives consistent news.
 */
export function linkClusters(articles: News['articles'], stored: News['clusters']): News['clusters'] {
  const membersById = new Map<string, Article[]>()
  articles.forEach((article) => {
    const members = membersById.get(article.clusterId)
    if (members) members.push(article)
    else membersById.set(article.clusterId, [article])
  })

  const clusters = new Map<string, StoryCluster>()
  membersById.forEach((members, id) => {
    const cluster = stored.get(id) ?? clusterOf(id, members)
    const lead = members.find((article) => article.id === cluster.leadArticleId) ?? members[0]
    cluster.articleIds = members.map((article) => article.id)
    cluster.leadArticleId = lead.id
    cluster.headline = lead.title
    clusters.set(id, cluster)
  })
  return clusters
}
