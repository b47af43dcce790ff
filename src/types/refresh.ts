import type { Time } from './basics'

export type FeedFault = { reason: 'unreachable' | 'invalid' | 'too-large' | 'insecure-redirect' } | { reason: 'http'; status: number }

/** The request headers that ask a host whether its feed has changed. */
export type Validators = Record<string, string>

export interface FeedStatus {
  /** The address that the status describes. Null if release 1.1 or earlier stored it. */
  fetchedUrl: string | null
  kind: 'rss' | 'atom'
  /** The last success. */
  lastFetchedAt: Time | null
  lastStatus: 'ok' | 'error' | 'never'
  /** A value, not words, so that it shows in the reader's language. */
  lastError: FeedFault | null
  consecutiveFailures: number
  /** The first of the consecutive failures. */
  failingSince: Time | null
  /** The last success or counted failure. */
  lastTriedAt: Time | null
  /** The last failure that showed on its row, counted or not. Release 1.1 did not store it. */
  lastFailedAt: Time | null
  retryAt: Time | null
  /** Null if the articles held may not be those of the feed's last answer. */
  validators: Validators | null
  /** How long the last success took. */
  responseMs: number | null
  /** When it last published, as far as is known. */
  newestItemAt: Time | null
  /** The host that most of its items link to, with their first folder if they share one. */
  site: string | null
}

export interface RefreshRecord {
  /** The correction of the phone's clock, so that ages are right after a start with no network. */
  clockOffset: number
  /** The moment that scores are worked out for, so that a view comes back exactly as it was left. */
  rankedAt: Time | null
  /** How many articles the stored statuses describe. If fewer are read back, no validator can be trusted. */
  articleCount: number | null
}
