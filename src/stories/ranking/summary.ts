import type { SourcedArticle } from '@/src/types'
import { reportStyleOf } from './reportStyle'

export interface Summary {
  text: string
  from: SourcedArticle
}

const WHOLE = /[^.…][.!?。！？؟।]["'”’»」)]?$/
/** A full stop after a capital or a short word such as "Mr" or "Gov" ends no sentence. */
const UP_TO_LAST_SENTENCE = /^.*(?:(?:\p{Ll}{4}|\d{2}|\s\p{Ll}{2,3})[.!?؟।]["'”’»)]?(?=\s[^\p{Ll}])|[。！？])/su
/** Less than this says too little to be worth cutting to. */
const SHORTEST = 60

function wholeSentencesOf(summary: string): string | null {
  if (WHOLE.test(summary)) return summary
  const start = UP_TO_LAST_SENTENCE.exec(summary)?.[0]
  return start && start.length >= SHORTEST ? start : null
}

/**
 * The headline's own summary if it has whole sentences, else that of the newest report in its language that has, else any that there is.
 * `others` are the articles that the sheet lists.
 */
export function summaryOf(lead: SourcedArticle, others: SourcedArticle[]): Summary | null {
  const reports = others.filter(({ article, feed }) => feed.language === lead.feed.language && reportStyleOf(article) === 1)
  for (const from of [lead, ...reports]) {
    const text = wholeSentencesOf(from.article.summary)
    if (text) return { text, from }
  }
  const from = [lead, ...reports, ...others].find(({ article }) => article.summary)
  return from ? { text: from.article.summary, from } : null
}
