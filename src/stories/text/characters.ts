export const SEPARATOR = -1
// The scripts that are written without spaces.
export const HAN = -2
const KATAKANA = -3
export const HIRAGANA = -4
/** Thai, Lao, Burmese and Khmer. */
export const THAI_LIKE = -5

const KINDS: [RegExp, number][] = [
  [/[\u3005\u3400-\u9fff]/, HAN],
  [/[\u30a1-\u30fa\u30fc\uff66-\uff9f]/, KATAKANA],
  [/[\u3041-\u3096]/, HIRAGANA],
  [/[\u0e00-\u0eff\u1000-\u1049\u1780-\u17d3]/, THAI_LIKE],
  // The marks that make emoji, and all that is not part of a word. Persian and Sinhala words hold invisible joiners.
  [/[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[^\p{L}\p{M}\p{Nd}\u00ad\u200c\u200d]/u, SEPARATOR]
]

/** For a character of a word between spaces, its code in lower case. For any other, its kind, which is negative. */
function classify(code: number): number {
  const character = String.fromCharCode(code)
  return KINDS.find(([pattern]) => pattern.test(character))?.[1] ?? character.toLowerCase().charCodeAt(0)
}

/** What `classify` gave, by character code, or 0 for a character that has not been met. */
export const CLASSIFIED = new Int32Array(0x10000)

/** The end of the text counts as a separator. */
export function characterAt(text: string, at: number): number {
  if (at >= text.length) return SEPARATOR
  const code = text.charCodeAt(at)
  return (CLASSIFIED[code] ||= classify(code))
}

export const codeOf = (character: string): number => character.charCodeAt(0)
