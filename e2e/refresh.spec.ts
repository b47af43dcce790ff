import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { feed, headline, HOUR, MINUTE, urlOf } from '@/src/store/testing/feedFixtures'

import { outlets, publishCatalogue } from './support/news'
import { expect, test } from './support/test'

const WORLD = outlets(30)
const FRANCE = Array.from({ length: 15 }, (_, index) => feed(`fr${index}`, { region: 'europe', country: 'FR' }))
const ALL = [...WORLD, ...FRANCE]

/** A first visit, then a return after `away` to find the `failing` feeds unreachable. */
async function returnTo({ page, reader, network }, failing, away = 6 * HOUR) {
  ALL.forEach(({ id }, index) => network.publish(id, headline(index)))
  await reader.install(ALL)
  await expect(reader.bubbles).toHaveCount(40)
  await expect(page.getByText(/^(Updated|Mis à jour) /)).toBeVisible()
  await reader.setForeground(false)
  for (const { id } of failing) delete network.answers[urlOf(id)]
  await reader.pass(away)
  await reader.setForeground(true)
}

async function expectWholeAndApart(upper, lower) {
  for (const text of [upper, lower]) expect(await text.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0)
  const { y, height } = await upper.boundingBox()
  expect(y + height).toBeLessThanOrEqual((await lower.boundingBox()).y)
}

for (const [locale, warning, age] of [
  ['en-FR', 'Only 20 of 45 sources answered', 'Updated 6h ago'],
  ['fr-FR', 'Réponses : 20 sur 45 sources', 'Mis à jour il y a 6 h']
]) {
  test.describe(locale, () => {
    test.use({ locale })

    test('while most hosts fail, the header gives their count and the age of the news, uncut', async ({ page, reader, network }) => {
      await returnTo({ page, reader, network }, ALL.slice(20))
      await expect(page.getByText(warning)).toBeVisible()
      for (let refresh = 0; refresh < 4; refresh++) await reader.timedRefresh()
      for (const width of [390, 320]) {
        await page.setViewportSize({ width, height: 844 })
        await expectWholeAndApart(page.getByText(warning), page.getByText(age))
      }
    })
  })
}

test('one country’s outage shows in its scope and on a pull, for as long as it lasts', async ({ page, reader, network }) => {
  await returnTo({ page, reader, network }, FRANCE)
  await expect(page.getByText(/^Updated \d+s ago$/)).toBeVisible()
  await reader.choose('Country')
  await expect(page.getByText('Updated 6h ago')).toBeVisible()
  await reader.pull()
  await expect(page.getByText('No source answered')).toHaveCount(2)

  FRANCE.forEach(({ id }, index) => network.publish(id, headline(100 + index)))
  await reader.timedRefresh()
  await expect(page.getByText('No source answered')).toHaveCount(0)
  await expect(page.getByText(/^Updated \d+s ago$/)).toBeVisible()
})

test('after two days offline, the header promises no stories over an empty board', async ({ page, reader, network }) => {
  await returnTo({ page, reader, network }, ALL, 49 * HOUR)
  await expect(page.getByText(/^You.re offline/)).toBeVisible()
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expect(page.getByText('Updated 2d ago')).toBeVisible()
  await expect(page.getByText(/showing stories/)).toHaveCount(0)
})

test('About lists every feed that is asked, a replaced one too, and names the marks', async ({ page, reader, network }) => {
  publishCatalogue(network)
  await reader.install()
  await expect(page.getByText(/^Updated /)).toBeVisible()
  const dead = CATALOGUE.find(({ url, country }) => country === 'FR' && network.requests.some((request) => request.url === url))
  for (let visit = 0; visit < 4; visit++) {
    await reader.setForeground(false)
    await reader.pass(24 * HOUR + MINUTE)
    publishCatalogue(network)
    network.answers[dead.url] = { status: 404 }
    network.requests.length = 0
    await reader.setForeground(true)
    await expect(page.getByText(/^Updated \d+s ago$/)).toBeVisible()
  }
  await reader.openTab('Settings')
  await page.getByRole('link', { name: 'About' }).tap()
  await expect(page.getByText(/^To mark bubbles as new or opened/)).toBeVisible()
  await expect(page.getByText('Replaced sources')).toBeAttached()

  const asked = network.requests.map(({ url }) => url)
  const listed = (await page.getByText(/^https:/).allTextContents()).map((url) => new URL(url).href)
  expect(asked).toContain(dead.url)
  expect(new Set(listed)).toEqual(new Set(asked))
})
