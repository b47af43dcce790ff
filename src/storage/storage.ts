import type { FeedStatus, News, Preferences, RefreshRecord, SavedArticle, SourceChoices, ViewLayout } from '@/src/types'
import { finish, type WorkRunner } from '@/src/work'
import { cached, kept, type Cached, type Kept, type Stored } from './access'
import { mirroredShelves } from './mirror'
import { linkClusters } from './news'
import { ARTICLES, CLUSTERS, RETIRED } from './newsTables'
import { openPages, type Pages } from './pages'
import { asSavedList, SAVED } from './saved'
import { cacheShelves, type KeyValueStore } from './shelf'
import { LAST_REFRESH, LAYOUTS, PREFERENCES, SOURCE_CHOICES, STATUSES } from './tables'

export type { Cached, Kept, KeyValueStore }

export interface Storage {
  preferences: Kept<Preferences | null>
  sourceChoices: Kept<SourceChoices>
  /** Newest first. */
  saved: Kept<SavedArticle[]>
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
  const cache = cacheShelves(store)
  const articlePages = openPages(ARTICLES, cache, run)
  const clusterPages = openPages(CLUSTERS, cache, run)
  const retiredPages = openPages(RETIRED, cache, run)
  const mirror = mirroredShelves(store, () => articlePages.evict(PAGES_TO_EVICT))

  const news: Stored<News> = {
    async load() {
      const [articles, clusters, retired] = await Promise.all([articlePages.load(), clusterPages.load(), retiredPages.load()])
      return { articles, clusters: linkClusters(articles, clusters), retired }
    },
    async save({ articles, clusters, retired }) {
      // An article is retired before it goes, or an interruption would let it return as new. A failure stops no later table.
      await retiredPages.save(retired).catch(() => {})
      await clusterPages.save(clusters).catch(() => {})
      await articlePages.save(articles)
    }
  }

  return {
    preferences: kept(asValue(openPages(PREFERENCES, mirror, atOnce), null)),
    sourceChoices: kept(asValue(openPages(SOURCE_CHOICES, mirror, atOnce), { custom: [], switches: {} })),
    saved: kept(asSavedList(openPages(SAVED, mirror, atOnce))),
    news: cached(news, { articles: new Map(), clusters: new Map(), retired: new Map() }),
    statuses: cached(asRecord(openPages(STATUSES, cache, atOnce)), {}),
    layouts: cached(asRecord(openPages(LAYOUTS, cache, atOnce)), {}),
    lastRefresh: cached(asValue(openPages(LAST_REFRESH, cache, atOnce), NEVER_REFRESHED), NEVER_REFRESHED)
  }
}
