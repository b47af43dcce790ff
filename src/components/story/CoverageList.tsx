import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Divider, Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import type { StoryDetails } from '@/src/stories/ranking/details'

import { CoverageRow } from './CoverageRow'

/** The rows are drawn while the sheet slides, a few each frame. */
const ROWS_PER_FRAME = 2

export function CoverageList({ details: { story, coverage } }: { details: StoryDetails }): ReactElement {
  const { own, others } = coverage
  const [count, setCount] = useState(0)

  useEffect(() => {
    if (count >= own.length + others.length) return
    const frame = requestAnimationFrame(() => setCount(count + ROWS_PER_FRAME))
    return () => cancelAnimationFrame(frame)
  }, [count, own, others])

  const drawRow = (row: (typeof own)[number]): ReactElement => <CoverageRow key={row.article.id} row={row} category={story.category} />
  return (
    <>
      <Divider />
      {own.slice(0, count).map(drawRow)}
      {count > own.length && others.length > 0 && (
        <Text variant="titleSmall" style={styles.label}>
          {t('story.elsewhere')}
        </Text>
      )}
      {others.slice(0, Math.max(0, count - own.length)).map(drawRow)}
    </>
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 4 }
})
