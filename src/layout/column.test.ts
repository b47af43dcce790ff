import { endLineTop, reachableOffset } from './column'
import { PHONE } from './testing/boards'

const endingAt = (bottom) => [{ id: 'a', x: 100, y: bottom - 50, radius: 50 }]

test('the end line is never cut by the foot of the screen', () => {
  for (let bottom = 100; bottom < 700; bottom++) {
    const top = endLineTop(endingAt(bottom), 48, PHONE)
    expect([top >= bottom, top + 48 <= PHONE.height || top >= PHONE.height]).toEqual([true, true])
  }
})

test.each([
  [2000, 1500, 1500],
  [1000, 1500, 420],
  [400, 1500, 0],
  [400, 50, 0]
])('a view that ends at %d, scrolled to %d, shows from %d', (bottom, scrollY, expected) => {
  expect(reachableOffset(endingAt(bottom), scrollY, PHONE)).toBe(expected)
})
