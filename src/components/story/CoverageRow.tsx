import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, Text, TouchableRipple } from 'react-native-paper'

import { useBookmark } from '@/src/hooks/useBookmark'
import { dayAndTime } from '@/src/locales/times'
import { t } from '@/src/locales/translate'
import { openArticle } from '@/src/navigation/actions'
import { TOUCH_SIZE, useAppTheme } from '@/src/theme'
import type { Article, Category } from '@/src/types'

interface Props {
  article: Article
  sourceName: string
  category: Category
}

export function CoverageRow({ article, sourceName, category }: Props): ReactElement {
  const { colors } = useAppTheme()
  const { isSaved, toggle } = useBookmark(article, sourceName, category)
  return (
    <View style={styles.row}>
      <TouchableRipple role="link" style={styles.link} onPress={() => openArticle(article.link)}>
        <View style={styles.lines}>
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            <Text variant="labelLarge" style={{ color: colors.primary }}>
              {sourceName}
            </Text>
            {` · ${dayAndTime(article.publishedAt)}`}
          </Text>
          <Text variant="bodyMedium">{article.title}</Text>
        </View>
      </TouchableRipple>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        selected={isSaved}
        accessibilityLabel={`${t(isSaved ? 'story.unsaveArticle' : 'story.saveArticle')}, ${sourceName}`}
        style={styles.bookmark}
        onPress={toggle}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, paddingVertical: 10, paddingLeft: 20 },
  lines: { gap: 2 },
  bookmark: { width: TOUCH_SIZE, height: TOUCH_SIZE, marginRight: 10 }
})
