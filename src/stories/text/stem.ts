const STEM_LENGTH = 5
const SHORTEST_STEM = 3
const ENGLISH_ENDING = /(?:ie[sd]|y|ings?|e[sd]?|s)$/
const VOWELS = 'aeiouyаеиоуыяюіαεηιουω'
/** "The", alone or after "and", "with" or "to", is written as part of an Arabic word. */
const ARABIC_ARTICLE = /^(?:[وبف]?ال|لل)(?=...)/
const HANGUL_START = 0xac00
/** Most Korean nouns are two syllables, with particles after them. */
const HANGUL_STEM_LENGTH = 2

/** Most languages inflect at the end of a word, so its start stands for all of its forms. */
export function stemOf(word: string, language: string): string {
  if (word.charCodeAt(0) >= HANGUL_START) return word.slice(0, HANGUL_STEM_LENGTH)
  if (word.length <= SHORTEST_STEM || word[0] <= '9') return word
  if (language === 'en') {
    const ending = word.search(ENGLISH_ENDING)
    return word.slice(0, ending >= SHORTEST_STEM ? Math.min(ending, STEM_LENGTH) : STEM_LENGTH)
  }
  const bare = language === 'ar' ? word.replace(ARABIC_ARTICLE, '') : word
  const endsInVowel = bare.length >= STEM_LENGTH && VOWELS.includes(bare[STEM_LENGTH - 1])
  return bare.slice(0, endsInVowel ? STEM_LENGTH - 1 : STEM_LENGTH)
}
