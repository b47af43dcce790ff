import { millisecondsInMinute } from 'date-fns/constants'
import type { Time } from '@/src/types'
import { toRss } from '@/src/feeds/testing/rss'
import sample from './sample.json'
import type { Mode } from './server'

interface SampleStory {
  category: string
  /** The age of the last report. */
  minutesAgo: number
  summary: string
  /** By outlet, earliest first. */
  headlines: Partial<Record<string, string>>
}

const MINUTES_BETWEEN_REPORTS = 13
/** The stories are published anew this often, so that a demo left running still has Live ones. */
const EDITION = 45 * millisecondsInMinute

const outlets = new Map(Object.entries(sample.outlets))
const stories: SampleStory[] = sample.stories

function itemsOf(outlet: string, feedUrl: string, editionAt: Time): Parameters<typeof toRss>[1] {
  return stories.flatMap(({ category, minutesAgo, summary, headlines }, index) => {
    const title = headlines[outlet]
    if (!title) return []
    const laterReports = Object.keys(headlines).reverse().indexOf(outlet)
    return {
      title,
      summary,
      link: new URL(`${editionAt}/${index}`, feedUrl).href,
      publishedAt: editionAt - (minutesAgo + laterReports * MINUTES_BETWEEN_REPORTS) * millisecondsInMinute,
      categories: [category]
    }
  })
}

/** Invented news from invented outlets, which needs no network. */
export function sampleMode(): Mode {
  let editionAt = -Infinity
  return {
    notice: 'Sample news',
    sources: 'sample',
    async answer({ url }: Request, now: Time): Promise<Response | null> {
      const id = /^https:\/\/(\w+)\.example\//.exec(url)?.[1] ?? ''
      const outlet = outlets.get(id)
      if (!outlet) return null
      if (now - editionAt >= EDITION) editionAt = now
      return new Response(toRss(outlet.name, itemsOf(id, url, editionAt)), { headers: { 'content-type': 'application/rss+xml' } })
    }
  }
}
