import type { Paragraph, ParagraphReader } from '../html/paragraphs'
import { shorten } from '../html/plainText'
import { endBeforeDeadLinks } from './deadLinks'
import { lengthOfFooterIn, startOfLinkedFooter, startOfPlainFooter } from './footer'
import type { Headline } from './headline'
import { startOfStory } from './opening'
import { hasLetters, startsLowerCase, withStop } from './sentences'
import { endBeforeStockEnding, isCredit } from './stockEndings'

const MAX_LENGTH = 300
const MAX_PARAGRAPHS = 100
/** Reading goes this far past the cut, so that an ending which the cut would split is seen whole. */
const LOOK_AHEAD = 32

function endOfStory(paragraph: Paragraph, headline: Headline, isFirst: boolean): number {
  let { text } = paragraph
  if (paragraph.links.length > 0) {
    const footer = startOfLinkedFooter(paragraph, headline)
    text = text.slice(0, footer >= 0 ? footer : endBeforeDeadLinks(paragraph, headline, isFirst)).trimEnd()
  }
  const footer = startOfPlainFooter(text, headline)
  if (footer >= 0) text = text.slice(0, footer).trimEnd()
  return text ? endBeforeStockEnding(text) : 0
}

/** A paragraph that ends without punctuation, as a standfirst does, gets a full stop. A `<br>` may fall inside a sentence. */
const joined = (summary: string, text: string, { afterLineBreak }: Paragraph): string =>
  (afterLineBreak && startsLowerCase(text) ? summary : withStop(summary)) + ' ' + text

/** The start of an element's content as one line of plain text, without what publishers put around the story. */
export function readSummary(content: string, headline: Headline, paragraph: ParagraphReader): string {
  paragraph.open(content, false)
  let summary = ''
  let caption = ''
  for (let count = 0, room = MAX_LENGTH; count < MAX_PARAGRAPHS && room >= 0 && paragraph.next(room + LOOK_AHEAD); count++) {
    const start = startOfStory(paragraph, headline)
    if (!paragraph.whole) paragraph.readUpTo(start + room + LOOK_AHEAD + lengthOfFooterIn(paragraph.text, headline))
    const { length } = paragraph
    const end = paragraph.whole && start < length ? endOfStory(paragraph, headline, !summary) : length
    const text = start > 0 || end < length ? paragraph.text.slice(start, end).trim() : paragraph.text
    if (!hasLetters(text)) continue
    // A caption is used only if there is no other text, as in a slide show.
    if (paragraph.inFigure || (paragraph.afterPicture && end < length && isCredit(paragraph.text.slice(end)))) caption ||= text
    else summary = summary ? joined(summary, text, paragraph) : text
    room = MAX_LENGTH - summary.length
  }
  return shorten(summary || caption, MAX_LENGTH)
}
