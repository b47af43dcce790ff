import type { Time } from './basics'
import type { RankedStory } from './stories'

/** `x` and `y` are the centre, in points from the canvas's top left. */
export interface Circle {
  id: string
  x: number
  y: number
  radius: number
}

export interface ViewLayout {
  width: number
  circles: Circle[]
}

/** What the reader finds on coming back to a view. */
export interface ViewState {
  layout: ViewLayout
  scrollY: number
  /** When the reader last had it on screen and up to date. */
  seenAt: Time | null
  /** Those of its top five that have been in sight since they got there. */
  sightedIds: string[]
}

/** The stories of the view in use, so that a start can draw them before it has read the articles. */
export interface BoardRecord {
  viewKey: string
  stories: RankedStory[]
}
