import { mix } from './characters'
import type { Meaning, Vocabulary } from './vocabulary'

const LONGEST_NAME = 64
/** V8 is slow to compare longer slices. */
const LONGEST_GUESS = 12
const MAX_REMEMBERED = 500
const SPACE = 32
const SLASH = 47
const LESS = 60
const GREATER = 62

export interface TagName {
  key: number
  meaning: Meaning | undefined
  written: string
  /** The character after it. */
  followedBy: string
  /** The name that came after this one last time. */
  next: TagName | null
}

/** Reads the names of one document's tags. */
export class TagNames {
  /** Stands for the name before the first. */
  readonly none: TagName = { key: 0, meaning: undefined, written: '', followedBy: '', next: null }
  private readonly seen = new Map<number, TagName>()

  constructor(
    private readonly text: string,
    readonly vocabulary: Vocabulary
  ) {}

  /** Items repeat their tags in one order, and checking the name that followed `previous` last time is quicker than reading one. */
  read(start: number, closes: boolean, previous: TagName): TagName {
    const { text } = this
    const guess = previous.next
    if (guess) {
      const end = start + guess.written.length
      if (end < text.length && text[end] === guess.followedBy && text.slice(start, end) === guess.written) return guess
    }
    const name = this.readInFull(start, closes)
    previous.next = name.written.length <= LONGEST_GUESS ? name : null
    return name
  }

  private readInFull(start: number, closes: boolean): TagName {
    const { text, seen } = this
    const limit = Math.min(start + LONGEST_NAME, text.length)
    let end = start
    let key = 0
    for (; end < limit; end++) {
      const code = text.charCodeAt(end)
      if (code <= GREATER && (code <= SPACE || code >= LESS || code === SLASH)) break
      key = mix(key, code)
    }
    // Opening and closing tags are remembered apart, since different names follow them.
    const id = closes ? -key : key
    const followedBy = text.charAt(end)
    const known = seen.get(id)
    if (known && known.followedBy === followedBy && known.written.length === end - start) return known
    const name: TagName = {
      key,
      meaning: this.vocabulary.get(key),
      written: text.slice(start, end),
      followedBy,
      next: null
    }
    if (seen.size < MAX_REMEMBERED) seen.set(id, name)
    return name
  }
}
