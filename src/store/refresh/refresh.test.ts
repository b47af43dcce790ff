import * as fc from 'fast-check'

import { feed, headline, HOUR, MINUTE, rssOf, START, urlOf } from '../testing/feedFixtures'
import { appWithFeeds, createTestApp, stepTimeByHand, until, wait } from '../testing/testApp'

stepTimeByHand()

const FERRY = 'Ferry strike halts island crossings'
const COMET = 'Comet lights up southern skies'
const BRIDGE = 'Old bridge reopens after repairs'
const timesAsked = ({ client }, id) => client.requests.filter((url) => url === urlOf(id)).length

test('a story with five sources is bigger than a story with one', async () => {
  const ids = ['a', 'b', 'c', 'd', 'e']
  const phone = await createTestApp([...ids, 'lone'].map((id) => feed(id))).start()
  for (const id of ids) phone.publish(id, FERRY)
  phone.publish('lone', COMET)
  await phone.refresh()
  expect(phone.state().board.stories).toMatchObject([
    { headline: FERRY, radius: 110 },
    { headline: COMET, radius: expect.closeTo(28 + 82 * Math.sqrt(1.5 / 7.5)) }
  ])
})

describe('a failing feed', () => {
  test.each([
    [{ status: 500 }, { reason: 'http', status: 500 }],
    ['hang', { reason: 'unreachable' }],
    ['<html><body>Moved</body></html>', { reason: 'invalid' }]
  ])('answering %j keeps its items, records its error and harms no other', async (answer, lastError) => {
    const phone = await appWithFeeds(3)
    const { lastFetchedAt } = phone.source('f0')
    await wait(MINUTE)
    phone.answer('f0', answer)
    phone.publish('f1', BRIDGE)
    await phone.refresh()
    expect(phone.headlines()).toEqual(expect.arrayContaining([BRIDGE, headline(1000)]))
    expect(phone.source('f0')).toMatchObject({ lastStatus: 'error', lastError, lastFetchedAt })
    expect([phone.errors(), phone.status().problem]).toEqual([['f0'], null])
  })

  test('is skipped by a pull from its third failure on, and retried by the cycle', async () => {
    const phone = await appWithFeeds(2)
    phone.answer('f0', { status: 500 })
    for (let pull = 0; pull < 5; pull++) await phone.refresh('pull')
    expect(timesAsked(phone, 'f0')).toBe(3)
    phone.publish('f0', FERRY)
    await phone.refresh('cycle')
    await phone.refresh('pull')
    expect(timesAsked(phone, 'f0')).toBe(5)
  })

  test('is left alone until its Retry-After, also across a restart', async () => {
    const phone = await appWithFeeds(2)
    phone.answer('f0', { status: 429, retryAfterMs: 10 * MINUTE })
    await phone.refresh()
    phone.publish('f0', FERRY)
    await phone.start()
    await phone.refresh()
    expect(timesAsked(phone, 'f0')).toBe(1)
    await wait(10 * MINUTE)
    await phone.refresh()
    expect(phone.errors()).toEqual([])
  })
})

describe('results', () => {
  test('are shown every 6 s while a refresh lasts, and when it ends', async () => {
    const phone = await createTestApp([feed('a'), feed('b'), feed('c')]).start()
    phone.publish('a', FERRY)
    phone.publish('b', COMET)
    phone.answer('c', 'hang')
    phone.client.delayOf = (url) => (url === urlOf('b') ? 7000 : 0)
    void phone.app.refresh('cycle')
    await wait(5900)
    expect([phone.emptyReason(), phone.state().progress]).toEqual(['loading', { done: 1, total: 3 }])
    await wait(300)
    expect(phone.headlines()).toEqual([FERRY])
    await wait(4000)
    expect([phone.headlines().length, phone.state().progress]).toEqual([2, null])
  })

  test('that are shown together give the same board whichever feed answered first', async () => {
    const ids = ['a', 'b', 'c', 'd']
    async function boardAfter(delays) {
      jest.setSystemTime(START)
      const phone = await createTestApp([...ids, 'slow'].map((id) => feed(id))).start()
      ids.forEach((id, index) =>
        phone.publish(id, { title: FERRY, age: (9 - index) * MINUTE }, { title: headline(index), age: index * MINUTE })
      )
      phone.client.delayOf = (url) => delays[ids.map(urlOf).indexOf(url)] ?? 5500
      await phone.refresh()
      const { stories, layout } = phone.state().board
      return { stories, layout }
    }
    const expected = await boardAfter([0, 0, 0, 0])
    const delays = fc.array(fc.integer({ min: 0, max: 5000 }), { minLength: 4, maxLength: 4 })
    await fc.assert(
      fc.asyncProperty(delays, async (some) => expect(await boardAfter(some)).toEqual(expected)),
      { seed: 7, numRuns: 15 }
    )
  })
})

describe('a pull', () => {
  test('during a slow refresh asks again those that have answered, and waits for the others', async () => {
    const phone = await appWithFeeds(2)
    phone.client.delayOf = (url) => (url === urlOf('f1') ? 8000 : 0)
    void phone.app.refresh('cycle')
    await wait(1000)
    phone.publish('f0', BRIDGE)
    await phone.refresh('pull')
    expect([timesAsked(phone, 'f0'), timesAsked(phone, 'f1')]).toEqual([2, 1])
    expect(phone.headlines()).toContain(BRIDGE)
  })

  test('at any moment around the end of the first refresh loses none of it', async () => {
    for (let pullAt = 6990; pullAt < 7060; pullAt += 5) {
      const feeds = Array.from({ length: 20 }, (_, index) => feed(`f${index}`))
      const phone = await createTestApp(feeds).start()
      feeds.forEach(({ id }, index) => phone.publish(id, headline(index)))
      phone.client.delayOf = (url) => (url === urlOf('f0') ? 7000 : 0)
      void phone.app.refresh('cycle')
      await wait(pullAt)
      await phone.refresh('pull')
      expect(phone.headlines()).toHaveLength(20)
    }
  })
})

test('a source switched off in mid-refresh is not requested, and one already asked stays hidden', async () => {
  const phone = await appWithFeeds(8)
  phone.publishRound(2)
  phone.client.delayOf = () => 2000
  void phone.app.refresh('cycle')
  await wait(1000)
  for (const id of ['f0', 'f7']) await phone.app.sources.setEnabled(id, false)
  await wait(5000)
  expect(timesAsked(phone, 'f7')).toBe(0)
  expect(phone.headlines()).toHaveLength(12)
})

test('only links not seen before are hashed', async () => {
  const hash = jest.fn(async (link) => Buffer.from(link).toString('hex'))
  const phone = await createTestApp([feed('a')], { hash }).start()
  phone.publish('a', FERRY, { title: BRIDGE, age: 49 * HOUR })
  await phone.refresh()
  phone.publish('a', FERRY, COMET)
  await phone.refresh()
  expect(hash).toHaveBeenCalledTimes(2)
})

test('of a very long feed only the newest 1,000 items are hashed and held', async () => {
  const hash = jest.fn(async (link) => link)
  const phone = await createTestApp([feed('a')], { hash }).start()
  phone.publish('a', ...Array.from({ length: 3000 }, (_, index) => ({ title: headline(index), age: (3000 - index) * 1000 })))
  await phone.refresh()
  expect(hash).toHaveBeenCalledTimes(1000)
  expect(phone.titles()).toEqual(Array.from({ length: 1000 }, (_, index) => headline(2000 + index)))
})

describe('validators', () => {
  test('spare every download after a restart', async () => {
    const phone = await appWithFeeds(5)
    await phone.start()
    await phone.refresh()
    expect([phone.client.requests.length, phone.client.downloads, phone.headlines().length]).toEqual([5, [], 5])
  })

  test('are not kept for an answer whose links could not be hashed', async () => {
    const hash = jest.fn(async (link) => link)
    const phone = await appWithFeeds(3, { hash })
    phone.publish('f0', FERRY)
    hash.mockRejectedValueOnce(new Error('No digest'))
    phone.setForeground(true)
    await wait()
    expect(phone.headlines()).not.toContain(FERRY)
    await wait(5000)
    expect(phone.headlines()).toContain(FERRY)
  })

  test('are not kept for a feed that was cut short, so its other half comes', async () => {
    const phone = await createTestApp([feed('a')]).start()
    const whole = rssOf('a', [FERRY, COMET], START)
    const fetchFeed = phone.client.fetchFeed
    phone.answer('a', whole)
    phone.client.fetchFeed = (...request) => fetchFeed(...request).then((text) => text.slice(0, text.indexOf(COMET)))
    await phone.refresh()
    expect(phone.titles()).toEqual([FERRY])
    phone.client.fetchFeed = fetchFeed
    await phone.refresh()
    expect(phone.titles()).toEqual([COMET, FERRY])
  })

  test('are not trusted when stored articles have gone missing', async () => {
    const phone = await appWithFeeds(3)
    delete phone.disk.contents['bubble/1/articles/0']
    await phone.start()
    await phone.refresh()
    expect(phone.headlines()).toHaveLength(3)
  })
})

describe('undated items', () => {
  const publishUndated = (phone, title) => ['a', 'b'].forEach((id) => phone.publish(id, { title, publishedAt: null }))

  async function liveApp() {
    const phone = await createTestApp([feed('a'), feed('b')]).start()
    await phone.app.preferences.set({ liveOnly: true })
    return phone
  }

  test('are not Live on their feed’s first fetch, though later ones are', async () => {
    const phone = await liveApp()
    for (const title of [FERRY, COMET]) {
      publishUndated(phone, title)
      await phone.refresh()
      await wait(5 * MINUTE)
    }
    expect(phone.headlines()).toEqual([COMET])
  })

  test('are neither lost nor Live after a kill at any write', async () => {
    for (let writes = 0, interrupted = true; interrupted; writes++) {
      const phone = await liveApp()
      publishUndated(phone, FERRY)
      phone.disk.changesLeft = writes
      await phone.refresh()
      interrupted = phone.disk.changesLeft < 0
      await until(phone.boot().load())
      phone.disk.changesLeft = Infinity
      await phone.refresh()
      expect([phone.titles(), phone.headlines()]).toEqual([[FERRY, FERRY], []])
    }
  })
})

test('a week of refreshes keeps storage and memory flat', async () => {
  const ids = ['a', 'b', 'c']
  const phone = await createTestApp(ids.map((id) => feed(id))).start()
  const days = []
  for (let hour = 1; hour <= 7 * 24; hour++) {
    jest.setSystemTime(START + hour * HOUR)
    ids.forEach((id, index) =>
      phone.publish(id, ...[10_000 + hour, 20_000 + hour * 3 + index].map((number) => ({ title: headline(number), age: MINUTE })))
    )
    await phone.app.preferences.set({ liveOnly: hour === 5 })
    await phone.refresh()
    const { articles, clusters, expired } = phone.state().news
    if (hour % 24 === 0) days.push({ characters: phone.disk.size(), held: articles.size + clusters.size + expired.size })
  }
  expect(days[6].held / days[2].held).toBeCloseTo(1, 1)
  expect(days[6].characters / days[2].characters).toBeCloseTo(1, 1)
  expect(JSON.stringify(phone.disk.contents)).not.toContain('/live')
})

test('an item that its publisher labels as an advert gets no bubble', async () => {
  const phone = await createTestApp([feed('a')]).start()
  phone.publish('a', FERRY, 'Sponsored: The quietest vacuum cleaner yet')
  await phone.refresh()
  expect(phone.headlines()).toEqual([FERRY])
})
