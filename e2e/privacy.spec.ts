import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'

import { publishCatalogue } from './support/news'
import { expect, test } from './support/test'

test('a whole visit asks only feed hosts and the app itself, with no cookies', async ({ page, context, site, reader, network }) => {
  const feedAddresses = CATALOGUE.map(({ url }) => new URL(url).href)
  await context.addCookies(feedAddresses.map((url) => ({ url, name: 'visitor', value: '1', sameSite: 'None', secure: true })))
  const asked = []
  context.on('request', (request) => asked.push(request.url()))
  publishCatalogue(network)

  await reader.install()
  await reader.openStory(reader.bubbles.first())
  await reader.sheet.getByRole('button', { name: 'Save', exact: true }).tap()
  await reader.closeStory()
  await reader.timedRefresh()
  await reader.openTab('Saved')
  await reader.openSources()
  await page.getByRole('button', { name: 'Back' }).tap()
  await page.getByRole('link', { name: 'About' }).tap()
  await reader.restart()
  await reader.settle()

  expect(asked.filter((url) => !url.startsWith(`${site}/`) && !feedAddresses.includes(url))).toEqual([])
  expect(network.requests.length).toBeGreaterThan(60)
  expect(network.requests.filter(({ headers }) => 'cookie' in headers)).toEqual([])
})
