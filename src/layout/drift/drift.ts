import type { ViewLayout } from '@/src/types'
import { createWorld, STEP_MS, type World } from './bodies'
import { stepWorld } from './step'

/** A frame that comes later than this follows a pause, and the bubbles carry on from where they were. */
const LONGEST_FRAME_MS = STEP_MS

export interface Drift {
  /** The centres to draw, in the order of the layout's circles. */
  x: number[]
  y: number[]
  /** How far the drawn centres are from the end of the current step. */
  remainingMs: number
  world: World
}

/** `layout.circles[0]` is the lead story. The result is plain data, which can be copied to the UI thread. */
export function startDrift(layout: ViewLayout, viewportHeight: number, seed: number): Drift {
  const { circles } = layout
  return { x: circles.map(({ x }) => x), y: circles.map(({ y }) => y), remainingMs: 0, world: createWorld(layout, viewportHeight, seed) }
}

/** Physics runs in fixed steps and frames are drawn between them, so the frame rate has no effect on the paths. */
export function advanceDrift(drift: Drift, elapsedMs: number): void {
  'worklet'
  if (!(elapsedMs > 0)) return
  drift.remainingMs -= Math.min(elapsedMs, LONGEST_FRAME_MS)
  while (drift.remainingMs < 0) {
    stepWorld(drift.world)
    drift.remainingMs += STEP_MS
  }
  const { bodies } = drift.world
  const seconds = drift.remainingMs / 1000
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]
    drift.x[index] = body.x - body.vx * seconds
    drift.y[index] = body.y - body.vy * seconds
  }
}

export function driftedLayout(layout: ViewLayout, drift: Pick<Drift, 'x' | 'y'>): ViewLayout {
  return { ...layout, circles: layout.circles.map((circle, index) => ({ ...circle, x: drift.x[index], y: drift.y[index] })) }
}
