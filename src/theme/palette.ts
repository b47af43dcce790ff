import type { Category, Mark } from '@/src/types'

/** The source of the Material 3 scheme where the phone offers no dynamic colours. */
export const FALLBACK_SOURCE_COLOUR = '#00696E'

/** A category's colours, in Material 3's roles. */
export interface Hue {
  container: string
  /** Text on `container`, and on every tone between it and the background. */
  ink: string
  /** The lead story's fill, and a chosen chip's. Text on it takes the scheme's `onPrimary`. */
  bold: string
}

export interface BubbleTone {
  fill: string
  ring: string
  ink: string
  /** The fill of the "New" tag, and its text. */
  tag: string
  onTag: string
}

export type Freshness = 'fresh' | 'recent' | 'older'
export type ToneName = Freshness | 'lead' | 'opened'

/** World is missing: it is most of the board, so it takes the scheme's own primary colours. */
export const CATEGORY_HUES: Record<'light' | 'dark', Record<Exclude<Category, 'World'>, Hue>> = {
  light: {
    Business: { container: '#F6BD56', ink: '#271900', bold: '#7D5700' },
    Tech: { container: '#ACC7FF', ink: '#001A40', bold: '#3A5E9C' },
    Sports: { container: '#9ED586', ink: '#042100', bold: '#3C692B' },
    Entertainment: { container: '#FFAFD6', ink: '#3C0128', bold: '#8E466D' },
    Science: { container: '#D6BAFF', ink: '#26074F', bold: '#6C5196' },
    Health: { container: '#FFB59F', ink: '#3A0A00', bold: '#954830' }
  },
  dark: {
    Business: { container: '#7D5700', ink: '#FFEFD7', bold: '#F6BD56' },
    Tech: { container: '#3A5E9C', ink: '#EDF0FF', bold: '#ACC7FF' },
    Sports: { container: '#3C692B', ink: '#E4F7D8', bold: '#9ED586' },
    Entertainment: { container: '#8E466D', ink: '#FFECF2', bold: '#FFAFD6' },
    Science: { container: '#6C5196', ink: '#F7EDFF', bold: '#D6BAFF' },
    Health: { container: '#954830', ink: '#FFEDE8', bold: '#FFB59F' }
  }
}

const MID_GREY = '#808080'
const FRESH_MINUTES = 30
const RECENT_MINUTES = 180

/** A story of unknown time counts as older. */
export function freshnessOf(ageMinutes: number | null): Freshness {
  return ageMinutes === null || ageMinutes >= RECENT_MINUTES ? 'older' : ageMinutes >= FRESH_MINUTES ? 'recent' : 'fresh'
}

export const toneNameOf = (mark: Mark | null, isLead: boolean, ageMinutes: number | null): ToneName =>
  mark === 'opened' ? 'opened' : isLead ? 'lead' : freshnessOf(ageMinutes)

/** `share` of the way from one `#RRGGBB` colour to another. */
export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, at: number): number => parseInt(colour.slice(at, at + 2), 16)
  const blend = (at: number): number => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share)
  return `#${[1, 3, 5].map((at) => blend(at).toString(16).padStart(2, '0')).join('')}`
}

/** A bubble fades into the background as its story ages: full, pale, then little more than an outline. An opened one is grey. */
export function tonesOf({ container, ink, bold }: Hue, background: string, onBold: string): Record<ToneName, BubbleTone> {
  const toned = (share: number, ringShare: number = share): BubbleTone => ({
    fill: mix(background, container, share),
    ring: mix(background, container, ringShare),
    ink,
    tag: bold,
    onTag: onBold
  })
  const older = toned(0.14, 0.6)
  return {
    lead: { fill: bold, ring: bold, ink: onBold, tag: onBold, onTag: bold },
    fresh: toned(1),
    recent: toned(0.5),
    older,
    opened: { ...older, fill: mix(background, MID_GREY, 0.15), ink: mix(ink, MID_GREY, 0.5) }
  }
}

/** Takes the glare out of a vivid primary colour, which a whole board of World would have. */
const LIGHT_GREY = '#C8D0D0'

interface Scheme {
  primary: string
  inversePrimary: string
  onPrimaryContainer: string
}

/** `inversePrimary` has the same tone as the other categories' containers. Text on it in the dark must be nearly white. */
export const worldHueOf = ({ primary, inversePrimary, onPrimaryContainer }: Scheme, mode: 'light' | 'dark'): Hue => ({
  container: mode === 'dark' ? inversePrimary : mix(inversePrimary, LIGHT_GREY, 0.3),
  ink: mode === 'dark' ? mix(onPrimaryContainer, '#FFFFFF', 0.75) : onPrimaryContainer,
  bold: mode === 'dark' ? mix(primary, LIGHT_GREY, 0.3) : primary
})
