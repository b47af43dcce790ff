import * as fc from 'fast-check'
import { advanceDrift, driftedLayout, startDrift } from '../drift/drift'

export const PHONE = { width: 390, height: 580 }
export const TABLET = { width: 1024, height: 1200 }
export const SEEDED = { seed: 4, numRuns: 40 }

export const storiesOf = (radii, prefix = 's') => radii.map((radius, rank) => ({ id: `${prefix}${rank}`, radius }))

/** Radii that fall away as those of a day's news do. */
export const usualStories = (count = 40) => storiesOf(Array.from({ length: count }, (_, rank) => 28 + 82 / (1 + rank) ** 0.3))

export const anyViewport = fc.record({ width: fc.integer({ min: 320, max: 1024 }), height: fc.integer({ min: 300, max: 1200 }) })

/** Up to 40 of 60 stories, so that two boards share some. */
export const anyStories = fc
  .uniqueArray(fc.record({ id: fc.nat(59).map(String), radius: fc.integer({ min: 28, max: 110 }) }), {
    selector: ({ id }) => id,
    maxLength: 40,
    size: 'max'
  })
  .map((stories) => stories.sort((a, b) => b.radius - a.radius))

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)

export const movesBetween = (before, after) =>
  after.circles.flatMap((circle) => before.circles.filter(({ id }) => id === circle.id).map((earlier) => distance(earlier, circle)))

/** The deepest overlap between two circles, or of a circle and an edge. */
export const worstOverlap = ({ width, circles }) =>
  Math.max(
    0,
    ...circles.flatMap((a, index) => [
      a.radius - a.x,
      a.x + a.radius - width,
      a.radius - a.y,
      ...circles.slice(0, index).map((b) => a.radius + b.radius - distance(a, b))
    ])
  )

export const fillOf = ({ width, circles }) =>
  circles.reduce((area, { radius }) => area + Math.PI * radius ** 2, 0) / width / Math.max(...circles.map(({ y, radius }) => y + radius))

/** The layout as drawn at each frame. */
export function framesOf(layout, seconds, { hertz = 10, seed = 1, height = PHONE.height } = {}) {
  const drift = startDrift(layout, height, seed)
  return Array.from({ length: seconds * hertz }, () => {
    advanceDrift(drift, 1000 / hertz)
    return driftedLayout(layout, drift)
  })
}

export const afterDrift = (layout, seconds, options) => framesOf(layout, seconds, options).at(-1)
