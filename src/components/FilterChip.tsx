import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Chip } from 'react-native-paper'

import { TOUCH_SIZE, useAppTheme } from '@/src/theme'

interface Props {
  label: string
  icon?: string
  colour: string
  role: 'radio' | 'switch'
  chosen: boolean
  onPress: () => void
}

/** Paper's chip is too low for a thumb and can only be a button, so it is drawn inside a control of our own. */
export function FilterChip({ label, icon, colour, role, chosen, onPress }: Props): ReactElement {
  const { onPrimary } = useAppTheme().colors
  const colors = chosen ? { primary: onPrimary, onSecondaryContainer: onPrimary } : { primary: colour }
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
      <View aria-hidden style={styles.drawing}>
        <Chip
          compact
          mode={chosen ? 'flat' : 'outlined'}
          icon={icon}
          theme={{ colors }}
          style={chosen && [styles.filled, { backgroundColor: colour, borderColor: colour }]}>
          {label}
        </Chip>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  drawing: { pointerEvents: 'none' },
  // The same size as an outlined chip, so that choosing one shifts no other.
  filled: { borderWidth: 1 }
})
