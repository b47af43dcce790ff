import { scopeKeyOf } from '@/src/stories/ranking/scope'
import type { BoardView, News, ViewState } from '@/src/types'

export type Views = Record<string, ViewState>

export const viewKeyOf = (view: BoardView): string => [scopeKeyOf(view), view.category, view.liveOnly ? 'live' : 'all'].join('/')

/** Positions go with their clusters, and a view goes with its last position. */
export function withoutExpired(views: Views, { clusters }: News): Views {
  const kept = Object.entries(views).map(([key, view]): [string, ViewState] => {
    const circles = view.layout.circles.filter(({ id }) => clusters.has(id))
    return [key, circles.length === view.layout.circles.length ? view : { ...view, layout: { ...view.layout, circles } }]
  })
  return Object.fromEntries(kept.filter(([, { layout }]) => layout.circles.length > 0))
}
