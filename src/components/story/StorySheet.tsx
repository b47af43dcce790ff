import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { t } from '@/src/locales/translate'
import { READING_WIDTH, useAppTheme } from '@/src/theme'

interface Props {
  /** Null slides it down. */
  size: 'short' | 'tall' | null
  /** It has content, and covers the app. It stays so until it has slid down. */
  inUse: boolean
  onDismiss: () => void
  /** Drawn over the sheet. */
  overlay: ReactNode
  children: ReactNode
}

export const SLIDE_MS = 280
/** The taller leaves a strip of the board in sight, to keep the reader's bearings and to tap on. */
const HEIGHT_SHARES = { short: 0.56, tall: 0.84 }
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) }
const SCRIM_OPACITY = 0.4
/** The second tap of a double tap on a bubble lands within this, on the scrim or on an article. */
const DOUBLE_TAP_MS = 380

/** It stays mounted and is told its sizes, since mounting or measuring it would delay its slide by several frames. */
export function StorySheet({ size, inUse, onDismiss, overlay, children }: Props): ReactElement {
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const { width, height } = useSafeAreaFrame()
  const { bottom } = useSafeAreaInsets()
  const container = useSharedValue({ height, offset: { top: 0, bottom: 0, left: 0, right: 0 } })
  const animatedIndex = useSharedValue(-1)
  const scrim = useAnimatedStyle(() => ({ opacity: SCRIM_OPACITY * Math.min(1, animatedIndex.get() + 1) }))
  const sheet = useRef<BottomSheet>(null)
  const [takesTaps, setTakesTaps] = useState(false)
  const index = size === null ? -1 : size === 'tall' || fontScale > 1.2 ? 1 : 0

  // The library follows its `index` to every snap point, but not to -1.
  useEffect(() => {
    if (index === -1) sheet.current?.close()
  }, [index])

  useEffect(() => {
    if (!inUse) return
    const timer = setTimeout(setTakesTaps, DOUBLE_TAP_MS, true)
    return () => {
      clearTimeout(timer)
      setTakesTaps(false)
    }
  }, [inUse])

  return (
    <View
      aria-modal={inUse}
      aria-hidden={!inUse}
      style={[StyleSheet.absoluteFill, !inUse && styles.unused]}
      onAccessibilityEscape={onDismiss}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrim]} />
      <Pressable aria-hidden tabIndex={-1} testID="scrim" style={StyleSheet.absoluteFill} onPress={onDismiss} />
      <BottomSheet
        ref={sheet}
        index={index}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={t('story.title')}
        enablePanDownToClose
        enableDynamicSizing={false}
        containerLayoutState={container}
        animatedIndex={animatedIndex}
        snapPoints={[height * HEIGHT_SHARES.short, height * HEIGHT_SHARES.tall]}
        animationConfigs={SLIDE}
        style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
        backgroundComponent={null}
        handleComponent={null}
        onAnimate={(from, to) => to < from && to < index && onDismiss()}
        onClose={onDismiss}>
        <View testID={inUse ? 'story' : undefined} style={[styles.surface, { backgroundColor: colors.elevation.level1 }]}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>{children}</BottomSheetScrollView>
        </View>
      </BottomSheet>
      {overlay}
      {inUse && !takesTaps && <View testID="tap-guard" collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  // Behind the app as well, since in a browser a view's children can still take touches.
  unused: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  scrim: { backgroundColor: 'black' },
  guard: { pointerEvents: 'box-only' },
  surface: { flex: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: 'center', width: 32, height: 4, marginVertical: 10, borderRadius: 2 }
})
