import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import type { DrawnBubble } from '@/src/hooks/board/drawnBubbles'
import { fitBadge } from '@/src/layout/label/badge'
import { fitLabel } from '@/src/layout/label/label'
import { textWidth } from '@/src/layout/label/textWidth'
import { badgeWordings } from '@/src/locales/badgeText'
import { t } from '@/src/locales/translate'
import type { BubbleTone } from '@/src/palette'
import { BUBBLE_FONT, CATEGORY_ICONS } from '@/src/theme'

interface Props extends Pick<DrawnBubble, 'story' | 'ageMinutes'> {
  radius: number
  fontScale: number
  tone: BubbleTone
}

/** So that a line that was measured a little short is never wrapped again. */
const SPARE_WIDTH = 16
const TAG_PADDING = 5

/**
 * A bubble's headline, with its badge under it and its icon and mark over it.
 * Its box has a size of its own. If it followed the bubble's glide, the texts would be measured again on every frame.
 */
export function BubbleLabel({ story, ageMinutes, radius, fontScale, tone }: Props): ReactElement {
  const { category, mark } = story
  const { ink } = tone
  const label = fitLabel(story.headline, radius, fontScale)
  const { lines, fontSize, lineHeight, direction } = label
  const badge = fitBadge(badgeWordings(story, ageMinutes), label, radius, fontScale)
  const aside = lines.length === 0 ? -badge.lineHeight / 2 : (lines.length * lineHeight) / 2 + badge.gap
  const markWidth = mark === 'new' ? textWidth(t('board.marks.new')) * badge.fontSize + 2 * TAG_PADDING : mark ? badge.lineHeight : 0
  // The mark always shows, and the icon where there is room beside it.
  const hasIcon = category !== 'World' && lines.length > 0 && badge.lineHeight + markWidth <= badge.room
  const iconProps = { size: badge.lineHeight, color: ink, allowFontScaling: false }
  const badgeType = { fontSize: badge.fontSize, lineHeight: badge.lineHeight }

  return (
    <View style={[styles.box, { width: 2 * radius + SPARE_WIDTH, height: 2 * radius }]}>
      <Text allowFontScaling={false} style={[styles.text, { color: ink, fontSize, lineHeight, writingDirection: direction }]}>
        {lines.join('\n')}
      </Text>
      <Text allowFontScaling={false} style={[styles.text, styles.badge, badgeType, { color: ink, marginTop: aside }]}>
        {badge.text}
      </Text>
      {(hasIcon || mark) && (
        <View style={[styles.above, { marginBottom: lines.length === 0 ? -aside : aside }]}>
          {hasIcon && <MaterialCommunityIcons name={CATEGORY_ICONS[category]} {...iconProps} />}
          {mark === 'opened' && <MaterialCommunityIcons name="check-bold" {...iconProps} />}
          {mark === 'new' && (
            <Text allowFontScaling={false} style={[styles.tag, badgeType, { color: tone.onTag, backgroundColor: tone.tag }]}>
              {t('board.marks.new')}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  text: { alignSelf: 'stretch', fontFamily: BUBBLE_FONT, textAlign: 'center', includeFontPadding: false },
  badge: { position: 'absolute', top: '50%', left: 0, right: 0 },
  above: { position: 'absolute', bottom: '50%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  tag: { fontFamily: BUBBLE_FONT, includeFontPadding: false, paddingHorizontal: TAG_PADDING, borderRadius: 999, overflow: 'hidden' }
})
