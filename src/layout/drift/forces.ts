import { type Body, randomSigned, STEP_MS, type World } from './bodies'

// Each force is a speed in points a second, so nothing bounces or gathers momentum.
const WANDER = 3.2
/** The fastest that a wandering direction turns, in radians a second. */
const TURN = 0.7
const STEPS_PER_TURN = 40
const LIFT = 0.9
/** Further lift, in full from this depth down. It closes holes without pressing hard on the first screen. */
const DEEP_LIFT = 1
const DEPTH = 2000
/** Further pull on a few bubbles, which have no crowd to keep them together. */
const CLUSTER_PULL = 1.8
const FOCUS_RADIUS = 60
const RISE = 8
const URGE_RAMP = 170
const CUSHION = 11
const WALL_CUSHION = 5
/** Speed for each point of cushion squeezed. Six neighbours at much more than this would overshoot in one step, and tremble. */
const STIFFNESS = 2.4
/** The lower of two bubbles gives way by this much more, or the lift of the whole column would press the top still. */
const YIELD = 0.14
const ROLL = 14
/** Neighbours on the open side are rolled this much harder, so that they clear the way first. */
const OPEN_SIDE_BIAS = 0.8
/** The widest gap across which two bubbles act on each other. */
export const REACH = 80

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
function rollOf(riser: Body, other: Body, normalX: number, normalY: number, width: number): number {
  'worklet'
  const cannotPass = 2 * (riser.radius + other.radius) >= width
  if (cannotPass) return 0
  const side = Math.max(-1, Math.min(1, (riser.x - width / 2) / CUSHION))
  const notYetPassed = normalY > 0 ? 1 - normalY : 1
  return ROLL * (riser.urge - other.urge) * side * (1 - OPEN_SIDE_BIAS * side * normalX) * notYetPassed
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
    const rolls = gap < REACH && major.urge > minor.urge
    if (gap >= CUSHION && !rolls) continue
    const normalX = dx / distance
    const normalY = dy / distance
    const push = gap < CUSHION ? STIFFNESS * (CUSHION - gap) : 0
    const roll = rolls ? (1 - gap / REACH) * rollOf(major, minor, normalX, normalY, width) : 0
    const onMinor = push * (1 + YIELD * normalY)
    const onMajor = push * (1 - YIELD * normalY)
    minor.vx += normalX * onMinor + normalY * roll
    minor.vy += normalY * onMinor - normalX * roll
    major.vx -= normalX * onMajor + normalY * roll
    major.vy -= normalY * onMajor - normalX * roll
  }
}
