import { useEffect, useRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native'

import { t } from '@/src/locales/translate'
import { allowSecondTap } from '@/src/navigation/doubleTap'
import { CATEGORY_ICONS, useAppTheme } from '@/src/theme'
import { CATEGORIES, type CategoryFilter } from '@/src/types'

import { FilterChip } from './FilterChip'

interface Props {
  chosen: CategoryFilter
  onChoose: (category: CategoryFilter) => void
}

const FILTERS: CategoryFilter[] = ['All', ...CATEGORIES]

export function CategoryChips({ chosen, onChoose }: Props): ReactElement {
  const { colors, hues } = useAppTheme()
  const row = useRef<ScrollView>(null)
  const inSight = useRef({ x: 0, width: 0 })
  const frames = useRef(new Map<CategoryFilter, LayoutRectangle>())

  /** A chip that the screen's edge cuts or hides goes to the middle. One that is whole stays under the finger. True if it moves. */
  function reveal(category: CategoryFilter): boolean {
    const chip = frames.current.get(category)
    const { x, width } = inSight.current
    if (!chip || width === 0) return false
    const isWhole = chip.x >= x && chip.x + chip.width <= x + width
    if (!isWhole) row.current?.scrollTo({ x: Math.max(0, chip.x + (chip.width - width) / 2) })
    return !isWhole
  }

  // Clear filters chooses a chip too.
  useEffect(() => void reveal(chosen), [chosen])

  function measureRow({ width }: LayoutRectangle): void {
    inSight.current.width = width
    reveal(chosen)
  }

  function measureChip(category: CategoryFilter, frame: LayoutRectangle): void {
    frames.current.set(category, frame)
    if (category === chosen) reveal(chosen)
  }

  function choose(category: CategoryFilter): void {
    const moves = reveal(category)
    if (!moves) allowSecondTap()
    onChoose(category)
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (inSight.current.x = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => measureRow(nativeEvent.layout)}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {FILTERS.map((category) => (
        <View key={category} onLayout={({ nativeEvent }) => measureChip(category, nativeEvent.layout)}>
          <FilterChip
            role="radio"
            label={t(`categories.${category}`)}
            icon={category === 'All' ? undefined : CATEGORY_ICONS[category]}
            colour={category === 'All' ? colors.primary : hues[category].bold}
            chosen={category === chosen}
            value={category}
            onChoose={choose}
          />
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 }
})
