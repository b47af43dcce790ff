// Endings that are known by their words: "Read more", a picture's credit and a copyright notice.
import { isLabelledCredit } from './credits'
import { isNames } from './names'
import { COPYRIGHT_NOTICE, READ_MORE } from './phrases'
import { nextSentence, startsLowerCase } from './sentences'

const LONGEST_ENDING = 48
/** Two or three words that start with a capital and end in dots or an arrow. It is matched backwards from the text's end. */
const MARKED_WORDS = /(?<= ([A-ZÀ-ÞА-Я][^\sA-Z]+(?: [^\sA-Z]+){1,2}? ?(?:\.\.\.|[…»→>])))/y

export function isReadMore(text: string): boolean {
  const match = READ_MORE.exec(text)
  return match !== null && isNames(match[1] ?? '')
}

const isStockEnding = (text: string): boolean =>
  !startsLowerCase(text) && (isReadMore(text) || isLabelledCredit(text) || COPYRIGHT_NOTICE.test(text))

/** Where the text ends without them. They must be a sentence of their own, or stand out by a capital and a closing mark. */
export function endBeforeStockEnding(text: string): number {
  const { length } = text
  const from = length > LONGEST_ENDING ? length - LONGEST_ENDING : 0
  if (text[0] === '©') return 0
  const firstStart = from && nextSentence(text, from)
  for (let start = firstStart; start >= 0; start = nextSentence(text, start)) if (isStockEnding(text.slice(start))) return start
  MARKED_WORDS.lastIndex = length
  const words = MARKED_WORDS.exec(text)?.[1]
  return words && isReadMore(words) ? length - words.length : length
}
