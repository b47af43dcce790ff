// Tags are told apart by a number made from their name, whatever its case, so that reading one makes no strings.
const LOWER_CASE_BIT = 32

export const isAsciiLetter = (code: number): boolean => (code | LOWER_CASE_BIT) >= 97 && (code | LOWER_CASE_BIT) <= 122

export const withLetter = (key: number, code: number): number => (key * 37 + (code | LOWER_CASE_BIT)) & 0x3fffffff

export const keyOf = (name: string): number => [...name].reduce((key, letter) => withLetter(key, letter.charCodeAt(0)), 0)
