import { headline, HOUR, START, urlOf } from '../testing/feedFixtures'
import { appWithFeeds, stepTimeByHand, wait } from '../testing/testApp'

stepTimeByHand()

const DAY = 24 * HOUR

test.each([-3 * DAY, -5 * HOUR, HOUR, 3 * DAY, 400 * DAY])(
  'a clock that is %d ms off is named, and the board is right all the same',
  async (error) => {
    const phone = await appWithFeeds(5)
    phone.client.hostTime = () => Date.now()
    phone.clockError = error
    phone.publishRound(2)
    await phone.start()
    await phone.refresh()
    expect(phone.state().clockOffset).toBe(-error)
    expect(phone.state().board.stories.map(({ score }) => score)).toEqual(Array(10).fill(expect.closeTo(1.5, 1)))

    phone.clockError = 0
    await phone.refresh()
    expect([phone.state().clockOffset, phone.headlines().length]).toEqual([0, 10])
  }
)

test.each([-3 * DAY, 3 * DAY])(
  'with no Date header, one refresh under a clock %d ms off loses nothing that the feeds list',
  async (error) => {
    const phone = await appWithFeeds(5)
    phone.ids.forEach((id, index) => phone.publish(id, { title: headline(1000 + index), age: HOUR }, headline(2000 + index)))
    for (phone.clockError of [error, 0]) await phone.refresh()
    expect(phone.headlines()).toHaveLength(10)
  }
)

test('one host with a wrong clock changes nothing, even if it answers long before the others', async () => {
  const phone = await appWithFeeds(3)
  phone.client.delayOf = (url) => (url === urlOf('f0') ? 0 : 8000)
  phone.client.hostTime = jest.fn(() => Date.now()).mockReturnValueOnce(START + 10 * DAY)
  await phone.refresh()
  expect([phone.state().clockOffset, phone.headlines().length]).toEqual([0, 3])
})

test('a return after three days shows only what is new', async () => {
  const phone = await appWithFeeds(2)
  jest.setSystemTime(START + 3 * DAY)
  await phone.start()
  expect(phone.emptyReason()).toBe('loading')
  phone.publish('f0', headline(1))
  await phone.refresh()
  expect([phone.headlines(), phone.titles()]).toEqual([[headline(1)], [headline(1)]])
})

test('nothing expires while no host can confirm the time', async () => {
  const phone = await appWithFeeds(2)
  phone.client.network = 'unreachable'
  for (phone.clockError of [3 * DAY, 0]) await phone.refresh()
  await wait()
  expect(phone.titles()).toHaveLength(2)
})
