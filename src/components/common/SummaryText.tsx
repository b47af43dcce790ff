import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { useAppTheme } from '@/src/theme'

interface Props {
  text: string
  /** Whose words they are, if they are not those of the article above. */
  sourceName?: string
}

export function SummaryText({ text, sourceName }: Props): ReactElement {
  const { colors } = useAppTheme()
  return (
    <View>
      {sourceName !== undefined && (
        <Text variant="labelMedium">
          {t('story.summaryBy')} {sourceName}
        </Text>
      )}
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {text}
      </Text>
    </View>
  )
}
