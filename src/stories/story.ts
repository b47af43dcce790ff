import type { Article, Feed, StoryCluster, Time } from '@/src/types'
import type { Lexicon, Reading } from './lexicon'
import { newMark, strengthOf, weightOf, type Term, type Use } from './terms'

/** An article with what was read from it. */
export interface Entry extends Pick<Reading, 'words' | 'titleTerms'> {
  article: Article
  feed: Feed
  lexicon: Lexicon
  story: Story
  /** Scratch space for the title search. */
  mark: number
  shared: number
}

/** The working form of a cluster. All of it follows from its articles, so a restart rebuilds exactly the same. */
export class Story {
  entries: Entry[] = []
  uses: Use[] = []
  earliestAt: Time = Infinity
  latestAt: Time = -Infinity
  meanAt: Time = 0
  /** The one publisher of all its articles, if there is only one. */
  solePublisher: string | null = null
  /** The sum of its squared strengths. */
  mass = 0
  mergedInto: Story | null = null
  /** Scratch space for the search for neighbours. */
  mark = 0
  overlap = 0

  /** `shown` is the cluster as the last snapshot has it. */
  constructor(
    readonly id: string,
    public shown: StoryCluster | undefined
  ) {}

  add(entry: Entry, reading: Reading): void {
    this.entries = this.entries.concat(entry)
    this.tally(entry.lexicon, reading, 1)
    // Most stories never grow, and a copy has no spare room.
    if (this.entries.length === 1) this.uses = this.uses.slice()
    this.summarise()
  }

  remove(entry: Entry): void {
    removeFrom(this.entries, entry)
    // Reading it again is cheaper than holding every summary's terms for two days.
    this.tally(entry.lexicon, entry.lexicon.read(entry.article), -1)
    this.uses = this.uses.filter((use) => use.strength > 0)
    this.summarise()
  }

  absorb(other: Story): void {
    const mark = this.markTerms()
    for (const use of other.uses) {
      removeFrom(use.term.uses, use)
      this.count(use.term, mark, use.titles, use.summaries)
    }
    for (const entry of other.entries) {
      entry.story = this
      this.entries.push(entry)
    }
    other.entries = []
    other.uses = []
    other.mergedInto = this
    this.summarise()
  }

  /** Until the next mark, each of its terms points at its use here. */
  markTerms(): number {
    const mark = newMark()
    const uses = this.uses
    for (let index = 0; index < uses.length; index++) {
      const use = uses[index]
      use.term.mark = mark
      use.term.use = use
    }
    return mark
  }

  private tally(lexicon: Lexicon, { titleTerms, summaryTerms, nameTerms, lowerCaseTerms }: Reading, change: 1 | -1): void {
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
    let use = term.mark === mark ? term.use : undefined
    if (!use) {
      use = { term, story: this, titles: 0, summaries: 0, strength: 0 }
      this.uses.push(use)
      if (term.uses.length === 0) term.uses = [use]
      else term.uses.push(use)
    }
    use.titles += titles
    use.summaries += summaries
    const strength = strengthOf(use)
    this.mass += strength * strength - use.strength * use.strength
    use.strength = strength
    if (strength === 0) removeFrom(term.uses, use)
    term.weight = weightOf(term)
  }

  private summarise(): void {
    let total = 0
    this.earliestAt = Infinity
    this.latestAt = -Infinity
    this.solePublisher = this.entries.length > 0 ? this.entries[0].feed.publisher : null
    for (const { article, feed } of this.entries) {
      total += article.publishedAt
      this.earliestAt = Math.min(this.earliestAt, article.publishedAt)
      this.latestAt = Math.max(this.latestAt, article.publishedAt)
      if (feed.publisher !== this.solePublisher) this.solePublisher = null
    }
    this.meanAt = total / this.entries.length
  }
}

/** Does not keep the order. */
export function removeFrom<Item>(items: Item[], item: Item): void {
  items[items.lastIndexOf(item)] = items[items.length - 1]
  items.pop()
}
