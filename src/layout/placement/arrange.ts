import type { Circle, ViewLayout } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { type Bubble, ceilingOf, focusOf, type Viewport } from '../geometry'
import { pack } from './pack'
import { separate } from './separate'

const STORED_ROUNDING = 0.01
const NEWCOMER_GAP = 1
/** As a share of the viewport's height. */
const TALLEST_BLANK = 0.75

/** `circles[i]` is where `stories[i]` stands, and is moved in place. */
function makeRoom(stories: Bubble[], circles: Circle[], before: Map<string, Circle>, viewport: Viewport): void {
  const placed = circles.filter(({ id }) => before.has(id))
  separate(placed, viewport.width)
  const focus = focusOf(circles, viewport)
  circles.forEach((circle, rank) => {
    if (before.has(circle.id)) return
    const ceiling = ceilingOf(stories[rank], stories, viewport)
    placed.push(Object.assign(circle, nearestFreeSpot(focus, circle.radius + NEWCOMER_GAP, placed, viewport.width, ceiling)))
  })
}

/** When most of a view's stories have gone, the rest must not be left behind a blank screen. */
function closeBlanks(circles: Circle[], viewport: Viewport): void {
  let bottom = 0
  let rise = 0
  for (const circle of [...circles].sort((a, b) => a.y - a.radius - (b.y - b.radius))) {
    const blank = circle.y - rise - circle.radius - bottom
    if (blank > viewport.height * TALLEST_BLANK) rise += blank - NEWCOMER_GAP
    circle.y -= rise
    bottom = Math.max(bottom, circle.y + circle.radius)
  }
}

/** Places `stories`, given best first. Those in `previous` stay where they are as far as the new radii allow. */
export function arrange(stories: Bubble[], previous: ViewLayout | undefined, viewport: Viewport): ViewLayout {
  const { width } = viewport
  const before = new Map(previous?.width === width ? previous.circles.map((circle) => [circle.id, circle]) : [])
  if (!stories.some(({ id }) => before.has(id))) return { width, circles: pack(stories, viewport) }

  const circles = stories.map(({ id, radius }) => ({ id, x: before.get(id)?.x ?? 0, y: before.get(id)?.y ?? 0, radius }))
  if (circles.some(({ id, radius }) => !before.has(id) || radius > before.get(id)!.radius + STORED_ROUNDING))
    makeRoom(stories, circles, before, viewport)
  closeBlanks(circles, viewport)
  return { width, circles }
}
