import type { Category, Region, Time } from './basics'
import type { Feed } from './sources'

export interface FeedItem {
  title: string
  /** Canonical, and always http or https. */
  link: string
  /** Plain text of at most 300 characters. */
  summary: string
  /** The feed's own time. */
  publishedAt: Time | null
  categories: string[]
}

export interface Article {
  /** SHA-256 of the canonical link, in hex. */
  id: string
  /** The feed that the article is credited to; the first of `sourceIds`. */
  sourceId: string
  /** Every feed that carried the link. */
  sourceIds: string[]
  title: string
  summary: string
  link: string
  publishedAt: Time
  /** Undated and already in the feed at its first fetch, so not known to be fresh. */
  timeUnknown: boolean
  category: Category
  /** No tag or source named a category, so `category` is the "World" fallback. */
  uncategorised: boolean
  country: string | null
  region: Region | 'global'
  fetchedAt: Time
  clusterId: string
}

/** The articles about one event, oldest first, whether or not their feeds are on. */
export interface Cluster {
  id: string
  articles: Article[]
}

/** Stops an article that its feed still lists from returning as new. */
export interface ExpiredArticle {
  publishedAt: Time
  forgetAt: Time
}

/** An immutable snapshot. An article or cluster that did not change keeps its identity from one snapshot to the next. */
export interface News {
  articles: ReadonlyMap<string, Article>
  clusters: ReadonlyMap<string, Cluster>
  /** By article id, or by a fingerprint of the article's text. */
  expired: ReadonlyMap<string, ExpiredArticle>
}

/** An article with the feed that it is shown under. */
export interface SourcedArticle {
  article: Article
  feed: Feed
}

/** A cluster as one view shows it, from the articles of the feeds that are on. */
export interface Story {
  id: string
  headline: string
  /** The article that the headline comes from. */
  leadArticleId: string
  /** When that article reached the phone. */
  headlineFetchedAt: Time
  sourceCount: number
  /** How many of the sources are the scope's own. */
  scopeSourceCount: number
  latestAt: Time
  /** No article has a time of its own, so `latestAt` is only when the app first saw one. */
  timeUnknown: boolean
  category: Category
}

export interface RankedStory extends Story {
  score: number
  radius: number
}
