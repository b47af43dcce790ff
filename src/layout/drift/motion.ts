import type { Circle, ViewLayout } from '@/src/types'
import type { Point } from '../geometry'
import { advanceDrift, startDrift, type Drift } from './drift'

export type Shift = [{ translateX: number }, { translateY: number }]

/** How far each bubble is drawn from its place in the layout, by its key. */
export type Shifts = Record<string, Shift>

/** A board's drift, as the UI thread runs it. It is plain data, and the functions on it are worklets. */
export interface Motion {
  /** Tells which layout a report is about. */
  serial: number
  circles: Circle[]
  /** `keys[i]` is the key of the bubble that draws `circles[i]`. */
  keys: string[]
  drift: Drift
  /** The shifts that the bubbles had when the layout changed. They shrink to nothing while the bubbles glide to their new places. */
  carried: Point[]
  sinceDrawMs: number
  sinceReportMs: number
}

/** At 8 pt/s, the top speed, this is a quarter of a point a step. Each drawing is a commit of the whole view tree on a phone. */
const DRAW_EVERY_MS = 30
const REPORT_EVERY_MS = 500
/** Under half a pixel on the sharpest screens. */
const SMALLEST_MOVE = 0.12
/** Bubbles this near to the screen are kept up to date, for a scroll that brings them in. */
const SIGHT_MARGIN = 150

export function startMotion(layout: ViewLayout, keys: string[], viewportHeight: number, seed: number, serial: number): Motion {
  const carried = keys.map(() => ({ x: 0, y: 0 }))
  return {
    serial,
    circles: layout.circles,
    keys,
    drift: startDrift(layout, viewportHeight, seed),
    carried,
    sinceDrawMs: 0,
    sinceReportMs: 0
  }
}

/** Takes over the shifts of the bubbles that stay, and gives those worth keeping: theirs, and those of the bubbles that now fade out. */
export function carryOver(motion: Motion, before: Motion, shifts: Shifts): Shifts {
  'worklet'
  const kept: Shifts = {}
  for (const key of before.keys) if (shifts[key]) kept[key] = shifts[key]
  motion.carried = motion.keys.map((key) => (kept[key] ? { x: kept[key][0].translateX, y: kept[key][1].translateY } : { x: 0, y: 0 }))
  return kept
}

/** Says what is due after this frame: drawing the bubbles in sight, or drawing them all and reporting where they are. */
export function advanceMotion(motion: Motion, elapsedMs: number): 'nothing' | 'draw' | 'report' {
  'worklet'
  advanceDrift(motion.drift, elapsedMs)
  motion.sinceDrawMs += elapsedMs
  motion.sinceReportMs += elapsedMs
  if (motion.sinceDrawMs < DRAW_EVERY_MS) return 'nothing'
  motion.sinceDrawMs = 0
  if (motion.sinceReportMs < REPORT_EVERY_MS) return 'draw'
  motion.sinceReportMs = 0
  return 'report'
}

/**
 * The shifts with those between `top` and `bottom` brought up to date, or null if none has visibly changed.
 * An unchanged shift keeps its identity, so that its bubble is not touched. `carriedShare` runs from 1 to 0 over a glide.
 */
export function nextShifts(
  { circles, keys, drift, carried }: Motion,
  shifts: Shifts,
  carriedShare: number,
  top: number,
  bottom: number
): Shifts | null {
  'worklet'
  let next: Shifts | null = null
  for (let index = 0; index < circles.length; index++) {
    const { x, y, radius } = circles[index]
    if (drift.y[index] + radius < top - SIGHT_MARGIN || drift.y[index] - radius > bottom + SIGHT_MARGIN) continue
    const translateX = drift.x[index] - x + carried[index].x * carriedShare
    const translateY = drift.y[index] - y + carried[index].y * carriedShare
    const drawn = shifts[keys[index]]
    const move = drawn ? Math.hypot(translateX - drawn[0].translateX, translateY - drawn[1].translateY) : Math.hypot(translateX, translateY)
    if (move < SMALLEST_MOVE) continue
    next ??= { ...shifts }
    next[keys[index]] = [{ translateX }, { translateY }]
  }
  return next
}

/** The index of the bubble under a point of the canvas, or -1. */
export function bubbleAt({ circles, drift }: Motion, x: number, y: number): number {
  'worklet'
  return circles.findIndex(({ radius }, index) => Math.hypot(x - drift.x[index], y - drift.y[index]) <= radius)
}
