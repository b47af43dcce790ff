import { headline, HOUR, MINUTE, START, urlOf } from '../testing/feedFixtures'
import { appWithFeeds, stepTimeByHand, wait } from '../testing/testApp'

stepTimeByHand()

const DAY = 24 * HOUR
/** The headers of a host whose Date is `dateError` off, with an Age. */
const headers = (dateError = 0, age = 0) => ({ earliest: Date.now() + dateError, latest: Date.now() + dateError + age })

async function appWithTrueHosts(count) {
  const phone = await appWithFeeds(count)
  phone.client.hostTime = () => headers()
  return phone
}

test.each([-3 * DAY, -5 * HOUR, HOUR, 3 * DAY, 400 * DAY])(
  'a clock that is %d ms off is named, and the board is right all the same',
  async (error) => {
    const phone = await appWithTrueHosts(5)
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

test('hosts whose caches add an Age, in either way, still agree on a correction', async () => {
  const phone = await appWithFeeds(6)
  const kinds = [() => headers(), () => headers(0, 5 * HOUR), () => headers(-DAY, DAY)]
  phone.client.hostTime = (url) => kinds[phone.ids.map(urlOf).indexOf(url) % 3]()
  phone.clockError = 3 * HOUR
  await phone.refresh()
  expect(phone.state().clockOffset).toBe(-3 * HOUR)
})

test('the correction holds after a start with no network', async () => {
  const phone = await appWithTrueHosts(5)
  phone.clockError = 3 * DAY
  await phone.refresh()
  phone.client.network = 'unreachable'
  await phone.start()
  await phone.refresh()
  expect([phone.app.now(), phone.headlines().length]).toEqual([Date.now(), 5])
})

test('one host is enough to drop a correction once the phone is put right', async () => {
  const phone = await appWithTrueHosts(5)
  phone.clockError = -3 * DAY
  await phone.refresh()
  phone.clockError = 0
  for (const id of phone.ids.slice(1)) phone.answer(id, 'unreachable')
  await phone.start()
  await phone.refresh()
  expect([phone.state().clockOffset, phone.titles().length]).toEqual([0, 5])
})

describe.each([
  ['a current Date and an Age of three days', 0, 3 * DAY],
  ['a current Date and an Age of an hour', 0, HOUR],
  ['a Date ten days ahead', 10 * DAY, 0],
  ['a Date three days old', -3 * DAY, 0]
])('one host with %s changes nothing', (_, dateError, age) => {
  async function appWithOddHost() {
    const phone = await appWithFeeds(8)
    phone.client.hostTime = (url) => (url === urlOf('f0') ? headers(dateError, age) : headers())
    phone.publish('f0', headline(1))
    return phone
  }
  const expectUnharmed = (phone) => expect([phone.state().clockOffset, phone.headlines().length]).toEqual([0, 9])

  test('when it has just been switched on', async () => {
    const phone = await appWithOddHost()
    await phone.app.sources.setEnabled('f0', false)
    await phone.refresh()
    await phone.app.sources.setEnabled('f0', true)
    await wait()
    expectUnharmed(phone)
  })

  test('when it alone is reachable', async () => {
    const phone = await appWithOddHost()
    for (const id of phone.ids.slice(1)) phone.answer(id, 'hang')
    await phone.refresh()
    expectUnharmed(phone)
  })

  test('when the reader leaves after a second', async () => {
    const phone = await appWithOddHost()
    phone.client.delayOf = (url) => (url === urlOf('f0') ? 0 : 3000)
    phone.setForeground(true)
    await wait(1000)
    phone.setForeground(false)
    await wait()
    expect([phone.state().clockOffset, phone.titles().filter((title) => title.startsWith('100')).length]).toEqual([0, 8])
    phone.setForeground(true)
    await wait(10_000)
    expectUnharmed(phone)
  })
})

test.each([3 * HOUR, 3 * DAY])('ten quick hosts with a Date %d ms old misdate nothing', async (staleness) => {
  const phone = await appWithFeeds(45)
  const isQuick = (url) => phone.ids.slice(0, 10).map(urlOf).includes(url)
  phone.client.hostTime = (url) => headers(isQuick(url) ? -staleness : 0)
  phone.client.delayOf = (url) => (isQuick(url) ? 0 : 7000)
  phone.publishRound(2)
  await phone.refresh()
  const times = [...phone.state().news.articles.values()].map(({ publishedAt }) => publishedAt)
  expect([phone.state().clockOffset, times]).toEqual([0, Array(90).fill(expect.closeTo(START - MINUTE, -4))])
})

test('a clock that is days ahead expires nothing in a visit too short to correct it', async () => {
  const phone = await appWithTrueHosts(8)
  phone.clockError = 3 * DAY
  phone.client.delayOf = (url) => (url === urlOf('f0') ? 0 : 9000)
  phone.setForeground(true)
  await wait(7000)
  phone.setForeground(false)
  await wait()
  expect(phone.titles()).toHaveLength(8)
})

test('what a clock that nothing corrected has expired comes back once it is put right', async () => {
  const phone = await appWithFeeds(5)
  phone.clockError = 3 * DAY
  await phone.refresh()
  expect(phone.titles()).toEqual([])
  phone.clockError = 0
  phone.setForeground(true)
  await wait(6000)
  expect(phone.headlines()).toHaveLength(5)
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

test('nothing expires while no host answers', async () => {
  const phone = await appWithFeeds(2)
  phone.client.network = 'unreachable'
  for (phone.clockError of [3 * DAY, 0]) await phone.refresh()
  await wait()
  expect(phone.titles()).toHaveLength(2)
})
