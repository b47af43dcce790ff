// Written without \p{…}, which Babel expands into very large classes for Hermes.
const PUNCTUATION = '\\s!-/:-@[-`{-~\\xa1-\\xbf،؛؟۔।॥၊။።\\u2000-\\u2bff\\u3000-\\u3003\\u3008-\\u301f！（），．：；？＞｜'
const NOT_LETTERS = new RegExp(`[${PUNCTUATION}]+`, 'g')
const NO_LETTERS = new RegExp(`^[${PUNCTUATION}]*$`)

/** A space follows the stop, except in Chinese and Japanese. One class comes first, which Hermes searches for twice as fast. */
const SENTENCE_END = /[.!?…؟।۔።။。！？](?:(?<![。！？])["'”“’»)\]]? |(?<=[。！？…])[」』）\]]? ?)/g
/** An initial, a rank or a month, whose full stop ends no sentence. */
const ABBREVIATION =
  /(?:^|[ .(])(?:[A-ZА-Я]|Mrs?|Ms|Mme|MM|Dra?|Prof|Sra?|St|Mt|Jr|Gov|Sen|Rep|Gen|Col|Lt|Sgt|Capt|Rev|Inc|Corp|Co|Ltd|No|Nr|vs?|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)$/
const LONGEST_ABBREVIATION = 6
const ELLIPSIS_AT_END = /(?:…|\.\.)[\])]?$/
const FULL_STOPS = '.。．।۔።။'
const STOPS = `${FULL_STOPS}!?…！？؟`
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

/** A text without its case, spaces and punctuation, for comparing. Feeds often spell these differently in a title and a summary. */
export const lettersOf = (text: string): string => text.toLowerCase().replace(NOT_LETTERS, '')

export const hasLetters = (text: string): boolean => !NO_LETTERS.test(text)

/** Whether `lettersOf` would give the same for both. It stops at the first difference. */
export function haveSameLetters(a: string, b: string): boolean {
  for (let inA = 0, inB = 0; inA < a.length || inB < b.length;) {
    const areAlike = a.charAt(inA).toUpperCase() === b.charAt(inB).toUpperCase()
    const passesA = areAlike || (inA < a.length && !hasLetters(a[inA]))
    const passesB = areAlike || (inB < b.length && !hasLetters(b[inB]))
    if (!passesA && !passesB) return false
    if (passesA) inA++
    if (passesB) inB++
  }
  return true
}

export const startsLowerCase = (text: string): boolean => text !== '' && text.charAt(0) !== text.charAt(0).toUpperCase()

export const wordCount = (text: string): number => text.trim().split(' ').length

/** The last character that is no closing quote or bracket. */
function lastMark(text: string): string {
  let at = text.length - 1
  while (at > 0 && (CLOSERS.includes(text.charAt(at)) || text.charAt(at) === ' ')) at--
  return at < 0 ? ' ' : text.charAt(at)
}

export const endsSentence = (text: string): boolean => STOPS.includes(lastMark(text))

/** An ellipsis is no full stop. */
export const endsInFullStop = (text: string): boolean => FULL_STOPS.includes(lastMark(text)) && !text.endsWith('..')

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
  const last = lastMark(text)
  if (STOPS.includes(last) || OTHER_ENDINGS.includes(last)) return text
  return text + (STOP_BY_SCRIPT.find(([script]) => script.test(last))?.[1] ?? '.')
}
