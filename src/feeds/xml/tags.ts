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
  private readonly size: number
  private following: number
  private greater = -1
  private names: TagNames

  constructor(private readonly text: string) {
    this.size = text.length
    this.names = new TagNames(text, USUAL_VOCABULARY)
    this.name = this.names.none
    this.following = this.nextLess(0)
  }

  /** False at the end of the document. */
  next(): boolean {
    const { text, size, following: start } = this
    if (start + 1 >= size) return false
    this.start = start
    const name = this.names.read(start + 1, this.name)
    if (!name) return this.skipTo(this.afterSection(start))
    this.name = name
    const { isBare } = name
    const nameEnd = start + name.written.length
    const less = text.indexOf('<', nameEnd)
    const following = (this.following = less < 0 ? size : less)
    const last = isBare ? nameEnd : this.endOfAttributes(nameEnd)
    if (last >= following) return this.skipTo(following)
    this.nameEnd = nameEnd
    this.tagEnd = this.contentEnd = last + 1
    this.kind = name.closes ? 'close' : (!isBare && text[last - 1] === '/') || this.takeClosingTag(name) ? 'leaf' : 'open'
    return true
  }

  /** From here on, knows the prefixes that these attributes declare. */
  learnPrefixes(attributes: Attributes): void {
    const vocabulary = withPrefixes(this.names.vocabulary, attributes)
    if (vocabulary === this.names.vocabulary) return
    this.names = new TagNames(this.text, vocabulary)
    this.name = this.names.none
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
    const closer = startsCdata(text, start) ? CDATA_END : text.startsWith('--', start + 2) ? '-->' : '!'
    const end = text.indexOf(closer, start)
    return end < 0 ? this.size : this.nextLess(end + closer.length)
  }

  /** The next tag is taken for this element's own if it closes a name of the same length and first letter. */
  private takeClosingTag({ first, written }: TagName): boolean {
    const { text, size } = this
    let at = this.following
    if (at + 1 >= size) return false
    let mark = text[at + 1]
    if (mark === '!') {
      at = this.following = this.afterSection(at)
      mark = text.charAt(at + 1)
    }
    const last = at + 1 + written.length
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
