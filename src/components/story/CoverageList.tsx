import { Fragment, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import type { Coverage } from '@/src/stories/ranking/coverage'
import type { Category } from '@/src/types'

import { CoverageRow } from './CoverageRow'

interface Props {
  coverage: Coverage
  category: Category
  /** How many rows to draw at most. */
  limit: number
}

export function CoverageList({ coverage: { own, others, earlier }, category, limit }: Props): ReactElement[] {
  const headings = new Map([
    [others[0], t('story.elsewhere')],
    [earlier[0], t('story.earlier')]
  ])
  return [...own, ...others, ...earlier].slice(0, limit).map((row) => (
    <Fragment key={row.article.id}>
      {headings.has(row) && (
        <Text variant="titleSmall" style={styles.heading}>
          {headings.get(row)}
        </Text>
      )}
      <CoverageRow row={row} category={category} />
    </Fragment>
  ))
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 4 }
})
