import { finish } from '@/src/work'
import { parseFeed, type ParsedFeed } from '../parser'

/** The entry point that another engine runs. */
export const main = (texts: string[]): (ParsedFeed | null)[] =>
  texts.map((text) => finish(parseFeed(text, 'https://feeds.example/news/feed.xml')))
