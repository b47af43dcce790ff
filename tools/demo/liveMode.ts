import type { Feed } from '@/src/types'
import type { Mode } from './server'

const MOST_REDIRECTS = 5

/** Feeds move, so redirects are followed, but never to cleartext elsewhere: that could be a service on this machine. */
async function fetchFeed(url: URL, request: Request, redirectsLeft: number): Promise<Response> {
  const response = await fetch(url, { headers: request.headers, signal: request.signal, redirect: 'manual' })
  const location = response.headers.get('location')
  if (!location || response.status < 300 || response.status >= 400) return response
  await response.body?.cancel()
  const next = new URL(location, url)
  if (redirectsLeft === 0 || (next.protocol !== 'https:' && next.origin !== url.origin)) throw new Error(`Redirect to ${next} refused`)
  return fetchFeed(next, request, redirectsLeft - 1)
}

/** Fetches the catalogue's addresses for the page, and no others. */
export function liveMode(catalogue: Pick<Feed, 'url'>[]): Mode {
  const allowed = new Set(catalogue.map(({ url }) => new URL(url).href))
  return {
    storageName: 'live',
    answer: async (request) => (allowed.has(request.url) ? fetchFeed(new URL(request.url), request, MOST_REDIRECTS) : null)
  }
}
