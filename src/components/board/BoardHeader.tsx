import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CategoryChips } from '../common/CategoryChips'
import { FilterChip } from '../common/FilterChip'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'

import { RefreshStatus } from './RefreshStatus'
import { ScopeSelector } from './ScopeSelector'

export function BoardHeader(): ReactElement {
  const { colors } = useAppTheme()
  const category = useApp((state) => state.preferences.category)
  const liveOnly = useApp((state) => state.preferences.liveOnly)

  return (
    <View>
      <View style={styles.top}>
        <RefreshStatus />
        <FilterChip
          role="switch"
          label={t('board.live')}
          icon="access-point"
          colour={colors.error}
          chosen={liveOnly}
          value={{ liveOnly: !liveOnly }}
          onChoose={app.preferences.set}
        />
      </View>
      <ScopeSelector />
      <CategoryChips chosen={category} onChoose={(chosen) => app.preferences.set({ category: chosen })} />
    </View>
  )
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 10 }
})
