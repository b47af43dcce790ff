import type { Circle } from '@/src/types'
import type { Viewport } from './geometry'
import { edgeOf, headlineReach, type Edge } from './sight'

/** Why a story is worth a marker, the strongest reason first: a pull added it, it has risen into the top ten, or a pull updated it. */
const REASONS = ['added', 'risen', 'updated'] as const
export type Reason = (typeof REASONS)[number]

/** Leads to stories that are out of sight. */
export interface Marker {
  kind: 'lead' | Reason
  edge: Edge
  count: number
  /** The nearest of those stories. */
  targetId: string
  /** The corner of its box, from the viewport's top left. */
  left: number
  top: number
}

type Unplaced = Omit<Marker, 'left' | 'top'>

/** The box that takes a tap. What is drawn is smaller, and lies against the edge. */
export const MARKER_SIZE = { width: 120, height: 44 }
/** How far from the edge the drawn part reaches. */
export const MARKER_DEPTH = 34
/** Places along an edge, as shares of the room there, the preferred first. */
const SLOTS = [0.5, 1, 0, 0.75, 0.25]
/** A marker moves only to a place that hides less than this share of what it hides now, so it does not hop about with the drift. */
const WORTH_MOVING = 0.5
/** A headline that the edge already cuts cannot be read anyway, so hiding it counts for this much. */
const CUT_HEADLINE_WEIGHT = 0.02
/** Half the width of a headline, as a share of its bubble's radius. */
const HEADLINE_HALF_WIDTH = 0.9

const overlap = (from: number, to: number, otherFrom: number, otherTo: number): number =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom))

/** How much of the headlines a marker would hide. `top` is on the canvas. */
function hiddenArea(left: number, top: number, circles: Circle[]): number {
  return circles.reduce((area, { x, y, radius }) => {
    const across = overlap(left, left + MARKER_SIZE.width, x - radius * HEADLINE_HALF_WIDTH, x + radius * HEADLINE_HALF_WIDTH)
    return area + across * overlap(top, top + MARKER_DEPTH, y - headlineReach(radius), y + headlineReach(radius))
  }, 0)
}

/** On a narrow screen the middle is left out, since a marker there would leave no room for a second. */
function slotsOf({ width }: Viewport): number[] {
  const room = width - MARKER_SIZE.width
  const leavesRoom = (left: number): boolean => Math.max(left, room - left) >= Math.min(MARKER_SIZE.width, room)
  return SLOTS.map((share) => Math.round(share * room)).filter(leavesRoom)
}

function markersAt(edge: Edge, circles: Circle[], reasons: ReadonlyMap<string, Reason>, scrollY: number, viewport: Viewport): Unplaced[] {
  const [lead] = circles
  const beyond = circles.filter((circle) => edgeOf(circle, scrollY, viewport) === edge)
  const markers: Unplaced[] = beyond.includes(lead) ? [{ kind: 'lead', edge, count: 1, targetId: lead.id }] : []
  const nearestFirst = beyond.filter((circle) => circle !== lead).sort((a, b) => Math.abs(a.y - scrollY) - Math.abs(b.y - scrollY))
  for (const kind of REASONS) {
    const targets = nearestFirst.filter(({ id }) => reasons.get(id) === kind)
    if (targets.length > 0) return [...markers, { kind, edge, count: targets.length, targetId: targets[0].id }]
  }
  return markers
}

/**
 * At each edge, one marker for the lead and one for the stories that have `reasons`.
 * Circles are best first, and `shown` are the markers until now.
 */
export function markersFor(
  circles: Circle[],
  reasons: ReadonlyMap<string, Reason>,
  scrollY: number,
  viewport: Viewport,
  shown: Marker[]
): Marker[] {
  const slots = slotsOf(viewport)
  const inSight = circles.filter((circle) => edgeOf(circle, scrollY, viewport) === null)
  const placed: Marker[] = []

  function place(marker: Unplaced): void {
    const { kind, edge } = marker
    const shownLeft = shown.find((one) => one.kind === kind && one.edge === edge)?.left
    const canvasTop = scrollY + (edge === 'above' ? 0 : viewport.height - MARKER_DEPTH)
    const harmAt = (left: number): number =>
      hiddenArea(left, canvasTop, inSight) + CUT_HEADLINE_WEIGHT * hiddenArea(left, canvasTop, circles)
    const costOf = (left: number): number => (1 + harmAt(left)) * (left === shownLeft ? WORTH_MOVING : 1)
    const isFree = (left: number): boolean => placed.every((one) => one.edge !== edge || Math.abs(one.left - left) >= MARKER_SIZE.width)
    const [left] = slots.filter(isFree).sort((a, b) => costOf(a) - costOf(b))
    if (left !== undefined) placed.push({ ...marker, left, top: edge === 'above' ? 0 : viewport.height - MARKER_SIZE.height })
  }

  for (const edge of ['above', 'below'] as const) markersAt(edge, circles, reasons, scrollY, viewport).forEach(place)
  return placed
}

export function markerKey({ kind, edge }: Marker): string {
  'worklet'
  return `${kind} ${edge}`
}

/** The marker under a point of the viewport. */
export function markerAt(markers: Marker[], x: number, y: number): Marker | undefined {
  'worklet'
  return markers.find(({ left, top }) => x >= left && x <= left + MARKER_SIZE.width && y >= top && y <= top + MARKER_SIZE.height)
}
