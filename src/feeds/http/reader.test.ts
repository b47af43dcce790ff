import { finish } from '@/src/work'
import { toRss } from '../testing/rss'
import { createFeedClient } from './client'
import { createFeedReader } from './reader'
import { createStandIn } from '../testing/standIn'

const UNREACHABLE = { result: 'failed', fault: { reason: 'unreachable' }, retryAt: null }
const FEED = toRss('Gazette', [{ title: 'Bridge reopens', link: 'https://gazette.example/a' }])
const readerOf = (client) => createFeedReader({ client, run: async (work) => finish(work) })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('one bad feed harms no other', async () => {
  const reader = readerOf(createStandIn({ good: FEED, broken: { status: 500 }, page: '<html></html>' }))
  expect(await Promise.all(['broken', 'page', 'missing', 'good'].map(reader.read))).toMatchObject([
    { fault: { reason: 'http', status: 500 } },
    { fault: { reason: 'invalid' } },
    UNREACHABLE,
    { result: 'read', feed: { items: [{ title: 'Bridge reopens' }] } }
  ])
  expect(jest.getTimerCount()).toBe(0)
})

test('six feeds are fetched at once, and each has 10 s from its own start', async () => {
  const client = createStandIn({ slow: 'hang' })
  const reader = readerOf(client)
  const outcomes = []
  for (let count = 0; count < 7; count++) reader.read('slow').then((outcome) => outcomes.push(outcome))
  const countsAfter = async (ms) => {
    await jest.advanceTimersByTimeAsync(ms)
    return [client.requests.length, outcomes.length]
  }
  expect(await countsAfter(9999)).toEqual([6, 0])
  expect(await countsAfter(1)).toEqual([7, 6])
  expect(await countsAfter(9999)).toEqual([7, 6])
  expect(await countsAfter(1)).toEqual([7, 7])
  expect(outcomes[6]).toEqual(UNREACHABLE)
})

test('a body that ends quietly when aborted, as on Android, leaves no ETag behind', async () => {
  const fetch = jest.fn(async (_, { signal }) => {
    const body = new ReadableStream({ start: (stream) => signal.addEventListener('abort', () => stream.close()) })
    return new Response(body, { headers: { ETag: '"1"' } })
  })
  const reader = readerOf(createFeedClient({ fetch, now: Date.now }))
  for (let count = 0; count < 2; count++) {
    const outcome = reader.read('https://gazette.example/rss')
    await jest.advanceTimersByTimeAsync(10_000)
    expect(await outcome).toEqual(UNREACHABLE)
  }
  expect(fetch.mock.calls[1][1].headers).not.toHaveProperty('If-None-Match')
})
