import type { FeedItem } from '@/src/types'
import type { Work } from '@/src/work'
import { attributesOf, type TagSpan } from './xml/attributes'
import { Children } from './xml/children'
import { baseWithin, FieldReader, languageOf } from './fields'
import { TagScanner } from './xml/tags'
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
class FeedBuilder {
  private readonly items: FeedItem[] = []
  private readonly header = new Children()
  private readonly item = new Children()
  private readonly fields: FieldReader
  private readonly rootName: string
  /** The header, or the children of the item that is open. */
  private children: Children
  private itemTag: TagSpan | null = null
  private isWhole = false
  private containers = 0
  private itemCount = 0

  constructor(
    private readonly text: string,
    private readonly tag: TagScanner,
    feedUrl: string,
    country: string | null
  ) {
    this.fields = new FieldReader(text, feedUrl, country)
    this.children = this.header
    this.rootName = tag.name
    this.takeContainerTag()
  }

  /** False at the end of the document. */
  step(): boolean {
    const { tag } = this
    const lastItem = this.itemCount + ITEMS_PER_STEP
    for (let count = 0; count < TAGS_PER_STEP; count++) {
      if (!tag.next()) return false
      const { kind } = tag
      // Inside an item, a leaf named "item" or "channel" is one of the publisher's own fields.
      if (kind === 'leaf' && this.itemTag) this.children.add(tag)
      else if (kind !== 'other') {
        this.takeTag()
        if (this.itemCount >= lastItem) break
      }
    }
    return true
  }

  /** An item that the document ends in the middle of is left out, since its link may be cut short. */
  result(kind: ParsedFeed['kind']): ParsedFeed | null {
    const { items, isWhole } = this
    const isEmptyFeed = isWhole && (this.containers >= ROOT_AND_CHANNEL || kind === 'atom')
    return items.length > 0 || isEmptyFeed ? { kind, title: this.readTitle(), language: this.fields.language, items, isWhole } : null
  }

  private readTitle(): string {
    return this.fields.title(this.header.soFar().title)
  }

  private takeTag(): void {
    const { meaning, name } = this.tag
    const field = meaning?.field
    if (field === 'item') this.takeItemTag()
    else if (field === 'channel' || name === this.rootName) this.takeContainerTag()
    else if (field === 'language' && !this.itemTag) this.takeLanguage()
    else this.children.add(this.tag)
  }

  private takeContainerTag(): void {
    const { tag } = this
    this.endItem()
    if (tag.name === this.rootName) this.isWhole = tag.kind !== 'open'
    // A feed has one root and one channel. Heeding more would let a document pile up prefixes without end.
    if (tag.kind === 'close' || this.containers++ >= ROOT_AND_CHANNEL) return
    const attributes = attributesOf(this.text, tag)
    if (!attributes) return
    tag.learnPrefixes(attributes)
    this.fields.base = baseWithin(attributes, this.fields.base)
    this.fields.language ??= languageOf(attributes.get('xml:lang') ?? '')
  }

  private takeLanguage(): void {
    this.fields.language = languageOf(bareValue(this.text.slice(this.tag.tagEnd, this.tag.contentEnd))) ?? this.fields.language
  }

  private takeItemTag(): void {
    this.endItem()
    if (this.tag.kind !== 'open') return
    if (this.itemCount++ === 0) this.fields.feedTitle = this.readTitle()
    this.children = this.item
    this.itemTag = { nameEnd: this.tag.nameEnd, tagEnd: this.tag.tagEnd }
  }

  private endItem(): void {
    this.children.stopAt(this.tag)
    const item = this.itemTag && this.fields.item(this.children.take(), this.itemTag)
    if (item) this.items.push(item)
    this.children = this.header
    this.itemTag = null
  }
}

/**
 * Reads RSS 0.9 to 2.0 and Atom, forgiving the slips that real feeds make. Null if the text is neither.
 * The feed's `country` settles which time zone an abbreviation such as IST means.
 */
export function* parseFeed(text: string, feedUrl: string, country: string | null = null): Work<ParsedFeed | null> {
  const tag = new TagScanner(text)
  const root = findRoot(text, tag)
  if (!root) return null
  const builder = new FeedBuilder(text, tag, feedUrl, country)
  while (builder.step()) yield
  return builder.result(root === 'feed' ? 'atom' : 'rss')
}
