import { appWithFeeds, stepTimeByHand, until } from './testing/testApp'

stepTimeByHand()

test('a second load, as when the root mounts again, changes nothing', async () => {
  const phone = await appWithFeeds(2)
  const before = phone.state()
  await until(phone.app.load())
  expect(phone.state()).toBe(before)
})
