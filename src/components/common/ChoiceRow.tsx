import type { ReactElement } from 'react'
import { List } from 'react-native-paper'

import { useAppTheme } from '@/src/theme'

interface Props {
  label: string
  hint?: string
  chosen: boolean
  onPress: () => void
}

export function ChoiceRow({ label, hint, chosen, onPress }: Props): ReactElement {
  const { colors } = useAppTheme()
  return (
    <List.Item
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={hint}
      title={label}
      description={hint}
      titleNumberOfLines={2}
      left={({ style, color }) => (
        <List.Icon icon={chosen ? 'radiobox-marked' : 'radiobox-blank'} color={chosen ? colors.primary : color} style={style} />
      )}
      onPress={onPress}
    />
  )
}
