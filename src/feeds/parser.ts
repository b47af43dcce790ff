import type { FeedItem } from '@/src/types'
import type { Work } from '@/src/work'
import { baseWithin, createFieldReader, languageOf, type FeedFacts } from './fields'
import { attributesOf, type TagSpan } from './xml/attributes'
import { createChildren } from './xml/children'
import { createTagScanner, type TagScanner } from './xml/tags'
import { bareValue } from './xml/values'

export interface ParsedFeed {
  kind: 'rss' | 'atom'
  /** Empty if the feed gives none. */
  title: string
  /** ISO 639-1. */
  language: string | null
  items: FeedItem[]
  /** False if the document stops before its root closes, so that items may be missing. */
  isWhole: boolean
}

const TAGS_PER_STEP = 200
const ITEMS_PER_STEP = 4
/** Servers print warnings before the feed, so the root need not be the first element. */
const TAGS_BEFORE_ROOT = 200
const ROOT_AND_CHANNEL = 2
const ROOT = /^<(?:[\w.-]+:)?(rss|rdf|feed|html)$/i

function findRoot(text: string, tag: TagScanner): string | null {
  for (let count = 0; count < TAGS_BEFORE_ROOT && tag.next(); count++) {
    const name = tag.kind !== 'other' && ROOT.exec(text.slice(tag.start, tag.nameEnd))?.[1].toLowerCase()
    if (name) return name === 'html' ? null : name
  }
  return null
}

/** Takes the tags that follow the root, and sorts them into the feed's own children and each item's. */
function* readFeed(text: string, tag: TagScanner, kind: ParsedFeed['kind'], feed: FeedFacts): Work<ParsedFeed | null> {
  const { readItem, readTitle } = createFieldReader(text, feed)
  const rootName = tag.name
  const header = createChildren()
  const children = createChildren()
  const items: FeedItem[] = []
  let itemTag: TagSpan | null = null
  let itemCount = 0
  let containers = 0
  let isWhole = false

  function endItem(): void {
    if (!itemTag) return header.stopAt(tag)
    children.stopAt(tag)
    const item = readItem(children.take(), itemTag)
    if (item) items.push(item)
    itemTag = null
  }

  function takeItemTag(): void {
    endItem()
    if (tag.kind !== 'open') return
    if (itemCount++ === 0) feed.title = readTitle(header.soFar().title)
    itemTag = { nameEnd: tag.nameEnd, tagEnd: tag.tagEnd }
  }

  function takeContainerTag(): void {
    endItem()
    if (tag.name === rootName) isWhole = tag.kind !== 'open'
    // A feed has one root and one channel. Heeding more would let a document pile up prefixes without end.
    if (tag.kind === 'close' || containers++ >= ROOT_AND_CHANNEL) return
    const attributes = attributesOf(text, tag)
    if (!attributes) return
    tag.learnPrefixes(attributes)
    feed.base = baseWithin(attributes, feed.base)
    feed.language ??= languageOf(attributes.get('xml:lang') ?? '')
  }

  function takeTag(): void {
    const field = tag.meaning?.field
    // Inside an item, a leaf named "item" or "channel" is one of the publisher's own fields.
    if (itemTag && tag.kind === 'leaf') children.add(tag)
    else if (field === 'item') takeItemTag()
    else if (field === 'channel' || tag.name === rootName) takeContainerTag()
    else if (itemTag) children.add(tag)
    else if (field === 'language') feed.language = languageOf(bareValue(text.slice(tag.tagEnd, tag.contentEnd))) ?? feed.language
    else header.add(tag)
  }

  /** False at the end of the document. */
  function step(): boolean {
    const lastItem = itemCount + ITEMS_PER_STEP
    for (let count = 0; count < TAGS_PER_STEP && itemCount < lastItem; count++) {
      if (!tag.next()) return false
      if (tag.kind !== 'other') takeTag()
    }
    return true
  }

  takeContainerTag()
  while (step()) yield
  // An item that the document ends in the middle of is left out, since its link may be cut short.
  const isEmptyFeed = isWhole && (containers >= ROOT_AND_CHANNEL || kind === 'atom')
  if (items.length === 0 && !isEmptyFeed) return null
  return { kind, title: readTitle(header.soFar().title), language: feed.language, items, isWhole }
}

/**
 * Reads RSS 0.9 to 2.0 and Atom, forgiving the slips that real feeds make. Null if the text is neither.
 * The feed's `country` settles which time zone an abbreviation such as IST means.
 */
export function* parseFeed(text: string, feedUrl: string, country: string | null = null): Work<ParsedFeed | null> {
  const tag = createTagScanner(text)
  const root = findRoot(text, tag)
  if (!root) return null
  return yield* readFeed(text, tag, root === 'feed' ? 'atom' : 'rss', { title: '', base: feedUrl, language: null, country })
}
