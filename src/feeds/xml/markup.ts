// Feeds hold HTML as it is, escaped, and by mistake escaped twice.
const ESCAPED_LESS = '&(?:amp;)?(?:lt|#0?60|#x3c);'
const ESCAPED_GREATER = '&(?:amp;)?(?:gt|#0?62|#x3e);'
const GREATER = `(?:>|${ESCAPED_GREATER})`
const QUOTED = `"[^"]*"|'[^']*'|&quot;[^&]*(?:&(?!quot;)[^&]*)*&quot;`
// Nothing after the name can fail to match, so the pattern never backtracks.
const ATTRIBUTES = `[^<>&=]*(?:(?:=(?:${QUOTED})?|(?!${ESCAPED_LESS}|${ESCAPED_GREATER})&)[^<>&=]*)*`
const TAG = new RegExp(`(<|${ESCAPED_LESS})(?:(!--)|([/!?]?)([a-z][\\w:-]*)(${ATTRIBUTES})${GREATER}?)`, 'iy')
const COMMENT_END = new RegExp(`--${GREATER}`, 'gi')

const words = (list: string): string[] => list.split(' ')
const INLINE = new Set(words('a abbr b bdi bdo cite code em font i mark q s small span strong sub sup time u wbr'))
const OFTEN_UNCLOSED = new Set(words('br hr img li p wbr'))
const END_OF_HIDDEN = new Map(words('script style figcaption noscript').map((name) => [name, new RegExp(`/${name}\\s*${GREATER}`, 'gi')]))

interface Markup {
  end: number
  /** Whether the text on its two sides are separate words. */
  separates: boolean
}

function endOf(pattern: RegExp, html: string, from: number): number {
  pattern.lastIndex = from
  return pattern.test(html) ? pattern.lastIndex : html.length
}

/**
 * The tag, comment or hidden element that starts at `at`, if any. "<18s" and "<Interview>" are words of a headline,
 * so a bare name counts only in a text that also closes a tag. `closesTags` keeps that answer for each way of writing "<".
 */
export function markupAt(html: string, at: number, closesTags: Record<string, boolean>): Markup | null {
  TAG.lastIndex = at
  const match = TAG.exec(html)
  if (!match) return null
  const end = TAG.lastIndex
  if (match[2]) return { end: endOf(COMMENT_END, html, end), separates: false }
  const less = match[1]
  const name = match[4].toLowerCase()
  if (!match[3] && !OFTEN_UNCLOSED.has(name) && !match[5].includes('=')) {
    if (!(closesTags[less] ??= html.includes(`${less}/`))) return null
  }
  const hidden = !match[3] && !match[5].endsWith('/') && END_OF_HIDDEN.get(name)
  return { end: hidden ? endOf(hidden, html, end) : end, separates: !INLINE.has(name) }
}
