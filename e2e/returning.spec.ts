import { HOUR, MINUTE } from '@/src/store/testing/feedFixtures'

import { FERRY, publishFullDay } from './support/news'
import { expect, test } from './support/test'

test.use({ contextOptions: { reducedMotion: 'reduce' } })

/** The reader leaves a scrolled board. While they are away its lowest story becomes the lead. Its results wait until `answer` is called. */
async function returnAfter(away, { reader, network }) {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  await reader.settle()
  await reader.drag({ x: 195, y: 600 }, { y: -100 })
  await reader.settle()
  const left = await reader.circles()
  const lowest = left.reduce((low, circle) => (circle.y > low.y ? circle : low))
  const [title] = lowest.label.split(',')

  await reader.setForeground(false)
  await reader.pass(away)
  publishFullDay(network, (outlet) => [{ title: `${title} news`, link: `https://outlet${outlet}.example/update` }])
  let answer
  network.gate = new Promise((resolve) => (answer = resolve))
  await reader.setForeground(true)
  await reader.settle()
  expect(await reader.circles()).toEqual(left)
  return { answer, lead: reader.bubbles.and(reader.bubble(title)), offset: await reader.scrollOffset() }
}

test('after hours away the old board shows first, and then the lead is at the top', async ({ reader, network }) => {
  const { answer, lead } = await returnAfter(6 * HOUR, { reader, network })
  answer()
  await expect(lead).toBeInViewport({ ratio: 0.99 })
  expect(await reader.scrollOffset()).toBe(0)
})

const REASONS_TO_STAY = {
  'under an hour away': [50 * MINUTE, () => {}, () => {}],
  'a finger on the board': [6 * HOUR, (reader) => reader.touch('touchStart', { x: 195, y: 300 }), (reader) => reader.touch('touchCancel')],
  'an open story': [6 * HOUR, (reader) => reader.openStory(reader.bubble(FERRY)), (reader) => reader.closeStory()]
}

for (const [reason, [away, hold, release]] of Object.entries(REASONS_TO_STAY)) {
  test(`with ${reason} nothing is repacked, and a marker names the lead`, async ({ page, reader, network }) => {
    const { answer, lead, offset } = await returnAfter(away, { reader, network })
    await hold(reader)
    answer()
    await reader.settle()
    await release(reader)
    await expect(page.getByRole('button', { name: /^Top story, / })).toBeVisible()
    await reader.settle()
    await expect(lead).not.toBeInViewport()
    expect(await reader.scrollOffset()).toBe(offset)
  })
}

test('the Offline banner has the day, and goes within seconds of the network’s return', async ({ page, reader, network }) => {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  network.offline = true
  await reader.pass(20 * HOUR)
  const banner = page.getByText('Offline – showing stories from Tue 12 May, 12:00')
  await expect(banner).toBeVisible()
  network.offline = false
  await expect(banner).toHaveCount(0, { timeout: 12_000 })
})

test('a wrong clock is named, over a board that is right', async ({ page, reader, network }) => {
  const sources = publishFullDay(network)
  network.headers = { date: new Date(network.now).toUTCString() }
  network.now -= 72 * HOUR
  await reader.install(sources)
  await expect(page.getByText('Your phone’s clock is 3 days behind')).toBeVisible()
  await expect(reader.bubbles.first()).toContainText('8 sources · 20m')
})
