import { arrange } from '@/src/layout/placement/arrange'
import type { Viewport } from '@/src/layout/geometry'
import { rankStories } from '@/src/stories/ranking/ranking'
import type { BoardView, News, ViewLayout } from '@/src/types'

import type { AppState, AppStore, Board, RefreshResult, Services } from '../state'

/** Where the given board's bubbles have drifted to, or null if it is not the one being drawn. */
export type DriftReader = (board: Board) => ViewLayout | null

export interface BoardActions {
  load(layouts: Record<string, ViewLayout>): void
  /** Ranks and places the stories of the view in use. */
  compose(): void
  setViewport(viewport: Viewport): void
  show(result: RefreshResult): void
  setHold(reason: keyof AppState['holds'], held: boolean): void
  /** The reader has not laid a finger on the board since it last had no stories. */
  isUntouched(): boolean
  followDrift(reader: DriftReader): void
  storePositions(): Promise<void>
}

export const viewKeyOf = (view: BoardView): string =>
  [view.scope === 'global' ? 'global' : view[view.scope], view.category, view.liveOnly ? 'live' : 'all'].join('/')

export const isHeld = ({ holds }: AppState): boolean => holds.touch || holds.sheet

function withoutExpired(layouts: Record<string, ViewLayout>, { clusters }: News): Record<string, ViewLayout> {
  const kept = Object.entries(layouts).map(([key, layout]): [string, ViewLayout] => {
    const circles = layout.circles.filter(({ id }) => clusters.has(id))
    return [key, circles.length === layout.circles.length ? layout : { ...layout, circles }]
  })
  return Object.fromEntries(kept.filter(([, { circles }]) => circles.length > 0))
}

export function createBoard(store: AppStore, { storage, now }: Services): BoardActions {
  let layouts: Record<string, ViewLayout> = {}
  let viewport: Viewport | null = null
  let readDrift: DriftReader = () => null
  let touched = false
  /** Views first packed while their sources were still arriving. They are packed afresh until the reader touches them. */
  const provisional = new Set<string>()

  function notePositions(): void {
    const { board } = store.getState()
    const drifted = board && readDrift(board)
    if (drifted) layouts = { ...layouts, [board.viewKey]: drifted }
  }

  function place({ news, lastRefresh }: RefreshResult): Board | null {
    const { loaded, preferences, awaitingSources } = store.getState()
    if (!loaded || !viewport) return null
    const viewKey = viewKeyOf(preferences)
    const stories = rankStories(news, preferences, (!preferences.liveOnly && lastRefresh.rankedAt) || now())
    if (awaitingSources && !layouts[viewKey]) provisional.add(viewKey)
    const layout = arrange(stories, layouts[viewKey], viewport)
    layouts = withoutExpired({ ...layouts, [viewKey]: layout }, news)
    void storage.layouts.write(layouts)
    return { viewKey, stories, layout }
  }

  function compose(): void {
    notePositions()
    store.setState((state) => ({ board: place(state) }))
  }

  function show(result: RefreshResult): void {
    if (isHeld(store.getState())) return store.setState({ heldRefresh: result })
    notePositions()
    layouts = Object.fromEntries(Object.entries(layouts).filter(([key]) => !provisional.has(key)))
    provisional.clear()
    if (store.getState().news.clusters.size === 0) touched = false
    store.setState({ ...result, heldRefresh: null, board: place(result) })
  }

  store.subscribe(({ awaitingSources }) => awaitingSources || provisional.clear())

  return {
    compose,
    show,
    load: (stored) => (layouts = stored),
    isUntouched: () => !touched,
    followDrift: (reader) => (readDrift = reader),
    setViewport(next) {
      const widthChanged = next.width !== viewport?.width
      viewport = next
      if (widthChanged) compose()
    },
    setHold(reason, held) {
      const { holds, board } = store.getState()
      if (held) touched = true
      if (held && board) provisional.delete(board.viewKey)
      store.setState({ holds: { ...holds, [reason]: held } })
      const { heldRefresh } = store.getState()
      if (heldRefresh) show(heldRefresh)
    },
    storePositions() {
      notePositions()
      return storage.layouts.write(layouts)
    }
  }
}
