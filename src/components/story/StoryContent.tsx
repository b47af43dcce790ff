import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Divider, Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { detailsOf } from '@/src/stories/ranking/details'
import type { Ranker } from '@/src/stories/ranking/ranking'
import type { ScopeView } from '@/src/stories/ranking/scope'
import type { Cluster, SourcedArticle } from '@/src/types'

import { CoverageRow } from './CoverageRow'
import { StoryHead } from './StoryHead'

/** The slide starts first, and shows too little of the sheet at that point for the head to be missed. */
const FRAMES_BEFORE_HEAD = 3
const ROWS_PER_FRAME = 2

interface Props {
  cluster: Cluster
  view: ScopeView
  ranker: Ranker
  onClose: () => void
}

/** Worked out and drawn piece by piece while the sheet slides. */
export function StoryContent({ cluster, view, ranker, onClose }: Props): ReactElement | null {
  const [frames, setFrames] = useState(0)
  const hasHead = frames >= FRAMES_BEFORE_HEAD
  const details = useMemo(() => (hasHead ? detailsOf(cluster, view, ranker) : null), [hasHead, cluster, view, ranker])
  const { own = [], others = [] } = details?.coverage ?? {}
  const rowCount = (frames - FRAMES_BEFORE_HEAD) * ROWS_PER_FRAME
  const isWhole = rowCount >= own.length + others.length

  useEffect(() => {
    if (isWhole) return
    const frame = requestAnimationFrame(() => setFrames(frames + 1))
    return () => cancelAnimationFrame(frame)
  }, [frames, isWhole])

  if (!details) return null
  const drawRow = (row: SourcedArticle): ReactElement => <CoverageRow key={row.article.id} row={row} category={details.story.category} />
  return (
    <>
      <StoryHead details={details} onClose={onClose} />
      <Divider />
      {own.slice(0, rowCount).map(drawRow)}
      {rowCount > own.length && others.length > 0 && (
        <Text variant="titleSmall" style={styles.label}>
          {t('story.elsewhere')}
        </Text>
      )}
      {others.slice(0, Math.max(0, rowCount - own.length)).map(drawRow)}
    </>
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 4 }
})
