import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { memo, type ReactElement } from 'react'
import { StyleSheet, Text, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, type CSSStyle, type SharedValue } from 'react-native-reanimated'

import type { DrawnBubble } from '@/src/hooks/board/drawnBubbles'
import { REFRESH_MS } from '@/src/hooks/board/useDrawnBubbles'
import type { Shift, Shifts } from '@/src/layout/drift/motion'
import { fitBadge } from '@/src/layout/label/badge'
import type { Label } from '@/src/layout/label/label'
import { badgeWordings } from '@/src/locales/badgeText'
import { describeStory } from '@/src/locales/translate'
import { openStory } from '@/src/navigation/actions'
import { freshnessOf } from '@/src/palette'
import { BUBBLE_FONT, CATEGORY_ICONS, type AppTheme } from '@/src/theme'

import { activationProps } from './activation'

interface Props {
  bubbleKey: string
  bubble: DrawnBubble
  label: Label
  fontScale: number
  tones: AppTheme['tones']
  shifts: SharedValue<Shifts>
  pressedKey: SharedValue<string | null>
}

const NO_SHIFT: Shift = [{ translateX: 0 }, { translateY: 0 }]
const PRESSED_SCALE = 0.95

const transition = (duration: number): CSSStyle<ViewStyle> => ({
  transitionProperty: ['left', 'top', 'width', 'height', 'opacity'],
  transitionDuration: duration,
  transitionTimingFunction: 'ease-in-out'
})

const ARRIVALS: Record<DrawnBubble['arrival'], CSSStyle<ViewStyle>> = {
  jump: transition(0),
  glide: transition(REFRESH_MS),
  enter: { ...transition(REFRESH_MS), animationName: { from: { opacity: 0 } }, animationDuration: REFRESH_MS },
  leave: transition(REFRESH_MS)
}

/**
 * React's own style has the bubble whole and in its place, and the animated style only adds the drift. So a bubble is still right
 * if Reanimated drops what it had animated, as the version in Expo Go can after a pause.
 */
export const Bubble = memo(function Bubble({ bubbleKey, bubble, label, fontScale, tones, shifts, pressedKey }: Props): ReactElement {
  const { story, circle, isLead, ageMinutes, labelRadius, arrival } = bubble
  const { x, y, radius } = circle
  const leaving = arrival === 'leave'
  const { fill, ring, ink } = tones[story.category][isLead ? 'lead' : freshnessOf(ageMinutes)]
  const { lines, fontSize, lineHeight, direction } = label
  const badge = fitBadge(badgeWordings(story, ageMinutes), label, labelRadius, fontScale)
  const aside = lines.length === 0 ? -badge.lineHeight / 2 : (lines.length * lineHeight) / 2 + badge.gap

  const drift = useAnimatedStyle(() => {
    const shift = shifts.get()[bubbleKey] ?? NO_SHIFT
    return { transform: pressedKey.get() === bubbleKey ? [...shift, { scale: PRESSED_SCALE }] : shift }
  })
  const place = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius, opacity: leaving ? 0 : 1 }

  return (
    <Animated.View
      accessible
      role="button"
      nativeID={story.id}
      testID={leaving ? undefined : 'bubble'}
      aria-hidden={leaving}
      aria-label={describeStory(story)}
      {...activationProps(() => openStory(story.id))}
      style={[styles.bubble, { ...place, backgroundColor: fill, borderColor: ring }, ARRIVALS[arrival], drift]}>
      <Text allowFontScaling={false} style={[styles.text, { color: ink, fontSize, lineHeight, writingDirection: direction }]}>
        {lines.join('\n')}
      </Text>
      <Text
        allowFontScaling={false}
        style={[styles.text, styles.badge, { color: ink, fontSize: badge.fontSize, lineHeight: badge.lineHeight, marginTop: aside }]}>
        {badge.text}
      </Text>
      {story.category !== 'World' && badge.text !== '' && lines.length > 0 && (
        <MaterialCommunityIcons
          name={CATEGORY_ICONS[story.category]}
          size={badge.lineHeight}
          color={ink}
          allowFontScaling={false}
          style={[styles.icon, { marginBottom: aside }]}
        />
      )}
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  bubble: { position: 'absolute', borderRadius: 999, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  // Wider than the bubble, so that a line that was measured a little short is never wrapped again.
  text: {
    alignSelf: 'stretch',
    marginHorizontal: -8,
    fontFamily: BUBBLE_FONT,
    textAlign: 'center',
    includeFontPadding: false,
    pointerEvents: 'none'
  },
  badge: { position: 'absolute', top: '50%', left: 0, right: 0 },
  icon: { position: 'absolute', bottom: '50%', pointerEvents: 'none' }
})
