import type { SourcedArticle } from '@/src/types'
import type { ScopedArticles } from './scope'

export interface Coverage {
  /** The newest article of each of the scope's own publishers. */
  own: SourcedArticle[]
  /** The same for the other publishers. */
  others: SourcedArticle[]
  /** Each publisher's newest article among those that no longer count. */
  earlier: SourcedArticle[]
}

/** One row for each publisher. The reader's language comes first, and then the newest. */
function rowsOf(articles: SourcedArticle[], language: string): SourcedArticle[] {
  const listed = new Set<string>()
  const isReadable = ({ feed }: SourcedArticle): number => Number(feed.language === language)
  const isDated = ({ article }: SourcedArticle): number => Number(!article.timeUnknown)
  return [...articles]
    .sort((a, b) => isReadable(b) - isReadable(a) || isDated(b) - isDated(a) || b.article.publishedAt - a.article.publishedAt)
    .filter(({ feed }) => !listed.has(feed.publisher) && listed.add(feed.publisher))
}

export function coverageOf({ own, current, earlier }: ScopedArticles, language: string): Coverage {
  const ownPublishers = new Set(own.map(({ feed }) => feed.publisher))
  const others = current.filter(({ feed }) => !ownPublishers.has(feed.publisher))
  return { own: rowsOf(own, language), others: rowsOf(others, language), earlier: rowsOf(earlier, language) }
}
