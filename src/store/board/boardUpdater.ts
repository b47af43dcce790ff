import type { Viewport } from '@/src/layout/geometry'
import type { Ranker } from '@/src/stories/ranking/ranking'
import { LIVE_WINDOW } from '@/src/stories/ranking/score'
import type { BoardRecord, RankedStory, Time } from '@/src/types'
import { finish, inOneStep, type Work } from '@/src/work'

import { isHeld, type AppState, type AppStore, type Board, type EmptyReason, type Services } from '../state'
import { placeStories, rankingTime, rankNearViews, rankView, type Placement } from './deriveBoard'
import { emptyReason } from './emptyReason'
import { followNews, withMarks } from './marks'
import { viewKeyOf } from './views'
import type { Visit } from './visit'

/** The only writer of the store's `board`. It follows the rest of the state by itself. */
export interface BoardUpdater {
  /** Shown until the articles are read. */
  setStoredBoard(record: BoardRecord | null): void
  /** Another view or width is shown at once. New results are worked out in slices, and wait out a hold. */
  update(): void
  /** Changes the marks and nothing else, so it need not wait out a hold. */
  updateMarks(): void
  whenCurrent(): Promise<void>
}

/** By then the new bubbles have been drawn. */
const IDLE_AFTER_MS = 1000

interface Context {
  run: Services['run']
  now: () => Time
  ranker: () => Ranker
}

const isStoredBoard = (board: Board | null): boolean => board?.rankedFrom === null

/** The stored board gives way even under a hold, since it looks the same and the sheet needs the articles. */
const mayChangeBoard = (state: AppState): boolean => !isHeld(state) || isStoredBoard(state.board)

export function createBoardUpdater(store: AppStore, visit: Visit, { run, now, ranker }: Context): BoardUpdater {
  const { places } = visit
  let storedBoard: BoardRecord | null = null
  /** The board is behind the state, because it is held or is still being worked out. */
  let isOutdated = false
  let latestUpdate = 0
  let derivation = Promise.resolve()
  let idleTimer: ReturnType<typeof setTimeout> | undefined
  let liveTimer: ReturnType<typeof setTimeout> | undefined

  const whyEmpty = (state: AppState): EmptyReason => emptyReason(state, ranker(), rankingTime(state, now()))

  function show(state: AppState, stories: RankedStory[], placement: Placement, viewport: Viewport): void {
    const { layout, scrollY, keepsPlaces } = placement
    const { board: before, preferences: view } = store.getState()
    const viewKey = viewKeyOf(view)
    const isSameView = before?.viewKey === viewKey
    const keepsOffset = isSameView && scrollY === (places.of(viewKey)?.scrollY ?? 0)
    if (isSameView && keepsPlaces) visit.markerTargets.noteRefresh(before.stories, stories)
    else visit.markerTargets.clear()
    places.update(viewKey, { layout, scrollY })
    store.setState({
      board: {
        viewKey,
        view,
        stories: withMarks(stories, visit.marks),
        layout,
        scroll: keepsOffset ? before.scroll : { y: scrollY },
        minHeight: scrollY + viewport.height,
        emptyReason: state.loaded && stories.length === 0 ? whyEmpty(state) : null,
        newsAt: state.rankedAt ?? 0,
        rankedFrom: state.loaded ? { news: state.news, ranker: ranker() } : null
      }
    })
    visit.updateMarkers()
  }

  function showStoredBoard(state: AppState, viewport: Viewport): void {
    const viewKey = viewKeyOf(state.preferences)
    const place = places.of(viewKey)
    const stories = storedBoard?.viewKey === viewKey ? storedBoard.stories : null
    const isRankedAsStored = rankingTime(state, now()) === state.rankedAt
    if (place && stories && isRankedAsStored) show(state, stories, placeStories(stories, place, viewport, false), viewport)
    else store.setState({ board: null })
  }

  /** Live drops a story as it passes the hour. */
  function planLiveExpiry({ preferences }: AppState, stories: RankedStory[]): void {
    clearTimeout(liveTimer)
    if (!preferences.liveOnly || stories.length === 0) return
    const oldest = Math.min(...stories.map(({ latestAt }) => latestAt))
    liveTimer = setTimeout(() => visit.visible && update(), oldest + LIVE_WINDOW + 1 - now())
  }

  function planNearViews(): void {
    clearTimeout(idleTimer)
    if (visit.visible) idleTimer = setTimeout(() => void run(rankNearViews(store.getState(), ranker(), now())), IDLE_AFTER_MS)
  }

  function* derive(viewport: Viewport, isWanted: () => boolean): Work<void> {
    const state = store.getState()
    const viewKey = viewKeyOf(state.preferences)
    const stories = yield* rankView(state, ranker(), now())
    if (!isWanted()) return

    const catchUp = visit.catchUpOf(viewKey)
    const mayCatchUp = stories.length > 0 && !isStoredBoard(state.board)
    const placement = placeStories(stories, places.of(viewKey), viewport, mayCatchUp && catchUp.wantsPacking(state, now()))
    // Drawing follows at once, so it gets a slice of its own.
    yield
    if (!isWanted()) return

    isOutdated = false
    if (mayCatchUp) catchUp.noteShown(state, now())
    if (state.news !== state.board?.rankedFrom?.news) planNearViews()
    visit.marks = followNews(visit.marks, state.news)
    show(state, stories, placement, viewport)
    planLiveExpiry(state, stories)
    void run(inOneStep(() => visit.save()))
  }

  function update(): void {
    const { viewport } = visit
    const state = store.getState()
    if (!viewport) return
    if (!state.loaded) return showStoredBoard(state, viewport)

    const thisUpdate = ++latestUpdate
    const isWanted = (): boolean => thisUpdate === latestUpdate && mayChangeBoard(store.getState())
    const isAnotherView = state.board?.viewKey !== viewKeyOf(state.preferences) || state.board.layout.width !== viewport.width
    isOutdated = true
    if (isAnotherView) finish(derive(viewport, () => true))
    else if (isWanted()) derivation = run(derive(viewport, isWanted))
  }

  function needsUpdate(state: AppState, before: AppState): boolean {
    const viewChanged = viewKeyOf(state.preferences) !== viewKeyOf(before.preferences)
    if (viewChanged || state.loaded !== before.loaded) return true
    if (!state.loaded) return false

    const { board } = state
    const newsChanged = state.news !== before.news || state.rankedAt !== before.rankedAt
    const refreshEnded = before.progress !== null && state.progress === null
    const sourcesSwitched = state.sources !== before.sources && ranker() !== board?.rankedFrom?.ranker
    if (newsChanged || refreshEnded || sourcesSwitched) return true

    const holdEnded = isHeld(before) && !isHeld(state)
    if (isOutdated) return holdEnded
    return board?.stories.length === 0 && board.emptyReason !== whyEmpty(state)
  }

  store.subscribe((state, before) => needsUpdate(state, before) && update())

  return {
    setStoredBoard(record) {
      storedBoard = record
      update()
    },
    update,
    updateMarks() {
      const { board } = store.getState()
      if (board) store.setState({ board: { ...board, stories: withMarks(board.stories, visit.marks) } })
    },
    whenCurrent: () => derivation
  }
}
