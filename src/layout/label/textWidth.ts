import FONT_WIDTHS from './fontWidths.json'

/** Hebrew and Arabic letters that are far from their script's usual width, in hundredths of an em. */
const SYSTEM_WIDTHS = { 34: 'וזיןا', 42: 'גرزدذ', 90: 'سشصض' }

/**
 * For what the bubble font lacks, by the last code point of each range, from Noto Sans.
 * Letters join and stack in many scripts, so these hold for words, not letters.
 */
const WIDTH_RANGES: [number, number][] = [
  [0x058f, 0.8], // Other Latin, Greek, Cyrillic, Armenian
  [0x05ff, 0.68], // Hebrew
  [0x08ff, 0.62], // Arabic
  [0x0aff, 0.7], // Devanagari, Bengali, Gurmukhi, Gujarati
  [0x0b7f, 0.84], // Odia
  [0x0dff, 1.04], // Tamil, Telugu, Kannada, Malayalam, Sinhala
  [0x0eff, 0.68], // Thai, Lao
  [0x109f, 0.98], // Tibetan, Myanmar
  [0x1fff, 0.8], // Georgian, Ethiopic, Khmer
  [0x218f, 1], // Punctuation, currency
  [0x2bff, 1.3], // Symbols, which may be drawn as emoji
  [0xffff, 1], // Chinese, Japanese, Korean
  [0x10ffff, 1.3] // Emoji
]

const NO_ADVANCE = /[\p{Mn}\p{Me}\p{Cf}]/u

const widths = new Map(
  [...Object.entries(FONT_WIDTHS), ...Object.entries(SYSTEM_WIDTHS)].flatMap(([width, characters]) =>
    [...characters].map((character) => [character, Number(width) / 100] as const)
  )
)

function estimate(character: string): number {
  if (NO_ADVANCE.test(character)) return 0
  const code = character.codePointAt(0) ?? 0
  return widths.get(character.normalize('NFD')[0]) ?? WIDTH_RANGES.find(([last]) => code <= last)![1]
}

/** In em: exact for the bubble font, and on the wide side for other scripts. React Native cannot measure text before it is drawn. */
export function textWidth(text: string): number {
  let sum = 0
  for (const character of text) sum += widths.get(character) ?? estimate(character)
  return sum
}
