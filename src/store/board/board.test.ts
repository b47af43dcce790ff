import { advanceDrift, driftedLayout, startDrift } from '@/src/layout/drift/drift'

import { feed, headline, MINUTE } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, until, VIEWPORT, wait } from '../testing/testApp'

stepTimeByHand()

const stories = (from, count) => Array.from({ length: count }, (_, index) => ({ title: headline(from + index), age: index * 20 * MINUTE }))
const HOLDS = {
  sheet: ({ app }, held) => app.board.setOpenStory(held ? 'story' : null),
  finger: ({ app }, held) => app.board.setTouching(held)
}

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
  app.board.drifted(layout, drifted.circles)
  expect(drifted).not.toEqual(layout)
  return drifted
}

test.each(Object.keys(HOLDS))('new results wait while the %s holds the board', async (name) => {
  const phone = await fullBoard()
  const { board } = phone.state()
  HOLDS[name](phone, true)
  phone.publish('news', headline(1))
  await phone.refresh()
  expect(phone.state().board).toBe(board)
  HOLDS[name](phone, false)
  await wait()
  expect(phone.headlines()).toContain(headline(1))
})

test('a finger that lands at any moment while results are being worked out holds them back', async () => {
  for (let delay = 0, shown = false; !shown; delay++) {
    const phone = await fullBoard()
    phone.publish('news', headline(1))
    void phone.app.refresh('cycle')
    await wait(delay)
    HOLDS.finger(phone, true)
    const { board } = phone.state()
    shown = phone.headlines().includes(headline(1))
    await wait()
    expect(phone.state().board).toBe(board)
    HOLDS.finger(phone, false)
    await wait()
    expect(phone.headlines()).toContain(headline(1))
  }
})

test('lifting the finger does not release what the sheet holds', async () => {
  const phone = await fullBoard()
  HOLDS.finger(phone, true)
  phone.publish('news', headline(1))
  await phone.refresh()
  HOLDS.sheet(phone, true)
  HOLDS.finger(phone, false)
  await wait()
  expect(phone.headlines()).not.toContain(headline(1))
})

test('a view comes back where it had drifted and scrolled to, though time has passed', async () => {
  const phone = await fullBoard()
  const drifted = letDrift(phone)
  phone.app.board.scrolled(700)
  await phone.app.preferences.set({ category: 'Sports' })
  expect([phone.headlines().length, phone.state().board.scroll.y]).toEqual([10, 0])
  await wait(4 * MINUTE)
  await phone.app.preferences.set({ category: 'All' })
  expect(phone.state().board).toMatchObject({ layout: drifted, scroll: { y: 700 } })
})

test('a short absence and an opened story do not lay a drifted board out again', async () => {
  const phone = await fullBoard()
  const {
    layout,
    stories: [{ id }]
  } = phone.state().board
  letDrift(phone)
  for (const visible of [false, true]) phone.app.board.setVisible(visible)
  for (const open of [id, null]) phone.app.board.setOpenStory(open)
  await wait()
  expect(phone.state().board.layout).toBe(layout)
})

test('a restart shows the view in use as it was, before the articles are read and before any request', async () => {
  const phone = await fullBoard()
  await phone.app.preferences.set({ category: 'World' })
  const { circles } = letDrift(phone)
  const { stories: before } = phone.state().board
  phone.app.board.scrolled(700)
  await wait(30 * MINUTE)
  phone.client.requests.length = 0
  const near = ({ id, x, y, radius }) => ({ id, radius, x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })
  const expected = { stories: before, layout: { circles: circles.map(near) }, scroll: { y: 700 } }

  const loading = phone.boot().load()
  for (let turn = 0; turn < 200; turn++) await null
  expect(phone.state()).toMatchObject({ loaded: false, board: expected })
  await until(loading)
  expect(phone.state()).toMatchObject({ loaded: true, board: expected })
  expect(phone.client.requests).toEqual([])
})

test('a change of width lays the view out afresh, and a change of height does not', async () => {
  const phone = await fullBoard()
  const { board } = phone.state()
  phone.app.board.setViewport({ ...VIEWPORT, height: 300 })
  expect(phone.state().board).toBe(board)
  phone.app.board.setViewport({ ...VIEWPORT, width: 320 })
  expect(Math.max(...phone.state().board.layout.circles.map(({ x, radius }) => x + radius))).toBeLessThan(320.01)
})

test('a refresh leaves the scroll offset alone, unless the view shrinks from under it', async () => {
  const phone = await fullBoard()
  const { scroll } = phone.state().board
  phone.app.board.scrolled(1500)
  await phone.refresh()
  expect(phone.state().board.scroll).toBe(scroll)
  await phone.app.sources.setEnabled('news', false)
  await wait()
  const { layout, scroll: moved } = phone.state().board
  expect(layout.circles.some(({ y }) => y > moved.y && y < moved.y + VIEWPORT.height)).toBe(true)
})

describe('Live', () => {
  async function liveBoard() {
    const phone = await createTestApp([feed('a'), feed('b')]).start()
    for (const id of ['a', 'b']) phone.publish(id, { title: headline(1), age: 57 * MINUTE }, { title: headline(2), age: 50 * MINUTE })
    await phone.refresh()
    await phone.app.preferences.set({ liveOnly: true })
    return phone
  }

  test('drops each story as it passes the hour, with no refresh', async () => {
    const phone = await liveBoard()
    await wait(2.9 * MINUTE)
    expect(phone.headlines()).toHaveLength(2)
    await wait(0.2 * MINUTE)
    expect(phone.headlines()).toEqual([headline(2)])
    await wait(7 * MINUTE)
    expect(phone.emptyReason()).toBe('noBreaking')
  })

  test('drops it at once on return', async () => {
    const phone = await liveBoard()
    phone.app.board.setVisible(false)
    jest.setSystemTime(Date.now() + 5 * MINUTE)
    phone.app.board.setVisible(true)
    await wait(20)
    expect(phone.headlines()).toEqual([headline(2)])
  })
})
