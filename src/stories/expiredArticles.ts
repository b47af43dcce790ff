import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants'
import type { Article, ExpiredArticle, FeedItem, News, Time } from '@/src/types'
import { hasOwnTime, isExpired } from './retention'

/** Long enough for the article's feed to answer, and show whether it still lists it. */
const UNTIL_FEED_ANSWERS = 12 * millisecondsInHour
const AFTER_LAST_LISTING = millisecondsInWeek

/** Two FNV-1a hashes. It leaves out the link and the date, which are what such feeds change. */
function fingerprintOf(feedId: string, { title, summary }: Pick<FeedItem, 'title' | 'summary'>): string {
  const text = `${feedId}\n${title}\n${summary}`
  let first = 0x811c9dc5
  let second = text.length
  for (let index = 0; index < text.length; index++) {
    first = Math.imul(first ^ text.charCodeAt(index), 0x01000193)
    second = Math.imul(second ^ text.charCodeAt(index), 0x5bd1e995)
  }
  return (first >>> 0).toString(36) + (second >>> 0).toString(36)
}

/** Keeps expired articles from returning as new: those that their feed does not date, and those that it dates anew. One for each update. */
export class ExpiredArticles {
  private readonly changes = new Map<string, ExpiredArticle>()

  constructor(
    private readonly before: News['expired'],
    private readonly now: Time
  ) {}

  add(article: Article): void {
    const expired = { publishedAt: article.publishedAt, forgetAt: this.now + UNTIL_FEED_ANSWERS }
    this.changes.set(fingerprintOf(article.sourceId, article), expired)
    // The app dated it, so its feed cannot show that it is old even if the text changes.
    if (!hasOwnTime(article)) this.changes.set(article.id, { ...expired, forgetAt: this.now + AFTER_LAST_LISTING })
  }

  /** Whether the item is an expired article. If so, it is remembered for longer. */
  recognise(item: FeedItem & { id: string }, feedId: string): boolean {
    if (this.before.size + this.changes.size === 0) return false
    return this.renew(item.id) || this.renew(fingerprintOf(feedId, item))
  }

  /** The same map as before if nothing changed. */
  result(): News['expired'] {
    const kept = [...this.before].filter(([, expired]) => this.isValid(expired) && expired.forgetAt >= this.now)
    return kept.length === this.before.size && this.changes.size === 0 ? this.before : new Map([...kept, ...this.changes])
  }

  /** An article that expired only because the clock was ahead must be let back in. */
  private isValid({ publishedAt }: ExpiredArticle): boolean {
    return isExpired(publishedAt, this.now)
  }

  private renew(key: string): boolean {
    const expired = this.changes.get(key) ?? this.before.get(key)
    if (!expired || !this.isValid(expired)) return false
    const forgetAt = this.now + AFTER_LAST_LISTING
    // At most once a day, so that an idle refresh has nothing to store.
    if (forgetAt - expired.forgetAt > millisecondsInDay) this.changes.set(key, { ...expired, forgetAt })
    return true
  }
}
