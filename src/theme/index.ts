import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'
import { useTheme, type MD3Theme } from 'react-native-paper'

import { CATEGORY_HUES, tonesOf, worldHueOf, type Hue } from './palette'
import { SCHEMES } from './schemes'
import type { Category } from '@/src/types'

export interface AppTheme {
  colors: MD3Theme['colors']
  hues: Record<Category, Hue>
  tones: Record<Category, ReturnType<typeof tonesOf>>
}

/** Shown with a category's colour, so that colour never stands alone. World's bubbles need none. */
export const CATEGORY_ICONS = {
  World: 'earth',
  Business: 'chart-line',
  Tech: 'laptop',
  Sports: 'soccer',
  Entertainment: 'movie-open-outline',
  Science: 'flask-outline',
  Health: 'heart-pulse'
} as const satisfies Record<Category, string>

/** Lists and text stop widening here, so that lines stay readable on a tablet. */
export const READING_WIDTH = 640
export const TOUCH_SIZE = 44
/** The board's controls stop growing with the system font here, so that the bubbles keep most of the screen. */
export const HEADER_FONT_SCALE = 1.4
export const BUBBLE_FONT = 'RobotoCondensed_500Medium'

/** Apart from Paper's theme, which Paper copies deeply each time that one of its components draws another. */
export const AppThemeContext = createContext<AppTheme | null>(null)

export function useSystemThemes(): { paper: MD3Theme; app: AppTheme } {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light'
  // Above the provider this is Paper's own theme. Importing it by name would bundle every component.
  const base = useTheme()
  const colors = SCHEMES[mode]
  const hues = { World: worldHueOf(colors, mode), ...CATEGORY_HUES[mode] }
  const tones = Object.fromEntries(
    Object.entries(hues).map(([category, hue]) => [category, tonesOf(hue, colors.background, colors.onPrimary)])
  )
  return { paper: { ...base, dark: mode === 'dark', colors }, app: { colors, hues, tones: tones as AppTheme['tones'] } }
}

export const useAppTheme = (): AppTheme => use(AppThemeContext)!
