import { headline, HOUR, MINUTE } from '@/src/store/testing/feedFixtures'

import { headlinesInSight, holdAnswers, lowestHeadline, openFullBoard, publishAsLead } from './support/board'
import { FERRY, publishFullDay } from './support/news'
import { furthestMove } from './support/reader'
import { expect, test } from './support/test'

test.use({ contextOptions: { reducedMotion: 'reduce' } })
test.beforeEach(openFullBoard)

const scrollDown = (reader, by) => reader.drag({ x: 195, y: 740 }, { y: -by })

/**
 * The reader leaves the board two screens down. Unless `rises` is false, its lowest story becomes the lead while they are away.
 * They come back to the board as they left it, and the results wait until `answer` is called.
 */
async function returnAfter(away, { reader, network }, { rises = true, restart = false } = {}) {
  for (const by of [560, 560]) await scrollDown(reader, by)
  await reader.settle()
  const left = await reader.circles()
  const title = rises ? await lowestHeadline(reader) : FERRY
  expect(await reader.scrollOffset()).toBeGreaterThan(500)

  await reader.setForeground(false)
  await reader.pass(away)
  if (rises) publishAsLead(network, title)
  const answer = holdAnswers(network)
  await (restart ? reader.restart() : reader.setForeground(true))
  await expect(reader.bubbles).toHaveCount(40)
  await reader.settle()
  expect(furthestMove(left, await reader.circles())).toBeLessThan(1)
  return { answer, lead: reader.bubble(title) }
}

async function expectCaughtUp({ page, reader }, lead) {
  await expect.poll(reader.scrollOffset).toBe(0)
  await expect(lead).toBeInViewport({ ratio: 0.99 })
  await reader.settle()
  const topFive = (await reader.circles()).sort((a, b) => b.radius - a.radius).slice(0, 5)
  const inSight = (await headlinesInSight(reader)).map(({ label }) => label)
  expect(inSight).toEqual(expect.arrayContaining(topFive.map(({ label }) => label)))
  await expect(page.getByTestId('marker')).toHaveCount(0)
}

for (const [name, options] of Object.entries({
  'with a new lead': {},
  'on a cold start': { restart: true },
  'though they are the same as before': { rises: false }
})) {
  test(`after hours away the old board shows first, and then the top stories, ${name}`, async ({ page, reader, network }) => {
    const { answer, lead } = await returnAfter(6 * HOUR, { reader, network }, options)
    answer()
    await expectCaughtUp({ page, reader }, lead)
  })
}

test('a pull on the old board does not cancel the catch-up', async ({ page, reader, network }) => {
  const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
  await reader.tap(page.getByRole('button', { name: 'Top story', exact: true }))
  await expect.poll(reader.scrollOffset).toBe(0)
  await reader.pull()
  answer()
  await expectCaughtUp({ page, reader }, lead)
})

test('nor does a scroll on it', async ({ page, reader, network }) => {
  const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
  await scrollDown(reader, 60)
  answer()
  await expectCaughtUp({ page, reader }, lead)
})

test('nor does a scroll during an offline glance', async ({ page, reader, network }) => {
  const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
  network.offline = true
  answer()
  await expect(page.getByText(/^Offline/)).toBeVisible()
  await scrollDown(reader, 60)
  await reader.setForeground(false)
  await reader.pass(10 * MINUTE)
  network.offline = false
  await reader.setForeground(true)
  await expectCaughtUp({ page, reader }, lead)
})

test('results that come while another tab is in front still return the board to its top', async ({ page, reader, network }) => {
  const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
  await reader.openTab('Saved')
  answer()
  await page.waitForTimeout(4000)
  await reader.openTab('Board')
  await expectCaughtUp({ page, reader }, lead)
})

const HOLDS = {
  finger: [(reader) => reader.touch('touchStart', { x: 1, y: 400 }), (reader) => reader.touch('touchCancel')],
  sheet: [
    async (reader) => reader.openStory(reader.bubble((await headlinesInSight(reader)).find(({ y }) => y > 300).label)),
    (reader) => reader.closeStory()
  ]
}

for (const [name, [hold, release]] of Object.entries(HOLDS)) {
  test(`nothing is repacked under the ${name}, and the catch-up follows it`, async ({ page, reader, network }) => {
    const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
    await hold(reader)
    await page.waitForTimeout(300)
    const held = await reader.circles()
    answer()
    await expect(page.getByText(/^Updated \d+s ago/)).toBeAttached()
    await reader.settle()
    expect(await reader.circles()).toEqual(held)
    await release(reader)
    await expectCaughtUp({ page, reader }, lead)
  })
}

test('after less than an hour nothing is repacked', async ({ reader, network }) => {
  const { answer, lead } = await returnAfter(50 * MINUTE, { reader, network })
  const [offset, { y }] = [await reader.scrollOffset(), await lead.boundingBox()]
  answer()
  await expect(lead).toHaveAccessibleName(/8 sources/)
  await reader.settle()
  expect(await reader.scrollOffset()).toBe(offset)
  expect(Math.abs((await lead.boundingBox()).y - y)).toBeLessThan(110)
})

test('no gap on the first screen is filled with a story of one source', async ({ reader, network }) => {
  await reader.setForeground(false)
  await reader.pass(6 * HOUR)
  publishFullDay(network, (outlet) => (outlet < 4 ? Array.from({ length: 8 }, (_, index) => headline(500 + index)) : []))
  await reader.setForeground(true)
  await expect(reader.bubble(headline(500))).toHaveCount(1)
  await reader.settle()
  const inSight = (await headlinesInSight(reader)).map(({ label }) => label)
  expect(inSight.length).toBeGreaterThan(3)
  expect(inSight.filter((label) => label.includes(', 1 source'))).toEqual([])
})
