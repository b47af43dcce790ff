import { textWidth } from './textWidth'

/** The text between two points where a line may break. */
export interface Word {
  text: string
  /** In em. */
  width: number
  /** How much it tells the reader: its width, or nothing for a word such as "of". */
  worth: number
  afterSpace: boolean
}

const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{3ffff}'
/** Brackets, and the Thai and Lao vowels that are written before their consonant. */
const OPENING = '(\\[“‘「『（【〈《［〔\\u0e40-\\u0e44\\u0ec0-\\u0ec4'
/** Punctuation, small kana, marks, and the Thai and Lao vowels that follow their consonant. */
const CLOSING = ')\\]”’.,:;!?…」』）】〉》］〕、。，．：；！？・ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョﾞﾟะาำๅๆฯະາຳ\\p{M}\\u200d'
/** Signs that bind the next consonant: Khmer and Myanmar stacking, and the Thai short a. */
const BINDING = '\\u17d2\\u1039\\u0e31'

const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u')
const BETWEEN_UNSPACED = new RegExp(
  `(?:(?<=[${UNSPACED}、。，：；！？）])|(?=[${UNSPACED}${OPENING}]))(?<![${OPENING}]|[${BINDING}]\\p{M}?)(?![${CLOSING}])`,
  'u'
)
const HYPHEN = /[-‐–—/]/
const AFTER_HYPHEN = /(?<=[\p{L}\p{M}\p{N}]{2}[-‐–—/])(?=\p{L})/u
/** French sets its punctuation off with spaces, and a dash should not begin a line. */
const BREAKING_SPACE = / (?<![«‹] )(?![»›:;!?%|–—]|- )/
/** Mostly articles and prepositions, in any language that has capitals. */
const MINOR_WORD = /^\p{Ll}{1,3}$/u

function splitInside(word: string): string[] {
  if (HAS_UNSPACED.test(word)) return word.split(BETWEEN_UNSPACED)
  return HYPHEN.test(word) ? word.split(AFTER_HYPHEN) : [word]
}

export function splitWords(text: string): Word[] {
  const words: Word[] = []
  const tidy = text.replace(/[^\S\u00a0\u202f]+/g, ' ').trim()
  for (const spaced of tidy ? tidy.split(BREAKING_SPACE) : []) {
    splitInside(spaced).forEach((part, index) => {
      const width = textWidth(part)
      words.push({ text: part, width, worth: part.length <= 3 && MINOR_WORD.test(part) ? 0 : width, afterSpace: index === 0 })
    })
  }
  return words
}

export function joinWords(words: Word[]): string {
  return words.map(({ text, afterSpace }, index) => (afterSpace && index > 0 ? ` ${text}` : text)).join('')
}
