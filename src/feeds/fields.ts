import type { FeedItem, Time } from '@/src/types'
import { parseDate } from './dates/dates'
import type { Locale } from './dates/zones'
import { ParagraphReader } from './html/paragraphs'
import { plainText } from './html/plainText'
import { canonicalLink, resolveLink } from './links/links'
import { withoutOutlet, type Headline } from './summary/headline'
import { readSummary } from './summary/summary'
import { attributesOf, type Attributes, type TagSpan } from './xml/attributes'
import type { Child, Fields } from './xml/children'
import { bareValue, CDATA_END, CDATA_START } from './xml/values'

const MAX_TITLE_LENGTH = 300
const MAX_CATEGORY_LENGTH = 100

/** The address that relative links start from inside an element with these attributes. */
export function baseWithin(attributes: Attributes | null, outerBase: string): string {
  const base = attributes?.get('xml:base')
  return base ? resolveLink(base, outerBase) : outerBase
}

/** The ISO 639-1 code that a language tag starts with. */
export const languageOf = (tag: string): string | null => /^[a-z]{2}(?![a-z])/.exec(tag.toLowerCase())?.[0] ?? null

/** A link of any type will do if there is none to a web page. */
function leadsToArticle(attributes: Attributes, anyType: boolean): boolean {
  const rel = attributes.get('rel')
  const type = attributes.get('type')
  return (!rel || rel.toLowerCase() === 'alternate') && (!type || anyType || /html/i.test(type))
}

/** The first value that one of the children gives. */
function firstOf<Value>(children: Child[] | null, read: (child: Child) => Value | null): Value | null {
  for (let index = 0; children && index < children.length; index++) {
    const value = read(children[index])
    if (value) return value
  }
  return null
}

/** What is known of a feed so far. */
export interface FeedFacts extends Locale {
  title: string
  /** Where its relative links start. */
  base: string
}

interface FieldReader {
  /** Null for an item without a title or a web link. */
  readItem(fields: Fields, itemTag: TagSpan): FeedItem | null
  readTitle(children: Child[] | null): string
}

/** Reads the values of one feed's elements. */
export function createFieldReader(text: string, feed: FeedFacts): FieldReader {
  const paragraphs = new ParagraphReader()

  function readItem(fields: Fields, itemTag: TagSpan): FeedItem | null {
    const written = readTitle(fields.title)
    const link =
      firstOf(fields.link, (child) => readLink(child, itemTag, false)) ??
      firstOf(fields.link, (child) => readLink(child, itemTag, true)) ??
      firstOf(fields.id, readId) ??
      canonicalLink(attributesOf(text, itemTag)?.get('rdf:about') ?? '')
    if (!written || !link) return null
    const source = fields.source?.[0]
    const outlet = source ? readTitle(source.inner ? source.inner.title : [source]) : ''
    const title = withoutOutlet(written, outlet)
    const headline = { title, link, outlet, feedTitle: feed.title }
    return {
      title,
      link,
      summary: firstSummary(fields.summary, headline) ?? mediaSummary(fields, headline, false) ?? '',
      publishedAt: firstOf(fields.date, readDate),
      categories: fields.category ? categories(fields.category) : []
    }
  }

  function readTitle(children: Child[] | null): string {
    return firstOf(children, titleOf) ?? ''
  }

  function titleOf(child: Child): string {
    const isLiteral = attributesOf(text, child)?.get('type') === 'text'
    return plainText(contentOf(child), MAX_TITLE_LENGTH, isLiteral, paragraphs)
  }

  function readLink(child: Child, itemTag: TagSpan, anyType: boolean): string | null {
    const attributes = attributesOf(text, child)
    if (attributes && !leadsToArticle(attributes, anyType)) return null
    const written = attributes?.get('href') ?? bareValue(contentOf(child))
    return canonicalLink(written) ?? relativeLink(written, attributes, itemTag)
  }

  function relativeLink(written: string, attributes: Attributes | null, itemTag: TagSpan): string | null {
    // A placeholder such as "#" or "no link" must not pass for a relative link.
    if (!/^[^\s#]\S*$/.test(written)) return null
    return canonicalLink(resolveLink(written, baseWithin(attributes, baseWithin(attributesOf(text, itemTag), feed.base))))
  }

  /** An id is often the article's address, but never a relative one. */
  function readId(child: Child): string | null {
    const isAddress = attributesOf(text, child)?.get('ispermalink')?.toLowerCase() !== 'false'
    return isAddress ? canonicalLink(bareValue(contentOf(child))) : null
  }

  function readDate(child: Child): Time | null {
    return parseDate(bareValue(contentOf(child)), feed)
  }

  function firstSummary(children: Child[] | null, headline: Headline): string | null {
    return firstOf(children, (child) => readSummary(contentOf(child), headline, paragraphs))
  }

  /** A `media:description` is a caption if it is inside a picture, or beside a credit outside a video or audio recording. */
  function mediaSummary(fields: Fields, headline: Headline, inRecording: boolean): string | null {
    const isCaption = fields.mediaCredit && !inRecording
    const own = isCaption ? null : firstSummary(fields.mediaDescription, headline)
    return own ?? firstOf(fields.media, (child) => summaryWithin(child, headline))
  }

  function summaryWithin(media: Child, headline: Headline): string | null {
    if (!media.inner) return null
    const attributes = attributesOf(text, media)
    const isRecording = /^(?:video|audio)/.test(attributes?.get('medium') ?? attributes?.get('type') ?? '')
    const isGroup = !attributes?.get('url')
    return isRecording || isGroup ? mediaSummary(media.inner, headline, isRecording) : null
  }

  function categories(children: Child[]): string[] {
    const read = (content: string): string => plainText(content, MAX_CATEGORY_LENGTH, false, paragraphs)
    return children.map((child) => read(contentOf(child)) || read(attributesOf(text, child)?.get('term') ?? '')).filter(Boolean)
  }

  /** Without the CDATA marks around it, so that the rest can pass as plain text. */
  function contentOf({ tagEnd, contentEnd }: Child): string {
    const isWrapped = text[contentEnd - 2] === ']' && text[contentEnd - 1] === '>' && text.startsWith(CDATA_START, tagEnd)
    return isWrapped ? text.slice(tagEnd + CDATA_START.length, contentEnd - CDATA_END.length) : text.slice(tagEnd, contentEnd)
  }

  return { readItem, readTitle }
}
