import { stored, values } from '@/src/storage/testing/format1.json'

import { feed } from './testing/feedFixtures'
import { createTestApp, stepTimeByHand } from './testing/testApp'

stepTimeByHand()

test('what release 1.0 stored opens offline with its saved articles, own feeds, switches, preferences and board', async () => {
  jest.setSystemTime(values.lastRefresh.rankedAt + 60_000)
  const catalogue = [feed('gazette', { region: 'europe', country: 'FR' }), feed('gazette-world'), feed('wire'), feed('herald')]
  const phone = await createTestApp(catalogue, {}, stored).start()
  phone.client.network = 'unreachable'
  expect(phone.state()).toMatchObject({ saved: values.saved, preferences: values.preferences, choices: values.sourceChoices })
  expect(phone.source('herald').enabled).toBe(false)

  await phone.app.preferences.set({ scope: 'global', category: 'All', liveOnly: false })
  await phone.refresh()
  await phone.start()
  const { stories, layout } = phone.state().board
  const near = ({ id, x, y }) => ({ id, x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) })
  expect(layout.circles).toMatchObject(values.layouts['global/All/all'].circles.map(near))
  expect(stories).toMatchObject([
    { sourceCount: 2, category: 'Business' },
    { sourceCount: 1, category: 'Science' }
  ])
})
