import * as fc from 'fast-check'
import { markersFor } from './markers'
import { arrange } from './placement/arrange'
import { anyStories, PHONE, SEEDED } from './testing/boards'

const at = (...ys) => ys.map((y, rank) => ({ id: `s${rank}`, x: 100, y, radius: 80 }))
const marked = (circles, sightedIds, scrollY) => markersFor(circles, sightedIds, scrollY, PHONE).map(({ id, edge }) => `${id} ${edge}`)

test('the lead is marked whenever it is out of sight, at either edge', () => {
  expect([0, 700, 1100].map((scrollY) => marked(at(1000), ['s0'], scrollY))).toEqual([['s0 below'], [], ['s0 above']])
})

test('another of the top five is marked until it has been in sight, the best first', () => {
  const circles = at(200, 900, 1100, 300, 400, 1300)
  expect([[], ['s1'], ['s1', 's2']].map((sightedIds) => marked(circles, sightedIds, 0))).toEqual([['s1 below'], ['s2 below'], []])
})

test('a marker moves aside for a bigger story’s headline', () => {
  const [{ box }] = markersFor(at(540, 2000), [], 0, PHONE)
  expect(box.left).toBeGreaterThanOrEqual(180)
})

test('no marker leaves the screen or lies over the middle of a bigger story', () => {
  const property = fc.property(anyStories, fc.nat(1500), fc.nat(), (stories, scrollY, turn) => {
    const { circles: packed } = arrange(stories, undefined, PHONE)
    const circles = [...packed.slice(turn % 7, (turn % 7) + 3), ...packed.slice(-2)]
    for (const { rank, box } of markersFor(circles, [], scrollY, PHONE)) {
      expect([box.left >= 0, box.left + box.width <= PHONE.width, box.top >= 0, box.top + box.height <= PHONE.height]).not.toContain(false)
      const covers = ({ x, y, radius }) =>
        Math.abs(x - box.left - box.width / 2) < box.width / 2 + 0.95 * radius &&
        Math.abs(y - scrollY - box.top - box.height / 2) < box.height / 2 + radius / 3
      expect(circles.slice(0, rank).filter(covers)).toEqual([])
    }
  })
  fc.assert(property, { ...SEEDED, numRuns: 150 })
})
