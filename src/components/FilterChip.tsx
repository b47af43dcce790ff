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

/** Paper's chip is too low for a thumb and cannot say that it is checked, so a control of our own lies over it. */
export function FilterChip({ label, icon, colour, role, chosen, onPress }: Props): ReactElement {
  const { onPrimary, background } = useAppTheme().colors
  const colors = chosen ? { primary: onPrimary, onSecondaryContainer: onPrimary } : { primary: colour }
  return (
    <View style={styles.target}>
      <View aria-hidden>
        <Chip
          compact
          mode={chosen ? 'flat' : 'outlined'}
          icon={icon}
          theme={{ colors }}
          style={chosen && [styles.filled, { backgroundColor: colour, borderColor: colour }]}>
          {label}
        </Chip>
      </View>
      <Pressable
        role={role}
        aria-checked={chosen}
        aria-label={label}
        onPress={onPress}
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
