import { type Body, STEP_MS, type World } from './bodies'
import { applyOwnForces, applyPairForces, REACH } from './forces'

const STEP = STEP_MS / 1000
/** In points a second. */
const TOP_SPEED = 7.9
const EASE_IN_STEPS = 15
const STEPS_PER_PAIRING = 10
/** The most that a gap can close in one step. */
const CLOSING = 2 * TOP_SPEED * STEP

function findPairs({ bodies, pairs }: World): void {
  'worklet'
  let length = 0
  for (let major = 0; major < bodies.length; major++) {
    const { x, y, radius } = bodies[major]
    const ownReach = radius + REACH + CLOSING * STEPS_PER_PAIRING
    for (let minor = major + 1; minor < bodies.length; minor++) {
      const other = bodies[minor]
      const reach = ownReach + other.radius
      if ((other.x - x) * (other.x - x) + (other.y - y) * (other.y - y) > reach * reach) continue
      pairs[length++] = major
      pairs[length++] = minor
    }
  }
  pairs.length = length
}

function withinEdges(speed: number, gapBefore: number, gapAfter: number): number {
  'worklet'
  if (speed * STEP > gapAfter) return Math.min(speed, Math.max(0, gapAfter) / STEP)
  if (speed * STEP < -gapBefore) return Math.max(speed, -Math.max(0, gapBefore) / STEP)
  return speed
}

function limitSpeeds({ bodies, width, floor, steps }: World): void {
  'worklet'
  const ease = Math.min(1, (steps + 1) / EASE_IN_STEPS)
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]
    const { x, y, vx, vy, radius } = body
    const speed = Math.sqrt(vx * vx + vy * vy)
    const scale = speed > TOP_SPEED ? (ease * TOP_SPEED) / speed : ease
    body.vx = withinEdges(vx * scale, x - radius, width - x - radius)
    body.vy = withinEdges(vy * scale, y - radius, floor - y - radius)
  }
}

/** Sliding keeps a body moving past a neighbour, but may turn it into another. Braking only slows it, so it never undoes a limit. */
type Restraint = 'slide' | 'brake'

function restrain(body: Body, normalX: number, normalY: number, allowed: number, restraint: Restraint): void {
  'worklet'
  const approach = body.vx * normalX + body.vy * normalY
  const excess = approach - allowed
  if (excess < 1e-9) return
  body.vx -= excess * (restraint === 'slide' ? normalX : body.vx / approach)
  body.vy -= excess * (restraint === 'slide' ? normalY : body.vy / approach)
}

/** Each of two bodies may use half of the gap between them. */
function preventOverlap({ bodies, pairs }: World, restraint: Restraint): void {
  'worklet'
  for (let index = 0; index < pairs.length; index += 2) {
    const a = bodies[pairs[index]]
    const b = bodies[pairs[index + 1]]
    const dx = b.x - a.x
    const dy = b.y - a.y
    const touching = a.radius + b.radius
    if (dx * dx + dy * dy > (touching + CLOSING) * (touching + CLOSING)) continue
    const distance = Math.sqrt(dx * dx + dy * dy) || 1
    const allowed = Math.max(0, distance - touching) / 2 / STEP
    restrain(a, dx / distance, dy / distance, allowed, restraint)
    restrain(b, -dx / distance, -dy / distance, allowed, restraint)
  }
}

export function stepWorld(world: World): void {
  'worklet'
  if (world.steps % STEPS_PER_PAIRING === 0) findPairs(world)
  applyOwnForces(world)
  applyPairForces(world)
  preventOverlap(world, 'slide')
  limitSpeeds(world)
  preventOverlap(world, 'brake')
  const { bodies } = world
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]
    body.x += body.vx * STEP
    body.y += body.vy * STEP
  }
  world.steps++
}
