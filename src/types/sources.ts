import type { Category, Region } from './basics'
import type { FeedStatus } from './refresh'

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

export type FeedsById = ReadonlyMap<string, Feed>

export interface Source extends Feed, FeedStatus {
  builtIn: boolean
  /** Only built-in feeds have it. */
  publisherCountry?: string
  enabled: boolean
  /** A default feed that is off because it stopped working. */
  replaced: boolean
}

/** What the reader did by hand, which the default set never overrides. */
export interface SourceChoices {
  custom: Feed[]
  switches: Record<string, boolean>
  /** Places that the reader freed while defaults were waiting for one. Those defaults leave them free. */
  freedPlaces?: number
}
