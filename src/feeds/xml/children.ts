import type { TagSpan } from './attributes'
import type { TagScanner } from './tags'
import type { Field, Meaning } from './vocabulary'

const MAX_DEPTH = 32
const MAX_ALIKE = 50

/** An element that the vocabulary knows. */
export interface Child extends TagSpan {
  /** Its own children, or null if it holds no element. */
  inner: Fields | null
  meaning: Meaning
  contentEnd: number
}

/** Each field's children, the preferred one first. */
export type Fields = Record<Field, Child[] | null>

interface OpenElement {
  name: string
  /** Null if it is unknown. */
  child: Child | null
  /** The children of the element that holds it. */
  outer: Fields
}

// prettier-ignore
const noFields = (): Fields => ({
  channel: null, item: null, language: null, title: null, link: null, id: null, summary: null,
  media: null, mediaDescription: null, mediaCredit: null, source: null, date: null, category: null
})

/**
 * Collects the known children of an item or a channel. What an element holds moves into it when it closes, so a picture's
 * title never passes for the item's. An element that is never closed ends at the next tag and hides nothing.
 */
export class Children {
  /** Those of the innermost open element. */
  private fields = noFields()
  private readonly open: OpenElement[] = []
  private unended: Child | null = null

  add(tag: TagScanner): void {
    const { name, kind, meaning } = tag
    if (this.unended) this.stopAt(tag)
    if (kind === 'close') return this.close(name, tag.start)
    const child = meaning ? { inner: null, meaning, nameEnd: tag.nameEnd, tagEnd: tag.tagEnd, contentEnd: tag.contentEnd } : null
    if (child) this.keep(child)
    if (kind === 'leaf') return
    this.unended = child
    if (this.open.length === MAX_DEPTH) return
    this.open.push({ name, child, outer: this.fields })
    this.fields = noFields()
  }

  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void {
    if (this.unended) this.unended.contentEnd = tag.start
    this.unended = null
  }

  /** Elements that are still open count as never closed. */
  soFar(): Fields {
    while (this.open.length > 0) this.dropUnclosed()
    return this.fields
  }

  /** Returns the children so far, and starts anew. */
  take(): Fields {
    const fields = this.soFar()
    this.fields = noFields()
    return fields
  }

  private keep(child: Child): void {
    const { field, rank } = child.meaning
    const alike = this.fields[field]
    if (!alike) this.fields[field] = [child]
    else if (alike.length < MAX_ALIKE) alike.splice(alike.findLastIndex(({ meaning }) => meaning.rank <= rank) + 1, 0, child)
  }

  private close(name: string, contentEnd: number): void {
    const depth = this.open.findLastIndex((element) => element.name === name)
    if (depth < 0) return
    while (this.open.length > depth + 1) this.dropUnclosed()
    const { child, outer } = this.open.pop()!
    if (child) Object.assign(child, { contentEnd, inner: this.fields })
    this.fields = outer
  }

  /** Gives the innermost open element's children to the element that holds it. */
  private dropUnclosed(): void {
    const inner = Object.values(this.fields).flatMap((alike) => alike ?? [])
    this.fields = this.open.pop()!.outer
    for (const child of inner) this.keep(child)
  }
}
