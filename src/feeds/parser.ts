import type { FeedItem } from '@/src/types'
import type { Work } from '@/src/work'
import { attributesOf, type Attributes } from './attributes'
import { Children } from './children'
import { baseWithin, readHeader, readItem } from './fields'
import { TagScanner } from './tags'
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
/** Servers print warnings before the feed, so the root need not be the first element. */
const TAGS_BEFORE_ROOT = 200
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
  private readonly rootKey: number
  /** The header, or the children of the item that is open. */
  private children: Children
  private itemAttributes: Attributes | null = null
  private vocabulary = USUAL_VOCABULARY
  private language = ''
  private closed = false
  private hasChannel = false

  constructor(
    private readonly text: string,
    private readonly tag: TagScanner,
    private base: string
  ) {
    this.children = this.header = new Children(text)
    this.rootKey = tag.key
    this.takeContainerTag()
  }

  /** Reads up to the end of an item, or a bounded number of tags. False at the end of the document. */
  step(): boolean {
    const { tag, items } = this
    const itemCount = items.length
    for (let count = 0; count < TAGS_PER_STEP && items.length === itemCount; count++) {
      if (!tag.next()) return false
      if (tag.kind === 'other') continue
      const meaning = this.vocabulary.get(tag.key)
      if (meaning?.field === 'item') this.takeItemTag()
      else if (meaning?.field === 'channel' || tag.key === this.rootKey) this.takeContainerTag()
      else this.children.add(tag, meaning)
    }
    return true
  }

  /** An item that the document ends in the middle of is left out, since its link may be cut short. */
  result(kind: ParsedFeed['kind']): ParsedFeed | null {
    const isWhole = this.closed && (this.hasChannel || kind === 'atom')
    return this.items.length > 0 || isWhole ? { kind, ...readHeader(this.header, this.language), items: this.items } : null
  }

  private takeContainerTag(): void {
    const { tag } = this
    this.endItem()
    this.hasChannel ||= tag.key !== this.rootKey
    this.closed = tag.kind !== 'open'
    const attributes = attributesOf(this.text, tag)
    this.vocabulary = withPrefixes(this.vocabulary, attributes)
    this.base = baseWithin(attributes, this.base)
    this.language = attributes.get('xml:lang') ?? this.language
  }

  private takeItemTag(): void {
    this.endItem()
    if (this.tag.kind !== 'open') return
    this.children = new Children(this.text)
    this.itemAttributes = attributesOf(this.text, this.tag)
  }

  private endItem(): void {
    this.children.add(this.tag, undefined)
    const item = this.itemAttributes && readItem(this.children, this.itemAttributes, this.base)
    if (item) this.items.push(item)
    this.children = this.header
    this.itemAttributes = null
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
