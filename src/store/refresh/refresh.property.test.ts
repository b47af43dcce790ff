import * as fc from 'fast-check'

import { feed, headline, MINUTE, rssOf, START, urlOf } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, until, wait } from '../testing/testApp'

stepTimeByHand()

const pressOf = (country, region) => [0, 1, 2].map((index) => feed(`${country.toLowerCase()}${index}`, { country, region }))
const CATALOGUE = [...[0, 1, 2, 3, 4].map((index) => feed(`world${index}`)), ...pressOf('FR', 'europe'), ...pressOf('JP', 'asia')]
const defaults = (home) => CATALOGUE.filter(({ country }) => [null, home.country].includes(country))
const anyFeed = fc.constantFrom(...CATALOGUE.map(({ id }) => id))

/** Each takes the app and the run's own record of what was published and is going on. */
const STEPS = {
  refresh: [fc.constant(null), ({ app }) => void app.refresh('cycle')],
  pull: [fc.constant(null), ({ app }) => void app.refresh('pull')],
  touch: [fc.boolean(), ({ app }, touching) => app.board.setTouching(touching)],
  sheet: [fc.constantFrom('story', null), ({ app }, id) => app.board.setOpenStory(id)],
  move: [fc.constantFrom('FR', 'JP'), ({ app }, country) => void app.preferences.setCountry(country)],
  switch: [fc.tuple(anyFeed, fc.boolean()), ({ app }, [id, on]) => void app.sources.setEnabled(id, on)],
  network: [fc.constantFrom(null, null, 'unreachable', 'hang', { status: 403 }), ({ client }, answer) => (client.network = answer)],
  publish: [fc.tuple(anyFeed, fc.nat(12)), (phone, [id, story], published) => publish(phone, published, id, story)],
  suspend: [
    fc.constantFrom(2000, 10 * MINUTE, 90 * MINUTE),
    (phone, away) => {
      phone.setForeground(false)
      jest.setSystemTime(Date.now() + away)
      phone.setForeground(true)
    }
  ],
  kill: [
    fc.nat(8),
    async (phone, lastWrites) => {
      phone.disk.changesLeft = lastWrites
      await wait(20)
      const app = phone.boot()
      phone.disk.changesLeft = Infinity
      await until(app.load())
      phone.setForeground(true)
    }
  ]
}

function publish(phone, published, id, story) {
  const items = (published[id] ??= new Map())
  if (!items.has(story)) items.set(story, { title: headline(story), publishedAt: Date.now() - MINUTE })
  phone.answer(id, rssOf(id, [...items.values()], 0))
}

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, [argument]]) => fc.tuple(fc.constant(name), argument, fc.constantFrom(0, 3, 40, 2000, 6010)))
)
const delays = fc.array(fc.constantFrom(0, 20, 2000, 7000), { minLength: CATALOGUE.length, maxLength: CATALOGUE.length })

function linksOnBoard(phone) {
  const { stories, rankedFrom } = phone.state().board
  return stories
    .flatMap(({ id }) => rankedFrom.ranker.articlesOf(rankedFrom.news.clusters.get(id)).map(({ article }) => article.link))
    .sort()
}

test('any interleaving of refresh, pull, hold, country change, switch, outage, suspension and kill ends as a quiet run does', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }), delays, async (steps, delayList) => {
    jest.setSystemTime(START)
    const published = {}
    const phone = await createTestApp(CATALOGUE, { defaults }).start()
    CATALOGUE.forEach(({ id }, index) => publish(phone, published, id, index % 4))
    phone.client.delayOf = (url) => delayList[CATALOGUE.findIndex(({ id }) => urlOf(id) === url)]
    phone.setForeground(true)
    for (const [name, argument, pause] of steps) {
      await STEPS[name][1](phone, argument, published)
      await wait(pause)
    }
    phone.client.network = null
    phone.app.board.setTouching(false)
    phone.app.board.setOpenStory(null)
    await wait(6 * MINUTE)

    const on = phone.state().sources.filter(({ enabled }) => enabled)
    const quiet = createTestApp(CATALOGUE, { defaults: () => CATALOGUE.filter(({ id }) => on.some((source) => source.id === id)) })
    const ended = { links: linksOnBoard(phone), problem: phone.state().problem, errors: on.filter(({ lastError }) => lastError) }
    await until(quiet.boot().load())
    quiet.client.answers = phone.client.answers
    await quiet.refresh()
    expect(ended).toEqual({ links: linksOnBoard(quiet), problem: null, errors: [] })
  })
  await fc.assert(property, { seed: 11, numRuns: 60 })
})
