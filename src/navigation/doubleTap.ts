// The second half of a double tap lands on whatever the first has opened, uncovered or switched, so it must press nothing.
import type { Point } from '@/src/layout/geometry'

/** From one touch's start to the next one's. */
export const DOUBLE_TAP_MS = 500
const DOUBLE_TAP_PT = 30

interface Touch extends Point {
  /** The event's own time, which a busy JavaScript thread does not stretch. */
  time: number
}

const NO_TOUCH: Touch = { x: 0, y: 0, time: -Infinity }

let current = NO_TOUCH
/** The last tap that was let through. Counting from it means that a reader who keeps tapping is not shut out. */
let lastTap = NO_TOUCH
let mayPress = true

const isNear = (a: Point, b: Point): boolean => Math.hypot(a.x - b.x, a.y - b.y) < DOUBLE_TAP_PT

/** Returns whether the touch that starts here may press anything. */
export function startTouch(touch: Touch): boolean {
  const isSoon = touch.time - lastTap.time < DOUBLE_TAP_MS
  current = touch
  mayPress = !(isSoon && isNear(touch, lastTap))
  return mayPress
}

/** A finger that lifts where it came down has tapped. A swipe or a scroll is not the first half of a double tap. */
export function endTouch(point: Point): void {
  if (mayPress && isNear(point, current)) lastTap = current
}

/** True at most once for each touch, and never for a second tap. Gesture Handler's taps get past `DoubleTapGuard`, so they must ask. */
export function claimTap(): boolean {
  if (!mayPress) return false
  mayPress = false
  lastTap = current
  return true
}

/** For a tap that chooses a filter and leaves it under the finger. A second tap on a scope is the way to its picker. */
export function allowSecondTap(): void {
  current = lastTap = NO_TOUCH
}
