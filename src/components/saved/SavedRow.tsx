import { useRecyclingState } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Button, Icon, Text } from 'react-native-paper'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { calendarDate } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { openArticle } from '@/src/navigation/actions'
import { app } from '@/src/store/instance'
import { TOUCH_SIZE, useAppTheme } from '@/src/theme'
import type { SavedArticle } from '@/src/types'

const SWIPE_SLOP_PT = 16
const SWIPE_TO_REMOVE_PT = 100

export function SavedRow({ item }: { item: SavedArticle }): ReactElement {
  const { colors } = useAppTheme()
  const [offering, setOffering] = useRecyclingState(false, [item.articleId])
  const shift = useSharedValue(0)
  const remove = (): void => void app.saved.remove(item.articleId)

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP_PT, SWIPE_SLOP_PT])
    .failOffsetY([-SWIPE_SLOP_PT, SWIPE_SLOP_PT])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }, completed) => {
      const removing = completed && Math.abs(translationX) >= SWIPE_TO_REMOVE_PT
      if (removing) scheduleOnRN(remove)
      // The list reuses this row for another article, so it always returns.
      shift.set(removing ? 0 : withTiming(0))
    })
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }))

  return (
    <View testID="saved">
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colors.errorContainer }]}>
        <Icon source="delete-outline" size={24} color={colors.onErrorContainer} />
        <Icon source="delete-outline" size={24} color={colors.onErrorContainer} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, { backgroundColor: colors.background, borderColor: colors.outlineVariant }, slide]}>
          <Pressable
            role="link"
            accessibilityActions={[{ name: 'remove', label: t('saved.remove') }]}
            onAccessibilityAction={remove}
            onPress={() => openArticle(item.link)}
            onLongPress={() => setOffering(!offering)}
            style={({ pressed }) => [styles.lines, pressed && { backgroundColor: colors.elevation.level3 }]}>
            <Text variant="titleMedium">{item.title}</Text>
            <Text variant="bodySmall" style={{ color: colors.primary }}>
              {item.sourceName} · {t('saved.on', { date: calendarDate(item.savedAt) })}
            </Text>
            {item.summary ? (
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {item.summary}
              </Text>
            ) : null}
          </Pressable>
          {offering && (
            <Button
              icon="delete-outline"
              textColor={colors.error}
              accessibilityLabel={t('saved.remove')}
              contentStyle={styles.remove}
              onPress={remove}>
              {t('saved.remove')}
            </Button>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  behind: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: 1, paddingHorizontal: 24 },
  front: { borderBottomWidth: StyleSheet.hairlineWidth },
  lines: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  remove: { minHeight: TOUCH_SIZE }
})
