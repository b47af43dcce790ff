import { HOUR } from '@/src/store/testing/feedFixtures'

import { holdAnswers, openFullBoard } from './support/board'
import { BRIDGE, COMET, FERRY, publishFullDay } from './support/news'
import { furthestMove } from './support/reader'
import { expect, test } from './support/test'

test.use({ contextOptions: { reducedMotion: 'reduce' } })
test.beforeEach(openFullBoard)

const marksOf = (reader) => async () => {
  const labels = (await reader.circles()).map(({ label }) => label.split(', '))
  return Object.fromEntries(labels.flatMap(([headline, , , mark]) => (mark ? [[headline, mark]] : [])))
}

async function returnTo(titles, { reader, network }) {
  await reader.setForeground(false)
  await reader.pass(2 * HOUR)
  publishFullDay(network, (outlet) => (outlet < 4 ? titles : []))
  await reader.setForeground(true)
  await reader.settle()
}

test('a first visit marks nothing, and later ones mark what came since the visit before', async ({ reader, network }) => {
  expect(await marksOf(reader)()).toEqual({})
  await returnTo([BRIDGE], { reader, network })
  await expect.poll(marksOf(reader)).toEqual({ [BRIDGE]: 'New' })
  await expect(reader.bubble(BRIDGE).getByText('New', { exact: true })).toBeInViewport()
  await returnTo([BRIDGE, COMET], { reader, network })
  await expect.poll(marksOf(reader)).toEqual({ [COMET]: 'New' })
})

test('opening a story marks it, and changes no place, size or headline', async ({ page, reader }) => {
  const headlines = () => page.getByTestId('headline').allTextContents()
  const [circles, before] = [await reader.circles(), await headlines()]
  await reader.openStory(reader.bubble(FERRY))
  await reader.closeStory()
  await reader.settle()
  expect(await marksOf(reader)()).toEqual({ [FERRY]: 'Opened' })
  expect([furthestMove(circles, await reader.circles()), await headlines()]).toEqual([0, before])
})

test('both marks survive a restart', async ({ reader, network }) => {
  await returnTo([BRIDGE, COMET], { reader, network })
  await expect.poll(marksOf(reader)).toEqual({ [BRIDGE]: 'New', [COMET]: 'New' })
  await reader.openStory(reader.bubble(COMET))
  await reader.closeStory()
  holdAnswers(network)
  await reader.restart()
  await expect.poll(marksOf(reader)).toEqual({ [BRIDGE]: 'New', [COMET]: 'Opened' })
})
