import { advanceDrift, driftedLayout, startDrift } from '@/src/layout/drift/drift'

import { createTestApp, stepTimeByHand, VIEWPORT, wait } from '../testing/testApp'
import { feed, headline, MINUTE } from '../testing/feedFixtures'

stepTimeByHand()

const stories = (from, count) => Array.from({ length: count }, (_, index) => ({ title: headline(from + index), age: index * 20 * MINUTE }))

async function fullBoard() {
  const phone = await createTestApp([feed('news'), feed('sport', { defaultCategory: 'Sports' })]).start()
  phone.publish('news', ...stories(100, 35))
  phone.publish('sport', ...stories(200, 10))
  await phone.refresh()
  return phone
}

function letDrift({ app, state }) {
  const { layout } = state().board
  const drift = startDrift(layout, VIEWPORT.height, 1)
  for (let frame = 0; frame < 600; frame++) advanceDrift(drift, 50)
  const drifted = driftedLayout(layout, drift)
  app.board.followDrift((board) => (board.layout === layout ? drifted : null))
  expect(drifted).not.toEqual(layout)
  return drifted
}

test.each(['sheet', 'touch'])('a refresh waits while the %s holds the board', async (reason) => {
  const phone = await fullBoard()
  const { board, news } = phone.state()
  phone.app.board.setHold(reason, true)
  phone.publish('news', headline(1))
  await phone.refresh()
  expect(phone.state().board).toBe(board)
  expect(phone.state().news).toBe(news)
  phone.app.board.setHold(reason, false)
  expect(phone.headlines()).toContain(headline(1))
})

test('lifting the finger does not release what the sheet holds', async () => {
  const phone = await fullBoard()
  phone.app.board.setHold('touch', true)
  phone.publish('news', headline(1))
  await phone.refresh()
  phone.app.board.setHold('sheet', true)
  phone.app.board.setHold('touch', false)
  expect(phone.headlines()).not.toContain(headline(1))
})

test('a view comes back where it had drifted to, though time has passed', async () => {
  const phone = await fullBoard()
  const drifted = letDrift(phone)
  await phone.app.preferences.set({ category: 'Sports' })
  expect(phone.headlines()).toHaveLength(10)
  await wait(4 * MINUTE)
  await phone.app.preferences.set({ category: 'All' })
  expect(phone.state().board.layout).toEqual(drifted)
})

test('a restart shows the view in use, as it was, before any request', async () => {
  const phone = await fullBoard()
  await phone.app.preferences.set({ category: 'World' })
  const { circles } = letDrift(phone)
  await phone.app.board.storePositions()
  await wait(30 * MINUTE)
  phone.client.requests.length = 0
  await phone.start()
  expect(phone.client.requests).toEqual([])
  const near = ({ id, x, y, radius }) => ({ id, radius, x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })
  expect(phone.state().board.layout.circles).toEqual(circles.map(near))
})

test('a change of width lays the view out afresh, and a change of height does not', async () => {
  const phone = await fullBoard()
  const { board } = phone.state()
  phone.app.board.setViewport({ ...VIEWPORT, height: 300 })
  expect(phone.state().board).toBe(board)
  phone.app.board.setViewport({ ...VIEWPORT, width: 320 })
  expect(Math.max(...phone.state().board.layout.circles.map(({ x, radius }) => x + radius))).toBeLessThan(320.01)
})

test.each([
  [false, 'packed afresh'],
  [true, 'left in place']
])('during the first refresh, a board that was touched: %s is %s', async (touched) => {
  const phone = await createTestApp([feed('quick'), feed('slow')]).start()
  phone.publish('quick', ...stories(100, 8).map((item) => ({ ...item, age: item.age + 600 * MINUTE })))
  phone.publish('slow', headline(1))
  const { fetchFeed } = phone.client
  phone.client.fetchFeed = (url) => new Promise((resume) => setTimeout(resume, url.includes('slow') ? 4000 : 0, fetchFeed(url)))
  void phone.app.refresh('cycle')
  await wait(3000)
  const [first] = phone.state().board.layout.circles
  if (touched) for (const held of [true, false]) phone.app.board.setHold('touch', held)
  await wait(1000)
  const { x, y } = phone.state().board.layout.circles.find(({ id }) => id === first.id)
  expect(Math.hypot(x - first.x, y - first.y) < 20).toBe(touched)
})

test('Live always judges by the present', async () => {
  const phone = await createTestApp([feed('a'), feed('b')]).start()
  for (const id of ['a', 'b']) phone.publish(id, { title: headline(1), age: 55 * MINUTE })
  await phone.refresh()
  await wait(10 * MINUTE)
  await phone.app.preferences.set({ liveOnly: true })
  expect(phone.emptyReason()).toBe('noBreaking')
  expect(phone.headlines()).toEqual([])
})
