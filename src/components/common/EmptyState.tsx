import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Icon, Text } from 'react-native-paper'

import { TOUCH_SIZE, useAppTheme } from '@/src/theme'

export interface NextStep {
  label: string
  onPress: () => void
}

interface Props {
  icon: string
  message: string
  /** The first is the main one. */
  steps?: NextStep[]
}

export function EmptyState({ icon, message, steps = [] }: Props): ReactElement {
  const { colors } = useAppTheme()
  return (
    <View style={styles.centred}>
      <Icon source={icon} size={64} color={colors.outline} />
      <Text variant="titleMedium" style={styles.message} aria-live="polite">
        {message}
      </Text>
      {steps.map(({ label, onPress }, index) => (
        <Button key={label} mode={index === 0 ? 'contained' : 'text'} contentStyle={styles.button} onPress={() => onPress()}>
          {label}
        </Button>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  message: { textAlign: 'center', marginVertical: 12 },
  button: { minHeight: TOUCH_SIZE }
})
