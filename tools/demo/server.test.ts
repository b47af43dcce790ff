import { liveMode } from './liveMode'
import { readOptions } from './options'
import { sampleMode } from './sampleMode'
import { startPreview } from './server'
import { folderWith, INDEX, openPage, serve } from './testing/preview'

const textAt = async (url) => (await fetch(url)).text()

test('every route is the page, with the script ahead of the app, on loopback', async () => {
  const { url } = await serve(sampleMode())
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/)
  for (const path of ['/', '/index.html', '/sources', '/story/4f2a?from=a.b']) {
    expect(await textAt(url + path)).toMatch(/<meta charset.*<script>.*bubblePreview.*<script src="\/app.js">/s)
  }
  expect(await textAt(`${url}/app.js`)).toBe('start()')
  expect((await fetch(`${url}/missing.js`)).status).toBe(404)
})

test('with no mode the build is served as it is', async () => {
  expect(await textAt((await serve()).url)).toBe(INDEX)
})

test('the page still fetches its own files', async () => {
  const preview = await serve(sampleMode())
  const page = await openPage(preview)
  expect(await (await page.fetch(`${preview.url}/app.js`)).text()).toBe('start()')
})

test.each(['', 'nonsense', 'https://unknown.example/feed.xml'])('the address "%s" is refused', async (address) => {
  const { url } = await serve(sampleMode())
  expect((await fetch(`${url}/preview/feed?url=${address}`)).status).toBe(403)
})

test('stored data survives a reload, but never reaches another mode', async () => {
  const stored = new Map()
  const sample = await serve(sampleMode())
  await openPage(sample, stored)
  stored.set('saved', 'a sample story')
  await openPage(sample, stored)
  expect(stored.get('saved')).toBe('a sample story')

  await openPage(await serve(liveMode([])), stored)
  expect(stored.has('saved')).toBe(false)
  stored.set('saved', 'a real story')
  await openPage(await serve(liveMode([])), stored)
  expect(stored.get('saved')).toBe('a real story')
})

test('a missing build and a busy port are explained', async () => {
  await expect(startPreview({ build: folderWith({}) })).rejects.toThrow('has no index.html')
  const port = Number(new URL((await serve()).url).port)
  await expect(startPreview({ build: folderWith({ 'index.html': INDEX }), port })).rejects.toThrow('choose another with --port')
})

test('the sample is the default', () => {
  expect(readOptions([])).toMatchObject({ mode: { notice: 'Sample news' }, port: 8090, build: undefined })
  expect(readOptions(['--port', '0', '--build', 'out'])).toMatchObject({ port: 0, build: 'out' })
})

test.each([
  [['one', 'two'], 'Usage'],
  [['capture', '--live'], 'Usage'],
  [['--at', '12:00'], 'Usage'],
  [['--port', 'eighty'], '--port takes a number'],
  [['--port', '65536'], '--port takes a number'],
  [['no-such-folder'], 'is not a capture']
])('the arguments %j are refused', (args, message) => {
  expect(() => readOptions(args)).toThrow(message)
})
