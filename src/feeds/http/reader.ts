import type { FeedFault, Time, Validators } from '@/src/types'
import type { WorkRunner } from '@/src/work'
import { parseFeed, type ParsedFeed } from '../parser'
import { asRejection, type FeedClient, type FeedRequest, type ResponseFacts } from './client'

/** How far a host's clock is ahead of the phone's: somewhere between these two. */
export interface ClockRange {
  least: number
  most: number
}

interface Timing {
  /** By the phone's clock. */
  endedAt: Time
  responseMs: number
  /** The part of `responseMs` after the headers came. */
  bodyMs: number
  /** Null if the host sent no date. */
  hostClock: ClockRange | null
}

type Result =
  /** A feed that was cut short has no validators, so that its next answer is a whole one. */
  | { result: 'read'; feed: ParsedFeed; validators: Validators | null }
  | { result: 'unchanged' }
  /** `timedOut` says what was being waited for when the time ran out. */
  | { result: 'failed'; fault: FeedFault; retryAfterMs: number | null; timedOut: 'headers' | 'body' | null }

export type FeedOutcome = Result & Timing

interface ReadOptions extends Pick<FeedRequest, 'signal' | 'validators'> {
  /** The feed's country, which tells apart the time zones that share a name. */
  country?: string | null
}

/** Never rejects. */
export type ReadFeed = (url: string, options?: ReadOptions) => Promise<FeedOutcome>

/** The host had begun to answer when the time ran out. */
export const wasTooSlow = (outcome: FeedOutcome): boolean => outcome.result === 'failed' && outcome.timedOut === 'body'

export const TIMEOUT_MS = 10_000

const TIMED_OUT = Symbol('timed out')

/** Rejects after 10 s, or once `stop` aborts, even if the task ignores its signal. Whatever the task left running is aborted. */
async function withTimeout(task: (signal: AbortSignal) => Promise<string>, stop: AbortSignal | undefined): Promise<string> {
  const controller = new AbortController()
  let giveUp!: (reason: unknown) => void
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject))
  const timer = setTimeout(giveUp, TIMEOUT_MS, TIMED_OUT)
  stop?.addEventListener('abort', giveUp)
  try {
    return await Promise.race([givenUp, task(controller.signal)])
  } finally {
    clearTimeout(timer)
    stop?.removeEventListener('abort', giveUp)
    controller.abort()
  }
}

function resultOfError(error: unknown, facts: ResponseFacts | undefined): Result {
  const { why } = asRejection(error)
  if (why.reason === 'not-modified') return { result: 'unchanged' }
  const awaited = facts ? 'body' : 'headers'
  return { result: 'failed', fault: why, retryAfterMs: facts?.retryAfterMs ?? null, timedOut: error === TIMED_OUT ? awaited : null }
}

export function createFeedReader({ client, run, now }: { client: FeedClient; run: WorkRunner; now: () => Time }): ReadFeed {
  async function resultOfText(text: string, url: string, country: string | null, facts: ResponseFacts | undefined): Promise<Result> {
    const feed = await run(parseFeed(text, url, country)).catch(() => null)
    if (!feed) return { result: 'failed', fault: { reason: 'invalid' }, retryAfterMs: null, timedOut: null }
    return { result: 'read', feed, validators: feed.isWhole ? (facts?.validators ?? {}) : null }
  }

  return async (url, { signal: stop, validators, country = null } = {}) => {
    const startedAt = now()
    let facts: (ResponseFacts & { receivedAt: Time }) | undefined
    const onResponse = (received: ResponseFacts): void => void (facts = { ...received, receivedAt: now() })
    const answer = await withTimeout((signal) => client.fetchFeed(url, { signal, validators, onResponse }), stop).then(
      (text) => ({ text }),
      (error: unknown) => ({ error })
    )
    const endedAt = now()
    const result = 'text' in answer ? await resultOfText(answer.text, url, country, facts) : resultOfError(answer.error, facts)
    const { hostTime, receivedAt = endedAt } = facts ?? {}
    const hostClock = hostTime ? { least: hostTime.earliest - receivedAt, most: hostTime.latest - receivedAt } : null
    return { ...result, endedAt, responseMs: endedAt - startedAt, bodyMs: endedAt - receivedAt, hostClock }
  }
}
