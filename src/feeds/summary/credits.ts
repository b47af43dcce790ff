// A caption without markup is known by the credit that follows it.
import type { Paragraph } from '../html/paragraphs'
import { isNames } from './names'
import { PICTURE_CREDIT, PICTURE_SOURCE } from './phrases'
import { endsSentence, startsLowerCase, wordCount } from './sentences'

const LONGEST_CREDIT = 80
const MOST_WORDS = 8
const MOST_WORDS_IN_NAME = 4
/** A video's title, a caption and a credit. */
const MOST_CAPTION_LINES = 3
const LAST_PART = /(?: [–—|-] |\. | (?=[[(©]))((?:(?! [–—] |\. )[^[(])+|[[(][^[(]+)$/

/** "Photo: Ann Sample". */
export function isLabelledCredit(text: string): boolean {
  const match = PICTURE_CREDIT.exec(text)
  return match !== null && isNames(match[1].replace(/\S+/, ''))
}

/** Also "Ann Sample/Agency" and "Getty Images", which are credits only near a picture or on a line of their own. */
function isCredit(text: string): boolean {
  if (text.length > LONGEST_CREDIT) return false
  if (isLabelledCredit(text)) return true
  if (wordCount(text) > MOST_WORDS) return false
  return PICTURE_SOURCE.test(text) || (/\D\/\D/.test(text) && isNames(text) && !startsLowerCase(text) && !endsSentence(text))
}

const startsWithCapital = (text: string): boolean => text.charAt(0) !== text.charAt(0).toLowerCase()
const isShortName = (text: string): boolean =>
  !endsSentence(text) && startsWithCapital(text) && wordCount(text) <= MOST_WORDS_IN_NAME && isNames(text)

/** A name alone is a credit only under a caption that is no sentence, since under a sentence it is a heading. */
export const isCreditUnder = (caption: string, line: string): boolean =>
  isCredit(line) || (caption !== '' && !endsSentence(caption) && isShortName(line))

/** "The ferry at dawn (Ann Sample/Agency)", or a credit alone. */
export const endsInCredit = (text: string): boolean =>
  !endsSentence(text) && (isCredit(text) || isCredit(LAST_PART.exec(text.slice(-LONGEST_CREDIT))?.[1] ?? ''))

/** Plain text may open with a line for the caption and one for the credit. Where they end, or 0. */
export function endOfCaptionLines({ text, lineEnds, afterPicture }: Paragraph): number {
  let above = ''
  let start = 0
  for (const end of [...lineEnds, text.length].slice(0, MOST_CAPTION_LINES)) {
    const line = text.slice(start, end).trim()
    const isCreditLine = afterPicture ? isCreditUnder(above, line) : above !== '' && !endsSentence(above) && isCredit(line)
    const signsStory = end === text.length && endsSentence(above)
    if (isCreditLine && !signsStory && !startsLowerCase(text.slice(end).trim())) return end
    // Two lines after a sentence, the story has begun.
    if (endsSentence(above)) return 0
    above = line
    start = end
  }
  return 0
}
