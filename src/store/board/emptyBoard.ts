import { rankStories } from '@/src/stories/ranking/ranking'
import type { BoardView, News, Source, Time } from '@/src/types'

import { enabledSources } from '../sources/sourceList'
import type { AppState } from '../state'

export type EmptyReason = 'loading' | 'noSources' | 'sourcesOff' | 'offline' | 'sourcesFailing' | 'nothingRecent' | 'noBreaking' | 'noMatch'

export const hasStories = (news: News, view: BoardView, now: Time): boolean => rankStories(news, view, now).length > 0

const covers = (source: Source, view: BoardView): boolean => view.scope === 'global' || source[view.scope] === view[view.scope]
const allFailing = (sources: Source[]): boolean => sources.length > 0 && sources.every(({ lastStatus }) => lastStatus === 'error')

/** Why the view has no bubbles. The filters are blamed last, so that an outage never passes for a quiet day. */
export function emptyReason({ loaded, awaitingSources, sources, news, preferences, lastRefresh }: AppState): EmptyReason {
  if (!loaded || awaitingSources) return 'loading'
  const now = lastRefresh.rankedAt ?? 0
  const inScope = sources.filter((source) => covers(source, preferences))
  const on = enabledSources(inScope)

  if (!hasStories(news, { ...preferences, category: 'All', liveOnly: false }, now)) {
    if (inScope.length === 0) return 'noSources'
    if (on.length === 0) return 'sourcesOff'
    if (lastRefresh.offline) return 'offline'
    if (allFailing(on)) return 'sourcesFailing'
    if (!hasStories(news, { ...preferences, scope: 'global', category: 'All', liveOnly: false }, now)) return 'nothingRecent'
  }
  if (preferences.liveOnly && lastRefresh.offline) return 'offline'
  if (allFailing(on) || allFailing(on.filter(({ defaultCategory }) => defaultCategory === preferences.category))) return 'sourcesFailing'
  return preferences.liveOnly ? 'noBreaking' : 'noMatch'
}
