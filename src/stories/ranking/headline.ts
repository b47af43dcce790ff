import { millisecondsInHour } from 'date-fns/constants'
import type { SourcedArticle } from '@/src/types'
import type { TitleReader } from '../text/titleWords'
import { reportStyleOf } from '../title/reportStyle'
import { parseTitle } from '../title/title'

/** A title says less of what the story is now as it ages, by this time constant. */
const MEMORY = 4 * millisecondsInHour
/** A title that is this much older than the story's latest has half its merit, since events have probably overtaken it. */
const OVERTAKEN_AFTER = 36 * millisecondsInHour
/** How much better than the headline on show another must be, so that only a new development changes it. */
const CHANGE_MARGIN = 1.25
/** A source of higher priority takes the headline with a title that is nearly as good. */
const PRIORITY_MARGIN = 0.85
/** How many of the latest articles may take over, which bounds the cost of a long story. */
const CHALLENGERS = 12
/** Longer titles are cut in most bubbles. */
const USUAL_LENGTH = 62
/** Well past this many titles, a word that most of them have only names the subject, and says little of what has just happened. */
const FEW_TITLES = 4
/** Lets form decide among titles that share nothing. */
const LEAST_ECHO = 0.15

interface Candidate {
  sourced: SourcedArticle
  stems: string[]
  /** What it adds to each of its stems. */
  weight: number
  /** How well its form suits a headline. */
  form: number
}

/** Those in the phone's language, or else in English, which is also the language that the interface falls back on. */
function inBestLanguage(articles: SourcedArticle[], phoneLanguage: string): SourcedArticle[] {
  const best = [phoneLanguage, 'en'].find((language) => articles.some(({ feed }) => feed.language === language))
  return best ? articles.filter(({ feed }) => feed.language === best) : articles
}

function toCandidates(articles: SourcedArticle[], titles: TitleReader): Candidate[] {
  const latestAt = articles[articles.length - 1].article.publishedAt
  const countByPublisher = new Map<string, number>()
  // In the order of arrival, so that a late arrival with an early date does not rewrite the choices made before it.
  return [...articles]
    .sort((a, b) => a.article.fetchedAt - b.article.fetchedAt)
    .map((sourced) => {
      const { article, feed } = sourced
      const title = parseTitle(article.title, feed)
      const count = (countByPublisher.get(feed.publisher) ?? 0) + 1
      countByPublisher.set(feed.publisher, count)
      const style = reportStyleOf(title, article.link)
      const weight = (style * Math.exp((article.publishedAt - latestAt) / MEMORY)) / Math.sqrt(count)
      return {
        sourced,
        stems: titles.stemsOf(title.subject, feed.language ?? 'en'),
        weight,
        form: style * Math.min(1, USUAL_LENGTH / title.text.length)
      }
    })
}

/**
 * The article that titles a story. It goes through the articles as they arrived, and keeps the headline until the recent titles
 * echo another report clearly more. The result depends on the articles alone, so it is the same after a restart. Expects oldest first.
 */
export function chooseLead(all: SourcedArticle[], language: string, titles: TitleReader): SourcedArticle {
  const articles = inBestLanguage(all, language)
  if (articles.length === 1) return articles[0]

  const candidates = toCandidates(articles, titles)
  const usage = new Map<string, { weight: number; titles: number }>()
  let totalWeight = 0
  let titleCount = 0
  let latestAt = 0

  function meritOf({ sourced, stems, weight, form }: Candidate): number {
    // Its own weight is left out, or the newest title would win for being new.
    const othersWeight = Math.max(totalWeight - weight, totalWeight * 1e-6)
    let echo = 0
    for (const stem of stems) {
      const used = usage.get(stem)!
      echo += ((used.weight - weight) / othersWeight) * (1 - (used.titles - 1) / (titleCount + FEW_TITLES))
    }
    const overtaken = 1 + (latestAt - sourced.article.publishedAt) / OVERTAKEN_AFTER
    return (form * (LEAST_ECHO + echo / Math.sqrt(stems.length + 1))) / overtaken
  }

  let lead = candidates[0]
  candidates.forEach((arrival, index) => {
    totalWeight += arrival.weight
    titleCount++
    latestAt = Math.max(latestAt, arrival.sourced.article.publishedAt)
    for (const stem of arrival.stems) {
      const used = usage.get(stem)
      usage.set(stem, { weight: (used?.weight ?? 0) + arrival.weight, titles: (used?.titles ?? 0) + 1 })
    }
    const { priority } = lead.sourced.feed
    let best = meritOf(lead)
    for (const challenger of candidates.slice(Math.max(0, index + 1 - CHALLENGERS), index + 1)) {
      const rank = challenger.sourced.feed.priority - priority
      const margin = rank < 0 ? PRIORITY_MARGIN : rank > 0 ? CHANGE_MARGIN / PRIORITY_MARGIN : CHANGE_MARGIN
      const merit = meritOf(challenger) / margin
      if (merit > best) [lead, best] = [challenger, merit]
    }
  })
  return lead.sourced
}
