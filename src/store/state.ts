import type { StoreApi } from 'zustand/vanilla'

import type { FeedClient } from '@/src/feeds/http/client'
import type { Storage } from '@/src/storage/storage'
import type { CatalogueEntry, Home, Preferences, SavedArticle, Time } from '@/src/types'
import type { WorkRunner } from '@/src/work'

import type { BoardState } from './board/boardState'
import type { LatestNews } from './refresh/refreshState'
import type { SourcesState } from './sources/sourcesState'

export type * from './board/boardState'
export type * from './refresh/refreshState'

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

export type Notice =
  | { kind: 'saveFailed' | 'changeFailed' | 'readFailed' | 'sourceLimit' | 'linkFailed' }
  | { kind: 'removed'; count: number; undo: () => void }

export interface AppState extends LatestNews, BoardState, SourcesState {
  /** Storage has been read. */
  loaded: boolean
  preferences: Preferences
  saved: SavedArticle[]
  /** The story whose sheet is open, under which the board must keep still. */
  openStoryId: string | null
  notice: Notice | null
}

export type AppStore = StoreApi<AppState>

export const isHeld = ({ touching, openStoryId }: AppState): boolean => touching || openStoryId !== null
