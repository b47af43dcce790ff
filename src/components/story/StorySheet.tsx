import BottomSheet from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode, RefObject } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { Easing, useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { t } from '@/src/locales/translate'
import { READING_WIDTH, useAppTheme } from '@/src/theme'

/** Out of sight, at its full height, or anywhere between. */
export type SheetPosition = 'down' | 'between' | 'up'

interface Props {
  ref: RefObject<BottomSheet | null>
  /** Null while no story is open. Otherwise the sheet slides up, and covers the app until it is down again. */
  size: 'short' | 'tall' | null
  onMove: (position: SheetPosition) => void
  /** Drawn over the sheet. */
  overlay: ReactNode
  children: ReactNode
}

/** The taller leaves a strip of the board in sight, to keep the reader's bearings and to tap on. */
const HEIGHT_SHARES = { short: 0.56, tall: 0.84 }
const INDEX = { down: -1, short: 0, tall: 1 }
const SLIDE = { duration: 280, easing: Easing.out(Easing.cubic) }
const SCRIM_OPACITY = 0.4
const LARGEST_FONT_IN_SHORT_SHEET = 1.2

/** It stays mounted and is told its sizes, since mounting or measuring it would delay its slide by several frames. */
export function StorySheet({ ref, size, onMove, overlay, children }: Props): ReactElement {
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const { width, height } = useSafeAreaFrame()
  const container = useSharedValue({ height, offset: { top: 0, bottom: 0, left: 0, right: 0 } })
  const animatedIndex = useSharedValue(INDEX.down)
  const scrim = useAnimatedStyle(() => ({ opacity: SCRIM_OPACITY * Math.min(1, animatedIndex.get() + 1) }))
  const inUse = size !== null
  const openIndex = size === 'short' && fontScale <= LARGEST_FONT_IN_SHORT_SHEET ? INDEX.short : INDEX.tall
  const close = (): void => ref.current?.close()

  /** A swipe down closes a tall sheet, which would otherwise stop at the short one's height. */
  function closeIfLowered(index: number): void {
    if (index === INDEX.short && openIndex === INDEX.tall) close()
  }

  // The library's own `onChange` and `onClose` stay silent when a finger, and not a slide, brings the sheet all the way.
  useAnimatedReaction(
    (): SheetPosition => {
      if (animatedIndex.get() === INDEX.down) return 'down'
      return animatedIndex.get() < openIndex ? 'between' : 'up'
    },
    (position, before) => {
      if (position !== (before ?? 'down')) scheduleOnRN(onMove, position)
    }
  )

  return (
    <View
      testID="story-layer"
      // A flattened view would not get VoiceOver's escape gesture from the views inside it.
      collapsable={false}
      accessibilityViewIsModal={inUse}
      aria-modal={inUse}
      aria-hidden={!inUse}
      style={[StyleSheet.absoluteFill, !inUse && styles.unused]}
      onAccessibilityEscape={close}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrim]} />
      {inUse && <Pressable aria-hidden tabIndex={-1} testID="scrim" style={StyleSheet.absoluteFill} onPress={close} />}
      <BottomSheet
        ref={ref}
        index={inUse ? openIndex : INDEX.down}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={t('story.title')}
        enablePanDownToClose
        enableDynamicSizing={false}
        // With any other value the library changes the content's height on every frame of a slide.
        overDragResistanceFactor={0}
        containerLayoutState={container}
        animatedIndex={animatedIndex}
        snapPoints={[height * HEIGHT_SHARES.short, height * HEIGHT_SHARES.tall]}
        animationConfigs={SLIDE}
        // A window that grows uncovers part of a closed sheet, which in a browser would take touches whatever its parent says.
        style={[{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }, !inUse && styles.untouchable]}
        backgroundComponent={null}
        handleComponent={null}
        onAnimate={(_from, to) => closeIfLowered(to)}
        // With reduced motion there is no slide, and so no `onAnimate`.
        onChange={closeIfLowered}>
        <View testID={inUse ? 'story' : undefined} style={[styles.surface, { backgroundColor: colors.elevation.level1 }]}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          {children}
        </View>
      </BottomSheet>
      {inUse && overlay}
    </View>
  )
}

const styles = StyleSheet.create({
  // No `zIndex`: changing one makes a phone detach the app's views and attach them again.
  unused: { opacity: 0, pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
  scrim: { backgroundColor: 'black' },
  surface: { flex: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: 'center', width: 32, height: 4, marginVertical: 10, borderRadius: 2 }
})
