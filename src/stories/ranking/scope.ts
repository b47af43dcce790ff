import type { BoardView, Cluster, Feed, FeedsById, SourcedArticle } from '@/src/types'

export type ScopeView = Pick<BoardView, 'scope' | 'region' | 'country'>

export const scopeKeyOf = (view: ScopeView): string => (view.scope === 'global' ? 'global' : view[view.scope])

export const covers = (feed: Feed, view: ScopeView): boolean => view.scope === 'global' || feed[view.scope] === view[view.scope]

/** The cluster's articles that a feed which is on has carried, each under the first such feed. Oldest first. */
export function visibleArticles({ articles }: Cluster, feedsOn: FeedsById): SourcedArticle[] {
  const visible: SourcedArticle[] = []
  for (const article of articles) {
    const feed = feedsOn.get(article.sourceId) ?? article.sourceIds.map((id) => feedsOn.get(id)).find(Boolean)
    if (feed) visible.push({ article, feed })
  }
  return visible
}

/** An article is in the scope of every feed that carried its link. */
export function isInScope({ article, feed }: SourcedArticle, view: ScopeView, feedsOn: FeedsById): boolean {
  return (
    covers(feed, view) ||
    (article.sourceIds.length > 1 && article.sourceIds.some((id) => feedsOn.has(id) && covers(feedsOn.get(id)!, view)))
  )
}
