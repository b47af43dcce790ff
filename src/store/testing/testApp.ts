import { createHash } from 'node:crypto'

import { createStandIn } from '@/src/feeds/testing/standIn'
import { openStorage } from '@/src/storage/storage'
import { createFaultyStore } from '@/src/storage/testing/faultyStore'
import { createSlicedRunner } from '@/src/work'

import { createApp } from '../app'
import { scopeStatus } from '../refresh/scopeStatus'
import { feed, headline, MINUTE, rssOf, START, urlOf } from './feedFixtures'

export const VIEWPORT = { width: 390, height: 580 }

/** Time is stepped by hand in every test of a file that calls this. Each step of sliced work counts as a millisecond of its slice. */
export function stepTimeByHand() {
  beforeEach(() => {
    let steps = 0
    jest.useFakeTimers({ now: START, doNotFake: ['performance'] })
    performance.now = () => steps++
  })
  afterEach(() => {
    jest.useRealTimers()
    delete performance.now
  })
}

/** By default, long enough for sliced work to end. */
export const wait = (ms = 500) => jest.advanceTimersByTimeAsync(ms)

/** Steps time until the promise settles. */
export async function until(promise) {
  let ended = false
  const result = promise.finally(() => (ended = true))
  for (let step = 0; !ended; step++) await wait(step < 100 ? 10 : 250)
  return result
}

/** The whole app but its screens, with the phone's sliced runner, stand-in feeds and a disk that survives `start`. */
export function createTestApp(catalogue, overrides = {}, stored = {}) {
  const client = createStandIn(Object.fromEntries(catalogue.map(({ url }) => [url, rssOf('empty', [], START)])))
  const disk = createFaultyStore(stored)
  let launch = 0

  /** Calls from an app that has been killed never return. */
  function forThisLaunch(target, methods) {
    const own = launch
    return Object.fromEntries(methods.map((name) => [name, (...args) => (own === launch ? target[name](...args) : new Promise(() => {}))]))
  }

  const phone = {
    client,
    disk,
    app: null,
    /** How far the phone's clock is ahead of the true time. */
    clockError: 0,
    state: () => phone.app.store.getState(),
    headlines: () => phone.state().board.stories.map((story) => story.headline),
    titles: () => [...phone.state().news.articles.values()].map(({ title }) => title).sort(),
    source: (id) => phone.state().sources.find((source) => source.id === id),
    errors: () => phone.state().sources.flatMap(({ id, lastStatus }) => (lastStatus === 'error' ? [id] : [])),
    status: () => scopeStatus(phone.state()),
    emptyReason: () => phone.state().board.emptyReason,
    answer: (id, answer) => (client.answers[urlOf(id)] = answer),
    publish(id, ...items) {
      phone.answer(id, rssOf(id, items, Date.now()))
    },
    /** Kills the app that is running, with no chance to store anything. */
    boot() {
      launch++
      // Clearing the timers also resets the time.
      const time = Date.now()
      jest.clearAllTimers()
      jest.setSystemTime(time)
      client.bodiesUnderWay = 0
      const run = createSlicedRunner()
      phone.app = createApp({
        client: forThisLaunch(client, ['fetchFeed']),
        storage: openStorage(forThisLaunch(disk, ['getItem', 'setItem', 'removeItem', 'getAllKeys']), run),
        now: () => Date.now() + phone.clockError,
        hash: async (text) => createHash('sha256').update(text).digest('hex'),
        run,
        deviceCountry: 'FR',
        language: 'en',
        catalogue: () => catalogue,
        defaults: () => catalogue,
        ...overrides
      })
      phone.app.board.setViewport(VIEWPORT)
      phone.app.board.setVisible(true)
      return phone.app
    },
    /** Makes no request. */
    async start() {
      await wait()
      await until(phone.boot().load())
      return phone
    },
    setForeground(foreground) {
      phone.app.schedule.setForeground(foreground)
      phone.app.board.setVisible(foreground)
    },
    /** Lets every hanging feed time out. */
    refresh: (trigger = 'cycle') => until(phone.app.refresh(trigger))
  }
  return phone
}

/** An app whose feeds `f0`, `f1` and so on have each brought one story. `publishRound` gives each a new one. */
export async function appWithFeeds(count, overrides = {}) {
  const ids = Array.from({ length: count }, (_, index) => `f${index}`)
  const phone = await createTestApp(
    ids.map((id) => feed(id)),
    overrides
  ).start()
  const publishRound = (round) => ids.forEach((id, index) => phone.publish(id, { title: headline(1000 * round + index), age: MINUTE }))
  publishRound(1)
  await phone.refresh()
  phone.client.requests.length = phone.client.downloads.length = 0
  return Object.assign(phone, { ids, publishRound })
}
