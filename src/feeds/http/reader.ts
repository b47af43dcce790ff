import pLimit from 'p-limit'
import type { FeedFault, Time, Validators } from '@/src/types'
import type { WorkRunner } from '@/src/work'
import { parseFeed, type ParsedFeed } from '../xml/parser'
import { asRejection, type FeedClient, type FeedRequest, type ResponseFacts } from './client'

interface Timing {
  /** By the phone's clock. */
  endedAt: Time
  responseMs: number
  /** How far the host's clock is ahead of the phone's, if it said. */
  hostClockAhead: number | null
}

type Result =
  | { result: 'read'; feed: ParsedFeed; validators: Validators }
  | { result: 'unchanged' }
  | { result: 'failed'; fault: FeedFault; retryAfterMs: number | null }

export type FeedOutcome = Result & Timing

/** Never rejects. The 10 s start once the feed has its turn. */
export type ReadFeed = (url: string, request?: Pick<FeedRequest, 'signal' | 'validators'>) => Promise<FeedOutcome>

export const PARALLEL_FETCHES = 6
const TIMEOUT_MS = 10_000

/** Rejects after 10 s, or once `stop` aborts, even if the task ignores its signal. Whatever the task left running is aborted. */
async function withTimeout(task: (signal: AbortSignal) => Promise<string>, stop: AbortSignal | undefined): Promise<string> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const aborted = new Promise<never>((_, reject) => controller.signal.addEventListener('abort', reject))
  const timer = setTimeout(abort, TIMEOUT_MS)
  stop?.addEventListener('abort', abort)
  try {
    return await Promise.race([aborted, task(controller.signal)])
  } finally {
    clearTimeout(timer)
    stop?.removeEventListener('abort', abort)
    abort()
  }
}

export function createFeedReader({ client, run, now }: { client: FeedClient; run: WorkRunner; now: () => Time }): ReadFeed {
  const limit = pLimit(PARALLEL_FETCHES)

  async function resultOf(answer: string | ReturnType<typeof asRejection>, url: string, facts?: ResponseFacts): Promise<Result> {
    if (typeof answer !== 'string') {
      const { why } = answer
      return why.reason === 'not-modified'
        ? { result: 'unchanged' }
        : { result: 'failed', fault: why, retryAfterMs: facts?.retryAfterMs ?? null }
    }
    const feed = await run(parseFeed(answer, url)).catch(() => null)
    return feed
      ? { result: 'read', feed, validators: facts?.validators ?? {} }
      : { result: 'failed', fault: { reason: 'invalid' }, retryAfterMs: null }
  }

  return (url, { signal: stop, validators } = {}) =>
    limit(async () => {
      const startedAt = now()
      let facts: ResponseFacts | undefined
      const onResponse = (received: ResponseFacts): void => void (facts = received)
      const answer = await withTimeout((signal) => client.fetchFeed(url, { signal, validators, onResponse }), stop).catch(asRejection)
      const endedAt = now()
      const hostClockAhead = facts?.hostTime ? facts.hostTime - endedAt : null
      return { ...(await resultOf(answer, url, facts)), endedAt, responseMs: endedAt - startedAt, hostClockAhead }
    })
}
