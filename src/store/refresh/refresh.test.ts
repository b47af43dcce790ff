import * as fc from 'fast-check'

import { FeedRejection } from '@/src/feeds/http/client'

import { createTestApp, stepTimeByHand, wait } from '../testing/testApp'
import { feed, headline, HOUR, MINUTE, START, urlOf } from '../testing/feedFixtures'

stepTimeByHand()

const FERRY = 'Ferry strike halts island crossings'
const COMET = 'Comet lights up southern skies'
const BRIDGE = 'Old bridge reopens after repairs'

async function twoFeeds() {
  const phone = await createTestApp([feed('a'), feed('b')]).start()
  phone.publish('a', { title: FERRY, age: MINUTE })
  phone.publish('b', { title: COMET, age: MINUTE })
  await phone.refresh()
  phone.client.requests.length = 0
  return phone
}

function delayAnswers({ client }, delayOf) {
  const { fetchFeed } = client
  client.fetchFeed = async (url) => {
    const answer = fetchFeed(url)
    await new Promise((resume) => setTimeout(resume, delayOf(url)))
    return answer
  }
}

test('acceptance 2: a story with five sources is bigger than a story with one', async () => {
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

describe('acceptance 11: a failing feed', () => {
  test.each([
    [{ status: 500 }, { reason: 'http', status: 500 }],
    ['hang', { reason: 'unreachable' }],
    ['<html><body>Moved</body></html>', { reason: 'invalid' }]
  ])('answering %j keeps its items, records its error and harms no other', async (answer, lastError) => {
    const phone = await twoFeeds()
    await wait(MINUTE)
    phone.answer('a', answer)
    phone.publish('b', BRIDGE)
    await phone.refresh()
    expect(phone.headlines().sort()).toEqual([COMET, FERRY, BRIDGE])
    expect(phone.source('a')).toMatchObject({ lastStatus: 'error', lastError, lastFetchedAt: START })
    expect(phone.source('b')).toMatchObject({ lastStatus: 'ok', lastError: null })
    expect(phone.state().lastRefresh.offline).toBe(false)
  })

  test('is skipped by a pull from its third failure on, and retried by the cycle', async () => {
    const phone = await twoFeeds()
    phone.answer('a', { status: 500 })
    const asked = () => phone.client.requests.filter((url) => url === urlOf('a')).length
    for (let pull = 0; pull < 5; pull++) await phone.refresh('pull')
    expect(asked()).toBe(3)
    phone.publish('a', FERRY)
    await phone.refresh('cycle')
    await phone.refresh('pull')
    expect(asked()).toBe(5)
  })

  test('is left alone until its Retry-After, also across a restart', async () => {
    const phone = await twoFeeds()
    jest.spyOn(phone.client, 'fetchFeed').mockRejectedValueOnce(new FeedRejection({ reason: 'http', status: 429 }, START + 10 * MINUTE))
    await phone.refresh()
    await phone.start()
    await phone.refresh()
    expect(phone.client.requests).not.toContain(urlOf('a'))
    await wait(10 * MINUTE)
    await phone.refresh()
    expect(phone.source('a').lastStatus).toBe('ok')
  })
})

describe('offline', () => {
  test.each(['unreachable', '<html><body>Log in to the Wi-Fi</body></html>'])(
    'with every feed answering %j counts against none',
    async (answer) => {
      const phone = await twoFeeds()
      await wait(MINUTE)
      for (const id of ['a', 'b']) phone.answer(id, answer)
      await phone.refresh()
      expect(phone.state().lastRefresh).toMatchObject({ offline: true, updatedAt: START })
      expect(phone.source('a')).toMatchObject({ lastStatus: 'ok', consecutiveFailures: 0 })
      expect(phone.headlines()).toHaveLength(2)

      phone.answer('a', { status: 304 })
      await phone.refresh('pull')
      expect(phone.state().lastRefresh).toMatchObject({ offline: false, updatedAt: START + MINUTE })
    }
  )

  test('is not concluded from one dead source that was just switched on', async () => {
    const phone = await twoFeeds()
    await phone.app.sources.setEnabled('b', false)
    phone.answer('b', 'unreachable')
    await phone.app.sources.setEnabled('b', true)
    await wait()
    expect(phone.state().lastRefresh.offline).toBe(false)
    expect(phone.source('b').lastStatus).toBe('error')
  })

  test('is not assumed at the next start', async () => {
    const phone = await twoFeeds()
    phone.client.answers = {}
    await phone.refresh()
    expect((await phone.start()).state().lastRefresh.offline).toBe(false)
  })
})

describe('the first refresh', () => {
  test('shows what it has after 3 s, and later feeds in batches', async () => {
    const phone = await createTestApp([feed('a'), feed('b'), feed('c')]).start()
    phone.publish('a', FERRY)
    phone.publish('b', COMET)
    phone.answer('c', 'hang')
    delayAnswers(phone, (url) => (url === urlOf('b') ? 5000 : 0))
    void phone.app.refresh('cycle')
    await wait(2900)
    expect(phone.emptyReason()).toBe('loading')
    await wait(100)
    expect(phone.headlines()).toEqual([FERRY])
    await wait(3000)
    expect(phone.headlines()).toHaveLength(2)
    expect(phone.state().refreshing).toBe(true)
    await wait(4000)
    expect(phone.state().refreshing).toBe(false)
  })

  test('ends in the same board whichever feed answers first', async () => {
    const ids = ['a', 'b', 'c', 'd']
    async function boardAfter(delays) {
      jest.setSystemTime(START)
      const phone = await createTestApp([...ids, 'slow'].map((id) => feed(id))).start()
      ids.forEach((id, index) =>
        phone.publish(id, { title: FERRY, age: (9 - index) * MINUTE }, { title: headline(index), age: index * MINUTE })
      )
      phone.answer('slow', 'hang')
      delayAnswers(phone, (url) => delays[ids.map(urlOf).indexOf(url)] ?? 0)
      await phone.refresh()
      const { stories, layout } = phone.state().board
      return { stories: stories.map(({ id, headline, articleIds, score }) => ({ id, headline, articleIds, score })), layout }
    }
    const expected = await boardAfter([0, 0, 0, 0])
    const delays = fc.array(fc.integer({ min: 0, max: 9000 }), { minLength: 4, maxLength: 4 })
    await fc.assert(
      fc.asyncProperty(delays, async (some) => expect(await boardAfter(some)).toEqual(expected)),
      { seed: 7, numRuns: 15 }
    )
  })

  test('does not make undated articles Live, though later ones are', async () => {
    const phone = await createTestApp([feed('a'), feed('b')]).start()
    await phone.app.preferences.set({ liveOnly: true })
    for (const title of [FERRY, COMET]) {
      for (const id of ['a', 'b']) phone.publish(id, { title, publishedAt: null })
      await phone.refresh()
      await wait(5 * MINUTE)
    }
    expect(phone.headlines()).toEqual([COMET])
  })
})

test('a later refresh lands all at once', async () => {
  const phone = await twoFeeds()
  phone.publish('a', BRIDGE)
  phone.answer('b', 'hang')
  void phone.app.refresh('cycle')
  await wait(9000)
  expect(phone.headlines()).not.toContain(BRIDGE)
  await wait(1000)
  expect(phone.headlines()).toContain(BRIDGE)
})

test('overlapping refreshes ask each feed once', async () => {
  const phone = await twoFeeds()
  phone.publish('a', BRIDGE)
  delayAnswers(phone, () => 2000)
  void phone.app.refresh('cycle')
  await wait(1000)
  await phone.refresh('pull')
  expect(phone.client.requests).toHaveLength(2)
  expect(phone.headlines()).toHaveLength(3)
  expect(phone.state().refreshing).toBe(false)
})

test('a source switched off in mid-fetch leaves the board and stays away', async () => {
  const phone = await twoFeeds()
  phone.publish('a', BRIDGE)
  delayAnswers(phone, () => 2000)
  void phone.app.refresh('cycle')
  await wait(1000)
  await phone.app.sources.setEnabled('a', false)
  await wait()
  expect(phone.headlines()).toEqual([COMET])
  await wait(2000)
  expect(phone.headlines()).toEqual([COMET])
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

describe('time', () => {
  test('a return after three days shows only what is new, biggest first', async () => {
    const phone = await twoFeeds()
    jest.setSystemTime(START + 72 * HOUR)
    await phone.start()
    expect(phone.headlines()).toEqual([])
    expect(phone.emptyReason()).toBe('loading')
    phone.publish('a', BRIDGE)
    await phone.refresh()
    expect(phone.headlines()).toEqual([BRIDGE])
    expect(phone.state().news.articles.size).toBe(1)
  })

  test('a clock that is set back inflates no score', async () => {
    const phone = await twoFeeds()
    jest.setSystemTime(START - 5 * HOUR)
    await phone.start()
    await phone.refresh()
    expect(phone.state().board.stories.map(({ score }) => score <= 1.5)).toEqual([true, true])
  })

  test('a clock that was wrongly ahead loses nothing to "not modified"', async () => {
    const phone = await twoFeeds()
    const fresh = { ...phone.client.answers }
    for (const id of ['a', 'b']) phone.answer(id, { status: 304 })
    phone.client.forget = (url) => (phone.client.answers[url] = fresh[url])
    jest.setSystemTime(START + 100 * HOUR)
    await phone.refresh()
    expect(phone.headlines()).toEqual([])
    jest.setSystemTime(START + MINUTE)
    await phone.refresh()
    expect(phone.headlines()).toHaveLength(2)
  })

  test('a week of refreshes keeps storage and memory flat', async () => {
    const ids = ['a', 'b', 'c']
    const phone = await createTestApp(ids.map((id) => feed(id))).start()
    const days = []
    for (let hour = 1; hour <= 7 * 24; hour++) {
      ids.forEach((id, index) =>
        phone.publish(id, ...[10_000 + hour, 20_000 + hour * 3 + index].map((number) => ({ title: headline(number), age: MINUTE })))
      )
      await phone.app.preferences.set({ liveOnly: hour === 5 })
      await phone.refresh()
      await wait(HOUR)
      const { articles, clusters, expiredIds } = phone.state().news
      if (hour % 24 === 0) days.push({ characters: phone.disk.size(), held: articles.size + clusters.size + expiredIds.size })
    }
    expect(days[6].held).toBe(days[2].held)
    expect(days[6].characters / days[2].characters).toBeCloseTo(1, 1)
    expect(JSON.stringify(phone.disk.contents)).not.toContain('/live')
  })
})
