import type { ViewLayout } from '@/src/types'
import { type Bodies, createBodies, STEP_MS, stepBodies } from './physics'

export { DRIFT_ROOM, STEP_MS } from './physics'

/** A frame that comes later than this follows a pause, and the bubbles carry on from where they were. */
const LONGEST_FRAME_MS = 100

export interface Drift {
  /** The centres to draw, in the order of the layout's circles. */
  x: number[]
  y: number[]
  /** How far the drawn centres are from the end of the current step. */
  remainingMs: number
  bodies: Bodies
}

/** `layout.circles[0]` is the lead story. The result is plain data, which can be copied to the UI thread. */
export function startDrift(layout: ViewLayout, viewportHeight: number, seed: number): Drift {
  const bodies = createBodies(layout, viewportHeight, seed)
  return { x: [...bodies.x], y: [...bodies.y], remainingMs: 0, bodies }
}

/** Physics runs in fixed steps and frames are drawn between them, so the frame rate has no effect on the paths. */
export function advanceDrift(drift: Drift, elapsedMs: number): void {
  'worklet'
  if (!(elapsedMs > 0)) return
  drift.remainingMs -= Math.min(elapsedMs, LONGEST_FRAME_MS)
  while (drift.remainingMs < 0) {
    stepBodies(drift.bodies)
    drift.remainingMs += STEP_MS
  }
  const { x, y, vx, vy } = drift.bodies
  const seconds = drift.remainingMs / 1000
  for (let i = 0; i < x.length; i++) {
    drift.x[i] = x[i] - vx[i] * seconds
    drift.y[i] = y[i] - vy[i] * seconds
  }
}

export function driftedLayout(layout: ViewLayout, drift: Pick<Drift, 'x' | 'y'>): ViewLayout {
  return { ...layout, circles: layout.circles.map((circle, index) => ({ ...circle, x: drift.x[index], y: drift.y[index] })) }
}
