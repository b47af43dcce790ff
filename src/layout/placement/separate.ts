import type { Circle } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { betweenWalls } from '../geometry'

const UNSEEN_OVERLAP = 0.1
/** Circles that had to be parted end this far apart, which also ends the passes sooner. */
const CLEARANCE = 1
const EVEN_PASSES = 40
const MAX_PASSES = 120

function keepOnCanvas(circle: Circle, width: number): void {
  const x = betweenWalls(circle.x, circle.radius, width)
  if (Math.abs(x - circle.x) > UNSEEN_OVERLAP) circle.x = x
  if (circle.radius - circle.y > UNSEEN_OVERLAP) circle.y = circle.radius
}

/** Parts each overlapping pair once, the upper circle taking `upperShare` of the vertical move. Returns whether any overlapped. */
function partPairs(circles: Circle[], width: number, upperShare: number): boolean {
  let parted = false
  const widest = circles.reduce((most, { radius }) => Math.max(most, radius), 0)
  circles.sort((a, b) => a.y - b.y)
  for (let index = 0; index < circles.length; index++) {
    const upper = circles[index]
    for (let next = index + 1; next < circles.length; next++) {
      const lower = circles[next]
      const dy = lower.y - upper.y || UNSEEN_OVERLAP
      if (dy > upper.radius + widest) break
      const dx = lower.x - upper.x
      const reach = upper.radius + lower.radius
      const distance = Math.sqrt(dx * dx + dy * dy)
      if (distance >= reach - UNSEEN_OVERLAP) continue
      const push = (reach + CLEARANCE - distance) / distance
      upper.x -= (dx * push) / 2
      lower.x += (dx * push) / 2
      upper.y -= dy * push * upperShare
      lower.y += dy * push * (1 - upperShare)
      keepOnCanvas(upper, width)
      keepOnCanvas(lower, width)
      parted = true
    }
  }
  return parted
}

/**
 * Nudges circles, in place, until none overlap or leave the canvas. The first passes use the slack on all sides.
 * The canvas can only grow downwards, so later passes send what is left that way.
 */
export function separate(circles: Circle[], width: number): void {
  const topDown = [...circles]
  for (const circle of topDown) keepOnCanvas(circle, width)
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    if (!partPairs(topDown, width, pass < EVEN_PASSES ? 0.5 : 0)) return
  }
  // A row wedged between the walls may never come apart by nudging.
  topDown.forEach((circle, index) => Object.assign(circle, nearestFreeSpot(circle, circle.radius, topDown.slice(0, index), width)))
}
