import type { Circle } from '@/src/types'
import type { Viewport } from './geometry'

export type Edge = 'above' | 'below'

/** How far three lines reach above and below a bubble's centre: a share of its radius, and in points for the smallest type. */
const HEADLINE_SHARE = 0.4
const LEAST_HEADLINE_REACH = 20

export const headlineReach = (radius: number): number => Math.max(LEAST_HEADLINE_REACH, radius * HEADLINE_SHARE)

/** The edge of the screen that hides a bubble's headline, or a part of it. Null for a bubble that is in sight. */
export function edgeOf({ y, radius }: Circle, scrollY: number, { height }: Viewport): Edge | null {
  if (y - headlineReach(radius) < scrollY) return 'above'
  return y + headlineReach(radius) > scrollY + height ? 'below' : null
}

export const isOnFirstScreen = (circle: Circle, viewport: Viewport): boolean => edgeOf(circle, 0, viewport) === null
