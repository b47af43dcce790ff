import { createHash } from 'node:crypto'
import { FeedRejection, type FeedClient } from '../http/client'

/** A body, an HTTP error, or one of the words 'hang' and 'unreachable'. */
type Answer = string | { status: number; retryAfterMs?: number }

interface StandIn extends FeedClient {
  answers: Record<string, Answer>
  /** Takes the place of every answer, as a dead network or a login page does. */
  network: Answer | null
  delayOf(url: string): number
  /** The Date header, if the hosts send one. */
  hostTime(): number | null
  requests: string[]
  /** The requests that were answered with a body. */
  downloads: string[]
}

/** A FeedClient with canned answers, which a test may change as it goes. A body is its own ETag. An address without one is unreachable. */
export function createStandIn(answers: Record<string, Answer>): StandIn {
  const standIn: StandIn = {
    answers,
    network: null,
    delayOf: () => 0,
    hostTime: () => null,
    requests: [],
    downloads: [],
    async fetchFeed(url, { validators, onResponse } = {}) {
      standIn.requests.push(url)
      const delay = standIn.delayOf(url)
      if (delay > 0) await new Promise((resume) => setTimeout(resume, delay))
      const answer = standIn.network ?? standIn.answers[url] ?? 'unreachable'
      if (answer === 'hang') return new Promise<never>(() => {})
      if (answer === 'unreachable') throw new FeedRejection({ reason: 'unreachable' })
      if (typeof answer !== 'string') {
        onResponse?.({ validators: {}, hostTime: standIn.hostTime(), retryAfterMs: answer.retryAfterMs ?? null })
        throw new FeedRejection(answer.status === 304 ? { reason: 'not-modified' } : { reason: 'http', status: answer.status })
      }
      const etag = createHash('sha1').update(answer).digest('hex')
      onResponse?.({ validators: { 'If-None-Match': etag }, hostTime: standIn.hostTime(), retryAfterMs: null })
      if (validators?.['If-None-Match'] === etag) throw new FeedRejection({ reason: 'not-modified' })
      standIn.downloads.push(url)
      return answer
    }
  }
  return standIn
}
