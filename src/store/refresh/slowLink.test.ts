import { feed, headline, HOUR, MINUTE, rssOf, START, urlOf } from '../testing/feedFixtures'
import { appWithFeeds, createTestApp, stepTimeByHand, until, wait } from '../testing/testApp'

stepTimeByHand()

const FEED_BYTES = 60_000
const IDS = Array.from({ length: 45 }, (_, index) => `f${index}`)

async function phoneAt(kilobitsPerSecond, sizeOf = () => FEED_BYTES, feeds = IDS.map((id) => feed(id))) {
  const phone = await createTestApp(feeds).start()
  const publishRound = (round) =>
    IDS.forEach((id, index) => phone.answer(id, rssOf(id, [headline(1000 * round + index)], Date.now()).padEnd(sizeOf(index))))
  publishRound(1)
  phone.client.bytesPerSecond = kilobitsPerSecond * 125
  const feedsRead = () => phone.state().sources.filter(({ lastFetchedAt }) => lastFetchedAt !== null).length
  /** A minute from a cold start, three hours after the last. Every feed has changed, and those in `answers` answer so. */
  async function visit(number, answers = {}) {
    jest.setSystemTime(START + number * 3 * HOUR)
    publishRound(number)
    for (const [id, answer] of Object.entries(answers)) phone.answer(id, answer)
    await phone.start()
    phone.setForeground(true)
    await wait(MINUTE)
    phone.setForeground(false)
    await wait()
  }
  return Object.assign(phone, { publishRound, feedsRead, visit })
}

test.each([
  [250, 'equal', () => FEED_BYTES],
  [100, 'equal', () => FEED_BYTES],
  [100, 'mixed', (index) => [10_000, 110_000, 60_000][index % 3]]
])('at %d kbit/s, 45 feeds of %s sizes are all read, for under twice their size', async (speed, _, sizeOf) => {
  const phone = await phoneAt(speed, sizeOf)
  const problems = new Set()
  phone.app.store.subscribe(() => problems.add(phone.status().problem))
  phone.setForeground(true)
  await wait(30_000)
  expect(phone.headlines()).not.toEqual([])
  await wait(14.5 * MINUTE)
  expect([phone.feedsRead(), phone.errors(), [...problems]]).toEqual([45, [], [null]])
  expect(phone.client.bytesSent).toBeLessThan(2 * 45 * FEED_BYTES)
})

test.each([250, 100])('at %d kbit/s behind a proxy that holds each answer back until it is whole, all are read too', async (speed) => {
  const phone = await phoneAt(speed)
  const { fetchFeed } = phone.client
  phone.client.fetchFeed = async (url, request) => {
    const onResponse = jest.fn()
    const text = await fetchFeed(url, { ...request, onResponse })
    request.onResponse(...onResponse.mock.lastCall)
    return text
  }
  phone.setForeground(true)
  await wait(30_500)
  expect(phone.headlines()).not.toEqual([])
  await wait(14.5 * MINUTE)
  expect([phone.feedsRead(), phone.errors(), phone.client.bytesSent < 2 * 45 * FEED_BYTES]).toEqual([45, [], true])
})

test('a refresh that outlasts the interval still reaches every feed, though all keep changing', async () => {
  const phone = await phoneAt(100)
  await phone.app.preferences.set({ refreshMinutes: 2 })
  phone.setForeground(true)
  for (let minute = 1; minute <= 8; minute++) {
    await wait(MINUTE)
    phone.publishRound(1 + minute)
  }
  const articles = [...phone.state().news.articles.values()]
  expect(IDS.filter((id) => articles.filter(({ sourceId }) => sourceId === id).length < 2)).toEqual([])
})

test('visits of a minute read the feeds in turn', async () => {
  const phone = await phoneAt(100)
  for (let visit = 1; visit <= 5; visit++) await phone.visit(visit)
  expect(phone.feedsRead()).toBe(45)
})

const allDown = (ids) => Object.fromEntries(ids.map((id) => [id, { status: 503 }]))

test('visits of a minute get back to feeds that once failed, though others stay dead', async () => {
  const phone = await phoneAt(Infinity)
  await phone.visit(1, allDown(IDS.slice(0, 20)))
  phone.client.bytesPerSecond = 100 * 125
  for (let visit = 2; visit <= 8; visit++) await phone.visit(visit, { f0: 'hang', f1: { status: 404 } })
  expect(phone.errors()).toEqual(['f0', 'f1'])
})

test.each([220, 250, 280])('at %d kbit/s, where a feed is quick alone, at most six downloads are wasted', async (speed) => {
  const phone = await phoneAt(speed)
  await phone.refresh()
  expect(phone.feedsRead()).toBe(45)
  expect(phone.client.downloads.length).toBeLessThanOrEqual(45 + 6)
})

test.each([
  ['', []],
  [', also after its feeds have failed', IDS.slice(40)]
])('the scope in use is read first%s', async (_, failedIds) => {
  const feeds = IDS.map((id, index) => feed(id, index < 40 ? {} : { region: 'europe', country: 'FR' }))
  const phone = await phoneAt(100, undefined, feeds)
  await phone.app.preferences.set({ scope: 'country' })
  await phone.visit(1, allDown(failedIds))
  await phone.visit(2)
  expect(phone.status()).toMatchObject({ answered: 5, total: 5 })
})

test('a feed too large for the link shows its error, is not asked over and over, and is not counted against', async () => {
  const phone = await phoneAt(100, (index) => (index === 0 ? 500_000 : 1000))
  phone.setForeground(true)
  await wait(4 * MINUTE)
  expect(phone.client.requests.filter((url) => url === urlOf('f0'))).toHaveLength(2)
  expect([phone.feedsRead(), phone.source('f0')]).toMatchObject([44, { lastError: { reason: 'unreachable' }, consecutiveFailures: 0 }])
})

test('on a fast link, 45 feeds take eight waves of requests, however slow their hosts are to start', async () => {
  const phone = await phoneAt(Infinity)
  phone.client.delayOf = () => 7000
  phone.setForeground(true)
  await wait(8 * 7000 + 500)
  expect(phone.feedsRead()).toBe(45)
})

test('a link that gets fast again is used at once', async () => {
  const phone = await phoneAt(100)
  phone.client.delayOf = () => 500
  phone.setForeground(true)
  await wait(20_000)
  phone.client.bytesPerSecond = Infinity
  await wait(7000)
  expect(phone.feedsRead()).toBe(45)
})

test('six feeds are fetched at once and never more, counting one that is being added', async () => {
  const phone = await appWithFeeds(20)
  const { fetchFeed } = phone.client
  let underWay = 0
  let most = 0
  phone.client.delayOf = () => 1000
  phone.client.fetchFeed = (...request) => {
    most = Math.max(most, ++underWay)
    return fetchFeed(...request).finally(() => underWay--)
  }
  phone.publish('own', headline(1))
  void phone.app.refresh('cycle')
  await wait(100)
  await until(phone.app.sources.add(urlOf('own')))
  expect([most, phone.titles().includes(headline(1))]).toEqual([6, true])
})
