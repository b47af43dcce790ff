import { covers } from '@/src/stories/ranking/scope'
import type { Source, Time } from '@/src/types'

import { enabledSources } from '../sources/sourceList'
import type { AppState } from '../state'

/** How the sources of the scope in use have answered. */
export interface ScopeStatus {
  /** 'unanswered' if half of them or more are failing. */
  problem: 'offline' | 'unanswered' | null
  /** How many have answered the latest refresh. */
  answered: number
  /** How many are on. */
  total: number
  /** The latest time by which more than half of them had answered. */
  updatedAt: Time | null
}

/** An error from an earlier visit stands only once a refresh has ended without an answer from the source. */
export function isFailing({ id, lastStatus }: Source, { failedIds, answeredIds, progress }: AppState): boolean {
  return failedIds.includes(id) || (lastStatus === 'error' && !progress && !answeredIds.includes(id))
}

function updatedAtOf(sources: Source[]): Time | null {
  const newestFirst = sources.map(({ lastFetchedAt }) => lastFetchedAt ?? 0).sort((a, b) => b - a)
  return newestFirst[Math.floor(sources.length / 2)] || null
}

export function scopeStatus(state: AppState): ScopeStatus {
  const sources = enabledSources(state.sources).filter((source) => covers(source, state.preferences))
  const failing = sources.filter((source) => isFailing(source, state)).length
  const isUnanswered = failing > 0 && 2 * failing >= sources.length
  return {
    problem: state.offline ? 'offline' : isUnanswered ? 'unanswered' : null,
    answered: sources.filter(({ id }) => state.answeredIds.includes(id)).length,
    total: sources.length,
    updatedAt: updatedAtOf(sources)
  }
}
