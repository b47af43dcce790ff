import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import type { Article, Feed, FeedItem, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { labelOf, specificity } from './categories/category'
import { compareText } from './order'
import { isExpired, isForgotten, isKept } from './retention'

export interface FeedItems {
  feedId: string
  firstFetch: boolean
  items: (FeedItem & { id: string })[]
}

export type FeedsById = ReadonlyMap<string, Feed>

/** What a refresh does to the articles, before any grouping. */
export interface Intake {
  gone: Set<string>
  /** New and altered articles. A new one has no cluster id yet. */
  written: Map<string, Article>
  expiredIds: News['expiredIds']
}

interface Refresh {
  feedItems: FeedItems[]
  feeds: FeedsById
  /** Whether the articles may name feeds that are off. */
  feedsChanged: boolean
  now: Time
  retention: number
}

type Item = FeedItems['items'][number]

/** A date further ahead than clocks differ is no better than none. */
const CLOCK_TOLERANCE = 10 * millisecondsInMinute
const ARTICLES_PER_STEP = 500
const ITEMS_PER_STEP = 50

function newArticle(item: Item, feed: Feed, firstFetch: boolean, now: Time): Article {
  const { category, uncategorised } = labelOf(item.categories, feed)
  return {
    id: item.id,
    sourceId: feed.id,
    sourceIds: [feed.id],
    title: item.title,
    summary: item.summary,
    link: item.link,
    publishedAt: Math.min(item.publishedAt ?? now, now),
    timeUnknown: firstFetch && (item.publishedAt === null || item.publishedAt > now + CLOCK_TOLERANCE),
    category,
    uncategorised,
    country: feed.country,
    region: feed.region,
    fetchedAt: now,
    clusterId: ''
  }
}

/** Only the credited feed may edit the text, or two feeds that word one link differently would take turns. */
function listedAgain(article: Article, item: Item, feed: Feed): Article {
  if (article.sourceId === feed.id) {
    const edited = article.title !== item.title || article.summary !== item.summary
    return edited ? { ...article, title: item.title, summary: item.summary } : article
  }
  if (article.sourceIds.includes(feed.id)) return article
  const label = labelOf(item.categories, feed)
  return { ...article, ...(specificity(label) > specificity(article) && label), sourceIds: [...article.sourceIds, feed.id] }
}

/** The article as the feeds that are still on carry it, if any does. */
function carriedBy(article: Article, feeds: FeedsById): Article | undefined {
  const carriers = article.sourceIds.flatMap((id) => feeds.get(id) ?? [])
  if (carriers.length === 0) return undefined
  const { id: sourceId, country, region } = carriers[0]
  if (carriers.length === article.sourceIds.length && country === article.country && region === article.region) return article
  return { ...article, sourceId, country, region, sourceIds: carriers.map((feed) => feed.id) }
}

/** The order in which feeds answered must not decide who is credited with a shared link. */
function inCreditOrder(feedItems: FeedItems[], feeds: FeedsById): (FeedItems & { feed: Feed })[] {
  return feedItems
    .flatMap((listing) => {
      const feed = feeds.get(listing.feedId)
      return feed ? { ...listing, feed } : []
    })
    .sort((a, b) => a.feed.priority - b.feed.priority || compareText(a.feedId, b.feedId))
}

export function* takeIn(news: News, { feedItems, feeds, feedsChanged, now, retention }: Refresh): Work<Intake> {
  const gone = new Set<string>()
  const written = new Map<string, Article>()
  const listedAt = new Map<string, Time>()
  let done = 0

  for (const article of news.articles.values()) {
    const kept = isKept(article.publishedAt, now, retention)
    const carried = feedsChanged ? carriedBy(article, feeds) : article
    if (!kept || !carried) gone.add(article.id)
    else if (carried !== article) written.set(article.id, carried)
    // Its time was the app's own stamp, so its feed cannot show that it is old.
    if (!kept && article.publishedAt === article.fetchedAt) listedAt.set(article.id, now)
    if (++done % ARTICLES_PER_STEP === 0) yield
  }

  for (const { feed, firstFetch, items } of inCreditOrder(feedItems, feeds)) {
    const seen = new Set<string>()
    for (const item of items) {
      if (++done % ITEMS_PER_STEP === 0) yield
      if (seen.has(item.id)) continue
      seen.add(item.id)
      const known = written.get(item.id) ?? (gone.has(item.id) ? undefined : news.articles.get(item.id))
      const lastListedAt = listedAt.get(item.id) ?? news.expiredIds.get(item.id)
      if (known) {
        const article = listedAgain(known, item, feed)
        if (article !== known) written.set(item.id, article)
      } else if (lastListedAt !== undefined) {
        // Noted once a day, so that an idle refresh has nothing to store.
        if (Math.abs(now - lastListedAt) > millisecondsInDay) listedAt.set(item.id, now)
      } else if (!isExpired(item.publishedAt ?? now, now, retention)) {
        written.set(item.id, newArticle(item, feed, firstFetch, now))
      }
    }
  }
  return { gone, written, expiredIds: sweptExpiredIds(news.expiredIds, listedAt, now) }
}

function sweptExpiredIds(expiredIds: News['expiredIds'], listedAt: Map<string, Time>, now: Time): News['expiredIds'] {
  if (listedAt.size === 0 && ![...expiredIds.values()].some((time) => isForgotten(time, now))) return expiredIds
  return new Map([...[...expiredIds].filter(([, time]) => !isForgotten(time, now)), ...listedAt])
}
