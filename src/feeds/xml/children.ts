import type { TagSpan } from './attributes'
import type { TagScanner } from './tags'
import type { Field, Meaning } from './vocabulary'

const MAX_DEPTH = 32
const MAX_CHILDREN = 500

/** An element that the vocabulary knows. */
export interface Child extends TagSpan {
  meaning: Meaning
  contentEnd: number
  /** Its own known children, or null if it has none. */
  inner: Child[] | null
}

interface OpenElement {
  key: number
  /** Null if it is unknown. */
  child: Child | null
  /** Where its own children start in the list. */
  innerStart: number
}

/** Each field's children, the preferred one first. */
export type Fields = Partial<Record<Field, Child[]>>

export function byField(children: Child[]): Fields {
  const fields: Fields = {}
  for (let index = 0; index < children.length; index++) {
    const child = children[index]
    const alike = fields[child.meaning.field]
    if (!alike) fields[child.meaning.field] = [child]
    else alike.splice(alike.findLastIndex(({ meaning }) => meaning.rank <= child.meaning.rank) + 1, 0, child)
  }
  return fields
}

/**
 * Collects the known children of an item or a channel. What an element holds moves into it when it closes, so a picture's
 * title never passes for the item's. An element that is never closed ends at the next tag and hides nothing.
 */
export class Children {
  readonly list: Child[] = []
  private readonly open: OpenElement[] = []
  private unended: Child | null = null

  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void {
    if (this.unended) this.unended.contentEnd = tag.start
    this.unended = null
  }

  add(tag: TagScanner): void {
    const { key, kind, meaning } = tag
    if (this.unended) this.stopAt(tag)
    if (kind === 'close') return this.close(key, tag.start)
    const isKept = meaning && this.list.length < MAX_CHILDREN
    const child = isKept ? { meaning, nameEnd: tag.nameEnd, tagEnd: tag.tagEnd, contentEnd: tag.contentEnd, inner: null } : null
    if (child) this.list.push(child)
    if (kind === 'leaf') return
    this.unended = child
    if (this.open.length < MAX_DEPTH) this.open.push({ key, child, innerStart: this.list.length })
  }

  private close(key: number, contentEnd: number): void {
    const depth = this.open.findLastIndex((element) => element.key === key)
    if (depth < 0) return
    const [{ child, innerStart }] = this.open.splice(depth)
    const inner = this.list.splice(innerStart)
    if (!child) return
    child.contentEnd = contentEnd
    if (inner.length > 0) child.inner = inner
  }
}
