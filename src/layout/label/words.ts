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

/** Thai, Lao, Myanmar, Khmer, Chinese and Japanese, with the full-width punctuation that ends a phrase. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3001-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}，：；！？（）]/u
/** Brackets, the Thai and Lao vowels written before their consonant, and signs that bind the next one. */
const NO_BREAK_AFTER = /(?:[([“‘「『（【〈《［〔\u0e40-\u0e44\u0ec0-\u0ec4]|[\u0e31\u1039\u17d2]\p{M}?)$/u
/** Punctuation, small kana, marks, and the Thai and Lao vowels that follow their consonant. */
const NO_BREAK_BEFORE = /[)\]”’.,:;!?…」』）】〉》］〕、。，．：；！？・ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョﾞﾟะาำๅๆฯະາຳ\p{M}\p{Cf}]/u
const HYPHEN = /[-‐–—/]/
const AFTER_HYPHEN = /(?<=[\p{L}\p{M}\p{N}]{2}[-‐–—/])(?=\p{L})/u
/** French sets its punctuation off with spaces, and a dash should not begin a line. */
const BREAKING_SPACE = / (?<![«‹] )(?![»›:;!?%|–—]|- )/
/** Mostly articles and prepositions, in any language that has capitals. */
const MINOR_WORD = /^\p{Ll}{1,3}$/u

function splitUnspaced(text: string): string[] {
  const parts: string[] = []
  let part = ''
  let afterUnspaced = false
  for (const character of text) {
    const isUnspaced = UNSPACED.test(character)
    if (part && (isUnspaced || afterUnspaced) && !NO_BREAK_BEFORE.test(character) && !NO_BREAK_AFTER.test(part)) {
      parts.push(part)
      part = ''
    }
    part += character
    afterUnspaced = isUnspaced
  }
  return [...parts, part]
}

function splitInside(word: string): string[] {
  if (UNSPACED.test(word)) return splitUnspaced(word)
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
