import { feed, HOUR, MINUTE } from '@/src/store/testing/feedFixtures'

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

  test('"Updated" counts on behind the sheet', async ({ page, reader }) => {
    await reader.openStory(reader.bubble(FERRY))
    await reader.pass(30_000)
    await expect(page.getByText(/^Updated 3\ds ago$/)).toBeVisible()
  })

  test('a story opened by a link is marked Opened, and Back closes the next one', async ({ page, reader }) => {
    const [, linked] = await reader.circles()
    await page.goto(new URL(`/story/${linked.id}`, page.url()).href)
    await reader.closeStory()
    await expect(page.locator(`[id="${linked.id}"]`)).toHaveAccessibleName(/Opened$/)
    await reader.openStory(reader.bubble(FERRY))
    await expect(page).toHaveURL(/\/story\//)
    await page.goBack()
    await expect(reader.sheet).toHaveCount(0)
    await expect(reader.bubbles).toHaveCount(40)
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
  await expect(reader.sheet).toContainText('Summary from heraldNo boats sail until Friday.')
  await reader.sheet.getByRole('button', { name: 'Save', exact: true }).tap()
  await reader.closeStory()
  await reader.openTab('Saved')
  await expect(page.getByTestId('saved')).toContainText(/courier.*Summary from heraldNo boats sail until Friday/)
})

test('a story saved in Global is saved in Country too, whose headline is another article’s', async ({ page, reader, network }) => {
  network.publish('desk', { title: FERRY, age: 9 * MINUTE })
  network.publish('local', { title: `${FERRY} in Brest`, age: MINUTE })
  await reader.install([feed('desk'), feed('local', { region: 'europe', country: 'FR' })])
  await reader.openStory(reader.bubbles)
  await expect(reader.sheet.getByRole('heading')).toHaveText(FERRY)
  await reader.sheet.getByRole('button', { name: 'Save', exact: true }).tap()
  await reader.closeStory()
  await reader.choose('Country')
  await reader.openStory(reader.bubble('in Brest'))
  await reader.sheet.getByRole('button', { name: 'Unsave', exact: true }).tap()
  await reader.closeStory()
  await reader.openTab('Saved')
  await expect(page.getByText('Tap Save on any story to keep it here.')).toBeVisible()
})

test('a story saved yesterday offers Save for today’s report', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  network.publish('herald')
  await reader.install([feed('courier'), feed('herald')])
  await reader.save(FERRY)
  await reader.pass(20 * HOUR)
  await reader.settle()
  network.publish('herald', `${FERRY} again`)
  await reader.timedRefresh()
  await reader.save(`${FERRY} again`)
  await expect(reader.bubbles).toHaveCount(1)
  await reader.openTab('Saved')
  await expect(page.getByTestId('saved')).toContainText(['herald', 'courier'])
})

test('earlier coverage is listed apart, under the article’s whole title', async ({ reader, network }) => {
  network.publish('courier', { title: `Watch: ${FERRY}`, age: MINUTE })
  network.publish('herald', { title: FERRY, age: 20 * HOUR })
  await reader.install([feed('courier'), feed('herald')])
  await reader.openStory(reader.bubbles)
  await expect(reader.sheet.getByRole('heading')).toHaveText(`Watch: ${FERRY}`)
  await expect(reader.sheet).toContainText(/1 source.*courier · today.*Earlier coverage.*herald · yesterday/)
})

test.describe('a long story', () => {
  const swipeDown = async (reader) => reader.drag({ x: 195, y: (await reader.sheet.boundingBox()).y + 200 }, { y: 350 })
  const open = (reader) => reader.openStory(reader.bubble(FERRY))

  test.beforeEach(async ({ reader, network }) => {
    const feeds = outlets(30)
    feeds.forEach(({ id }) => network.publish(id, FERRY))
    await reader.install(feeds)
    await expect(reader.bubble('30 sources')).toBeVisible()
  })

  test('scrolled and closed with Back, does not keep a swipe from closing the next', async ({ page, reader }) => {
    for (let round = 0; round < 4; round++) {
      await open(reader)
      await expect(reader.sheet.getByRole('link')).toHaveCount(30)
      await reader.drag({ x: 195, y: 750 }, { y: -400 })
      await expect(reader.sheet.getByRole('heading')).not.toBeInViewport()
      await page.goBack()
      await expect(reader.sheet).toHaveCount(0)
      await open(reader)
      await swipeDown(reader)
      await expect(reader.sheet).toHaveCount(0)
      await expect(page).not.toHaveURL(/story/)
    }
  })

  test('dragged all the way down is closed', async ({ page, reader }) => {
    await open(reader)
    await page.mouse.move(195, (await reader.sheet.boundingBox()).y + 10)
    await page.mouse.down()
    await page.mouse.move(195, 1000, { steps: 20 })
    await page.mouse.up()
    await expect(reader.sheet).toHaveCount(0)
    await reader.settle()
    await open(reader)
  })

  test('closed while it still slides up leaves no step for Back, and Forward opens it again', async ({ page, reader }) => {
    await reader.tap(reader.bubble(FERRY))
    await page.getByRole('button', { name: 'Close' }).dispatchEvent('click')
    await expect(reader.sheet).toHaveCount(0)
    await expect(page).not.toHaveURL(/story/)
    await page.goForward()
    await expect(reader.sheet.getByRole('heading')).toBeInViewport()
  })

  test('closed in a low window, takes no touches once the window has grown, and opens again', async ({ page, reader }) => {
    await page.setViewportSize({ width: 390, height: 600 })
    await open(reader)
    await reader.closeStory()
    await page.setViewportSize({ width: 390, height: 844 })
    await reader.openTab('Saved')
    await reader.openTab('Board')
    await open(reader)
    await page.goBack()
    await expect(reader.sheet).toHaveCount(0)
  })

  test('opens and closes at once where the system asks for reduced motion', async ({ page, reader }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await reader.restart()
    for (const close of [() => page.goBack(), () => reader.closeStory(), () => swipeDown(reader)]) {
      await open(reader)
      await expect(reader.sheet.getByRole('link')).toHaveCount(30)
      await close()
      await expect(reader.sheet).toHaveCount(0)
    }
  })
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
