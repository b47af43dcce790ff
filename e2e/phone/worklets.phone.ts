import { advanceMotion, bubbleAt, carryOver, nextShifts, startMotion } from '@/src/layout/drift/motion'
import { arrange } from '@/src/layout/placement/arrange'
import { PHONE, usualStories } from '@/src/layout/testing/boards'

import { onUiRuntime } from './support/uiRuntime'

function driftWith(runtime) {
  const layout = arrange(usualStories(), undefined, PHONE)
  const keys = layout.circles.map(({ id }) => id)
  const [first, second] = [1, 2].map((serial) => JSON.parse(JSON.stringify(startMotion(layout, keys, PHONE.height, 7, serial))))
  for (let frame = 0; frame < 1200; frame++) runtime(advanceMotion)(first, 16)
  const shifts = runtime(nextShifts)(first, {}, 0, 0, PHONE.height)
  return JSON.parse(JSON.stringify([shifts, runtime(carryOver)(second, first, shifts), second.carried, runtime(bubbleAt)(first, 120, 120)]))
}

test('the drift runs on the UI runtime as it does as plain functions', () => {
  const plain = driftWith((worklet) => worklet)
  expect(Object.keys(plain[0]).length).toBeGreaterThan(5)
  expect(driftWith(onUiRuntime)).toEqual(plain)
})

test('the stand-in for that runtime refuses a call to a plain function', () => {
  const plain = () => 1
  function worklet() {
    'worklet'
    return plain()
  }
  expect(worklet()).toBe(1)
  expect(onUiRuntime(worklet)).toThrow('not a worklet')
})
