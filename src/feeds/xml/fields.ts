import type { FeedItem, Time } from '@/src/types'
import { attributesOf, type Attributes, type TagSpan } from './attributes'
import { CDATA_END, CDATA_START, startsCdata } from './characters'
import { fieldsWithin, type Child, type Fields } from './children'
import { DateReader } from '../dates/dates'
import { LinkCleaner, resolveLink } from '../links/links'
import { withoutOutlet, type Headline } from '../summary/headline'
import { readSummary } from '../summary/summary'
import { ParagraphReader } from './paragraphs'
import { detach } from './strings'
import { bareValue, plainText } from './text'
import { SLOT } from './vocabulary'

const MAX_TITLE_LENGTH = 300
const MAX_CATEGORY_LENGTH = 100
const MAX_CATEGORIES = 50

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

/** Reads the values of one feed's elements. A field's value is the first that its children give. */
export class FieldReader {
  language: string | null = null
  feedTitle = ''
  private readonly dates = new DateReader()
  private readonly links = new LinkCleaner()
  private readonly paragraphs = new ParagraphReader()

  /** `base` is where the feed's relative links start. */
  constructor(
    private readonly text: string,
    public base: string
  ) {}

  /** Null for an item without a title or a web link. */
  item(fields: Fields, itemTag: TagSpan): FeedItem | null {
    const written = this.title(fields[SLOT.title])
    const link =
      this.link(fields[SLOT.link], itemTag, false) ??
      this.link(fields[SLOT.link], itemTag, true) ??
      this.id(fields[SLOT.id]) ??
      this.links.clean(attributesOf(this.text, itemTag)?.get('rdf:about') ?? '')
    if (!written || !link) return null
    const source = fields[SLOT.source]
    const outlet = source ? this.title(source.lastInner ? fieldsWithin(source)[SLOT.title] : source) : ''
    const title = outlet ? withoutOutlet(written, outlet) : written
    const headline = { title, link, outlet, feedTitle: this.feedTitle }
    return {
      title,
      link: detach(link),
      summary: detach(this.summary(fields[SLOT.summary], headline) || this.mediaSummary(fields, headline, false)),
      publishedAt: this.date(fields[SLOT.date]),
      categories: this.categories(fields[SLOT.category])
    }
  }

  title(first: Child | null): string {
    let title = ''
    for (let child = first; child && !title; child = child.next)
      title = plainText(this.contentOf(child), MAX_TITLE_LENGTH, attributesOf(this.text, child)?.get('type') === 'text', this.paragraphs)
    return title
  }

  private link(first: Child | null, itemTag: TagSpan, anyType: boolean): string | null {
    for (let child = first; child; child = child.next) {
      const attributes = attributesOf(this.text, child)
      if (attributes && !leadsToArticle(attributes, anyType)) continue
      const href = attributes?.get('href')
      const content = href ?? this.contentOf(child)
      if (this.links.isCanonical(content)) return content
      const written = href ?? bareValue(content)
      const link = this.links.clean(written) ?? this.relativeLink(written, attributes, itemTag)
      if (link) return link
    }
    return null
  }

  private relativeLink(written: string, attributes: Attributes | null, itemTag: TagSpan): string | null {
    // A placeholder such as "#" or "no link" must not pass for a relative link.
    if (!/^[^\s#]\S*$/.test(written)) return null
    return this.links.clean(resolveLink(written, baseWithin(attributes, baseWithin(attributesOf(this.text, itemTag), this.base))))
  }

  /** An id is often the article's address, but never a relative one. */
  private id(first: Child | null): string | null {
    for (let child = first; child; child = child.next) {
      const isAddress = attributesOf(this.text, child)?.get('ispermalink')?.toLowerCase() !== 'false'
      const link = isAddress && this.links.clean(bareValue(this.contentOf(child)))
      if (link) return link
    }
    return null
  }

  private summary(first: Child | null, headline: Headline): string {
    let summary = ''
    for (let child = first; child && !summary; child = child.next) summary = readSummary(this.contentOf(child), headline, this.paragraphs)
    return summary
  }

  /** A `media:description` is a caption if it is inside a picture, or beside a credit outside a video or audio recording. */
  private mediaSummary(fields: Fields, headline: Headline, inRecording: boolean): string {
    let summary = fields[SLOT.mediaCredit] && !inRecording ? '' : this.summary(fields[SLOT.mediaDescription], headline)
    for (let child = fields[SLOT.media]; child && !summary; child = child.next) {
      if (!child.lastInner) continue
      const attributes = attributesOf(this.text, child)
      const isRecording = /^(?:video|audio)/.test(attributes?.get('medium') ?? attributes?.get('type') ?? '')
      // A group has no address of its own.
      if (isRecording || !attributes?.get('url')) summary = this.mediaSummary(fieldsWithin(child), headline, isRecording)
    }
    return summary
  }

  private date(first: Child | null): Time | null {
    let time: Time | null = null
    for (let child = first; child && !time; child = child.next)
      time =
        this.dates.sameDayAt(this.text, child.tagEnd, child.contentEnd) ?? this.dates.read(bareValue(this.contentOf(child)), this.language)
    return time
  }

  private categories(first: Child | null): string[] {
    const categories: string[] = []
    for (let child = first; child && categories.length < MAX_CATEGORIES; child = child.next) {
      const category =
        plainText(this.contentOf(child), MAX_CATEGORY_LENGTH, false, this.paragraphs) ||
        plainText(attributesOf(this.text, child)?.get('term') ?? '', MAX_CATEGORY_LENGTH, false, this.paragraphs)
      if (category) categories.push(category)
    }
    return categories
  }

  /** Without the CDATA marks around it, so that the rest can pass as plain text. */
  private contentOf({ tagEnd, contentEnd }: Child): string {
    const { text } = this
    const isWrapped = text[tagEnd] === '<' && startsCdata(text, tagEnd) && text[contentEnd - 1] === '>' && text[contentEnd - 2] === ']'
    return isWrapped ? text.slice(tagEnd + CDATA_START.length, contentEnd - CDATA_END.length) : text.slice(tagEnd, contentEnd)
  }
}
