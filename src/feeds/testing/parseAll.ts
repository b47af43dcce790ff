import { finish } from '@/src/work'
import { parseFeed, type ParsedFeed } from '../parser'

export const parse = (text: string): ParsedFeed | null => finish(parseFeed(text, 'https://feeds.example/news/feed.xml'))

/** The entry point that another engine runs. */
export const main = (texts: string[]): (ParsedFeed | null)[] => texts.map(parse)
