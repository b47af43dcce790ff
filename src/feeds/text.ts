import { decode } from 'html-entities'

const FIRST_WINDOW = 600
const LAST_WINDOW = 64_000
/** Room for an entity that the window's edge cut in half. */
const MARGIN = 40
const STRICT = { scope: 'strict' } as const

const CDATA_MARKS = /<!\[CDATA\[|\]\]>/g
// "<Interview>" and "<18s" are words of a headline. Real markup gives itself away by one of these.
const MARKUP_SIGN = /<(?:\/[a-z]|!--|(?:br|p|hr|img|style|script)[\s/>]|[a-z][\w:-]*\s+[\w:-]+=)/i
// Every form may also run to the end of the text, where the window cut it.
const MARKUP =
  /<(?:(script|style|figcaption)\b[^<]*(?:<(?!\/\1)[^<]*)*(?:<[^>]*>?)?|!--[^-]*(?:-(?!->)[^-]*)*(?:-->)?|[/!?]?([a-z][\w:-]*)(?![\w:-])[^<>=]*(?:=(?:"[^"]*"|'[^']*')?[^<>=]*)*(?:>|$))/gi
const INLINE_TAGS = new Set('a abbr b bdi bdo cite code em font i mark q s small span strong sub sup time u wbr'.split(' '))
const UNTIDY_SPACE = /[\s\0-\x1f\x7f-\x9f\u200b]{2,}|[^\S ]|[\0-\x1f\x7f-\x9f\u200b]/g

const unwrap = (xml: string): string => (xml.includes('<![') ? xml.replace(CDATA_MARKS, '') : xml)
const decodeEntities = (text: string): string => (text.includes('&') ? decode(text, STRICT) : text)

function withoutMarkup(text: string): string {
  if (!text.includes('<') || !MARKUP_SIGN.test(text)) return text
  return text.replace(MARKUP, (_, _hidden, name?: string) => (name && INLINE_TAGS.has(name.toLowerCase()) ? '' : ' '))
}

/** Two rounds, because feeds hold HTML both as it is and escaped once more. */
function toPlain(xml: string, literal: boolean): string {
  const once = decodeEntities(literal ? unwrap(xml) : withoutMarkup(unwrap(xml)))
  return decodeEntities(literal ? once : withoutMarkup(once))
    .replace(UNTIDY_SPACE, ' ')
    .trim()
}

function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text
  const space = text.lastIndexOf(' ', limit - 1)
  const splitsPair = text.codePointAt(limit - 2)! > 0xffff
  return `${text.slice(0, space > limit - MARGIN ? space : limit - (splitsPair ? 2 : 1))}…`
}

/** V8 makes a slice point into its parent, so one kept headline would hold its whole feed in memory. */
export const detach = (text: string): string => ` ${text}`.slice(1)

/**
 * An element's content as one line of plain text of at most `limit` characters. A `literal` one keeps what looks like tags.
 * Only as much is read as the limit needs, since many feeds carry whole articles.
 */
export function plainText(xml: string, limit: number, literal = false): string {
  for (let window = FIRST_WINDOW; ; window *= 3) {
    const text = toPlain(xml.slice(0, Math.min(window, LAST_WINDOW)), literal)
    if (window >= xml.length || window >= LAST_WINDOW || text.length > limit + MARGIN) return detach(shorten(text, limit))
  }
}

/** An address, date or attribute: content that holds no markup. */
export const bareValue = (xml: string): string => decodeEntities(decodeEntities(unwrap(xml.slice(0, LAST_WINDOW)))).trim()
