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

function updatedAtOf(sources: Source[]): Time | null {
  const newestFirst = sources.map(({ lastFetchedAt }) => lastFetchedAt ?? 0).sort((a, b) => b - a)
  return newestFirst[Math.floor(sources.length / 2)] || null
}

export function scopeStatus({ sources, preferences, problem }: AppState): ScopeStatus {
  const inScope = enabledSources(sources).filter((source) => covers(source, preferences))
  const answered = inScope.filter(({ lastStatus }) => lastStatus === 'ok').length
  const failing = inScope.filter(({ lastStatus }) => lastStatus === 'error').length
  const total = inScope.length
  if (problem?.kind === 'offline') return { problem: 'offline', answered: 0, total, updatedAt: updatedAtOf(inScope) }
  return { problem: failing > 0 && 2 * failing >= total ? 'unanswered' : null, answered, total, updatedAt: updatedAtOf(inScope) }
}
