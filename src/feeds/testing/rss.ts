import { encode } from 'html-entities'
import type { FeedItem } from '@/src/types'

type RssItem = Pick<FeedItem, 'title' | 'link'> & Partial<FeedItem>

const element = (name: string, text: string): string => `<${name}>${encode(text, { level: 'xml' })}</${name}>`

function toRssItem({ title, link, summary, publishedAt, categories = [] }: RssItem): string {
  const fields = [
    element('title', title),
    element('link', link),
    summary ? element('description', summary) : '',
    typeof publishedAt === 'number' ? element('pubDate', new Date(publishedAt).toUTCString()) : '',
    ...categories.map((category) => element('category', category))
  ]
  return `<item>${fields.join('')}</item>\n`
}

/** An RSS 2.0 document. Its dates hold whole seconds. */
export function toRss(title: string, items: RssItem[]): string {
  const channel = `<channel>${element('title', title)}\n${items.map(toRssItem).join('')}</channel>`
  return `<?xml version="1.0" encoding="UTF-8"?>\n<rss version="2.0">${channel}</rss>\n`
}
