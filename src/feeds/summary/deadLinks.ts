// Links that are no part of a sentence, such as "Continue reading" or other headlines. In plain text they lead nowhere.
import type { Link, Paragraph } from '../html/paragraphs'
import { isOwnLink, type Headline } from './headline'
import { endsInFullStop, endsSentence, hasLetters, startsLowerCase, wordCount } from './sentences'
import { isReadMore } from './stockEndings'

const LONGEST_LABEL = 50
const LABEL_WORDS = 3
const LINKED_SHARE = 2 / 3
const BEFORE_LINK = ' ([»›>→|–—-'
const BEFORE_OUTLET = /^ [-–—|(]/
const ARROW = /[»›>→…]$|\.\.$/

/** An aggregator's line: a linked headline, then its outlet in an element of its own or after a dash. */
function isListedHeadline({ text, links, lastElement }: Paragraph): boolean {
  const { start, end } = links[0]
  if (start > 0 || links.length > 1 || text.length - end > LONGEST_LABEL) return false
  const outlet = text.slice(end)
  return hasLetters(outlet) && !endsSentence(outlet) && (lastElement === end || (BEFORE_OUTLET.test(outlet) && outlet.length < end))
}

/** Such as "Get our newsletter, app or podcast". */
const isRowOfLinks = ({ text, links }: Paragraph): boolean =>
  links.length > 1 && links.reduce((sum, { start, end }) => sum + end - start, 0) > LINKED_SHARE * text.length && !endsSentence(text)

/** Such as "Related:". */
const isLabel = (text: string): boolean => text.length <= LONGEST_LABEL && /[:：]$/.test(text) && wordCount(text) <= LABEL_WORDS

/** The first of the links that end the paragraph with only punctuation between them. */
function firstClosingLink({ text, links }: Paragraph): Link | null {
  let first: Link | null = null
  for (let index = links.length - 1; index >= 0 && !hasLetters(text.slice(links[index].end, first?.start)); index--) first = links[index]
  return first
}

/** Some feeds make the whole summary one link. */
const isLinkedSummary = (linked: string, link: Link, headline: Headline): boolean =>
  !isReadMore(linked) && (endsInFullStop(linked) || (linked.length > LONGEST_LABEL && isOwnLink(link, headline)))

function isDeadAfter(before: string, linked: string, link: Link, headline: Headline): boolean {
  if (endsSentence(before)) return !endsInFullStop(linked) || isReadMore(linked) || isOwnLink(link, headline)
  if (isReadMore(linked)) return !startsLowerCase(linked) || isOwnLink(link, headline)
  return ARROW.test(linked) && isOwnLink(link, headline)
}

/** Where a paragraph that has links ends without the dead ones. `isFirst` if no text has been kept before it. */
export function endBeforeDeadLinks(paragraph: Paragraph, headline: Headline, isFirst: boolean): number {
  const { text } = paragraph
  if (isListedHeadline(paragraph) || (!isFirst && isRowOfLinks(paragraph))) return 0
  const link = firstClosingLink(paragraph)
  if (!link) return text.length
  let end = link.start
  while (end > 0 && BEFORE_LINK.includes(text.charAt(end - 1))) end--
  const before = text.slice(0, end)
  const linked = text.slice(link.start).trim()
  if (!hasLetters(before)) return isFirst && isLinkedSummary(linked, link, headline) ? text.length : 0
  if (isLabel(before) && !endsInFullStop(linked)) return 0
  return isDeadAfter(before, linked, link, headline) ? end : text.length
}
