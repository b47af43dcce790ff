import { millisecondsInHour } from 'date-fns/constants'
import type { Cluster, Feed, Scope, SourcedArticle, Time } from '@/src/types'
import { isSameTitle, type TitleReader } from '../text/titleWords'

const DECAY_HOURS = 6
const FRESH_ARTICLE_POINTS = 0.5
/** In a small press the plain score would let any one fresh item outrank the day's news. */
const LONE_STORY_SHARE = 1 / 3
/** An undated item that a feed already had may be a standing page, so it is taken to be as old as the usual gap between two visits. */
const UNKNOWN_AGE = 6 * millisecondsInHour
const LIVE_SOURCES = 2
const MIN_RADIUS = 28
const MAX_RADIUS = 110

export const LIVE_WINDOW = millisecondsInHour

/** After the clock is set back, a time in the future counts as that far in the past, so it inflates nothing. */
const ageOf = (time: Time, now: Time): number => Math.abs(now - time)
const decay = (age: number): number => Math.exp(-age / millisecondsInHour / DECAY_HOURS)

const isFresh = ({ article }: SourcedArticle, now: Time): boolean => !article.timeUnknown && ageOf(article.publishedAt, now) <= LIVE_WINDOW

export const publisherCount = (items: { feed: Feed }[]): number =>
  items.length === 1 ? 1 : new Set(items.map(({ feed }) => feed.publisher)).size

/** An article of unknown time counts only if there is no other kind. Expects oldest first. */
export const latestOf = (articles: SourcedArticle[]): SourcedArticle =>
  articles.findLast(({ article }) => !article.timeUnknown) ?? articles[articles.length - 1]

export const isLive = (articles: SourcedArticle[], now: Time): boolean =>
  isFresh(latestOf(articles), now) && publisherCount(articles) >= LIVE_SOURCES

/** One publisher's titles that are the same by the first step's test count once, such as twelve horoscopes. */
function countWithoutRepeats(articles: SourcedArticle[], titles: TitleReader): number {
  const wordsOf = new Map<SourcedArticle, string[]>()
  const words = (one: SourcedArticle): string[] => {
    if (!wordsOf.has(one)) wordsOf.set(one, titles.wordsOf(one.article.title, one.feed.language ?? 'en'))
    return wordsOf.get(one)!
  }
  const repeats = (one: SourcedArticle, earlier: SourcedArticle): boolean =>
    one.feed.publisher === earlier.feed.publisher && isSameTitle(words(one), words(earlier))
  return articles.filter((one, index) => !articles.some((earlier, at) => at < index && repeats(one, earlier))).length
}

export function scoreOf(articles: SourcedArticle[], now: Time, titles: TitleReader): number {
  const fresh = articles.filter((one) => isFresh(one, now))
  const freshCount = fresh.length > 1 ? countWithoutRepeats(fresh, titles) : fresh.length
  const { publishedAt, timeUnknown } = latestOf(articles).article
  const age = ageOf(publishedAt, now) + (timeUnknown ? UNKNOWN_AGE : 0)
  return publisherCount(articles) * decay(age) + FRESH_ARTICLE_POINTS * freshCount
}

/** What is left of a story's score in that scope, given how many publishers have it anywhere. */
export const scoreShareIn = (scope: Scope, sourceCount: number): number => (scope !== 'global' && sourceCount === 1 ? LONE_STORY_SHARE : 1)

/** No view can give the cluster a higher score. It is far cheaper than the score itself. */
export function highestScoreOf({ articles }: Cluster, now: Time): number {
  const age = Math.max(0, now - articles[articles.length - 1].publishedAt)
  return articles.length * (decay(age) + (age <= LIVE_WINDOW ? FRESH_ARTICLE_POINTS : 0))
}

export const radiusOf = (score: number, topScore: number): number => MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * Math.sqrt(score / topScore)
