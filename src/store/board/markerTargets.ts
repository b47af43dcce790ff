import type { Viewport } from '@/src/layout/geometry'
import { markersFor, type Marker, type Reason } from '@/src/layout/markers'
import { edgeOf } from '@/src/layout/sight'
import type { RankedStory, ViewState } from '@/src/types'

const TOP_STORIES = 10

/** The stories that refreshes have brought to the view in use, until they have been in sight. */
export class MarkerTargets {
  private readonly reasons = new Map<string, Reason>()

  clear(): void {
    this.reasons.clear()
  }

  add(ids: string[], reason: Reason): void {
    for (const id of ids) this.reasons.set(id, reason)
  }

  noteRefresh(before: RankedStory[], after: RankedStory[]): void {
    const top = after.slice(0, TOP_STORIES)
    const wasOnTop = ({ id }: RankedStory): boolean => before.slice(0, TOP_STORIES).some((story) => story.id === id)
    // A story that only outlasts those above it is no news.
    const hasGrown = ({ id, score }: RankedStory): boolean => score > (before.find((story) => story.id === id)?.score ?? 0)
    for (const [id, reason] of this.reasons) if (reason === 'risen' && !top.some((story) => story.id === id)) this.reasons.delete(id)
    for (const story of top) if (!wasOnTop(story) && hasGrown(story) && !this.reasons.has(story.id)) this.reasons.set(story.id, 'risen')
  }

  /** Forgets the stories that are in sight, and gives the markers for the others and for the lead. */
  look({ layout: { circles }, scrollY }: ViewState, viewport: Viewport, shown: Marker[]): Marker[] {
    for (const circle of circles) if (edgeOf(circle, scrollY, viewport) === null) this.reasons.delete(circle.id)
    return markersFor(circles, this.reasons, scrollY, viewport, shown)
  }
}
