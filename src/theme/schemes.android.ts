import { getMaterial3Theme, isDynamicThemeSupported, type Material3Theme } from '@pchmn/expo-material3-theme'

import fallback from './fallbackSchemes.json'
import { FALLBACK_SOURCE_COLOUR } from './palette'

export const SCHEMES: Material3Theme = isDynamicThemeSupported ? getMaterial3Theme(FALLBACK_SOURCE_COLOUR) : fallback
