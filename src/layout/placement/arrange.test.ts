import * as fc from 'fast-check'
import { canvasHeight } from '../geometry'
import { arrange } from './arrange'
import {
  afterDrift,
  anyStories,
  anyViewport,
  fillOf,
  movesBetween,
  PHONE,
  SEEDED,
  storiesOf,
  TABLET,
  usualStories,
  worstOverlap
} from '../testing/boards'

const resized = (stories, id, radius) => stories.map((story) => (story.id === id ? { id, radius } : story))
const circleOf = (layout, id) => layout.circles.find((circle) => circle.id === id)

describe('a first layout', () => {
  test('is empty for no stories', () => {
    expect(arrange([], undefined, PHONE)).toEqual({ width: 390, circles: [] })
    expect(canvasHeight([])).toBe(0)
  })

  test('has the lead at the top and the next two on the first screen', () => {
    const [lead, second, third] = arrange(usualStories(), undefined, PHONE).circles
    expect(lead.y).toBeLessThan(115)
    expect(Math.max(second.y + second.radius, third.y + third.radius)).toBeLessThan(PHONE.height)
  })

  test.each([45, 55, 65, 75, 85, 95])('is full when all but the lead have a radius of %d', (radius) => {
    expect(fillOf(arrange(storiesOf([110, ...Array(39).fill(radius)]), undefined, PHONE))).toBeGreaterThan(0.68)
  })

  test.each([
    [1, PHONE],
    [3, PHONE],
    [1, TABLET],
    [3, TABLET],
    [12, TABLET]
  ])('centres %d bubbles in %j', (count, viewport) => {
    const { circles } = arrange(usualStories(count), undefined, viewport)
    const middle = (axis) => (Math.min(...circles.map((c) => c[axis] - c.radius)) + Math.max(...circles.map((c) => c[axis] + c.radius))) / 2
    expect(middle('x')).toBeCloseTo(viewport.width / 2)
    expect(middle('y')).toBeCloseTo(viewport.height / 2)
  })

  test('is made again at another width, but not at another height', () => {
    const drifted = afterDrift(arrange(usualStories(), undefined, PHONE), 10)
    expect(arrange(usualStories(), drifted, TABLET)).toEqual(arrange(usualStories(), undefined, TABLET))
    expect(arrange(usualStories(), drifted, { ...PHONE, height: 500 })).toEqual(drifted)
  })

  test('stacks bubbles down the middle of a canvas too narrow for them', () => {
    const { circles } = arrange(storiesOf([110, 110, 110]), undefined, { width: 200, height: 300 })
    expect(circles.map(({ x }) => x)).toEqual([100, 100, 100])
    expect(Math.min(circles[1].y - circles[0].y, circles[2].y - circles[1].y)).toBeGreaterThanOrEqual(220)
  })
})

describe('a small story', () => {
  const big = usualStories(20)
  const withSmall = (sourceCount) => [...big, { id: 'small', radius: 28, sourceCount }]

  test.each([
    ['a first layout', undefined],
    ['a refresh', arrange(big, undefined, PHONE)]
  ])('fills a gap on the first screen in %s only if two publishers have it', (_, previous) => {
    expect(circleOf(arrange(withSmall(2), previous, PHONE), 'small').y).toBeLessThan(PHONE.height)
    expect(circleOf(arrange(withSmall(1), previous, PHONE), 'small').y).toBeGreaterThanOrEqual(PHONE.height)
  })

  test('of one publisher is on the first screen when its rank puts it there', () => {
    const lone = big.map((story) => ({ ...story, sourceCount: 1 }))
    expect(
      Math.max(
        ...arrange(lone, undefined, PHONE)
          .circles.slice(0, 5)
          .map(({ y }) => y)
      )
    ).toBeLessThan(PHONE.height)
  })
})

describe('a refresh', () => {
  const stories = usualStories()
  const before = afterDrift(arrange(stories, undefined, PHONE), 60)

  test('moves nothing when stories shrink, drop out or change rank', () => {
    const after = arrange(resized(stories, 's0', 80).slice(0, 35).reverse(), before, PHONE)
    expect(movesBetween(before, after)).toEqual(Array(35).fill(0))
  })

  test('grows a bubble in place, and leaves most others where they are', () => {
    const after = arrange(resized(stories, 's20', stories[20].radius + 10), before, PHONE)
    const moves = movesBetween(before, after)
    expect(Math.max(...moves)).toBeLessThan(12)
    expect(moves.filter((move) => move === 0).length).toBeGreaterThan(25)
  })

  test('makes room for a merge that turns a small bubble into the largest', () => {
    const after = arrange(resized(stories, 's30', 110), before, PHONE)
    expect(worstOverlap(after)).toBeLessThan(0.2)
    expect(Math.max(...movesBetween(before, after))).toBeLessThan(120)
  })

  test('gives a hole to the more important of two newcomers', () => {
    const { radius } = stories[1]
    const after = arrange([stories[0], { id: 'major', radius }, { id: 'minor', radius }, ...stories.slice(2)], before, PHONE)
    expect(circleOf(after, 'major').y).toBeLessThan(PHONE.height)
    expect(circleOf(after, 'minor').y).toBeGreaterThan(PHONE.height)
  })

  test('brings up the last stories of a view when all above them have gone', () => {
    const [survivor] = arrange([stories[39]], { ...before, circles: [before.circles[39]] }, PHONE).circles
    expect(before.circles[39].y).toBeGreaterThan(PHONE.height)
    expect(survivor.y + survivor.radius).toBeLessThan(PHONE.height)
  })

  test.each([
    ['on one spot', () => ({ x: 195, y: 200 })],
    ['in a row from wall to wall', (index) => ({ x: 30 + index * 60, y: 30 })]
  ])('parts bubbles that grow %s', (_, place) => {
    const circles = storiesOf(Array(6).fill(28)).map((story, index) => ({ ...story, ...place(index) }))
    expect(worstOverlap(arrange(storiesOf(Array(6).fill(110)), { width: 390, circles }, PHONE))).toBeLessThan(0.2)
  })
})

test('any run of boards keeps its order and radii, never overlaps and leaves its input alone', () => {
  fc.assert(
    fc.property(fc.array(anyStories, { minLength: 2, maxLength: 4 }), anyViewport, (boards, viewport) => {
      let previous
      for (const stories of boards) {
        const untouched = structuredClone(previous)
        const layout = arrange(stories, previous, viewport)
        expect(layout.circles.map(({ id, radius }) => ({ id, radius }))).toEqual(stories)
        expect(worstOverlap(layout)).toBeLessThan(0.2)
        expect(previous).toEqual(untouched)
        expect(arrange(stories, previous, viewport)).toEqual(layout)
        previous = layout
      }
    }),
    SEEDED
  )
})

test('a drawn frame, rounded as storage rounds it, comes back exactly', () => {
  const rounded = (value) => Math.round(value * 100) / 100
  fc.assert(
    fc.property(anyStories, anyStories, anyViewport, (first, second, viewport) => {
      const { width, circles } = afterDrift(arrange(second, arrange(first, undefined, viewport), viewport), 2, { hertz: 13, ...viewport })
      const stored = { width, circles: circles.map(({ id, x, y, radius }) => ({ id, x: rounded(x), y: rounded(y), radius })) }
      expect(arrange(second, stored, viewport)).toEqual(stored)
    }),
    SEEDED
  )
})
