import { isPlainLine, type ParagraphReader } from './paragraphs'

/** A cut falls between words unless that would lose more than this. */
const LONGEST_WORD = 40

export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text
  const space = text.lastIndexOf(' ', limit - 1)
  const splitsPair = text.codePointAt(limit - 2)! > 0xffff
  return text.slice(0, space > limit - LONGEST_WORD ? space : limit - (splitsPair ? 2 : 1)) + '…'
}

/** An element's content as one line of plain text of at most `limit` characters. A `literal` one keeps what looks like tags. */
export function plainText(content: string, limit: number, literal: boolean, reader: ParagraphReader): string {
  if (content.length <= limit && isPlainLine(content)) return content.trim()
  reader.open(content, literal)
  let text = ''
  while (text.length <= limit && reader.next(limit - text.length)) text = text ? text + ' ' + reader.text : reader.text
  return shorten(text, limit).trim()
}
