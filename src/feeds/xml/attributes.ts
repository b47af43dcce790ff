import { bareValue } from './values'

/** By lower-case name. */
export type Attributes = ReadonlyMap<string, string>

/** A tag's attributes lie between these places in the document. */
export interface TagSpan {
  nameEnd: number
  tagEnd: number
}

const SHORTEST = ' a=b'.length
const MAX_LENGTH = 8000
const ATTRIBUTE = /\s([\w:.-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/g

/** Null for a tag that has none, as most. */
export function attributesOf(text: string, { nameEnd, tagEnd }: TagSpan): Attributes | null {
  if (tagEnd - nameEnd < SHORTEST) return null
  const written = text.slice(nameEnd, Math.min(tagEnd, nameEnd + MAX_LENGTH))
  const values = new Map<string, string>()
  for (let match; (match = ATTRIBUTE.exec(written));) values.set(match[1].toLowerCase(), bareValue(match[2] ?? match[3] ?? match[4]))
  return values
}
