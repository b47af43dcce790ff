import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useShallow } from 'zustand/react/shallow'

import { placeName, t } from '@/src/locales/translate'
import { openPlacePicker } from '@/src/navigation/actions'
import { allowSecondTap } from '@/src/navigation/doubleTap'
import { app, useApp } from '@/src/store/instance'
import { HEADER_FONT_SCALE, TOUCH_SIZE, useAppTheme } from '@/src/theme'
import { SCOPES, type Scope } from '@/src/types'

/** Segments as wide as their names: Paper's are all equal, and cut long names. A name that does not fit takes two lines. */
export function ScopeSelector(): ReactElement {
  const { colors } = useAppTheme()
  const view = useApp(useShallow(({ preferences: { scope, region, country } }) => ({ scope, region, country })))

  function press(scope: Scope): void {
    if (scope !== view.scope) {
      allowSecondTap()
      void app.preferences.set({ scope })
    } else if (scope !== 'global') openPlacePicker(scope)
  }

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.elevation.level2 }]}>
      {SCOPES.map((scope) => {
        const chosen = scope === view.scope
        const place = placeName(scope, view)
        const color = chosen ? colors.onPrimary : colors.onSurfaceVariant
        return (
          <TouchableRipple
            key={scope}
            borderless
            role="radio"
            aria-checked={chosen}
            aria-label={scope === 'global' ? place : t(`board.scope.${scope}`, { place })}
            onPress={() => press(scope)}
            style={[styles.segment, /[ -]/.test(place) && styles.shrinking, chosen && { backgroundColor: colors.primary }]}>
            <View style={styles.name}>
              <Text variant="labelLarge" maxFontSizeMultiplier={HEADER_FONT_SCALE} style={[styles.text, { color }]}>
                {place}
              </Text>
              {chosen && scope !== 'global' && <Icon source="menu-down" size={18} color={color} />}
            </View>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', marginHorizontal: 16, borderRadius: TOUCH_SIZE / 2 },
  segment: { flexGrow: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 10, borderRadius: TOUCH_SIZE / 2 },
  text: { flexShrink: 1, lineHeight: 16, textAlign: 'center' },
  shrinking: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' }
})
