import { NO_NEWS } from '@/src/stories/news'
import type { FeedStatus, News, Time } from '@/src/types'

export type EmptyReason =
  'loading' | 'noSources' | 'sourcesOff' | 'offline' | 'sourcesFailing' | 'fewAnswered' | 'nothingRecent' | 'noBreaking' | 'noMatch'

/** What a refresh publishes. Nothing else writes these. */
export interface LatestNews {
  news: News
  statuses: Record<string, FeedStatus>
  /** The moment that scores are worked out for, so that a view comes back exactly as it was left. */
  rankedAt: Time | null
  /** What must be added to the phone's clock to get the hosts' time, if the two are far apart. */
  clockOffset: number
  /** Null when no refresh is under way or about to start. */
  progress: { done: number; total: number } | null
  offline: boolean
  /** The sources that have answered since the last timed refresh or pull, in that order. */
  answeredIds: string[]
  /** The sources whose latest request of this visit failed, whoever was to blame. */
  failedIds: string[]
}

export const BEFORE_ANY_REFRESH: LatestNews = {
  news: NO_NEWS,
  statuses: {},
  rankedAt: null,
  clockOffset: 0,
  // Every start refreshes.
  progress: { done: 0, total: 0 },
  offline: false,
  answeredIds: [],
  failedIds: []
}
