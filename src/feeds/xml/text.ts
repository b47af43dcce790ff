import { decode, decodeEntity } from 'html-entities'
import { AMPERSAND, CLOSING_BRACKET, GREATER, LESS, startsCdata } from './characters'
import { markupAt } from './markup'

const MAX_READ = 64_000
/** A cut falls between words unless that would lose more than this. */
const LONGEST_WORD = 40
const SHORTEST_SLICE = 13

const CDATA_START = '<![CDATA['
const CDATA_END = ']]>'
const CDATA_MARKS = /<!\[CDATA\[|\]\]>/g
/** Words with single spaces between them, and no more of them than a summary takes. */
const WORDS = /[^\0- &<\]\x7f-\xa0\u2028\u2029]+(?: [^\0- &<\]\x7f-\xa0\u2028\u2029]+){0,55}/y
const SPACES = /\s+/y
/** Many feeds escape their entities a second time. */
const ENTITY = /&(?:amp;|#0?38;)?(#?\w{1,32};)?/y

const isSpace = (code: number): boolean => code === 32 || (code >= 9 && code <= 13) || code === 0xa0 || code === 0x2028 || code === 0x2029
const isBlank = (code: number): boolean => code <= 32 || (code >= 0x7f && (code < 0xa0 || isSpace(code)))

/** V8 makes a slice point into its parent, so one kept headline would hold its whole feed in memory. This trims and copies. */
export const detach = (text: string): string => (text.length < SHORTEST_SLICE ? text : `${text} `).trim()

function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text
  const space = text.lastIndexOf(' ', limit - 1)
  const splitsPair = text.codePointAt(limit - 2)! > 0xffff
  return `${text.slice(0, space > limit - LONGEST_WORD ? space : limit - (splitsPair ? 2 : 1))}…`
}

function endOfMatch(pattern: RegExp, xml: string, at: number): number {
  pattern.lastIndex = at
  pattern.test(xml)
  return pattern.lastIndex
}

/**
 * An element's content as one line of plain text of at most `limit` characters. A `literal` one keeps what looks like tags.
 * It is read in one pass that stops at the limit, since many feeds carry whole articles.
 */
export function plainText(content: string, limit: number, literal = false): string {
  const xml = content.length > MAX_READ ? content.slice(0, MAX_READ) : content
  let closesTags: Record<string, boolean> | undefined
  let text = ''
  let spaced = false
  for (let at = 0, end = 0; at < xml.length && text.length <= limit; at = end) {
    const code = xml.charCodeAt(at)
    let piece = ''
    end = at + 1
    if (isBlank(code)) {
      if (!isSpace(code)) continue
      spaced = true
      if (end < xml.length && isSpace(xml.charCodeAt(end))) end = endOfMatch(SPACES, xml, at)
    } else if (code === CLOSING_BRACKET) {
      if (end + 1 < xml.length && xml.charCodeAt(end) === CLOSING_BRACKET && xml.charCodeAt(end + 1) === GREATER)
        end = at + CDATA_END.length
      else piece = ']'
    } else if (code === LESS && startsCdata(xml, at)) end = at + CDATA_START.length
    else if (code === LESS || code === AMPERSAND) {
      const markup = !literal && markupAt(xml, at, (closesTags ??= {}))
      if (markup) {
        end = markup.end
        spaced ||= markup.separates
      } else if (code === LESS) piece = '<'
      else {
        ENTITY.lastIndex = at
        const name = ENTITY.exec(xml)![1]
        end = ENTITY.lastIndex
        piece = name ? decodeEntity(`&${name}`) : '&'
        if (isBlank(piece.charCodeAt(0))) {
          spaced ||= isSpace(piece.charCodeAt(0))
          continue
        }
      }
    } else {
      end = endOfMatch(WORDS, xml, at)
      piece = xml.slice(at, end)
    }
    if (!piece) continue
    text = spaced && text ? `${text} ${piece}` : text + piece
    spaced = false
  }
  return detach(shorten(text, limit))
}

/** An address, date or attribute: content that holds no markup. */
export function bareValue(content: string): string {
  let value = content.length > MAX_READ ? '' : content
  if (value.includes('<')) value = value.replace(CDATA_MARKS, '')
  // Strictly, or "&copy=1" in a link would become a sign.
  for (let round = 0; round < 2 && value.includes('&'); round++) value = decode(value, { scope: 'strict' })
  return value.trim()
}
