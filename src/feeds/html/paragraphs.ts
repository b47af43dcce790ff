import { anythingBut, endOfMatch } from '../patterns'
import { CDATA_END, CDATA_START, MAX_READ } from '../xml/values'
import { entityAt, type Entity } from './entities'
import { MarkupReader, type Role } from './markup'

/** Text that needs no change, but for doubled spaces: all but controls, unusual spaces, "&", "<" and "]". */
const PLAIN = /[\^-~ -%'-;=-\\\xa1-\u2027\u202a-\uffff]/.source
/** About as much as a summary takes. */
const PLAIN_RUN = new RegExp(`${PLAIN}{1,340}`, 'y')
const NOT_ALL_PLAIN = anythingBut(`${PLAIN}*`)
const SPACES = /\s+/y
const LINE_END = /[\n\r]/
const BARE_LESS: Entity = { length: 1, text: '<' }
const AMPERSAND = 38
const LESS = 60
const CLOSING_BRACKET = 93

const isSpace = (code: number): boolean => code === 32 || (code >= 9 && code <= 13) || code === 0xa0 || code === 0x2028 || code === 0x2029
const isBlank = (code: number): boolean => code <= 32 || (code >= 0x7f && (code < 0xa0 || isSpace(code)))

/** Whether the content is already one tidy line of plain text, as most titles are. */
export const isPlainLine = (content: string): boolean => !NOT_ALL_PLAIN.test(content) && !content.includes('  ')

/** The words from this place on that have single spaces between them. */
function wordsAt(content: string, at: number): string {
  PLAIN_RUN.lastIndex = at
  const run = PLAIN_RUN.exec(content)![0]
  const gap = run.indexOf('  ')
  return gap >= 0 ? run.slice(0, gap) : run[run.length - 1] === ' ' ? run.slice(0, -1) : run
}

export interface Link {
  /** Its place in the paragraph's text. */
  start: number
  end: number
  /** The opening tag, as written. */
  tag: string
}

/** The text between two block tags or line breaks, with what its markup says about it. Places are in `text`. */
export interface Paragraph {
  text: string
  /** The text's length, which is quicker to read here than from a string. */
  length: number
  /** False if reading stopped at the length that was asked for. */
  whole: boolean
  /** Only a `<br>` parts it from the text before. */
  afterLineBreak: boolean
  afterPicture: boolean
  inFigure: boolean
  links: Link[]
  /** Where the first tag or new line falls, or 0. */
  firstBreak: number
  /** Where the source's lines end. */
  lineEnds: number[]
  /** Where the last inline element other than a link opens, or -1. */
  lastElement: number
  /** Where the last `<time>` opens and closes, or -1. */
  timeStart: number
  timeEnd: number
}

/**
 * Turns a field's content into plain text a paragraph at a time, since many feeds carry whole articles and only the start is wanted.
 * Its own fields describe the latest paragraph, because making an object for each is slow on Hermes.
 */
export class ParagraphReader implements Paragraph {
  text = ''
  length = 0
  whole = false
  afterLineBreak = false
  afterPicture = false
  inFigure = false
  links: Link[] = []
  firstBreak = 0
  lineEnds: number[] = []
  lastElement = -1
  timeStart = -1
  timeEnd = -1
  private readonly markup = new MarkupReader()
  private content = ''
  private size = 0
  private literal = false
  private at = 0
  private spaced = false
  private openLink: Link | null = null
  /** The role of the tag that ended the latest paragraph. */
  private endedBy: Role = 'block'

  /** A `literal` content keeps what looks like tags. */
  open(content: string, literal: boolean): void {
    const size = content.length
    this.size = size > MAX_READ ? MAX_READ : size
    this.content = size > MAX_READ ? content.slice(0, MAX_READ) : content
    this.markup.open(this.content)
    this.literal = literal
    this.at = 0
    this.inFigure = false
    this.openLink = null
    this.endedBy = 'block'
  }

  /** Reads the next paragraph until it is longer than `length`. False if there is none. */
  next(length: number): boolean {
    if (this.at >= this.size) return false
    this.text = ''
    this.whole = this.afterPicture = false
    this.afterLineBreak = this.endedBy === 'lineBreak'
    this.length = this.firstBreak = 0
    this.lastElement = this.timeStart = this.timeEnd = -1
    if (this.endedBy === 'figure') this.inFigure = !this.markup.closing
    if (this.links.length > 0) this.links = []
    if (this.lineEnds.length > 0) this.lineEnds = []
    if (this.openLink) this.openLink = { start: 0, end: 0, tag: this.openLink.tag }
    this.readUpTo(length)
    return this.length > 0
  }

  /** Reads on in a paragraph that is not yet whole. */
  readUpTo(length: number): void {
    const { content, size, markup } = this
    let { at, spaced, text } = this
    let written = this.length
    let ended = false
    for (let end = 0; at < size && written <= length && !ended; at = end) {
      const code = content.charCodeAt(at)
      let piece = ''
      end = at + 1
      if (code === LESS && content.startsWith(CDATA_START, at)) end = at + CDATA_START.length
      else if (code === LESS || code === AMPERSAND) {
        const entity = code === LESS ? BARE_LESS : entityAt(content, at)
        end = at + entity.length
        if (entity.text === '<' && !this.literal && markup.read(at, end)) {
          const { role } = markup
          end = markup.end
          spaced ||= role === 'space' || role === 'picture'
          ended = this.takeTag(at, written)
          continue
        }
        piece = entity.text
        if (isBlank(piece.charCodeAt(0))) {
          spaced ||= isSpace(piece.charCodeAt(0))
          if (piece === '\n') this.takeLineEnd(written)
          continue
        }
      } else if (code === CLOSING_BRACKET) {
        if (content.startsWith(CDATA_END, at)) end = at + CDATA_END.length
        else piece = ']'
      } else if (isBlank(code)) {
        if (!isSpace(code)) continue
        spaced = true
        if (end < size && isSpace(content.charCodeAt(end))) end = endOfMatch(SPACES, content, at)
        if (LINE_END.test(content.slice(at, end))) this.takeLineEnd(written)
      } else {
        piece = wordsAt(content, at)
        end = at + piece.length
      }
      if (!piece) continue
      text = !written ? piece : spaced ? text + ' ' + piece : text + piece
      written = text.length
      spaced = false
      const link = this.openLink
      if (!link) continue
      if (!link.end) this.links.push(link)
      link.end = written
    }
    this.at = at
    this.spaced = spaced
    this.text = text
    this.length = written
    this.whole = ended || at >= size
  }

  private takeLineEnd(place: number): void {
    this.firstBreak ||= place
    if (place > 0 && !this.lineEnds.includes(place)) this.lineEnds.push(place)
  }

  /** Notes the tag that starts at `start` in the content and falls at `place` in the text. True if it ends the paragraph. */
  private takeTag(start: number, place: number): boolean {
    const { role, closing, end } = this.markup
    if (place > 0 && (role === 'block' || role === 'lineBreak' || role === 'figure')) {
      this.endedBy = role
      return true
    }
    this.firstBreak ||= place
    if (role === 'block') this.afterLineBreak = false
    else if (role === 'link') this.openLink = closing ? null : { start: place, end: 0, tag: this.content.slice(start, end) }
    else if (role === 'figure') this.inFigure = !closing
    else if (role === 'picture') this.afterPicture ||= place === 0
    else if (role === 'inline' && !closing) this.lastElement = place
    else if (role === 'time') this[closing ? 'timeEnd' : 'timeStart'] = place
    return false
  }
}
