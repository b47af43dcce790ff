import { NO_NEWS, withArticles } from '@/src/stories/news'
import { NO_MARKS } from '@/src/types'
import type { BoardRecord, FeedStatus, Marks, News, Preferences, RefreshRecord, SavedArticle, SourceChoices, ViewState } from '@/src/types'
import { inOneStep, runAtOnce, type WorkRunner } from '@/src/work'
import { cached, durable, type Cached, type Durable, type Stored } from './access'
import { backedUpPageStores } from './backupCopy'
import { ARTICLES, EXPIRED } from './newsTables'
import { openPages, type Pages } from './pages'
import { cachePageStores, plainPageStores, withSecondRead, type KeyValueStore } from './pageStore'
import { asSavedList, SAVED } from './saved'
import { BOARD, MARKS, VIEWS } from './tables/board'
import { PREFERENCES, SOURCE_CHOICES } from './tables/choices'
import { LAST_REFRESH, STATUSES } from './tables/refresh'

export type { Cached, Durable, KeyValueStore }

export interface Storage {
  preferences: Durable<Preferences | null>
  sourceChoices: Durable<SourceChoices>
  /** Newest first. */
  saved: Durable<SavedArticle[]>
  news: Cached<News>
  /** By feed id. */
  statuses: Cached<Record<string, FeedStatus>>
  /** By view key. */
  views: Cached<Record<string, ViewState>>
  board: Cached<BoardRecord | null>
  marks: Cached<Marks>
  lastRefresh: Cached<RefreshRecord>
}

/** Room for several pages of Saved. */
const PAGES_TO_EVICT = 10
const ONLY_ID = 'value'
const NEVER_REFRESHED: RefreshRecord = { clockOffset: 0, rankedAt: null, articleCount: null }

function asValue<Item, Absent extends Item | null>(pages: Pages<Item>, absent: Absent): Stored<Item | Absent> {
  return {
    load: async () => (await pages.load()).get(ONLY_ID) ?? absent,
    save: (value) => pages.save(new Map(value === null ? [] : [[ONLY_ID, value]]))
  }
}

function asRecord<Item>(pages: Pages<Item>): Stored<Record<string, Item>> {
  return {
    load: async () => Object.fromEntries(await pages.load()),
    save: (record) => pages.save(new Map(Object.entries(record)))
  }
}

/** Release 1.0 also stored each cluster's description, which follows from its articles. */
async function removeClusterPages(store: KeyValueStore): Promise<void> {
  const pages = plainPageStores(store)('clusters', (text) => text)
  await Promise.all((await pages.list()).map(pages.remove))
}

/** Only the news goes through `run`. The small tables wait for no timer, since a phone stops timers when the app leaves the screen. */
export function openStorage(disk: KeyValueStore, run: WorkRunner): Storage {
  const store = withSecondRead(disk)
  const articlePages = openPages(ARTICLES, cachePageStores(store, run), run)
  const expiredPages = openPages(EXPIRED, cachePageStores(store, run), run)
  const cache = cachePageStores(store, runAtOnce)
  const backedUp = backedUpPageStores(store, () => articlePages.evict(PAGES_TO_EVICT))

  const news: Stored<News> = {
    async load() {
      const [articles, expired] = await Promise.all([articlePages.load(), expiredPages.load(), removeClusterPages(store).catch(() => {})])
      return run(inOneStep(() => ({ ...withArticles(NO_NEWS, [], articles.values()), expired })))
    },
    async save({ articles, expired }) {
      // An article is noted as expired before it goes, or an interruption would let it return as new. On a full disk it must go anyway.
      await expiredPages.save(expired).catch(() => {})
      await articlePages.save(articles)
    }
  }

  return {
    preferences: durable(asValue(openPages(PREFERENCES, backedUp, runAtOnce), null)),
    sourceChoices: durable(asValue(openPages(SOURCE_CHOICES, backedUp, runAtOnce), { custom: [], switches: {} })),
    saved: durable(asSavedList(openPages(SAVED, backedUp, runAtOnce))),
    news: cached(news, NO_NEWS),
    statuses: cached(asRecord(openPages(STATUSES, cache, runAtOnce)), {}),
    views: cached(asRecord(openPages(VIEWS, cache, runAtOnce)), {}),
    board: cached(asValue(openPages(BOARD, cache, runAtOnce), null), null),
    marks: cached(asValue(openPages(MARKS, cache, runAtOnce), NO_MARKS), NO_MARKS),
    lastRefresh: cached(asValue(openPages(LAST_REFRESH, cache, runAtOnce), NEVER_REFRESHED), NEVER_REFRESHED)
  }
}
