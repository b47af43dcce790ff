import * as fc from 'fast-check'
import { isOnFirstScreen } from '../sight'
import { afterDrift, anyStories, anyViewport, distance, fillOf, PHONE, SEEDED, usualStories, worstOverlap } from '../testing/boards'
import { arrange } from './arrange'
import { repack } from './repack'

const topInSight = ({ circles }, viewport) => circles.slice(0, 5).filter((circle) => isOnFirstScreen(circle, viewport)).length

test('a headline that the edge of the screen cuts is not in sight', () => {
  expect([530, 560].map((y) => isOnFirstScreen({ x: 195, y, radius: 100 }, PHONE))).toEqual([true, false])
})

test('top stories that change rank stay near where they were, and one from far down joins them', () => {
  const before = afterDrift(arrange(usualStories(), undefined, PHONE), 10)
  const ids = ['s1', 's0', 's2', 's30', 's4']
  const others = usualStories().filter(({ id }) => !ids.includes(id))
  const stories = usualStories().map(({ radius }, rank) => ({ id: ids[rank] ?? others[rank - ids.length].id, radius }))
  const after = repack(stories, before, PHONE)
  const moveOf = (id) => distance(...[before, after].map(({ circles }) => circles.find((circle) => circle.id === id)))
  expect(topInSight(after, PHONE)).toBe(5)
  expect(Math.max(...['s0', 's1', 's2', 's4'].map(moveOf))).toBeLessThan(60)
  expect(fillOf(after)).toBeGreaterThan(0.68)
})

test('a few stories that are all in sight stay where they are', () => {
  const before = afterDrift(arrange(usualStories(3), undefined, PHONE), 10)
  expect(repack(usualStories(3), before, PHONE)).toEqual(before)
})

test('any board shows as many of its top five as a first layout would, in order and with no overlap', () => {
  const property = fc.property(anyStories, anyStories, anyViewport, (before, stories, viewport) => {
    const layout = repack(stories, arrange(before, undefined, viewport), viewport)
    expect(layout.circles.map(({ id, radius }) => ({ id, radius }))).toEqual(stories)
    expect(topInSight(layout, viewport)).toBeGreaterThanOrEqual(topInSight(arrange(stories, undefined, viewport), viewport))
    expect(worstOverlap(layout)).toBeLessThan(0.2)
  })
  fc.assert(property, { ...SEEDED, numRuns: 100 })
})
