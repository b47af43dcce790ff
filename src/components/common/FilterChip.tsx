import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ComponentProps, ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { HEADER_FONT_SCALE, TOUCH_SIZE, useAppTheme } from '@/src/theme'

interface Props<Value> {
  label: string
  icon?: ComponentProps<typeof MaterialCommunityIcons>['name']
  colour: string
  role: 'radio' | 'switch'
  chosen: boolean
  /** Apart from `onChoose`, so that a row of chips redraws only those that change. */
  value: Value
  onChoose: (value: Value) => void
}

/** Material's chip. Paper's is too low for a thumb, cannot say that it is checked, and is slow to draw. */
export function FilterChip<Value>({ label, icon, colour, role, chosen, value, onChoose }: Props<Value>): ReactElement {
  const { onPrimary, onSurfaceVariant, outline } = useAppTheme().colors
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      aria-label={label}
      onPress={() => onChoose(value)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
      <View aria-hidden style={[styles.chip, chosen ? { backgroundColor: colour, borderColor: colour } : { borderColor: outline }]}>
        {icon && (
          <MaterialCommunityIcons
            name={icon}
            size={ICON_SIZE}
            color={chosen ? onPrimary : colour}
            allowFontScaling={false}
            style={styles.icon}
          />
        )}
        <Text variant="labelLarge" maxFontSizeMultiplier={HEADER_FONT_SCALE} style={{ color: chosen ? onPrimary : onSurfaceVariant }}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

const ICON_SIZE = 18

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 8
  },
  // It has its width before its font has loaded, so the row does not shift.
  icon: { width: ICON_SIZE }
})
