import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { useNow } from '@/src/hooks/useNow'
import { useOnScreen } from '@/src/hooks/useOnScreen'
import { refreshText, wrongClockText } from '@/src/locales/refreshText'
import { clockTime } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { preview } from '@/src/store/preview'
import { HEADER_FONT_SCALE, useAppTheme } from '@/src/theme'

/** The board's title, and how current its news is. */
export function RefreshStatus(): ReactElement {
  const { colors } = useAppTheme()
  const progress = useApp((state) => state.progress)
  const problem = useApp((state) => state.problem)
  const updatedAt = useApp((state) => state.updatedAt)
  const clockOffset = useApp((state) => state.clockOffset)
  const storiesFrom = useApp((state) => (state.news.clusters.size > 0 ? (state.updatedAt ?? state.rankedAt) : null))
  const now = useNow(1000, useOnScreen())

  const offline = problem?.kind === 'offline' && storiesFrom !== null
  const banner = offline ? t('board.offline', { time: clockTime(storiesFrom, now) }) : clockOffset !== 0 && wrongClockText(clockOffset)
  const isPartial = problem?.kind === 'partial' && !progress

  return (
    <View style={styles.fill}>
      <View aria-hidden={Boolean(banner)}>
        <Text role="heading" variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {t('board.title')}
        </Text>
        <Text
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={{ color: isPartial ? colors.error : colors.onSurfaceVariant }}>
          {[preview.notice, refreshText({ progress, problem, updatedAt }, now)].filter(Boolean).join(' · ') || ' '}
        </Text>
      </View>
      {/* It covers the title, since a row of its own would push every bubble down. */}
      {banner && (
        <View role="alert" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
          <Icon source={offline ? 'wifi-off' : 'clock-alert-outline'} size={18} color={colors.inverseOnSurface} />
          <Text variant="labelMedium" maxFontSizeMultiplier={HEADER_FONT_SCALE} style={[styles.fill, { color: colors.inverseOnSurface }]}>
            {banner}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { position: 'absolute', inset: -2, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12, borderRadius: 8 }
})
