import { millisecondsInWeek } from 'date-fns/constants'
import type { Article, Category, ExpiredArticle, Time } from '@/src/types'
import { areTexts, isCategory, isNumber, isRegion, isText } from './rowGuards'
import type { Table } from './pages'

type ArticleRow = [
  id: string,
  clusterId: string,
  sourceIds: string[],
  title: string,
  summary: string,
  link: string,
  publishedAt: Time,
  fetchedAfter: number,
  category: Category,
  country: string | null,
  region: Article['region'],
  flags: number
]

const TIME_UNKNOWN = 1
const UNCATEGORISED = 2

/** Most stories are one article, whose id they share. */
const unlessSame = (id: string, ownId: string): string => (id === ownId ? '' : id)

export const ARTICLES: Table<Article, ArticleRow> = {
  name: 'articles',
  rowsPerPage: 25,
  isRow: (row): row is ArticleRow =>
    isText(row[0]) &&
    isText(row[1]) &&
    areTexts(row[2]) &&
    row[2].length > 0 &&
    isText(row[3]) &&
    isText(row[4]) &&
    isText(row[5]) &&
    isNumber(row[6]) &&
    isNumber(row[7]) &&
    isCategory(row[8]) &&
    (row[9] === null || isText(row[9])) &&
    isRegion(row[10]) &&
    isNumber(row[11]),
  toRow: (article) => [
    article.id,
    unlessSame(article.clusterId, article.id),
    article.sourceIds,
    article.title,
    article.summary,
    article.link,
    article.publishedAt,
    article.fetchedAt - article.publishedAt,
    article.category,
    article.country,
    article.region,
    (article.timeUnknown ? TIME_UNKNOWN : 0) | (article.uncategorised ? UNCATEGORISED : 0)
  ],
  fromRow: ([id, clusterId, sourceIds, title, summary, link, publishedAt, fetchedAfter, category, country, region, flags]) => ({
    id,
    sourceId: sourceIds[0],
    sourceIds,
    title,
    summary,
    link,
    publishedAt,
    timeUnknown: (flags & TIME_UNKNOWN) > 0,
    category,
    uncategorised: (flags & UNCATEGORISED) > 0,
    country,
    region,
    fetchedAt: publishedAt + fetchedAfter,
    clusterId: clusterId || id
  })
}

/** Release 1.0 stored only when a feed last listed the article, and forgot it a week later. */
type ExpiredRow = [key: string, listedAt: Time] | [key: string, forgetAt: Time, publishedAt: Time]

export const EXPIRED: Table<ExpiredArticle, ExpiredRow> = {
  name: 'retired',
  rowsPerPage: 200,
  isRow: (row): row is ExpiredRow => isText(row[0]) && isNumber(row[1]) && (row.length === 2 || isNumber(row[2])),
  toRow: ({ forgetAt, publishedAt }, key) => [key, forgetAt, publishedAt],
  fromRow: (row) =>
    row.length === 2 ? { forgetAt: row[1] + millisecondsInWeek, publishedAt: 0 } : { forgetAt: row[1], publishedAt: row[2] }
}
