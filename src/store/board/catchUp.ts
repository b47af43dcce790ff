import { millisecondsInMinute } from 'date-fns/constants'

import type { News, Time, ViewState } from '@/src/types'

import { scopeStatus } from '../refresh/scopeStatus'
import type { AppState } from '../state'
import { isLongAgo } from './absence'

/** A little over the longest refresh interval. */
const UP_TO_DATE_FOR = 20 * millisecondsInMinute

function isUpToDate(state: AppState, now: Time): boolean {
  const { updatedAt } = scopeStatus(state)
  return updatedAt !== null && Math.abs(now - updatedAt) < UP_TO_DATE_FOR
}

const hasResults = ({ rankedAt }: AppState, now: Time): boolean => !isLongAgo(rankedAt, now)
const hasLastResults = (state: AppState, now: Time): boolean => isUpToDate(state, now) && state.progress === null

/** A view that is new, or that the reader has long been away from, is packed with its first results and again with its last. */
export class CatchUp {
  isOver: boolean
  /** The news of the first results, once they are on the board. */
  private firstResults: News | null = null
  private boardIsUpToDate = false

  constructor(
    readonly viewKey: string,
    view: ViewState | undefined,
    readonly startedAt: Time
  ) {
    this.isOver = !isLongAgo(view?.seenAt ?? null, startedAt)
  }

  /** Until then the reader is looking at the old board. */
  get hasShownResults(): boolean {
    return this.isOver || this.firstResults !== null
  }

  wantsPacking(state: AppState, now: Time): boolean {
    if (this.isOver) return false
    if (this.firstResults === null) return hasResults(state, now)
    return hasLastResults(state, now) && state.news !== this.firstResults
  }

  /** The board now shows stories from this state. */
  noteShown(state: AppState, now: Time): void {
    if (hasResults(state, now)) this.firstResults ??= state.news
    this.boardIsUpToDate = isUpToDate(state, now)
    if (hasLastResults(state, now)) this.isOver = true
  }

  /** A reader who touches a board that is up to date has a place in it. */
  noteTouch(): void {
    if (this.boardIsUpToDate) this.isOver = true
  }
}
