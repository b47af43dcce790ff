import { bareValue } from './text'

export interface XmlElement {
  /** In lower case, with its prefix. */
  name: string
  attributes: string
  /** Where the content starts and ends in the document. The end is UNCLOSED until the closing tag is found. */
  start: number
  end: number
}

export interface Tag extends XmlElement {
  closes: boolean
}

export const UNCLOSED = -1
const TAG =
  /<(\/?)([a-z_][\w:.-]{0,63})((?:\s[^<>"']{0,4096}(?:(?:"[^<"]{0,4096}"|'[^<']{0,4096}'|["'](?=\s*\/?>))[^<>"']{0,4096}){0,200})?\/?)>/iy
const ATTRIBUTE = /\s([\w:.-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S+))/g

export function attributesOf({ attributes }: XmlElement): Map<string, string> {
  const values = new Map<string, string>()
  for (let match; (match = ATTRIBUTE.exec(attributes));) values.set(match[1].toLowerCase(), bareValue(match[2] ?? match[3] ?? match[4]))
  return values
}

function after(text: string, mark: string, from: number): number {
  const index = text.indexOf(mark, from)
  return index < 0 ? text.length : index + mark.length
}

export function nextTag(text: string, from: number): (Tag & { at: number }) | null {
  for (let at = text.indexOf('<', from); at >= 0; at = text.indexOf('<', from)) {
    TAG.lastIndex = at
    const match = TAG.exec(text)
    if (match) {
      const start = TAG.lastIndex
      return {
        name: match[2].toLowerCase(),
        attributes: match[3],
        start,
        end: match[3].endsWith('/') ? start : UNCLOSED,
        closes: match[1] !== '',
        at
      }
    }
    from = text.startsWith('<![CDATA[', at) ? after(text, ']]>', at) : text.startsWith('<!--', at) ? after(text, '-->', at) : at + 1
  }
  return null
}
