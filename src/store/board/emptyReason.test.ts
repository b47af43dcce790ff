import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'
import { feed, headline, rssOf, START } from '../testing/feedFixtures'

stepTimeByHand()

const FEEDS = [
  feed('world'),
  feed('sport', { defaultCategory: 'Sports' }),
  feed('paris', { region: 'europe', country: 'FR' }),
  feed('rome', { region: 'europe', country: 'IT' })
]
const ROME = rssOf('rome', [headline(2)], START)
const everyFeed = (answer) => Object.fromEntries(FEEDS.map(({ id }) => [id, answer]))

async function phoneWith({ view = {}, answers = {}, off = [] }) {
  const phone = await createTestApp(FEEDS).start()
  phone.publish('world', headline(1))
  phone.publish('rome', headline(2))
  for (const [id, answer] of Object.entries(answers)) phone.answer(id, answer)
  for (const id of off) await phone.app.sources.setEnabled(id, false)
  await phone.app.preferences.set(view)
  await phone.refresh()
  await wait()
  return phone
}

test.each([
  ['noMatch', { view: { category: 'Sports' } }],
  ['nothingRecent', { view: { scope: 'country' } }],
  ['noBreaking', { view: { liveOnly: true } }],
  ['noSources', { view: { scope: 'country', country: 'AD' } }],
  ['sourcesOff', { view: { scope: 'country' }, off: ['paris'] }],
  ['sourcesOff', { off: FEEDS.map(({ id }) => id) }],
  ['sourcesFailing', { view: { scope: 'country' }, answers: { paris: 'hang' } }],
  ['sourcesFailing', { view: { category: 'Sports' }, answers: { sport: { status: 503 } } }],
  ['sourcesFailing', { answers: everyFeed({ status: 500 }) }],
  ['offline', { answers: everyFeed('unreachable') }],
  ['offline', { view: { category: 'Sports' }, answers: everyFeed('unreachable') }],
  ['nothingRecent', { answers: everyFeed(rssOf('empty', [], 0)) }],
  ['noMatch', { view: { scope: 'country', country: 'IT', category: 'Tech' }, answers: { ...everyFeed({ status: 500 }), rome: ROME } }],
  ['fewAnswered', { view: { category: 'Sports' }, answers: { world: { status: 500 }, paris: { status: 500 } } }]
])('%s: %j', async (reason, situation) => {
  const phone = await phoneWith(situation)
  expect(phone.headlines()).toEqual([])
  expect(phone.emptyReason()).toBe(reason)
})

test('Clear filters leaves the scope as it is', async () => {
  const phone = await phoneWith({ view: { scope: 'country', country: 'IT', category: 'Sports', liveOnly: true } })
  await phone.app.preferences.clearFilters()
  expect(phone.state().preferences).toMatchObject({ scope: 'country', category: 'All', liveOnly: false })
  expect(phone.headlines()).toEqual([headline(2)])
})
