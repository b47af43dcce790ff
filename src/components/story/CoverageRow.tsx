import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, Text, TouchableRipple } from 'react-native-paper'

import { useArticleBookmark } from '@/src/hooks/useBookmark'
import { t } from '@/src/locales/translate'
import { openArticle } from '@/src/navigation/actions'
import { TOUCH_SIZE } from '@/src/theme'
import type { Category, SourcedArticle } from '@/src/types'

import { Byline } from './Byline'

export function CoverageRow({ row, category }: { row: SourcedArticle; category: Category }): ReactElement {
  const { article, feed } = row
  const { isSaved, toggle } = useArticleBookmark(row, category)
  return (
    <View style={styles.row}>
      <TouchableRipple role="link" style={styles.link} onPress={() => openArticle(article.link)}>
        <View style={styles.lines}>
          <Byline {...row} />
          <Text variant="bodyMedium">{article.title}</Text>
        </View>
      </TouchableRipple>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        selected={isSaved}
        accessibilityLabel={`${t(isSaved ? 'story.unsaveArticle' : 'story.saveArticle')}, ${feed.name}`}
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
