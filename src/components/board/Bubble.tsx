import { memo, type ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, type CSSStyle, type SharedValue } from 'react-native-reanimated'

import type { DrawnBubble } from '@/src/hooks/board/drawnBubbles'
import { REFRESH_MS } from '@/src/hooks/board/useDrawnBubbles'
import type { Shift, Shifts } from '@/src/layout/drift/motion'
import { describeStory } from '@/src/locales/translate'
import { openStory } from '@/src/navigation/actions'
import { toneNameOf } from '@/src/theme/palette'
import type { AppTheme } from '@/src/theme'

import { activationProps } from './activation'
import { BubbleLabel } from './BubbleLabel'

interface Props {
  bubbleKey: string
  bubble: DrawnBubble
  fontScale: number
  tones: AppTheme['tones']
  shifts: SharedValue<Shifts>
  pressedKey: SharedValue<string | null>
}

const NO_SHIFT: Shift = [{ translateX: 0 }, { translateY: 0 }]
const PRESSED_SCALE = 0.95

const JUMP: CSSStyle<ViewStyle> = {
  transitionProperty: ['left', 'top', 'width', 'height', 'opacity'],
  transitionDuration: 0,
  transitionTimingFunction: 'ease-in-out'
}
const GLIDE: CSSStyle<ViewStyle> = { ...JUMP, transitionDuration: REFRESH_MS }

/**
 * React's own style has the bubble whole and in its place, and the animated style only adds the drift. So a bubble is still right
 * if Reanimated drops what it had animated, as the version in Expo Go can after a pause.
 */
export const Bubble = memo(function Bubble({ bubbleKey, bubble, fontScale, tones, shifts, pressedKey }: Props): ReactElement {
  const { story, circle, isLead, ageMinutes, labelRadius, glides, isHidden } = bubble
  const { x, y, radius } = circle
  const tone = tones[story.category][toneNameOf(story.mark, isLead, ageMinutes)]

  const drift = useAnimatedStyle(() => {
    const shift = shifts.get()[bubbleKey] ?? NO_SHIFT
    return { transform: pressedKey.get() === bubbleKey ? [...shift, { scale: PRESSED_SCALE }] : shift }
  })
  const place = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius, opacity: isHidden ? 0 : 1 }

  return (
    <Animated.View
      accessible
      role="button"
      nativeID={story.id}
      testID={isHidden ? undefined : 'bubble'}
      aria-hidden={isHidden}
      aria-label={describeStory(story)}
      {...activationProps(() => openStory(story.id))}
      style={[styles.bubble, { ...place, backgroundColor: tone.fill }, glides ? GLIDE : JUMP, drift]}>
      {tone.ring !== tone.fill && <View style={[styles.ring, { borderColor: tone.ring }]} />}
      <BubbleLabel story={story} ageMinutes={ageMinutes} radius={labelRadius} fontScale={fontScale} tone={tone} />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  bubble: { position: 'absolute', borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  // Unless it clips, iOS draws a bordered view as a bitmap at each change of size. It is a view of its own so that it clips nothing.
  ring: { ...StyleSheet.absoluteFill, borderRadius: 999, borderWidth: 1.5, overflow: 'hidden', pointerEvents: 'none' }
})
