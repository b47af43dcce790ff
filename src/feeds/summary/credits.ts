import { isNames } from './names'
import { PICTURE_CREDIT, PICTURE_SOURCE } from './phrases'
import { endsSentence, startsLowerCase, wordCount } from './sentences'

const LONGEST_CREDIT = 80
const MOST_WORDS = 8
const MOST_WORDS_IN_NAME = 4

/** "Photo: Ann Sample". */
export function isCredit(text: string): boolean {
  const match = PICTURE_CREDIT.exec(text)
  return match !== null && isNames(match[1].replace(/\S+/, ''))
}

const startsWithCapital = (text: string): boolean => text.charAt(0) !== text.charAt(0).toLowerCase()

/**
 * Whether a line of its own, soon after a picture, says whose the picture is: "Ann Sample/Agency", "Getty Images" or "Photo: …".
 * A name alone counts only under a `caption` that is no sentence, since under a sentence it is a heading.
 */
export function isCreditLine(line: string, caption: string): boolean {
  if (line.length > LONGEST_CREDIT) return false
  if (isCredit(line)) return true
  if (endsSentence(line) || startsLowerCase(line) || wordCount(line) > MOST_WORDS) return false
  if (PICTURE_SOURCE.test(line)) return true
  const isShortName = wordCount(line) <= MOST_WORDS_IN_NAME && startsWithCapital(line) && caption !== '' && !endsSentence(caption)
  return isNames(line) && (/\D\/\D/.test(line) || isShortName)
}
