export const CDATA_START = '<![CDATA['
export const CDATA_END = ']]>'

/** Whether the "<" here starts "<![CDATA[". Checking its two brackets costs far less than startsWith. */
export const startsCdata = (text: string, at: number): boolean =>
  at + 8 < text.length && text.charAt(at + 2) === '[' && text.charAt(at + 8) === '['

/** Where the next match of a sticky or global pattern ends, or -1. Unlike exec, this makes no array. */
export function endOfMatch(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at
  return pattern.test(text) ? pattern.lastIndex : -1
}

const LOWER_CASE_BIT = 32

export const isAsciiLetter = (code: number): boolean => (code | LOWER_CASE_BIT) >= 97 && (code | LOWER_CASE_BIT) <= 122

/** Adds a letter to a key. */
export const mix = (key: number, code: number): number => (key * 37 + (code | LOWER_CASE_BIT)) & 0x3fffffff

/** Tags are told apart by a number made from their name, whatever its case, so that reading one makes no strings. */
export const keyOf = (name: string): number => [...name].reduce((key, letter) => mix(key, letter.charCodeAt(0)), 0)
