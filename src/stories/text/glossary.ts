import { COUNTRY_WORDS } from './countryWords'
import { NEWS_WORDS } from './newsWords'

const SHORTEST_PREFIX = 5

interface Translation {
  start: string
  meaning: string
}

/** Cheaper than a slice of the word, and telling enough to leave few translations to try. */
const keyOf = (word: string): number => (word.charCodeAt(0) * 41 + word.charCodeAt(1)) * 1201 + (word.length > 2 ? word.charCodeAt(2) : 0)

/**
 * Translates one language's country names and common news words. A list is made of `meaning=word,word`, where a meaning is an
 * English word or a code in capitals. Words are folded. One of five letters or more also stands for all that begin with it.
 */
export class Glossary {
  private readonly byKey = new Map<number, Translation[]>()

  constructor(language: string) {
    for (const definition of `${COUNTRY_WORDS} ${NEWS_WORDS[language] ?? ''}`.trim().split(/\s+/)) {
      const [meaning, starts] = definition.split('=')
      for (const start of starts.split(',')) {
        if (!this.byKey.get(keyOf(start))?.push({ start, meaning })) this.byKey.set(keyOf(start), [{ start, meaning }])
      }
    }
  }

  /** By the longest listed word that fits. */
  meaningOf(word: string): string | undefined {
    const translations = word.length > 1 ? this.byKey.get(keyOf(word)) : undefined
    if (!translations) return undefined
    let best: Translation | undefined
    for (let index = 0; index < translations.length; index++) {
      const { start } = translations[index]
      const fits = start.length < SHORTEST_PREFIX ? word === start : word.startsWith(start)
      if (fits && (!best || start.length > best.start.length)) best = translations[index]
    }
    return best?.meaning
  }
}
