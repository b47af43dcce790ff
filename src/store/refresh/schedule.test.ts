import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'
import { feed, HOUR, MINUTE, START } from '../testing/feedFixtures'

stepTimeByHand()

async function inForeground() {
  const phone = await createTestApp([feed('a')]).start()
  phone.app.schedule.setForeground(true)
  const refreshesAfter = async (ms) => (await wait(ms), phone.client.requests.length)
  return { app: phone.app, refreshesAfter }
}

test('refreshes on start and then every five minutes', async () => {
  const { refreshesAfter } = await inForeground()
  expect(await refreshesAfter(5 * MINUTE - 1)).toBe(1)
  expect(await refreshesAfter(1)).toBe(2)
  expect(await refreshesAfter(10 * MINUTE)).toBe(4)
})

test('a new interval takes effect at once', async () => {
  const { app, refreshesAfter } = await inForeground()
  await wait(3 * MINUTE)
  await app.preferences.set({ refreshMinutes: 2 })
  expect(await refreshesAfter(100)).toBe(2)
  await app.preferences.set({ refreshMinutes: 15 })
  expect(await refreshesAfter(14 * MINUTE)).toBe(2)
  expect(await refreshesAfter(MINUTE)).toBe(3)
})

test('rests in the background, and refreshes on return only if one is due', async () => {
  const { app, refreshesAfter } = await inForeground()
  await wait()
  for (const [away, expected] of [
    [MINUTE, 1],
    [HOUR, 2]
  ]) {
    app.schedule.setForeground(false)
    expect(await refreshesAfter(away)).toBe(1)
    app.schedule.setForeground(true)
    expect(await refreshesAfter(0)).toBe(expected)
  }
})

test('a clock that was set back does not stall it', async () => {
  const { app, refreshesAfter } = await inForeground()
  await wait()
  app.schedule.setForeground(false)
  jest.setSystemTime(START - 24 * HOUR)
  app.schedule.setForeground(true)
  const onReturn = await refreshesAfter(MINUTE)
  expect([onReturn > 1, await refreshesAfter(4 * MINUTE)]).toEqual([true, onReturn + 1])
})
