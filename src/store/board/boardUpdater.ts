import type { Viewport } from '@/src/layout/geometry'
import type { Ranker } from '@/src/stories/ranking/ranking'
import { LIVE_WINDOW } from '@/src/stories/ranking/score'
import type { BoardRecord, RankedStory, Time } from '@/src/types'
import { finish, inOneStep, type Work } from '@/src/work'

import { isHeld, type AppState, type AppStore, type Board, type Services } from '../state'
import { placeStories, rankingTime, rankNearViews, rankView, type Placement } from './deriveBoard'
import { emptyReason } from './emptyReason'
import { viewKeyOf } from './views'
import type { Visit } from './visit'

/** The only writer of the store's `board`. It follows the rest of the state by itself. */
export interface BoardUpdater {
  /** Shown until the articles are read. */
  setStoredBoard(record: BoardRecord | null): void
  /** Another view or width is shown at once. New results are worked out in slices, and wait out a hold. */
  update(): void
  /** Live drops a story as it passes the hour. */
  planLiveExpiry(): void
  whenCurrent(): Promise<void>
}

/** By then the new bubbles have been drawn. */
const IDLE_AFTER_MS = 1000

interface Context {
  run: Services['run']
  now: () => Time
  ranker: () => Ranker
}

export function createBoardUpdater(store: AppStore, visit: Visit, { run, now, ranker }: Context): BoardUpdater {
  const { places } = visit
  let storedBoard: BoardRecord | null = null
  /** The board is behind the state, because it was held or is still being worked out. */
  let outdated = false
  let derivation = Promise.resolve()
  let derivations = 0
  let idleTimer: ReturnType<typeof setTimeout> | undefined
  let liveTimer: ReturnType<typeof setTimeout> | undefined

  function show(state: AppState, stories: RankedStory[], { layout, scrollY }: Placement, rankedFrom: Board['rankedFrom']): void {
    const { board: before, preferences: view } = store.getState()
    const viewKey = viewKeyOf(view)
    const staysScrolled = before?.viewKey === viewKey && scrollY === (places.of(viewKey)?.scrollY ?? 0)
    const reason = stories.length === 0 && rankedFrom ? emptyReason(state, rankedFrom.ranker, rankingTime(state, now())) : null
    places.update(viewKey, { layout, scrollY })
    const scroll = staysScrolled ? before.scroll : { y: scrollY }
    const minHeight = scrollY + visit.viewport!.height
    store.setState({ board: { viewKey, view, stories, layout, scroll, minHeight, emptyReason: reason, rankedFrom } })
    visit.updateMarkers()
  }

  function planLiveExpiry(): void {
    clearTimeout(liveTimer)
    const { board } = store.getState()
    if (!visit.visible || !board?.view.liveOnly || board.stories.length === 0) return
    liveTimer = setTimeout(update, Math.min(...board.stories.map(({ latestAt }) => latestAt)) + LIVE_WINDOW + 1 - now())
  }

  function planNearViews(): void {
    clearTimeout(idleTimer)
    if (visit.visible) idleTimer = setTimeout(() => void run(rankNearViews(store.getState(), ranker(), now())), IDLE_AFTER_MS)
  }

  function* derive(viewport: Viewport, isWanted: () => boolean): Work<void> {
    const state = store.getState()
    const viewKey = viewKeyOf(state.preferences)
    const rankedFrom = { news: state.news, ranker: ranker() }
    const stories = yield* rankView(state, rankedFrom.ranker, now())
    if (!isWanted()) return
    const catchUp = visit.catchUpOf(viewKey)
    const placement = placeStories(stories, places.of(viewKey), viewport, !isHeld(state) && catchUp.wantsPacking(state, now()))
    // Drawing follows at once, so it gets a slice of its own.
    yield
    if (!isWanted()) return
    outdated = isHeld(state)
    if (!isHeld(state) && stories.length > 0) catchUp.noteShown(state, now())
    if (store.getState().board?.rankedFrom?.news !== state.news) planNearViews()
    show(state, stories, placement, rankedFrom)
    planLiveExpiry()
    void run(inOneStep(() => visit.storePlaces()))
  }

  function showStoredBoard(viewport: Viewport): void {
    const state = store.getState()
    const viewKey = viewKeyOf(state.preferences)
    const view = places.of(viewKey)
    if (!view || storedBoard?.viewKey !== viewKey || rankingTime(state, now()) !== state.rankedAt) return store.setState({ board: null })
    const placement = placeStories(storedBoard.stories, view, viewport, false)
    show(state, storedBoard.stories, placement, null)
  }

  function update(): void {
    const { viewport } = visit
    const { board, loaded, preferences } = store.getState()
    if (!viewport) return
    if (!loaded) return showStoredBoard(viewport)
    const number = ++derivations
    outdated = true
    if (board?.viewKey !== viewKeyOf(preferences) || board.layout.width !== viewport.width) {
      visit.noteSeen()
      return finish(derive(viewport, () => true))
    }
    const isWanted = (): boolean => number === derivations && (!isHeld(store.getState()) || !board.rankedFrom)
    if (isWanted()) derivation = run(derive(viewport, isWanted))
  }

  function isAffected(state: AppState, before: AppState): boolean {
    if (state.loaded !== before.loaded || viewKeyOf(state.preferences) !== viewKeyOf(before.preferences)) return true
    if (!state.loaded) return false
    if (state.news !== before.news || state.rankedAt !== before.rankedAt || (outdated && isHeld(before) && !isHeld(state))) return true
    if (state.sources !== before.sources && ranker() !== state.board?.rankedFrom?.ranker) return true
    const refreshChanged = state.problem !== before.problem || !state.progress !== !before.progress || state.sources !== before.sources
    return refreshChanged && (state.board?.stories.length === 0 || !visit.catchUp?.isOver)
  }

  store.subscribe((state, before) => isAffected(state, before) && update())

  return {
    setStoredBoard(record) {
      storedBoard = record
      update()
    },
    update,
    planLiveExpiry,
    whenCurrent: () => derivation
  }
}
