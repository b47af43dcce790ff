import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useShallow } from 'zustand/react/shallow'

import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { useNow } from '@/src/hooks/useNow'
import { useOnScreen } from '@/src/hooks/useOnScreen'
import { refreshText, warningOf } from '@/src/locales/refreshText'
import { clockTime } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { preview } from '@/src/store/preview'
import { scopeStatus } from '@/src/store/refresh/scopeStatus'
import { HEADER_FONT_SCALE, useAppTheme } from '@/src/theme'

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE }
const WARNING_ICONS = { offline: 'wifi-off', unanswered: 'cloud-alert-outline', clock: 'clock-alert-outline' }

/** The board's title, and how current its news is. Warnings take the title's place, since a row of their own would move every bubble. */
export function RefreshStatus(): ReactElement {
  const { colors } = useAppTheme()
  const status = useApp(useShallow(scopeStatus))
  const progress = useApp((state) => state.progress)
  const clockOffset = useApp((state) => state.clockOffset)
  const storiesFrom = useApp((state) => (state.board?.stories.length ? (status.updatedAt ?? state.rankedAt) : null))
  const now = useNow(1000, useOnScreen())

  const banner = status.problem === 'offline' && storiesFrom !== null ? t('board.offline', { time: clockTime(storiesFrom, now) }) : null
  const warning = banner ? null : warningOf(status, clockOffset)
  // The count of sources changes with each answer, so it is left out of what is spoken.
  useAnnouncement(warning?.kind === 'unanswered' ? t('empty.fewAnswered') : (banner ?? warning?.text ?? null))

  return (
    <View style={styles.fill}>
      <View aria-hidden={banner !== null}>
        <View>
          <Text role="heading" variant="titleLarge" {...ONE_LINE} style={warning && styles.unseen}>
            {t('board.title')}
          </Text>
          {warning && (
            <View role="alert" style={[StyleSheet.absoluteFill, styles.row]}>
              <Icon source={WARNING_ICONS[warning.kind]} size={18} color={colors.error} />
              <Text variant="labelMedium" maxFontSizeMultiplier={HEADER_FONT_SCALE} style={[styles.warning, { color: colors.error }]}>
                {warning.text}
              </Text>
            </View>
          )}
        </View>
        <Text variant="bodySmall" {...ONE_LINE} style={{ color: colors.onSurfaceVariant }}>
          {[preview.notice, refreshText(status, progress, now)].filter(Boolean).join(' · ') || ' '}
        </Text>
      </View>
      {banner && (
        <View role="alert" style={[styles.row, styles.banner, { backgroundColor: colors.inverseSurface }]}>
          <Icon source={WARNING_ICONS.offline} size={18} color={colors.inverseOnSurface} />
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
  unseen: { opacity: 0 },
  // Two lines take the height of the title.
  warning: { flex: 1, lineHeight: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  banner: { position: 'absolute', inset: -2, paddingHorizontal: 12, borderRadius: 8 }
})
