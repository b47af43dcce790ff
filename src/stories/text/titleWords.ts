import { Lexicon } from '../clustering/lexicon'
import { stemOf } from './stem'

const LEAST_JACCARD = 0.45

/** Reads single titles as the first step of grouping does, for the ranking. */
export class TitleReader {
  private readonly lexicons = new Map<string, Lexicon>()

  /** The content words, each once. */
  wordsOf(title: string, language: string): string[] {
    let lexicon = this.lexicons.get(language)
    if (!lexicon) this.lexicons.set(language, (lexicon = new Lexicon(language)))
    const { words } = lexicon.read({ title, summary: '' })
    lexicon.tidy()
    return words
  }

  /** The stems of the content words, each once. */
  stemsOf(title: string, language: string): string[] {
    return [...new Set(this.wordsOf(title, language).map((word) => stemOf(word, language)))]
  }
}

/** The first step's own test, on two titles' content words. */
export function isSameTitle(a: string[], b: string[]): boolean {
  const shared = a.filter((word) => b.includes(word)).length
  return shared / (a.length + b.length - shared) >= LEAST_JACCARD
}
