import type { FeedItem } from '@/src/types'
import type { Work } from '@/src/work'
import { parseDate } from './dates'
import { canonicalLink, resolveLink } from './links'
import { bareValue, detach, plainText } from './text'
import { attributesOf, nextTag, UNCLOSED, type XmlElement } from './xml'

export interface ParsedFeed {
  kind: 'rss' | 'atom'
  title: string
  language: string | null
  items: FeedItem[]
}

function toItem(text: string, children: XmlElement[], base: string): FeedItem | null {
  const all = (...names: string[]): XmlElement[] => names.flatMap((name) => children.filter((child) => child.name === name))
  const content = (element: XmlElement): string => (element.end === UNCLOSED ? '' : text.slice(element.start, element.end))
  const first = (limit: number, ...names: string[]): string =>
    all(...names).reduce((found, element) => found || plainText(content(element), limit), '')
  const title = first(300, 'title', 'dc:title')
  const link = all('feedburner:origlink', 'link', 'guid')
    .map((element) => {
      const attributes = attributesOf(element)
      const value = (attributes.get('rel') ?? 'alternate') === 'alternate' && (attributes.get('href') ?? bareValue(content(element)))
      return value && canonicalLink(element.name === 'guid' ? value : resolveLink(value, base))
    })
    .find(Boolean)
  if (!title || !link) return null
  return {
    title,
    link: detach(link),
    summary: first(300, 'description', 'summary', 'content:encoded', 'content'),
    publishedAt: parseDate(first(80, 'pubdate', 'published', 'dc:date', 'updated')),
    categories: all('category', 'dc:subject').map((element) => plainText(attributesOf(element).get('term') ?? content(element), 100))
  }
}

/** Null if the text is not an RSS or Atom feed. */
export function* parseFeed(text: string, feedUrl: string): Work<ParsedFeed | null> {
  const root = nextTag(text, 0)
  if (!root || !['rss', 'rdf:rdf', 'feed'].includes(root.name)) return null
  const feed: ParsedFeed = { kind: root.name === 'feed' ? 'atom' : 'rss', title: '', language: null, items: [] }
  let children: XmlElement[] = []
  for (let tag = nextTag(text, root.start); tag; tag = nextTag(text, tag.start)) {
    const { name } = tag
    if (name === 'item' || name === 'entry') {
      const item = tag.closes && toItem(text, children, feedUrl)
      if (item) feed.items.push(item)
      children = []
      yield
    } else if (!tag.closes) children.push(tag)
    else {
      const index = children.findIndex((child) => child.name === name && child.end === UNCLOSED)
      if (index < 0) continue
      children[index].end = tag.at
      children.length = index + 1
      if (name === 'title') feed.title ||= plainText(text.slice(children[index].start, tag.at), 100)
    }
  }
  return feed
}
