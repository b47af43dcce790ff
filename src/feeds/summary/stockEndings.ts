// Endings that are known by their words: "Read more", a picture's credit and a copyright notice.
import { isNames } from './names'
import { COPYRIGHT_NOTICE, PICTURE_CREDIT, READ_MORE } from './phrases'
import { hasStopBeforeEnd, nextSentence, startsLowerCase } from './sentences'

const LONGEST_ENDING = 48
/** Two or three words that start with a capital and end in dots or an arrow. */
const MARKED_WORDS = / ([A-ZÀ-ÞА-Я][^\sA-Z]+(?: [^\sA-Z]+){1,2}? ?(?:\.\.\.|…|»|→|>>?))$/
const CLOSING_MARKS = '.…»→>'
const LONGEST_MARKED_WORDS = 28

export function isReadMore(text: string): boolean {
  const match = READ_MORE.exec(text)
  return match !== null && isNames(match[1] ?? '')
}

export function isCredit(text: string): boolean {
  const match = PICTURE_CREDIT.exec(text)
  return match !== null && isNames(match[1].replace(/\S+/, ''))
}

const isStockEnding = (text: string): boolean =>
  !startsLowerCase(text) && (isReadMore(text) || isCredit(text) || COPYRIGHT_NOTICE.test(text))

/** Where the text ends without them. They must be a sentence of their own, or stand out by a capital and a closing mark. */
export function endBeforeStockEnding(text: string): number {
  const { length } = text
  const from = length > LONGEST_ENDING ? length - LONGEST_ENDING : 0
  if (text[0] === '©') return 0
  const last = text[length - 1]
  const endsInOneDot = last === '.' && text[length - 2] !== '.'
  // Most summaries end in a long sentence, and this shows it without a pattern.
  if (from > 0 && endsInOneDot && !text.includes('. ', from)) return length
  const firstStart = from && (hasStopBeforeEnd(text, from) ? nextSentence(text, from) : -1)
  for (let start = firstStart; start >= 0; start = nextSentence(text, start)) if (isStockEnding(text.slice(start))) return start
  const words = !endsInOneDot && CLOSING_MARKS.includes(last) && MARKED_WORDS.exec(text.slice(-LONGEST_MARKED_WORDS))?.[1]
  return words && isReadMore(words) ? length - words.length : length
}
