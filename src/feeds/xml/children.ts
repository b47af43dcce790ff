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

export interface Children {
  add(tag: TagScanner): void
  /** Ends an element that was left open, if this is the tag after it. */
  stopAt(tag: TagScanner): void
  /** Elements that are still open count as never closed. */
  soFar(): Fields
  /** Returns the children so far, and starts anew. */
  take(): Fields
}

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
export function createChildren(): Children {
  const open: OpenElement[] = []
  /** Those of the innermost open element. */
  let fields = noFields()
  let unended: Child | null = null

  function add(tag: TagScanner): void {
    const { name, kind, meaning } = tag
    if (unended) stopAt(tag)
    if (kind === 'close') return close(name, tag.start)
    const child = meaning ? { inner: null, meaning, nameEnd: tag.nameEnd, tagEnd: tag.tagEnd, contentEnd: tag.contentEnd } : null
    if (child) keep(child)
    if (kind === 'leaf') return
    unended = child
    if (open.length === MAX_DEPTH) return
    open.push({ name, child, outer: fields })
    fields = noFields()
  }

  function stopAt(tag: TagScanner): void {
    if (unended) unended.contentEnd = tag.start
    unended = null
  }

  function soFar(): Fields {
    while (open.length > 0) dropUnclosed()
    return fields
  }

  function take(): Fields {
    const taken = soFar()
    fields = noFields()
    return taken
  }

  function keep(child: Child): void {
    const { field, rank } = child.meaning
    const alike = fields[field]
    if (!alike) fields[field] = [child]
    else if (alike.length < MAX_ALIKE) alike.splice(alike.findLastIndex(({ meaning }) => meaning.rank <= rank) + 1, 0, child)
  }

  function close(name: string, contentEnd: number): void {
    const depth = open.findLastIndex((element) => element.name === name)
    if (depth < 0) return
    while (open.length > depth + 1) dropUnclosed()
    const { child, outer } = open.pop()!
    if (child) Object.assign(child, { contentEnd, inner: fields })
    fields = outer
  }

  /** Gives the innermost open element's children to the element that holds it. */
  function dropUnclosed(): void {
    const inner = Object.values(fields).flatMap((alike) => alike ?? [])
    fields = open.pop()!.outer
    for (const child of inner) keep(child)
  }

  return { add, stopAt, soFar, take }
}
