import { readFileSync } from 'node:fs'
import { decodeFeed } from '@/src/feeds/http/decode'
import { parseFeed } from '@/src/feeds/parser'
import { finish } from '@/src/work'
import type { InspectCommand } from './command'

const FEED_URL = 'https://feeds.example/news/feed.xml'

function inspectFeed(file: string): unknown {
  const feed = finish(parseFeed(decodeFeed(readFileSync(file), null), FEED_URL))
  if (!feed) return { error: 'Not a valid feed' }
  const items = feed.items.map((item) => ({
    ...item,
    publishedAt: item.publishedAt === null ? null : new Date(item.publishedAt).toISOString()
  }))
  return { ...feed, items }
}

export const run: InspectCommand = function* (files) {
  if (files.length === 0) throw new Error('Usage: npm run -s inspect -- feed FILE…')
  for (const file of files) yield inspectFeed(file)
}
