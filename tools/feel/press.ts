import { REGIONS } from '@/src/types'

import { generateDay } from '../bench/generate'
import type { Mode } from '../demo/server'
import { toRss } from '../rss'

const LATE_ARTICLES = 30

/** Generated news from 50 feeds. Each feed's second answer and on carry the day's last 30 articles as well. */
export function generatedMode(articleCount: number): Mode {
  const { feeds, articles, now } = generateDay(articleCount)
  const answered = new Set<string>()
  return {
    startsAt: now,
    sources: feeds.map((feed, index) => ({
      ...feed,
      publisherCountry: 'US',
      ...(index % 3 === 0 ? { region: 'north-america', country: 'US' } : { region: REGIONS[index % REGIONS.length] })
    })),
    async answer({ url }: Request): Promise<Response | null> {
      const feed = feeds.find((one) => one.url === url)
      if (!feed) return null
      const published = answered.has(url) ? articles : articles.slice(0, -LATE_ARTICLES)
      answered.add(url)
      return new Response(
        toRss(
          feed.name,
          published.filter(({ feedId }) => feedId === feed.id)
        )
      )
    }
  }
}
