import type { Cluster, SourcedArticle } from '@/src/types'
import type { Ranker } from './ranking'
import type { ScopeView } from './scope'

export interface Coverage {
  /** The newest article of each of the scope's own publishers. */
  own: SourcedArticle[]
  /** The same for the other publishers. */
  others: SourcedArticle[]
}

/** One row for each publisher. Within each part, the reader's language comes first, and then the newest. */
export function coverageOf(cluster: Cluster, view: ScopeView, ranker: Ranker): Coverage {
  const listed = new Set<string>()
  const isReadable = ({ feed }: SourcedArticle): number => Number(feed.language === ranker.language)
  const isDated = ({ article }: SourcedArticle): number => Number(!article.timeUnknown)
  const rowsOf = (articles: SourcedArticle[]): SourcedArticle[] =>
    [...articles]
      .sort((a, b) => isReadable(b) - isReadable(a) || isDated(b) - isDated(a) || b.article.publishedAt - a.article.publishedAt)
      .filter(({ feed }) => !listed.has(feed.publisher) && listed.add(feed.publisher))
  return { own: rowsOf(ranker.articlesInScope(cluster, view)), others: rowsOf(ranker.articlesOf(cluster)) }
}
