import type { ReactElement } from 'react'

import { EmptyState, type NextStep } from '../common/EmptyState'
import { placeName, t } from '@/src/locales/translate'
import { openSources } from '@/src/navigation/actions'
import type { Viewport } from '@/src/layout/geometry'
import { app } from '@/src/store/instance'
import type { EmptyReason } from '@/src/store/state'
import type { BoardView } from '@/src/types'

import { BoardSkeleton } from './BoardSkeleton'

const GLOBAL_PHRASES: Partial<Record<EmptyReason, string>> = { sourcesOff: 'allSourcesOff' }
const PLACE_PHRASES: Partial<Record<EmptyReason, string>> = { nothingRecent: 'nothingRecentIn' }

function emptyActions(reason: Exclude<EmptyReason, 'loading'>, view: BoardView): { icon: string; steps: NextStep[] } {
  const clear = { label: t('empty.clearFilters'), onPress: app.preferences.clearFilters }
  const retry = { label: t('empty.retry'), onPress: () => app.refresh('cycle') }
  const sources = { label: t('empty.openSources'), onPress: openSources }
  const scope = view.scope === 'country' ? 'region' : 'global'
  const widen = { label: t('empty.show', { place: placeName(scope, view) }), onPress: () => app.preferences.set({ scope }) }
  const wider = view.scope === 'global' ? [] : [widen]
  const unfiltered = view.category === 'All' && !view.liveOnly ? [] : [clear]
  return {
    noMatch: { icon: 'filter-off-outline', steps: [clear] },
    noBreaking: { icon: 'access-point', steps: [clear] },
    offline: { icon: 'wifi-off', steps: [retry, ...unfiltered] },
    nothingRecent: { icon: 'clock-outline', steps: [...wider, retry, sources] },
    noSources: { icon: 'map-marker-question-outline', steps: [{ label: t('empty.addFeed'), onPress: openSources }, ...wider] },
    sourcesOff: { icon: 'rss-off', steps: [...wider, sources] },
    fewAnswered: { icon: 'cloud-alert-outline', steps: [...unfiltered, retry, sources] },
    sourcesFailing: { icon: 'cloud-alert-outline', steps: [...wider, ...unfiltered, retry, sources] }
  }[reason]
}

export function EmptyBoard({ reason, view, viewport }: { reason: EmptyReason; view: BoardView; viewport: Viewport }): ReactElement {
  if (reason === 'loading') return <BoardSkeleton viewport={viewport} />

  const phrase = (view.scope === 'global' ? GLOBAL_PHRASES : PLACE_PHRASES)[reason] ?? reason
  return <EmptyState message={t(`empty.${phrase}`, { place: placeName(view.scope, view) })} {...emptyActions(reason, view)} />
}
