import { feed, MINUTE, rssOf } from '@/src/store/testing/feedFixtures'

import { installWithSaved } from './support/saved'
import { BRIDGE, FERRY, publishFullDay } from './support/news'
import { expect, test } from './support/test'

const BLOG = 'https://blog.example/rss'
const GAP_MS = 350

// Playwright's clock stamps an event when the page gets round to it. A phone stamps it when the finger comes down.
test.beforeEach(({ page }) =>
  page.context().addInitScript(() => {
    const stamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp')
    Object.defineProperty(PointerEvent.prototype, 'timeStamp', stamp)
  })
)

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Returns a way to send touches that are stamped `ms` from now. */
async function timedTouches(page) {
  const devtools = await page.context().newCDPSession(page)
  const start = Date.now()
  return (type, ms, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (start + ms) / 1000 })
}

/** The second tap is stamped 350 ms after the first, but comes once the first has had its whole effect, however slow the machine. */
async function doubleTapAt({ page, reader }, { x, y }) {
  const touch = await timedTouches(page)
  for (const ms of [0, GAP_MS]) {
    await touch('touchStart', ms, { x, y })
    await touch('touchEnd', ms + 50)
    await reader.settle()
  }
}

async function doubleTap(fixtures, locator) {
  await fixtures.reader.settle()
  await doubleTapAt(fixtures, await centreOf(locator))
}

const button = (page, name) => page.getByRole('button', { name, exact: true })
const articlesOpened = (page) => page.context().pages().length - 1
const switchesOff = (page) => page.getByRole('switch', { checked: false })

test.describe('on the board', () => {
  test.beforeEach(async ({ reader, network }) => {
    await reader.install(publishFullDay(network))
    await expect(reader.bubbles).toHaveCount(40)
    await reader.settle()
  })

  test('a bubble opens its story, which neither closes nor opens an article', async ({ page, reader }) => {
    for (const [top, bottom] of [
      [200, 360],
      [600, 740]
    ]) {
      await doubleTapAt(
        { page, reader },
        (await reader.circles()).find(({ y }) => y > top && y < bottom)
      )
      await expect(reader.sheet.getByRole('heading')).toBeInViewport()
      await reader.closeStory()
    }
    expect(articlesOpened(page)).toBe(0)
  })

  test('the sheet’s X opens no bubble', async ({ page, reader }) => {
    const short = (await reader.circles()).find(({ label }) => /\b[12] sources?\b/.test(label))
    await page.locator(`[id="${short.id}"]`).press('Enter')
    await reader.settle()
    const close = await centreOf(button(page, 'Close'))
    const isUnderClose = ({ x, y, radius }) => Math.hypot(close.x - x, close.y - y) < radius - 10
    await expect(async () => {
      await page.getByTestId('board').evaluate((board) => (board.scrollTop += 30))
      expect((await reader.circles()).some(isUnderClose)).toBe(true)
    }).toPass({ intervals: [50] })
    await doubleTapAt({ page, reader }, close)
    await expect(reader.sheet).toHaveCount(0)
  })

  test('a source’s row opens its article once, and Save saves', async ({ page, reader }) => {
    await reader.openStory(reader.bubble(FERRY))
    await doubleTap({ page, reader }, button(page, 'Save'))
    await expect(button(page, 'Unsave')).toBeVisible()
    await doubleTap({ page, reader }, reader.sheet.getByRole('link').first())
    expect(articlesOpened(page)).toBe(1)
  })

  test('a tap right after the swipe that closed the sheet opens its bubble', async ({ page, reader }) => {
    await reader.openStory(reader.bubble(FERRY))
    const { x, y } = (await reader.circles()).find((circle) => circle.y > 380 && circle.y < 600)
    const touch = await timedTouches(page)
    await touch('touchStart', 0, { x, y })
    for (let step = 1; step <= 6; step++) await touch('touchMove', 20 * step, { x, y: y + 40 * step })
    await touch('touchEnd', 130)
    await expect(reader.sheet).toHaveCount(0)
    await touch('touchStart', GAP_MS, { x, y })
    await touch('touchEnd', GAP_MS + 50)
    await expect(reader.sheet.getByRole('heading')).toBeInViewport()
  })

  test('Clear filters opens no bubble', async ({ page, reader }) => {
    await reader.choose('Health')
    await doubleTap({ page, reader }, button(page, 'Clear filters'))
    await expect(reader.bubbles).toHaveCount(40)
    await expect(reader.sheet).toHaveCount(0)
  })
})

test('in Saved, Cancel and Undo open no article', async ({ page, reader }) => {
  await installWithSaved(page, reader, 30)
  await reader.touch('touchStart', { x: 100, y: 250 })
  await expect(button(page, 'Cancel')).toBeVisible()
  await reader.touch('touchEnd')
  await doubleTap({ page, reader }, button(page, 'Cancel'))
  await expect(button(page, 'Cancel')).toHaveCount(0)
  await reader.swipeAway(page.getByTestId('saved').filter({ hasText: 'Story 0.' }))
  await doubleTap({ page, reader }, button(page, 'Undo'))
  await expect(page.getByText('Story 0.')).toBeVisible()
  expect(articlesOpened(page)).toBe(0)
})

test.describe('in Settings', () => {
  test.beforeEach(async ({ reader, network }) => {
    const feeds = Array.from({ length: 12 }, (_, index) => feed(`outlet${index}`))
    feeds.forEach(({ id }) => network.publish(id, { title: FERRY, age: MINUTE }))
    network.answers[BLOG] = rssOf('blog', [BRIDGE], network.now)
    await reader.install(feeds)
  })

  test('a source’s switch flips once', async ({ page, reader }) => {
    await reader.openSources()
    await doubleTap({ page, reader }, page.getByRole('switch', { name: 'outlet0' }))
    await expect(switchesOff(page)).toHaveCount(1)
  })

  test('Add adds once, and Delete flips no source', async ({ page, reader }) => {
    await reader.openSources()
    await page.getByRole('textbox', { name: 'Add feed URL' }).fill(BLOG)
    await doubleTap({ page, reader }, button(page, 'Add'))
    await expect(page.getByRole('alert')).toContainText('added')
    await page.getByRole('button', { name: /^Delete, / }).tap()
    await doubleTap({ page, reader }, button(page, 'Delete'))
    await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(0)
    await expect(switchesOff(page)).toHaveCount(0)
  })

  test('Region opens the picker and chooses nothing', async ({ page, reader }) => {
    await reader.openTab('Settings')
    await doubleTap({ page, reader }, page.getByRole('button', { name: /^Region/ }))
    await expect(page.getByRole('radio', { name: 'Europe', checked: true })).toBeVisible()
  })
})
