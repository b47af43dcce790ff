import type { FeedStatus, News, Preferences, RefreshRecord, SavedArticle, SourceChoices, ViewLayout } from '@/src/types'
import { finish, type WorkRunner } from '@/src/work'
import { cached, durable, type Cached, type Durable, type Stored } from './access'
import { backedUpPageStores } from './backupCopy'
import { linkClusters } from './news'
import { ARTICLES, CLUSTERS, EXPIRED_IDS } from './newsTables'
import { openPages, type Pages } from './pages'
import { asSavedList, SAVED } from './saved'
import { cachePageStores, type KeyValueStore } from './pageStore'
import { LAST_REFRESH, LAYOUTS, PREFERENCES, SOURCE_CHOICES, STATUSES } from './tables'

export type { Cached, Durable, KeyValueStore }

export interface Storage {
  preferences: Durable<Preferences | null>
  sourceChoices: Durable<SourceChoices>
  /** Newest first. */
  saved: Durable<SavedArticle[]>
  news: Cached<News>
  /** By feed id. */
  statuses: Cached<Record<string, FeedStatus>>
  /** By view. */
  layouts: Cached<Record<string, ViewLayout>>
  lastRefresh: Cached<RefreshRecord>
}

/** Room for several pages of Saved, yet little of the board is lost if the disk was not full after all. */
const PAGES_TO_EVICT = 10
const ONLY_ID = 'value'
const NEVER_REFRESHED: RefreshRecord = { updatedAt: null, rankedAt: null }

/** Small writes wait for no timer, since a phone stops timers when the app leaves the screen. */
const atOnce: WorkRunner = async (work) => finish(work)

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

export function openStorage(store: KeyValueStore, run: WorkRunner): Storage {
  const cache = cachePageStores(store)
  const articlePages = openPages(ARTICLES, cache, run)
  const clusterPages = openPages(CLUSTERS, cache, run)
  const expiredIdPages = openPages(EXPIRED_IDS, cache, run)
  const backedUp = backedUpPageStores(store, () => articlePages.evict(PAGES_TO_EVICT))

  const news: Stored<News> = {
    async load() {
      const [articles, clusters, expiredIds] = await Promise.all([articlePages.load(), clusterPages.load(), expiredIdPages.load()])
      return { articles, clusters: linkClusters(articles, clusters), expiredIds }
    },
    async save({ articles, clusters, expiredIds }) {
      // An id is remembered before its article goes, or an interruption would let it return as new. A failure stops no later table.
      await expiredIdPages.save(expiredIds).catch(() => {})
      await clusterPages.save(clusters).catch(() => {})
      await articlePages.save(articles)
    }
  }

  return {
    preferences: durable(asValue(openPages(PREFERENCES, backedUp, atOnce), null)),
    sourceChoices: durable(asValue(openPages(SOURCE_CHOICES, backedUp, atOnce), { custom: [], switches: {} })),
    saved: durable(asSavedList(openPages(SAVED, backedUp, atOnce))),
    news: cached(news, { articles: new Map(), clusters: new Map(), expiredIds: new Map() }),
    statuses: cached(asRecord(openPages(STATUSES, cache, atOnce)), {}),
    layouts: cached(asRecord(openPages(LAYOUTS, cache, atOnce)), {}),
    lastRefresh: cached(asValue(openPages(LAST_REFRESH, cache, atOnce), NEVER_REFRESHED), NEVER_REFRESHED)
  }
}
