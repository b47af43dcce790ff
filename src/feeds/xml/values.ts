import { decode } from 'html-entities'

/** How much of one element's content is read. */
export const MAX_READ = 64_000
export const CDATA_START = '<![CDATA['
export const CDATA_END = ']]>'
const CDATA_MARKS = /<!\[CDATA\[|\]\]>/g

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
