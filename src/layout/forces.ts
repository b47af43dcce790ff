import { type Body, randomSigned, STEP_MS, type World } from './bodies'

// Bubbles move as if through syrup: each force is a speed in points a second, so nothing bounces or gathers momentum.
const WANDER = 2.5
/** The fastest that a wandering direction turns, in radians a second. */
const TURN = 0.7
const STEPS_PER_TURN = 40
const LIFT = 0.3
/** Further lift, in full from this depth down. It closes holes without pressing hard on the first screen. */
const DEEP_LIFT = 0.9
const DEPTH = 2000
/** Further pull on a few bubbles, which have no crowd to keep them together. */
const CLUSTER_PULL = 1.2
const FOCUS_RADIUS = 60
const RISE = 12
const URGE_RAMP = 170
const CUSHION = 12
const WALL_CUSHION = 5
/** Speed for each point of cushion squeezed. Six neighbours at much more than this would overshoot in one step, and tremble. */
const STIFFNESS = 2.4
const ROLL = 20
/** The widest gap across which two bubbles act on each other. */
export const REACH = 32

function wallPush(gapBefore: number, gapAfter: number): number {
  'worklet'
  return STIFFNESS * ((gapBefore < WALL_CUSHION ? WALL_CUSHION - gapBefore : 0) - (gapAfter < WALL_CUSHION ? WALL_CUSHION - gapAfter : 0))
}

/** Sets each body's velocity to its wandering, its lift and the push of the edges. */
export function applyOwnForces(world: World): void {
  'worklet'
  const { bodies, focus, width, floor } = world
  const turning = world.steps % STEPS_PER_TURN
  if (turning < bodies.length) bodies[turning].turn = randomSigned(world)
  const baseLift = focus.y > 0 ? LIFT + CLUSTER_PULL : LIFT
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]
    const { x, y, radius, goal } = body
    body.urge = y > goal ? body.drive * Math.min(1, (y - goal) / URGE_RAMP) : 0
    body.heading += (body.turn * TURN * STEP_MS) / 1000
    const dx = focus.x - x
    const dy = focus.y - y
    const lift = baseLift + (y < DEPTH ? y / DEPTH : 1) * DEEP_LIFT + body.urge * RISE
    const pull = lift / Math.sqrt(dx * dx + dy * dy + FOCUS_RADIUS * FOCUS_RADIUS)
    body.vx = WANDER * Math.cos(body.heading) + dx * pull + wallPush(x - radius, width - x - radius)
    body.vy = WANDER * Math.sin(body.heading) + dy * pull + wallPush(y - radius, floor - y - radius)
  }
}

/**
 * Lift alone cannot raise a big bubble: those above it wedge into an arch. So it also turns like a wheel,
 * climbing the nearer wall and rolling its neighbours over its top and down the open side.
 */
function rollOf(riser: Body, towardsOtherX: number, width: number): number {
  'worklet'
  const side = Math.max(-1, Math.min(1, (riser.x - width / 2) / CUSHION))
  return ROLL * side * Math.max(0, 1 - 1.5 * side * towardsOtherX)
}

/** Adds the soft collisions between neighbours, and the rolling of one that is rising. */
export function applyPairForces({ bodies, pairs, width }: World): void {
  'worklet'
  for (let index = 0; index < pairs.length; index += 2) {
    const major = bodies[pairs[index]]
    const minor = bodies[pairs[index + 1]]
    const dx = minor.x - major.x
    const dy = minor.y - major.y
    const distance = Math.sqrt(dx * dx + dy * dy) || 1
    const gap = distance - major.radius - minor.radius
    if (gap >= REACH) continue
    const push = gap < CUSHION ? STIFFNESS * (CUSHION - gap) : 0
    const urge = major.urge - minor.urge
    const roll = urge > 0.01 ? urge * (1 - gap / REACH) * rollOf(major, dx / distance, width) : 0
    const vx = (dx * push + dy * roll) / distance
    const vy = (dy * push - dx * roll) / distance
    minor.vx += vx
    minor.vy += vy
    major.vx -= vx
    major.vy -= vy
  }
}
