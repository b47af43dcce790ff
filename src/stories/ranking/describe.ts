import type { Feed, StoryCluster, Time } from '@/src/types'
import { voteCategory } from '../categories/category'
import { leadOf } from './headline'
import type { FeedsById } from '../intake'
import { byTimeThenLink } from '../order'
import type { Story } from '../clustering/story'

function addOnce<Item>(items: Item[], item: Item): void {
  if (!items.includes(item)) items.push(item)
}

function isSame(a: StoryCluster, b: StoryCluster): boolean {
  return (Object.keys(a) as (keyof StoryCluster)[]).every((field) => String(a[field]) === String(b[field]))
}

/** The story as the rest of the app sees it; the same object as before if nothing in it changed. */
export function describe(story: Story, feeds: FeedsById): StoryCluster {
  const articles = story.entries.sort((a, b) => byTimeThenLink(a.article, b.article)).map((entry) => entry.article)
  const publishers: string[] = []
  const regions: Feed['region'][] = []
  const countries: string[] = []
  let firstSeenAt: Time = Infinity
  let latestKnownAt: Time | undefined
  for (const { article, feed } of story.entries) {
    addOnce(publishers, feed.publisher)
    firstSeenAt = Math.min(firstSeenAt, article.fetchedAt)
    if (!article.timeUnknown) latestKnownAt = article.publishedAt
    for (const id of article.sourceIds) {
      const { region, country } = feeds.get(id) ?? feed
      addOnce(regions, region)
      if (country) addOnce(countries, country)
    }
  }
  const lead = leadOf(story).article
  const cluster: StoryCluster = {
    id: story.id,
    headline: lead.title,
    leadArticleId: lead.id,
    articleIds: articles.map((article) => article.id),
    sourceCount: publishers.length,
    firstSeenAt,
    latestAt: latestKnownAt ?? story.latestAt,
    category: voteCategory(articles),
    regions: regions.sort(),
    countries: countries.sort()
  }
  return story.shown && isSame(cluster, story.shown) ? story.shown : cluster
}
