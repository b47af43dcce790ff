import { endOfMatch } from '../patterns'
import type { Attributes, TagSpan } from './attributes'
import { CDATA_END, CDATA_START } from './values'
import { USUAL_VOCABULARY, withPrefixes, type Meaning } from './vocabulary'

const LONGEST_NAME = 64
const NAME = new RegExp(`[^\\0- /<=>]{0,${LONGEST_NAME}}`, 'y')
const QUOTED_OR_END = /"[^"]*"|'[^']*'|>/g

/** Its fields describe the latest tag. */
export interface TagScanner extends TagSpan {
  /** A leaf is a whole element with no element inside, as most are. */
  kind: 'open' | 'close' | 'leaf' | 'other'
  /** In lower case. */
  name: string
  /** Undefined for an element that is not read. */
  meaning: Meaning | undefined
  start: number
  /** Where a leaf's content ends. */
  contentEnd: number
  /** False at the end of the document. */
  next(): boolean
  /** From here on, knows the prefixes that these attributes declare. */
  learnPrefixes(attributes: Attributes): void
}

/** Steps from one "<" to the next. It only ever moves forward, so its time is in line with the document's length. */
export function createTagScanner(text: string): TagScanner {
  const size = text.length
  const tag: TagScanner = {
    kind: 'other',
    name: '',
    meaning: undefined,
    start: 0,
    nameEnd: 0,
    tagEnd: 0,
    contentEnd: 0,
    next,
    learnPrefixes
  }
  let vocabulary = USUAL_VOCABULARY
  let nextLess = placeOf('<', 0)
  let nextGreater = -1

  /** The document's length if there is none. */
  function placeOf(character: string, from: number): number {
    const index = text[from] === character ? from : text.indexOf(character, from)
    return index < 0 ? size : index
  }

  function learnPrefixes(attributes: Attributes): void {
    vocabulary = withPrefixes(vocabulary, attributes)
  }

  function next(): boolean {
    const start = nextLess
    if (start + 1 >= size) return false
    if (nextGreater < start) nextGreater = placeOf('>', start)
    const first = text[start + 1]
    const nameStart = first === '/' ? start + 2 : start + 1
    const endsSoon = nextGreater < size && nextGreater - nameStart <= LONGEST_NAME
    const meaning = endsSoon && vocabulary.get(text.slice(nameStart, nextGreater))
    tag.start = start
    tag.kind = meaning ? readBareTag(first, nameStart, meaning) : readTag(first, nameStart)
    return true
  }

  /** Most tags are a known name and nothing else, and need not be taken apart. */
  function readBareTag(first: string, nameStart: number, meaning: Meaning): TagScanner['kind'] {
    tag.name = meaning.name
    tag.meaning = meaning
    tag.nameEnd = nextGreater
    tag.tagEnd = tag.contentEnd = nextGreater + 1
    nextLess = placeOf('<', nextGreater + 1)
    if (first === '/') return 'close'
    return takeClosingTag(first, nextGreater - nameStart) ? 'leaf' : 'open'
  }

  function readTag(first: string, nameStart: number): TagScanner['kind'] {
    if (first === '!') {
      passSection()
      return 'other'
    }
    const nameEnd = endOfMatch(NAME, text, nameStart)
    nextLess = placeOf('<', nameEnd)
    const last = nameEnd === nextGreater ? nameEnd : endOfAttributes(nameEnd)
    if (last >= nextLess) return 'other'
    tag.name = text.slice(nameStart, nameEnd).toLowerCase()
    tag.meaning = vocabulary.get(tag.name)
    tag.nameEnd = nameEnd
    tag.tagEnd = tag.contentEnd = last + 1
    if (first === '/') return 'close'
    return text[last - 1] === '/' || takeClosingTag(first, nameEnd - nameStart) ? 'leaf' : 'open'
  }

  /** Moves past a CDATA section, a comment or a declaration. */
  function passSection(): void {
    const closer = text.startsWith(CDATA_START, nextLess) ? CDATA_END : text.startsWith('--', nextLess + 2) ? '-->' : '!'
    const end = text.indexOf(closer, nextLess)
    nextLess = end < 0 ? size : placeOf('<', end + closer.length)
  }

  /** The next tag is taken for this element's own if it closes a name of the same length and first letter. */
  function takeClosingTag(first: string, nameLength: number): boolean {
    if (text[nextLess + 1] === '!') passSection()
    const last = nextLess + 2 + nameLength
    if (text[nextLess + 1] !== '/' || text[nextLess + 2] !== first || text[last] !== '>') return false
    tag.contentEnd = nextLess
    nextLess = placeOf('<', last + 1)
    return true
  }

  function endOfAttributes(from: number): number {
    const before = text[nextGreater - 1]
    if (before === '"' || before === '/' || before === "'" || nextGreater >= nextLess) return nextGreater
    // This ">" may be inside a quoted value.
    const rest = text.slice(from, nextLess)
    QUOTED_OR_END.lastIndex = 0
    for (let match; (match = QUOTED_OR_END.exec(rest));) if (match[0] === '>') return from + match.index
    return nextGreater
  }

  return tag
}
