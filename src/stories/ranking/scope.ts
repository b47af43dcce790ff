import type { BoardView, Cluster, Feed, FeedsById, SourcedArticle } from '@/src/types'
import { STORY_WINDOW } from '../windows'
import { latestOf } from './score'

export type ScopeView = Pick<BoardView, 'scope' | 'region' | 'country'> | { scope: 'global' }

/** A cluster's articles as one scope sees them. Each list is oldest first. */
export interface ScopedArticles {
  /** Those that count: all that are not earlier. */
  current: SourcedArticle[]
  /** Of the current ones, those from the scope's own sources. Never empty. */
  own: SourcedArticle[]
  earlier: SourcedArticle[]
}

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
function isInScope({ article, feed }: SourcedArticle, view: ScopeView, feedsOn: FeedsById): boolean {
  return (
    covers(feed, view) ||
    (article.sourceIds.length > 1 && article.sourceIds.some((id) => feedsOn.has(id) && covers(feedsOn.get(id)!, view)))
  )
}

/** Null if none of the scope's sources has the story. Expects oldest first. */
export function scopedArticles(articles: SourcedArticle[], view: ScopeView, feedsOn: FeedsById): ScopedArticles | null {
  const inScope = articles.filter((one) => isInScope(one, view, feedsOn))
  if (inScope.length === 0) return null
  const since = latestOf(inScope).article.publishedAt - STORY_WINDOW
  const isCurrent = ({ article }: SourcedArticle): boolean => article.publishedAt >= since
  return { current: articles.filter(isCurrent), own: inScope.filter(isCurrent), earlier: articles.filter((one) => !isCurrent(one)) }
}
