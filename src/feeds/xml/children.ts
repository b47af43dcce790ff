import type { TagSpan } from './attributes'
import type { TagScanner } from './tags'
import { SLOT, type Meaning } from './vocabulary'

const MAX_DEPTH = 32
const MAX_CHILDREN = 500

export interface Child extends TagSpan {
  meaning: Meaning
  contentEnd: number
  /** The next child to try for the same field. */
  next: Child | undefined
  /** Its own known children. */
  inner?: Child[]
}

interface OpenElement {
  key: number
  /** Null if it is unknown. */
  child: Child | null
  /** How many children stay once it closes. */
  kept: number
}

/** Each field's preferred child, by SLOT. The others follow through `next`. */
export type Fields = (Child | undefined)[]

const SLOT_COUNT = Object.keys(SLOT).length

export function byField(children: Child[]): Fields {
  const fields: Fields = new Array(SLOT_COUNT)
  for (let index = children.length - 1; index >= 0; index--) {
    const child = children[index]
    const { slot, rank } = child.meaning
    let before: Child | undefined
    let after = fields[slot]
    for (; after && after.meaning.rank < rank; after = after.next) before = after
    child.next = after
    if (before) before.next = child
    else fields[slot] = child
  }
  return fields
}

/**
 * Collects the known children of an item or a channel. What an element holds moves into it when it closes, so a picture's
 * title never passes for the item's. An element that is never closed ends at the next tag and hides nothing.
 */
export class Children {
  list: Child[] = []
  private open: OpenElement[] = []
  private latest: Child | null = null

  clear(): void {
    this.list = []
    if (this.open.length > 0) this.open = []
  }

  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void {
    if (this.latest) this.latest.contentEnd = tag.start
    this.latest = null
  }

  add(tag: TagScanner): void {
    const { list } = this
    const { meaning, key } = tag.name
    if (this.latest) this.stopAt(tag)
    if (tag.kind === 'close') return this.close(key, tag.start)
    let child: Child | null = null
    if (meaning && list.length < MAX_CHILDREN) {
      child = { next: undefined, meaning, nameEnd: tag.nameEnd, tagEnd: tag.tagEnd, contentEnd: tag.contentEnd }
      list.push(child)
    }
    if (tag.kind === 'leaf') return
    this.latest = child
    if (this.open.length < MAX_DEPTH) this.open.push({ key, child, kept: list.length })
  }

  private close(key: number, contentEnd: number): void {
    const { list, open } = this
    let depth = open.length - 1
    while (depth >= 0 && open[depth].key !== key) depth--
    if (depth < 0) return
    const { child, kept } = open[depth]
    if (child) child.contentEnd = contentEnd
    if (child && list.length > kept) child.inner = list.slice(kept)
    while (list.length > kept) list.pop()
    while (open.length > depth) open.pop()
  }
}
