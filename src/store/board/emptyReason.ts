import { millisecondsInHour } from 'date-fns/constants'

import { MOST_AT_ONCE } from '@/src/feeds/http/requestLimit'
import type { Ranker } from '@/src/stories/ranking/ranking'
import { covers } from '@/src/stories/ranking/scope'
import type { Source, Time } from '@/src/types'

import { isFailing, scopeStatus } from '../refresh/scopeStatus'
import { enabledSources } from '../sources/sourceList'
import type { AppState, EmptyReason } from '../state'

/** Why the view has no bubbles. The filters are blamed last, so that an outage never passes for a quiet day. */
export function emptyReason(state: AppState, ranker: Ranker, now: Time): EmptyReason {
  const { sources, news, preferences: view } = state
  const inScope = sources.filter((source) => covers(source, view))
  const on = enabledSources(inScope)
  if (inScope.length === 0) return 'noSources'
  if (on.length === 0) return 'sourcesOff'

  const { problem, answered } = scopeStatus(state)
  const isStale = ({ lastFetchedAt }: Source): boolean => Math.abs(now - (lastFetchedAt ?? 0)) > millisecondsInHour
  const hasUnfiltered = (): boolean => ranker.hasStories(news, { ...view, category: 'All', liveOnly: false }, now)
  if (problem === 'offline' && (view.liveOnly || on.some(isStale) || !hasUnfiltered())) return 'offline'

  const failing = on.filter((source) => isFailing(source, state))
  // One wave of silence is enough: waiting for all the scope's hosts to time out can take a minute.
  if (problem !== 'offline' && answered === 0 && failing.length >= Math.min(on.length, MOST_AT_ONCE)) return 'sourcesFailing'
  if (on.some((source) => isStale(source) && !failing.includes(source))) return 'loading'

  const ofCategory = on.filter(({ defaultCategory }) => defaultCategory === view.category)
  const isCategoryFailing = ofCategory.length > 0 && ofCategory.every((source) => failing.includes(source))
  if (isCategoryFailing) return problem === 'offline' ? 'offline' : 'sourcesFailing'
  if (problem === 'unanswered') return 'fewAnswered'
  if (!hasUnfiltered()) return 'nothingRecent'
  return view.liveOnly ? 'noBreaking' : 'noMatch'
}
