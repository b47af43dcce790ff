const NOT_ASCII = /[^\0-\x7f]/
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel signs, and invisible joiners. Indic and Thai marks are vowels, and stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670]|[\u00ad\u0640\u200c-\u200f]/g
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك'
}
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

/** Lower case without accents, which outlets write, drop and encode in different ways. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC')
}
