import type { Article, Category, StoryCluster, Time } from '@/src/types'
import { areRegions, areTexts, isCategory, isNumber, isRegion, isText } from './rowGuards'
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

type ClusterRow = [
  id: string,
  leadArticleId: string,
  sourceCount: number,
  firstSeenAt: Time,
  latestAfter: number,
  category: Category,
  regions: StoryCluster['regions'],
  countries: string[]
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

/** A cluster's headline and members are not stored: its articles have them. */
export const CLUSTERS: Table<StoryCluster, ClusterRow> = {
  name: 'clusters',
  rowsPerPage: 50,
  isRow: (row): row is ClusterRow =>
    isText(row[0]) &&
    isText(row[1]) &&
    isNumber(row[2]) &&
    isNumber(row[3]) &&
    isNumber(row[4]) &&
    isCategory(row[5]) &&
    areRegions(row[6]) &&
    areTexts(row[7]),
  toRow: (cluster) => [
    cluster.id,
    unlessSame(cluster.leadArticleId, cluster.id),
    cluster.sourceCount,
    cluster.firstSeenAt,
    cluster.latestAt - cluster.firstSeenAt,
    cluster.category,
    cluster.regions,
    cluster.countries
  ],
  fromRow: ([id, leadArticleId, sourceCount, firstSeenAt, latestAfter, category, regions, countries]) => ({
    id,
    headline: '',
    leadArticleId: leadArticleId || id,
    articleIds: [],
    sourceCount,
    firstSeenAt,
    latestAt: firstSeenAt + latestAfter,
    category,
    regions,
    countries
  })
}

export const EXPIRED_IDS: Table<Time, [id: string, listedAt: Time]> = {
  name: 'retired',
  rowsPerPage: 100,
  isRow: (row): row is [string, Time] => isText(row[0]) && isNumber(row[1]),
  toRow: (listedAt, id) => [id, listedAt],
  fromRow: ([, listedAt]) => listedAt
}
