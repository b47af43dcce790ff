import type { Category, SavedArticle, Time } from '@/src/types'
import type { Stored } from './access'
import { isCategory, isNumber, isText } from './rowGuards'
import type { Pages, Table } from './pages'

type SavedRow = [
  articleId: string,
  rank: number,
  title: string,
  summary: string,
  link: string,
  sourceName: string,
  category: Category,
  publishedAt: Time,
  savedAt: Time,
  summarySourceName?: string | null,
  articleOnly?: boolean
]

/** The highest rank is the top of the list. `savedAt` cannot give the order, because the clock can be set back. */
interface RankedArticle {
  rank: number
  article: SavedArticle
}

export const SAVED: Table<RankedArticle, SavedRow> = {
  name: 'saved',
  rowsPerPage: 25,
  isRow: (row): row is SavedRow =>
    isText(row[0]) &&
    isNumber(row[1]) &&
    isText(row[2]) &&
    isText(row[3]) &&
    isText(row[4]) &&
    isText(row[5]) &&
    isCategory(row[6]) &&
    isNumber(row[7]) &&
    isNumber(row[8]) &&
    isText(row[9] ?? ''),
  toRow: ({ rank, article }) => [
    article.articleId,
    rank,
    article.title,
    article.summary,
    article.link,
    article.sourceName,
    article.category,
    article.publishedAt,
    article.savedAt,
    article.summarySourceName ?? null,
    article.articleOnly ?? false
  ],
  fromRow: ([articleId, rank, title, summary, link, sourceName, category, publishedAt, savedAt, summarySourceName, articleOnly]) => ({
    rank,
    article: {
      articleId,
      title,
      summary,
      link,
      sourceName,
      category,
      publishedAt,
      savedAt,
      summarySourceName: summarySourceName ?? undefined,
      articleOnly: articleOnly || undefined
    }
  })
}

function rankBetween(below: number, above: number | undefined): number {
  const middle = (below + (above ?? below)) / 2
  return middle > below ? middle : below + 1
}

/** Articles keep their ranks wherever the order allows, so that one put back in the middle rewrites no other. */
function rankAll(list: SavedArticle[], before: Map<string, RankedArticle>): Map<string, RankedArticle> {
  const ranked = new Map<string, RankedArticle>()
  let below = 0
  for (let index = list.length - 1; index >= 0; index--) {
    const article = list[index]
    const old = before.get(article.articleId)
    const rank = old && old.rank > below ? old.rank : rankBetween(below, before.get(list[index - 1]?.articleId)?.rank)
    ranked.set(article.articleId, old?.rank === rank && old.article === article ? old : { rank, article })
    below = rank
  }
  return ranked
}

export function asSavedList(pages: Pages<RankedArticle>): Stored<SavedArticle[]> {
  let ranked = new Map<string, RankedArticle>()
  return {
    async load() {
      ranked = await pages.load()
      return [...ranked.values()].sort((a, b) => b.rank - a.rank).map(({ article }) => article)
    },
    save(list) {
      ranked = rankAll(list, ranked)
      return pages.save(ranked)
    }
  }
}
