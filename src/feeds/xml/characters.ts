export const CDATA_START = '<![CDATA['
export const CDATA_END = ']]>'

/** Whether the "<" here starts "<![CDATA[". Checking its two brackets costs far less than startsWith. */
export const startsCdata = (text: string, at: number): boolean =>
  at + 8 < text.length && text.charAt(at + 2) === '[' && text.charAt(at + 8) === '['

/** Whether "&lt;" or "&gt;" starts here, as `letter` says. */
export const startsEntity = (text: string, at: number, letter: 'l' | 'g'): boolean =>
  text[at + 1] === letter && text[at + 2] === 't' && text[at + 3] === ';' && text[at] === '&'

/** Where the next match of a sticky or global pattern ends, or -1. Unlike exec, this makes no array on V8. */
export function endOfMatch(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at
  return pattern.test(text) ? pattern.lastIndex : -1
}

/** A pattern that matches any text but one that is `source` from start to end. Hermes is far quicker to fail than to report a match. */
export const anythingBut = (source: string): RegExp => new RegExp(`^(?!(?:${source})$)`)

const LOWER_CASE_BIT = 32

export const isAsciiLetter = (code: number): boolean => (code | LOWER_CASE_BIT) >= 97 && (code | LOWER_CASE_BIT) <= 122

/** Adds a letter to a key. */
export const mix = (key: number, code: number): number => (key * 37 + (code | LOWER_CASE_BIT)) & 0x3fffffff

/** Tags are told apart by a number made from their name, whatever its case, so that reading one makes no strings. */
export const keyOf = (name: string): number => [...name].reduce((key, letter) => mix(key, letter.charCodeAt(0)), 0)
