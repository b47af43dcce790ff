import { memo, useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'

import type { CastMember } from '@/src/hooks/board/drawnBubbles'
import { useCentre } from '@/src/hooks/board/useCentre'
import { REFRESH_TIMING, type Stage } from '@/src/hooks/board/useBoardMotion'
import { describeStory } from '@/src/locales/translate'
import { openStory } from '@/src/navigation/actions'
import { useAppTheme } from '@/src/theme'

import { activationProps } from './activation'
import { BubbleLabel } from './BubbleLabel'

interface Props extends CastMember {
  stage: Stage
  fontScale: number
  pressedId: SharedValue<string | null>
}

const PRESSED_OPACITY = 0.7

export const Bubble = memo(function Bubble({
  story,
  circle,
  labelRadius,
  presence,
  stage,
  isLead,
  fontScale,
  pressedId
}: Props): ReactElement {
  const { id, headline, sourceCount, category } = story
  const { colors, tints } = useAppTheme()
  const leaving = presence === 'leaving'
  const centre = useCentre(circle, stage)
  const radius = useSharedValue(circle.radius)
  const opacity = useSharedValue(presence === 'entering' ? 0 : 1)

  useEffect(() => radius.set(withTiming(circle.radius, REFRESH_TIMING)), [radius, circle.radius])
  useEffect(() => opacity.set(withTiming(leaving ? 0 : 1, REFRESH_TIMING)), [opacity, leaving])

  // Two styles, so that drift changes only a transform and never asks for layout.
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: centre.get().x }, { translateY: centre.get().y }] }))
  const shape = useAnimatedStyle(() => ({
    width: 2 * radius.get(),
    height: 2 * radius.get(),
    left: -radius.get(),
    top: -radius.get(),
    opacity: opacity.get() * (pressedId.get() === id ? PRESSED_OPACITY : 1)
  }))

  const [fill, ink] = isLead ? [tints[category].bold, colors.onPrimary] : [tints[category].soft, tints[category].ink]
  return (
    <Animated.View
      accessible
      role="button"
      nativeID={id}
      testID={leaving ? undefined : 'bubble'}
      aria-hidden={leaving}
      aria-label={describeStory(story)}
      {...activationProps(() => openStory(id))}
      style={[styles.bubble, { backgroundColor: fill }, position, shape]}>
      <BubbleLabel headline={headline} sourceCount={sourceCount} category={category} radius={labelRadius} fontScale={fontScale} ink={ink} />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  bubble: { position: 'absolute', borderRadius: 999, alignItems: 'center', justifyContent: 'center' }
})
