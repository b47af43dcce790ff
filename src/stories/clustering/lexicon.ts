import type { Article, Feed } from '@/src/types'
import { HIRAGANA } from '../text/characters'
import { everydayWordsOf, fillerOf } from '../text/filler'
import { isCountry, Stemmer } from '../text/stem'
import { AS_NAME, AS_OPENING, WordReader } from '../text/wordReader'
import { parseTitle } from '../title/title'
import type { Language, Term, TermKind, TermVector } from './indexTypes'
import { NO_TERMS } from './termIndex'

export interface ArticleTokens {
  /** The ids of the title's content words, each once. */
  words: number[]
  vector: TermVector
}

/** With more capitals than this, a title gives every word one. */
const TITLE_CASE_SHARE = 0.8
/** Beside 1 for a term in the title. */
const SUMMARY_STRENGTH = 0.85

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

  constructor(code: string) {
    this.language = { code, terms: new Map(), articleCount: 0, groupCount: 0 }
    this.reader = new WordReader(code, (word, script) => this.termOf(word, script))
    this.stemmer = new Stemmer(code)
    this.filler = new Set(fillerOf(code))
    this.everydayStems = new Set(everydayWordsOf(code).map((word) => this.stemmer.stemOf(word)))
  }

  /** Only what the first step of grouping needs. */
  addTitle({ title }: Article): ArticleTokens {
    this.language.articleCount++
    this.reader.read(title)
    return { words: this.reader.distinctWords(this.reader.ids), vector: NO_TERMS }
  }

  add(article: Article, feed: Feed | undefined): ArticleTokens {
    const { reader } = this
    const { title, summary } = article
    const { words } = this.addTitle(article)
    let capitals = 0
    for (let index = 0; index < reader.count; index++) if (reader.forms[index] >= AS_OPENING) capitals++
    const isTitleCase = capitals > TITLE_CASE_SHARE * reader.count

    const terms: Term[] = []
    const subject = feed ? parseTitle(title, feed).subject : title
    if (subject !== title) reader.read(subject)
    this.countTerms(terms, isTitleCase)
    const titleTermCount = terms.length
    reader.read(summary)
    this.countTerms(terms, false)
    return { words, vector: { terms, titleTermCount, strengths: terms.map((_, at) => (at < titleTermCount ? 1 : SUMMARY_STRENGTH)) } }
  }

  /** How much the text looks like this language. */
  countStopwords(text: string): number {
    this.reader.read(text)
    return this.reader.stopwordCount
  }

  /** Adds the terms of the text just read to those of its article. */
  private countTerms(terms: Term[], isTitleCase: boolean): void {
    const { places, forms, values, count } = this.reader
    for (let index = 0; index < count; index++) {
      const term = values[places[index]]
      if (!term || terms.includes(term)) continue
      terms.push(term)
      term.articleCount++
      if (forms[index] < AS_OPENING) term.nameVotes--
      else if (forms[index] === AS_NAME && !isTitleCase) term.nameVotes++
    }
  }

  private termOf(word: string, script: number | null): Term | null {
    if (script === null && (this.filler.has(word) || (word.length === 1 && word > '9'))) return null
    const stem = this.stemmer.stemOf(word)
    let term = this.language.terms.get(stem)
    if (!term) {
      const kind = this.kindOf(word, stem, script)
      term = { stem, kind, articleCount: 0, groupCount: 0, nameVotes: 0, weight: 0, loneGroups: [], grownGroups: [] }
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
