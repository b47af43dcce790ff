import { anythingBut } from '../patterns'
import { isAsciiLetter } from '../xml/nameKeys'

// Written without \p{…}, which Babel expands into very large classes for Hermes.
const PUNCTUATION = '\\s!-/:-@[-`{-~\\xa1-\\xbf،؛؟۔।॥၊။።\\u2000-\\u2bff\\u3000-\\u3003\\u3008-\\u301f！（），．：；？＞｜'
const NOT_LETTERS = new RegExp(`[${PUNCTUATION}]+`, 'g')
const LETTER = new RegExp(`[^${PUNCTUATION}]`)

const SENTENCE_END = /[.!?…؟।۔።။]["'”“’»)\]]? |[。！？…][」』）\]]? ?/g
/** An initial, a rank or a month, whose full stop ends no sentence. */
const ABBREVIATION =
  /(?:^|[ .(])(?:[A-ZА-Я]|Mrs?|Ms|Mme|MM|Dra?|Prof|Sra?|St|Mt|Jr|Gov|Sen|Rep|Gen|Col|Lt|Sgt|Capt|Rev|No|Nr|vs?|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)$/
const LONGEST_ABBREVIATION = 6
const ELLIPSIS_AT_END = /(?:…|\.\.)[\])]?$/
const FULL_STOPS = '.。．।۔።။'
const STOPS = `${FULL_STOPS}!?…！？؟`
const HAS_STOP = anythingBut(`[^${STOPS}]*`)
const CLOSERS = '"\'”“’»«)]」』）'
const OTHER_ENDINGS = ':;,：；，、،؛-–—'
/** Thai ends a sentence with a space alone. */
const STOP_BY_SCRIPT: [RegExp, string][] = [
  [/[\u3040-\u30ff\u4e00-\u9fff]/, '。'],
  [/[\u0900-\u09ff]/, '।'],
  [/[\u1000-\u109f]/, '။'],
  [/[\u1200-\u137f]/, '።'],
  [/[\u0e00-\u0e7f]/, '']
]
const FIRST_WITH_OWN_STOP = '\u0900'
const COMPARED_START = 16

/** A text without its case, spaces and punctuation, for comparing. Feeds often spell these differently in a title and a summary. */
export const lettersOf = (text: string): string => text.toLowerCase().replace(NOT_LETTERS, '')

/** False if two different letters are where the texts first part, which rules out most pairs at a fraction of the cost. */
function startAlike(a: string, b: string): boolean {
  let at = 0
  while (at < COMPARED_START && a[at] === b[at]) at++
  const inA = a.charAt(at)
  const inB = b.charAt(at)
  return inA.toLowerCase() === inB.toLowerCase() || !hasLetters(inA) || !hasLetters(inB)
}

export const haveSameLetters = (a: string, b: string): boolean => startAlike(a, b) && lettersOf(a) === lettersOf(b)

export const hasLetters = (text: string): boolean => text !== '' && (isAsciiLetter(text.charCodeAt(0)) || LETTER.test(text))

export const startsLowerCase = (text: string): boolean => text !== '' && text.charAt(0) !== text.charAt(0).toUpperCase()

export const wordCount = (text: string): number => text.trim().split(' ').length

/** The last character that is no closing quote or bracket. */
function lastMark(text: string): string {
  let at = text.length - 1
  while (at > 0 && (CLOSERS.includes(text.charAt(at)) || text.charAt(at) === ' ')) at--
  return at < 0 ? ' ' : text.charAt(at)
}

export const endsSentence = (text: string): boolean => text.charAt(text.length - 1) === '.' || STOPS.includes(lastMark(text))

/** An ellipsis is no full stop. */
export const endsInFullStop = (text: string): boolean => FULL_STOPS.includes(lastMark(text)) && !text.endsWith('..')

/** A quick test before `nextSentence`, since a sentence can start only after a stop. */
export const hasStopBeforeEnd = (text: string, from: number): boolean => HAS_STOP.test(text.slice(from, -1))

/** Where the first sentence that starts after `from` does, or -1. */
export function nextSentence(text: string, from: number): number {
  SENTENCE_END.lastIndex = from
  for (let end = SENTENCE_END.exec(text); end && SENTENCE_END.lastIndex < text.length; end = SENTENCE_END.exec(text)) {
    const start = SENTENCE_END.lastIndex
    const isAbbreviation = end[0] === '. ' && ABBREVIATION.test(text.slice(Math.max(0, end.index - LONGEST_ABBREVIATION), end.index))
    if (!isAbbreviation && !startsLowerCase(text.charAt(start))) return start
  }
  return -1
}

/** The text as far as its last whole sentence, which is nothing if it has none. */
export function wholeSentences(text: string): string {
  if (endsSentence(text) && !ELLIPSIS_AT_END.test(text)) return text
  let end = 0
  for (let start = nextSentence(text, 0); start >= 0; start = nextSentence(text, start)) end = start
  return text.slice(0, end).trimEnd()
}

/** The text with a full stop, unless it already ends in punctuation. */
export function withStop(text: string): string {
  if (text.charAt(text.length - 1) === '.') return text
  const last = lastMark(text)
  if (STOPS.includes(last) || OTHER_ENDINGS.includes(last)) return text
  return text + ((last >= FIRST_WITH_OWN_STOP ? STOP_BY_SCRIPT.find(([script]) => script.test(last))?.[1] : undefined) ?? '.')
}
