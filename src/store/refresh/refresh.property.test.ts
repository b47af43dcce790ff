import * as fc from 'fast-check'

import { feed, headline, HOUR, MINUTE, rssOf, START, urlOf } from '../testing/feedFixtures'
import { createTestApp, stepTimeByHand, until, wait } from '../testing/testApp'

stepTimeByHand()

const pressOf = (country, region) => [0, 1, 2].map((index) => feed(`${country.toLowerCase()}${index}`, { country, region }))
const CATALOGUE = [...[0, 1, 2, 3, 4].map((index) => feed(`world${index}`)), ...pressOf('FR', 'europe'), ...pressOf('JP', 'asia')]
const defaults = (home) => CATALOGUE.filter(({ country }) => [null, home.country].includes(country))
const URLS = CATALOGUE.map(({ url }) => url)
const FEED_BYTES = 30_000
const anyFeed = fc.constantFrom(...CATALOGUE.map(({ id }) => id))

async function restart(phone) {
  const app = phone.boot()
  phone.disk.changesLeft = Infinity
  await until(app.load())
  phone.setForeground(true)
}

/** A visit on which every other host times out. If they are six or more, that counts against none of them. */
async function visitWithOneHost(phone, workingId, hosts) {
  const hanging = () => phone.state().sources.filter(({ id, enabled }) => enabled && id !== workingId)
  const failureCounts = () => hanging().map(({ consecutiveFailures }) => consecutiveFailures)
  phone.setForeground(false)
  await wait(10 * MINUTE)
  const before = failureCounts()
  hosts.hanging = URLS.filter((url) => url !== urlOf(workingId))
  phone.setForeground(true)
  await wait(2 * MINUTE)
  if (hanging().length >= 6) expect(Math.max(...failureCounts())).toBeLessThanOrEqual(Math.max(...before))
}

/** Each takes the app, its argument, and what the hosts have published and are doing wrong. */
const STEPS = {
  refresh: [fc.constant(null), ({ app }) => void app.refresh('cycle')],
  pull: [fc.constant(null), ({ app }) => void app.refresh('pull')],
  touch: [fc.boolean(), ({ app }, touching) => app.board.setTouching(touching)],
  sheet: [fc.constantFrom('story', null), ({ app }, id) => app.board.setOpenStory(id)],
  move: [fc.constantFrom('FR', 'JP'), ({ app }, country) => void app.preferences.setCountry(country)],
  switch: [fc.tuple(anyFeed, fc.boolean()), ({ app }, [id, on]) => void app.sources.setEnabled(id, on)],
  network: [fc.constantFrom(null, null, 'unreachable', 'hang', { status: 403 }), ({ client }, answer) => (client.network = answer)],
  publish: [fc.tuple(anyFeed, fc.nat(12)), (phone, [id, story], hosts) => publish(phone, hosts, id, story)],
  link: [fc.constantFrom(Infinity, 31_250, 12_500), ({ client }, speed) => (client.bytesPerSecond = speed)],
  falseOffline: [fc.constant(null), ({ app }) => app.schedule.setConnected(false)],
  hang: [fc.subarray(URLS), (_, urls, hosts) => (hosts.hanging = urls)],
  badVisit: [anyFeed, visitWithOneHost],
  cutShort: [anyFeed, (_, id, hosts) => hosts.cutShort.add(urlOf(id))],
  oddClock: [
    fc.tuple(anyFeed, fc.constantFrom(-72 * HOUR, -3 * HOUR, 0, 72 * HOUR), fc.constantFrom(0, HOUR, 72 * HOUR)),
    (_, [id, error, age], hosts) => (hosts.oddClock = { url: urlOf(id), error, age })
  ],
  failedReads: [
    fc.constantFrom('the list of keys', 'articles', 'statuses', 'refresh', 'sources', 'preferences'),
    async (phone, table) => {
      await wait(20)
      phone.disk.failsToRead = (key = '/the list of keys/') => key.includes(`/${table}/`)
      await restart(phone)
      await wait(20)
      phone.disk.failsToRead = () => false
    }
  ],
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
      await restart(phone)
    }
  ]
}

function publish(phone, { published }, id, story) {
  const items = (published[id] ??= new Map())
  if (!items.has(story)) items.set(story, { title: headline(story), publishedAt: Date.now() - MINUTE })
  phone.answer(id, rssOf(id, [...items.values()], 0).padEnd(FEED_BYTES))
}

/** Makes the stand-in do what `hosts` says, and notes each answer, and each request for a feed that the reader switched off. */
function connectHosts(phone, hosts, delayList) {
  const { client } = phone
  const { fetchFeed } = client
  client.delayOf = (url) => (hosts.hanging.includes(url) ? HOUR : delayList[URLS.indexOf(url)])
  client.hostTime = (url) => {
    const { error, age } = url === hosts.oddClock?.url ? hosts.oddClock : { error: 0, age: 0 }
    return { earliest: Date.now() + error, latest: Date.now() + error + age }
  }
  client.fetchFeed = async (url, request) => {
    const { id } = CATALOGUE[URLS.indexOf(url)]
    const isStoredAsOff = storedRows(phone, 'sources')[0]?.[1].switches[id] === false
    if (isStoredAsOff && phone.state().choices.switches[id] !== true) hosts.askedWhileOff.push(id)
    const text = await fetchFeed(url, request).catch((error) => {
      if (error.why.reason === 'not-modified') hosts.answeredAt[id] = Date.now()
      throw error
    })
    if (!request.signal.aborted) hosts.answeredAt[id] = Date.now()
    return hosts.cutShort.delete(url) ? text.slice(0, text.lastIndexOf('<item>')) : text
  }
}

const storedRows = ({ disk }, table) =>
  Object.entries(disk.contents).flatMap(([key, text]) => (key.includes(`/${table}/`) ? JSON.parse(text) : []))

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, [argument]]) => fc.tuple(fc.constant(name), argument, fc.constantFrom(0, 3, 40, 2000, 6010, 21_000)))
)
const delays = fc.array(fc.constantFrom(0, 20, 2000, 7000), { minLength: CATALOGUE.length, maxLength: CATALOGUE.length })

function linksOnBoard(phone) {
  const { stories, rankedFrom } = phone.state().board
  return stories
    .flatMap(({ id }) => rankedFrom.ranker.articlesOf(rankedFrom.news.clusters.get(id)).map(({ article }) => article.link))
    .sort()
}

function expectUpdatedToBeTrue(phone, { answeredAt }) {
  const { updatedAt, total } = phone.status()
  const answeredSince = phone.state().sources.filter(({ id, enabled }) => enabled && answeredAt[id] >= updatedAt)
  if (updatedAt !== null) expect(answeredSince.length).toBeGreaterThan(total / 2)
}

test('any interleaving of the reader’s actions and of faults of the hosts, link and disk loses nothing, and ends as a quiet run does', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }), delays, async (steps, delayList) => {
    jest.setSystemTime(START)
    const hosts = { published: {}, hanging: [], cutShort: new Set(), oddClock: null, askedWhileOff: [], answeredAt: {} }
    const phone = await createTestApp(CATALOGUE, { defaults }).start()
    CATALOGUE.forEach(({ id }, index) => publish(phone, hosts, id, index % 4))
    connectHosts(phone, hosts, delayList)
    phone.setForeground(true)
    let storedIds = []
    for (const [name, argument, pause] of steps) {
      await STEPS[name][1](phone, argument, hosts)
      await wait(pause)
      const before = storedIds
      storedIds = storedRows(phone, 'articles').map(([id]) => id)
      expect([storedIds, phone.state().clockOffset, hosts.askedWhileOff]).toEqual([expect.arrayContaining(before), 0, []])
      expectUpdatedToBeTrue(phone, hosts)
    }
    phone.client.network = null
    hosts.hanging = []
    hosts.cutShort.clear()
    phone.app.board.setTouching(false)
    phone.app.board.setOpenStory(null)
    await wait(9 * MINUTE)

    const on = phone.state().sources.filter(({ enabled }) => enabled)
    const quiet = createTestApp(CATALOGUE, { defaults: () => CATALOGUE.filter(({ id }) => on.some((source) => source.id === id)) })
    const ended = { links: linksOnBoard(phone), problem: phone.status().problem, errors: on.filter(({ lastError }) => lastError) }
    await until(quiet.boot().load())
    quiet.client.answers = phone.client.answers
    await quiet.refresh()
    expect(ended).toEqual({ links: linksOnBoard(quiet), problem: null, errors: [] })
  })
  await fc.assert(property, { seed: 11, numRuns: Number(process.env.RUNS ?? 60) })
})
