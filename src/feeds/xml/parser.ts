import type { FeedItem } from '@/src/types'
import type { Work } from '@/src/work'
import { attributesOf, type TagSpan } from './attributes'
import { Children } from './children'
import { baseWithin, languageOf, readFeedTitle, readItem, type Scope } from './fields'
import { TagScanner } from './tags'
import { bareValue } from './text'
import { USUAL_VOCABULARY, withPrefixes } from './vocabulary'

export interface ParsedFeed {
  kind: 'rss' | 'atom'
  /** Empty if the feed gives none. */
  title: string
  /** ISO 639-1. */
  language: string | null
  items: FeedItem[]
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
class FeedBuilder {
  private readonly items: FeedItem[] = []
  private readonly header: Children
  private readonly scope: Scope
  private readonly rootKey: number
  /** The header, or the children of the item that is open. */
  private children: Children
  private itemTag: TagSpan | null = null
  private vocabulary = USUAL_VOCABULARY
  private closed = false
  private containers = 0

  constructor(
    private readonly text: string,
    private readonly tag: TagScanner,
    feedUrl: string
  ) {
    this.scope = { base: feedUrl, language: null }
    this.children = this.header = new Children(text)
    this.rootKey = tag.key
    this.takeContainerTag()
  }

  /** False at the end of the document. */
  step(): boolean {
    const { tag, items } = this
    const itemCount = items.length
    for (let count = 0; count < TAGS_PER_STEP && items.length < itemCount + ITEMS_PER_STEP; count++) {
      if (!tag.next()) return false
      if (tag.kind === 'other') continue
      const meaning = this.vocabulary.get(tag.key)
      // Inside an item, a leaf named "item" or "channel" is one of the publisher's own fields.
      if (this.itemTag && tag.kind === 'leaf') this.children.add(tag, meaning)
      else if (meaning?.field === 'item') this.takeItemTag()
      else if (meaning?.field === 'channel' || tag.key === this.rootKey) this.takeContainerTag()
      else if (meaning?.field === 'language' && !this.itemTag) this.takeLanguage()
      else this.children.add(tag, meaning)
    }
    return true
  }

  /** An item that the document ends in the middle of is left out, since its link may be cut short. */
  result(kind: ParsedFeed['kind']): ParsedFeed | null {
    const isWhole = this.closed && (this.containers >= ROOT_AND_CHANNEL || kind === 'atom')
    return this.items.length > 0 || isWhole
      ? { kind, title: readFeedTitle(this.header), language: this.scope.language, items: this.items }
      : null
  }

  private takeContainerTag(): void {
    const { tag } = this
    this.endItem()
    this.closed = tag.kind !== 'open'
    // A feed has one root and one channel. Heeding more would let a document pile up prefixes without end.
    if (tag.kind === 'close' || this.containers++ >= ROOT_AND_CHANNEL) return
    const attributes = attributesOf(this.text, tag)
    this.vocabulary = withPrefixes(this.vocabulary, attributes)
    this.scope.base = baseWithin(attributes, this.scope.base)
    this.scope.language ??= languageOf(attributes.get('xml:lang') ?? '')
  }

  private takeLanguage(): void {
    this.scope.language = languageOf(bareValue(this.text.slice(this.tag.tagEnd, this.tag.contentEnd))) ?? this.scope.language
  }

  private takeItemTag(): void {
    this.endItem()
    if (this.tag.kind !== 'open') return
    this.children = new Children(this.text)
    this.itemTag = { nameEnd: this.tag.nameEnd, tagEnd: this.tag.tagEnd }
  }

  private endItem(): void {
    this.children.stopAt(this.tag)
    const item = this.itemTag && readItem(this.children, this.itemTag, this.scope)
    if (item) this.items.push(item)
    this.children = this.header
    this.itemTag = null
  }
}

/** Reads RSS 0.9 to 2.0 and Atom, forgiving the slips that real feeds make. Null if the text is neither. */
export function* parseFeed(text: string, feedUrl: string): Work<ParsedFeed | null> {
  const tag = new TagScanner(text)
  const root = findRoot(text, tag)
  if (!root) return null
  const builder = new FeedBuilder(text, tag, feedUrl)
  while (builder.step()) yield
  return builder.result(root === 'feed' ? 'atom' : 'rss')
}
