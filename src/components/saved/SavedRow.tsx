import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, Text } from 'react-native-paper'

import { calendarDate } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { openArticle } from '@/src/navigation/actions'
import { app } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'
import type { SavedArticle } from '@/src/types'

import { SummaryText } from '../common/SummaryText'

const SWIPE_TO_REMOVE_PT = 100

export function SavedRow({ item, onLongPress }: { item: SavedArticle; onLongPress: (item: SavedArticle) => void }): ReactElement {
  const { colors } = useAppTheme()
  const remove = (): void => void app.saved.remove(item.articleId)
  const drawBin = (side: 'flex-start' | 'flex-end'): ReactElement => (
    <View aria-hidden style={[styles.behind, { alignItems: side, backgroundColor: colors.errorContainer }]}>
      <Icon source="delete-outline" size={24} color={colors.onErrorContainer} />
    </View>
  )

  return (
    <View testID="saved">
      {/* The key keeps the list from reusing a swiped row for another article. */}
      <Swipeable
        key={item.articleId}
        leftThreshold={SWIPE_TO_REMOVE_PT}
        rightThreshold={SWIPE_TO_REMOVE_PT}
        renderLeftActions={() => drawBin('flex-start')}
        renderRightActions={() => drawBin('flex-end')}
        onSwipeableWillOpen={remove}>
        <Pressable
          role="link"
          accessibilityActions={[{ name: 'remove', label: t('saved.remove') }]}
          onAccessibilityAction={remove}
          onPress={() => openArticle(item.link)}
          onLongPress={() => onLongPress(item)}
          style={({ pressed }) => [
            styles.lines,
            { backgroundColor: pressed ? colors.elevation.level3 : colors.background, borderColor: colors.outlineVariant }
          ]}>
          <Text variant="titleMedium">{item.title}</Text>
          <Text variant="bodySmall" style={{ color: colors.primary }}>
            {item.sourceName} · {t('saved.on', { date: calendarDate(item.savedAt) })}
          </Text>
          {item.summary !== '' && <SummaryText text={item.summary} sourceName={item.summarySourceName} />}
        </Pressable>
      </Swipeable>
    </View>
  )
}

const styles = StyleSheet.create({
  behind: { flex: 1, justifyContent: 'center', paddingHorizontal: 24 },
  lines: { gap: 4, paddingHorizontal: 16, paddingVertical: 12, borderBottomWidth: StyleSheet.hairlineWidth }
})
