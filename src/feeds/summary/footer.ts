// A blog's footer: "The post TITLE appeared first on SITE", in any language.
import type { Paragraph } from '../html/paragraphs'
import { isOwnLink, isTitle, type Headline } from './headline'
import { FOOTER_AFTER_TITLE, FOOTER_BEFORE_TITLE } from './phrases'
import { lettersOf, nextSentence, wordCount } from './sentences'

/** The words before the title. */
const LONGEST_LEAD_IN = 24
const LEAD_IN_WORDS = 3
/** The words after the title, with the site's name. */
const LONGEST_TAIL = 140
const LONGEST_AFTER_SITE = 48
const TITLE_START = 12
const SHORTEST_NAME = 4
const FRONT_PAGE = /href=\S{0,6}https?:\/\/[\w.:-]+(?:\/\w{2,10})?\/?(?![\w./:-])/i

/** Only the title's start is looked for, since a footer may be cut short or spell its quotes differently. */
const findTitle = (text: string, title: string, from: number): number => text.indexOf(title.slice(0, TITLE_START), from)

function findTitleNearEnd(text: string, title: string): number {
  const spare = text.length - title.length
  return spare > 0 ? findTitle(text, title, spare - LONGEST_TAIL) : -1
}

/** How much more of a paragraph must be read to see a footer that may start in this much of it. */
export const lengthOfFooterIn = (text: string, { title }: Headline): number =>
  findTitleNearEnd(text, title) < 0 ? 0 : title.length + LONGEST_TAIL

/** Where the sentence that goes on at `place` starts, if that is at most a few words back. Else -1. */
function startOfLeadIn(text: string, place: number): number {
  if (place === 0) return 0
  let start = place <= LONGEST_LEAD_IN ? 0 : -1
  const from = Math.max(0, place - LONGEST_LEAD_IN)
  const before = text.slice(from, place + 1)
  for (let next = nextSentence(before, 0); next >= 0; next = nextSentence(before, next)) start = from + next
  return start >= 0 && wordCount(text.slice(start, place)) <= LEAD_IN_WORDS ? start : -1
}

/** A link to the item itself and then one to a front page, with a few words around them. */
export function startOfLinkedFooter({ text, links }: Paragraph, headline: Headline): number {
  if (links.length < 2) return -1
  const post = links[links.length - 2]
  const site = links[links.length - 1]
  if (text.length - post.end > LONGEST_TAIL || text.length - site.end > LONGEST_AFTER_SITE || !FRONT_PAGE.test(site.tag)) return -1
  const label = text.slice(post.start, post.end).trim()
  const namesPost =
    (label.length >= TITLE_START && headline.title.startsWith(label)) || isTitle(label, headline) || isOwnLink(post, headline)
  return namesPost ? startOfLeadIn(text, post.start) : -1
}

/** Whether the text is the title and then words that name the feed or its site. */
function namesTitleAndSite(text: string, { title, feedTitle, link }: Headline): boolean {
  const letters = lettersOf(text)
  const titleLetters = lettersOf(title)
  const tail = letters.startsWith(titleLetters) ? letters.slice(titleLetters.length) : ''
  const host = link.split('/')[2].replace(/^www\./, '')
  return tail !== '' && [feedTitle, host].map(lettersOf).some((name) => name.length >= SHORTEST_NAME && tail.includes(name))
}

/** The title near the end, with the usual words beside it, or in a short last sentence that names the site. */
export function startOfPlainFooter(text: string, headline: Headline): number {
  const { title } = headline
  for (let at = findTitleNearEnd(text, title); at >= 0; at = findTitle(text, title, at + 1)) {
    const leadIn = at > 0 && FOOTER_BEFORE_TITLE.exec(text.slice(Math.max(0, at - LONGEST_LEAD_IN), at))?.[1]
    if (leadIn && (at > leadIn.length || text.startsWith(title, at))) return at - leadIn.length
    if (text.length - at <= title.length) break
    const start = startOfLeadIn(text, at)
    if (text.startsWith(title, at) && FOOTER_AFTER_TITLE.test(text.slice(at + title.length))) return start < 0 ? at : start
    if (start > 0 && namesTitleAndSite(text.slice(at), headline)) return start
  }
  return -1
}
