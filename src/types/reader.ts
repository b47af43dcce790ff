import type { Category, CategoryFilter, Region, Scope, Time } from './basics'

export const REFRESH_MINUTES = [2, 5, 15] as const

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
