import type { StoreApi } from 'zustand/vanilla'

import type { FeedClient } from '@/src/feeds/http/client'
import type { Marker } from '@/src/layout/markers'
import type { Storage } from '@/src/storage/storage'
import type { Ranker } from '@/src/stories/ranking/ranking'
import type {
  BoardView,
  CatalogueEntry,
  FeedStatus,
  Home,
  News,
  Preferences,
  RankedStory,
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
  /** The phone's clock, which may be wrong. */
  now: () => Time
  hash: (text: string) => Promise<string>
  run: WorkRunner
  deviceCountry: string
  language: string
  catalogue: (home: Home) => CatalogueEntry[]
  /** The built-in feeds that are on until the reader says otherwise, most needed first. */
  defaults: (home: Home, deadIds: string[]) => CatalogueEntry[]
}

export type EmptyReason = 'loading' | 'noSources' | 'sourcesOff' | 'offline' | 'sourcesFailing' | 'nothingRecent' | 'noBreaking' | 'noMatch'

/** What is on screen: `layout.circles[i]` is where `stories[i]` stands. */
export interface Board {
  viewKey: string
  view: BoardView
  stories: RankedStory[]
  layout: ViewLayout
  /** Where the screen must scroll to. A new object each time that it must. */
  scroll: { y: number }
  /** The column is at least this long, so that losing its last bubbles does not drag a scrolled reader along. */
  minHeight: number
  /** Null while there are stories. */
  emptyReason: EmptyReason | null
  /** What the stories were ranked from. Null while the stored board is shown and the articles are still being read. */
  rankedFrom: { news: News; ranker: Ranker } | null
}

export type RefreshProblem = { kind: 'offline' } | { kind: 'partial'; answered: number; total: number }

/** What the refresh pipeline publishes. It alone writes these. */
export interface LatestNews {
  news: News
  statuses: Record<string, FeedStatus>
  /** When most working sources had last answered. */
  updatedAt: Time | null
  /** The moment that scores are worked out for, so that a view comes back exactly as it was left. */
  rankedAt: Time | null
  /** What must be added to the phone's clock to get the hosts' time, if the two are far apart. */
  clockOffset: number
  /** Null when no refresh is under way or about to start. */
  progress: { done: number; total: number } | null
  problem: RefreshProblem | null
}

export type Notice =
  | { kind: 'saveFailed' | 'changeFailed' | 'readFailed' | 'sourceLimit' | 'linkFailed' | 'nothingAsked' | 'pullFailed' }
  | { kind: 'removed'; count: number; undo: () => void }
  | { kind: 'pulled'; added: number; updated: number }

export interface AppState extends LatestNews {
  /** Storage has been read. */
  loaded: boolean
  preferences: Preferences
  choices: SourceChoices
  /** Follows from the home, `choices` and `statuses`. */
  sources: Source[]
  saved: SavedArticle[]
  board: Board | null
  markers: Marker[]
  /** A finger is on the board, which must keep still. */
  touching: boolean
  /** The story whose sheet is open, under which the board must keep still. */
  openStoryId: string | null
  notice: Notice | null
}

export type AppStore = StoreApi<AppState>

export const isHeld = ({ touching, openStoryId }: AppState): boolean => touching || openStoryId !== null
