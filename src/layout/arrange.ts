import type { Circle, ViewLayout } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { focusOf, type Viewport } from './geometry'
import { separate } from './separate'

export { canvasHeight } from './geometry'

const GAP = 4

/** Places `stories`, best first, keeping those of `previous` where they are as far as their new radii allow. */
export function arrange(stories: Pick<Circle, 'id' | 'radius'>[], previous: ViewLayout | undefined, viewport: Viewport): ViewLayout {
  const { width } = viewport
  const before = new Map(previous?.width === width ? previous.circles.map((circle) => [circle.id, circle]) : [])
  const circles = stories.map(({ id, radius }) => ({ id, x: before.get(id)?.x ?? 0, y: before.get(id)?.y ?? 0, radius }))
  const placed = circles.filter(({ id }) => before.has(id))
  separate(placed, width)
  const focus = focusOf(circles, viewport)
  for (const circle of circles) {
    if (!before.has(circle.id)) placed.push(Object.assign(circle, nearestFreeSpot(focus, circle.radius + GAP, placed, width)))
  }
  return { width, circles }
}
