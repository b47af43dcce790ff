import { feed, MINUTE } from '@/src/store/testing/feedFixtures'

import { FERRY, outlets, publishFullDay } from './support/news'
import { expect, test } from './support/test'

test.describe('on a full board', () => {
  test.beforeEach(async ({ reader, network }) => {
    await reader.install(publishFullDay(network))
    await expect(reader.bubbles).toHaveCount(40)
    await reader.settle()
  })

  const waysToClose = {
    Back: (page) => page.goBack(),
    'the backdrop': (page) => page.touchscreen.tap(195, 60),
    'a swipe down': async (_page, reader) => reader.drag({ x: 195, y: (await reader.sheet.boundingBox()).y + 12 }, { y: 500 })
  }
  for (const [name, close] of Object.entries(waysToClose)) {
    test(`${name} closes the sheet, and another can open`, async ({ page, reader }) => {
      const drawn = await reader.bubble(FERRY).elementHandle()
      await reader.openStory(reader.bubble(FERRY))
      await close(page, reader)
      await expect(reader.sheet).toHaveCount(0)
      expect(await drawn.evaluate(({ isConnected }) => isConnected)).toBe(true)
      await reader.openStory(reader.bubble(FERRY))
      await expect(reader.sheet).toContainText('No boats sail until Friday.')
    })
  }

  test('the circle is the target, not its box', async ({ page, reader }) => {
    const circles = await reader.circles()
    const [lead] = circles
    const corners = [-1, 1].flatMap((dx) =>
      [-1, 1].map((dy) => ({ x: lead.x + dx * 0.75 * lead.radius, y: lead.y + dy * 0.75 * lead.radius }))
    )
    const clearance = (point) => Math.min(...circles.map(({ x, y, radius }) => Math.hypot(point.x - x, point.y - y) - radius))
    const [free] = corners.sort((a, b) => clearance(b) - clearance(a))
    await page.touchscreen.tap(free.x, free.y)
    await reader.settle()
    await expect(reader.sheet).toHaveCount(0)
    await page.touchscreen.tap(lead.x, lead.y + lead.radius - 12)
    await expect(reader.sheet.getByRole('heading')).toHaveText(FERRY)
  })

  test('tap, scroll and pull do not fight', async ({ reader, network }) => {
    const asked = network.requests.length
    await reader.drag({ x: 195, y: 600 }, { y: -300 })
    await reader.settle()
    expect(await reader.scrollOffset()).toBeGreaterThan(200)
    await reader.drag({ x: 195, y: 250 }, { y: 450 })
    await reader.settle()
    expect(await reader.scrollOffset()).toBe(0)
    await reader.drag({ x: 195, y: 260 }, { y: 40 })
    await reader.settle()
    expect(network.requests).toHaveLength(asked)
    await reader.pull()
    await expect.poll(() => network.requests.length).toBe(2 * asked)
    await expect(reader.sheet).toHaveCount(0)
  })

  test('a double tap opens the story and nothing else, and "Updated" counts on behind it', async ({ page, reader, network }) => {
    const { x, y } = (await reader.circles()).find((circle) => circle.y > 600 && circle.y < 740)
    const asked = network.requests.length
    await page.touchscreen.tap(x, y)
    await page.waitForTimeout(200)
    await page.touchscreen.tap(x, y)
    await reader.pass(30_000)
    await expect(page.getByText(/^Updated 3\ds ago$/)).toBeVisible()
    await expect(reader.sheet.getByRole('heading')).toBeInViewport()
    expect(network.requests).toHaveLength(asked)
  })

  test('the keyboard opens a story', async ({ reader }) => {
    await reader.bubble(FERRY).press('Enter')
    await expect(reader.sheet.getByRole('heading')).toHaveText(FERRY)
  })
})

test('the sheet has one row per publisher, each with its own headline, time, link and bookmark', async ({ page, reader, network }) => {
  const feeds = [...outlets(30), feed('desk', { publisher: 'outlet0' })]
  feeds.forEach(({ id }, index) => network.publish(id, { title: `${FERRY} ${id}`, age: (60 - index) * MINUTE }))
  await reader.install(feeds)
  await reader.openStory(reader.bubble('30 sources'))
  const rows = reader.sheet.getByRole('link')
  await expect(rows).toHaveCount(30)
  await reader.drag({ x: 195, y: 750 }, { y: -400 })
  await expect(rows.nth(9)).toBeInViewport()

  await expect(rows.last()).toHaveText(`outlet1 · today at 11:01${FERRY} outlet1`)
  await expect(rows.first()).toHaveText(`desk · today at 11:30${FERRY} desk`)
  await expect(reader.sheet).toContainText('First reported today at 11:00 · latest today at 11:30')
  await reader.sheet.getByRole('button', { name: 'Save article, outlet1', exact: true }).tap()
  await rows.last().tap()
  await expect.poll(() => network.requests.at(-1).url).toBe(`https://outlet1.example/${encodeURIComponent(`${FERRY} outlet1`)}`)

  await page.bringToFront()
  await reader.sheet.getByRole('button', { name: 'Save', exact: true }).tap()
  await expect(reader.sheet.getByRole('button', { name: 'Unsave article' })).toHaveCount(1)
  await reader.settle()
  await reader.sheet.getByRole('button', { name: 'Unsave', exact: true }).tap()
  await reader.closeStory()
  await reader.openTab('Saved')
  await expect(page.getByTestId('saved')).toContainText([`${FERRY} outlet1`])
})

test('a link to a story that has gone says so, and leads to the board', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  await reader.install([feed('courier')], '/story/gone')
  await expect(page.getByText('This story is no longer available.')).toBeInViewport()
  await page.getByRole('button', { name: 'Back to the board' }).tap()
  await expect(reader.bubble(FERRY)).toBeVisible()
})

test('a save that fails tells the reader', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  await reader.install([feed('courier')])
  await reader.openStory(reader.bubble(FERRY))
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full')
    }
  })
  const save = reader.sheet.getByRole('button', { name: 'Save', exact: true })
  await save.tap()
  await expect(page.getByText("Couldn't save.")).toBeInViewport()
  await expect(save).toBeVisible()
})

test('a borrowed summary says whose it is, and Save keeps it', async ({ page, reader, network }) => {
  network.publish('courier', { title: FERRY, age: 5 * MINUTE })
  network.publish('herald', { title: FERRY, summary: 'No boats sail until Friday.', age: MINUTE })
  await reader.install([feed('courier'), feed('herald')])
  await reader.openStory(reader.bubbles)
  await expect(reader.sheet).toContainText('No boats sail until Friday.Summary: herald')
  await reader.sheet.getByRole('button', { name: 'Save', exact: true }).tap()
  await reader.closeStory()
  await reader.openTab('Saved')
  await expect(page.getByTestId('saved')).toContainText(/courier.*No boats sail until Friday/)
})

for (const way of ['Close', 'Back']) {
  test(`after ${way} the sheet slides down, and the next story slides up again`, async ({ page, reader, network }) => {
    await reader.install(publishFullDay(network))
    await reader.openStory(reader.bubble(FERRY))
    await page.waitForURL('**/story/*')
    const surface = await reader.sheet.elementHandle()
    const top = () => surface.evaluate((element) => element.getBoundingClientRect().top)
    await (way === 'Back' ? page.goBack() : reader.closeStory())
    await expect.poll(top).toBeGreaterThanOrEqual(page.viewportSize().height)
    await expect(reader.sheet).toHaveCount(0)
    await reader.openStory(reader.bubble(FERRY))
    await expect.poll(top).toBeLessThan(200)
  })
}
