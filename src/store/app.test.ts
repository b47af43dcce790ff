import { appWithFeeds, stepTimeByHand, until } from './testing/testApp'

stepTimeByHand()

test('a second load, as from a render that React repeats, changes nothing', async () => {
  const phone = await appWithFeeds(2)
  const before = phone.state()
  await until(phone.app.load())
  expect(phone.state()).toBe(before)
})
