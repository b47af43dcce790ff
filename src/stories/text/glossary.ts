import { COUNTRY_WORDS, ENGLISH_COUNTRY_WORDS } from './countryWords'
import { NEWS_WORDS } from './newsWords'

const SHORTEST_BEGINNING = 4

interface Beginning {
  start: string
  meaning: string
}

/**
 * Translates one language's country names and common news words. A list is made of `meaning=word,word`, where a meaning is an
 * English word or a code in capitals. Words are folded. One that ends in a star stands for all that begin with it.
 */
export class Glossary {
  private readonly wholeWords = new Map<string, string>()
  /** By their first letters, longest first. */
  private readonly beginnings = new Map<string, Beginning[]>()

  constructor(language: string) {
    const lists = [ENGLISH_COUNTRY_WORDS, language === 'en' ? '' : COUNTRY_WORDS, NEWS_WORDS[language] ?? '']
    for (const definition of lists.join(' ').trim().split(/\s+/)) {
      const [meaning, words] = definition.split('=')
      for (const word of words.split(',')) {
        if (word.endsWith('*')) this.addBeginning({ start: word.slice(0, -1), meaning })
        else this.wholeWords.set(word, meaning)
      }
    }
  }

  meaningOf(word: string): string | undefined {
    const beginnings = this.beginnings.get(word.slice(0, SHORTEST_BEGINNING))
    return this.wholeWords.get(word) ?? beginnings?.find(({ start }) => word.startsWith(start))?.meaning
  }

  private addBeginning(beginning: Beginning): void {
    const key = beginning.start.slice(0, SHORTEST_BEGINNING)
    const alike = [...(this.beginnings.get(key) ?? []), beginning]
    alike.sort((a, b) => b.start.length - a.start.length)
    this.beginnings.set(key, alike)
  }
}
