import { Stemmer } from './stem'
import { WordReader } from './wordReader'

export const LEAST_JACCARD = 0.45
/** A ranker may live for days, so a reader that knows this many words is replaced. */
const MOST_KNOWN_WORDS = 5000

/** Of two sets with `total` items between them. */
export const jaccard = (shared: number, total: number): number => shared / (total - shared)

export function sharedCount<Word>(a: Word[], b: Word[]): number {
  let shared = 0
  for (let index = 0; index < a.length; index++) if (b.includes(a[index])) shared++
  return shared
}

/** The first step's own test, on two titles' content words. */
export const isSameTitle = (a: string[], b: string[]): boolean => jaccard(sharedCount(a, b), a.length + b.length) >= LEAST_JACCARD

/** Reads single titles as grouping does, for the ranking. */
export class TitleReader {
  private readonly readers = new Map<string, WordReader<string>>()
  private readonly stemmers = new Map<string, Stemmer>()

  /** The content words, each once. */
  wordsOf(title: string, language: string): string[] {
    let reader = this.readers.get(language)
    if (!reader || reader.values.length > MOST_KNOWN_WORDS) this.readers.set(language, (reader = new WordReader(language, (word) => word)))
    reader.read(title)
    return reader.distinctWords(reader.values)
  }

  /** The stems of the content words, each once. They are good only for comparing with each other. */
  stemsOf(title: string, language: string): string[] {
    const stemmer = this.stemmers.get(language) ?? new Stemmer(language)
    this.stemmers.set(language, stemmer)
    return [...new Set(this.wordsOf(title, language).map((word) => String(stemmer.stemOf(word))))]
  }
}
