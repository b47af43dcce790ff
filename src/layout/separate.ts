import type { Circle } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { betweenWalls } from './geometry'

const PASSES = 60

/** Moves overlapping circles apart, in place. */
export function separate(circles: Circle[], width: number): void {
  for (let pass = 0; pass < PASSES; pass++) {
    let deepest = 0
    for (let i = 0; i < circles.length; i++) {
      const a = circles[i]
      for (let j = 0; j < i; j++) {
        const b = circles[j]
        const dx = a.x - b.x
        const dy = a.y - b.y
        const distance = Math.sqrt(dx * dx + dy * dy)
        const depth = a.radius + b.radius - distance
        if (depth <= 0 || distance === 0) continue
        deepest = Math.max(deepest, depth)
        const push = (0.75 * depth) / distance
        a.x += dx * push
        a.y += dy * push
        b.x -= dx * push
        b.y -= dy * push
      }
      a.x = betweenWalls(a.x, a.radius, width)
      a.y = Math.max(a.y, a.radius)
    }
    if (deepest === 0) break
  }
  const settled: Circle[] = []
  for (const circle of [...circles].sort((a, b) => a.y - b.y)) {
    settled.push(Object.assign(circle, nearestFreeSpot(circle, circle.radius, settled, width)))
  }
}
