import { wholeSentences } from '@/src/feeds/summary/sentences'
import type { SourcedArticle } from '@/src/types'
import { sharedCount, type TitleReader } from '../text/titleWords'
import { reportStyleOf } from '../title/reportStyle'
import { parseTitle } from '../title/title'

export interface Summary {
  text: string
  from: SourcedArticle
}

/** Less than this says too little to be worth cutting to. */
const SHORTEST = 60
/** A title says what the headline says if it has more than this share of the headline's words. */
const LEAST_SHARE_OF_HEADLINE = 0.5

/** A summary that was cut short loses its last, unfinished sentence. */
function summaryFrom(from: SourcedArticle): Summary {
  const { summary } = from.article
  const whole = summary.endsWith('…') ? wholeSentences(summary) : summary
  return { text: whole.length >= SHORTEST ? whole : summary, from }
}

/** The headline's own summary. If it has none, that of the plain report whose title best agrees with it. */
export function summaryOf(lead: SourcedArticle, articles: SourcedArticle[], titles: TitleReader): Summary | null {
  if (lead.article.summary) return summaryFrom(lead)
  const language = lead.feed.language ?? 'en'
  const headline = titles.stemsOf(parseTitle(lead.article.title, lead.feed).subject, language)
  let best: SourcedArticle | undefined
  let mostShared = LEAST_SHARE_OF_HEADLINE * headline.length
  for (const one of articles.filter(({ article, feed }) => article.summary && feed.language === lead.feed.language)) {
    const title = parseTitle(one.article.title, one.feed)
    const shared = sharedCount(headline, titles.stemsOf(title.subject, language))
    if (shared > mostShared && reportStyleOf(title, one.article.link) === 1) [best, mostShared] = [one, shared]
  }
  return best ? summaryFrom(best) : null
}
