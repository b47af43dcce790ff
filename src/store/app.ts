import { createStore } from 'zustand/vanilla'

import { createFeedReader } from '@/src/feeds/http/reader'
import type { Time } from '@/src/types'

import { createBoard, type BoardActions } from './board/board'
import { NO_BOARD } from './board/boardState'
import { pull } from './board/pull'
import { createPreferences, defaultPreferences, type PreferenceActions } from './preferences'
import { createResultPipeline } from './refresh/applyResults'
import { createRefresher, type Trigger } from './refresh/refresh'
import { BEFORE_ANY_REFRESH } from './refresh/refreshState'
import { createSchedule, type Schedule } from './refresh/schedule'
import { createSaved, type SavedActions } from './saved'
import { createSourceList } from './sources/sourceList'
import { createSources, type SourceActions } from './sources/sources'
import { NO_SOURCES } from './sources/sourcesState'
import type { AppState, AppStore, Services } from './state'

/** What a start waits for on screen. */
interface Drawing {
  canDraw: Promise<void>
  untilDrawn(): Promise<void>
}

export interface App {
  store: AppStore
  board: BoardActions
  preferences: PreferenceActions
  saved: SavedActions
  sources: SourceActions
  schedule: Pick<Schedule, 'setForeground' | 'setConnected'>
  /** The phone's clock, corrected by the hosts' if it is far off. */
  now(): Time
  /** Shows the stored board from a few small records, then reads the rest. Only the first call does anything. It makes no network call. */
  load(drawing?: Drawing): Promise<void>
  /** Resolves once the board shows the results, or is held. A pull ends with a notice of what it brought. */
  refresh(trigger: Exclude<Trigger, 'owed'>): Promise<void>
}

const initialState = (country: string): AppState => ({
  loaded: false,
  preferences: defaultPreferences(country),
  ...NO_SOURCES,
  saved: [],
  ...BEFORE_ANY_REFRESH,
  ...NO_BOARD,
  openStoryId: null,
  notice: null
})

export function createApp(services: Services): App {
  const store = createStore<AppState>(() => initialState(services.deviceCountry))
  const now = (): Time => services.now() + store.getState().clockOffset

  const sourceList = createSourceList(store, services)
  const pipeline = createResultPipeline(store, services, now, sourceList)
  const refresher = createRefresher(store, now, createFeedReader(services), pipeline)
  const schedule = createSchedule(store, services.now, refresher, {
    areFeedsKnown: () => !unread.has(preferences) && !unread.has(sources),
    readAgain: () => loadUnread()
  })
  const fetchNewSources = (): void => void schedule.refresh('owed')

  const board = createBoard(store, services, now)
  const preferences = createPreferences(store, services, { sourceList, fetchNewSources, replanRefreshes: schedule.replan })
  const saved = createSaved(store, services.storage, now)
  const { readFeed, accept } = refresher
  const sources = createSources(store, services, { sourceList, readFeed, fetchNewSources, accept, forgetFeed: pipeline.forgetFeed })
  const unread = new Set<{ load(): Promise<void> }>([preferences, sources, saved])
  let loading: Promise<void> | undefined

  /** What cannot be read now is left untouched in storage, and tried again at each refresh. */
  async function loadUnread(parts = [...unread]): Promise<void> {
    await Promise.allSettled(parts.map((part) => part.load().then(() => unread.delete(part))))
    if (parts.some((part) => unread.has(part))) store.setState({ notice: { kind: 'readFailed' } })
  }

  async function load(drawing?: Drawing): Promise<void> {
    const [record] = await Promise.all([services.storage.lastRefresh.read(), loadUnread([preferences])])
    store.setState({ rankedAt: record.rankedAt, clockOffset: record.clockOffset })
    await board.load(drawing?.canDraw)
    // Reading the articles would hold back the stored board's first frame.
    await drawing?.untilDrawn()
    const [stored] = await Promise.all([pipeline.load(record), loadUnread([sources, saved])])
    sourceList.setState({ ...stored, loaded: true })
    await board.whenCurrent()
  }

  async function refresh(trigger: Trigger): Promise<void> {
    if (trigger === 'pull') return pull({ store, services, board, now }, () => schedule.refresh('pull'))
    await schedule.refresh(trigger)
    await board.whenCurrent()
  }

  return { store, board, preferences, saved, sources, schedule, now, load: (drawing) => (loading ??= load(drawing)), refresh }
}
