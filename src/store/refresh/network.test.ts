import * as fc from 'fast-check'

import { HOUR, MINUTE, START, urlOf } from '../testing/feedFixtures'
import { appWithFeeds, stepTimeByHand, wait } from '../testing/testApp'

stepTimeByHand()

const LOGIN_PAGE = '<html><body>Log in to the Wi-Fi</body></html>'
const OFFLINE = 'offline'
const isAbout = (time) => expect.closeTo(time, -4)

async function returnAfterSixHours(count, prepare) {
  const phone = await appWithFeeds(count)
  jest.setSystemTime(START + 6 * HOUR)
  phone.publishRound(2)
  prepare(phone)
  phone.setForeground(true)
  return phone
}

test('a refresh that the reader leaves is blamed on no feed, and the return makes a whole one', async () => {
  const phone = await returnAfterSixHours(45, ({ client }) => (client.delayOf = () => 3000))
  await wait(5000)
  phone.setForeground(false)
  // Timers stop in the background, and all fire on return.
  jest.setSystemTime(START + 12 * HOUR)
  phone.publishRound(3)
  phone.client.requests.length = 0
  phone.setForeground(true)
  await wait(1000)
  expect(phone.status().updatedAt).toEqual(isAbout(START))
  await wait(30_000)
  expect(new Set(phone.client.requests).size).toBe(45)
  expect(phone.titles().filter((title) => title.startsWith('30'))).toHaveLength(45)
  expect([phone.errors(), phone.status().problem]).toEqual([[], null])
  expect(phone.status().updatedAt).toBeGreaterThan(START + 12 * HOUR)
})

test('a short trip away finishes the refresh that it broke, and no more', async () => {
  const phone = await returnAfterSixHours(12, ({ client }) => (client.delayOf = () => 3000))
  await wait(4000)
  phone.setForeground(false)
  await wait(20_000)
  phone.client.requests.length = 0
  phone.setForeground(true)
  await wait(4000)
  expect([phone.client.requests.length, phone.titles().length, phone.status().problem]).toEqual([6, 24, null])
})

test('a network that drops after two feeds shows as a partial refresh, blames none, and is made up for', async () => {
  const phone = await returnAfterSixHours(
    50,
    ({ client }) => (client.delayOf = (url) => ([urlOf('f0'), urlOf('f1')].includes(url) ? 10 : 100))
  )
  await wait(50)
  phone.client.network = 'unreachable'
  await wait(2000)
  expect(phone.status()).toEqual({ problem: 'unanswered', answered: 2, total: 50, updatedAt: isAbout(START) })
  expect(phone.errors()).toEqual([])
  phone.client.network = null
  await wait(7000)
  expect(phone.status().problem).toBeNull()
  expect(phone.titles()).toHaveLength(100)
})

describe('offline', () => {
  test.each(['unreachable', LOGIN_PAGE, { status: 403 }, { status: 511 }])(
    'with every feed answering %j counts against none',
    async (answer) => {
      for (const count of [2, 20]) {
        const phone = await appWithFeeds(count)
        const { updatedAt } = phone.status()
        phone.client.network = answer
        for (let pull = 0; pull < 4; pull++) await phone.refresh('pull')
        expect(phone.status()).toMatchObject({ problem: OFFLINE, updatedAt })
        expect([phone.errors(), phone.headlines().length]).toEqual([[], count])

        phone.client.network = null
        await phone.refresh('pull')
        expect(phone.status()).toMatchObject({ problem: null, updatedAt: isAbout(Date.now()) })
      }
    }
  )

  test('is retried from 5 s to 60 s apart, in the foreground only', async () => {
    const askedAt = []
    const phone = await returnAfterSixHours(1, ({ client }) => {
      client.network = 'unreachable'
      client.delayOf = () => (askedAt.push(Date.now()), 0)
    })
    await wait(200_000)
    expect(askedAt.slice(1).map((time, index) => Math.round((time - askedAt[index]) / 1000))).toEqual([5, 10, 20, 40, 60, 60])
    phone.setForeground(false)
    await wait(HOUR)
    expect(askedAt).toHaveLength(7)
  })

  test.each([
    ['the system’s word', (phone) => phone.app.schedule.setConnected(true)],
    ['a return to the app', (phone) => [false, true].forEach(phone.setForeground)]
  ])('ends at once on %s, even while requests hang', async (_, tell) => {
    const phone = await returnAfterSixHours(45, ({ client }) => (client.network = 'hang'))
    await wait(11_000)
    phone.client.network = null
    tell(phone)
    await wait(1000)
    expect([phone.status().problem, phone.titles().length, phone.errors()]).toEqual([null, 90, []])
  })

  test('is the system’s word until a feed answers', async () => {
    const phone = await appWithFeeds(3)
    phone.app.schedule.setConnected(false)
    expect(phone.status().problem).toEqual(OFFLINE)
    await phone.refresh('pull')
    expect(phone.status().problem).toBeNull()
  })

  test('ends by itself if the system was wrong, as Android can be after a return', async () => {
    const phone = await returnAfterSixHours(3, () => {})
    await wait(2000)
    phone.app.schedule.setConnected(false)
    await wait(5100)
    expect(phone.status().problem).toBeNull()
    await wait(4 * MINUTE)
    expect(phone.client.requests).toHaveLength(6)
  })

  test('shows within 12 s if every request hangs, and the refresh shows at once', async () => {
    const phone = await returnAfterSixHours(45, ({ client }) => (client.network = 'hang'))
    expect(phone.state()).toMatchObject({ progress: { done: 0, total: 45 }, offline: false })
    await wait(10_100)
    expect(phone.status().problem).toEqual(OFFLINE)
  })

  test('is not concluded from one dead source that was just switched on', async () => {
    const phone = await appWithFeeds(2)
    await phone.app.sources.setEnabled('f1', false)
    await phone.refresh()
    phone.answer('f1', 'unreachable')
    await phone.app.sources.setEnabled('f1', true)
    await wait()
    expect(phone.status().problem).not.toEqual(OFFLINE)
    expect(phone.source('f1')).toMatchObject({ lastStatus: 'error', consecutiveFailures: 1 })
  })

  test('is not assumed at the next start', async () => {
    const phone = await appWithFeeds(2)
    phone.client.network = 'unreachable'
    await phone.refresh()
    expect((await phone.start()).status().problem).toBeNull()
  })
})

describe('with half of the feeds hanging', () => {
  test.each([
    ['every other one', (index) => index % 2 === 0, 6500],
    ['the first six among them', (index) => index < 6 || index % 2 === 0, 12_500]
  ])('%s, new stories come early, and only those feeds end in error', async (_, hangs, within) => {
    const phone = await returnAfterSixHours(40, ({ ids, answer }) => ids.forEach((id, index) => hangs(index) && answer(id, 'hang')))
    await wait(within)
    expect(phone.headlines()[0]).toMatch(/^20/)
    await wait(3 * MINUTE)
    expect(phone.errors()).toEqual(phone.ids.filter((_, index) => hangs(index)))
    expect(phone.status().problem).not.toEqual(OFFLINE)
  })

  test('slow and failing feeds are asked last next time, except for one failing feed', async () => {
    const phone = await appWithFeeds(8)
    phone.client.delayOf = (url) => (url === urlOf('f1') ? 3000 : 10)
    for (const id of ['f0', 'f2']) phone.answer(id, 'hang')
    await phone.refresh()
    await phone.start()
    await phone.refresh()
    expect(phone.client.requests.slice(-2)).toEqual([urlOf('f1'), urlOf('f2')])
  })
})

test('a lone feed that answers with a page shows it on its row, is not offline, and is still asked by a pull', async () => {
  const phone = await appWithFeeds(1)
  phone.answer('f0', LOGIN_PAGE)
  for (let pull = 0; pull < 5; pull++) await phone.refresh('pull')
  expect(phone.source('f0').lastError).toEqual({ reason: 'invalid' })
  expect(phone.status()).toMatchObject({ problem: 'unanswered', answered: 0, total: 1 })
  expect(phone.client.requests).toHaveLength(5)
})

describe('a failure that most hosts share', () => {
  const counted = (phone) => phone.state().sources.flatMap(({ id, consecutiveFailures }) => (consecutiveFailures > 0 ? [id] : []))

  /** Five visits of three minutes, over two days. */
  async function visitFiveTimes(phone) {
    for (let visit = 1; visit <= 5; visit++) {
      jest.setSystemTime(START + visit * 10 * HOUR)
      phone.setForeground(true)
      await wait(3 * MINUTE)
      phone.setForeground(false)
      await wait()
    }
  }

  test.each(['hang', 'unreachable', { status: 502 }])('(%j) is shown on their rows, and counts against none', async (answer) => {
    const phone = await appWithFeeds(45)
    const failing = phone.ids.filter((_, index) => index % 5 > 0)
    for (const id of failing) phone.answer(id, answer)
    await visitFiveTimes(phone)
    expect([phone.errors(), counted(phone)]).toEqual([failing, []])
  })

  test('counts against none when it strikes other hosts each time, though retries get through to most', async () => {
    const phone = await appWithFeeds(45)
    const random = fc.sample(fc.nat(4), { seed: 3, numRuns: 2000 })
    phone.client.delayOf = () => (random.pop() === 0 ? 0 : HOUR)
    await visitFiveTimes(phone)
    expect(counted(phone)).toEqual([])
  })

  test('does not excuse a dead feed once the others are back', async () => {
    const phone = await appWithFeeds(45)
    for (const id of phone.ids.slice(5)) phone.answer(id, 'unreachable')
    await phone.refresh()
    phone.publishRound(2)
    phone.answer('f9', 'unreachable')
    await phone.refresh()
    expect([phone.errors(), counted(phone)]).toEqual([['f9'], ['f9']])
  })
})
