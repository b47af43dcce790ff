import { millisecondsInHour } from 'date-fns/constants'

import type { Viewport } from '@/src/layout/geometry'
import type { News, Time, ViewLayout, ViewState } from '@/src/types'

import type { AppState } from '../state'

const LONG_ABSENCE = millisecondsInHour
const RANKS_ON_FIRST_SCREEN = 3

/**
 * The only time that a view is packed afresh: from its opening after a long absence, or for the first time, until its refresh is done.
 * It has two chances, with the first results and with the last. The board drops it at the reader's first touch.
 */
export class CatchUp {
  /** The news of the first results, once they have come. */
  private firstResults: News | null = null

  private constructor(private readonly isNewView: boolean) {}

  /** Null if the reader has seen the view lately. */
  static ifDue(view: ViewState | undefined, now: Time): CatchUp | null {
    return !view || Math.abs(now - (view.seenAt ?? 0)) >= LONG_ABSENCE ? new CatchUp(!view) : null
  }

  /** `kept` is the layout that keeps the bubbles' places. */
  wantsRepack(state: AppState, kept: ViewLayout, { height }: Viewport, now: Time): boolean {
    if (!hasResults(state, now) || (this.firstResults && !isComplete(state))) return false
    // A new view's first results are few, and packed by sizes that no longer hold.
    if (this.isNewView && this.firstResults && this.firstResults !== state.news) return true
    return kept.circles.slice(0, RANKS_ON_FIRST_SCREEN).some(({ y }) => y >= height)
  }

  /** Call once a board is shown. Answers whether the catch-up is over. */
  noteShown(state: AppState, storyCount: number, now: Time): boolean {
    if (!hasResults(state, now)) return false
    if (storyCount > 0) this.firstResults ??= state.news
    return isComplete(state)
  }
}

const hasResults = ({ rankedAt }: AppState, now: Time): boolean => rankedAt !== null && Math.abs(now - rankedAt) < LONG_ABSENCE
const isComplete = ({ progress, problem }: AppState): boolean => progress === null && problem === null
