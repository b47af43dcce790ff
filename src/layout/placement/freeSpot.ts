import type { Circle } from '@/src/types'
import { betweenWalls, type Point } from '../geometry'

const ROUNDING = 1e-6

/**
 * The centre nearest to `target` at which a circle touches none of `others` and is on the canvas, with its centre not above `ceiling`.
 * That is the target itself, the nearest point of one obstacle, or a point where two obstacles meet, so only those are tried.
 */
export function nearestFreeSpot(target: Point, radius: number, others: Circle[], width: number, ceiling: number = 0): Point {
  const left = betweenWalls(0, radius, width)
  const right = width - left
  const top = Math.max(radius, ceiling)
  const best = { x: left, y: top }
  let bestDistance = Infinity

  const consider = (x: number, y: number): void => {
    const distance = (x - target.x) * (x - target.x) + (y - target.y) * (y - target.y)
    if (!(distance < bestDistance - ROUNDING) || x < left || x > right || y < top) return
    for (let index = others.length - 1; index >= 0; index--) {
      const other = others[index]
      const reach = other.radius + radius - ROUNDING
      const dy = other.y - y
      if (dy < reach && dy > -reach && (other.x - x) * (other.x - x) + dy * dy < reach * reach) return
    }
    best.x = x
    best.y = y
    bestDistance = distance
  }

  const home = { x: betweenWalls(target.x, radius, width), y: Math.max(top, target.y) }
  consider(home.x, home.y)
  if (bestDistance < Infinity) return best
  consider(left, top)
  consider(right, top)

  for (let index = 0; index < others.length; index++) {
    const { x, y, radius: ownRadius } = others[index]
    const reach = ownRadius + radius
    const toTarget = Math.hypot(target.x - x, target.y - y)
    if (toTarget > ROUNDING) consider(x + ((target.x - x) * reach) / toTarget, y + ((target.y - y) * reach) / toTarget)
    consider(x, y + reach)

    // A circle that does not reach a wall gives NaN here, which `consider` turns down.
    const alongLeft = Math.sqrt(reach * reach - (x - left) * (x - left))
    const alongRight = Math.sqrt(reach * reach - (x - right) * (x - right))
    const alongTop = Math.sqrt(reach * reach - (y - top) * (y - top))
    for (let side = -1; side <= 1; side += 2) {
      consider(left, y + side * alongLeft)
      consider(right, y + side * alongRight)
      consider(x + side * alongTop, top)
    }

    for (let earlier = 0; earlier < index; earlier++) {
      const other = others[earlier]
      const otherReach = other.radius + radius
      const dx = other.x - x
      const dy = other.y - y
      const squared = dx * dx + dy * dy
      if (squared > (reach + otherReach) * (reach + otherReach)) continue
      const along = (squared + reach * reach - otherReach * otherReach) / (2 * squared)
      const across = Math.sqrt((reach * reach) / squared - along * along)
      consider(x + along * dx - across * dy, y + along * dy + across * dx)
      consider(x + along * dx + across * dy, y + along * dy - across * dx)
    }
  }
  return best
}
