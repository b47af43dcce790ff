import * as fc from 'fast-check'
import { NO_MARKS } from '@/src/types'
import { createMemoryStore } from './memory'
import { openStorage } from './storage'
import { createFaultyStore } from './testing/faultyStore'
import {
  article,
  articles,
  CHOICES,
  newsOf,
  openWithoutPauses as open,
  PREFERENCES,
  range,
  savedArticle,
  savedList,
  viewOf
} from './testing/samples'

const keysWritten = (store) => store.writes.splice(0).map(({ key }) => key.replace('bubble/1/', ''))
const largestWrite = (store) => Math.max(...store.writes.map(({ bytes }) => bytes))

test('a fresh install reads as empty and writes nothing', async () => {
  const store = createFaultyStore()
  expect(await Promise.all(Object.values(open(store)).map((part) => part.read()))).toEqual([
    null,
    { custom: [], switches: {} },
    [],
    newsOf([]),
    {},
    {},
    null,
    NO_MARKS,
    { clockOffset: 0, rankedAt: null, articleCount: null }
  ])
  expect(store.contents).toEqual({})
})

test('the memory store serves a restart', async () => {
  const store = createMemoryStore()
  await open(store).news.write(newsOf(articles(0, 60)))
  await open(store).news.write(newsOf(articles(30, 60)))
  expect(await open(store).news.read()).toEqual(newsOf(articles(30, 60)))
})

describe('size', () => {
  test('7,000 ordinary articles fit the 5 million characters of a browser', async () => {
    const store = createFaultyStore()
    const news = newsOf(articles(0, 7000), ['gone'])
    await open(store).news.write(news)
    expect(store.size()).toBeLessThan(4_600_000)
    expect(await open(store).news.read()).toEqual(news)
  })

  test.each(['港', 'ж', '🌊', '\u0001'])(
    '7,000 articles in one story and 5,000 saved, all in %j, make no value over 1 MB',
    async (letter) => {
      const store = createFaultyStore()
      const text = { title: ''.padEnd(300, letter), summary: ''.padEnd(300, letter) }
      const all = articles(0, 7000, { ...text, clusterId: 'one' })
      const saved = savedList(5000, text)
      await open(store).news.write(newsOf(all))
      await open(store).saved.update(() => saved)
      expect(largestWrite(store)).toBeLessThan(1_000_000)
      expect([...(await open(store).news.read()).articles.values()]).toEqual(all)
      expect(await open(store).saved.read()).toEqual(saved)
    }
  )

  test('a value that would pass 1 MB is refused, and the old one stays', async () => {
    const store = createFaultyStore()
    const { sourceChoices } = open(store)
    await sourceChoices.update(() => CHOICES)
    const custom = [{ ...CHOICES.custom[0], name: '港'.repeat(340_000) }]
    await expect(sourceChoices.update((choices) => ({ ...choices, custom }))).rejects.toThrow('too large')
    expect(await sourceChoices.read()).toEqual(CHOICES)
  })
})

describe('the cache', () => {
  test('a refresh writes only the pages that changed, also after a restart', async () => {
    const store = createFaultyStore()
    await open(store).news.write(newsOf(articles(0, 1000)))
    const { news } = open(store)
    await news.read()
    keysWritten(store)

    await news.write(newsOf(articles(0, 1000)))
    expect(keysWritten(store)).toEqual([])
    await news.write(newsOf(articles(5, 1005)))
    expect(keysWritten(store).sort()).toEqual(['articles/0', 'articles/40'])
  })

  test('of writes that pile up, the latest wins and the others are skipped', async () => {
    const store = createFaultyStore()
    const { lastRefresh } = open(store)
    await Promise.all(range(0, 20).map((clockOffset) => lastRefresh.write({ clockOffset, rankedAt: 1, articleCount: 0 })))
    expect(store.writes).toHaveLength(1)
    expect(await open(store).lastRefresh.read()).toEqual({ clockOffset: 19, rankedAt: 1, articleCount: 0 })
  })

  test('positions are kept to 0.01 pt, a view to a page, without waiting for the work runner', async () => {
    const store = createFaultyStore()
    const { views } = openStorage(store, () => new Promise(() => {}))
    const layout = (x) => viewOf([{ id: 'a', x, y: 1 / 3, radius: 28.004 }], 411.4285)
    await views.write({ all: layout(100.126), sports: layout(50) })
    keysWritten(store)

    await views.write({ all: layout(100.127), sports: layout(51) })
    expect(keysWritten(store)).toEqual(['layouts/1'])
    expect((await open(store).views.read()).all).toEqual(viewOf([{ id: 'a', x: 100.13, y: 0.33, radius: 28 }], 411.4285))
  })

  test('a week of refreshes and restarts keeps the size flat and leaves no key behind', async () => {
    const store = createFaultyStore()
    const all = articles(0, 7 * 24 * 10)
    const dailySizes = []
    let storage = open(store)
    for (let hour = 1; hour <= 7 * 24; hour++) {
      const first = Math.max(0, hour - 48) * 10
      await storage.news.write(newsOf(all.slice(first, hour * 10), [`expired-${hour}`]))
      await storage.views.write({ [`view-${hour}`]: viewOf([]) })
      if (hour % 24 > 0) continue
      dailySizes.push(store.size())
      storage = open(store)
    }
    for (const size of dailySizes.slice(2)) expect(size / dailySizes[1]).toBeCloseTo(1, 1)
    await storage.news.write(newsOf([]))
    await storage.views.write({})
    expect(store.contents).toEqual({})
  })

  test('any run of snapshots reads back as the last one', async () => {
    const snapshot = fc.uniqueArray(fc.tuple(fc.nat(150), fc.nat(70)), { selector: ([number]) => number, maxLength: 120, size: 'max' })
    const property = fc.asyncProperty(fc.array(snapshot, { minLength: 1, maxLength: 5 }), async (snapshots) => {
      const store = createFaultyStore()
      const { news } = open(store)
      const all = snapshots.map((pairs) => newsOf(pairs.map(([number, story]) => article(number, { clusterId: `story-${story}` }))))
      for (const each of all) await news.write(each)
      expect(await open(store).news.read()).toEqual(all.at(-1))
    })
    await fc.assert(property, { seed: 1, numRuns: 25 })
  })
})

describe('what the reader keeps', () => {
  test('among 5,000 saved articles, a save, a removal and an undo each write one page and its copy', async () => {
    const store = createFaultyStore()
    const list = savedList(5000)
    await open(store).saved.update(() => list)
    const { saved } = open(store)
    keysWritten(store)

    await saved.update((current) => [savedArticle(5000), ...current])
    expect(keysWritten(store)).toEqual(['saved/200', 'saved-copy/200'])
    await saved.update((current) => current.toSpliced(2500, 1))
    expect(keysWritten(store)).toEqual(['saved/100', 'saved-copy/100'])
    await saved.update((current) => current.toSpliced(2500, 0, list[2499]))
    expect(keysWritten(store)).toEqual(['saved/200', 'saved-copy/200'])
    expect(await open(store).saved.read()).toEqual([savedArticle(5000), ...list])
  })

  test('Saved keeps any order that it is given, whatever the times', async () => {
    const list = savedList(60, { fetchedAt: 0 })
    const property = fc.asyncProperty(fc.array(fc.shuffledSubarray(list), { maxLength: 5 }), async (orders) => {
      const store = createFaultyStore()
      for (const order of orders) await open(store).saved.update(() => order)
      expect(await open(store).saved.read()).toEqual(orders.at(-1) ?? [])
    })
    await fc.assert(property, { seed: 1, numRuns: 40 })
  })

  test('the order holds when one gap is split more often than a number allows', async () => {
    const store = createFaultyStore()
    const { saved } = open(store)
    await saved.update(() => savedList(3))
    for (const number of range(3, 80)) await saved.update((list) => list.toSpliced(-1, 0, savedArticle(number)))
    expect(await open(store).saved.read()).toEqual(await saved.read())
  })

  test('changes made before storage has loaded apply in order to what is stored', async () => {
    const store = createFaultyStore()
    await open(store).saved.update(() => savedList(2))
    const { saved } = open(store)
    await Promise.all([2, 3, 4].map((number) => saved.update((list) => [savedArticle(number), ...list])))
    expect(await open(store).saved.read()).toEqual(savedList(5))
  })

  test('a value that could not be read back is refused, and the old one stays', async () => {
    const { preferences } = open(createFaultyStore())
    await preferences.update(() => PREFERENCES)
    await expect(preferences.update(() => ({ ...PREFERENCES, refreshMinutes: NaN }))).rejects.toThrow('readable')
    expect(await preferences.read()).toEqual(PREFERENCES)
  })
})
