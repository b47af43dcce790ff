import pLimit from 'p-limit'

import { createStoryIndex, NO_NEWS, type FeedItems, type StoryIndex } from '@/src/stories/storyIndex'
import { isExpired } from '@/src/stories/retention'
import type { FeedItem } from '@/src/types'
import { inOneStep } from '@/src/work'

import type { BoardActions } from '../board/board'
import { enabledSources } from '../sources/sourceList'
import type { AppStore, RefreshReport, RefreshResult, Services } from '../state'

export interface Landing {
  feedItems: FeedItems[]
  record?: Partial<RefreshReport>
  /** Group `feedItems` from nothing, in place of the news so far. */
  afresh?: boolean
}

/** The way from parsed items to the board and to storage. */
export interface Lander {
  load(stored: RefreshResult): void
  identify(items: FeedItem[]): Promise<FeedItems['items']>
  land(landing: Landing): Promise<void>
}

/** Each hash is a native call, so a huge feed must not ask for all of them at once. */
const HASHES_AT_ONCE = 50

export function createLander(store: AppStore, { storage, now, hash, run }: Services, board: BoardActions): Lander {
  let storyIndex: StoryIndex = createStoryIndex(NO_NEWS)
  let lastRefresh = store.getState().lastRefresh
  const inTurn = pLimit(1)

  async function land({ feedItems, record, afresh }: Landing): Promise<void> {
    if (afresh) storyIndex = createStoryIndex(NO_NEWS)
    const feeds = enabledSources(store.getState().sources)
    const stillOn = feedItems.filter(({ feedId }) => feeds.some(({ id }) => id === feedId))
    const rankedAt = now()
    const news = await run(storyIndex.update({ feedItems: stillOn, feeds, now: rankedAt }))
    lastRefresh = { ...lastRefresh, ...record, rankedAt }
    // In a slice of its own, since placing and drawing follow in one piece.
    await run(inOneStep(() => board.show({ news, lastRefresh })))
    void storage.news.write(news)
    void storage.lastRefresh.write({ updatedAt: lastRefresh.updatedAt, rankedAt })
  }

  return {
    load(stored) {
      storyIndex = createStoryIndex(stored.news)
      lastRefresh = stored.lastRefresh
    },
    async identify(items) {
      const recent = items.filter(({ publishedAt }) => publishedAt === null || !isExpired(publishedAt, now()))
      const withId = async (item: FeedItem): Promise<FeedItems['items'][number]> => ({
        ...item,
        id: storyIndex.idOfLink(item.link) ?? (await hash(item.link))
      })
      const identified: FeedItems['items'] = []
      for (let start = 0; start < recent.length; start += HASHES_AT_ONCE) {
        identified.push(...(await Promise.all(recent.slice(start, start + HASHES_AT_ONCE).map(withId))))
      }
      return identified
    },
    land: (landing) => inTurn(land, landing)
  }
}
