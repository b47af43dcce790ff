export const REGIONS = ['africa', 'asia', 'europe', 'latin-america', 'middle-east', 'north-america', 'oceania'] as const
export const CATEGORIES = ['World', 'Business', 'Tech', 'Sports', 'Entertainment', 'Science', 'Health'] as const
export const SCOPES = ['global', 'region', 'country'] as const
export const REFRESH_MINUTES = [2, 5, 15] as const

export type Region = (typeof REGIONS)[number]
export type Category = (typeof CATEGORIES)[number]
export type CategoryFilter = Category | 'All'
export type Scope = (typeof SCOPES)[number]

/** Milliseconds since the epoch, so that a change of time zone alters nothing. */
export type Time = number

/** What a feed is. `region` and `country` say what it covers, not where its publisher sits. */
export interface Feed {
  id: string
  name: string
  url: string
  /** Feeds that share this id count as one source in a story. */
  publisher: string
  region: Region | 'global'
  country: string | null
  /** ISO 639-1, or null for a custom feed that does not say. */
  language: string | null
  defaultCategory: Category | null
  /** 1 is the highest, 3 the lowest. */
  priority: 1 | 2 | 3
}

export interface CatalogueEntry extends Feed {
  publisherCountry: string
}

export type FeedFault = { reason: 'unreachable' | 'invalid' | 'too-large' | 'insecure-redirect' } | { reason: 'http'; status: number }

/** The request headers that ask a host whether its feed has changed. */
export type Validators = Record<string, string>

export interface FeedStatus {
  kind: 'rss' | 'atom'
  /** The last success. */
  lastFetchedAt: Time | null
  lastStatus: 'ok' | 'error' | 'never'
  /** A value, not words, so that it shows in the reader's language. */
  lastError: FeedFault | null
  consecutiveFailures: number
  /** The first of the consecutive failures. */
  failingSince: Time | null
  lastTriedAt: Time | null
  retryAt: Time | null
  /** Null if the articles held may not be those of the feed's last answer. */
  validators: Validators | null
  /** How long the last success took. */
  responseMs: number | null
  /** When it last published, as far as is known. */
  newestItemAt: Time | null
  /** The host that most of its items link to. */
  site: string | null
}

export interface Source extends Feed, FeedStatus {
  builtIn: boolean
  enabled: boolean
  /** A default feed that is off because it stopped working. */
  replaced: boolean
}

/** What the reader did by hand, which the default set never overrides. */
export interface SourceChoices {
  custom: Feed[]
  switches: Record<string, boolean>
}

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

export type FeedsById = ReadonlyMap<string, Feed>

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

/** `x` and `y` are the centre, in points from the canvas's top left. */
export interface Circle {
  id: string
  x: number
  y: number
  radius: number
}

export interface ViewLayout {
  width: number
  circles: Circle[]
}

/** What the reader finds on coming back to a view. */
export interface ViewState {
  layout: ViewLayout
  scrollY: number
  /** When the reader last had it on screen and up to date. */
  seenAt: Time | null
  /** Those of its top five that have been in sight since they got there. */
  sightedIds: string[]
}

/** The stories of the view in use, so that a start can draw them before it has read the articles. */
export interface BoardRecord {
  viewKey: string
  stories: RankedStory[]
}

export interface SavedArticle {
  articleId: string
  title: string
  summary: string
  link: string
  sourceName: string
  category: Category
  publishedAt: Time
  savedAt: Time
}

export interface Home {
  country: string
  region: Region
}

export interface BoardView extends Home {
  scope: Scope
  category: CategoryFilter
  liveOnly: boolean
}

export interface Preferences extends BoardView {
  refreshMinutes: (typeof REFRESH_MINUTES)[number]
  /** Null until the reader chooses: the system's setting applies. */
  reduceMotion: boolean | null
}

export interface RefreshRecord {
  /** When most working sources had last answered. */
  updatedAt: Time | null
  /** The moment that scores are worked out for, so that a view comes back exactly as it was left. */
  rankedAt: Time | null
  /** How many articles the stored statuses describe. If fewer are read back, no validator can be trusted. */
  articleCount: number | null
}
