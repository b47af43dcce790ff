import type { Article } from '@/src/types'
import { everydayWordsOf, fillerOf, withoutSuffix } from '../text/filler'
import { fold } from '../text/folding'
import { stemOf } from '../text/stem'
import { stopwordsOf } from '../text/stopwords'
import { newMark, type Term } from './terms'
import { isCapitalTelling, isUnspaced, slicesOf, wordsOf } from '../text/words'

/** An article's text as the two steps see it. No list repeats itself. */
export interface ArticleTokens {
  /** The title's content words. */
  words: string[]
  titleTerms: Term[]
  /** Those that the title lacks. */
  summaryTerms: Term[]
  /** Of both lists, those written as names are, and those written without a capital. */
  nameTerms: Term[]
  lowerCaseTerms: Term[]
}

/** A link in the chain of what stands between two spaces, which is most often one word. */
interface Token {
  word: string | null
  term: Term | null
  lowerCase: boolean
  next: Token | null
}

const EVERYDAY_SCALE = 0.5
/** With more capitals than this, a title gives every word one. */
const TITLE_CASE_SHARE = 0.8

/** The vocabulary of one language. Stories in two languages share no term, so they never merge. */
export class Lexicon {
  readonly corpus = { articles: 0 }
  private readonly terms = new Map<string, Term>()
  private readonly tokens = new Map<string, Token | null>()
  private readonly fold: (text: string) => string
  private readonly stopwords: Set<string>
  private readonly filler: Set<string>
  private readonly everydayStems: Set<string>

  constructor(private readonly language: string) {
    // Vietnamese accents tell one short word from another.
    this.fold = language === 'vi' ? (text) => text.normalize().toLowerCase() : fold
    this.stopwords = new Set(this.fold(stopwordsOf(language).join('\n')).split('\n'))
    this.filler = new Set(fillerOf(language))
    this.everydayStems = new Set(everydayWordsOf(language).map((word) => stemOf(word, language)))
  }

  read({ title, summary }: Pick<Article, 'title' | 'summary'>): ArticleTokens {
    const tokens: ArticleTokens = { words: [], titleTerms: [], summaryTerms: [], nameTerms: [], lowerCaseTerms: [] }
    const chunks = title.split(' ')
    let capitals = 0
    for (let index = 0; index < chunks.length; index++) {
      for (let token = this.tokensOf(chunks[index]); token; token = token.next) {
        if (!token.word || tokens.words.includes(token.word)) continue
        tokens.words.push(token.word)
        if (!token.lowerCase) capitals++
      }
    }
    const mark = newMark()
    this.addTerms(withoutSuffix(title), tokens.titleTerms, tokens, mark, capitals > TITLE_CASE_SHARE * tokens.words.length)
    this.addTerms(summary, tokens.summaryTerms, tokens, mark, false)
    return tokens
  }

  /** How much the text looks like this language. */
  countStopwords(text: string): number {
    const words = this.fold(text).split(' ')
    return words.filter((word) => this.stopwords.has(word)).length
  }

  /** Lets go of what only the last refresh needed, and of terms that no article uses any more. */
  tidy(): void {
    this.tokens.clear()
    this.terms.forEach((term, stem) => term.articles === 0 && this.terms.delete(stem))
  }

  private addTerms(text: string, terms: Term[], { nameTerms, lowerCaseTerms }: ArticleTokens, mark: number, isTitleCase: boolean): void {
    const chunks = text.split(' ')
    for (let index = 0; index < chunks.length; index++) {
      for (let token = this.tokensOf(chunks[index]); token; token = token.next) {
        const term = token.term
        if (!term || term.mark === mark) continue
        term.mark = mark
        terms.push(term)
        if (token.lowerCase) lowerCaseTerms.push(term)
        else if (!isTitleCase && isCapitalTelling(chunks, index)) nameTerms.push(term)
      }
    }
  }

  private tokensOf(chunk: string): Token | null {
    let first = this.tokens.get(chunk)
    if (first === undefined) {
      const words = wordsOf(chunk)
      first = null
      for (let index = words.length - 1; index >= 0; index--) first = this.prepend(words[index], first)
      this.tokens.set(chunk, first)
    }
    return first
  }

  private prepend(written: string, next: Token | null): Token | null {
    const word = this.fold(written)
    if (this.stopwords.has(word)) return next
    if (isUnspaced(word)) {
      return slicesOf(word)
        .filter(({ text }) => !this.stopwords.has(text))
        .reduceRight(
          (rest, { text, scale, isWord }) => ({
            word: isWord ? text : null,
            term: this.termOf(text, scale, true),
            lowerCase: true,
            next: rest
          }),
          next
        )
    }
    const isFiller = this.filler.has(word) || (word.length === 1 && word > '9')
    const term = isFiller ? null : this.termOf(stemOf(word, this.language), 1, false)
    return { word, term, lowerCase: written === word || written[0] === written[0].toLowerCase(), next }
  }

  private termOf(stem: string, scale: number, isSlice: boolean): Term {
    let term = this.terms.get(stem)
    if (!term) {
      if (this.everydayStems.has(stem)) scale = EVERYDAY_SCALE
      term = { scale, isSlice, corpus: this.corpus, termCounts: [], articles: 0, nameVotes: 0, weight: 0, mark: 0, termCount: undefined }
      this.terms.set(stem, term)
    }
    return term
  }
}
