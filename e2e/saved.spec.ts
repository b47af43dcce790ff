import { feed } from '@/src/store/testing/feedFixtures'

import { FERRY } from './support/news'
import { installWithSaved } from './support/saved'
import { expect, test } from './support/test'

const titlesDownTheScreen = (page) =>
  page
    .getByText(/^Story \d+\.$/)
    .evaluateAll((titles) =>
      titles.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((title) => title.textContent)
    )

test('items read offline, filter by category and open their link', async ({ page, reader, network }) => {
  await installWithSaved(page, reader, 3)
  await reader.choose('Tech')
  await expect(page.getByTestId('saved')).toContainText(['Story 1.Courier · Saved 12 May 2026Boats sail again.'])
  await expect(page.getByTestId('saved')).toHaveCount(1)
  await page.getByText('Story 1.').tap()
  await expect.poll(() => network.requests.map(({ url }) => url)).toEqual(['https://courier.example/1'])
})

test('a long press offers Remove, and Undo puts the item back where it was', async ({ page, reader, network }) => {
  await installWithSaved(page, reader, 3)
  await reader.touch(
    'touchStart',
    await page
      .getByText('Story 1.')
      .boundingBox()
      .then(({ x, y }) => ({ x: x + 20, y: y + 10 }))
  )
  const remove = page.getByRole('button', { name: 'Remove' })
  await expect(remove).toBeVisible()
  await reader.touch('touchEnd')
  await remove.tap()
  await expect.poll(() => titlesDownTheScreen(page)).toEqual(['Story 0.', 'Story 2.'])
  await page.getByRole('button', { name: 'Undo' }).tap()
  await expect.poll(() => titlesDownTheScreen(page)).toEqual(['Story 0.', 'Story 1.', 'Story 2.'])
  const { y } = await page.getByText('Story 2.').boundingBox()
  await page.mouse.move(330, y)
  await page.mouse.down()
  await page.mouse.move(100, y, { steps: 10 })
  await page.mouse.up()
  await expect.poll(() => titlesDownTheScreen(page)).toEqual(['Story 0.', 'Story 1.'])
  await reader.settle()
  expect(network.requests).toEqual([])
})

test('a long press on the lowest item offers Remove in sight, and one Undo takes back two removals', async ({ page, reader }) => {
  await installWithSaved(page, reader, 30)
  await reader.touch('touchStart', { x: 100, y: 750 })
  const remove = page.getByRole('button', { name: 'Remove' })
  await expect(remove).toBeInViewport({ ratio: 1 })
  await reader.touch('touchEnd')
  await remove.tap()
  await reader.swipeAway(page.getByTestId('saved').filter({ hasText: 'Story 0.' }))
  await expect(page.getByText('2 removed from Saved')).toBeVisible()
  await page.getByRole('button', { name: 'Undo' }).tap()
  await expect
    .poll(async () => (await titlesDownTheScreen(page)).slice(0, 9))
    .toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8].map((index) => `Story ${index}.`))
})

test('of 5,000 items, only those near the screen are drawn', async ({ page, reader }) => {
  await installWithSaved(page, reader, 5000)
  await reader.drag({ x: 195, y: 700 }, { y: -400 })
  await expect(page.getByText('Story 0.')).not.toBeInViewport()
  await expect(async () => {
    await page.mouse.move(195, 400)
    await page.mouse.wheel(0, 1_000_000)
    await expect(page.getByText('Story 4999.')).toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(await page.getByTestId('saved').count()).toBeLessThan(60)
})

const waysToHideTheTop = {
  filter: (reader) => reader.choose('Tech'),
  'scroll offset': (reader) => reader.drag({ x: 195, y: 700 }, { y: -400 })
}
for (const [name, hide] of Object.entries(waysToHideTheTop)) {
  test(`a ${name} is kept between tabs, but does not hide a new save`, async ({ page, reader, network }) => {
    network.publish('courier', FERRY)
    await installWithSaved(page, reader, 30, [feed('courier')])
    await hide(reader)
    await reader.openTab('Settings')
    await reader.openTab('Saved')
    await expect(page.getByText('Story 0.')).not.toBeInViewport()
    await reader.openTab('Board')
    await reader.settle()
    await reader.save(FERRY)
    await reader.openTab('Saved')
    await expect(page.getByTestId('saved').filter({ hasText: FERRY })).toBeInViewport({ ratio: 1 })
  })
}

test('a chip that the screen’s edge cuts comes into sight when tapped, and a whole one stays put', async ({ page, reader }) => {
  await installWithSaved(page, reader, 3)
  const chip = (name) => page.getByRole('radio', { name }).filter({ visible: true })
  const tech = await chip('Tech').boundingBox()
  await reader.tap(chip('Tech'))
  await reader.settle()
  expect(await chip('Tech').boundingBox()).toEqual(tech)
  await expect(chip('Sports')).not.toBeInViewport({ ratio: 1 })
  await page.touchscreen.tap(385, tech.y + tech.height / 2)
  await expect(chip('Sports')).toBeChecked()
  await expect(chip('Sports')).toBeInViewport({ ratio: 1 })
})
