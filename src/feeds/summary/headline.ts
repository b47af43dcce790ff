import type { Link } from '../html/paragraphs'
import { bareValue } from '../xml/values'
import { haveSameLetters, nextSentence } from './sentences'

/** What a summary is compared with. */
export interface Headline {
  title: string
  /** The item's canonical link. */
  link: string
  /** The name that the item's `source` gives, or empty. */
  outlet: string
  feedTitle: string
}

/** How many characters of punctuation two spellings of a title may differ by. */
const SPELLING_SLACK = 6
const TARGET = /href=["']?([^"'\s>]*)/i
const BEFORE_OUTLET = / [-–—|]$/
const BAR = /^ ?[|｜] /

/** Aggregators write "Headline - Outlet". */
export function withoutOutlet(title: string, outlet: string): string {
  const start = title.length - outlet.length
  if (!outlet || start <= 0 || title.slice(start - 1).toLowerCase() !== ` ${outlet.toLowerCase()}`) return title
  const before = title.slice(0, start - 1)
  return BEFORE_OUTLET.test(before) ? withoutOutlet(before.slice(0, -2), outlet) : title
}

const isSpelling = (text: string, title: string): boolean =>
  Math.abs(text.length - title.length) <= SPELLING_SLACK && text !== '' && haveSameLetters(text, title)

export const isTitle = (text: string, { title, outlet }: Headline): boolean =>
  isSpelling(text, title) || (outlet !== '' && isSpelling(text, `${title} ${outlet}`))

/** What follows a title that is a sentence of its own at the start of the text. Null if the sentence goes on, as it may after a dash. */
export function afterTitle(text: string, title: string): string | null {
  if (!text.startsWith(title)) return null
  const rest = text.slice(title.length)
  if (BAR.test(rest)) return rest.replace(BAR, '')
  if (rest.startsWith('…')) return null
  const next = nextSentence(text, title.length - 1)
  return next >= 0 && next <= title.length + '. '.length ? text.slice(next) : null
}

/** Without the site, which a link may leave out, and without the fragment or a final slash. */
const pageOf = (link: string): string => link.replace(/^https?:\/\/[^/]*|\/?(?:#.*)?$|\/(?=\?)/g, '')

/** Whether the link leads to the item's own page. */
export function isOwnLink({ tag }: Link, { link }: Headline): boolean {
  const target = TARGET.exec(bareValue(tag))?.[1]
  return !!target && pageOf(link.includes('?') ? target : target.replace(/\?.*/, '')) === pageOf(link)
}
