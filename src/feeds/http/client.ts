import type { FeedFault, Time, Validators } from '@/src/types'
import { parseDate } from '../dates/dates'
import { decodeFeed } from './decode'

/** What a response's headers say, whatever its status. */
export interface ResponseFacts {
  validators: Validators
  /** The time by the host's clock lies between these two. */
  hostTime: { earliest: Time; latest: Time } | null
  retryAfterMs: number | null
}

export interface FeedRequest {
  signal?: AbortSignal
  validators?: Validators | null
  onResponse?(facts: ResponseFacts): void
}

export interface FeedClient {
  /** Rejects with a FeedRejection. It keeps nothing between calls and sets no time limit. */
  fetchFeed(url: string, request?: FeedRequest): Promise<string>
}

export class FeedRejection extends Error {
  constructor(readonly why: FeedFault | { reason: 'not-modified' }) {
    super(why.reason)
  }
}

interface Environment {
  fetch: (url: string, init: RequestInit) => Promise<Response>
  now: () => Time
  /** Sent with every request. */
  headers?: Record<string, string>
}

const MAX_BYTES = 10 * 1024 * 1024
const ACCEPT = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.8'
const CONDITION_OF_VALIDATOR = { ETag: 'If-None-Match', 'Last-Modified': 'If-Modified-Since' }
/** OkHttp throws on any other header value. */
const PRINTABLE_ASCII = /^[ -~]+$/
/** How OkHttp and iOS refuse http in a release build. */
const CLEARTEXT_REFUSED = /CLEARTEXT|App Transport Security/i

function validatorsFrom(headers: Headers): Validators {
  const validators: Validators = {}
  for (const [name, condition] of Object.entries(CONDITION_OF_VALIDATOR)) {
    const value = headers.get(name)
    if (value && PRINTABLE_ASCII.test(value)) validators[condition] = value
  }
  return validators
}

const secondsToMs = (header: string): number | null => (/^\d+$/.test(header) ? Number(header) * 1000 : null)

function factsFrom(headers: Headers, now: Time): ResponseFacts {
  // A cache on the way adds the copy's Age. Some keep its first Date, and others send the current one.
  const date = parseDate(headers.get('Date') ?? '')
  const ageMs = secondsToMs(headers.get('Age') ?? '') ?? 0
  const hostTime = date === null ? null : { earliest: date, latest: date + ageMs }
  const retryAfter = headers.get('Retry-After') ?? ''
  const retryAt = parseDate(retryAfter)
  const retryAfterMs = secondsToMs(retryAfter) ?? (retryAt && retryAt - (date ?? now))
  return { validators: validatorsFrom(headers), hostTime, retryAfterMs }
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

export function asRejection(error: unknown): FeedRejection {
  if (error instanceof FeedRejection) return error
  return new FeedRejection({ reason: CLEARTEXT_REFUSED.test(String(error)) ? 'insecure-redirect' : 'unreachable' })
}

export function createFeedClient({ fetch, now, headers: commonHeaders }: Environment): FeedClient {
  async function download(url: string, { signal, validators, onResponse }: FeedRequest): Promise<string> {
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      cache: 'no-store',
      headers: { Accept: ACCEPT, ...commonHeaders, ...validators }
    })
    const { ok, status, headers } = response
    onResponse?.(factsFrom(headers, now()))
    const isConditional = Object.keys(validators ?? {}).length > 0
    if (status === 304 && isConditional) throw new FeedRejection({ reason: 'not-modified' })
    if (!ok) throw new FeedRejection({ reason: 'http', status })
    const bytes = await readBody(response)
    // On Android an aborted body can end as if it were whole.
    if (signal?.aborted) throw new FeedRejection({ reason: 'unreachable' })
    return decodeFeed(bytes, headers.get('Content-Type'))
  }

  return { fetchFeed: (url, request = {}) => download(url, request).catch((error: unknown) => Promise.reject(asRejection(error))) }
}
