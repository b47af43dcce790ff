import type { Paragraph, ParagraphReader } from '../html/paragraphs'
import { shorten } from '../html/plainText'
import { endsInCredit, isCreditUnder, isLabelledCredit } from './credits'
import { endBeforeDeadLinks } from './deadLinks'
import { lengthOfFooterIn, startOfLinkedFooter, startOfPlainFooter } from './footer'
import { isTitle, type Headline } from './headline'
import { goesOnFromTitle, startOfStory } from './opening'
import { hasLetters, startsLowerCase, withStop } from './sentences'
import { endBeforeStockEnding } from './stockEndings'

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
  /** The paragraph before, if it was only the title. */
  let title = ''
  /** The paragraph before, if it followed a picture, and the summary without it. A credit would show it to be a caption. */
  let underPicture: { text: string; summaryBefore: string } | null = null
  for (let count = 0; count < MAX_PARAGRAPHS && summary.length <= MAX_LENGTH; count++) {
    const room = MAX_LENGTH - summary.length + LOOK_AHEAD
    if (!paragraph.next(room)) break
    if (underPicture && paragraph.whole && isCreditUnder(underPicture.text, paragraph.text)) {
      caption ||= underPicture.text
      summary = underPicture.summaryBefore
      underPicture = null
      continue
    }
    const start = startOfStory(paragraph, headline)
    if (!paragraph.whole) paragraph.readUpTo(start + room + lengthOfFooterIn(paragraph.text, headline))
    const { length, whole, afterPicture, inFigure } = paragraph
    const end = whole && start < length ? endOfStory(paragraph, headline, !summary) : length
    let text = paragraph.text.slice(start, end).trim()
    if (title && paragraph.afterLineBreak && goesOnFromTitle(text)) text = `${title} ${text}`
    title = !text && isTitle(paragraph.text, headline) ? paragraph.text : ''
    if (!hasLetters(text)) continue
    const isCaption =
      inFigure || (afterPicture && whole && (end < length ? isLabelledCredit(paragraph.text.slice(end)) : endsInCredit(text)))
    underPicture = afterPicture && !isCaption && start === 0 ? { text, summaryBefore: summary } : null
    if (isCaption) caption ||= text
    else summary = summary ? joined(summary, text, paragraph) : text
  }
  // A caption is used only if there is no other text, as in a slide show.
  return shorten(summary || caption, MAX_LENGTH)
}
