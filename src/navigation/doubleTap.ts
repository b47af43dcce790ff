// The second half of a double tap lands on whatever the first has opened, uncovered or switched, so it must press nothing.

/** From one touch's start to the next one's. */
export const DOUBLE_TAP_MS = 500
const DOUBLE_TAP_PT = 30

interface Touch {
  x: number
  y: number
  /** The event's own time, which a busy JavaScript thread does not stretch. */
  time: number
}

/** The last touch that was let through. Counting from it means that a reader who keeps tapping is not shut out. */
let first: Touch = { x: 0, y: 0, time: -Infinity }
let mayPress = true

/** Returns whether the touch that starts here may press anything. */
export function startTouch(touch: Touch): boolean {
  const isSoon = touch.time - first.time < DOUBLE_TAP_MS
  const isNear = Math.hypot(touch.x - first.x, touch.y - first.y) < DOUBLE_TAP_PT
  mayPress = !(isSoon && isNear)
  if (mayPress) first = touch
  return mayPress
}

/** True at most once for each touch, and never for a second tap. Gesture Handler's taps get past `DoubleTapGuard`, so they must ask. */
export function claimTap(): boolean {
  const granted = mayPress
  mayPress = false
  return granted
}
