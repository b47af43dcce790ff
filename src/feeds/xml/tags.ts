import type { Attributes } from './attributes'
import { CDATA_END, startsCdata } from './characters'
import { TagNames, type TagName } from './tagNames'
import { USUAL_VOCABULARY, withPrefixes } from './vocabulary'

const QUOTED_OR_END = /"[^"]*"|'[^']*'|>/g

/** Steps from one "<" to the next. It only ever moves forward, so its time is in line with the document's length. */
export class TagScanner {
  /** A leaf is a whole element with no element inside, as most are. */
  kind: 'open' | 'close' | 'leaf' | 'other' = 'other'
  name: TagName
  /** Where the tag starts, where its name ends, where it ends and, in a leaf, where the content does. */
  start = 0
  nameEnd = 0
  tagEnd = 0
  contentEnd = 0
  private following: number
  private greater = -1
  private names: TagNames

  constructor(private readonly text: string) {
    this.names = new TagNames(text, USUAL_VOCABULARY)
    this.name = this.names.none
    this.following = this.nextLess(0)
  }

  /** False at the end of the document. */
  next(): boolean {
    const { text, following: start } = this
    if (start + 1 >= text.length) return false
    this.start = start
    this.kind = 'other'
    const first = text[start + 1]
    if (first === '!') {
      this.following = this.afterSection(start)
      return true
    }
    const nameStart = first === '/' ? start + 2 : start + 1
    const name = (this.name = this.names.read(nameStart, first === '/', this.name))
    const nameEnd = nameStart + name.written.length
    const bare = name.followedBy === '>'
    this.following = this.nextLess(bare ? nameEnd + 1 : nameEnd)
    const last = bare ? nameEnd : this.endOfAttributes(nameEnd)
    if (last >= this.following) return true
    this.nameEnd = nameEnd
    this.tagEnd = this.contentEnd = last + 1
    if (first === '/') this.kind = 'close'
    else this.kind = (!bare && text[last - 1] === '/') || this.takeClosingTag(first, nameEnd - nameStart) ? 'leaf' : 'open'
    return true
  }

  /** From here on, knows the prefixes that these attributes declare. */
  learnPrefixes(attributes: Attributes): void {
    const vocabulary = withPrefixes(this.names.vocabulary, attributes)
    if (vocabulary === this.names.vocabulary) return
    this.names = new TagNames(this.text, vocabulary)
    this.name = this.names.none
  }

  /** The next "<" after a CDATA section, a comment or a declaration. */
  private afterSection(start: number): number {
    const { text } = this
    const closer = startsCdata(text, start) ? CDATA_END : text.startsWith('--', start + 2) ? '-->' : '!'
    const end = text.indexOf(closer, start)
    return end < 0 ? text.length : this.nextLess(end + closer.length)
  }

  /** The next tag is taken for this element's own if it closes a name of the same length and first letter. */
  private takeClosingTag(firstLetter: string, length: number): boolean {
    const { text } = this
    let at = this.following
    if (at + 1 < text.length && text[at + 1] === '!') at = this.following = this.afterSection(at)
    const last = at + 2 + length
    if (last >= text.length || text[at + 1] !== '/' || text[at + 2] !== firstLetter || text[last] !== '>') return false
    this.contentEnd = at
    this.following = this.nextLess(last + 1)
    return true
  }

  private nextLess(from: number): number {
    const { text } = this
    if (from < text.length && text[from] === '<') return from
    const index = text.indexOf('<', from)
    return index < 0 ? text.length : index
  }

  private endOfAttributes(from: number): number {
    const { text } = this
    if (this.greater < from) {
      const index = text.indexOf('>', from)
      this.greater = index < 0 ? text.length : index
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
