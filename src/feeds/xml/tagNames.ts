import { mix } from './characters'
import { ExpectedText } from './strings'
import type { Meaning, Vocabulary } from './vocabulary'

const LONGEST_NAME = 64
const MAX_REMEMBERED = 500
const WITH_ATTRIBUTES = 1 << 29
const SPACE = 32
const SLASH = 47
const LESS = 60
const GREATER = 62

/** How a tag starts, with all that follows from that, so that it is worked out once for a document. */
export interface TagName {
  key: number
  meaning: Meaning | undefined
  closes: boolean
  /** Whether ">" comes straight after the name. */
  isBare: boolean
  /** From after the "<" up to and with the character after the name, such as "title>", "/item>" or "guid ". */
  written: ExpectedText
  /** Its first and last characters. */
  first: string
  last: string
  /** The name that came after this one last time. */
  next: TagName | null
}

/** Reads the names of one document's tags. */
export class TagNames {
  /** Stands for the name before the first. */
  readonly none: TagName = {
    key: 0,
    meaning: undefined,
    closes: false,
    isBare: false,
    written: new ExpectedText(''),
    first: '',
    last: '',
    next: null
  }
  private readonly seen = new Map<number, TagName>()
  private created = 0

  constructor(
    private readonly text: string,
    readonly vocabulary: Vocabulary
  ) {}

  /**
   * Null if "!" comes first. Items repeat their tags in one order, and checking the name that followed `previous` last time is
   * quicker than reading one.
   */
  read(start: number, previous: TagName): TagName | null {
    const { text } = this
    const guess = previous.next
    if (guess && guess.written.isAt(text, start)) return guess
    if (text[start] === '!') return null
    const name = this.readInFull(start)
    // Past the limit, guesses would chain every name of a hostile document together in memory.
    if (this.created <= MAX_REMEMBERED) previous.next = name
    return name
  }

  private readInFull(start: number): TagName {
    const { text, seen } = this
    const first = text[start]
    const closes = first === '/'
    let end = closes ? start + 1 : start
    const limit = Math.min(end + LONGEST_NAME, text.length)
    let key = 0
    for (; end < limit; end++) {
      const code = text.charCodeAt(end)
      if (code <= GREATER && (code <= SPACE || code >= LESS || code === SLASH)) break
      key = mix(key, code)
    }
    const length = Math.min(end + 1, text.length) - start
    const last = text.charAt(end)
    // Tags that close, open and open with attributes are remembered apart, since feeds mix them.
    const id = closes ? ~key : last === '>' ? key : key ^ WITH_ATTRIBUTES
    const known = seen.get(id)
    if (known && known.key === key && known.written.length === length && known.first === first && known.last === last) return known
    const written = new ExpectedText(text.slice(start, start + length))
    const name: TagName = { key, meaning: this.vocabulary.get(key), closes, isBare: last === '>', written, first, last, next: null }
    if (++this.created <= MAX_REMEMBERED) seen.set(id, name)
    return name
  }
}
