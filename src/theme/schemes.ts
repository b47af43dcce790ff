import type { Material3Theme } from '@pchmn/expo-material3-theme'

import fallback from './fallbackSchemes.json'

/** Only Android has dynamic colours. Working these out from the source colour would slow every start. */
export const SCHEMES: Material3Theme = fallback
