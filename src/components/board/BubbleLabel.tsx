import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { fitLabel } from '@/src/layout/label/label'
import { sourceCountText } from '@/src/locales/translate'
import { CATEGORY_ICONS } from '@/src/theme'
import type { Category } from '@/src/types'

interface Props {
  headline: string
  sourceCount: number
  category: Category
  radius: number
  fontScale: number
  ink: string
}

/** A space one em wide, which keeps the category icon's place while the badge is fitted. */
const ICON_ROOM = '\u3000'
const BADGE_ALPHA = '17'

export function BubbleLabel({ headline, sourceCount, category, radius, fontScale, ink }: Props): ReactElement {
  const badge = { full: `${ICON_ROOM} ${sourceCountText(sourceCount)}`, short: `${ICON_ROOM} ${sourceCount}` }
  const label = fitLabel({ headline, radius, fontScale, badge })
  const { lines, fontSize, lineHeight, direction, badgeFontSize, badgeHeight, badgeWidth } = label
  const pill = { minWidth: badgeWidth, height: badgeHeight, marginTop: label.gap, backgroundColor: ink + BADGE_ALPHA }

  return (
    <View aria-hidden style={[styles.label, { width: 2 * radius, height: 2 * radius, paddingTop: label.top }]}>
      {lines.length > 0 && (
        <Text allowFontScaling={false} style={[styles.headline, { color: ink, fontSize, lineHeight, writingDirection: direction }]}>
          {lines.join('\n')}
        </Text>
      )}
      <View style={[styles.badge, pill]}>
        <MaterialCommunityIcons name={CATEGORY_ICONS[category]} size={badgeFontSize} color={ink} />
        <Text allowFontScaling={false} style={{ color: ink, fontSize: badgeFontSize }}>
          {label.badge.slice(ICON_ROOM.length)}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', pointerEvents: 'none' },
  headline: { alignSelf: 'stretch', fontWeight: '500', textAlign: 'center' },
  badge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: 999 }
})
