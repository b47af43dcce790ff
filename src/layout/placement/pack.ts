import type { Circle } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { type Bubble, canvasHeight, focusOf, heightToFill, type Point, type Viewport } from '../geometry'

const AIRY_GAP = 6
const FAR = 1e5
const FULL_ENOUGH = 0.7
/** Bubbles of one size pack well or badly by chance, so a column is tried leaning to each side, and ever tighter. */
const COLUMN_TRIES = [
  { gap: 3, lean: -0.02 },
  { gap: 2, lean: -0.25 },
  { gap: 1, lean: 0.1 },
  { gap: 0.5, lean: -0.02 },
  { gap: 0.5, lean: 0.6 }
]

const above = (width: number, lean: number): Point => ({ x: width / 2 + lean * FAR, y: -FAR })

/** Puts each bubble in turn as near to `target` as it can get. */
function gather(bubbles: Bubble[], target: Point, gap: number, width: number): Circle[] {
  const padded: Circle[] = []
  for (const { id, radius } of bubbles) {
    const { x, y } = nearestFreeSpot(target, radius + gap / 2, padded, width)
    padded.push({ id, x, y, radius: radius + gap / 2 })
  }
  return padded.map((circle, index) => ({ ...circle, radius: bubbles[index].radius }))
}

function boundsOf(circles: Circle[]): Point & Viewport {
  const x = Math.min(...circles.map((circle) => circle.x - circle.radius))
  const y = Math.min(...circles.map((circle) => circle.y - circle.radius))
  return { x, y, width: Math.max(...circles.map((circle) => circle.x + circle.radius)) - x, height: canvasHeight(circles) - y }
}

/** Around the lead where the screen is wide enough for that, else under it, whichever is the more compact. */
function packCluster(bubbles: Bubble[], focus: Point, viewport: Viewport): Circle[] {
  const [{ circles, bounds }] = [focus, above(viewport.width, COLUMN_TRIES[0].lean)]
    .map((target) => gather(bubbles, target, AIRY_GAP, viewport.width))
    .map((circles) => ({ circles, bounds: boundsOf(circles) }))
    .sort((a, b) => Math.max(a.bounds.width, a.bounds.height) - Math.max(b.bounds.width, b.bounds.height))
  const shiftX = (viewport.width - bounds.width) / 2 - bounds.x
  const shiftY = Math.max(AIRY_GAP, viewport.height - bounds.height) / 2 - bounds.y
  return circles.map((circle) => ({ ...circle, x: circle.x + shiftX, y: circle.y + shiftY }))
}

function packColumn(bubbles: Bubble[], width: number): Circle[] {
  let best: Circle[] | undefined
  for (const { gap, lean } of COLUMN_TRIES) {
    const circles = gather(bubbles, above(width, lean), gap, width)
    if (!best || canvasHeight(circles) < canvasHeight(best)) best = circles
    if (canvasHeight(best) <= heightToFill(bubbles, width, FULL_ENOUGH)) break
  }
  return best!
}

/** A view's first layout: a cluster in mid-screen while the bubbles are few, else a column packed from the top. */
export function pack(bubbles: Bubble[], viewport: Viewport): Circle[] {
  const focus = focusOf(bubbles, viewport)
  return focus.y > 0 ? packCluster(bubbles, focus, viewport) : packColumn(bubbles, viewport.width)
}
