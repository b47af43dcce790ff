import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { t } from '@/src/locales/translate'
import { CATEGORY_ICONS, useAppTheme } from '@/src/theme'
import { CATEGORIES, type CategoryFilter } from '@/src/types'

import { FilterChip } from './FilterChip'

interface Props {
  chosen: CategoryFilter
  onChoose: (category: CategoryFilter) => void
  onTouchStart?: (category: CategoryFilter) => void
}

const FILTERS: CategoryFilter[] = ['All', ...CATEGORIES]

export function CategoryChips({ chosen, onChoose, onTouchStart }: Props): ReactElement {
  const { colors, hues } = useAppTheme()
  const { width } = useWindowDimensions()
  const [contentWidth, setContentWidth] = useState(0)
  const row = useRef<ScrollView>(null)
  const inSight = useRef<CategoryFilter | null>('All')

  // A filter restored by a restart or by Clear filters must be in sight. The first, and one that was tapped, already are.
  useEffect(() => {
    if (chosen === inSight.current) return
    inSight.current = null
    row.current?.scrollTo({ x: ((contentWidth - width) * FILTERS.indexOf(chosen)) / CATEGORIES.length, animated: false })
  }, [chosen, contentWidth, width])

  function choose(category: CategoryFilter): void {
    inSight.current = category
    onChoose(category)
  }

  return (
    <ScrollView
      ref={row}
      onContentSizeChange={setContentWidth}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {FILTERS.map((category) => (
        <FilterChip
          key={category}
          role="radio"
          label={t(`categories.${category}`)}
          icon={category === 'All' ? undefined : CATEGORY_ICONS[category]}
          colour={category === 'All' ? colors.primary : hues[category].bold}
          chosen={category === chosen}
          value={category}
          onChoose={choose}
          onTouchStart={onTouchStart}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 }
})
