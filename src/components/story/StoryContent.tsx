import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useDeferredValue, type ReactElement } from 'react'
import { Divider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { detailsOf } from '@/src/stories/ranking/details'

import { EmptyState } from '../common/EmptyState'
import { CoverageList } from './CoverageList'
import { StoryHead } from './StoryHead'

/** About as many as the tall sheet shows. Each drawing pauses a slide, so the others wait until it has ended. */
const FIRST_ROWS = 6

interface Props {
  id: string
  allRows: boolean
  onClose: () => void
}

/** It shows the news that the board was ranked from, so it keeps still with the board. */
export function StoryContent({ id, allRows, onClose }: Props): ReactElement | null {
  const { bottom } = useSafeAreaInsets()
  const view = useApp((state) => state.board?.view)
  const rankedFrom = useApp((state) => state.board?.rankedFrom)
  // The headline does not wait for the rows.
  const rowCount = useDeferredValue(allRows ? Infinity : FIRST_ROWS, 0)
  if (!view || !rankedFrom) return null

  const cluster = rankedFrom.news.clusters.get(id)
  const details = cluster && detailsOf(cluster, view, rankedFrom.ranker)
  return (
    <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>
      {details ? (
        <>
          <StoryHead details={details} onClose={onClose} />
          <Divider />
          <CoverageList coverage={details.coverage} category={details.story.category} limit={rowCount} />
        </>
      ) : (
        <EmptyState icon="timer-sand-complete" message={t('story.gone')} steps={[{ label: t('story.toBoard'), onPress: onClose }]} />
      )}
    </BottomSheetScrollView>
  )
}
