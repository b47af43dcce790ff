import type { Feed, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { Grouping } from './clustering/grouping'
import { takeIn, type FeedItems } from './intake'
import { RETENTION } from './retention'

export type { FeedItems }

/** Turns one snapshot of the news into the next. */
export interface StoryIndex {
  /** So that only links not seen before need hashing. */
  idOfLink(link: string): string | undefined
  /** One at a time. `feeds` is every source that is on. Returns the same snapshot if nothing changed. */
  update(refresh: { feedItems: FeedItems[]; feeds: Feed[]; now: Time }): Work<News>
}

export const NO_NEWS: News = { articles: new Map(), clusters: new Map(), expiredIds: new Map() }

/** All that the index takes from the feeds. */
function signatureOf(feeds: Feed[]): string {
  const traits = feeds.map(({ id, publisher, region, country, language, priority }) => [id, publisher, region, country, language, priority])
  return traits.sort().join('\n')
}

function idsByLink({ articles }: News): Map<string, string> {
  const ids = new Map<string, string>()
  articles.forEach(({ link, id }) => ids.set(link, id))
  return ids
}

/** Instant: the index is built within the first update, and again whenever the feeds change. */
export function createStoryIndex(stored: News, retention: number = RETENTION): StoryIndex {
  let news = stored
  let ids: Map<string, string> | undefined
  let index: { grouping: Grouping; signature: string } | undefined

  return {
    idOfLink: (link) => (ids ??= idsByLink(news)).get(link),

    *update({ feedItems, feeds, now }) {
      const feedsById = new Map(feeds.map((feed) => [feed.id, feed]))
      const signature = signatureOf(feeds)
      let grouping = index?.signature === signature ? index.grouping : undefined
      const intake = yield* takeIn(news, { feedItems, feeds: feedsById, feedsChanged: !grouping, now, retention })
      if (grouping && intake.gone.size + intake.written.size === 0 && intake.expiredIds === news.expiredIds) return news

      // An update that never ends leaves the index half changed, so the next one must not find it.
      index = undefined
      if (!grouping) {
        grouping = new Grouping(feedsById)
        yield* grouping.restore(news, intake)
      }
      const next = yield* grouping.apply(news, intake)
      index = { grouping, signature }
      if (ids) {
        for (const id of intake.gone) ids.delete(news.articles.get(id)!.link)
        for (const { link, id } of intake.written.values()) ids.set(link, id)
      }
      return (news = next)
    }
  }
}
