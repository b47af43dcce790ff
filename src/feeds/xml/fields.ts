import type { FeedItem, Time } from '@/src/types'
import type { Attributes, TagSpan } from './attributes'
import type { Child, Children } from './children'
import { parseDate } from '../dates/dates'
import { canonicalLink, resolveLink } from '../links/links'
import { bareValue, detach, plainText } from './text'

const MAX_TITLE_LENGTH = 300
const MAX_SUMMARY_LENGTH = 300
const MAX_CATEGORY_LENGTH = 100
const MAX_CATEGORIES = 50

/** What an item inherits from its feed. */
export interface Scope {
  base: string
  language: string | null
}

/** The address that relative links start from inside an element with these attributes. */
export function baseWithin(attributes: Attributes, outerBase: string): string {
  const base = attributes.get('xml:base')
  return base ? resolveLink(base, outerBase) : outerBase
}

const readTitle = (parent: Children, child: Child): string =>
  plainText(parent.contentOf(child), MAX_TITLE_LENGTH, parent.attributesOf(child).get('type') === 'text')

const readSummary = (parent: Children, child: Child): string => plainText(parent.contentOf(child), MAX_SUMMARY_LENGTH)

const readCategory = (parent: Children, child: Child): string =>
  plainText(parent.contentOf(child), MAX_CATEGORY_LENGTH) || plainText(parent.attributesOf(child).get('term') ?? '', MAX_CATEGORY_LENGTH)

/** An id is often the article's address, but never a relative one. */
const readId = (parent: Children, child: Child): string | null =>
  parent.attributesOf(child).get('ispermalink')?.toLowerCase() === 'false' ? null : canonicalLink(bareValue(parent.contentOf(child)))

function readLink(parent: Children, child: Child, itemBase: () => string, anyType: boolean): string | null {
  const attributes = parent.attributesOf(child)
  const rel = attributes.get('rel')
  const type = attributes.get('type')
  if ((rel && rel.toLowerCase() !== 'alternate') || (type && !anyType && !/html/i.test(type))) return null
  const written = attributes.get('href') ?? bareValue(parent.contentOf(child))
  // Nearly all are absolute. A placeholder such as "#" or "no link" must not pass for a relative one.
  return (
    canonicalLink(written) ?? (/^[^\s#]\S*$/.test(written) ? canonicalLink(resolveLink(written, baseWithin(attributes, itemBase()))) : null)
  )
}

/** Null for an item without a title or a web link. */
export function readItem(children: Children, itemTag: TagSpan, feed: Scope): FeedItem | null {
  const base = (): string => baseWithin(children.attributesOf(itemTag), feed.base)
  const readDate = (parent: Children, child: Child): Time | null => parseDate(bareValue(parent.contentOf(child)), feed.language)
  const title = children.first('title', readTitle)
  const link =
    children.first('link', (parent, child) => readLink(parent, child, base, false)) ??
    children.first('link', (parent, child) => readLink(parent, child, base, true)) ??
    children.first('id', readId) ??
    canonicalLink(children.attributesOf(itemTag).get('rdf:about') ?? '')
  if (!title || !link) return null
  const categories: string[] = []
  children.all('category').forEach((child) => {
    const category = categories.length < MAX_CATEGORIES && readCategory(children, child)
    if (category) categories.push(category)
  })
  return {
    title,
    link: detach(link),
    summary: children.first('summary', readSummary) ?? '',
    publishedAt: children.first('published', readDate) ?? children.first('updated', readDate),
    categories
  }
}

/** The ISO 639-1 code that a language tag starts with. */
export const languageOf = (tag: string): string | null => /^[a-z]{2}(?![a-z])/.exec(tag.toLowerCase())?.[0] ?? null

export const readFeedTitle = (header: Children): string => header.first('title', readTitle) ?? ''
