import { NEVER_FETCHED } from '@/src/feeds/http/status'
import { createFaultyStore } from './testing/faultyStore'
import { openWithoutPauses as open, articles, CHOICES, newsOf, PREFERENCES, savedArticle, savedList, viewOf } from './testing/samples'

const SAVED = savedList(60)
const DURABLE = { preferences: PREFERENCES, sourceChoices: CHOICES, saved: SAVED }
const NEWS = newsOf(articles(0, 150), ['expired-1'])
// The oldest expire, one story is merged into another, and new articles arrive.
const merge = (article) => (article.clusterId === articles(70, 71)[0].id ? { ...article, clusterId: articles(120, 121)[0].id } : article)
const NEXT_NEWS = newsOf(articles(31, 190).map(merge), ['expired-2'])
const STATUS = { ...NEVER_FETCHED, lastStatus: 'ok', validators: { 'If-None-Match': 'one' } }

const cacheWith = (news) => ({
  news,
  statuses: { gazette: { ...STATUS, lastFetchedAt: news.articles.size } },
  views: { all: viewOf([{ id: 'a', x: news.articles.size, y: 2, radius: 30 }]) },
  lastRefresh: { clockOffset: news.articles.size, rankedAt: 1, articleCount: news.articles.size }
})

const refresh = (storage, news) => Promise.all(Object.entries(cacheWith(news)).map(([name, value]) => storage[name].write(value)))
const save = (storage) => storage.saved.update((list) => [savedArticle(999), ...list])

async function expectToRead(storage, parts) {
  for (const [name, value] of Object.entries(parts)) expect(await storage[name].read()).toEqual(value)
}

function expectConsistent({ articles, clusters }) {
  const listed = [...clusters.values()].flatMap((cluster) => cluster.articles.map(({ id }) => `${id} in ${cluster.id}`))
  expect(listed.sort()).toEqual([...articles.values()].map(({ id, clusterId }) => `${id} in ${clusterId}`).sort())
}

/** The app starts, has all that the reader kept, and a refresh and a save work again. */
async function expectRecovery(store) {
  const storage = open(store)
  await expectToRead(storage, DURABLE)
  const [news] = await Promise.all(Object.keys(cacheWith(NEWS)).map((name) => storage[name].read()))
  expectConsistent(news)
  await refresh(storage, NEXT_NEWS)
  await save(storage)

  const restarted = open(store)
  await expectToRead(restarted, { ...DURABLE, ...cacheWith(NEXT_NEWS), saved: [savedArticle(999), ...SAVED] })
  return news
}

let full
beforeAll(async () => {
  const store = createFaultyStore()
  const storage = open(store)
  for (const [name, value] of Object.entries(DURABLE)) await storage[name].update(() => value)
  await refresh(storage, NEWS)
  full = store.contents
})

/** Runs `attempt` with no change allowed, then one, and so on, until it has changes to spare. */
async function atEveryPoint(attempt, check) {
  for (let point = 0; ; point++) {
    const store = createFaultyStore(full)
    store.changesLeft = point
    const outcome = await attempt(open(store)).then(
      () => 'done',
      () => 'refused'
    )
    const interrupted = store.changesLeft < 0
    store.changesLeft = Infinity
    await check(store, outcome)
    if (!interrupted) return point
  }
}

describe('an interruption', () => {
  test('at every point of a refresh leaves consistent news, with every article in its old or its new story', async () => {
    const points = await atEveryPoint(
      (storage) => refresh(storage, NEXT_NEWS),
      async (store) => {
        const { articles } = await expectRecovery(store)
        for (const article of articles.values())
          expect([NEWS, NEXT_NEWS].map((news) => news.articles.get(article.id))).toContainEqual(article)
        expect([...NEWS.articles.keys()].filter((id) => NEXT_NEWS.articles.has(id) && !articles.has(id))).toEqual([])
      }
    )
    expect(points).toBeGreaterThan(8)
  })

  test.each([
    ['a save', 'saved', [savedArticle(999), ...SAVED]],
    ['a removal', 'saved', SAVED.toSpliced(30, 1)],
    ['the removal of a whole page', 'saved', SAVED.slice(10)],
    ['a change of preferences', 'preferences', { ...PREFERENCES, liveOnly: false }],
    ['the removal of a custom feed', 'sourceChoices', { custom: [], switches: {} }]
  ])('at every point of %s stores it exactly when it reports success', async (_, name, value) => {
    const points = await atEveryPoint(
      (storage) => storage[name].update(() => value),
      (store, outcome) => expectToRead(open(store), outcome === 'done' ? { ...DURABLE, [name]: value } : DURABLE)
    )
    expect(points).toBe(2)
  })
})

describe('a full disk', () => {
  function fullDisk(contents) {
    const store = createFaultyStore(contents)
    store.capacity = store.size()
    return store
  }

  test('leaves consistent news, and the next refresh with room stores the rest', async () => {
    const store = fullDisk(full)
    const storage = open(store)
    const more = newsOf(articles(0, 400))
    await refresh(storage, more)
    expectConsistent(await open(store).news.read())
    await expectToRead(open(store), DURABLE)

    store.capacity = Infinity
    await refresh(storage, more)
    await expectToRead(open(store), cacheWith(more))
  })

  test('makes the oldest news give way to a save, and takes it back when there is room', async () => {
    const store = createFaultyStore(full)
    const storage = open(store)
    const news = newsOf(articles(0, 1000))
    await storage.news.write(news)
    store.capacity = store.size()

    await save(storage)
    expect(await open(store).saved.read()).toHaveLength(61)
    expect([...(await open(store).news.read()).articles.values()]).toEqual(articles(250, 1000))

    store.capacity = Infinity
    await storage.news.write(news)
    expect(await open(store).news.read()).toEqual(news)
  })

  test('is not assumed from any other failure to write', async () => {
    const store = createFaultyStore(full)
    jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('database is locked'))
    await expect(save(open(store))).rejects.toThrow('locked')
    expect(store.contents).toEqual(full)
  })

  test('with no news to give way refuses the save and loses nothing', async () => {
    const store = fullDisk(Object.fromEntries(Object.entries(full).filter(([key]) => !key.includes('/articles/'))))
    const storage = open(store)
    await expect(save(storage)).rejects.toThrow('full')
    await expectToRead(storage, DURABLE)

    store.capacity = Infinity
    await storage.saved.update((list) => [savedArticle(500), ...list])
    expect(await open(store).saved.read()).toEqual([savedArticle(500), ...SAVED])
  })

  test('does not stop a damaged page being read from its copy', async () => {
    await expectToRead(open(fullDisk({ ...full, 'bubble/1/saved/1': '[' })), DURABLE)
  })
})

describe('a read that fails', () => {
  /** Twice by default, since each read has a second try. */
  function failReads(store, failing, times = 2) {
    store.failsToRead = (key) => key === failing && times-- > 0
  }

  test('once, on any key or on the list of keys, is not noticed', async () => {
    for (const key of [undefined, ...Object.keys(full)]) {
      const store = createFaultyStore(full)
      failReads(store, key, 1)
      await expectToRead(open(store), { ...cacheWith(NEWS), ...DURABLE })
    }
  })

  test('throughout a start, then a refresh that brings other news, deletes no article', async () => {
    const later = articles(140, 200)
    for (const key of [undefined, ...Object.keys(full).filter((name) => /articles|retired/.test(name))]) {
      const store = createFaultyStore(full)
      const storage = open(store)
      failReads(store, key, Infinity)
      const { articles: held } = await storage.news.read()
      failReads(store, key, 0)
      await storage.news.write(newsOf([...held.values(), ...later]))

      const restarted = open(store)
      const news = await restarted.news.read()
      expect([...news.articles.values()].map(({ id }) => id).sort()).toEqual(
        articles(0, 200)
          .map(({ id }) => id)
          .sort()
      )
      await restarted.news.write(news)
      const rows = Object.entries(store.contents).flatMap(([name, text]) => (name.includes('/articles/') ? JSON.parse(text) : []))
      expect(rows).toHaveLength(200)
    }
  })

  test('twice, on any key or on the list of keys, loses nothing', async () => {
    for (const key of [undefined, ...Object.keys(full)]) {
      const store = createFaultyStore(full)
      failReads(store, key)
      const storage = open(store)
      expectConsistent(await storage.news.read())
      await Promise.allSettled(Object.values(storage).map((part) => part.read()))
      await refresh(storage, NEWS)
      await expectToRead(storage, DURABLE)
      await expectRecovery(store)
    }
  })

  test.each(Object.entries({ saved: 'saved/0', preferences: 'preferences/0', sourceChoices: 'sources/0' }))(
    'refuses a change to %s, which then works',
    async (name, key) => {
      const store = createFaultyStore(full)
      const change = jest.fn((current) => current)
      const storage = open(store)
      failReads(store, `bubble/1/${key}`)
      await expect(storage[name].update(change)).rejects.toThrow('read failed')
      expect(change).not.toHaveBeenCalled()
      expect(store.contents).toEqual(full)
      expect(await storage[name].update(change)).toEqual(DURABLE[name])
    }
  )
})

describe('damage', () => {
  const setAside = (store) => Object.entries(store.contents).flatMap(([key, text]) => (key.includes('-damaged/') ? [text] : []))

  test.each([
    ['cut short', (text) => text.slice(0, text.length / 2)],
    ['null', () => 'null'],
    ['an object', () => '{"a":1}'],
    ['an empty list', () => '[]'],
    ['rows of another shape', () => '[["a",{"b":1}],null]'],
    ['one field of the wrong type', (text) => text.replace(/([,:])-?\d+([,\]}])/, '$1"7"$2')],
    ['missing', () => undefined]
  ])('to each key in turn (%s) loses only that page of the cache', async (_, damage) => {
    for (const key of Object.keys(full)) {
      const store = createFaultyStore(full)
      const text = damage(full[key])
      expect(text).not.toBe(full[key])
      if (text === undefined) delete store.contents[key]
      else store.contents[key] = text

      const news = await expectRecovery(store)
      if (key.includes('/articles/')) expect(news.articles.size).toBe(NEWS.articles.size - 25)
      else expect([...news.clusters.keys()]).toEqual([...NEWS.clusters.keys()])
      expect(setAside(store)).toEqual(text && /saved|sources|preferences/.test(key) ? [text] : [])
    }
  })

  test('to every key, one start after another, is mended each time', async () => {
    const store = createFaultyStore(full)
    for (const key of Object.keys(full)) {
      store.contents[key] = '['
      await expectToRead(open(store), DURABLE)
    }
  })

  test('to both copies of a page sets their text aside and keeps the other pages', async () => {
    const store = createFaultyStore({ ...full, 'bubble/1/saved/2': '[["first', 'bubble/1/saved-copy/2': '[["second' })
    await open(store).saved.read()
    await save(open(store))
    expect(await open(store).saved.read()).toEqual([savedArticle(999), ...SAVED.slice(10)])
    expect(setAside(store)).toEqual(['[["first', '[["second'])
  })

  test('to both copies is not overwritten while it cannot be set aside', async () => {
    const damaged = { 'bubble/1/saved/0': '['.repeat(5000), 'bubble/1/saved-copy/0': '['.repeat(5000) }
    const store = createFaultyStore(damaged)
    store.capacity = store.size()
    await expect(save(open(store))).rejects.toThrow('full')
    expect(store.contents).toEqual(damaged)
  })
})

test('the data of a newer format is never touched, even when the disk is full', async () => {
  const newer = { 'bubble/2/saved/0': '{}', 'bubble/2/articles/0': '{}', 'bubble/10/articles/0': '{}' }
  const store = createFaultyStore({ ...full, ...newer })
  store.capacity = store.size()
  await save(open(store))
  await open(store).news.write(newsOf([]))
  await open(store).saved.update(() => [])
  expect(store.contents).toMatchObject(newer)
})
