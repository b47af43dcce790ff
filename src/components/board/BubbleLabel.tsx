import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import type { DrawnBubble } from '@/src/hooks/board/drawnBubbles'
import { fitBadge } from '@/src/layout/label/badge'
import { fitLabel } from '@/src/layout/label/label'
import { fitTopLine, TAG_PADDING, TOP_LINE_GAP } from '@/src/layout/label/topLine'
import { badgeWordings } from '@/src/locales/badgeText'
import { t } from '@/src/locales/translate'
import type { BubbleTone } from '@/src/theme/palette'
import { BUBBLE_FONT, CATEGORY_ICONS } from '@/src/theme'

interface Props extends Pick<DrawnBubble, 'story' | 'ageMinutes'> {
  radius: number
  fontScale: number
  tone: BubbleTone
}

/** So that a line that was measured a little short is never wrapped again. */
const SPARE_WIDTH = 16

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
  const tagText = t('board.marks.new')
  const { sign, hasRoomForIcon, iconSize } = fitTopLine(mark, tagText, badge, radius)
  const hasIcon = hasRoomForIcon && category !== 'World'
  const iconProps = { size: iconSize, color: ink, allowFontScaling: false }
  const badgeType = { fontSize: badge.fontSize, lineHeight: badge.lineHeight }

  return (
    <View testID="label" style={[styles.box, { width: 2 * radius + SPARE_WIDTH, height: 2 * radius }]}>
      <Text
        testID="headline"
        allowFontScaling={false}
        style={[styles.text, { color: ink, fontSize, lineHeight, writingDirection: direction }]}>
        {lines.join('\n')}
      </Text>
      <Text allowFontScaling={false} style={[styles.text, styles.badge, badgeType, { color: ink, marginTop: badge.offset }]}>
        {badge.text}
      </Text>
      {(hasIcon || sign) && (
        <View style={[styles.above, { marginBottom: Math.abs(badge.offset) }]}>
          {hasIcon && <MaterialCommunityIcons name={CATEGORY_ICONS[category]} {...iconProps} />}
          {sign === 'dot' && <MaterialCommunityIcons name="record" {...iconProps} color={tone.tag} />}
          {sign === 'tick' && <MaterialCommunityIcons name="check-bold" {...iconProps} />}
          {sign === 'tag' && (
            <Text allowFontScaling={false} style={[styles.tag, badgeType, { color: tone.onTag, backgroundColor: tone.tag }]}>
              {tagText}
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
  above: { position: 'absolute', bottom: '50%', flexDirection: 'row', alignItems: 'center', gap: TOP_LINE_GAP },
  tag: { fontFamily: BUBBLE_FONT, includeFontPadding: false, paddingHorizontal: TAG_PADDING, borderRadius: 999, overflow: 'hidden' }
})
