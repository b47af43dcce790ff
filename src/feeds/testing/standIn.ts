import { createHash } from 'node:crypto'
import { FeedRejection, type FeedClient, type ResponseFacts } from '../http/client'

/** A body, an HTTP error, or one of the words 'hang' and 'unreachable'. */
type Answer = string | { status: number; retryAfterMs?: number }

interface StandIn extends FeedClient {
  answers: Record<string, Answer>
  /** Takes the place of every answer, as a dead network or a login page does. */
  network: Answer | null
  delayOf(url: string): number
  /** What the Date and Age headers say, if the host sends them. */
  hostTime(url: string): ResponseFacts['hostTime']
  /** The speed of the link, which the bodies under way share equally. */
  bytesPerSecond: number
  bodiesUnderWay: number
  /** Over all bodies, finished or not. */
  bytesSent: number
  requests: string[]
  /** The requests that were answered with a body. */
  downloads: string[]
}

const LINK_STEP_MS = 100

const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms))

/** A FeedClient with canned answers, which a test may change as it goes. A body is its own ETag. An address without one is unreachable. */
export function createStandIn(answers: Record<string, Answer>): StandIn {
  async function send(body: string, signal: AbortSignal | undefined): Promise<void> {
    standIn.bodiesUnderWay++
    for (let left = body.length; left > 0 && !signal?.aborted;) {
      const share = Math.min(left, (standIn.bytesPerSecond * LINK_STEP_MS) / 1000 / standIn.bodiesUnderWay)
      standIn.bytesSent += share
      left -= share
      if (left > 0) await pause(LINK_STEP_MS)
    }
    standIn.bodiesUnderWay--
  }

  const standIn: StandIn = {
    answers,
    network: null,
    delayOf: () => 0,
    hostTime: () => null,
    bytesPerSecond: Infinity,
    bodiesUnderWay: 0,
    bytesSent: 0,
    requests: [],
    downloads: [],
    async fetchFeed(url, { validators, onResponse, signal } = {}) {
      standIn.requests.push(url)
      const delay = standIn.delayOf(url)
      if (delay > 0) await pause(delay)
      const answer = standIn.network ?? standIn.answers[url] ?? 'unreachable'
      if (answer === 'hang') return new Promise<never>(() => {})
      if (answer === 'unreachable') throw new FeedRejection({ reason: 'unreachable' })
      if (typeof answer !== 'string') {
        onResponse?.({ validators: {}, hostTime: standIn.hostTime(url), retryAfterMs: answer.retryAfterMs ?? null })
        throw new FeedRejection({ reason: 'http', status: answer.status })
      }
      const etag = createHash('sha1').update(answer).digest('hex')
      onResponse?.({ validators: { 'If-None-Match': etag }, hostTime: standIn.hostTime(url), retryAfterMs: null })
      if (validators?.['If-None-Match'] === etag) throw new FeedRejection({ reason: 'not-modified' })
      standIn.downloads.push(url)
      await send(answer, signal)
      return answer
    }
  }
  return standIn
}
