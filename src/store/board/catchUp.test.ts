import { repack } from '@/src/layout/placement/repack'

import { feed, headline, HOUR, MINUTE, urlOf } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, VIEWPORT, wait } from '../testing/testApp'

jest.mock('@/src/layout/placement/repack', () => ({ repack: jest.fn(jest.requireActual('@/src/layout/placement/repack').repack) }))

stepTimeByHand()
beforeEach(() => repack.mockClear())

const IDS = ['a', 'b', 'c', 'd', 'e', 'f']
const circlesOf = (phone) => phone.state().board.layout.circles
const leadY = (phone) => circlesOf(phone)[0].y

const hasCaughtUp = (phone) =>
  circlesOf(phone)[0].id === phone.risingId && leadY(phone) < VIEWPORT.height && phone.app.board.scrollY() === 0

function touch({ app }, isPull = false) {
  app.board.setTouching(true)
  app.board.setTouching(false, isPull)
}

/** The reader leaves a full board, and while they are away every outlet takes up the story at its foot. */
async function comeBackAfter(away, { restart = false, rises = true, network = null } = {}) {
  const phone = await createTestApp(IDS.map((id) => feed(id))).start()
  const morning = Array.from({ length: 40 }, (_, index) => ({ title: headline(100 + index), age: (70 + index) * MINUTE }))
  for (const id of ['a', 'b']) phone.publish(id, ...morning)
  await phone.refresh()
  phone.app.board.scrolled(300)
  const lowest = circlesOf(phone).reduce((low, circle) => (circle.y > low.y ? circle : low))
  const { headline: rising } = phone.state().board.stories.find(({ id }) => id === lowest.id)
  const left = circlesOf(phone)
  phone.setForeground(false)
  await wait()

  jest.setSystemTime(Date.now() + away)
  if (rises) for (const id of IDS.slice(2)) phone.publish(id, { title: rising, age: 61 * MINUTE })
  phone.client.delayOf = () => 1000
  phone.client.network = network
  if (restart) await phone.start()
  phone.setForeground(true)
  await wait(500)
  expect(circlesOf(phone).map(({ y }) => y)).toEqual(left.map(({ y }) => expect.closeTo(y, 1)))
  return Object.assign(phone, { risingId: lowest.id })
}

test.each([false, true])(
  'after hours away the stored layout shows first, then the lead comes to the top (restart: %s)',
  async (restart) => {
    const phone = await comeBackAfter(3 * HOUR, { restart })
    await wait(2000)
    expect(circlesOf(phone)[0].id).toBe(phone.risingId)
    expect(
      circlesOf(phone)
        .slice(0, 5)
        .every(({ y }) => y < VIEWPORT.height)
    ).toBe(true)
    expect([phone.state().board.scroll.y, phone.state().markers]).toEqual([0, []])
  }
)

test('after less than an hour nothing is repacked, and a marker points to the lead', async () => {
  const phone = await comeBackAfter(55 * MINUTE)
  await wait(2000)
  expect(leadY(phone)).toBeGreaterThan(1000)
  expect(phone.state().markers).toContainEqual(expect.objectContaining({ kind: 'lead', targetId: phone.risingId, edge: 'below' }))
})

test('a view returns to its top though its top stories are as they were', async () => {
  const phone = await comeBackAfter(3 * HOUR, { rises: false })
  await wait(2000)
  expect(phone.state().board.scroll.y).toBe(0)
})

test.each([
  ['finger', ({ board }, held) => board.setTouching(held)],
  ['sheet', ({ board }, held) => board.setOpenStory(held ? 'story' : null)]
])('a catch-up waits for the %s on the old board', async (_, hold) => {
  const phone = await comeBackAfter(3 * HOUR)
  const { board } = phone.state()
  hold(phone.app, true)
  await wait(2000)
  expect(phone.state().board).toBe(board)
  hold(phone.app, false)
  await wait()
  expect(hasCaughtUp(phone)).toBe(true)
})

test('a scroll during an offline glance does not cancel the catch-up of the next visit', async () => {
  const phone = await comeBackAfter(3 * HOUR, { network: 'unreachable' })
  await wait(3000)
  touch(phone)
  phone.app.board.scrolled(900)
  phone.setForeground(false)
  await wait(10 * MINUTE)
  phone.client.network = null
  await phone.start()
  phone.setForeground(true)
  await wait(3000)
  expect(hasCaughtUp(phone)).toBe(true)
})

test('a view that was not on screen catches up when it is chosen', async () => {
  const phone = await comeBackAfter(3 * HOUR)
  await phone.app.preferences.set({ category: 'World' })
  await wait(2000)
  await phone.app.preferences.set({ category: 'All' })
  expect(leadY(phone)).toBeLessThan(VIEWPORT.height)
})

test('a return with no network catches up when the network does', async () => {
  const phone = await comeBackAfter(3 * HOUR, { network: 'unreachable' })
  await wait(3000)
  phone.client.network = null
  await wait(10_000)
  expect(hasCaughtUp(phone)).toBe(true)
})

test('a board left open for hours is never repacked', async () => {
  const phone = await comeBackAfter(MINUTE)
  await wait(5 * MINUTE)
  await wait(2 * HOUR)
  expect([repack.mock.calls.length, leadY(phone) > 1000]).toEqual([0, true])
})

describe('a first run with slow feeds', () => {
  /** Thirty feeds: one answers at once, and the others six at a time, every five seconds. */
  async function slowFirstRun() {
    const feeds = Array.from({ length: 30 }, (_, index) => feed(`f${index}`))
    const phone = await createTestApp(feeds).start()
    feeds.forEach(({ id }, index) =>
      phone.publish(
        id,
        ...Array.from({ length: 12 }, (_, story) => ({ title: headline(100 + 2 * Math.floor(index ** 0.8) + story), age: 70 * MINUTE }))
      )
    )
    phone.client.delayOf = (url) => (url === urlOf('f0') ? 0 : 5000)
    void phone.app.refresh('cycle')
    return phone
  }

  test.each([
    ['a touch on the skeleton', 1000, false, 1],
    ['a touch while most sources are still to answer', 7000, false, 1],
    ['a pull once most have answered', 19_000, true, 1],
    ['a touch once most have answered', 19_000, false, 0]
  ])('after %s', async (_, touchAt, isPull, laterPackings) => {
    const phone = await slowFirstRun()
    await wait(touchAt)
    expect(phone.state().progress).not.toBeNull()
    touch(phone, isPull)
    await wait(40_000)
    expect(repack).toHaveBeenCalledTimes(laterPackings)
  })
})
