import { createHash } from 'node:crypto'

import { createStandIn } from '@/src/feeds/testing/standIn'
import { openStorage } from '@/src/storage/storage'
import { createFaultyStore } from '@/src/storage/testing/faultyStore'
import { finish } from '@/src/work'

import { createApp } from '../app'
import { emptyReason } from '../board/emptyBoard'
import { rssOf, START, urlOf } from './feedFixtures'

export const VIEWPORT = { width: 390, height: 580 }

/** Time is stepped by hand in every test of a file that calls this. */
export function stepTimeByHand() {
  beforeEach(() => jest.useFakeTimers({ now: START }))
  afterEach(() => jest.useRealTimers())
}

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

/** The whole app but its screens, on stand-in feeds and a disk that survives `start`. */
export function createTestApp(catalogue, overrides = {}) {
  const client = createStandIn(Object.fromEntries(catalogue.map(({ url }) => [url, rssOf('empty', [], START)])))
  const disk = createFaultyStore()

  const phone = {
    client,
    disk,
    app: null,
    state: () => phone.app.store.getState(),
    headlines: () => phone.state().board.stories.map((story) => story.headline),
    source: (id) => phone.state().sources.find((source) => source.id === id),
    emptyReason: () => emptyReason(phone.state()),
    answer: (id, answer) => (client.answers[urlOf(id)] = answer),
    publish(id, ...items) {
      phone.answer(id, rssOf(id, items, Date.now()))
    },
    boot() {
      const services = {
        client,
        now: () => Date.now(),
        hash: async (text) => createHash('sha256').update(text).digest('hex'),
        run: async (work) => finish(work),
        builtInFeeds: () => ({ catalogue, defaults: catalogue })
      }
      phone.app = createApp({ ...services, storage: openStorage(disk, services.run), deviceCountry: 'FR', ...overrides })
      phone.app.board.setViewport(VIEWPORT)
      return phone.app
    },
    async start() {
      await wait()
      await phone.boot().load()
      return phone
    },
    /** Lets every hanging feed time out. */
    async refresh(trigger = 'cycle') {
      let ended = false
      void phone.app.refresh(trigger).then(() => (ended = true))
      await wait()
      while (!ended) await wait(1000)
    }
  }
  return phone
}
