import * as fc from 'fast-check'
import { MARKER_SIZE, markerAt, markersFor } from './markers'
import { arrange } from './placement/arrange'
import { anyStories, anyViewport, PHONE, SEEDED } from './testing/boards'

const at = (...ys) => ys.map((y, rank) => ({ id: `s${rank}`, x: 100, y, radius: 80 }))
const markers = (circles, reasons, scrollY, shown = []) => markersFor(circles, new Map(Object.entries(reasons)), scrollY, PHONE, shown)
const described = (...args) => markers(...args).map(({ kind, edge, count, targetId }) => `${count} ${kind} ${edge}: ${targetId}`)

test('the lead is marked whenever an edge hides or cuts its headline', () => {
  const edges = [0, 430, 700, 990, 1100].map((scrollY) => markers(at(1000), {}, scrollY)[0]?.edge)
  expect(edges).toEqual(['below', 'below', undefined, 'above', 'above'])
})

test('other stories are marked only for a reason, and their marker leads to the nearest', () => {
  const circles = at(200, 1300, 900, 1100, 400)
  expect(described(circles, {}, 0)).toEqual([])
  expect(described(circles, { s1: 'risen', s3: 'risen', s4: 'risen' }, 0)).toEqual(['2 risen below: s3'])
  expect(described(circles, { s1: 'added', s2: 'risen' }, 0)).toEqual(['1 added below: s1'])
  expect(described(circles, { s0: 'added', s4: 'added' }, 600)).toEqual(['1 lead above: s0', '1 added above: s4'])
})

test('a marker steps aside for a headline, and does not come back while its place is clear', () => {
  const [lead] = at(2000)
  const aside = markers([lead, { id: 'low', x: 130, y: 540, radius: 80 }], {}, 0)
  expect(aside[0].left).toBeGreaterThanOrEqual(210)
  expect(markers([lead], {}, 0, aside)).toEqual(aside)
  expect(markers([lead], {}, 0)[0].left).toBe((PHONE.width - MARKER_SIZE.width) / 2)
})

test('a marker rather lies over a headline that the edge cuts than over a whole one', () => {
  const [whole, cut] = [
    { id: 'whole', x: 95, y: 515, radius: 95 },
    { id: 'cut', x: 290, y: 570, radius: 100 }
  ]
  expect(markers([...at(2000), whole, cut], {}, 0)[0].left).toBeGreaterThan(190)
})

test('a narrow screen has room for two markers at one edge', () => {
  expect(markersFor(at(2000, 1500), new Map([['s1', 'added']]), 0, { width: 320, height: 400 }, [])).toHaveLength(2)
})

test('on any board the lead has its marker, and markers are on the screen and apart', () => {
  const property = fc.property(anyStories, anyViewport, fc.nat(1500), (stories, viewport, scrollY) => {
    const circles = arrange(stories, undefined, viewport).circles.reverse()
    const all = markersFor(circles, new Map(stories.map(({ id }) => [id, 'added'])), scrollY, viewport, [])
    if (circles[0]?.y > scrollY + viewport.height) expect(all.map(({ kind }) => kind)).toContain('lead')
    for (const marker of all) {
      const [right, bottom] = [marker.left + MARKER_SIZE.width, marker.top + MARKER_SIZE.height]
      expect([marker.left >= 0, right <= viewport.width, marker.top >= 0, bottom <= viewport.height]).not.toContain(false)
      expect([markerAt(all, marker.left + 1, marker.top + 1), markerAt(all, right - 1, bottom - 1)]).toEqual([marker, marker])
    }
  })
  fc.assert(property, { ...SEEDED, numRuns: 150 })
})
