import type { FeedItem } from '@/src/types'
import { parseDate } from './dates/dates'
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

/** Reads the values of one feed's elements. */
export class FieldReader {
  language: string | null = null
  feedTitle = ''
  private readonly paragraphs = new ParagraphReader()

  /** `base` is where the feed's relative links start. */
  constructor(
    private readonly text: string,
    public base: string,
    readonly country: string | null
  ) {}

  /** Null for an item without a title or a web link. */
  item(fields: Fields, itemTag: TagSpan): FeedItem | null {
    const written = this.title(fields.title)
    const link =
      firstOf(fields.link, (child) => this.link(child, itemTag, false)) ??
      firstOf(fields.link, (child) => this.link(child, itemTag, true)) ??
      firstOf(fields.id, (child) => this.id(child)) ??
      canonicalLink(attributesOf(this.text, itemTag)?.get('rdf:about') ?? '')
    if (!written || !link) return null
    const source = fields.source?.[0]
    const outlet = source ? this.title(source.inner ? source.inner.title : [source]) : ''
    const title = withoutOutlet(written, outlet)
    const headline = { title, link, outlet, feedTitle: this.feedTitle }
    return {
      title,
      link,
      summary: this.summary(fields.summary, headline) ?? this.mediaSummary(fields, headline, false) ?? '',
      publishedAt: firstOf(fields.date, (child) => parseDate(bareValue(this.contentOf(child)), this)),
      categories: fields.category ? this.categories(fields.category) : []
    }
  }

  title(children: Child[] | null): string {
    const read = (child: Child): string => {
      const isLiteral = attributesOf(this.text, child)?.get('type') === 'text'
      return plainText(this.contentOf(child), MAX_TITLE_LENGTH, isLiteral, this.paragraphs)
    }
    return firstOf(children, read) ?? ''
  }

  private link(child: Child, itemTag: TagSpan, anyType: boolean): string | null {
    const attributes = attributesOf(this.text, child)
    if (attributes && !leadsToArticle(attributes, anyType)) return null
    const written = attributes?.get('href') ?? bareValue(this.contentOf(child))
    return canonicalLink(written) ?? this.relativeLink(written, attributes, itemTag)
  }

  private relativeLink(written: string, attributes: Attributes | null, itemTag: TagSpan): string | null {
    // A placeholder such as "#" or "no link" must not pass for a relative link.
    if (!/^[^\s#]\S*$/.test(written)) return null
    return canonicalLink(resolveLink(written, baseWithin(attributes, baseWithin(attributesOf(this.text, itemTag), this.base))))
  }

  /** An id is often the article's address, but never a relative one. */
  private id(child: Child): string | null {
    const isAddress = attributesOf(this.text, child)?.get('ispermalink')?.toLowerCase() !== 'false'
    return isAddress ? canonicalLink(bareValue(this.contentOf(child))) : null
  }

  private summary(children: Child[] | null, headline: Headline): string | null {
    return firstOf(children, (child) => readSummary(this.contentOf(child), headline, this.paragraphs))
  }

  /** A `media:description` is a caption if it is inside a picture, or beside a credit outside a video or audio recording. */
  private mediaSummary(fields: Fields, headline: Headline, inRecording: boolean): string | null {
    const isCaption = fields.mediaCredit && !inRecording
    const own = isCaption ? null : this.summary(fields.mediaDescription, headline)
    return own ?? firstOf(fields.media, (child) => this.summaryWithin(child, headline))
  }

  private summaryWithin(media: Child, headline: Headline): string | null {
    if (!media.inner) return null
    const attributes = attributesOf(this.text, media)
    const isRecording = /^(?:video|audio)/.test(attributes?.get('medium') ?? attributes?.get('type') ?? '')
    const isGroup = !attributes?.get('url')
    return isRecording || isGroup ? this.mediaSummary(media.inner, headline, isRecording) : null
  }

  private categories(children: Child[]): string[] {
    const read = (content: string): string => plainText(content, MAX_CATEGORY_LENGTH, false, this.paragraphs)
    return children.map((child) => read(this.contentOf(child)) || read(attributesOf(this.text, child)?.get('term') ?? '')).filter(Boolean)
  }

  /** Without the CDATA marks around it, so that the rest can pass as plain text. */
  private contentOf({ tagEnd, contentEnd }: Child): string {
    const { text } = this
    const isWrapped = text[contentEnd - 2] === ']' && text[contentEnd - 1] === '>' && text.startsWith(CDATA_START, tagEnd)
    return isWrapped ? text.slice(tagEnd + CDATA_START.length, contentEnd - CDATA_END.length) : text.slice(tagEnd, contentEnd)
  }
}
