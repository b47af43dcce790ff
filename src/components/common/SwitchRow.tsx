import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch, Text, TouchableRipple } from 'react-native-paper'

interface Props {
  title: string
  on: boolean
  onChange: (on: boolean) => void
  children: ReactNode
}

/** The whole row is the switch. */
export function SwitchRow({ title, on, onChange, children }: Props): ReactElement {
  return (
    <TouchableRipple role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
        <View aria-hidden style={styles.drawing}>
          <Switch value={on} />
        </View>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 12 },
  text: { flex: 1 },
  drawing: { pointerEvents: 'none' }
})
