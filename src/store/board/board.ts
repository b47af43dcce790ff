import type { Viewport } from '@/src/layout/geometry'
import { Ranker } from '@/src/stories/ranking/ranking'
import { LIVE_WINDOW } from '@/src/stories/ranking/score'
import type { BoardRecord, Circle, RankedStory, Source, Time, ViewLayout, ViewState } from '@/src/types'
import { finish, inOneStep, type Work } from '@/src/work'

import { enabledSources } from '../sources/sourceList'
import { isHeld, type AppState, type AppStore, type Board, type Services } from '../state'
import { CatchUp } from './catchUp'
import { placeStories, rankingTime, rankView, type Placement } from './deriveBoard'
import { emptyReason } from './emptyReason'
import { Places } from './places'
import { viewKeyOf } from './views'

/** What the screen tells the board. The board follows the rest of the state by itself. */
export interface BoardActions {
  /** Reads the places, and shows the stored board if the viewport is known. */
  load(canDraw?: Promise<void>): Promise<void>
  setViewport(viewport: Viewport): void
  /** Whether the board is on screen: its tab is chosen and the app is in the foreground. */
  setVisible(visible: boolean): void
  setTouching(touching: boolean): void
  setOpenStory(id: string | null): void
  scrolled(scrollY: number): void
  /** Where the circles of `layout` have drifted to. */
  drifted(layout: ViewLayout, circles: Circle[]): void
  scrollY(): number
  /** Where a bubble of the view in use stands now. */
  circleOf(id: string): Circle | undefined
  /** Resolves once the board shows the latest news, or is held. */
  whenCurrent(): Promise<void>
  /** Reads the news as the sources that are on show it. */
  ranker(): Ranker
}

const STORE_PLACES_MS = 5000

const signatureOf = (sources: Source[]): string => String(enabledSources(sources).map(({ id, publisher }) => `${id} ${publisher}`))

export function createBoard(store: AppStore, { storage, run, language }: Services, now: () => Time): BoardActions {
  const places = new Places(storage)
  let viewport: Viewport | null = null
  let visible = false
  let storedBoard: BoardRecord | null = null
  let catchUp: { viewKey: string; progress: CatchUp | null } | null = null
  let known: { sources: Source[]; signature: string; ranker: Ranker } | undefined
  /** The board is behind the state, because it was held or is still being worked out. */
  let outdated = false
  let derivation = Promise.resolve()
  let derivations = 0
  let liveTimer: ReturnType<typeof setTimeout> | undefined
  let storeTimer: ReturnType<typeof setTimeout> | undefined

  function ranker(): Ranker {
    const { sources } = store.getState()
    if (known?.sources === sources) return known.ranker
    const signature = signatureOf(sources)
    known = { sources, signature, ranker: known?.signature === signature ? known.ranker : new Ranker(enabledSources(sources), language) }
    return known.ranker
  }

  const placeInUse = (): ViewState | undefined => places.of(store.getState().board?.viewKey ?? '')

  function noteSeen(): void {
    const { board } = store.getState()
    if (visible && board && catchUp?.viewKey === board.viewKey && !catchUp.progress) places.update(board.viewKey, { seenAt: now() })
  }

  function storePlaces(): void {
    clearTimeout(storeTimer)
    storeTimer = undefined
    const { board, news, loaded } = store.getState()
    if (!loaded || !board) return
    noteSeen()
    void places.store(news)
    void storage.board.write(board.view.liveOnly ? null : { viewKey: board.viewKey, stories: board.stories })
  }

  function updateMarkers(): void {
    const { board, markers: before } = store.getState()
    const markers = board && viewport && visible ? places.look(board.viewKey, viewport) : []
    if (JSON.stringify(markers) !== JSON.stringify(before)) store.setState({ markers })
  }

  function notePlace(change: Partial<ViewState>): void {
    places.update(store.getState().board!.viewKey, change)
    updateMarkers()
    storeTimer ??= setTimeout(storePlaces, STORE_PLACES_MS)
  }

  function show(state: AppState, stories: RankedStory[], { layout, scrollY }: Placement, rankedFrom: Board['rankedFrom']): void {
    const { board: before, preferences: view } = store.getState()
    const viewKey = viewKeyOf(view)
    const staysScrolled = before?.viewKey === viewKey && scrollY === (places.of(viewKey)?.scrollY ?? 0)
    const reason = stories.length === 0 && rankedFrom ? emptyReason(state, rankedFrom.ranker, rankingTime(state, now())) : null
    places.update(viewKey, { layout, scrollY })
    const scroll = staysScrolled ? before.scroll : { y: scrollY }
    store.setState({
      board: { viewKey, view, stories, layout, scroll, minHeight: scrollY + viewport!.height, emptyReason: reason, rankedFrom }
    })
    updateMarkers()
  }

  function planLiveExpiry(): void {
    clearTimeout(liveTimer)
    const { board } = store.getState()
    if (!visible || !board?.view.liveOnly || board.stories.length === 0) return
    liveTimer = setTimeout(follow, Math.min(...board.stories.map(({ latestAt }) => latestAt)) + LIVE_WINDOW + 1 - now())
  }

  function* derive(area: Viewport, isWanted: () => boolean): Work<void> {
    const state = store.getState()
    const viewKey = viewKeyOf(state.preferences)
    const rankedFrom = { news: state.news, ranker: ranker() }
    const stories = yield* rankView(state, rankedFrom.ranker, now())
    if (!isWanted()) return
    if (catchUp?.viewKey !== viewKey) catchUp = { viewKey, progress: CatchUp.ifDue(places.of(viewKey), now()) }
    const placement = placeStories(
      stories,
      places.of(viewKey),
      area,
      (kept) => catchUp?.progress?.wantsRepack(state, kept, area, now()) ?? false
    )
    // Drawing follows at once, so it gets a slice of its own.
    yield
    if (!isWanted()) return
    outdated = false
    if (catchUp.progress?.noteShown(state, stories.length, now())) catchUp.progress = null
    show(state, stories, placement, rankedFrom)
    planLiveExpiry()
    void run(inOneStep(storePlaces))
  }

  function showStoredBoard(area: Viewport): void {
    const state = store.getState()
    const view = places.of(viewKeyOf(state.preferences))
    if (!view || storedBoard?.viewKey !== viewKeyOf(state.preferences) || rankingTime(state, now()) !== state.rankedAt) {
      return store.setState({ board: null })
    }
    const { stories } = storedBoard
    show(
      state,
      stories,
      placeStories(stories, view, area, () => false),
      null
    )
  }

  /** Brings the board up to date. Another view or width is shown at once; new results are worked out in slices, and wait out a hold. */
  function follow(): void {
    const area = viewport
    const state = store.getState()
    if (!area) return
    if (!state.loaded) return showStoredBoard(area)
    const number = ++derivations
    const { board } = state
    outdated = true
    if (board?.viewKey !== viewKeyOf(state.preferences) || board.layout.width !== area.width) {
      noteSeen()
      return finish(derive(area, () => true))
    }
    const isWanted = (): boolean => number === derivations && (!isHeld(store.getState()) || !board.rankedFrom)
    if (isWanted()) derivation = run(derive(area, isWanted))
  }

  function isAffected(state: AppState, before: AppState): boolean {
    if (state.loaded !== before.loaded || viewKeyOf(state.preferences) !== viewKeyOf(before.preferences)) return true
    if (!state.loaded) return false
    if (state.news !== before.news || state.rankedAt !== before.rankedAt || (outdated && isHeld(before) && !isHeld(state))) return true
    if (state.sources !== before.sources && ranker() !== state.board?.rankedFrom?.ranker) return true
    const refreshChanged = state.problem !== before.problem || !state.progress !== !before.progress || state.sources !== before.sources
    return refreshChanged && (state.board?.stories.length === 0 || Boolean(catchUp?.progress))
  }

  store.subscribe((state, before) => isAffected(state, before) && follow())

  function hold(change: Partial<AppState>): void {
    const { board } = store.getState()
    // A touch on the skeleton is not a touch on the view.
    if (isHeld({ ...store.getState(), ...change }) && board?.stories.length) catchUp = { viewKey: board.viewKey, progress: null }
    store.setState(change)
  }

  return {
    ranker,
    async load(canDraw) {
      const [record] = await Promise.all([storage.board.read(), places.load(store.getState().rankedAt), canDraw])
      storedBoard = record
      follow()
    },
    setViewport(next) {
      const widthChanged = next.width !== viewport?.width
      viewport = next
      if (widthChanged) follow()
      else updateMarkers()
    },
    setVisible(isVisible) {
      if (!isVisible) storePlaces()
      visible = isVisible
      const { board } = store.getState()
      if (visible && board && !catchUp?.progress)
        catchUp = { viewKey: board.viewKey, progress: CatchUp.ifDue(places.of(board.viewKey), now()) }
      if (visible && (board?.view.liveOnly || catchUp?.progress)) follow()
      planLiveExpiry()
      updateMarkers()
    },
    setTouching: (touching) => hold({ touching }),
    setOpenStory: (openStoryId) => hold({ openStoryId }),
    scrolled(scrollY) {
      if (store.getState().board) notePlace({ scrollY: Math.max(0, scrollY) })
    },
    drifted(layout, circles) {
      if (store.getState().board?.layout === layout) notePlace({ layout: { ...layout, circles } })
    },
    scrollY: () => placeInUse()?.scrollY ?? 0,
    circleOf: (id) => placeInUse()?.layout.circles.find((circle) => circle.id === id),
    whenCurrent: () => derivation
  }
}
