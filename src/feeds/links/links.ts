import { endOfMatch } from '../patterns'
import { withoutTracking } from './tracking'

// Written without URL, which on the phone is a slow polyfill.
const MAX_LINK_LENGTH = 2048
const WEB_LINK = /^(https?):\/\/([\w.\u00c0-\u1fff\u3040-\ud7a3-]+|\[[\da-f:]+\])(?::(\d{0,5}))?(\/[^?#]*)?(\?[^#]*)?(#.*)?$/i
/** A link up to its query or fragment, if that much is already canonical, as it nearly always is. */
const TIDY_PAGE = /https?:\/\/[a-z\d.-]+(?:\/(?!\.)[!$-.0-:=@-~]*)+/y
const SCHEME = /^[a-z][a-z\d+.-]*:/i
const UNSAFE = /[^!#-;=?-~]+/g
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' }

interface LinkParts {
  scheme: string
  /** With its port, unless that is the scheme's own. */
  host: string
  path: string
  query: string
  fragment: string
}

export function splitLink(link: string): LinkParts | null {
  const match = link.length <= MAX_LINK_LENGTH && WEB_LINK.exec(link)
  if (!match) return null
  const scheme = match[1].toLowerCase()
  const port = match[3] && match[3] !== DEFAULT_PORTS[scheme] ? `:${match[3]}` : ''
  return { scheme, host: match[2].toLowerCase() + port, path: match[4] ?? '/', query: match[5] ?? '', fragment: match[6] ?? '' }
}

export const isWebLink = (link: string): boolean => splitLink(link) !== null

/** Makes a reference absolute. Dot segments stay until canonicalLink. */
export function resolveLink(reference: string, base: string): string {
  const parts = !SCHEME.test(reference) && splitLink(base)
  if (!parts) return reference
  const { scheme, host, path, query } = parts
  if (reference.startsWith('//')) return `${scheme}:${reference}`
  if (reference.startsWith('www.')) return `${scheme}://${reference}`
  const kept = { '/': '', '?': path, '#': path + query }[reference[0]] ?? path.slice(0, path.lastIndexOf('/') + 1)
  return `${scheme}://${host}${kept}${reference}`
}

function withoutDotSegments(path: string): string {
  if (!path.includes('/.')) return path
  const kept: string[] = []
  for (const segment of path.replace(/\/\.\.?$/, '$&/').split('/')) {
    if (segment === '..') kept.length = Math.max(1, kept.length - 1)
    else if (segment !== '.') kept.push(segment)
  }
  return kept.join('/')
}

function percentEncode(text: string): string | null {
  try {
    return text.replace(UNSAFE, (run) => encodeURI(run))
  } catch {
    // Half a surrogate pair has no encoding.
    return null
  }
}

function withEnding(page: string, ending: string): string | null {
  const kept = ending && percentEncode(withoutTracking(ending))
  return kept === null ? null : page + kept
}

function respell(link: string): string | null {
  const end = endOfMatch(TIDY_PAGE, link, 0)
  if (end === link.length) return link
  if (end > 0 && (link[end] === '?' || link[end] === '#')) return withEnding(link.slice(0, end), link.slice(end))
  const parts = splitLink(link.replace(/[\t\n\r]/g, ''))
  const path = parts && percentEncode(withoutDotSegments(parts.path))
  return parts && path ? withEnding(`${parts.scheme}://${parts.host}${path}`, parts.query + parts.fragment) : null
}

/** One spelling per page, without tracking parameters. Null unless it is an http or https link. */
export function canonicalLink(link: string): string | null {
  const canonical = link.length <= MAX_LINK_LENGTH && respell(link)
  return canonical && canonical.length <= MAX_LINK_LENGTH ? canonical : null
}
