import { useEffect, useRef, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Button, Icon, IconButton, Text, TouchableRipple } from 'react-native-paper'

import { useStoryBookmark } from '@/src/hooks/useBookmark'
import { useScreenReader } from '@/src/hooks/useScreenReader'
import { summarySourceName, timeSpanText } from '@/src/locales/storyText'
import { sourcesText, t } from '@/src/locales/translate'
import { openArticle } from '@/src/navigation/actions'
import { app } from '@/src/store/instance'
import type { StoryDetails } from '@/src/stories/ranking/details'
import { CATEGORY_ICONS, TOUCH_SIZE, useAppTheme } from '@/src/theme'

import { SummaryText } from '../common/SummaryText'
import { Byline } from './Byline'

export function StoryHead({ details, onClose }: { details: StoryDetails; onClose: () => void }): ReactElement {
  const { story, lead, summary, articles } = details
  const { category } = story
  const { colors, tones } = useAppTheme()
  const { fill, ink } = tones[category].recent
  const { isSaved, toggle } = useStoryBookmark(details)
  const timeSpan = timeSpanText(articles, app.now())
  const screenReader = useScreenReader()
  const headline = useRef<View>(null)

  // VoiceOver sends its escape gesture to the view that it is on, which must therefore be in the sheet.
  useEffect(() => {
    if (screenReader && headline.current) AccessibilityInfo.sendAccessibilityEvent(headline.current, 'focus')
  }, [screenReader])

  return (
    <View style={styles.head}>
      <View style={styles.spread}>
        <View style={[styles.category, { backgroundColor: fill }]}>
          <Icon source={CATEGORY_ICONS[category]} size={16} color={ink} />
          <Text variant="labelLarge" style={{ color: ink }}>
            {t(`categories.${category}`)}
          </Text>
        </View>
        <IconButton icon="close" accessibilityLabel={t('common.close')} style={styles.close} onPress={onClose} />
      </View>
      <View ref={headline} accessible role="heading">
        <Text variant="titleLarge">{lead.article.title}</Text>
      </View>
      {/* Its publisher's row may hold a newer article. */}
      <TouchableRipple role="button" style={styles.lead} onPress={() => openArticle(lead.article.link)}>
        <View style={styles.leadLine}>
          <Byline {...lead} />
          <Icon source="open-in-new" size={16} color={colors.primary} />
        </View>
      </TouchableRipple>
      {summary && <SummaryText text={summary.text} sourceName={summarySourceName(summary, lead)} />}
      <View style={styles.spread}>
        <Text variant="titleMedium">{sourcesText(story)}</Text>
        <Button
          mode={isSaved ? 'contained-tonal' : 'contained'}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          accessibilityLabel={t(isSaved ? 'story.unsave' : 'story.save')}
          contentStyle={styles.save}
          onPress={toggle}>
          {t(isSaved ? 'story.unsave' : 'story.save')}
        </Button>
      </View>
      {timeSpan !== '' && (
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {timeSpan}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { gap: 8, paddingHorizontal: 20, paddingBottom: 12 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  category: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 8 },
  close: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, marginRight: -10 },
  lead: { minHeight: TOUCH_SIZE, marginVertical: -8, justifyContent: 'center' },
  leadLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  save: { minHeight: TOUCH_SIZE }
})
