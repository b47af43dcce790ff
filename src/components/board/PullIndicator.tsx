import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Icon } from 'react-native-paper'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { PULL_TO_REFRESH_PT, type Pull } from '@/src/hooks/board/usePullGesture'
import { t } from '@/src/locales/translate'
import { useAppTheme } from '@/src/theme'

const SIZE = 40
const TRAVEL = SIZE + 16

/** Slides over the bubbles, which stay where they are. */
export function PullIndicator({ distance, waiting }: Pick<Pull, 'distance' | 'waiting'>): ReactElement {
  const { colors } = useAppTheme()
  const motion = useAnimatedStyle(() => {
    const pulled = waiting ? 1 : Math.min(1, distance.get() / PULL_TO_REFRESH_PT)
    return { opacity: pulled === 1 ? 1 : pulled * 0.7, transform: [{ translateY: pulled * TRAVEL }, { rotate: `${pulled}rad` }] }
  })
  return (
    <Animated.View aria-hidden={!waiting} style={[styles.disc, { backgroundColor: colors.elevation.level3 }, motion]}>
      {waiting ? (
        <ActivityIndicator color={colors.primary} aria-label={t('board.updating')} />
      ) : (
        <Icon source="refresh" size={24} color={colors.primary} />
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: -SIZE,
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 1px 4px #0005',
    pointerEvents: 'none'
  }
})
