import { HOUR } from '@/src/store/testing/feedFixtures'

import { publishFullDay } from './support/news'
import { expect, test } from './support/test'

test.use({ contextOptions: { reducedMotion: 'reduce' } })

test('the Offline banner has the day, and goes within seconds of the network’s return', async ({ page, reader, network }) => {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  network.offline = true
  await reader.pass(20 * HOUR)
  const banner = page.getByText('Offline – showing stories from Tue 12 May, 12:00')
  await expect(banner).toBeVisible()
  network.offline = false
  await expect(banner).toHaveCount(0, { timeout: 12_000 })
})

test('a wrong clock is named, over a board that is right', async ({ page, reader, network }) => {
  const sources = publishFullDay(network)
  network.headers = { date: new Date(network.now).toUTCString() }
  network.now -= 72 * HOUR
  await reader.install(sources)
  await expect(page.getByText('Your phone’s clock is 3 days behind')).toBeVisible()
  await expect(reader.bubbles.first()).toContainText('8 sources · 20m')
})
