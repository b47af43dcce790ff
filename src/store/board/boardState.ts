import type { Marker } from '@/src/layout/markers'
import type { Ranker } from '@/src/stories/ranking/ranking'
import type { BoardView, MarkedStory, News, Time, ViewLayout } from '@/src/types'

import type { EmptyReason } from '../refresh/refreshState'

/** What is on screen: `layout.circles[i]` is where `stories[i]` stands. */
export interface Board {
  viewKey: string
  view: BoardView
  stories: MarkedStory[]
  layout: ViewLayout
  /** Where the screen must scroll to. A new object each time that it must. */
  scroll: { y: number }
  /** The column is at least this long, so that losing its last bubbles does not drag a scrolled reader along. */
  minHeight: number
  /** Null while there are stories. */
  emptyReason: EmptyReason | null
  /** The time of the refresh that brought its news. */
  newsAt: Time
  /** What the stories were ranked from. Null while the stored board is shown and the articles are still being read. */
  rankedFrom: { news: News; ranker: Ranker } | null
}

export interface BoardState {
  board: Board | null
  markers: Marker[]
  pullNotice: PullNotice | null
  /** A finger is on the board, which must keep still. */
  touching: boolean
}

export const NO_BOARD: BoardState = { board: null, markers: [], pullNotice: null, touching: false }

/** What a pull ends with. */
export type PullNotice =
  | { kind: 'nothingAsked' | 'offline' }
  | { kind: 'unanswered'; answered: number; total: number }
  | { kind: 'pulled'; added: number; updated: number }
