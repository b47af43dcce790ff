import { attributesOf, type Attributes, type TagSpan } from './attributes'
import type { TagScanner } from './tags'
import type { Field, Meaning } from './vocabulary'

const MAX_DEPTH = 32
const MAX_CHILDREN = 500

export interface Child extends TagSpan {
  meaning: Meaning | undefined
  key: number
  contentEnd: number
  /** How many children stay once this one closes. */
  kept: number
}

/**
 * The known children of an item or a channel. What an element holds is dropped when it closes, so a picture's
 * title never passes for the item's. An element that is never closed ends at the next tag and hides nothing.
 */
export class Children {
  private readonly list: Child[] = []
  private readonly open: Child[] = []
  private latest: Child | null = null

  constructor(private readonly text: string) {}

  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void {
    if (this.latest) this.latest.contentEnd = tag.start
    this.latest = null
  }

  add(tag: TagScanner, meaning: Meaning | undefined): void {
    const { list, open } = this
    this.stopAt(tag)
    if (tag.kind === 'close') return this.close(tag)
    if (tag.kind === 'leaf' && !meaning) return
    const child = { meaning, key: tag.key, nameEnd: tag.nameEnd, tagEnd: tag.tagEnd, contentEnd: tag.contentEnd, kept: list.length }
    if (meaning && list.length < MAX_CHILDREN) child.kept = list.push(child)
    if (tag.kind === 'leaf') return
    this.latest = child
    if (open.length < MAX_DEPTH) open.push(child)
  }

  /** In the document's order. */
  all(field: Field): Child[] {
    return this.list.filter((child) => child.meaning!.field === field)
  }

  /** The first value that `read` finds, trying the preferred elements first. */
  first<Value>(field: Field, read: (children: Children, child: Child) => Value | null): Value | null {
    const { list } = this
    for (let rank = 0, next = Infinity; rank < Infinity; rank = next, next = Infinity) {
      for (let index = 0; index < list.length; index++) {
        const meaning = list[index].meaning!
        if (meaning.field !== field || meaning.rank < rank) continue
        if (meaning.rank > rank) next = Math.min(next, meaning.rank)
        const value = meaning.rank === rank && read(this, list[index])
        if (value) return value
      }
    }
    return null
  }

  contentOf({ tagEnd, contentEnd }: Child): string {
    return this.text.slice(tagEnd, contentEnd)
  }

  attributesOf(tag: TagSpan): Attributes {
    return attributesOf(this.text, tag)
  }

  private close({ key, start }: TagScanner): void {
    const { list, open } = this
    let depth = open.length - 1
    while (depth >= 0 && open[depth].key !== key) depth--
    if (depth < 0) return
    const child = open[depth]
    child.contentEnd = start
    while (list.length > child.kept) list.pop()
    while (open.length > depth) open.pop()
  }
}
