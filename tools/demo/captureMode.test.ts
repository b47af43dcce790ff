import { openCapture } from '../capture'
import { captureMode } from './captureMode'
import { folderWith, openPage, serve } from './testing/preview'

const source = (id) => ({
  id,
  name: `The </script> ${id}`,
  publisher: id,
  url: `https://${id}.example/rss?a=1&b=2`,
  region: 'europe',
  country: 'FR',
  language: 'fr',
  defaultCategory: null
})
const [early, late] = ['early', 'late'].map(source)
const LATIN_1 = Buffer.from('<rss>été</rss>', 'latin1')
const FILES = {
  'sources.json': JSON.stringify([early, late]),
  '2026-03-01T2200Z/early.xml': LATIN_1,
  '2026-03-01T2300Z/late.xml': 'late',
  '2026-03-02T0100Z/early.xml': 'newer',
  'notes.txt': ''
}

describe('openCapture', () => {
  test('lists the snapshots in order, each with its own files', () => {
    const { sources, snapshots } = openCapture(folderWith(FILES))
    expect(sources).toMatchObject([early, late].map((entry) => ({ ...entry, priority: 2 })))
    expect(snapshots.map(({ at, files }) => [new Date(at).toISOString(), ...files.keys()])).toEqual([
      ['2026-03-01T22:00:00.000Z', 'early'],
      ['2026-03-01T23:00:00.000Z', 'late'],
      ['2026-03-02T01:00:00.000Z', 'early']
    ])
  })

  test.each([
    [{}, 'has no sources.json'],
    [{ 'sources.json': '[]' }, 'has no snapshot folder'],
    [{ ...FILES, 'sources.json': '[{' }, 'is not a list of sources'],
    [{ ...FILES, 'sources.json': JSON.stringify([{ ...early, region: 'atlantis' }]) }, '0.region'],
    [{ ...FILES, 'sources.json': JSON.stringify([early, early]) }, 'the same id'],
    [{ ...FILES, '2026-13-01T0000Z/early.xml': '' }, 'not named for a real time']
  ])('explains a folder that is no capture (%#)', (files, message) => {
    expect(() => openCapture(folderWith(files))).toThrow(message)
  })
})

test('the page gets the sources, and their bytes untouched with no charset', async () => {
  const page = await openPage(await serve(captureMode(folderWith(FILES))))
  expect(page.bubblePreview.sources()).toMatchObject([early, late])
  const response = await page.fetch(early.url)
  expect(response.headers.get('content-type')).toBe('application/xml')
  expect(Buffer.from(await response.arrayBuffer())).toEqual(LATIN_1)
  expect((await page.fetch(late.url)).status).toBe(404)
  expect((await page.fetch('https://other.example/rss')).status).toBe(403)
})

test('a feed answers with its latest file at the time', async () => {
  const page = await openPage(await serve(captureMode(folderWith(FILES), '01:00')))
  expect(await (await page.fetch(early.url)).text()).toBe('newer')
  expect(await (await page.fetch(late.url)).text()).toBe('late')
})

test("the page's clock is the capture's, and a reload does not wind it back", async () => {
  const preview = await serve(captureMode(folderWith(FILES)))
  const { Date: PageDate } = await openPage(preview)
  expect(new PageDate().toISOString()).toMatch(/^2026-03-01T22:00/)
  expect(new PageDate(0).getTime()).toBe(0)
  await new Promise((resolve) => setTimeout(resolve, 200))
  const beforeReload = PageDate.now()
  expect(beforeReload).toBeGreaterThan(Date.parse('2026-03-01T22:00:00.190Z'))
  expect((await openPage(preview)).Date.now()).toBeGreaterThanOrEqual(beforeReload)
})

test.each([
  [undefined, '2026-03-01T22:00Z'],
  ['23:30', '2026-03-01T23:30Z'],
  ['0:30', '2026-03-02T00:30Z'],
  ['2026-03-02', '2026-03-02T00:00Z'],
  ['2026-03-02T05:00', '2026-03-02T05:00Z'],
  ['2026-03-02T05:00+02:00', '2026-03-02T03:00Z']
])('--at %s starts the clock at %s', (at, expected) => {
  expect(captureMode(folderWith(FILES), at).startsAt).toBe(Date.parse(expected))
})

test.each([
  ['noon', 'takes HH:MM'],
  ['25:00', 'takes HH:MM'],
  ['12:00', 'before the capture'],
  ['2026-02-01T23:00Z', 'before the capture']
])('--at %s is refused', (at, message) => {
  expect(() => captureMode(folderWith(FILES), at)).toThrow(message)
})
