import { endOfMatch } from '../patterns'

// Feeds hold HTML as it is, escaped, and by mistake escaped twice.
const ANY_ESCAPED_LESS = '&(?:amp;)?(?:[lL][tT]|#0?60|#[xX]3[cC]);'
const ANY_ESCAPED_GREATER = '&(?:amp;)?(?:[gG][tT]|#0?62|#[xX]3[eE]);'
const ANY_GREATER = `(?:>|${ANY_ESCAPED_GREATER})`
const QUOTED = `"[^"]*"|'[^']*'|&quot;[^&]*(?:&(?!quot;)[^&]*)*&quot;`
// No part of this can fail to match, so it never backtracks.
const REST_OF_TAG = new RegExp(
  `[^<>&=]*(?:(?:=(?:${QUOTED})?|(?!${ANY_ESCAPED_LESS}|${ANY_ESCAPED_GREATER})&)[^<>&=]*)*${ANY_GREATER}?`,
  'y'
)
const COMMENT_END = new RegExp(`--${ANY_GREATER}`, 'g')
const SELF_CLOSING = new RegExp(`/${ANY_GREATER}$`)
const CLASSES = /\sclass=(?:["']|&[#\w;]{3,9};)?([\w -]{1,300})/
/** A class that says what its element is. "has-caption" and "tag-credit" only say something about an article. */
const HIDDEN_CLASS =
  /(?:^| )(?!(?:has|with|no|tag|category)-)(?:[\w-]*[_-]|image|img|photo|slide)?(?:caption|credits?|byline|copyright|legende?|bildunterschrift|(?:image|img|photo)[_-]desc\w*|related|read-?more|more-link|screen-reader|sr-only|visually-hidden)(?:[_-]+(?:text|link|posts|articles))?(?= |$)/i

/** What a tag does to the text around it. */
export type Role = 'inline' | 'link' | 'time' | 'space' | 'picture' | 'lineBreak' | 'block' | 'figure'

interface HtmlElement {
  role: Role
  /** Whether its content is never part of the story's text. */
  hidden: boolean
  /** "optional" if feeds often leave out the closing tag. */
  closingTag: 'required' | 'optional' | 'none'
}

const elements = (names: string, role: Role, traits: Partial<HtmlElement> = {}): [string, HtmlElement][] =>
  names.split(' ').map((name) => [name, { role, hidden: false, closingTag: 'required', ...traits }])

const ELEMENTS = new Map([
  ...elements('abbr b bdi bdo big cite code del em font i ins mark q s small span strong sub sup u', 'inline'),
  ...elements('wbr', 'inline', { closingTag: 'none' }),
  ...elements('a', 'link'),
  ...elements('time', 'time'),
  ...elements('img', 'picture', { closingTag: 'none' }),
  ...elements('br', 'lineBreak', { closingTag: 'none' }),
  ...elements('article blockquote center dd div dl dt h1 h2 h3 h4 h5 h6 main ol pre section table td th tr ul', 'block'),
  ...elements('figure', 'figure'),
  ...elements('hr', 'block', { closingTag: 'none' }),
  ...elements('li p', 'block', { closingTag: 'optional' }),
  ...elements('address aside caption figcaption footer header nav', 'block', { hidden: true }),
  ...elements('audio button iframe noscript script style svg video', 'space', { hidden: true })
])
const UNKNOWN: HtmlElement = { role: 'space', hidden: false, closingTag: 'required' }

const isAsciiLetter = (code: number): boolean => (code >= 97 && code <= 122) || (code >= 65 && code <= 90)
/** A digit, ":" or "-". */
const mayFollowFirstLetter = (code: number): boolean => (code >= 48 && code <= 58) || code === 45

/** Reads the HTML tags in a field's content. */
export class MarkupReader {
  role: Role = 'inline'
  closing = false
  /** Where the tag ends, or a hidden element as a whole. */
  end = 0
  private html = ''
  private name = ''
  private nameEnd = 0
  private hasAttributes = false
  /** Whether the text has a closing tag, for each length of "<", "&lt;" and the like. */
  private closesTags: boolean[] = []

  open(html: string): void {
    this.html = html
    if (this.closesTags.length > 0) this.closesTags = []
  }

  /** False if the "<" from `at` to `afterLess`, however it is spelt, starts no tag or comment. */
  read(at: number, afterLess: number): boolean {
    const { html } = this
    if (afterLess >= html.length) return false
    const first = html[afterLess]
    if (first === '!' && html.startsWith('--', afterLess + 1)) return this.readComment(afterLess + 3)
    this.closing = first === '/'
    const opening = !this.closing && first !== '!' && first !== '?'
    if (!this.readTag(opening ? afterLess : afterLess + 1)) return false
    const element = ELEMENTS.get(this.name) ?? UNKNOWN
    this.role = element.role
    if (!opening || element.closingTag === 'none' || (!this.hasAttributes && element.closingTag === 'optional')) return true
    const attributes = this.hasAttributes ? html.slice(this.nameEnd, this.end) : ''
    // "<Interview>" is a word of a headline, so a bare name is a tag only in a text that also closes one.
    if (element.closingTag === 'required' && !(attributes && attributes.includes('='))) {
      if (!(this.closesTags[afterLess - at] ??= html.includes(html.slice(at, afterLess) + '/'))) return false
    }
    const hidden = element.hidden || (attributes && attributes.includes('class=') && HIDDEN_CLASS.test(CLASSES.exec(attributes)?.[1] ?? ''))
    if (hidden && !SELF_CLOSING.test(attributes)) this.skipElement(html.slice(at, afterLess), element)
    return true
  }

  private readComment(from: number): boolean {
    const end = endOfMatch(COMMENT_END, this.html, from)
    this.end = end < 0 ? this.html.length : end
    this.role = 'inline'
    this.closing = true
    return true
  }

  private readTag(nameStart: number): boolean {
    if (!this.readName(nameStart)) return false
    const { html, nameEnd } = this
    const bareEnd = html[nameEnd] === '>' ? nameEnd + 1 : html.startsWith('&gt;', nameEnd) ? nameEnd + 4 : 0
    this.hasAttributes = !bareEnd
    this.end = bareEnd || endOfMatch(REST_OF_TAG, html, nameEnd)
    return true
  }

  private readName(start: number): boolean {
    const { html } = this
    let at = start
    for (const size = html.length; at < size; at++) {
      const code = html.charCodeAt(at)
      if (!isAsciiLetter(code) && (at === start || !mayFollowFirstLetter(code))) break
    }
    this.name = html.slice(start, at).toLowerCase()
    this.nameEnd = at
    return at > start
  }

  /** Moves `end` past the closing tag of the element that was just opened, or to the end of a text that was cut inside it. */
  private skipElement(less: string, { closingTag }: HtmlElement): void {
    const { html, name } = this
    this.closing = true
    for (let depth = 1, at = html.indexOf(less, this.end); at >= 0; at = html.indexOf(less, at + 1)) {
      const closing = html.charAt(at + less.length) === '/'
      const nameStart = at + less.length + (closing ? 1 : 0)
      if (!this.readName(nameStart) || this.name !== name) continue
      depth += closing || closingTag === 'optional' ? -1 : 1
      if (depth > 0) continue
      if (closing) this.readTag(nameStart)
      else this.end = at
      return
    }
    this.end = html.length
  }
}
