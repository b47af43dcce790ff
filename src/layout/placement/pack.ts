import type { Circle } from '@/src/types'
import { nearestFreeSpot } from './freeSpot'
import { type Bubble, canvasHeight, ceilingOf, fitsOneScreen, focusOf, heightToFill, type Point, type Viewport } from '../geometry'

const AIRY_GAP = 6
const FAR = 1e5
const FULL_ENOUGH = 0.7
const USUAL_COLUMN = { gap: 3, lean: -0.02 }
/** Bubbles of one size pack well or badly by chance, so a column is tried leaning to each side, and ever tighter. */
const COLUMN_TRIES = [USUAL_COLUMN, { gap: 2, lean: -0.25 }, { gap: 1, lean: 0.1 }, { gap: 0.5, lean: -0.02 }, { gap: 0.5, lean: 0.6 }]

const above = (width: number, lean: number): Point => ({ x: width / 2 + lean * FAR, y: -FAR })

/** Puts each bubble in turn as near to `target` as it can get. Those that are `placed` already stay where they are. */
function gather(bubbles: Bubble[], target: Point, gap: number, viewport: Viewport, placed: Circle[] = []): Circle[] {
  const padded = placed.map((circle) => ({ ...circle, radius: circle.radius + gap / 2 }))
  return bubbles.map((bubble) => {
    const { id, radius } = bubble
    const known = placed.find((circle) => circle.id === id)
    if (known) return known
    const { x, y } = nearestFreeSpot(target, radius + gap / 2, padded, viewport.width, ceilingOf(bubble, bubbles, viewport))
    padded.push({ id, x, y, radius: radius + gap / 2 })
    return { id, x, y, radius }
  })
}

function boundsOf(circles: Circle[]): Point & Viewport {
  const x = Math.min(...circles.map((circle) => circle.x - circle.radius))
  const y = Math.min(...circles.map((circle) => circle.y - circle.radius))
  return { x, y, width: Math.max(...circles.map((circle) => circle.x + circle.radius)) - x, height: canvasHeight(circles) - y }
}

/** Around the lead where the screen is wide enough for that, else under it, whichever is the more compact. */
function packCluster(bubbles: Bubble[], viewport: Viewport): Circle[] {
  const [{ circles, bounds }] = [focusOf(bubbles, viewport), above(viewport.width, USUAL_COLUMN.lean)]
    .map((target) => gather(bubbles, target, AIRY_GAP, viewport))
    .map((circles) => ({ circles, bounds: boundsOf(circles) }))
    .sort((a, b) => Math.max(a.bounds.width, a.bounds.height) - Math.max(b.bounds.width, b.bounds.height))
  const shiftX = (viewport.width - bounds.width) / 2 - bounds.x
  const shiftY = Math.max(AIRY_GAP, viewport.height - bounds.height) / 2 - bounds.y
  return circles.map((circle) => ({ ...circle, x: circle.x + shiftX, y: circle.y + shiftY }))
}

function packColumn(bubbles: Bubble[], viewport: Viewport): Circle[] {
  const { width } = viewport
  let best: Circle[] | undefined
  for (const { gap, lean } of COLUMN_TRIES) {
    const circles = gather(bubbles, above(width, lean), gap, viewport)
    if (!best || canvasHeight(circles) < canvasHeight(best)) best = circles
    if (canvasHeight(best) <= heightToFill(bubbles, width, FULL_ENOUGH)) break
  }
  return best!
}

/** A view's first layout: a cluster in mid-screen while the bubbles are few, else a column packed from the top. */
export function pack(bubbles: Bubble[], viewport: Viewport): Circle[] {
  return fitsOneScreen(bubbles, viewport) ? packCluster(bubbles, viewport) : packColumn(bubbles, viewport)
}

/** The top of a column, with the first of `bubbles` against the wall on that side. */
export function startColumn(bubbles: Bubble[], side: 'left' | 'right', viewport: Viewport): Circle[] {
  const { gap, lean } = USUAL_COLUMN
  return gather(bubbles, above(viewport.width, side === 'left' ? lean : -lean), gap, viewport)
}

/** Packs those of `bubbles` that are not yet `placed` around those that are. */
export function finishColumn(bubbles: Bubble[], placed: Circle[], viewport: Viewport): Circle[] {
  return gather(bubbles, above(viewport.width, USUAL_COLUMN.lean), USUAL_COLUMN.gap, viewport, placed)
}
