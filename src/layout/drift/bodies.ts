import type { ViewLayout } from '@/src/types'
import { canvasHeight, focusOf, type Point } from '../geometry'

export const STEP_MS = 100
/** How far below the starting layout a bubble may drift, in points. A tight board needs it to loosen. */
export const DRIFT_ROOM = 64

/** How hard a story tries to rise, against the one ranked above it. The next lead is nearly always one of the first few. */
const DRIVE_FADE = 0.72
/** A story stops climbing at this share of the first screen. */
const GOAL = 0.35

export interface Body extends Point {
  radius: number
  /** In points a second. */
  vx: number
  vy: number
  /** The direction of its wandering, in radians, and how fast that turns. */
  heading: number
  turn: number
  /** The y that it climbs to. */
  goal: number
  drive: number
  /** From 0 at its goal up to its drive when far below it. */
  urge: number
}

export interface World {
  bodies: Body[]
  /** Indices into `bodies`, two for each pair that is near enough to interact. */
  pairs: number[]
  width: number
  floor: number
  focus: Point
  steps: number
  seed: number
}

/** From -1 to 1, by a linear congruential generator whose state travels with the world. */
export function randomSigned(world: World): number {
  'worklet'
  world.seed = (Math.imul(world.seed, 1664525) + 1013904223) | 0
  return world.seed / 2147483648
}

export function createWorld({ circles, width }: ViewLayout, viewportHeight: number, seed: number): World {
  const focus = focusOf(circles, { width, height: viewportHeight })
  const world: World = { bodies: [], pairs: [], width, floor: canvasHeight(circles) + DRIFT_ROOM, focus, steps: 0, seed }
  world.bodies = circles.map(({ x, y, radius }, rank) => ({
    x,
    y,
    radius,
    vx: 0,
    vy: 0,
    heading: randomSigned(world) * Math.PI,
    turn: randomSigned(world),
    goal: Math.max(viewportHeight * GOAL, focus.y + radius),
    drive: DRIVE_FADE ** rank,
    urge: 0
  }))
  return world
}
