import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Chip, Icon } from 'react-native-paper'

import { HEADER_FONT_SCALE, TOUCH_SIZE, useAppTheme } from '@/src/theme'

interface Props<Value> {
  label: string
  icon?: string
  colour: string
  role: 'radio' | 'switch'
  chosen: boolean
  /** Apart from `onChoose`, so that a row of chips redraws only those that change. */
  value: Value
  onChoose: (value: Value) => void
}

/** Paper's chip is too low for a thumb and cannot say that it is checked, so a control of our own lies over it. */
export function FilterChip<Value>({ label, icon, colour, role, chosen, value, onChoose }: Props<Value>): ReactElement {
  const { onPrimary, background } = useAppTheme().colors
  return (
    <View style={styles.target}>
      <View aria-hidden>
        <Chip
          compact
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          mode={chosen ? 'flat' : 'outlined'}
          icon={icon && (({ size }) => <Icon source={icon} size={size} color={chosen ? onPrimary : colour} />)}
          textStyle={chosen && { color: onPrimary }}
          style={chosen && [styles.filled, { backgroundColor: colour, borderColor: colour }]}>
          {label}
        </Chip>
      </View>
      <Pressable
        role={role}
        aria-checked={chosen}
        aria-label={label}
        onPress={() => onChoose(value)}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && [styles.veil, { backgroundColor: background }]]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  veil: { opacity: 0.4 },
  // The same size as an outlined chip, so that choosing one shifts no other.
  filled: { borderWidth: 1 }
})
