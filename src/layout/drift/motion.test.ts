import { arrange } from '../placement/arrange'
import { PHONE, usualStories } from '../testing/boards'
import { advanceMotion, bubbleAt, carryOver, nextShifts, startMotion } from './motion'

const layout = arrange(usualStories(), undefined, PHONE)
const keys = layout.circles.map(({ id }) => id)

function afterSeconds(seconds, hertz = 120) {
  const motion = startMotion(layout, keys, PHONE.height, 1, 1)
  const due = Array.from({ length: seconds * hertz }, () => advanceMotion(motion, 1000 / hertz))
  return { motion, due }
}

test.each([60, 120])('at %d Hz it draws 30 times a second and reports twice', (hertz) => {
  const { due } = afterSeconds(10, hertz)
  expect(due.filter((one) => one !== 'nothing')).toHaveLength(300)
  expect(due.filter((one) => one === 'report').length / 10).toBeCloseTo(2, 0)
})

test('only bubbles near the screen that have visibly moved are drawn anew', () => {
  const { motion } = afterSeconds(5)
  const shifts = nextShifts(motion, {}, 0, 0, PHONE.height)
  expect(Object.keys(shifts)).toContain(keys[0])
  expect(layout.circles.filter(({ id, y }) => id in shifts && y > 1000)).toEqual([])
  advanceMotion(motion, 1)
  expect(nextShifts(motion, shifts, 0, 0, PHONE.height)).toBeNull()
})

test('at a refresh each bubble starts from the shift that it had, and ends with none', () => {
  const { motion } = afterSeconds(5)
  const drawn = nextShifts(motion, {}, 0, -Infinity, Infinity)
  const next = startMotion(layout, keys, PHONE.height, 2, 2)
  const kept = carryOver(next, motion, drawn)
  expect(nextShifts(next, kept, 1, -Infinity, Infinity)).toBeNull()
  expect(nextShifts(next, kept, 0, -Infinity, Infinity)[keys[0]]).toEqual([{ translateX: 0 }, { translateY: 0 }])
})

test('a tap finds the circle where it has drifted to, and not its box', () => {
  const { motion } = afterSeconds(20)
  const [x, y] = [motion.drift.x[0], motion.drift.y[0]]
  expect(bubbleAt(motion, x, y + 109)).toBe(0)
  expect(bubbleAt(motion, x + 80, y + 80)).not.toBe(0)
})
