import { finish } from '@/src/work'
import { toRss } from '../testing/rss'
import { createFeedClient } from './client'
import { createFeedReader } from './reader'
import { createStandIn } from '../testing/standIn'

const UNREACHABLE = { result: 'failed', fault: { reason: 'unreachable' } }
const FEED = toRss('Gazette', [{ title: 'Bridge reopens', link: 'https://gazette.example/a' }])
const readerOf = (client) => createFeedReader({ client, run: async (work) => finish(work), now: Date.now })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('one bad feed harms no other', async () => {
  const reader = readerOf(createStandIn({ good: FEED, broken: { status: 500 }, page: '<html></html>' }))
  expect(await Promise.all(['broken', 'page', 'missing', 'good'].map((url) => reader(url)))).toMatchObject([
    { fault: { reason: 'http', status: 500 } },
    { fault: { reason: 'invalid' } },
    UNREACHABLE,
    { result: 'read', feed: { items: [{ title: 'Bridge reopens' }] } }
  ])
  expect(jest.getTimerCount()).toBe(0)
})

test.each([
  ['is silent', { network: 'hang' }, 'headers'],
  ['has begun to answer', { bytesPerSecond: 1 }, 'body']
])('a host that %s has 10 s', async (_, link, timedOut) => {
  const ended = jest.fn()
  readerOf(Object.assign(createStandIn({ slow: FEED }), link))('slow').then(ended)
  await jest.advanceTimersByTimeAsync(9999)
  expect(ended).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(ended).toHaveBeenCalledWith(expect.objectContaining({ ...UNREACHABLE, timedOut }))
})

test('a body that ends quietly when aborted, as on Android, is not taken for a whole one', async () => {
  const fetch = async (_, { signal }) =>
    new Response(new ReadableStream({ start: (stream) => signal.addEventListener('abort', () => stream.close()) }))
  const controller = new AbortController()
  const text = createFeedClient({ fetch, now: Date.now }).fetchFeed('https://gazette.example/rss', controller)
  controller.abort()
  await expect(text).rejects.toThrow('unreachable')
})

test('a request that is stopped ends at once', async () => {
  const controller = new AbortController()
  const outcome = readerOf(createStandIn({ slow: 'hang' }))('slow', controller)
  await jest.advanceTimersByTimeAsync(1)
  controller.abort()
  expect(await outcome).toMatchObject(UNREACHABLE)
  expect(jest.getTimerCount()).toBe(0)
})
