import type { StoreApi } from 'zustand/vanilla'

import type { FeedClient } from '@/src/feeds/http/client'
import type { Storage } from '@/src/storage/storage'
import type {
  CatalogueEntry,
  FeedStatus,
  Home,
  News,
  Preferences,
  RankedStory,
  RefreshRecord,
  SavedArticle,
  Source,
  SourceChoices,
  Time,
  ViewLayout
} from '@/src/types'
import type { WorkRunner } from '@/src/work'

/** Everything that differs between the phone, the tests and the tools. */
export interface Services {
  client: FeedClient
  storage: Storage
  now: () => Time
  hash: (text: string) => Promise<string>
  run: WorkRunner
  deviceCountry: string
  /** The built-in feeds, and those of them that are on until the reader says otherwise, most needed first. */
  builtInFeeds: (home: Home) => { catalogue: CatalogueEntry[]; defaults: CatalogueEntry[] }
}

/** What is on screen: `layout.circles[i]` is where `stories[i]` stands. */
export interface Board {
  viewKey: string
  stories: RankedStory[]
  layout: ViewLayout
}

/** Being offline is not stored: the last start says nothing of this one. */
export interface RefreshReport extends RefreshRecord {
  offline: boolean
}

export interface RefreshResult {
  news: News
  lastRefresh: RefreshReport
}

export type Notice =
  { kind: 'saveFailed' | 'changeFailed' | 'readFailed' | 'sourceLimit' | 'linkFailed' } | { kind: 'removed'; undo: () => void }

export interface AppState extends RefreshResult {
  /** Storage has been read. */
  loaded: boolean
  preferences: Preferences
  choices: SourceChoices
  statuses: Record<string, FeedStatus>
  /** Follows from the home, `choices` and `statuses`. */
  sources: Source[]
  saved: SavedArticle[]
  board: Board | null
  /** Why the board must keep still. */
  holds: { touch: boolean; sheet: boolean }
  heldRefresh: RefreshResult | null
  refreshing: boolean
  /** Sources with nothing on the board yet are being fetched, so an empty view is not known to be empty. */
  awaitingSources: boolean
  notice: Notice | null
}

export type AppStore = StoreApi<AppState>
