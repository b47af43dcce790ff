/**
 * Widths in em at weight 500, the wider of Roboto and Inter, which stands in for San Francisco.
 * A letter with an accent is as wide as its base letter.
 */
const WIDTH_CLASSES: [number, string][] = [
  [0.26, " \u00a0\u202f'‘’ijlıії"],
  [0.29, '.,:;!·IłІ'],
  [0.38, 'frt()[]{}|/“”„"ι'],
  [0.47, '-‐‑_\\^гґ'],
  [0.55, '?*`sxzкзтхэєγεζξςτ'],
  [0.57, '1«»ackvyJLŁавсуьяГ'],
  [0.6, '7ehnouøEFбеилнопчЕβδηθλνορυ'],
  [0.63, '25bdgpqßđдрχ'],
  [0.66, '034689#$£&–BKPRSTZцБВЗРТУЬακμσ'],
  [0.7, '+<=>~€AVXYъАКХЭЯЄπ'],
  [0.76, 'CDGHNUмфДИЛНПСЧ'],
  [0.82, '…%wOQØыюОФЦЪφψ'],
  [0.9, 'mMжшщМЫω'],
  [1.02, '@—WæœÆŒљњЖШЩЮ'],
  [0.34, 'וזיןا'],
  [0.42, 'גرزدذ'],
  [0.9, 'سشصض']
]

/** By the last code point of each range, from Noto Sans. Letters join and stack in many scripts, so these hold for words, not letters. */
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

const widths = new Map(WIDTH_CLASSES.flatMap(([width, characters]) => [...characters].map((character) => [character, width] as const)))

function estimate(character: string): number {
  if (NO_ADVANCE.test(character)) return 0
  const code = character.codePointAt(0) ?? 0
  return widths.get(character.normalize('NFD')[0]) ?? WIDTH_RANGES.find(([last]) => code <= last)![1]
}

/** An estimate in em that errs on the wide side. React Native cannot measure text before it is drawn. */
export function textWidth(text: string): number {
  let sum = 0
  for (const character of text) {
    let width = widths.get(character)
    if (width === undefined) widths.set(character, (width = estimate(character)))
    sum += width
  }
  return sum
}
