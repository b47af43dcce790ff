import { headline, MINUTE } from '@/src/store/testing/feedFixtures'

import { openFullBoard } from './support/board'
import { BRIDGE, CUP, FERRY, publishFullDay } from './support/news'
import { furthestMove } from './support/reader'
import { expect, test } from './support/test'

async function moveOverTwoSeconds(page, reader) {
  const before = await reader.circles()
  await page.waitForTimeout(2000)
  return furthestMove(before, await reader.circles())
}

async function toggleReduceMotion(page, reader) {
  await reader.openTab('Settings')
  await page.getByRole('switch', { name: 'Reduce motion' }).tap()
  await reader.openTab('Board')
}

test.describe('with drift', () => {
  test.beforeEach(openFullBoard)

  test('bubbles move slowly, and hold still under a finger', async ({ page, reader }) => {
    expect(await moveOverTwoSeconds(page, reader)).toBeGreaterThan(0.5)
    await reader.touch('touchStart', { x: 195, y: 300 })
    await page.waitForTimeout(200)
    expect(await moveOverTwoSeconds(page, reader)).toBe(0)
    await reader.touch('touchCancel')
    await reader.settle()
    expect(await moveOverTwoSeconds(page, reader)).toBeGreaterThan(0.5)
  })

  test('it stops behind another tab and in the background', async ({ page, reader }) => {
    const transforms = () => reader.bubbles.evaluateAll((all) => all.map(({ style }) => style.transform))
    await reader.openTab('Saved')
    await reader.settle()
    const hidden = await transforms()
    await reader.settle()
    expect(await transforms()).toEqual(hidden)

    await reader.openTab('Board')
    await reader.setForeground(false)
    await reader.settle()
    expect(await moveOverTwoSeconds(page, reader)).toBe(0)
  })

  test('a tab round trip, a filter round trip and a restart each restore the drift and the scroll offset', async ({
    page,
    reader,
    network
  }) => {
    const packed = await reader.circles()
    await page.waitForTimeout(3000)
    await toggleReduceMotion(page, reader)
    const drifted = await reader.circles()
    expect(furthestMove(packed, drifted)).toBeGreaterThan(1)

    await reader.drag({ x: 195, y: 600 }, { y: -300 })
    await reader.settle()
    const scrolled = await reader.circles()
    expect(await reader.scrollOffset()).toBeGreaterThan(200)
    await reader.openTab('Saved')
    await reader.openTab('Board')
    expect(furthestMove(scrolled, await reader.circles())).toBeLessThan(1)

    await reader.choose('Sports')
    await expect(reader.bubbles).toHaveCount(1)
    await expect(reader.bubble(CUP)).toBeInViewport()
    await reader.choose('All')
    await expect(reader.bubbles).toHaveCount(40)
    expect(furthestMove(scrolled, await reader.circles())).toBeLessThan(1)

    network.gate = new Promise(() => {})
    await reader.setForeground(false)
    await reader.restart()
    await expect(reader.bubbles).toHaveCount(40)
    expect(furthestMove(scrolled, await reader.circles())).toBeLessThan(1)
  })
})

test.describe("with the system's reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } })
  test.beforeEach(openFullBoard)

  test('the board stands still until the reader says otherwise', async ({ page, reader }) => {
    expect(await moveOverTwoSeconds(page, reader)).toBe(0)
    await toggleReduceMotion(page, reader)
    expect(await moveOverTwoSeconds(page, reader)).toBeGreaterThan(0.5)
  })

  test('a refresh grows a bubble in place, by degrees', async ({ page, reader, network }) => {
    const before = (await reader.circles()).find(({ label }) => label.startsWith(headline(5)))
    publishFullDay(network, (outlet) => (outlet === 7 ? [{ title: headline(5), age: 65 * MINUTE }] : []))
    const widths = page.evaluate(async (id) => {
      const seen = new Set()
      new ResizeObserver(([{ contentRect }]) => seen.add(contentRect.width)).observe(document.getElementById(id))
      await new Promise((resolve) => addEventListener('counted', resolve))
      return seen.size
    }, before.id)
    await reader.pull()
    await expect(reader.bubble(headline(5))).toHaveAccessibleName(/4 sources/)
    await reader.settle()
    await page.evaluate(() => dispatchEvent(new Event('counted')))
    expect(await widths).toBeGreaterThan(3)
    const after = (await reader.circles()).find(({ id }) => id === before.id)
    expect(after.radius).toBeGreaterThan(before.radius + 5)
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(15)
  })

  test('the scroll offset survives a story and a refresh', async ({ page, reader, network }) => {
    await reader.drag({ x: 195, y: 700 }, { y: -400 })
    await reader.settle()
    const offset = await reader.scrollOffset()
    const inSight = (await reader.circles()).find(({ y }) => y > 300 && y < 600)
    await reader.openStory(page.locator(`[id="${inSight.id}"]`))
    publishFullDay(network, (outlet) => (outlet === 0 ? [BRIDGE] : []))
    await reader.timedRefresh()
    await reader.closeStory()
    await expect(reader.bubble(BRIDGE)).toHaveCount(1)
    await reader.settle()
    expect(await reader.scrollOffset()).toBe(offset)
  })

  test('a scrolled view that shrinks to a few stories shows them, and can be pulled', async ({ page, reader, network }) => {
    publishFullDay(network, (outlet) =>
      outlet < 2 ? Array.from({ length: 20 }, (_, index) => ({ title: headline(500 + index), age: 58 * MINUTE })) : []
    )
    await reader.pull()
    await page.getByRole('switch', { name: 'Live' }).tap()
    await expect(reader.bubbles).toHaveCount(21)
    await page.getByText("That's all 21 stories").scrollIntoViewIfNeeded()
    await reader.settle()
    await reader.pass(3 * MINUTE)
    await expect(reader.bubbles).toHaveCount(1)
    await expect(reader.bubbles).toBeInViewport({ ratio: 0.9 })
    await reader.pull()
    await expect(page.getByText('Nothing new')).toBeVisible()
  })

  test('the column ends, and screen readers get it in order of importance', async ({ page, reader }) => {
    const circles = await reader.circles()
    expect(circles[0].label).toBe(`${FERRY}, 8 sources, World`)
    const radii = circles.map(({ radius }) => Math.round(radius))
    expect(radii).toEqual([...radii].sort((a, b) => b - a))
    await page.getByText("That's all 40 stories").scrollIntoViewIfNeeded()
    await expect(reader.bubbles).toHaveCount(40)
  })

  test('a change of width lays the board out afresh', async ({ page, reader }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await expect.poll(async () => Math.max(...(await reader.circles()).map(({ x, radius }) => x + radius))).toBeLessThan(320.5)
  })
})
