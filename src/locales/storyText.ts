import type { Summary } from '@/src/stories/ranking/summary'
import { hasOwnTime } from '@/src/stories/retention'
import type { Article, SourcedArticle, Time } from '@/src/types'

import { dayAndTime } from './times'
import { t } from './translate'

/** The time when the app first saw an article is never given as its publisher's. */
export function articleTimeText(article: Article, now: Time): string {
  if (article.timeUnknown) return t('story.undated')
  const time = dayAndTime(article.publishedAt, now)
  return hasOwnTime(article) ? time : t('story.seen', { time })
}

/** The name that a summary stands under, if it is borrowed from another article than the headline's. */
export const summarySourceName = (summary: Summary | null, lead: SourcedArticle): string | undefined =>
  summary?.from.article.id === lead.article.id ? undefined : summary?.from.feed.name

/** When a story was first reported and last. Empty unless its articles give two times. Expects oldest first. */
export function timeSpanText(articles: SourcedArticle[], now: Time): string {
  const dated = articles.filter(({ article }) => hasOwnTime(article))
  if (dated.length < 2) return ''
  const [first, latest] = [dated[0], dated[dated.length - 1]].map(({ article }) => dayAndTime(article.publishedAt, now))
  return [t('story.firstReported', { time: first }), first !== latest && t('story.latest', { time: latest })].filter(Boolean).join(' · ')
}
