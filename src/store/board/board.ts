import type { Viewport } from '@/src/layout/geometry'
import type { Ranker } from '@/src/stories/ranking/ranking'
import type { BoardView, Circle, Time, ViewLayout } from '@/src/types'
import { finish } from '@/src/work'

import type { AppStore, Services } from '../state'
import { createBoardUpdater } from './boardUpdater'
import { rankView } from './deriveBoard'
import { createRankerCache } from './rankerCache'
import { Visit } from './visit'

/** What the screen tells the board. */
export interface BoardActions {
  /** Reads the places, and shows the stored board once `canDraw` resolves and the viewport is known. */
  load(canDraw?: Promise<void>): Promise<void>
  setViewport(viewport: Viewport): void
  /** Whether the board is on screen: its tab is chosen and the app is in the foreground. */
  setVisible(visible: boolean): void
  /** Works out a view that the reader is about to choose, while their finger is still down. */
  prepare(change: Partial<BoardView>): void
  /** A pull holds the board like any touch, but asks for what is new, so it does not end a catch-up. */
  setTouching(touching: boolean, wasPull?: boolean): void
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

export function createBoard(store: AppStore, { storage, run, language }: Services, now: () => Time): BoardActions {
  const rankerOf = createRankerCache(language)
  const ranker = (): Ranker => rankerOf(store.getState().sources)
  const visit = new Visit(store, storage, now)
  const updater = createBoardUpdater(store, visit, { run, now, ranker })

  return {
    ranker,
    async load(canDraw) {
      const [record] = await Promise.all([storage.board.read(), visit.places.load(store.getState().rankedAt), canDraw])
      updater.setStoredBoard(record)
    },
    setViewport(viewport) {
      const widthChanged = viewport.width !== visit.viewport?.width
      visit.viewport = viewport
      if (widthChanged) updater.update()
      else visit.updateMarkers()
    },
    setVisible(visible) {
      visit.setVisible(visible)
      if (visible) updater.update()
      else updater.planLiveExpiry()
    },
    prepare(change) {
      const state = store.getState()
      if (state.loaded) finish(rankView(state, ranker(), now(), change))
    },
    setTouching(touching, wasPull = false) {
      if (!touching && !wasPull) visit.catchUp?.noteTouch()
      store.setState({ touching })
    },
    setOpenStory(openStoryId) {
      if (openStoryId !== null) visit.catchUp?.noteTouch()
      store.setState({ openStoryId })
    },
    scrolled(scrollY) {
      if (store.getState().board) visit.notePlace({ scrollY: Math.max(0, scrollY) })
    },
    drifted(layout, circles) {
      if (store.getState().board?.layout === layout) visit.notePlace({ layout: { ...layout, circles } })
    },
    scrollY: () => visit.place()?.scrollY ?? 0,
    circleOf: (id) => visit.place()?.layout.circles.find((circle) => circle.id === id),
    whenCurrent: updater.whenCurrent
  }
}
