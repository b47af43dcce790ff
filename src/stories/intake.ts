import { millisecondsInMinute } from 'date-fns/constants'
import type { Article, Feed, FeedItem, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { labelOf, specificity } from './categories/category'
import { ExpiredArticles } from './expiredArticles'
import { byTimeThenLink, compareText } from './order'
import { hasOwnTime, isExpired, MAX_ARTICLES_PER_FEED } from './retention'

export type IdentifiedItem = FeedItem & { id: string }

export interface FeedItems {
  feed: Feed
  /** The feed has not been read lately, so an item that is new to the app may be old. */
  firstFetch: boolean
  items: IdentifiedItem[]
}

/** What a refresh does to the articles, before any grouping. */
export interface Intake {
  gone: Set<string>
  /** New and altered articles. A new one has no cluster id yet. */
  written: Map<string, Article>
  expired: News['expired']
}

/** A date further ahead than clocks differ is no better than none. */
const CLOCK_TOLERANCE = 10 * millisecondsInMinute
const ARTICLES_PER_STEP = 500
const ITEMS_PER_STEP = 50

function newArticle(item: IdentifiedItem, { feed, firstFetch }: FeedItems, now: Time): Article {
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
function listedAgain(article: Article, item: IdentifiedItem, feed: Feed): Article {
  if (article.sourceId === feed.id) {
    const edited = article.title !== item.title || article.summary !== item.summary
    return edited ? { ...article, title: item.title, summary: item.summary } : article
  }
  if (article.sourceIds.includes(feed.id)) return article
  const label = labelOf(item.categories, feed)
  return { ...article, ...(specificity(label) > specificity(article) && label), sourceIds: [...article.sourceIds, feed.id] }
}

/** The order in which feeds answered must not decide who is credited with a shared link. */
function byCredit({ feed: a }: FeedItems, { feed: b }: FeedItems): number {
  return a.priority - b.priority || compareText(a.id, b.id)
}

/** An article stamped under a clock that ran days ahead would otherwise stay until that date came. */
function isStampedAhead(article: Article, now: Time, retention: number): boolean {
  return !hasOwnTime(article) && isExpired(now, article.publishedAt, retention)
}

export function* takeIn(news: News, feedItems: FeedItems[], now: Time, retention: number, forgottenFeedId?: string): Work<Intake> {
  const gone = new Set<string>()
  const written = new Map<string, Article>()
  const expired = new ExpiredArticles(news.expired, now)
  const heldByFeed = new Map(feedItems.map(({ feed }): [string, Article[]] => [feed.id, []]))
  let done = 0

  for (const article of news.articles.values()) {
    if (isExpired(article.publishedAt, now, retention)) {
      gone.add(article.id)
      expired.add(article)
      done += ARTICLES_PER_STEP / ITEMS_PER_STEP
    } else if (isStampedAhead(article, now, retention) || article.sourceIds.every((id) => id === forgottenFeedId)) gone.add(article.id)
    else heldByFeed.get(article.sourceId)?.push(article)
    if (++done < ARTICLES_PER_STEP) continue
    done = 0
    yield
  }

  for (const listing of [...feedItems].sort(byCredit)) {
    const { feed, items } = listing
    const held = heldByFeed.get(feed.id)!
    const seen = new Set<string>()
    let titles: Set<string> | undefined
    for (const item of items) {
      if (++done % ITEMS_PER_STEP === 0) yield
      if (seen.has(item.id)) continue
      seen.add(item.id)
      const known = written.get(item.id) ?? (gone.has(item.id) ? undefined : news.articles.get(item.id))
      if (known) {
        const article = listedAgain(known, item, feed)
        if (article !== known) written.set(item.id, article)
        continue
      }
      // Some feeds put a session id in their links, so a title that the feed already has is the same article.
      titles ??= new Set(held.map(({ title }) => title))
      if (titles.has(item.title) || isExpired(item.publishedAt ?? now, now, retention) || expired.recognise(item, feed.id)) continue
      const article = newArticle(item, listing, now)
      titles.add(item.title)
      held.push(article)
      written.set(item.id, article)
    }
    if (held.length <= MAX_ARTICLES_PER_FEED) continue
    for (const { id } of held.sort(byTimeThenLink).splice(0, held.length - MAX_ARTICLES_PER_FEED)) {
      written.delete(id)
      if (news.articles.has(id)) gone.add(id)
    }
  }
  return { gone, written, expired: expired.result() }
}
