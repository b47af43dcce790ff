import type { ViewLayout } from '@/src/types'
import { canvasHeight, focusOf } from './geometry'

export const STEP_MS = 100
/** How far below the starting layout a bubble may drift, in points. */
export const DRIFT_ROOM = 16

const STEP = STEP_MS / 1000
const TOP_SPEED = 7.5
const EASE_IN_STEPS = 15
const WANDER = 2
const TURN = 0.6
const LIFT = 0.5
const LEAD_LIFT = 1.5
const RESCUE_LIFT = 20
const FOCUS_RANGE = 60
const CUSHION = 12
const STIFFNESS = 1.5

export interface Bodies {
  x: number[]
  y: number[]
  vx: number[]
  vy: number[]
  radius: number[]
  heading: number[]
  turn: number[]
  contacts: number[]
  width: number
  floor: number
  viewportHeight: number
  focusX: number
  focusY: number
  steps: number
  seed: number
}

function random(state: { seed: number }): number {
  'worklet'
  state.seed = (Math.imul(state.seed, 1664525) + 1013904223) >>> 0
  return state.seed / 4294967296
}

export function createBodies({ circles, width }: ViewLayout, viewportHeight: number, seed: number): Bodies {
  const state = { seed }
  const focus = focusOf(circles, { width, height: viewportHeight })
  return {
    x: circles.map(({ x }) => x),
    y: circles.map(({ y }) => y),
    vx: circles.map(() => 0),
    vy: circles.map(() => 0),
    radius: circles.map(({ radius }) => radius),
    heading: circles.map(() => random(state) * 2 * Math.PI),
    turn: circles.map(() => (random(state) * 2 - 1) * TURN),
    contacts: [],
    width,
    floor: canvasHeight(circles) + DRIFT_ROOM,
    viewportHeight,
    focusX: focus.x,
    focusY: focus.y,
    steps: 0,
    seed: state.seed
  }
}

export function stepBodies(bodies: Bodies): void {
  'worklet'
  const { x, y, vx, vy, radius, heading, turn, contacts, width, floor } = bodies
  const count = x.length
  if (count === 0) return
  turn[bodies.steps++ % count] = (random(bodies) * 2 - 1) * TURN
  let used = 0
  for (let i = 0; i < count; i++) {
    const r = radius[i]
    const fx = bodies.focusX - x[i]
    const fy = bodies.focusY - y[i]
    const lift =
      (i > 0 ? LIFT : y[i] + r > bodies.viewportHeight ? RESCUE_LIFT : LEAD_LIFT) / Math.max(FOCUS_RANGE, Math.sqrt(fx * fx + fy * fy))
    heading[i] += turn[i] * STEP
    vx[i] =
      WANDER * Math.cos(heading[i]) +
      fx * lift +
      STIFFNESS * (Math.max(0, CUSHION / 2 + r - x[i]) - Math.max(0, CUSHION / 2 + r + x[i] - width))
    vy[i] =
      WANDER * Math.sin(heading[i]) +
      fy * lift +
      STIFFNESS * (Math.max(0, CUSHION / 2 + r - y[i]) - Math.max(0, CUSHION / 2 + r + y[i] - floor))
    for (let j = 0; j < i; j++) {
      const dx = x[i] - x[j]
      const dy = y[i] - y[j]
      const reach = r + radius[j] + CUSHION
      if (dx * dx + dy * dy >= reach * reach) continue
      const distance = Math.sqrt(dx * dx + dy * dy) || 1
      const push = (STIFFNESS * (reach - distance)) / distance
      vx[i] += dx * push
      vy[i] += dy * push
      vx[j] -= dx * push
      vy[j] -= dy * push
      contacts[used++] = i
      contacts[used++] = j
    }
  }
  const ease = Math.min(1, bodies.steps / EASE_IN_STEPS)
  for (let i = 0; i < count; i++) {
    const r = radius[i]
    const scale = ease * Math.min(1, TOP_SPEED / Math.sqrt(vx[i] * vx[i] + vy[i] * vy[i]))
    vx[i] = Math.max(Math.min(0, r - x[i]) / STEP, Math.min(Math.max(0, width - r - x[i]) / STEP, vx[i] * scale))
    vy[i] = Math.max(Math.min(0, r - y[i]) / STEP, Math.min(Math.max(0, floor - r - y[i]) / STEP, vy[i] * scale))
  }
  for (let c = 0; c < used; c++) {
    const i = contacts[c]
    const j = contacts[c ^ 1]
    const dx = x[j] - x[i]
    const dy = y[j] - y[i]
    const distance = Math.sqrt(dx * dx + dy * dy)
    const allowed = Math.max(0, distance - radius[i] - radius[j]) / 2 / STEP
    const approach = (vx[i] * dx + vy[i] * dy) / distance
    if (approach > allowed) {
      vx[i] *= allowed / approach
      vy[i] *= allowed / approach
    }
  }
  for (let i = 0; i < count; i++) {
    x[i] += vx[i] * STEP
    y[i] += vy[i] * STEP
  }
}
