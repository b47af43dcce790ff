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
}

/** Whether the reader has met a story. One that they have seen and not opened has no mark. */
export type Mark = 'new' | 'opened'

export interface MarkedStory extends RankedStory {
  mark: Mark | null
}

export interface OpenedStory {
  storyId: string
  /** That of its headline, which the mark follows when stories split or merge. */
  articleId: string
  /** The time of the news that was on the board. A headline that arrives later takes the mark away. */
  newsAt: Time
}

/** What the marks on bubbles follow from. */
export interface Marks {
  /** When the board was last on screen. */
  lastVisibleAt: Time | null
  /** When the visit before this one ended. Null during the first. */
  previousVisitAt: Time | null
  opened: OpenedStory[]
}

export const NO_MARKS: Marks = { lastVisibleAt: null, previousVisitAt: null, opened: [] }

/** The stories of the view in use, so that a start can draw them before it has read the articles. */
export interface BoardRecord {
  viewKey: string
  stories: RankedStory[]
}
