import { feed, urlOf } from '@/src/store/testing/feedFixtures'

import { COMET, FERRY, publishCatalogue } from './support/news'
import { expect, test } from './support/test'

const ENGLISH = { global: 'Global', search: 'Search', move: { typed: 'kenya', name: 'Kenya', country: 'KE', regionName: 'Africa' } }
const READERS = [
  {
    locale: 'fr-FR',
    country: 'FR',
    region: 'europe',
    names: ['Europe', 'France'],
    global: 'Mondial',
    search: 'Rechercher',
    move: { typed: 'bresil', name: 'Brésil', country: 'BR', regionName: 'Amérique latine' }
  },
  { ...ENGLISH, locale: 'pt-BR', country: 'BR', region: 'latin-america', names: ['Latin America', 'Brazil'] },
  { ...ENGLISH, locale: 'ja', country: 'JP', region: 'asia', names: ['Asia', 'Japan'] },
  { ...ENGLISH, locale: 'en-NG', country: 'NG', region: 'africa', names: ['Africa', 'Nigeria'] },
  { ...ENGLISH, locale: 'en-TV', country: null, region: 'oceania', names: ['Oceania', 'Tuvalu'] }
]

for (const { locale, country, region, names, global, search, move } of READERS) {
  test.describe(`a reader in ${names[1]}`, () => {
    test.use({ locale })

    test('goes through the three scopes and changes country', async ({ page, reader, network }) => {
      const feedOf = publishCatalogue(network)
      const shown = async (field) => [...new Set((await reader.circles()).map(({ label }) => feedOf(label)[field]))]
      await reader.install()
      await expect(page.getByRole('radio', { name: global })).toBeChecked()
      await expect.poll(() => reader.bubbles.count()).toBeGreaterThan(20)
      await reader.settle()
      expect(await shown('region')).toContain('global')

      const asked = network.requests.length
      await reader.choose(names[0])
      await expect.poll(() => shown('region')).toEqual([region])
      await reader.choose(names[1])
      if (country) await expect.poll(() => shown('country')).toEqual([country])
      else await expect(page.getByText(`We have no sources for ${names[1]} yet. Add a feed to fill this board.`)).toBeVisible()
      expect(network.requests).toHaveLength(asked)

      let answer
      network.gate = new Promise((resolve) => (answer = resolve))
      await reader.choose(names[1])
      await page.getByPlaceholder(search).fill(move.typed)
      await page.getByRole('radio', { name: move.name, exact: true }).tap()
      await expect.poll(() => network.requests.length).toBeGreaterThan(asked)
      await expect(page.getByTestId('skeleton').or(reader.bubbles).first()).toBeVisible()
      answer()
      await expect.poll(() => reader.bubbles.count()).toBeGreaterThanOrEqual(3)
      await expect.poll(() => shown('country')).toEqual([move.country])
      await expect(page.getByRole('radio', { name: move.regionName })).toBeVisible()
    })
  })
}

test('a country whose sources fail or are off says so, and offers its region or Sources', async ({ page, reader, network }) => {
  network.answers[urlOf('paris')] = { status: 503 }
  network.publish('rome', FERRY)
  await reader.install([feed('paris', { region: 'europe', country: 'FR' }), feed('rome', { region: 'europe', country: 'IT' })])
  await reader.choose('France')
  await expect(page.getByText('The sources for this view are not answering.')).toBeVisible()
  await page.getByRole('button', { name: 'Open Sources' }).tap()
  await page.getByRole('switch', { name: 'paris' }).tap()
  await page.getByRole('button', { name: 'Back' }).tap()
  await expect(page.getByText('All sources for France are switched off.')).toBeVisible()
  await page.getByRole('button', { name: 'Show Europe' }).tap()
  await expect(reader.bubble(FERRY)).toBeVisible()
})

test('pressing the chosen region opens its picker, and the country stays', async ({ page, reader, network }) => {
  network.publish('rome', FERRY)
  network.publish('lima', COMET)
  await reader.install([feed('rome', { region: 'europe' }), feed('lima', { region: 'latin-america' })])
  await reader.choose('Europe')
  await expect(reader.bubbles).toHaveAccessibleName(new RegExp(FERRY))
  await reader.choose('Europe')
  await reader.choose('Latin America')
  await expect(reader.bubbles).toHaveAccessibleName(new RegExp(COMET))
  await expect(page.getByRole('radio', { name: 'Country: France' })).toBeVisible()
})

test('a first run shows a skeleton, and with no network says so', async ({ page, reader, network }) => {
  let answer
  network.gate = new Promise((resolve) => (answer = resolve))
  await reader.install([feed('courier')])
  await expect(page.getByTestId('skeleton').getByRole('progressbar', { name: 'Loading stories' })).toBeVisible()
  answer()
  await expect(page.getByText("You're offline.")).toBeVisible()
  network.publish('courier', FERRY)
  await page.getByRole('button', { name: 'Try again' }).tap()
  await expect(reader.bubble(FERRY)).toBeVisible()
})

test('a country whose feeds have nothing recent says so, and offers its region', async ({ page, reader, network }) => {
  network.publish('paris')
  network.publish('rome', FERRY)
  await reader.install([feed('paris', { region: 'europe', country: 'FR' }), feed('rome', { region: 'europe', country: 'IT' })])
  await reader.choose('France')
  await expect(page.getByText('The sources for France have published nothing')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Show Europe' })).toBeVisible()
})

test('a scope’s badge and sheet keep the whole count in sight, with its own sources first', async ({ reader, network }) => {
  for (const id of ['world', 'wire']) network.publish(id, FERRY)
  network.publish('paris', { title: `${FERRY} in Brest`, age: 60_000 })
  await reader.install([feed('world'), feed('wire'), feed('paris', { region: 'europe', country: 'FR' })])
  await expect(reader.bubbles).toHaveCount(1)
  await reader.choose('France')
  await expect(reader.bubbles).toContainText('1 of 3 sources')
  await reader.openStory(reader.bubble(`${FERRY} in Brest`))
  await expect(reader.sheet.getByRole('link')).toContainText([/^paris/, /^w/, /^w/])
})

for (const [locale, width] of [
  ['fr-DO', 390],
  ['fr-DO', 320],
  ['en-DO', 360],
  ['en-GS', 360],
  ['fr-PG', 320]
]) {
  test.describe(`${locale} at ${width} pt`, () => {
    test.use({ locale, viewport: { width, height: 700 } })

    test('no name in the selector is cut, whichever is chosen', async ({ page, reader }) => {
      await reader.install([])
      const segments = page.getByRole('radiogroup').first().getByRole('radio')
      for (const index of [1, 2]) {
        await segments.nth(index).tap()
        const isCut = (segment) => {
          const range = document.createRange()
          range.selectNodeContents(segment.querySelector('[dir]'))
          const [text, box] = [range, segment].map((one) => one.getBoundingClientRect())
          return text.left < box.left || text.right > Math.min(box.right, innerWidth) || text.bottom > box.bottom + 1
        }
        for (const segment of await segments.all()) expect(await segment.evaluate(isCut)).toBe(false)
      }
    })
  })
}

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' })

  test('the sheet and the dialogs have no English labels', async ({ page, reader, network }) => {
    const english = page.locator('[aria-label*="sheet" i], [aria-label*="modal" i], [aria-label*="close" i]')
    network.publish('courier', FERRY)
    await reader.install([feed('courier')])
    await reader.openStory(reader.bubbles)
    await expect(english).toHaveCount(0)
    await page.goBack()
    await page.getByRole('tab').last().tap()
    await page.getByRole('button', { name: /5 minutes/ }).tap()
    await expect(page.getByRole('radio', { name: '15 minutes' })).toBeVisible()
    await expect(english).toHaveCount(0)
  })
})
