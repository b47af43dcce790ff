import type { FeedFault, Source, SourceChoices } from '@/src/types'

export type AddFeedResult =
  | { result: 'added'; sourceId: string; hasRecentItems: boolean }
  | { result: 'listed'; sourceId: string }
  | { result: 'failed'; fault: FeedFault }
  | { result: 'empty' | 'not-https' | 'malformed' | 'limit' | 'no-items' | 'offline' | 'unsaved' }

/** In the store, so that a reader who leaves Sources during a slow check finds its result on return. */
export interface FeedForm {
  address: string
  checking: boolean
  outcome: AddFeedResult | null
}

export interface SourcesState {
  choices: SourceChoices
  /** Follows from the home, `choices` and `statuses`. */
  sources: Source[]
  feedForm: FeedForm
}

export const NO_SOURCES: SourcesState = {
  choices: { custom: [], switches: {} },
  sources: [],
  feedForm: { address: '', checking: false, outcome: null }
}
