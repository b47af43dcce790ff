import { APOSTROPHE, BANG, GREATER, LESS, QUOTE, SLASH, SPACE, startsCdata } from './characters'

const LOWER_CASE_BIT = 32
const LONGEST_NAME = 64
const QUOTED_OR_END = /"[^"]*"|'[^']*'|>/g

const mix = (key: number, code: number): number => (key * 37 + (code | LOWER_CASE_BIT)) & 0x3fffffff

/** Tags are told apart by a number made from their name, whatever its case, so that scanning makes no strings. */
export function keyOf(name: string): number {
  let key = 0
  for (let index = 0; index < name.length; index++) key = mix(key, name.charCodeAt(index))
  return key
}

/** Steps from one "<" to the next. It only ever moves forward, so no document can make it slow. */
export class TagScanner {
  /** A leaf is a whole element with no element inside, as most are. */
  kind: 'open' | 'close' | 'leaf' | 'other' = 'other'
  key = 0
  /** Where the tag starts, where its name ends, where it ends and, in a leaf, where the content does. */
  start = 0
  nameEnd = 0
  tagEnd = 0
  contentEnd = 0
  private following: number
  private greater = -1

  constructor(private readonly text: string) {
    this.following = this.nextLess(0)
  }

  /** False at the end of the document. */
  next(): boolean {
    const { text, following: start } = this
    if (start >= text.length) return false
    this.start = start
    this.kind = 'other'
    const first = text.charCodeAt(start + 1)
    if (first === BANG) {
      this.skipSection()
      return true
    }
    let at = first === SLASH ? start + 2 : start + 1
    const limit = Math.min(at + LONGEST_NAME, text.length)
    let key = 0
    let code = 0
    for (; at < limit; at++) {
      code = text.charCodeAt(at)
      if (code <= GREATER && (code <= SPACE || code >= LESS || code === SLASH)) break
      key = mix(key, code)
    }
    this.following = this.nextLess(code === GREATER ? at + 1 : at)
    const last = code === GREATER ? at : this.endOfAttributes(at)
    if (last >= this.following) return true
    this.key = key
    this.nameEnd = at
    this.tagEnd = this.contentEnd = last + 1
    if (first === SLASH) this.kind = 'close'
    else this.kind = (last > at && text.charCodeAt(last - 1) === SLASH) || this.takeClosingTag(first) ? 'leaf' : 'open'
    return true
  }

  /** Passes a CDATA section, a comment or a declaration. */
  private skipSection(): void {
    const { text, following } = this
    const closer = startsCdata(text, following) ? ']]>' : text.startsWith('--', following + 2) ? '-->' : '!'
    this.following = this.nextLess(this.find(closer, following) + closer.length)
  }

  /** The next tag is taken for this element's own if it closes a name of the same length and first letter. */
  private takeClosingTag(firstLetter: number): boolean {
    const { text } = this
    if (text.charCodeAt(this.following + 1) === BANG) this.skipSection()
    const at = this.following
    const last = at + 1 + this.nameEnd - this.start
    if (text.charCodeAt(at + 1) !== SLASH || text.charCodeAt(at + 2) !== firstLetter || text.charCodeAt(last) !== GREATER) return false
    this.contentEnd = at
    this.following = this.nextLess(last + 1)
    return true
  }

  private nextLess(from: number): number {
    return from < this.text.length && this.text.charCodeAt(from) === LESS ? from : this.find('<', from)
  }

  private find(mark: string, from: number): number {
    const index = this.text.indexOf(mark, from)
    return index < 0 ? this.text.length : index
  }

  private endOfAttributes(from: number): number {
    if (this.greater < from) this.greater = this.find('>', from)
    const before = this.text.charCodeAt(this.greater - 1)
    if (before === QUOTE || before === SLASH || before === APOSTROPHE || this.greater >= this.following) return this.greater
    // This ">" may be inside a quoted value.
    const rest = this.text.slice(from, this.following)
    QUOTED_OR_END.lastIndex = 0
    for (let match; (match = QUOTED_OR_END.exec(rest));) if (match[0] === '>') return from + match.index
    return this.greater
  }
}
