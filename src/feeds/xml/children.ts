import type { TagSpan } from './attributes'
import type { TagScanner } from './tags'
import type { Meaning } from './vocabulary'

const MAX_DEPTH = 32
const MAX_CHILDREN = 500

/** Children are chained, not kept in arrays, since growing an array costs more than reading a tag. */
export interface Child extends TagSpan {
  meaning: Meaning
  contentEnd: number
  /** The child that was written before it. */
  previous: Child | null
  /** The next child to try for the same field. */
  next: Child | null
  /** The last of its own known children, whose chain leads back to this one. */
  lastInner: Child | null
}

interface OpenElement {
  key: number
  /** Null if it is unknown. */
  child: Child | null
  /** The last child that stays once it closes, and how many do. */
  lastKept: Child | null
  keptCount: number
  parent: OpenElement | null
  depth: number
}

/** Each field's preferred child, by SLOT. The others follow through `next`. */
export type Fields = (Child | null)[]

function byField(last: Child | null, parent: Child | null): Fields {
  // Every slot is written out, because Hermes is slow to read an array's holes.
  const fields: Fields = [null, null, null, null, null, null, null, null, null, null, null, null, null]
  for (let child = last; child && child !== parent; child = child.previous) {
    const { slot, rank } = child.meaning
    let before: Child | null = null
    let after = fields[slot]
    for (; after && after.meaning.rank < rank; after = after.next) before = after
    child.next = after
    if (before) before.next = child
    else fields[slot] = child
  }
  return fields
}

export const fieldsWithin = (child: Child): Fields => byField(child.lastInner, child)

/**
 * Collects the known children of an item or a channel. What an element holds moves into it when it closes, so a picture's
 * title never passes for the item's. An element that is never closed ends at the next tag and hides nothing.
 */
export class Children {
  private last: Child | null = null
  /** Children of the item before, which are filled again because that is quicker on Hermes than making new ones. */
  private spare: Child | null = null
  private count = 0
  private innermost: OpenElement | null = null
  private unended: Child | null = null

  fields(): Fields {
    return byField(this.last, null)
  }

  clear(): void {
    this.spare = this.last
    this.last = this.innermost = null
    this.count = 0
  }

  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void {
    if (this.unended) this.unended.contentEnd = tag.start
    this.unended = null
  }

  add(tag: TagScanner): void {
    const { name, kind } = tag
    if (this.unended) this.stopAt(tag)
    if (kind === 'close') return this.close(name.key, tag.start)
    const { meaning } = name
    let child: Child | null = null
    if (meaning && this.count < MAX_CHILDREN) {
      child = this.last = this.childOf(tag, meaning)
      this.count++
    }
    if (kind === 'leaf') return
    this.unended = child
    const parent = this.innermost
    const depth = parent ? parent.depth + 1 : 1
    if (depth <= MAX_DEPTH) this.innermost = { key: name.key, child, lastKept: this.last, keptCount: this.count, parent, depth }
  }

  private childOf({ nameEnd, tagEnd, contentEnd }: TagScanner, meaning: Meaning): Child {
    const child = this.spare
    if (!child) return { next: null, lastInner: null, previous: this.last, meaning, nameEnd, tagEnd, contentEnd }
    this.spare = child.previous
    child.lastInner = null
    child.previous = this.last
    child.meaning = meaning
    child.nameEnd = nameEnd
    child.tagEnd = tagEnd
    child.contentEnd = contentEnd
    return child
  }

  private close(key: number, contentEnd: number): void {
    let element = this.innermost
    while (element && element.key !== key) element = element.parent
    if (!element) return
    const { child } = element
    if (child) child.contentEnd = contentEnd
    if (child && this.last !== child) child.lastInner = this.last
    this.last = element.lastKept
    this.count = element.keptCount
    this.innermost = element.parent
  }
}
