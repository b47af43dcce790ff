import pLimit from 'p-limit'
import type { FeedFault, Time } from '@/src/types'
import type { WorkRunner } from '@/src/work'
import { asRejection, type FeedClient } from './client'
import { withDeadline } from './deadline'
import { parseFeed, type ParsedFeed } from '../xml/parser'

export type FeedOutcome =
  { result: 'read'; feed: ParsedFeed } | { result: 'unchanged' } | { result: 'failed'; fault: FeedFault; retryAt: Time | null }

export interface FeedReader {
  /** Never rejects. The 10 s start once the feed has its turn. */
  read(url: string): Promise<FeedOutcome>
  forget(url: string): void
}

const PARALLEL_FETCHES = 6

export function createFeedReader({ client, run }: { client: FeedClient; run: WorkRunner }): FeedReader {
  const limit = pLimit(PARALLEL_FETCHES)

  async function parse(text: string, url: string): Promise<FeedOutcome> {
    const feed = await run(parseFeed(text, url)).catch(() => null)
    if (feed) return { result: 'read', feed }
    // Otherwise a login page's ETag would turn the next answer into "not modified", a success.
    client.forget(url)
    return { result: 'failed', fault: { reason: 'invalid' }, retryAt: null }
  }

  function explain(error: unknown): FeedOutcome {
    const { why, retryAt } = asRejection(error)
    return why.reason === 'not-modified' ? { result: 'unchanged' } : { result: 'failed', fault: why, retryAt }
  }

  return {
    read: (url) => limit(() => withDeadline(() => client.fetchFeed(url))).then((text) => parse(text, url), explain),
    forget: (url) => client.forget(url)
  }
}
