import { withoutTracking } from './tracking'

// Written without URL, which on the phone is a slow polyfill.
const MAX_LINK_LENGTH = 2048
const WEB_LINK = /^(https?):\/\/([\w.\u00c0-\u1fff\u3040-\ud7a3-]+|\[[\da-f:]+\])(?::(\d{0,5}))?(\/[^?#]*)?(\?[^#]*)?(#.*)?$/i
/** What `tidy` would leave as it is, as nearly every link is. */
const TIDY_LINK = /^https?:\/\/[a-z\d.-]+(?:\/(?!\.)[!#-.0-;=?-~]*)+$/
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

function tidy(link: string): string | null {
  const parts = splitLink(link.replace(/[\t\n\r]/g, ''))
  if (!parts) return null
  const page = withoutDotSegments(parts.path) + parts.query + parts.fragment
  try {
    return `${parts.scheme}://${parts.host}${page.replace(UNSAFE, (run) => encodeURI(run))}`
  } catch {
    // Half a surrogate pair has no encoding.
    return null
  }
}

/** One spelling per page, without tracking parameters. Null unless it is an http or https link. */
export function canonicalLink(link: string): string | null {
  const canonical = link.length <= MAX_LINK_LENGTH && TIDY_LINK.test(link) ? link : tidy(link)
  return canonical && canonical.length <= MAX_LINK_LENGTH ? withoutTracking(canonical) : null
}
