import { createStandIn } from '@/src/feeds/testing/standIn'
import { openStorage } from '@/src/storage/storage'
import { createFaultyStore } from '@/src/storage/testing/faultyStore'
import { nodeServices } from '@/tools/nodeServices'
import { toRss } from '@/tools/rss'

import { createApp } from '../app'
import { emptyReason } from '../emptyBoard'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const START = Date.UTC(2026, 4, 12, 12)
export const VIEWPORT = { width: 390, height: 580 }

export const urlOf = (id) => `https://${id}.example/feed`

export const feed = (id, fields = {}) => ({
  id,
  name: id,
  url: urlOf(id),
  publisher: id,
  publisherCountry: 'FR',
  region: 'global',
  country: null,
  language: 'en',
  defaultCategory: null,
  priority: 2,
  ...fields
})

/** A headline that shares no word with that of another number. */
export const headline = (number) =>
  [0, 1, 2, 3].map((word) => `${'bdfg'[word]}${[...String(number)].map((digit) => 'klmnprstvz'[digit] + 'o').join('')}x`).join(' ')

/** Time is stepped by hand in every test of a file that calls this. */
export function stepTimeByHand() {
  beforeEach(() => jest.useFakeTimers({ now: START }))
  afterEach(() => jest.useRealTimers())
}

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

/** The whole app but its screens, on stand-in feeds and a disk that survives `start`. */
export function createPhone(catalogue, overrides = {}) {
  const client = createStandIn(Object.fromEntries(catalogue.map(({ url }) => [url, toRss('Empty', [])])))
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
      const toItem = ({ title, age = 0, ...fields }) => ({
        title,
        link: `https://${id}.example/${encodeURIComponent(title)}`,
        publishedAt: Date.now() - age,
        ...fields
      })
      phone.answer(
        id,
        toRss(
          `The ${id}`,
          items.map((item) => toItem(typeof item === 'string' ? { title: item } : item))
        )
      )
    },
    boot() {
      const services = nodeServices(client, catalogue, () => Date.now())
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
