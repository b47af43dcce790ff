import type { Article, Time } from '@/src/types'

// The working form of the clusters. It is never stored.

export interface Language {
  code: string
  /** By stem. Cognates and translations have the same stem in every language. */
  terms: Map<number, Term>
  articleCount: number
  groupCount: number
}

/** A slice is cut from a script without spaces. A weak term says less than an ordinary word. */
export type TermKind = 'word' | 'weakWord' | 'country' | 'slice' | 'weakSlice'

/** A stem in one language. */
export interface Term {
  stem: number
  kind: TermKind
  articleCount: number
  groupCount: number
  /** How many more of its articles write it as a name than without a capital. */
  nameVotes: number
  /** How well it tells groups apart. */
  weight: number
  /** The groups that have it as a key term: those of one article, and the far fewer of several. */
  loneGroups: Group[]
  grownGroups: Group[]
}

/** The terms of an article or a group, each once. It never changes, so a group of one article shares that article's. */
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
  /** The ids of its title's content words. */
  words: number[]
  vector: TermVector
  group: Group
}

/** The articles about one event in one language. */
export interface Group {
  /** The order in which the groups were made, which settles ties. */
  number: number
  language: Language
  articles: IndexedArticle[]
  /** The groups that share a bubble, this one among them. They all have the same array. */
  cluster: Group[]
  earliestAt: Time
  latestAt: Time
  meanAt: Time
  /** The one publisher of all its articles, if there is only one. */
  solePublisher: string | null
  vector: TermVector
  /** The title terms that many of its articles have, by which other groups find it. */
  keyTerms: Term[]
  /** Which of their lists it is in. */
  listedAs: 'loneGroups' | 'grownGroups'
  mergedInto: Group | null
}
