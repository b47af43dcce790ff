import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { fitLabel } from '@/src/layout/label'
import { t } from '@/src/locales/translate'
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

export function BubbleLabel({ headline, sourceCount, category, radius, fontScale, ink }: Props): ReactElement {
  const badge = { full: t('board.sourceCount', { count: sourceCount }), short: String(sourceCount) }
  const label = fitLabel({ headline, radius, fontScale, badge })
  const { fontSize, lineHeight, direction } = label

  return (
    <View aria-hidden style={[styles.label, { width: 2 * radius, height: 2 * radius, paddingTop: label.top }]}>
      {label.lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color: ink, fontSize, lineHeight, writingDirection: direction }]}>
          {line}
        </Text>
      ))}
      <View style={[styles.badge, { height: label.badgeHeight, marginTop: label.gap }]}>
        <MaterialCommunityIcons name={CATEGORY_ICONS[category]} size={label.badgeFontSize} color={ink} />
        <Text allowFontScaling={false} numberOfLines={1} style={{ color: ink, fontSize: label.badgeFontSize }}>
          {label.badge}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', pointerEvents: 'none' },
  text: { fontWeight: '500', textAlign: 'center' },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3 }
})
