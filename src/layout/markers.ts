import type { Circle } from '@/src/types'
import type { Viewport } from './geometry'
import { edgeOf } from './sight'

/** Points to an important story that is out of sight. */
export interface Marker {
  id: string
  /** 0 for the lead. */
  rank: number
  edge: 'above' | 'below'
  /** From the viewport's top left. */
  box: { left: number; top: number; width: number; height: number }
}

/** How many of the best stories can have a marker. */
export const MARKED_RANKS = 5

const HEIGHT = 48
const MARGIN = 8
const WIDEST = 320
const NARROWEST = 150
/** The band of a bubble that its three lines take, as a share of its radius above and below the centre. */
const HEADLINE_BAND = 0.4

/** In the middle of its edge, or else in the widest stretch of it that hides no headline of the `bigger` stories. */
function boxAt(edge: Marker['edge'], bigger: Circle[], scrollY: number, viewport: Viewport): Marker['box'] | null {
  const top = edge === 'above' ? MARGIN : viewport.height - MARGIN - HEIGHT
  const middle = scrollY + top + HEIGHT / 2
  const inTheWay = bigger.filter(({ y, radius }) => Math.abs(y - middle) < radius * HEADLINE_BAND + HEIGHT / 2).sort((a, b) => a.x - b.x)
  let widest = { left: 0, width: 0 }
  let left = MARGIN
  for (const { x, radius } of [...inTheWay, { x: viewport.width - MARGIN, radius: 0 }]) {
    if (x - radius - left > widest.width) widest = { left, width: x - radius - left }
    left = Math.max(left, x + radius)
  }
  if (widest.width < NARROWEST) return null
  // A narrow marker keeps one size and stands against a side, so that it does not creep along with the drift.
  const width = inTheWay.length === 0 ? Math.min(WIDEST, widest.width) : NARROWEST
  const free = widest.width - width
  const shift = inTheWay.length === 0 ? free / 2 : widest.left === MARGIN ? 0 : free
  return { left: Math.round(widest.left + shift), top, width, height: HEIGHT }
}

/** At most one at each edge: for the lead, else for the best of the top five that is not among `sightedIds`. Circles are best first. */
export function markersFor(circles: Circle[], sightedIds: string[], scrollY: number, viewport: Viewport): Marker[] {
  const markers: Marker[] = []
  circles.slice(0, MARKED_RANKS).forEach((circle, rank) => {
    const edge = edgeOf(circle, scrollY, viewport)
    if (!edge || (rank > 0 && sightedIds.includes(circle.id)) || markers.some((marker) => marker.edge === edge)) return
    const box = boxAt(edge, circles.slice(0, rank), scrollY, viewport)
    if (box) markers.push({ id: circle.id, rank, edge, box })
  })
  return markers
}
