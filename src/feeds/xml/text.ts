import { decode } from 'html-entities'
import { isPlainLine, MAX_READ, type ParagraphReader } from './paragraphs'
import { detach } from './strings'

/** A cut falls between words unless that would lose more than this. */
const LONGEST_WORD = 40
const CDATA_MARKS = /<!\[CDATA\[|\]\]>/g

export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text
  const space = text.lastIndexOf(' ', limit - 1)
  const splitsPair = text.codePointAt(limit - 2)! > 0xffff
  return text.slice(0, space > limit - LONGEST_WORD ? space : limit - (splitsPair ? 2 : 1)) + '…'
}

/** An element's content as one line of plain text of at most `limit` characters. A `literal` one keeps what looks like tags. */
export function plainText(content: string, limit: number, literal: boolean, reader: ParagraphReader): string {
  if (content.length <= limit && isPlainLine(content)) return detach(content)
  reader.open(content, literal)
  let text = ''
  while (text.length <= limit && reader.next(limit - text.length)) text = text ? text + ' ' + reader.text : reader.text
  return detach(shorten(text, limit))
}

/** An address, date or attribute: content that holds no markup. */
export function bareValue(content: string): string {
  let value = content.length > MAX_READ ? '' : content
  if (value.includes('<')) value = value.replace(CDATA_MARKS, '')
  if (!value.includes(';')) return value.trim()
  value = value.replaceAll('&amp;', '&')
  // Decoded strictly, or "&copy=1" in a link would become a sign.
  for (let round = 0; round < 2 && value.includes(';'); round++) value = decode(value, { scope: 'strict' })
  return value.trim()
}
