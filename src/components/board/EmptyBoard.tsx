import type { ReactElement } from 'react'

import { EmptyState, type NextStep } from '../common/EmptyState'
import { placeName, t } from '@/src/locales/translate'
import { openSources } from '@/src/navigation/actions'
import type { Viewport } from '@/src/layout/geometry'
import { emptyReason, type EmptyReason } from '@/src/store/board/emptyBoard'
import { app, useApp } from '@/src/store/instance'
import type { BoardView } from '@/src/types'

import { BoardSkeleton } from './BoardSkeleton'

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
    nothingRecent: { icon: 'clock-outline', steps: [retry, sources] },
    noSources: { icon: 'map-marker-question-outline', steps: [...wider, sources] },
    sourcesOff: { icon: 'rss-off', steps: [...wider, sources] },
    sourcesFailing: { icon: 'cloud-alert-outline', steps: [...wider, ...unfiltered, retry, sources] }
  }[reason]
}

export function EmptyBoard({ viewport }: { viewport: Viewport }): ReactElement {
  const reason = useApp(emptyReason)
  const view = useApp((state) => state.preferences)
  if (reason === 'loading') return <BoardSkeleton viewport={viewport} />

  const phrase = reason === 'sourcesOff' && view.scope === 'global' ? 'allSourcesOff' : reason
  return <EmptyState message={t(`empty.${phrase}`, { place: placeName(view.scope, view) })} {...emptyActions(reason, view)} />
}
