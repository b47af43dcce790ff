import type { ReactElement } from 'react'
import ContentLoader, { Circle } from 'react-content-loader/native'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { arrange } from '@/src/layout/arrange'
import { t } from '@/src/locales/translate'
import type { Viewport } from '@/src/store/board'
import { useAppTheme } from '@/src/theme'

const STAND_INS = [110, 80, 72, 66, 60, 56, 52, 48, 46, 44, 42, 40].map((radius, index) => ({ id: String(index), radius }))

export function BoardSkeleton({ viewport }: { viewport: Viewport }): ReactElement {
  const { elevation } = useAppTheme().colors
  const reduceMotion = useReduceMotion()
  return (
    <View testID="skeleton" style={styles.frame}>
      <ContentLoader {...viewport} animate={!reduceMotion} backgroundColor={elevation.level1} foregroundColor={elevation.level4}>
        {arrange(STAND_INS, undefined, viewport).circles.map(({ id, x, y, radius }) => (
          <Circle key={id} cx={x} cy={y} r={radius} />
        ))}
      </ContentLoader>
      <ActivityIndicator size="large" aria-label={t('board.loading')} style={StyleSheet.absoluteFill} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' }
})
