import type { Category, CategoryFilter, Region, Scope, Time } from './basics'

export const REFRESH_MINUTES = [2, 5, 15] as const

export interface SavedArticle {
  articleId: string
  title: string
  summary: string
  /** Set if the summary is borrowed from another article. */
  summarySourceName?: string
  link: string
  sourceName: string
  category: Category
  publishedAt: Time
  savedAt: Time
  /** Saved from a source's row, so it does not make its story a saved one. */
  articleOnly?: true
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
