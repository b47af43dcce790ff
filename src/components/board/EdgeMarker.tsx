import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { MARKER_DEPTH, MARKER_SIZE, markerKey, type Marker } from '@/src/layout/markers'
import { t } from '@/src/locales/translate'
import { BUBBLE_FONT, useAppTheme } from '@/src/theme'

import { activationProps } from './activation'

interface Props {
  marker: Marker
  pressedKey: SharedValue<string | null>
  onPress: (storyId: string) => void
}

const EDGE_GAP = 6
/** The longest wording then still fits the marker's fixed box. */
const MOST_FONT_SCALE = 1.1

/** It takes no touches, so that a scroll can start on it. The canvas under it finds the taps. */
export function EdgeMarker({ marker, pressedKey, onPress }: Props): ReactElement {
  const { kind, edge, count, targetId, left, top } = marker
  const { inverseSurface, inverseOnSurface, inversePrimary } = useAppTheme().colors
  const key = markerKey(marker)
  const text = t(`board.markers.${kind}`, { count })
  const pressed = useAnimatedStyle(() => ({ opacity: pressedKey.get() === key ? 0.7 : 1 }))

  return (
    <Animated.View
      accessible
      role="button"
      testID="marker"
      aria-label={text}
      {...activationProps(() => onPress(targetId))}
      style={[styles.box, { left, top, justifyContent: edge === 'above' ? 'flex-start' : 'flex-end' }, pressed]}>
      <View style={[styles.pill, { backgroundColor: inverseSurface }]}>
        <MaterialCommunityIcons
          name={edge === 'above' ? 'arrow-up' : 'arrow-down'}
          size={14}
          color={inversePrimary}
          allowFontScaling={false}
        />
        <Text maxFontSizeMultiplier={MOST_FONT_SCALE} style={[styles.text, { color: inverseOnSurface }]}>
          {text}
        </Text>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  box: { position: 'absolute', ...MARKER_SIZE, paddingVertical: EDGE_GAP, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    height: MARKER_DEPTH - EDGE_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 6,
    paddingRight: 9,
    borderRadius: 14,
    boxShadow: '0 1px 3px #0004'
  },
  text: { fontFamily: BUBBLE_FONT, fontSize: 13, includeFontPadding: false }
})
