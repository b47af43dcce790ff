import { allowSecondTap, claimTap, endTouch, startTouch } from './doubleTap'

let time = 0
const touch = (afterMs, x = 100) => startTouch({ x, y: 100, time: (time += afterMs) })

function tap(afterMs, x = 100) {
  const mayPress = touch(afterMs, x)
  endTouch({ x, y: 100 })
  return mayPress
}

test.each([
  ['soon and on the same spot', 200, 100, false],
  ['soon and a fingertip away', 450, 120, false],
  ['soon and on the next button', 100, 144, true],
  ['later on the same spot', 500, 100, true]
])('a touch %s', (_name, afterMs, x, mayPress) => {
  expect(tap(5000)).toBe(true)
  expect(tap(afterMs, x)).toBe(mayPress)
  expect(claimTap()).toBe(mayPress)
})

test('a triple tap presses once, but a reader who keeps tapping gets through', () => {
  expect([tap(5000), tap(200), tap(200), tap(200)]).toEqual([true, false, false, true])
})

test('one touch presses one thing', () => {
  tap(5000)
  expect([claimTap(), claimTap()]).toEqual([true, false])
})

test.each([
  ['a swipe', () => endTouch({ x: 100, y: 300 }), true],
  ['a touch that a scroll view took over', () => {}, true],
  ['a tap that Gesture Handler took over', claimTap, false]
])('a tap soon after %s, on the spot where that began', (_name, finish, mayPress) => {
  touch(5000)
  finish()
  expect(tap(300)).toBe(mayPress)
})

test('a tap that chooses a filter may be followed at once', () => {
  touch(5000)
  allowSecondTap()
  endTouch({ x: 100, y: 100 })
  expect([tap(200), tap(200)]).toEqual([true, false])
})
