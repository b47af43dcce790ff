import { openWithoutPauses } from '@/src/storage/testing/samples'

import { feed, headline, HOUR } from './testing/feedFixtures'
import firstRelease from './testing/release-1.0.json'
import secondRelease from './testing/release-1.1.json'
import { createTestApp, stepTimeByHand } from './testing/testApp'

stepTimeByHand()

const CATALOGUE = [feed('gazette', { region: 'europe', country: 'FR' }), feed('wire'), feed('herald'), feed('broken')]

const idsOf = (items) => items.map(({ id }) => id).sort()

// Each file was written by that release's own code, after two visits 50 hours apart. Never edit one.
describe.each([
  ['1.0', firstRelease],
  ['1.1', secondRelease]
])('what release %s stored', (_, { at, answers, stored, state, articles, circles }) => {
  async function upgrade() {
    jest.setSystemTime(at)
    const phone = await createTestApp(CATALOGUE, {}, stored).start()
    phone.client.answers = { ...answers }
    return phone
  }

  test('opens offline with its preferences, own feeds, switches, saved articles, statuses, news and board', async () => {
    const phone = await upgrade()
    phone.client.network = 'unreachable'
    await phone.refresh()
    await phone.start()
    expect(phone.state()).toMatchObject({ ...state, notice: null })
    expect([...phone.state().news.articles.values()]).toMatchObject(articles)
    expect([phone.source('herald').enabled, phone.status().updatedAt]).toEqual([false, expect.closeTo(at, -4)])
    expect(idsOf(phone.state().board.stories)).toEqual(idsOf(circles['global/All/all']))
  })

  test('keeps the places of each view', async () => {
    const views = await openWithoutPauses((await upgrade()).disk).views.read()
    const near = ({ id, x, y }) => expect.objectContaining({ id, x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) })
    for (const key of Object.keys(circles)) expect(views[key].layout.circles).toEqual(expect.arrayContaining(circles[key].map(near)))
  })

  test('takes in new articles, and neither repeats its own nor revives those that it expired', async () => {
    const phone = await upgrade()
    jest.setSystemTime(at + 3 * HOUR)
    // Another ETag makes each feed list its old items again.
    phone.client.answers = Object.fromEntries(Object.entries(answers).map(([url, body]) => [url, body.status ? body : `${body}\n`]))
    phone.publish('broken', headline(1))
    await phone.refresh()
    await phone.start()
    expect(phone.titles()).toEqual([headline(1), ...articles.map(({ title }) => title)].sort())
    expect(phone.state()).toMatchObject({ saved: state.saved, choices: state.choices, preferences: state.preferences })
  })
})
