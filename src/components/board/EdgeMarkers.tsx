import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { withoutLabels } from '@/src/stories/ranking/titleLabels'
import { useAppTheme } from '@/src/theme'
import type { RankedStory } from '@/src/types'

/** Its height is fixed, so that the store can keep it off bigger stories' headlines. */
const MOST_FONT_SCALE = 1.2

/** Names the important stories that are out of sight, at the edge that they lie beyond. */
export function EdgeMarkers({ stories, onPress }: { stories: RankedStory[]; onPress: (id: string) => void }): (ReactElement | null)[] {
  const { inverseSurface, inverseOnSurface, inversePrimary } = useAppTheme().colors
  const markers = useApp((state) => state.markers)

  return markers.map(({ id, rank, edge, box }) => {
    const story = stories[rank]
    const reason = rank === 0 ? t('board.lead') : t('board.risen', { place: rank + 1 })
    return story?.id !== id ? null : (
      <Pressable
        key={edge}
        role="button"
        aria-label={`${reason}, ${story.headline}`}
        onPress={() => onPress(id)}
        style={({ pressed }) => [styles.marker, box, { backgroundColor: inverseSurface }, pressed && styles.pressed]}>
        <Icon source={edge === 'above' ? 'arrow-up' : 'arrow-down'} size={20} color={inversePrimary} />
        <View style={styles.lines}>
          <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={MOST_FONT_SCALE} style={{ color: inversePrimary }}>
            {reason}
          </Text>
          <Text variant="labelLarge" numberOfLines={1} maxFontSizeMultiplier={MOST_FONT_SCALE} style={{ color: inverseOnSurface }}>
            {withoutLabels(story.headline)}
          </Text>
        </View>
      </Pressable>
    )
  })
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: 24,
    boxShadow: '0 1px 4px #0005'
  },
  lines: { flex: 1 },
  pressed: { opacity: 0.8 }
})
