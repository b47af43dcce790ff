import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { CategoryChips } from '../common/CategoryChips'
import { FilterChip } from '../common/FilterChip'
import { clockTime } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'

import { ScopeSelector } from './ScopeSelector'
import { UpdatedLabel } from './UpdatedLabel'

export function BoardHeader(): ReactElement {
  const { colors } = useAppTheme()
  const category = useApp((state) => state.preferences.category)
  const liveOnly = useApp((state) => state.preferences.liveOnly)
  const offlineSince = useApp(({ lastRefresh, news }) => (lastRefresh.offline && news.clusters.size > 0 ? lastRefresh.updatedAt : null))

  return (
    <View>
      <View style={styles.top}>
        <View style={styles.status}>
          <View aria-hidden={offlineSince !== null}>
            <Text role="heading" variant="titleLarge" numberOfLines={1}>
              {t('board.title')}
            </Text>
            <UpdatedLabel />
          </View>
          {/* It covers the title, since a row of its own would push every bubble down. */}
          {offlineSince !== null && (
            <View role="alert" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
              <Icon source="wifi-off" size={18} color={colors.inverseOnSurface} />
              <Text variant="labelMedium" style={[styles.status, { color: colors.inverseOnSurface }]}>
                {t('board.offline', { time: clockTime(offlineSince) })}
              </Text>
            </View>
          )}
        </View>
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
  top: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 10 },
  status: { flex: 1 },
  banner: { position: 'absolute', inset: -2, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12, borderRadius: 8 }
})
