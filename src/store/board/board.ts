import type { Viewport } from '@/src/layout/geometry'
import type { Reason } from '@/src/layout/markers'
import type { Ranker } from '@/src/stories/ranking/ranking'
import type { Circle, Time, ViewLayout } from '@/src/types'

import type { AppStore, Board, Services } from '../state'
import { createBoardUpdater } from './boardUpdater'
import { isPullNoticeStale } from './pull'
import { createRankerCache } from './rankerCache'
import { Visit } from './visit'

/** What the screen tells the board. */
export interface BoardActions {
  /** Reads the places and the marks, and shows the stored board once `canDraw` resolves and the viewport is known. */
  load(canDraw?: Promise<void>): Promise<void>
  setViewport(viewport: Viewport): void
  /** Whether the board is on screen: its tab is chosen and the app is in the foreground. */
  setVisible(visible: boolean): void
  /** A pull holds the board like any touch, but asks for what is new, so it does not end a catch-up. */
  setTouching(touching: boolean, wasPull?: boolean): void
  setOpenStory(id: string | null): void
  scrolled(scrollY: number): void
  /** Where the circles of `layout` have drifted to. */
  drifted(layout: ViewLayout, circles: Circle[]): void
  /** Has a marker lead to these stories until they have been in sight. */
  pointTo(ids: string[], reason: Reason): void
  scrollY(): number
  /** Where a bubble of the view in use stands now. */
  circleOf(id: string): Circle | undefined
  /** Resolves once the board shows the latest news, or is held. */
  whenCurrent(): Promise<void>
  /** Reads the news as the sources that are on show it. */
  ranker(): Ranker
}

/** The markers wait for a scroll to rest, since a story that flies past has not been seen. */
const SCROLL_REST_MS = 120

export function createBoard(store: AppStore, { storage, run, language }: Services, now: () => Time): BoardActions {
  const rankerOf = createRankerCache(language)
  const ranker = (): Ranker => rankerOf(store.getState().sources)
  const visit = new Visit(store, storage, now)
  const updater = createBoardUpdater(store, visit, { run, now, ranker })
  let restTimer: ReturnType<typeof setTimeout> | undefined

  const dependsOnTimeAway = (board: Board | null): boolean =>
    board !== null && (board.view.liveOnly || !visit.catchUpOf(board.viewKey).isOver)

  store.subscribe((state, before) => isPullNoticeStale(state, before) && store.setState({ pullNotice: null }))

  return {
    ranker,
    async load(canDraw) {
      const [record] = await Promise.all([storage.board.read(), visit.load(), canDraw])
      updater.setStoredBoard(record)
    },
    setViewport(viewport) {
      const widthChanged = viewport.width !== visit.viewport?.width
      visit.viewport = viewport
      if (widthChanged) updater.update()
      else visit.updateMarkers()
    },
    setVisible(visible) {
      if (!visible) return visit.hide()
      visit.show()
      // An update redraws every bubble that has drifted, which a return from another tab does not need.
      if (dependsOnTimeAway(store.getState().board)) updater.update()
      else visit.updateMarkers()
    },
    setTouching(touching, wasPull = false) {
      if (!touching && !wasPull) visit.noteTouch()
      store.setState({ touching })
    },
    setOpenStory(openStoryId) {
      // Also at the close, since a link can open a story before there is a board.
      visit.noteOpened(openStoryId ?? store.getState().openStoryId)
      store.setState({ openStoryId })
      // The Opened mark is drawn at the close, since drawing it at the tap would hold back the sheet.
      if (openStoryId === null) updater.updateMarks()
      else visit.noteTouch()
    },
    scrolled(scrollY) {
      if (!store.getState().board) return
      visit.notePlace({ scrollY: Math.max(0, scrollY) })
      clearTimeout(restTimer)
      restTimer = setTimeout(() => visit.updateMarkers(), SCROLL_REST_MS)
    },
    drifted(layout, circles) {
      if (store.getState().board?.layout !== layout) return
      visit.notePlace({ layout: { ...layout, circles } })
      visit.updateMarkers()
    },
    pointTo(ids, reason) {
      visit.markerTargets.add(ids, reason)
      visit.updateMarkers()
    },
    scrollY: () => visit.place()?.scrollY ?? 0,
    circleOf: (id) => visit.place()?.layout.circles.find((circle) => circle.id === id),
    whenCurrent: updater.whenCurrent
  }
}
