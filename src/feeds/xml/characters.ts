export const SPACE = 32
export const BANG = 33
export const QUOTE = 34
export const AMPERSAND = 38
export const APOSTROPHE = 39
export const SLASH = 47
export const LESS = 60
export const GREATER = 62
export const CLOSING_BRACKET = 93
const OPENING_BRACKET = 91

/** Whether the "<" here starts "<![CDATA[". Its two brackets tell, and cost far less than startsWith. */
export const startsCdata = (text: string, at: number): boolean =>
  at + 8 < text.length && text.charCodeAt(at + 2) === OPENING_BRACKET && text.charCodeAt(at + 8) === OPENING_BRACKET
