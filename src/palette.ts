import type { Category } from './types'

/** The source of the Material 3 scheme where the phone offers no dynamic colours. */
export const FALLBACK_SOURCE_COLOUR = '#00696E'

export interface Tint {
  /** A bubble's fill. */
  soft: string
  /** Text on `soft`. */
  ink: string
  /** The lead story's fill, and a chosen chip's. Text on it takes the scheme's `onPrimary`. */
  bold: string
}

/** World is missing: it is most of the board, so it takes the scheme's own colour. */
export const CATEGORY_TINTS: Record<'light' | 'dark', Record<Exclude<Category, 'World'>, Tint>> = {
  light: {
    Business: { soft: '#F8E3B4', ink: '#553E00', bold: '#7A5900' },
    Tech: { soft: '#D7E2FF', ink: '#1C3C74', bold: '#385CA3' },
    Sports: { soft: '#D3EBBF', ink: '#25480F', bold: '#3F6A26' },
    Entertainment: { soft: '#FBD9EA', ink: '#6A2149', bold: '#934071' },
    Science: { soft: '#E8DDFF', ink: '#45307E', bold: '#6750A4' },
    Health: { soft: '#FFDBCE', ink: '#722A10', bold: '#9C4426' }
  },
  dark: {
    Business: { soft: '#4D3D16', ink: '#F8E3B4', bold: '#EBC16B' },
    Tech: { soft: '#2A3D63', ink: '#D7E2FF', bold: '#B0C6FF' },
    Sports: { soft: '#2E4720', ink: '#D3EBBF', bold: '#A5D388' },
    Entertainment: { soft: '#5A2E45', ink: '#FBD9EA', bold: '#FFAFD5' },
    Science: { soft: '#433767', ink: '#E8DDFF', bold: '#CFBCFF' },
    Health: { soft: '#5E3323', ink: '#FFDBCE', bold: '#FFB59C' }
  }
}
