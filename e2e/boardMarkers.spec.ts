import { HOUR } from '@/src/store/testing/feedFixtures'

import { lowestHeadline, openFullBoard, publishAsLead } from './support/board'
import { BRIDGE, publishFullDay } from './support/news'
import { expect, test } from './support/test'

test.use({ contextOptions: { reducedMotion: 'reduce' } })
test.beforeEach(openFullBoard)

test('a view opens with no marker', async ({ page, reader }) => {
  await expect(page.getByTestId('marker')).toHaveCount(0)
  await reader.choose('World')
  await reader.settle()
  await expect(page.getByTestId('marker')).toHaveCount(0)
})

test('a marker leads to a story that a refresh has brought into the top ten', async ({ page, reader, network }) => {
  const title = await lowestHeadline(reader)
  publishFullDay(network, (outlet) => (outlet > 4 ? [title] : []))
  await reader.timedRefresh()
  await reader.tap(page.getByRole('button', { name: 'New in top 10' }))
  await expect(reader.bubble(title)).toBeInViewport({ ratio: 0.99 })
  await expect(page.getByTestId('marker')).toHaveAccessibleName('Top story')
})

test.describe('the marker of a lead that is below the screen', () => {
  test.beforeEach(async ({ page, reader, network }) => {
    publishAsLead(network, await lowestHeadline(reader))
    await reader.timedRefresh()
    await expect(page.getByTestId('marker')).toHaveAccessibleName('Top story')
    await reader.settle()
  })

  test('scrolls to it, and opens no bubble under itself', async ({ page, reader }) => {
    await reader.tap(page.getByTestId('marker'))
    await expect(reader.bubbles.first()).toBeInViewport({ ratio: 0.99 })
    await expect(page.getByTestId('marker')).toHaveCount(0)
    await expect(reader.sheet).toHaveCount(0)
  })

  test('lets a scroll start on it', async ({ page, reader }) => {
    const { x, y, width, height } = await page.getByTestId('marker').boundingBox()
    await reader.drag({ x: x + width / 2, y: y + height / 2 }, { y: -200 })
    expect(Math.abs((await reader.scrollOffset()) - 200)).toBeLessThan(40)
  })

  test('stays while the tab bar cuts its headline', async ({ page, reader }) => {
    const board = page.getByTestId('board')
    const [{ y, height }, [lead]] = [await board.boundingBox(), await reader.circles()]
    const showCentreAboveTabBar = (by) => board.evaluate((element, top) => (element.scrollTop = top), lead.y - y - height + by)
    await showCentreAboveTabBar(10)
    await reader.settle()
    await expect(page.getByTestId('marker')).toHaveCount(1)
    await showCentreAboveTabBar(60)
    await expect(page.getByTestId('marker')).toHaveCount(0)
  })
})

test.describe('a pull', () => {
  test('leads to the story that it brought, and its notice is clear of the marker', async ({ page, reader, network }) => {
    publishFullDay(network, (outlet) => (outlet === 0 ? [{ title: BRIDGE, age: 2 * HOUR }] : []))
    await reader.pull()
    const [notice, marker] = [page.getByTestId('pull-notice'), page.getByRole('button', { name: '1 new' })]
    await expect(notice).toHaveText('1 new story')
    const { y, height } = await notice.boundingBox()
    expect((await marker.boundingBox()).y).toBeGreaterThan(y + height)
    await expect(reader.bubble(BRIDGE)).not.toBeInViewport()
    await reader.tap(marker)
    await expect(reader.bubble(BRIDGE)).toBeInViewport({ ratio: 0.99 })
  })

  test('says so when the phone is offline', async ({ page, reader, network }) => {
    network.offline = true
    await reader.pull()
    await expect(page.getByTestId('pull-notice')).toHaveText('You’re offline')
  })
})
