import { Glossary } from './glossary'
import { hashOf } from './hash'
import { hashOfSounds } from './sounds'

const SHORTEST_STEM = 3
/** "The", alone or after "and", "with" or "to", is written as part of an Arabic word. */
const ARABIC_ARTICLE = /^(?:[وبف]?ال|لل)(?=...)/
const HANGUL_START = 0xac00
/** Most Korean nouns are two syllables, with particles after them. */
const HANGUL_STEM_LENGTH = 2
const DIGITS = /^\d+/

function englishEndingLength(word: string): number {
  const last = word[word.length - 1]
  if (last === 'e' || last === 'y') return 1
  if (last === 'g') return word.endsWith('ing') ? 3 : 0
  if (last === 'd') return word.endsWith('ied') ? 3 : word.endsWith('ed') ? 2 : 0
  if (last !== 's') return 0
  return word.endsWith('ings') ? 4 : word.endsWith('ies') ? 3 : word.endsWith('es') ? 2 : 1
}

/** Most languages inflect at the end of a word, so its first sounds stand for all of its forms. */
function soundStemOf(word: string, language: string): number {
  const bare = language === 'ar' ? word.replace(ARABIC_ARTICLE, '') : word
  const end = language === 'en' ? bare.length - englishEndingLength(bare) : bare.length
  return hashOfSounds(bare, end >= SHORTEST_STEM ? end : bare.length)
}

const countryStemOf = (code: string): number => -(code.charCodeAt(0) * 256 + code.charCodeAt(1))
const [FIRST_COUNTRY, LAST_COUNTRY] = ['AA', 'ZZ'].map(countryStemOf)
export const isCountry = (stem: number): boolean => stem <= FIRST_COUNTRY && stem >= LAST_COUNTRY

/** Gives the forms of a word one stem, which its cognates and listed translations in other languages have too. */
export class Stemmer {
  private readonly glossary: Glossary

  constructor(private readonly language: string) {
    this.glossary = new Glossary(language)
  }

  /** Expects lower case without accents. */
  stemOf(word: string): number {
    const first = word.charCodeAt(0)
    if (first >= HANGUL_START) return hashOf(word, 0, Math.min(word.length, HANGUL_STEM_LENGTH))
    if (word[0] <= '9') return hashOf(word, 0, DIGITS.exec(word)?.[0].length ?? 1)
    const meaning = this.glossary.meaningOf(word)
    if (meaning === undefined) return soundStemOf(word, this.language)
    return meaning < 'a' ? countryStemOf(meaning) : soundStemOf(meaning, 'en')
  }
}
