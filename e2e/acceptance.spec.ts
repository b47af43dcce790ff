import { feed, HOUR, MINUTE, urlOf } from '@/src/store/testing/feedFixtures'

import { BRIDGE, COMET, CUP, FERRY, outlets, publishCatalogue, publishFullDay } from './support/news'
import { furthestMove } from './support/reader'
import { expect, test } from './support/test'

const NOTHING_SAVED = 'Tap Save on any story to keep it here.'

test('1. First run online', async ({ page, reader, network }) => {
  publishCatalogue(network)
  await reader.install()
  await expect(reader.bubbles.first()).toBeVisible({ timeout: 15_000 })
  await reader.settle()
  expect(await reader.bubbles.count()).toBeLessThanOrEqual(40)
  await expect(page.getByText(/^Updated \d+s ago$/)).toBeVisible()
  await reader.openTab('Saved')
  await expect(page.getByText(NOTHING_SAVED)).toBeVisible()
})

test('2. Bubble size by coverage', async ({ page, reader, network }) => {
  const feeds = outlets(6)
  for (const { id } of feeds) network.publish(id)
  await reader.install(feeds)
  await expect(page.getByText('Your sources have published nothing')).toBeVisible()
  feeds.forEach(({ id }, index) => network.publish(id, index < 5 ? FERRY : COMET))
  await reader.pull()
  await expect(reader.bubbles).toHaveCount(2)
  const [five, one] = await reader.circles()
  expect([five.label, one.label]).toEqual([`${FERRY}, 5 sources, World`, `${COMET}, 1 source, World`])
  expect(five.radius).toBeGreaterThan(one.radius)
})

test('3. No reshuffle on tap', async ({ page, reader, network }) => {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  await reader.settle()
  await reader.openStory(reader.bubble(FERRY))
  const atTap = await reader.circles()

  publishFullDay(network, () => [BRIDGE])
  await reader.timedRefresh()
  expect(furthestMove(atTap, await reader.circles())).toBe(0)

  // Every frame up to the sheet's last, since the held refresh follows at once.
  const framesUnderSheet = page.evaluate(async () => {
    const seen = new Set()
    while (document.querySelector('[data-testid=story]')) {
      seen.add(JSON.stringify([...document.querySelectorAll('[data-testid=bubble]')].map((bubble) => bubble.getBoundingClientRect())))
      await new Promise(requestAnimationFrame)
    }
    return seen.size
  })
  await reader.closeStory()
  expect(await framesUnderSheet).toBe(1)
  await expect(reader.bubble(BRIDGE)).toHaveCount(1)
})

test('4. Country scope', async ({ reader, network }) => {
  network.publish('paris', FERRY, BRIDGE)
  network.publish('rome', FERRY, CUP)
  network.publish('world', COMET)
  await reader.install([
    feed('paris', { region: 'europe', country: 'FR' }),
    feed('rome', { region: 'europe', country: 'IT' }),
    feed('world')
  ])
  await expect(reader.bubbles).toHaveCount(4)
  await reader.choose('Country: France')
  await expect(reader.bubbles).toHaveCount(2)
  expect((await reader.circles()).map(({ label }) => label)).toEqual([`${FERRY}, 1 of 2 sources, World`, `${BRIDGE}, 1 source, World`])
})

test('5. Category filter', async ({ page, reader, network }) => {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  await reader.choose('Sports')
  await expect(reader.bubbles).toHaveCount(1)
  await expect(reader.bubbles).toHaveAccessibleName(`${CUP}, 1 source, Sports`)
  await reader.choose('Health')
  await expect(page.getByText('No stories match these filters')).toBeVisible()
  await reader.restart()
  await expect(page.getByRole('radio', { name: 'Health', checked: true })).toBeInViewport()
  await page.getByRole('button', { name: 'Clear filters' }).tap()
  await expect(page.getByRole('radio', { name: 'All', checked: true })).toBeInViewport()
  await expect(reader.bubbles).toHaveCount(40)
})

test('6. Live filter', async ({ page, reader, network }) => {
  const feeds = outlets(5)
  feeds.forEach(({ id }, index) =>
    network.publish(id, { title: FERRY, age: 3 * HOUR }, ...(index < 2 ? [{ title: COMET, age: 30 * MINUTE }] : []))
  )
  await reader.install(feeds)
  await expect(reader.bubbles).toHaveCount(2)
  await page.getByRole('switch', { name: 'Live' }).tap()
  await expect(reader.bubbles).toHaveCount(1)
  await expect(reader.bubble(COMET)).toBeVisible()
  await reader.pass(31 * MINUTE)
  await expect(page.getByText('No breaking stories in the last hour.')).toBeVisible()
})

test('7. Save and view', async ({ page, reader, network }) => {
  network.publish('courier', FERRY, COMET)
  await reader.install([feed('courier')])
  await reader.save(FERRY)
  await reader.save(COMET)
  for (const reopen of [() => {}, reader.restart]) {
    await reopen()
    await reader.openTab('Saved')
    await expect(page.getByTestId('saved')).toContainText([COMET, FERRY])
  }
})

test('8. Remove with undo', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  await reader.install([feed('courier')])
  await reader.save(FERRY)
  await reader.openTab('Saved')
  const row = page.getByTestId('saved')
  const undo = page.getByRole('button', { name: 'Undo' })
  await reader.swipeAway(row)
  await expect(row).toHaveCount(0)
  await undo.tap()
  await expect(row).toContainText(FERRY)

  await reader.swipeAway(row)
  await expect(undo).toBeVisible()
  await reader.pass(5000)
  await expect(undo).toHaveCount(0, { timeout: 2000 })
  await expect(page.getByText(NOTHING_SAVED)).toBeVisible()
})

test('9. Offline', async ({ page, reader, network }) => {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  network.offline = true
  await reader.pass(20 * MINUTE)
  await reader.restart()
  await expect(page.getByText('Offline – showing stories from 12:00')).toBeVisible()
  await expect(reader.bubbles).toHaveCount(40)
})

test('10. Bad feed URL', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  network.answers[urlOf('shop')] = '<!doctype html><html><body>Welcome</body></html>'
  await reader.install([feed('courier')])
  await reader.openSources()
  await reader.addFeed(urlOf('shop'))
  await expect(page.getByRole('alert')).toHaveText('Not a valid feed')
  await expect(page.getByTestId('source-list').getByRole('switch')).toHaveCount(1)
})

test('11. Failing feed isolation', async ({ page, reader, network }) => {
  network.publish('courier', FERRY)
  network.publish('herald', COMET)
  await reader.install([feed('courier'), feed('herald')])
  await expect(reader.bubbles).toHaveCount(2)
  network.answers[urlOf('courier')] = { status: 500 }
  network.publish('herald', BRIDGE)
  await reader.pull()
  await expect(reader.bubbles).toHaveCount(3)
  await reader.openSources()
  await expect(page.getByRole('switch', { name: 'courier' })).toContainText('Feed unreachable (HTTP 500) · last success today at 12:00')
  await expect(page.getByRole('switch', { name: 'herald' })).toContainText('OK')
})

test('12. Retention', async ({ page, reader, network }) => {
  network.publish('courier', { title: FERRY, age: 47 * HOUR }, { title: COMET, age: 47 * HOUR }, BRIDGE)
  await reader.install([feed('courier')])
  await reader.save(FERRY)
  await reader.pass(2 * HOUR)
  await expect(reader.bubbles).toHaveCount(1)
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(COMET)
  await reader.openTab('Saved')
  await expect(page.getByTestId('saved')).toContainText([FERRY])
})
