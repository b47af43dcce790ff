import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { t } from '@/src/locales/translate'
import { CATEGORY_ICONS, useAppTheme } from '@/src/theme'
import { CATEGORIES, type CategoryFilter } from '@/src/types'

import { FilterChip } from './FilterChip'

interface Props {
  chosen: CategoryFilter
  onChoose: (category: CategoryFilter) => void
}

const FILTERS: CategoryFilter[] = ['All', ...CATEGORIES]

export function CategoryChips({ chosen, onChoose }: Props): ReactElement {
  const { colors, tints } = useAppTheme()
  return (
    <ScrollView horizontal role="radiogroup" showsHorizontalScrollIndicator={false} style={styles.row} contentContainerStyle={styles.chips}>
      {FILTERS.map((category) => (
        <FilterChip
          key={category}
          role="radio"
          label={t(`categories.${category}`)}
          icon={category === 'All' ? undefined : CATEGORY_ICONS[category]}
          colour={category === 'All' ? colors.primary : tints[category].bold}
          chosen={category === chosen}
          value={category}
          onChoose={onChoose}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 }
})
