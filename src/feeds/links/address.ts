import { canonicalLink, splitLink } from './links'

type CleanedAddress = { url: string } | { problem: 'empty' | 'not-https' | 'malformed' }

// Invisible marks come along when an address is copied from a page or a chat.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g
// A colon before digits starts a port, not a path.
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d)/i
// Browsers and older readers hand feeds over as feed://host or feed:https://host.
const FEED_SCHEME = /^(?:feeds?|rss|web\+feed):(?=\/\/|https?:)/i
const HOST = /^(?:(?:[^.:]+\.)+[^.:]+\.?|localhost|\[.+\])(?::\d+)?$/

/** The address to fetch and store for what the reader typed. Its query stays whole, since it may choose the feed. */
export function cleanAddress(typed: string): CleanedAddress {
  const address = typed.replace(INVISIBLE, '').trim().replace(FEED_SCHEME, '')
  if (!address) return { problem: 'empty' }
  const scheme = SCHEME.exec(address)?.[1].toLowerCase()
  if (scheme && scheme !== 'https') return { problem: 'not-https' }
  const parts = splitLink(scheme ? address : `https://${address.replace(/^\/\//, '')}`)
  if (!parts || !HOST.test(parts.host)) return { problem: 'malformed' }
  return { url: `https://${parts.host}${parts.path}${parts.query}` }
}

/** The scheme, "www.", a final slash, tracking parameters and a fragment do not make another feed. */
export function feedIdentity(url: string): string {
  const parts = splitLink(canonicalLink(url) ?? url)
  return parts ? parts.host.replace(/^www\./, '') + parts.path.replace(/\/$/, '') + parts.query : url
}

export const isSameFeed = (urlA: string, urlB: string): boolean => feedIdentity(urlA) === feedIdentity(urlB)
