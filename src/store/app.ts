import { createStore } from 'zustand/vanilla'

import { createFeedReader } from '@/src/feeds/http/reader'
import { NO_NEWS } from '@/src/stories/storyIndex'
import { isExpired } from '@/src/stories/retention'

import { createBoard, viewKeyOf, type BoardActions } from './board/board'
import { createLander } from './refresh/applyResults'
import { createPreferences, defaultPreferences, type PreferenceActions } from './preferences'
import { createRefresher, type Trigger } from './refresh/refresh'
import { createSaved, type SavedActions } from './saved'
import { createSchedule, type Schedule } from './refresh/schedule'
import { listSources, NO_CHOICES } from './sources/sourceList'
import { createSources, type SourceActions } from './sources/sources'
import type { AppState, AppStore, Services } from './state'

export interface App {
  store: AppStore
  board: BoardActions
  preferences: PreferenceActions
  saved: SavedActions
  sources: SourceActions
  schedule: Schedule
  /** Reads storage and shows the cached board. It makes no network call. */
  load(): Promise<void>
  refresh(trigger: Trigger): Promise<void>
}

export function createApp(services: Services): App {
  const { storage, now } = services
  const store = createStore<AppState>(() => ({
    loaded: false,
    preferences: defaultPreferences(services.deviceCountry),
    choices: NO_CHOICES,
    statuses: {},
    sources: [],
    saved: [],
    news: NO_NEWS,
    lastRefresh: { updatedAt: null, rankedAt: null, offline: false },
    board: null,
    holds: { touch: false, sheet: false },
    heldRefresh: null,
    refreshing: false,
    awaitingSources: true,
    notice: null
  }))
  const reader = createFeedReader(services)
  const board = createBoard(store, services)
  const lander = createLander(store, services, board)
  const refresher = createRefresher(store, services, reader, lander, board)
  const preferences = createPreferences(store, services)
  const saved = createSaved(store, services)
  const sources = createSources(store, services, reader, refresher)
  const unread = new Set<{ load(): Promise<void> }>([preferences, sources, saved])

  /** What cannot be read now is left untouched in storage, and tried again at each refresh. */
  async function loadReaderData(): Promise<void> {
    await Promise.allSettled([...unread].map((part) => part.load().then(() => unread.delete(part))))
    if (unread.size > 0) store.setState({ notice: { kind: 'readFailed' } })
  }

  function relistSources(): void {
    const { preferences: home, choices, statuses } = store.getState()
    store.setState({ sources: listSources(services.builtInFeeds(home), choices, statuses) })
  }

  store.subscribe((state, before) => {
    if (!before.loaded) return
    const moved = state.preferences.country !== before.preferences.country || state.preferences.region !== before.preferences.region
    if (moved || state.choices !== before.choices || state.statuses !== before.statuses) {
      relistSources()
      refresher.followSources(state.sources)
    }
    if (viewKeyOf(state.preferences) !== viewKeyOf(before.preferences)) board.compose()
  })

  async function load(): Promise<void> {
    const [news, stored, statuses, layouts] = await Promise.all([
      storage.news.read(),
      storage.lastRefresh.read(),
      storage.statuses.read(),
      storage.layouts.read(),
      loadReaderData()
    ])
    // The board comes back exactly as it was left, unless that moment is too old, or by today's clock yet to come.
    const resumable = stored.rankedAt !== null && stored.rankedAt <= now() && !isExpired(stored.rankedAt, now())
    const lastRefresh = { updatedAt: stored.updatedAt, rankedAt: resumable ? stored.rankedAt : now(), offline: false }
    lander.load({ news, lastRefresh })
    board.load(layouts)
    store.setState({ news, lastRefresh, statuses })
    relistSources()
    store.setState({ loaded: true })
    board.compose()
  }

  async function refresh(trigger: Trigger): Promise<void> {
    if (!store.getState().loaded) return
    if (unread.size > 0) await loadReaderData()
    await refresher.refresh(trigger)
  }

  const schedule = createSchedule(store, now, () => void refresh('cycle'))
  return { store, board, preferences, saved, sources, schedule, load, refresh }
}
