import { once } from 'node:events'
import { createServer } from 'node:http'
import { liveMode } from './liveMode'
import { openPage, serve } from './testing/preview'

const FEED_HEADERS = { 'content-type': 'text/xml; charset=latin1', etag: '"1"', 'last-modified': 'Sun, 01 Mar 2026 22:00:00 GMT' }
const routes = {
  '/feed': (request, response) =>
    response.writeHead(request.headers['if-none-match'] === '"1"' ? 304 : 200, { ...FEED_HEADERS, 'set-cookie': 'id=1' }).end('<rss/>'),
  '/busy': (_, response) => response.writeHead(429, { 'retry-after': '120' }).end(),
  '/moved': (_, response) => response.writeHead(301, { location: '/feed' }).end(),
  '/loop': (_, response) => response.writeHead(302, { location: '/loop' }).end(),
  '/away': (_, response) => response.writeHead(302, { location: `${other.url}/feed` }).end(),
  '/cut': (request) => request.socket.destroy(),
  '/hang': () => {}
}

async function startHost() {
  const requests = []
  const server = createServer((request, response) => {
    requests.push(request.url)
    routes[request.url](request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { server, requests, url: `http://127.0.0.1:${server.address().port}` }
}

let host, other, page
beforeEach(async () => {
  host = await startHost()
  other = await startHost()
  page = await openPage(await serve(liveMode(Object.keys(routes).map((path) => ({ url: host.url + path })))))
})
afterEach(() => [host, other].forEach(({ server }) => server.close().closeAllConnections()))

test('the app keeps its own catalogue and shows no notice', () => {
  expect(page.bubblePreview).toEqual({})
})

test('body, type and validators pass through, and cookies do not', async () => {
  const response = await page.fetch(`${host.url}/feed`)
  expect(await response.text()).toBe('<rss/>')
  expect(Object.fromEntries(response.headers)).toMatchObject(FEED_HEADERS)
  expect(response.headers.has('set-cookie')).toBe(false)
  expect((await page.fetch(`${host.url}/feed`, { headers: { 'If-None-Match': '"1"' } })).status).toBe(304)
})

test('a refusal keeps its status and Retry-After', async () => {
  const { status, headers } = await page.fetch(`${host.url}/busy`)
  expect([status, headers.get('retry-after')]).toEqual([429, '120'])
})

test('an address outside the catalogue is never requested', async () => {
  for (const url of [`${host.url}/`, `${host.url}/feed?page=2`, `${other.url}/feed`]) expect((await page.fetch(url)).status).toBe(403)
  expect([...host.requests, ...other.requests]).toEqual([])
})

test('a feed that has moved is followed', async () => {
  expect(await (await page.fetch(`${host.url}/moved`)).text()).toBe('<rss/>')
})

test.each(['/cut', '/loop', '/away'])('%s fails as it would with no server between', async (path) => {
  await expect(page.fetch(host.url + path)).rejects.toThrow('Failed to fetch')
  expect(other.requests).toEqual([])
})

test('when the page gives up, so does the server', async () => {
  const controller = new AbortController()
  const asked = page.fetch(`${host.url}/hang`, { signal: controller.signal })
  const [, response] = await once(host.server, 'request')
  controller.abort()
  await expect(asked).rejects.toThrow('aborted')
  await once(response, 'close')
})
