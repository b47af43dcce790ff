import type { CatalogueEntry } from '@/src/types'

/** The page asks for a feed at `FEED_PATH?url=ADDRESS`. */
export const FEED_PATH = '/preview/feed'
/** Marks an answer that stands for no answer at all, which the page turns back into a failed `fetch`. */
export const UNREACHABLE_HEADER = 'x-preview-unreachable'

/** What the server tells the script that it puts in the page. */
export interface PageSettings {
  notice?: string
  /** What replaces the app's catalogue, if anything. */
  sources?: CatalogueEntry[] | 'sample'
  /** What the browser stored under another name is not this preview's. */
  storageName: string
  /** Milliseconds from the real time to the preview's. */
  clockOffset: number
}
