import { millisecondsInHour } from 'date-fns/constants'

import type { Ranker } from '@/src/stories/ranking/ranking'
import { covers } from '@/src/stories/ranking/scope'
import type { Source, Time } from '@/src/types'

import { enabledSources } from '../sources/sourceList'
import type { AppState, EmptyReason } from '../state'

const allFailing = (sources: Source[]): boolean => sources.length > 0 && sources.every(({ lastStatus }) => lastStatus === 'error')

/** Why the view has no bubbles. The filters are blamed last, so that an outage never passes for a quiet day. */
export function emptyReason({ sources, news, preferences: view, progress, problem }: AppState, ranker: Ranker, now: Time): EmptyReason {
  const inScope = sources.filter((source) => covers(source, view))
  const on = enabledSources(inScope)
  if (inScope.length === 0) return 'noSources'
  if (on.length === 0) return 'sourcesOff'

  const isStale = ({ lastTriedAt }: Source): boolean => Math.abs(now - (lastTriedAt ?? 0)) > millisecondsInHour
  const offline = problem?.kind === 'offline'
  // With no problem known, a stale source is being fetched or is about to be.
  if (!offline && (progress || !problem) && on.some(isStale)) return 'loading'

  const hasUnfiltered = ranker.hasStories(news, { ...view, category: 'All', liveOnly: false }, now)
  if (offline && (!hasUnfiltered || view.liveOnly || on.some(isStale))) return 'offline'
  if (problem?.kind === 'partial' || allFailing(on) || allFailing(on.filter(({ defaultCategory }) => defaultCategory === view.category))) {
    return 'sourcesFailing'
  }
  if (!hasUnfiltered) return 'nothingRecent'
  return view.liveOnly ? 'noBreaking' : 'noMatch'
}
