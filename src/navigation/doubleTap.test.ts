import { claimTap, startTouch } from './doubleTap'

let time = 0
const touch = (afterMs, x = 100) => startTouch({ x, y: 100, time: (time += afterMs) })

test.each([
  ['soon and on the same spot', 200, 100, false],
  ['soon and a fingertip away', 450, 120, false],
  ['soon and on the next button', 100, 144, true],
  ['later on the same spot', 500, 100, true]
])('a touch %s', (_name, afterMs, x, mayPress) => {
  expect(touch(5000)).toBe(true)
  expect(touch(afterMs, x)).toBe(mayPress)
  expect(claimTap()).toBe(mayPress)
})

test('a triple tap presses once, but a reader who keeps tapping gets through', () => {
  expect([touch(5000), touch(200), touch(200), touch(200)]).toEqual([true, false, false, true])
})

test('one touch presses one thing', () => {
  touch(5000)
  expect([claimTap(), claimTap()]).toEqual([true, false])
})
