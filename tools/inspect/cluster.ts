import { readFileSync } from 'node:fs'
import { millisecondsInHour } from 'date-fns/constants'
import type { IdentifiedItem } from '@/src/stories/intake'
import { addTo } from '@/src/stories/lists'
import { NO_NEWS } from '@/src/stories/news'
import { createStoryIndex } from '@/src/stories/storyIndex'
import type { Feed, Time } from '@/src/types'
import { finish } from '@/src/work'
import type { InspectCommand } from './command'

interface Headline {
  title: string
  summary?: string
  source: string
  publishedAt: string
  language?: string | null
}

interface Line {
  feed: Feed
  item: IdentifiedItem & { publishedAt: Time }
}

function readLine(text: string, index: number): Line {
  const { title, summary = '', source, publishedAt, language = null }: Headline = JSON.parse(text)
  const time = Date.parse(publishedAt)
  if (typeof title !== 'string' || Number.isNaN(time)) throw new Error(`Line ${index + 1} needs a title and a publishedAt time`)
  const id = String(index).padStart(8, '0')
  return {
    feed: {
      // A feed for each line, so that no line is dropped as its feed's repeat or for its feed's length.
      id,
      name: source,
      url: '',
      publisher: source,
      region: 'global',
      country: null,
      language,
      defaultCategory: null,
      priority: 2
    },
    item: { id, title, summary, link: `https://headlines.example/${id}`, publishedAt: time, categories: [] }
  }
}

/** The first half as one refresh, the rest hour by hour. */
function inRefreshes(lines: Line[]): Line[][] {
  const half = Math.ceil(lines.length / 2)
  const hours = new Map<number, Line[]>()
  for (const line of lines.slice(half)) {
    const hour = Math.floor(line.item.publishedAt / millisecondsInHour)
    addTo(hours, hour, line)
  }
  return [lines.slice(0, half), ...hours.values()]
}

export const run: InspectCommand = ([file]) => {
  if (!file) throw new Error('Usage: npm run -s inspect -- cluster FILE')
  const lines = readFileSync(file, 'utf8')
    .split('\n')
    .filter((text) => text.trim())
    .map(readLine)
  const feeds = lines.map(({ feed }) => feed)
  const storyIndex = createStoryIndex(NO_NEWS, Infinity)
  let news = NO_NEWS
  for (const refresh of inRefreshes(lines)) {
    const feedItems = refresh.map(({ feed, item }) => ({ feed, firstFetch: false, items: [item] }))
    const now = refresh.reduce((latest, { item }) => Math.max(latest, item.publishedAt), 0)
    news = finish(storyIndex.update({ feedItems, feeds, now }))
  }
  return lines.map(({ item }) => ({ clusterId: news.articles.get(item.id)?.clusterId }))
}
