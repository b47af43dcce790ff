import { arrange } from '@/src/layout/placement/arrange'

import { feed, headline, HOUR, MINUTE, urlOf } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, VIEWPORT, wait } from '../testing/testApp'

stepTimeByHand()

const IDS = ['a', 'b', 'c', 'd', 'e', 'f']
const circlesOf = (phone) => phone.state().board.layout.circles
const leadY = (phone) => circlesOf(phone)[0].y

/** Counts the boards, after the first, that are packed from scratch. */
function countRepacks({ app }) {
  const repacks = { count: 0 }
  app.store.subscribe(({ board }, { board: before }) => {
    if (board === before || !before?.stories.length) return
    if (JSON.stringify(board.layout) === JSON.stringify(arrange(board.stories, undefined, VIEWPORT))) repacks.count++
  })
  return repacks
}

/** The reader leaves a full board, and while they are away every outlet takes up the story at its foot. */
async function comeBackAfter(away, { restart = false } = {}) {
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
  for (const id of IDS.slice(2)) phone.publish(id, { title: rising, age: 61 * MINUTE })
  phone.client.delayOf = () => 1000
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
        .slice(0, 3)
        .every(({ y }) => y < VIEWPORT.height)
    ).toBe(true)
    expect([phone.state().board.scroll.y, phone.state().markers]).toEqual([0, []])
  }
)

test.each([
  ['under an hour away', 55 * MINUTE, () => {}],
  ['a touch', 3 * HOUR, ({ board }) => [true, false].forEach(board.setTouching)],
  ['an open story', 3 * HOUR, ({ board }) => ['story', null].forEach(board.setOpenStory)]
])('after %s nothing is repacked, and a marker points to the lead', async (_, away, act) => {
  const phone = await comeBackAfter(away)
  act(phone.app)
  await wait(2000)
  expect(leadY(phone)).toBeGreaterThan(1000)
  expect(phone.state().markers).toContainEqual(expect.objectContaining({ id: phone.risingId, rank: 0, edge: 'below' }))
  phone.app.board.scrolled(leadY(phone) - 200)
  expect(phone.state().markers.filter(({ rank }) => rank === 0)).toEqual([])
})

test('a view that was not on screen catches up when it is chosen', async () => {
  const phone = await comeBackAfter(3 * HOUR)
  await phone.app.preferences.set({ category: 'World' })
  await wait(2000)
  await phone.app.preferences.set({ category: 'All' })
  expect(leadY(phone)).toBeLessThan(VIEWPORT.height)
})

test('a return with no network catches up when the network does', async () => {
  const phone = await comeBackAfter(3 * HOUR)
  phone.client.network = 'unreachable'
  await wait(3000)
  phone.client.network = null
  await wait(10_000)
  expect([circlesOf(phone)[0].id, leadY(phone) < VIEWPORT.height]).toEqual([phone.risingId, true])
})

test('a board left open for hours is never repacked', async () => {
  const phone = await comeBackAfter(MINUTE)
  await wait(5 * MINUTE)
  const repacks = countRepacks(phone)
  await wait(2 * HOUR)
  expect([repacks.count, leadY(phone) > 1000]).toEqual([0, true])
})

test.each([
  [false, 1],
  [true, 0]
])('a first run with slow feeds, touched: %s, is packed again %d times', async (touched, expected) => {
  const feeds = Array.from({ length: 30 }, (_, index) => feed(`f${index}`))
  const phone = await createTestApp(feeds).start()
  const repacks = countRepacks(phone)
  feeds.forEach(({ id }, index) =>
    phone.publish(
      id,
      ...Array.from({ length: 12 }, (_, story) => ({ title: headline(100 + 2 * Math.floor(index ** 0.8) + story), age: 70 * MINUTE }))
    )
  )
  phone.client.delayOf = (url) => (url === urlOf('f0') ? 0 : 5000)
  void phone.app.refresh('cycle')
  await wait(1000)
  // A pull on the skeleton is no touch on the view.
  for (const touching of [true, false]) phone.app.board.setTouching(touching)
  await wait(6000)
  if (touched) for (const touching of [true, false]) phone.app.board.setTouching(touching)
  await wait(30_000)
  expect(repacks.count).toBe(expected)
})
