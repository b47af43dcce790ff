import { endOfMatch } from '../patterns'
import type { Attributes } from './attributes'
import { CDATA_END, CDATA_START } from './values'
import { USUAL_VOCABULARY, withPrefixes, type Meaning } from './vocabulary'

const LONGEST_NAME = 64
const NAME = new RegExp(`[^\\0- /<=>]{0,${LONGEST_NAME}}`, 'y')
const QUOTED_OR_END = /"[^"]*"|'[^']*'|>/g

/** Steps from one "<" to the next. It only ever moves forward, so its time is in line with the document's length. */
export class TagScanner {
  /** A leaf is a whole element with no element inside, as most are. */
  kind: 'open' | 'close' | 'leaf' | 'other' = 'other'
  /** In lower case. */
  name = ''
  /** Undefined for an element that is not read. */
  meaning: Meaning | undefined
  /** Where the tag starts, where its name ends, where it ends and, in a leaf, where the content does. */
  start = 0
  nameEnd = 0
  tagEnd = 0
  contentEnd = 0
  private readonly size: number
  /** Where the next "<" and the next ">" are. */
  private following: number
  private greater = -1
  private vocabulary = USUAL_VOCABULARY

  constructor(private readonly text: string) {
    this.size = text.length
    this.following = this.placeOf('<', 0)
  }

  /** False at the end of the document. */
  next(): boolean {
    const { text, size, following: start } = this
    if (start + 1 >= size) return false
    this.start = start
    const first = text[start + 1]
    if (first === '!') return this.skipTo(this.afterSection(start))
    if (this.greater < start) this.greater = this.placeOf('>', start)
    const closes = first === '/'
    const nameEnd = this.readName(closes ? start + 2 : start + 1)
    const isBare = nameEnd === this.greater
    const following = (this.following = this.placeOf('<', isBare ? nameEnd + 1 : nameEnd))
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

  /** Most tags are a known name and nothing else, so that is tried first. */
  private readName(start: number): number {
    const { text, greater } = this
    if (greater - start > LONGEST_NAME || !this.takeName(start, greater)) this.takeName(start, endOfMatch(NAME, text, start))
    return this.nameEnd
  }

  /** True if the vocabulary knows it. */
  private takeName(start: number, end: number): boolean {
    this.name = this.text.slice(start, end).toLowerCase()
    this.nameEnd = end
    this.meaning = this.vocabulary.get(this.name)
    return this.meaning !== undefined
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
    return end < 0 ? this.size : this.placeOf('<', end + closer.length)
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
    this.following = this.placeOf('<', last + 1)
    return true
  }

  /** The document's length if there is none. */
  private placeOf(character: string, from: number): number {
    const index = this.text[from] === character ? from : this.text.indexOf(character, from)
    return index < 0 ? this.size : index
  }

  private endOfAttributes(from: number): number {
    const { text } = this
    const before = text[this.greater - 1]
    if (before === '"' || before === '/' || before === "'" || this.greater >= this.following) return this.greater
    // This ">" may be inside a quoted value.
    const rest = text.slice(from, this.following)
    QUOTED_OR_END.lastIndex = 0
    for (let match; (match = QUOTED_OR_END.exec(rest));) if (match[0] === '>') return from + match.index
    return this.greater
  }
}
