import { DOUBLE_TAP_MS } from '@/src/navigation/doubleTap'
import { feed, MINUTE, urlOf } from '@/src/store/testing/feedFixtures'

import { version } from '../package.json'
import { COMET, FERRY, outlets, publishCatalogue } from './support/news'
import { expect, test } from './support/test'

test.describe('with one source', () => {
  test.beforeEach(async ({ reader, network }) => {
    network.publish('courier', FERRY)
    await reader.install([feed('courier')])
    await expect(reader.bubbles).toHaveCount(1)
  })

  test('each setting takes effect at once and survives a restart', async ({ page, reader, network }) => {
    await reader.openTab('Settings')
    await page.getByRole('button', { name: 'Home country' }).tap()
    await page.getByPlaceholder('Search').fill('jap')
    // Typing takes a reader time. Japan is where the last tap was, so a tap at once would be half of a double tap.
    await page.waitForTimeout(DOUBLE_TAP_MS)
    await reader.choose('Japan')
    await page.getByRole('button', { name: 'Region Asia' }).tap()
    await reader.choose('Oceania')
    await page.getByRole('switch', { name: 'Reduce motion' }).tap()
    await page.getByRole('button', { name: 'Refresh interval 5 minutes' }).tap()
    await reader.choose('2 minutes')
    await reader.pass(2 * MINUTE)
    await expect.poll(() => network.requests.length).toBe(2)

    await reader.restart()
    await reader.openTab('Settings')
    for (const name of ['Home country Japan', 'Region Oceania', 'Refresh interval 2 minutes']) {
      await expect(page.getByRole('button', { name })).toBeVisible()
    }
    await expect(page.getByRole('switch', { name: 'Reduce motion' })).toBeChecked()
  })

  test('a feed is added as people type it, reaches the board, and can be deleted', async ({ page, reader, network }) => {
    network.publish('blog', COMET)
    network.publish('bare')
    network.answers[urlOf('busy')] = { status: 429 }
    await reader.openSources()
    for (const [typed, message] of [
      ['http://blog.example/rss', 'must start with https://'],
      ['courier.example/rss', 'This feed is already listed'],
      [urlOf('nowhere'), 'Feed unreachable'],
      [urlOf('busy'), 'Feed unreachable (HTTP 429)'],
      [urlOf('bare'), 'Not a valid feed (it has no articles)']
    ]) {
      await reader.addFeed(typed)
      await expect(page.getByRole('alert')).toContainText(message)
      await expect(page.getByRole('textbox')).toHaveValue(typed)
      await page.waitForTimeout(DOUBLE_TAP_MS)
    }
    await reader.addFeed('  Blog.Example/rss ')
    await expect(page.getByRole('switch', { name: 'The blog' })).toContainText(/blog.example\/rss.*Europe · France.*OK/)
    await expect(page.getByRole('alert')).toHaveText(
      'The blog was added. Its stories show when they rank in the top 40 for France, Europe or Global.'
    )
    await reader.restart()
    await expect(reader.bubbles).toHaveCount(2)

    await reader.openSources()
    await page.getByRole('button', { name: 'Delete' }).tap()
    await expect(page.getByText(urlOf('blog'))).toBeVisible()
    await page.getByRole('button', { name: 'Delete', exact: true }).tap()
    await expect(page.getByRole('switch', { name: 'The blog' })).toHaveCount(0)
    await page.getByRole('button', { name: 'Back' }).tap()
    await reader.openTab('Board')
    await expect(reader.bubbles).toHaveCount(1)
  })

  test('the result of an add waits for a reader who left, and goes with its feed', async ({ page, reader, network }) => {
    let answer
    network.publish('blog', COMET)
    network.gate = new Promise((resolve) => (answer = resolve))
    await reader.openSources()
    await reader.addFeed(urlOf('blog'))
    await page.getByRole('button', { name: 'Back' }).tap()
    answer()
    await page.getByRole('link', { name: 'Sources 2 of 50 on' }).tap()
    await expect(page.getByRole('alert')).toContainText('The blog was added')

    await page.getByRole('button', { name: 'Delete' }).tap()
    await page.getByRole('button', { name: 'Delete', exact: true }).tap()
    await expect(page.getByRole('alert')).toHaveCount(0)
  })

  test('a region is found by one of its countries', async ({ page, reader }) => {
    await reader.openTab('Settings')
    await page.getByRole('button', { name: 'Region Europe' }).tap()
    await page.getByPlaceholder('Search').fill('Kenya')
    await expect(page.getByRole('radio').filter({ visible: true })).toContainText([/Africa\s*Kenya/])
    await reader.choose('Africa')
    await expect(page.getByRole('button', { name: 'Region Africa' })).toBeVisible()
  })

  test('the address of a built-in feed that is off is named, and can be switched on', async ({ page, reader }) => {
    await reader.openSources()
    const row = page.getByRole('switch', { name: 'courier' })
    await row.tap()
    await reader.addFeed(`feed:${urlOf('courier')}?utm_source=mail`)
    await expect(page.getByRole('alert')).toHaveText('This feed is already listed, but switched off: courier')
    await page.getByRole('button', { name: 'Switch on' }).tap()
    await expect(row).toBeChecked()
  })

  test('About gives the version, the sources in use and what leaves the device', async ({ page, reader }) => {
    await reader.openTab('Settings')
    await page.getByRole('link', { name: 'About' }).tap()
    for (const text of [`Version ${version}`, urlOf('courier'), 'and nothing else']) await expect(page.getByText(text)).toBeVisible()
  })
})

test('the 51st source is refused with the reason, on that screen alone', async ({ page, reader, network }) => {
  network.publish('outlet0', FERRY)
  await reader.install(outlets(51), '/sources')
  await expect(page.getByText('50 of 50 on')).toBeVisible()
  const last = page.getByRole('switch', { name: 'outlet50' })
  await expect(async () => {
    await page.getByTestId('source-list').hover()
    await page.mouse.wheel(0, 5000)
    await expect(last).toBeInViewport({ timeout: 500 })
  }).toPass()
  await last.tap()
  await expect(page.getByText('At most 50 sources can be on at once.')).toBeVisible()
  await expect(last).not.toBeChecked()
  await page.getByRole('button', { name: 'Back' }).tap()
  await expect(page.getByText('At most 50 sources can be on at once.')).toHaveCount(0, { timeout: 1500 })
})

test('Sources starts with the home country, by name, and is searched by name or country', async ({ page, reader, network }) => {
  publishCatalogue(network)
  await reader.install(undefined, '/sources')
  const rows = () =>
    page
      .getByTestId('source-list')
      .getByRole('switch')
      .evaluateAll((all) =>
        all.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map(({ innerText }) => innerText.split('\n'))
      )
  await expect
    .poll(async () => (await rows()).slice(0, 5).map(([, place]) => place))
    .toEqual(Array(5).fill(expect.stringContaining('France')))
  const names = (await rows()).slice(0, 5).map(([name]) => name)
  expect(names).toEqual([...names].sort((a, b) => a.localeCompare(b)))

  const search = page.getByPlaceholder('Search by name or country')
  await search.fill('japan')
  await expect.poll(async () => (await rows()).filter((row) => !/japan/i.test(row.join())).length).toBe(0)
  await search.fill('le monde')
  await expect.poll(async () => (await rows())[0][0]).toMatch(/^Le Monde/)
  await search.fill('New York Times')
  await expect(page.getByRole('switch', { name: 'NYT World' })).toBeChecked()
  await search.fill('zzzz')
  await expect(page.getByText('No source has that name, address or country.')).toBeVisible()
})
