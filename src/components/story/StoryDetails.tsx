import { useDeferredValue, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Divider, Icon, IconButton, Text } from 'react-native-paper'

import { useBookmark } from '@/src/hooks/useBookmark'
import { sourceCountText, t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { coverageOf } from '@/src/stories/ranking/coverage'
import { CATEGORY_ICONS, TOUCH_SIZE, useAppTheme } from '@/src/theme'
import type { StoryCluster } from '@/src/types'

import { CoverageRow } from './CoverageRow'

interface Props {
  story: StoryCluster
  onClose: () => void
}

/** Enough to fill the sheet as it opens. The others follow while it slides. */
const FIRST_ROWS = 7

export function StoryDetails({ story, onClose }: Props): ReactElement {
  const { category } = story
  const { colors, tints } = useAppTheme()
  const news = useApp((state) => state.news)
  const sources = useApp((state) => state.sources)
  const rows = coverageOf(story, news, sources)
  const rowCount = useDeferredValue(rows.length, FIRST_ROWS)
  const lead = news.articles.get(story.leadArticleId)!
  const { isSaved, toggle } = useBookmark(lead, rows[0]?.feed.name ?? '', category)
  const summary = lead.summary || rows.find(({ article }) => article.summary)?.article.summary
  const { soft, ink } = tints[category]

  return (
    <>
      <View style={styles.head}>
        <View style={styles.spread}>
          <View style={[styles.category, { backgroundColor: soft }]}>
            <Icon source={CATEGORY_ICONS[category]} size={16} color={ink} />
            <Text variant="labelLarge" style={{ color: ink }}>
              {t(`categories.${category}`)}
            </Text>
          </View>
          <IconButton icon="close" accessibilityLabel={t('common.close')} style={styles.close} onPress={onClose} />
        </View>
        <Text role="heading" variant="titleLarge">
          {story.headline}
        </Text>
        {summary ? (
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {summary}
          </Text>
        ) : null}
        <View style={styles.spread}>
          <Text variant="titleMedium">{sourceCountText(story.sourceCount)}</Text>
          <Button
            mode={isSaved ? 'contained-tonal' : 'contained'}
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            accessibilityLabel={t(isSaved ? 'story.unsave' : 'story.save')}
            contentStyle={styles.save}
            onPress={toggle}>
            {t(isSaved ? 'story.unsave' : 'story.save')}
          </Button>
        </View>
      </View>
      <Divider />
      {rows.slice(0, rowCount).map(({ feed, article }) => (
        <CoverageRow key={feed.publisher} article={article} sourceName={feed.name} category={category} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  head: { gap: 10, paddingHorizontal: 20, paddingBottom: 12 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  category: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 8 },
  close: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, marginRight: -10 },
  save: { minHeight: TOUCH_SIZE }
})
