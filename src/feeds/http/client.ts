import type { FeedFault, Time } from '@/src/types'
import { parseDate } from '../dates/dates'
import { withDeadline } from './deadline'
import { decodeFeed } from './decode'

export interface FeedClient {
  /** Rejects with a FeedRejection. */
  fetchFeed(url: string): Promise<string>
  /** Drops the feed's ETag and Last-Modified, so that the next fetch downloads it whole. */
  forget(url: string): void
}

export class FeedRejection extends Error {
  constructor(
    readonly why: FeedFault | { reason: 'not-modified' },
    /** When the host's Retry-After allows another request. */
    readonly retryAt: Time | null = null
  ) {
    super(why.reason)
  }
}

interface Environment {
  fetch: (url: string, init: RequestInit) => Promise<Response>
  now: () => Time
}

const MAX_BYTES = 10 * 1024 * 1024
const ACCEPT = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.8'
const CONDITION_OF_VALIDATOR = { ETag: 'If-None-Match', 'Last-Modified': 'If-Modified-Since' }

function conditionsFrom(headers: Headers): Record<string, string> {
  const conditions: Record<string, string> = {}
  for (const [validator, condition] of Object.entries(CONDITION_OF_VALIDATOR)) {
    const value = headers.get(validator)
    if (value) conditions[condition] = value
  }
  return conditions
}

function retryTime(retryAfter: string | null, now: Time): Time | null {
  if (!retryAfter) return null
  return /^\d+$/.test(retryAfter) ? now + Number(retryAfter) * 1000 : parseDate(retryAfter)
}

/** Counts the bytes as they come, since Content-Length may be missing or count them compressed. */
async function readBody({ body, headers }: Response): Promise<Uint8Array> {
  if (Number(headers.get('Content-Length')) > MAX_BYTES) throw new FeedRejection({ reason: 'too-large' })
  const reader = body?.getReader()
  const chunks: Uint8Array[] = []
  let size = 0
  for (let chunk; (chunk = (await reader?.read())?.value);) {
    size += chunk.length
    if (size > MAX_BYTES) throw new FeedRejection({ reason: 'too-large' })
    chunks.push(chunk)
  }
  const bytes = new Uint8Array(size)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

export function createFeedClient({ fetch, now }: Environment): FeedClient {
  const conditions = new Map<string, Record<string, string>>()

  async function download(url: string, signal: AbortSignal): Promise<string> {
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      cache: 'no-store',
      headers: { Accept: ACCEPT, ...conditions.get(url) }
    })
    const { ok, status, headers } = response
    if (status === 304) throw new FeedRejection({ reason: 'not-modified' })
    if (!ok) throw new FeedRejection({ reason: 'http', status }, retryTime(headers.get('Retry-After'), now()))
    const bytes = await readBody(response)
    // On Android an aborted body can end as if it were whole.
    if (signal.aborted) throw new FeedRejection({ reason: 'unreachable' })
    conditions.set(url, conditionsFrom(headers))
    return decodeFeed(bytes, headers.get('Content-Type'))
  }

  return {
    fetchFeed: (url) =>
      withDeadline((signal) => download(url, signal)).catch((error: unknown) => {
        throw asRejection(error)
      }),
    forget: (url) => void conditions.delete(url)
  }
}

export const asRejection = (error: unknown): FeedRejection =>
  error instanceof FeedRejection ? error : new FeedRejection({ reason: 'unreachable' })
