import type { Circle } from '@/src/types'
import { DRIFT_ROOM } from './drift/bodies'
import { canvasHeight, type Viewport } from './geometry'

/** Where the line that ends the board starts. It is wholly on the first screen or wholly below it, never cut by the tab bar. */
export function endLineTop(circles: Circle[], lineHeight: number, { height }: Viewport): number {
  const top = canvasHeight(circles) + DRIFT_ROOM
  return top < height && top + lineHeight > height ? height : top
}

/** The reader's offset stays while bubbles fill at least half of the screen there. Otherwise the view goes back to its last bubbles. */
export function reachableOffset(circles: Circle[], scrollY: number, { height }: Viewport): number {
  const bottom = canvasHeight(circles)
  return scrollY <= bottom - height / 2 && bottom + DRIFT_ROOM > height ? scrollY : Math.max(0, Math.round(bottom - height))
}
