import { once } from 'node:events'
import { createServer } from 'node:http'
import { Readable } from 'node:stream'
import { gzipSync } from 'node:zlib'
import { finish } from '@/src/work'
import { toRss } from '../testing/rss'
import { createFeedClient } from './client'
import { createFeedReader } from './reader'

const NOW = Date.UTC(2026, 3, 9)
const MEGABYTE = 1024 * 1024
const FEED = toRss('Gazette', [{ title: 'Café reopens', link: 'https://gazette.example/a' }])
const READ = { result: 'read', feed: { items: [{ title: 'Café reopens' }] } }
const failed = (fault, retryAfterMs = null) => expect.objectContaining({ result: 'failed', fault, retryAfterMs })

let answer, reader, origin, requests, parses, fetchSpy
const server = createServer((request, response) => {
  requests.push(request.headers)
  answer(response, request)
})
const serve = (status, headers, body?) => (answer = (response) => response.writeHead(status, headers).end(body))
const read = (path = '/rss', validators = null) => reader(origin + path, { validators })

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  origin = `http://127.0.0.1:${server.address().port}`
})
beforeEach(() => {
  requests = []
  parses = jest.fn(async (work) => finish(work))
  fetchSpy = jest.fn(fetch)
  reader = createFeedReader({ client: createFeedClient({ fetch: fetchSpy, now: () => NOW }), run: parses, now: () => NOW })
})
afterEach(() => jest.useRealTimers())
afterAll(() => server.close().closeAllConnections())

test.each([
  ['gzip', { 'Content-Encoding': 'gzip' }, gzipSync(FEED)],
  ['a charset in the header', { 'Content-Type': 'text/xml; charset=iso-8859-1' }, Buffer.from(FEED, 'latin1')],
  ['a feed served as a page', { 'Content-Type': 'text/html' }, FEED],
  ['a feed served as a download', { 'Content-Type': 'application/octet-stream' }, FEED],
  ['a feed of exactly 10 MB', {}, FEED.padEnd(10 * MEGABYTE - 1)]
])('reads %s', async (_, headers, body) => {
  serve(200, headers, body)
  expect(await read()).toMatchObject(READ)
})

test('follows redirects, but not for ever', async () => {
  answer = (response, { url }) =>
    url === '/new' ? response.end(FEED) : response.writeHead(301, { Location: url === '/old' ? '/new' : url }).end()
  expect(await read('/old')).toMatchObject(READ)
  expect(await read('/loop')).toEqual(failed({ reason: 'unreachable' }))
})

test.each([
  ['ETag', 'if-none-match', 'W/"1"'],
  ['Last-Modified', 'if-modified-since', 'Wed, 08 Apr 2026 10:00:00 GMT']
])('with %s, an unchanged feed is neither downloaded nor parsed', async (validator, condition, value) => {
  answer = (response, { headers }) => response.writeHead(headers[condition] === value ? 304 : 200, { [validator]: value }).end(FEED)
  const first = await read()
  expect([first, await read('/rss', first.validators)]).toMatchObject([READ, { result: 'unchanged' }])
  expect(parses).toHaveBeenCalledTimes(1)
})

test('a validator that is not ASCII is not kept, since Android would refuse to send it', async () => {
  serve(200, { ETag: '"café"', 'Last-Modified': 'Wed, 08 Apr 2026 10:00:00 GMT' }, FEED)
  expect((await read()).validators).toEqual({ 'If-Modified-Since': 'Wed, 08 Apr 2026 10:00:00 GMT' })
})

test.each([null, {}])('"not modified" is an error if the request had no validators (%j)', async (validators) => {
  serve(304, {})
  expect(await read('/rss', validators)).toEqual(failed({ reason: 'http', status: 304 }))
})

test('a feed that stops short gives its whole items, and no validators', async () => {
  serve(200, { ETag: '"1"' }, FEED.slice(0, FEED.indexOf('</channel>')))
  expect(await read()).toMatchObject({ ...READ, validators: null })
})

test.each([
  ['60', 65_000],
  ['-60', 5000],
  ['old', 5000]
])('the host’s time lies between its Date and that plus its Age (%j)', async (age, most) => {
  serve(200, { Date: new Date(NOW + 5000).toUTCString(), Age: age }, FEED)
  expect((await read()).hostClock).toEqual({ least: 5000, most })
})

test.each([
  'fetch failed: java.net.UnknownServiceException: CLEARTEXT communication to gazette.example not permitted by network security policy',
  'fetch failed: The resource could not be loaded because the App Transport Security policy requires the use of a secure connection.'
])('a redirect to http that the phone refuses is named: %s', async (message) => {
  fetchSpy.mockRejectedValueOnce(new Error(message))
  expect(await read()).toEqual(failed({ reason: 'insecure-redirect' }))
})

test.each([
  [403, {}, null],
  [500, {}, null],
  [429, { 'Retry-After': '120' }, 120_000],
  [503, { 'Retry-After': new Date(NOW + 60_000).toUTCString(), Date: new Date(NOW).toUTCString() }, 60_000],
  [429, { 'Retry-After': 'later' }, null]
])('HTTP %i with %j is an error, whatever its body', async (status, headers, retryAfterMs) => {
  serve(status, headers, FEED)
  expect(await read()).toEqual(failed({ reason: 'http', status }, retryAfterMs))
})

test('an empty answer is not a valid feed', async () => {
  serve(204, {})
  expect(await read()).toEqual(failed({ reason: 'invalid' }))
})

test('a body that is cut off is unreachable', async () => {
  answer = (response) => response.writeHead(200, { ETag: '"1"' }).write(FEED.slice(0, -20), () => response.destroy())
  expect(await read()).toEqual(failed({ reason: 'unreachable' }))
})

test('a body that stalls is given up after 10 s, and its connection closed', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  answer = (response) => response.write(FEED.slice(0, 50))
  const outcome = read()
  const [, response] = await once(server, 'request')
  await fetchSpy.mock.results[0].value
  const closed = once(response, 'close')
  jest.advanceTimersByTime(10_000)
  expect(await outcome).toEqual(failed({ reason: 'unreachable' }))
  await closed
})

function* endless() {
  for (;;) yield Buffer.alloc(MEGABYTE, ' ')
}

test.each([
  ['says so', (response) => response.writeHead(200, { 'Content-Length': 11 * MEGABYTE }).write(FEED)],
  ['never ends', (response) => Readable.from(endless()).pipe(response)],
  [
    'is small until unzipped',
    (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(FEED.padEnd(11 * MEGABYTE)))
  ]
])('a feed over 10 MB that %s is refused', async (_, respond) => {
  answer = respond
  expect(await read()).toEqual(failed({ reason: 'too-large' }))
})

test('sends no cookies', async () => {
  serve(200, { 'Set-Cookie': 'reader=1' }, FEED)
  await read()
  await read()
  expect(requests[1]).not.toHaveProperty('cookie')
  // Node keeps none anyway. The phone does, unless told this.
  expect(fetchSpy.mock.calls[1][1].credentials).toBe('omit')
})
