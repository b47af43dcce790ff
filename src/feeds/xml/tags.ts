import type { Attributes } from './attributes'
import { withLetter } from './nameKeys'
import { CDATA_END, CDATA_START } from './values'
import { USUAL_VOCABULARY, withPrefixes, type Meaning } from './vocabulary'

const LONGEST_NAME = 64
const SPACE = 32
const SLASH = 47
const LESS = 60
const GREATER = 62
const QUOTED_OR_END = /"[^"]*"|'[^']*'|>/g

/** Steps from one "<" to the next. It only ever moves forward, so its time is in line with the document's length. */
export class TagScanner {
  /** A leaf is a whole element with no element inside, as most are. */
  kind: 'open' | 'close' | 'leaf' | 'other' = 'other'
  key = 0
  /** Undefined for an element that is not read. */
  meaning: Meaning | undefined
  /** Where the tag starts, where its name ends, where it ends and, in a leaf, where the content does. */
  start = 0
  nameEnd = 0
  tagEnd = 0
  contentEnd = 0
  private readonly size: number
  private following: number
  private greater = -1
  private vocabulary = USUAL_VOCABULARY

  constructor(private readonly text: string) {
    this.size = text.length
    this.following = this.nextLess(0)
  }

  /** False at the end of the document. */
  next(): boolean {
    const { text, size, following: start } = this
    if (start + 1 >= size) return false
    this.start = start
    const first = text[start + 1]
    if (first === '!') return this.skipTo(this.afterSection(start))
    const closes = first === '/'
    const nameEnd = this.readName(closes ? start + 2 : start + 1)
    const less = text.indexOf('<', nameEnd)
    const following = (this.following = less < 0 ? size : less)
    const isBare = text[nameEnd] === '>'
    const last = isBare ? nameEnd : this.endOfAttributes(nameEnd)
    if (last >= following) return this.skipTo(following)
    this.tagEnd = this.contentEnd = last + 1
    if (closes) this.kind = 'close'
    else if (!isBare && text[last - 1] === '/') this.kind = 'leaf'
    else this.kind = this.takeClosingTag(first, nameEnd - start - 1) ? 'leaf' : 'open'
    return true
  }

  /** From here on, knows the prefixes that these attributes declare. */
  learnPrefixes(attributes: Attributes): void {
    this.vocabulary = withPrefixes(this.vocabulary, attributes)
  }

  private readName(start: number): number {
    const { text, size } = this
    const limit = start + LONGEST_NAME < size ? start + LONGEST_NAME : size
    let key = 0
    let end = start
    for (; end < limit; end++) {
      const code = text.charCodeAt(end)
      if (code <= GREATER && (code <= SPACE || code >= LESS || code === SLASH)) break
      key = withLetter(key, code)
    }
    this.key = key
    this.meaning = this.vocabulary.get(key)
    return (this.nameEnd = end)
  }

  /** Passes over what is no tag. */
  private skipTo(following: number): true {
    this.kind = 'other'
    this.following = following
    return true
  }

  /** The next "<" after a CDATA section, a comment or a declaration. */
  private afterSection(start: number): number {
    const { text } = this
    const closer = text.startsWith(CDATA_START, start) ? CDATA_END : text.startsWith('--', start + 2) ? '-->' : '!'
    const end = text.indexOf(closer, start)
    return end < 0 ? this.size : this.nextLess(end + closer.length)
  }

  /** The next tag is taken for this element's own if it closes a name of the same length and first letter. */
  private takeClosingTag(first: string, nameLength: number): boolean {
    const { text, size } = this
    let at = this.following
    if (at + 1 >= size) return false
    let mark = text[at + 1]
    if (mark === '!') {
      at = this.following = this.afterSection(at)
      mark = text.charAt(at + 1)
    }
    const last = at + 2 + nameLength
    if (mark !== '/' || last >= size || text[at + 2] !== first || text[last] !== '>') return false
    this.contentEnd = at
    this.following = this.nextLess(last + 1)
    return true
  }

  private nextLess(from: number): number {
    const { text, size } = this
    if (from < size && text[from] === '<') return from
    const index = text.indexOf('<', from)
    return index < 0 ? size : index
  }

  private endOfAttributes(from: number): number {
    const { text } = this
    if (this.greater < from) {
      const index = text.indexOf('>', from)
      this.greater = index < 0 ? this.size : index
    }
    const before = text[this.greater - 1]
    if (before === '"' || before === '/' || before === "'" || this.greater >= this.following) return this.greater
    // This ">" may be inside a quoted value.
    const rest = text.slice(from, this.following)
    QUOTED_OR_END.lastIndex = 0
    for (let match; (match = QUOTED_OR_END.exec(rest));) if (match[0] === '>') return from + match.index
    return this.greater
  }
}
