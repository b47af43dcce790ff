import { NO_NEWS } from '@/src/stories/news'
import type { FeedStatus, News, Time } from '@/src/types'

export type EmptyReason = 'loading' | 'noSources' | 'sourcesOff' | 'offline' | 'sourcesFailing' | 'nothingRecent' | 'noBreaking' | 'noMatch'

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

export const BEFORE_ANY_REFRESH: LatestNews = {
  news: NO_NEWS,
  statuses: {},
  updatedAt: null,
  rankedAt: null,
  clockOffset: 0,
  // Every start refreshes.
  progress: { done: 0, total: 0 },
  problem: null
}
