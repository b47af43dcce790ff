// What publishers put before the story: the headline again, a byline, a date or a caption.
import type { Paragraph } from '../html/paragraphs'
import { endOfCaptionLines } from './credits'
import { afterTitle, isTitle, type Headline } from './headline'
import { isNames } from './names'
import { BYLINE } from './phrases'
import { endsSentence, startsLowerCase } from './sentences'

const LONGEST_DATE_LINE = 120
const CAPTION_START = '[caption'
const CAPTION_END = '[/caption]'
const SEPARATOR = /^[\s.:|–—-]*/
const DASH_OR_COLON = /^[:–—-]/
const GOES_ON = /^(?:[,;]|['’]s\b|["'“‘][a-z])/
const MAY_GO_ON = /^[(\d]/

const goesOn = (text: string): boolean => startsLowerCase(text) || GOES_ON.test(text)

/** Whether text that follows the title goes on with its sentence, so that the title must stay. */
export const goesOnFromTitle = (text: string): boolean => DASH_OR_COLON.test(text) || goesOn(text)

/** A byline names at least two words, which tells it from "By Monday". */
function withoutByline(text: string): string {
  const match = BYLINE.exec(text)
  if (!match) return text
  const names = match[1]
  const rest = text.slice(match[0].length)
  return names.includes(' ') && !startsLowerCase(names) && isNames(names) && !startsLowerCase(rest) ? rest : text
}

/** Whether the paragraph from `from` on is a line such as "Ann Sample, <time>14 March</time>". Its first word may be a user name. */
function isDateLine({ text, timeStart, timeEnd }: Paragraph, from: number): boolean {
  if (timeStart < from || timeEnd < timeStart || text.length - from > LONGEST_DATE_LINE || endsSentence(text)) return false
  return isNames(text.slice(from, timeStart).replace(/\S+/, '')) && isNames(text.slice(timeEnd))
}

/** The text after a headline or byline that has an element or a line to itself, unless a sentence goes on from it. */
function afterFirstBreak(paragraph: Paragraph, headline: Headline): string | null {
  const { text, firstBreak, lineEnds } = paragraph
  const opening = text.slice(0, firstBreak)
  const opensWithTitle = isTitle(opening, headline)
  if (!opensWithTitle && withoutByline(opening)) return null
  if (isDateLine(paragraph, firstBreak)) return ''
  const after = text.slice(firstBreak).trimStart()
  const isSameLine = lineEnds[0] !== firstBreak
  if (opensWithTitle && (goesOnFromTitle(after) || (isSameLine && MAY_GO_ON.test(after)))) return null
  const rest = after.replace(SEPARATOR, '')
  return goesOn(rest) ? null : rest
}

/** Where the story starts in a paragraph. Its length if it holds none. */
export function startOfStory(paragraph: Paragraph, headline: Headline): number {
  const { text, firstBreak } = paragraph
  if (isTitle(text, headline) || isDateLine(paragraph, 0)) return text.length
  // WordPress leaves its own mark for a caption in some excerpts.
  if (text.startsWith(CAPTION_START) && text.includes(CAPTION_END)) return text.indexOf(CAPTION_END) + CAPTION_END.length
  const captionEnd = paragraph.lineEnds.length > 0 ? endOfCaptionLines(paragraph) : 0
  if (captionEnd > 0) return captionEnd
  const rest =
    (firstBreak > 0 && firstBreak < text.length ? afterFirstBreak(paragraph, headline) : null) ?? afterTitle(text, headline.title)
  return text.length - withoutByline(rest ?? text).length
}
