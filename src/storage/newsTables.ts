import { array, nullable, number, picklist, strictTuple, string } from 'valibot'
import { CATEGORIES, REGIONS, type Article, type StoryCluster, type Time } from '@/src/types'
import { defineTable } from './pages'

export const category = picklist(CATEGORIES)
export const coveredRegion = picklist([...REGIONS, 'global'])

const TIME_UNKNOWN = 1
const UNCATEGORISED = 2

/** Most stories are one article, whose id they share. */
const unlessSame = (id: string, ownId: string): string => (id === ownId ? '' : id)

export const ARTICLES = defineTable({
  name: 'articles',
  rowsPerPage: 25,
  row: strictTuple([
    string(),
    string(),
    array(string()),
    string(),
    string(),
    string(),
    number(),
    number(),
    category,
    nullable(string()),
    coveredRegion,
    number()
  ]),
  toRow: (article: Article) => [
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
})

/** A cluster's headline and members are not stored: its articles have them. */
export const CLUSTERS = defineTable({
  name: 'clusters',
  rowsPerPage: 50,
  row: strictTuple([string(), string(), number(), number(), number(), category, array(coveredRegion), array(string())]),
  toRow: (cluster: StoryCluster) => [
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
})

export const RETIRED = defineTable({
  name: 'retired',
  rowsPerPage: 100,
  row: strictTuple([string(), number()]),
  toRow: (listedAt: Time, id) => [id, listedAt],
  fromRow: ([, listedAt]) => listedAt
})
