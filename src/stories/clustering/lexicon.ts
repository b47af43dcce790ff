import type { Article } from '@/src/types'
import { HIRAGANA } from '../text/characters'
import { everydayWordsOf, fillerOf, withoutAffixes } from '../text/filler'
import { isCountry, Stemmer } from '../text/stem'
import { AS_NAME, AS_OPENING, WordReader } from '../text/wordReader'
import type { Language, Term, TermKind, TermVector } from './indexTypes'
import { SUMMARY_STRENGTH, UNIT } from './termIndex'

export interface ArticleTokens {
  /** The ids of the title's content words, each once. */
  words: number[]
  vector: TermVector
}

/** With more capitals than this, a title gives every word one. */
const TITLE_CASE_SHARE = 0.8

/** A day of the month or a recent year, which unrelated titles share. */
const DATE_NUMBER = /^(?:[1-9]|[12]\d|3[01]|20\d\d)(?!\d)/
const isDateNumber = (word: string): boolean => word[0] <= '9' && DATE_NUMBER.test(word)

/** Turns the articles of one language into words and terms, and keeps count of how they use each term. */
export class Lexicon {
  readonly language: Language
  /** Filler has no term. */
  private readonly reader: WordReader<Term | null>
  private readonly stemmer: Stemmer
  private readonly filler: Set<string>
  private readonly everydayStems: Set<number>
  /** By the number of title terms. Articles share these lists, which may be longer than their terms. */
  private readonly strengths: number[][] = []
  /** Scratch space, so that an article's own list is made at its final length. */
  private readonly terms: Term[] = []

  constructor(code: string) {
    this.language = { code, terms: new Map(), articleCount: 0, storyCount: 0, version: 0, lastMark: 0, rarities: [0] }
    this.reader = new WordReader(code, (word, script) => this.termOf(word, script))
    this.stemmer = new Stemmer(code)
    this.filler = new Set(fillerOf(code))
    this.everydayStems = new Set(everydayWordsOf(code).map((word) => this.stemmer.stemOf(word)))
  }

  add(article: Article): ArticleTokens {
    return this.count(article, 1)
  }

  /** Reading it again is cheaper than remembering for two days how it wrote each word. */
  remove(article: Article): void {
    this.count(article, -1)
  }

  /** How much the text looks like this language. */
  countStopwords(text: string): number {
    this.reader.read(text)
    return this.reader.stopwordCount
  }

  /** Lets go of the words of the last refresh, and of those among their terms that no article has. */
  tidy(): void {
    this.reader.values.forEach((term) => term?.articleCount === 0 && this.language.terms.delete(term.stem))
    this.reader.forgetWords()
  }

  private count({ title, summary }: Article, change: 1 | -1): ArticleTokens {
    const { reader, language } = this
    language.lastMark++
    language.articleCount += change

    reader.read(title)
    const words = reader.distinctWords(reader.ids)
    let capitals = 0
    for (let index = 0; index < reader.count; index++) if (reader.forms[index] >= AS_OPENING) capitals++
    const isTitleCase = capitals > TITLE_CASE_SHARE * reader.count

    const bareTitle = withoutAffixes(title)
    if (bareTitle.length < title.length) reader.read(bareTitle)
    const titleTermCount = this.countTerms(0, change, isTitleCase)
    reader.read(summary)
    const termCount = this.countTerms(titleTermCount, change, false)
    const strengths = (this.strengths[titleTermCount] ??= [])
    while (strengths.length < termCount) strengths.push(strengths.length < titleTermCount ? UNIT : SUMMARY_STRENGTH)
    return { words, vector: { terms: this.terms.slice(0, termCount), titleTermCount, strengths } }
  }

  /** Adds the new terms of the text just read to the `termCount` found so far, and returns their new number. */
  private countTerms(termCount: number, change: 1 | -1, isTitleCase: boolean): number {
    const { places, forms, values, count } = this.reader
    const { terms } = this
    const mark = this.language.lastMark
    for (let index = 0; index < count; index++) {
      const term = values[places[index]]
      if (!term || term.mark === mark) continue
      term.mark = mark
      term.articleCount += change
      terms[termCount++] = term
      if (forms[index] < AS_OPENING) term.nameVotes -= change
      else if (forms[index] === AS_NAME && !isTitleCase) term.nameVotes += change
    }
    return termCount
  }

  private termOf(word: string, script: number | null): Term | null {
    if (script === null && (this.filler.has(word) || (word.length === 1 && word > '9'))) return null
    const stem = this.stemmer.stemOf(word)
    let term = this.language.terms.get(stem)
    if (!term) {
      const kind = this.kindOf(word, stem, script)
      term = {
        stem,
        kind,
        articleCount: 0,
        storyCount: 0,
        nameVotes: 0,
        weight: 0,
        loneStories: null,
        grownStories: null,
        mark: 0,
        markedAt: 0
      }
      this.language.terms.set(stem, term)
    }
    return term
  }

  private kindOf(word: string, stem: number, script: number | null): TermKind {
    // Hiragana is mostly grammar.
    if (script !== null) return script === HIRAGANA || word.length === 1 ? 'weakSlice' : 'slice'
    return isCountry(stem) ? 'country' : this.everydayStems.has(stem) || isDateNumber(word) ? 'weakWord' : 'word'
  }
}
