import type { Article, Time } from '@/src/types'

// The working form of the clusters. All of it follows from the articles and their cluster ids, so a restart rebuilds the same.

export interface Language {
  code: string
  /** By stem. Cognates and translations have the same stem in every language. */
  terms: Map<number, Term>
  articleCount: number
  storyCount: number
  /** Rises whenever the weights of its terms change. */
  version: number
  /** The last value given to a term's `mark`. */
  lastMark: number
  /** A cache, by the number of stories that have a term. */
  rarities: number[]
}

/** A slice is cut from a script without spaces. A weak term says less than an ordinary word. */
export type TermKind = 'word' | 'weakWord' | 'country' | 'slice' | 'weakSlice'

/** A stem in one language. */
export interface Term {
  stem: number
  kind: TermKind
  articleCount: number
  storyCount: number
  /** How many more of its articles write it as a name than without a capital. */
  nameVotes: number
  /** How well it tells stories apart. */
  weight: number
  /** The stories that have it as a key term: those of one article, and the far fewer of several. */
  loneStories: Story[] | null
  grownStories: Story[] | null
  /** Scratch space that spares the hot loops a Map: `markedAt` is a place in a vector while `mark` is its language's last. */
  mark: number
  markedAt: number
}

/** The terms of an article or a story, each once. It never changes, so a story of one article shares that article's. */
export interface TermVector {
  /** Those in a title come first. */
  terms: Term[]
  titleTermCount: number
  /** How much each is used. */
  strengths: number[]
}

export interface IndexedArticle {
  article: Article
  publisher: string
  story: Story
  /** The ids of its title's content words. */
  words: number[]
  vector: TermVector
  /** Scratch space for the title search. */
  sharedWords: number
}

/** A cluster's articles in one language. */
export interface Story {
  language: Language
  cluster: IndexedCluster
  articles: IndexedArticle[]
  earliestAt: Time
  latestAt: Time
  meanAt: Time
  /** The one publisher of all its articles, if there is only one. */
  solePublisher: string | null
  vector: TermVector
  /** The title terms that most of its articles have, by which other stories find it. */
  keyTerms: Term[]
  /** Which of their lists it is in. */
  listedAs: 'loneStories' | 'grownStories'
  /** Sums of its squared term values: of all, and of the names. They hold while `sizeVersion` is its language's version. */
  size: number
  nameSize: number
  sizeVersion: number
  mergedInto: Story | null
  /** Scratch space for the search for neighbours. */
  overlap: number
}

export interface IndexedCluster {
  id: string
  /** At most one for each language. */
  stories: Story[]
  /** How many publishers it had after the last update. */
  shownSources: number
}
