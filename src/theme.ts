import { getMaterial3Theme } from '@pchmn/expo-material3-theme'
import { useColorScheme } from 'react-native'
import { useTheme, type MD3Theme } from 'react-native-paper'

import { CATEGORY_TINTS, FALLBACK_SOURCE_COLOUR, type Tint } from './palette'
import type { Category } from './types'

export interface AppTheme extends MD3Theme {
  tints: Record<Category, Tint>
}

/** Shown wherever a category's colour is, so that colour never stands alone. */
export const CATEGORY_ICONS = {
  World: 'earth',
  Business: 'chart-line',
  Tech: 'chip',
  Sports: 'soccer',
  Entertainment: 'movie-open-outline',
  Science: 'flask-outline',
  Health: 'heart-pulse'
} as const satisfies Record<Category, string>

/** Lists and text stop widening here, so that lines stay readable on a tablet. */
export const READING_WIDTH = 640
export const TOUCH_SIZE = 44

/** Once, since working the schemes out takes tens of milliseconds. */
const SCHEMES = getMaterial3Theme(FALLBACK_SOURCE_COLOUR)

export function useSystemTheme(): AppTheme {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light'
  // Above the provider this is Paper's own theme. Importing it by name would bundle every component.
  const base = useTheme()
  const colors = SCHEMES[mode]
  // On a dark ground, a whole bubble of `primary` glares.
  const bold = mode === 'dark' ? colors.secondary : colors.primary
  const World = { soft: colors.secondaryContainer, ink: colors.onSecondaryContainer, bold }
  return { ...base, dark: mode === 'dark', colors, tints: { World, ...CATEGORY_TINTS[mode] } }
}

export const useAppTheme = (): AppTheme => useTheme<AppTheme>()
