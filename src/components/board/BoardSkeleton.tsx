import type { ReactElement } from 'react'
import ContentLoader, { Circle } from 'react-content-loader/native'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { arrange } from '@/src/layout/placement/arrange'
import { t } from '@/src/locales/translate'
import type { Viewport } from '@/src/layout/geometry'
import { useApp } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'

const STAND_INS = [110, 80, 72, 66, 60, 56, 52, 48, 46, 44, 42, 40].map((radius, index) => ({ id: String(index), radius }))

function LoadingProgress(): ReactElement {
  const { primary, onSurfaceVariant } = useAppTheme().colors
  const progress = useApp((state) => state.progress)
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <ActivityIndicator size="large" color={primary} aria-label={t('board.loading')} />
      <Text variant="labelLarge" style={{ color: onSurfaceVariant }}>
        {progress?.total ? t('board.loadingProgress', progress) : ' '}
      </Text>
    </View>
  )
}

/** It does not shimmer, which would take frames from the refresh that it waits for. */
export function BoardSkeleton({ viewport }: { viewport: Viewport }): ReactElement {
  const { elevation } = useAppTheme().colors
  return (
    <View testID="skeleton" style={styles.frame}>
      <ContentLoader {...viewport} animate={false} backgroundColor={elevation.level2} foregroundColor={elevation.level2}>
        {arrange(STAND_INS, undefined, viewport).circles.map(({ id, x, y, radius }) => (
          <Circle key={id} cx={x} cy={y} r={radius} />
        ))}
      </ContentLoader>
      <LoadingProgress />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center', gap: 12 }
})
