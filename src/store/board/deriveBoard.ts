import { reachableOffset } from '@/src/layout/column'
import type { Viewport } from '@/src/layout/geometry'
import { arrange } from '@/src/layout/placement/arrange'
import { repack } from '@/src/layout/placement/repack'
import type { Ranker } from '@/src/stories/ranking/ranking'
import { isExpired } from '@/src/stories/retention'
import { CATEGORIES, SCOPES, type BoardView, type RankedStory, type Time, type ViewLayout, type ViewState } from '@/src/types'
import type { Work } from '@/src/work'

import type { AppState } from '../state'

export interface Placement {
  layout: ViewLayout
  scrollY: number
  /** False if the view was packed. */
  keepsPlaces: boolean
}

/** Live judges by the present. The other views are ranked as at the last refresh, unless all that it brought has expired. */
export function rankingTime({ preferences, rankedAt }: AppState, now: Time): Time {
  return preferences.liveOnly || rankedAt === null || isExpired(rankedAt, now) ? now : rankedAt
}

export const rankView = (state: AppState, ranker: Ranker, now: Time, change?: Partial<BoardView>): Work<RankedStory[]> =>
  ranker.rank(state.news, { ...state.preferences, ...change }, rankingTime(state, now))

/** Ranks the views that are one tap away, for the headlines and categories that the ranker then remembers. */
export function* rankNearViews(state: AppState, ranker: Ranker, now: Time): Work<void> {
  const changes = [...SCOPES.map((scope) => ({ scope })), ...CATEGORIES.map((category) => ({ category }))]
  for (const change of changes) yield* rankView(state, ranker, now, change)
}

/** A view keeps its places and its scroll offset, unless it is `catchingUp` or there is nothing to keep. */
export function placeStories(stories: RankedStory[], before: ViewState | undefined, viewport: Viewport, catchingUp: boolean): Placement {
  const hasSurvivor = before?.layout.circles.some(({ id }) => stories.some((story) => story.id === id))
  if (!hasSurvivor || before?.layout.width !== viewport.width)
    return { layout: arrange(stories, undefined, viewport), scrollY: 0, keepsPlaces: false }
  if (catchingUp) return { layout: repack(stories, before.layout, viewport), scrollY: 0, keepsPlaces: false }
  const layout = arrange(stories, before.layout, viewport)
  return { layout, scrollY: reachableOffset(layout.circles, before.scrollY, viewport), keepsPlaces: true }
}
