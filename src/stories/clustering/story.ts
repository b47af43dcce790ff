import { millisecondsInMinute } from 'date-fns/constants'
import type { Article, Time } from '@/src/types'
import type { Lexicon, ArticleTokens } from './lexicon'
import { compareText } from '../order'
import { newMark, strengthOf, weightOf, type Term, type TermCount } from './terms'

/** An article with what was read from it. */
export interface IndexedArticle extends Pick<ArticleTokens, 'words' | 'titleTerms'> {
  article: Article
  publisher: string
  lexicon: Lexicon
  story: Story
  /** Scratch space for the title search. */
  mark: number
  shared: number
}

/** The working form of a cluster. All of it follows from its articles, so a restart rebuilds exactly the same. */
export class Story {
  entries: IndexedArticle[] = []
  termCounts: TermCount[] = []
  earliestAt: Time = Infinity
  latestAt: Time = -Infinity
  /** The one publisher of all its articles, if there is only one. */
  solePublisher: string | null = null
  /** The sum of its squared strengths. */
  mass = 0
  private sumOfMinutes = 0
  mergedInto: Story | null = null
  /** Scratch space for the search for neighbours. */
  mark = 0
  overlap = 0

  /** How many publishers it had after the last update. */
  shownSources = 0

  constructor(readonly id: string) {}

  get meanAt(): Time {
    return (this.sumOfMinutes / this.entries.length) * millisecondsInMinute
  }

  add(entry: IndexedArticle, tokens: ArticleTokens): void {
    this.include(entry)
    this.tally(entry.lexicon, tokens, 1)
    // Most stories never grow, and a copy has no spare room.
    if (this.entries.length === 1) this.termCounts = this.termCounts.slice()
  }

  remove(entry: IndexedArticle): void {
    // Reading it again is cheaper than holding every summary's terms for two days.
    this.tally(entry.lexicon, entry.lexicon.read(entry.article), -1)
    this.termCounts = this.termCounts.filter((termCount) => termCount.strength > 0)
    const others = this.entries.filter((other) => other !== entry)
    this.entries = []
    this.earliestAt = Infinity
    this.latestAt = -Infinity
    this.sumOfMinutes = 0
    for (const other of others) this.include(other)
  }

  absorb(other: Story): void {
    const mark = this.markTerms()
    for (const termCount of other.termCounts) {
      removeFrom(termCount.term.termCounts, termCount)
      this.count(termCount.term, mark, termCount.titles, termCount.summaries)
    }
    for (const entry of other.entries) this.include(entry)
    other.entries = []
    other.termCounts = []
    other.mergedInto = this
  }

  /** Until the next mark, each of its terms points at its use here. */
  markTerms(): number {
    const mark = newMark()
    const termCounts = this.termCounts
    for (let index = 0; index < termCounts.length; index++) {
      const termCount = termCounts[index]
      termCount.term.mark = mark
      termCount.term.termCount = termCount
    }
    return mark
  }

  private tally(lexicon: Lexicon, { titleTerms, summaryTerms, nameTerms, lowerCaseTerms }: ArticleTokens, change: 1 | -1): void {
    lexicon.corpus.articles += change
    const mark = this.markTerms()
    for (let index = 0; index < lowerCaseTerms.length; index++) lowerCaseTerms[index].nameVotes -= change
    for (let index = 0; index < nameTerms.length; index++) nameTerms[index].nameVotes += change
    for (let index = 0; index < titleTerms.length; index++) {
      titleTerms[index].articles += change
      this.count(titleTerms[index], mark, change, 0)
    }
    for (let index = 0; index < summaryTerms.length; index++) {
      summaryTerms[index].articles += change
      this.count(summaryTerms[index], mark, 0, change)
    }
  }

  private count(term: Term, mark: number, titles: number, summaries: number): void {
    let termCount = term.mark === mark ? term.termCount : undefined
    if (!termCount) {
      termCount = { term, story: this, titles: 0, summaries: 0, strength: 0 }
      this.termCounts.push(termCount)
      term.termCounts = pushed(term.termCounts, termCount)
    }
    termCount.titles += titles
    termCount.summaries += summaries
    const strength = strengthOf(termCount)
    this.mass += strength * strength - termCount.strength * termCount.strength
    termCount.strength = strength
    if (strength === 0) removeFrom(term.termCounts, termCount)
    term.weight = weightOf(term)
  }

  private include(entry: IndexedArticle): void {
    const { article, publisher } = entry
    entry.story = this
    this.solePublisher = this.entries.length === 0 || publisher === this.solePublisher ? publisher : null
    this.earliestAt = Math.min(this.earliestAt, article.publishedAt)
    this.latestAt = Math.max(this.latestAt, article.publishedAt)
    this.sumOfMinutes += Math.floor(article.publishedAt / millisecondsInMinute)
    this.entries = pushed(this.entries, entry)
  }
}

/** The reader is likeliest to be looking at the one that was bigger in the last snapshot. */
export function byStanding(a: Story, b: Story): number {
  return b.shownSources - a.shownSources || b.entries.length - a.entries.length || a.earliestAt - b.earliestAt || compareText(a.id, b.id)
}

/** Most lists here never get a second item, and pushing the first would reserve room for many. */
function pushed<Item>(items: Item[], item: Item): Item[] {
  if (items.length === 0) return [item]
  items.push(item)
  return items
}

/** Does not keep the order. */
export function removeFrom<Item>(items: Item[], item: Item): void {
  items[items.lastIndexOf(item)] = items[items.length - 1]
  items.pop()
}
