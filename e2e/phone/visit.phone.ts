import '@testing-library/react-native/dont-cleanup-after-each'
import { impactAsync } from 'expo-haptics'
import { fireEvent, screen, within } from 'expo-router/testing-library'
import { openBrowserAsync } from 'expo-web-browser'

import { version } from '@/package.json'
import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { defaultSources } from '@/src/feeds/catalogue/defaults'
import { headline, HOUR, MINUTE } from '@/src/store/testing/feedFixtures'

import { BRIDGE, COMET, CUP, FERRY } from '../support/news'
import { failOnConsoleMessages, launch, wait } from './support/reader'

// One visit, in order: each test starts where the last one ended, since the app is a singleton as on a phone.

const DEFAULTS = defaultSources(CATALOGUE, { country: 'FR', region: 'europe' }, 'en')
const DESKS = DEFAULTS.filter(({ region, defaultCategory }) => region === 'global' && defaultCategory === null)
const SPORT = DEFAULTS.find(({ region, defaultCategory }) => region === 'global' && defaultCategory === 'Sports')
const FRENCH = DEFAULTS.find(({ country, defaultCategory }) => country === 'FR' && defaultCategory === null)
const REFRESH_MS = 6000

let reader
const sheet = () => within(screen.getByTestId('story'))

failOnConsoleMessages()

test('a first run shows a skeleton with progress, then bubbles', async () => {
  const ferry = { title: FERRY, summary: 'No boats sail until Friday.', age: 10 * MINUTE }
  const lesser = Array.from({ length: 20 }, (_, index) => ({ title: headline(index), age: 2 * HOUR }))
  reader = await launch({
    ...Object.fromEntries(DESKS.slice(0, 4).map(({ url }, index) => [url, index === 0 ? [ferry, ...lesser] : [ferry]])),
    [SPORT.url]: [CUP],
    [FRENCH.url]: [COMET]
  })
  await wait(1200)
  expect(within(screen.getByTestId('skeleton')).getByText(`12 of ${DEFAULTS.length} sources read`)).toBeOnTheScreen()
  await wait(REFRESH_MS)
  expect(reader.labels()).toHaveLength(23)
  expect(reader.labels()[0]).toBe(`${FERRY}, 4 sources, World`)
  expect(screen.getByText(/^Updated \ds ago$/)).toBeOnTheScreen()
})

test('requests name the app, keep clear of the system’s cache and carry no cookies', () => {
  const headers = { 'User-Agent': `BubbleNewsReader/${version} (feed reader)`, 'Cache-Control': 'no-store, max-age=0' }
  expect(reader.network.requests).toMatchObject(DEFAULTS.map(({ url }) => ({ url, credentials: 'omit', headers })))
})

test('the scope and the chips narrow the board', async () => {
  await reader.press('radio', 'Country: France')
  expect(reader.labels()).toEqual([`${COMET}, 1 source, World`])
  await reader.press('radio', 'Global')
  await reader.press('radio', 'Sports')
  expect(reader.labels()).toEqual([`${CUP}, 1 source, Sports`])
  await reader.press('radio', 'Health')
  await reader.press('button', 'Clear filters')
  expect(reader.labels()).toHaveLength(23)
})

test('a pull refreshes, and says what it brought', async () => {
  reader.network.itemsByUrl[FRENCH.url].push(BRIDGE)
  await reader.pull()
  await wait(5000)
  expect(screen.getByText('1 new story')).toBeOnTheScreen()
})

test('a tap opens the story and holds the board still', async () => {
  await reader.tapBubble(FERRY)
  await wait()
  expect(reader.path()).toMatch(/^\/story\/\w+$/)
  expect(sheet().getByRole('heading')).toHaveTextContent(FERRY)
  const shift = reader.shiftOf(reader.bubble(FERRY))
  await wait(2000)
  expect(reader.shiftOf(reader.bubble(FERRY))).toBe(shift)
  fireEvent.press(sheet().getAllByRole('link')[0])
  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent(FERRY)))
})

test('Save saves with a light tap, and Close leads back to the board', async () => {
  await reader.press('button', 'Save')
  expect(sheet().getByRole('button', { name: 'Unsave' })).toBeOnTheScreen()
  expect(impactAsync).toHaveBeenCalledTimes(1)
  await reader.press('button', 'Close')
  expect([screen.queryByTestId('story'), reader.path()]).toEqual([null, '/'])
})

test('in the background nothing drifts or is fetched, and a return after hours refreshes', async () => {
  await reader.setAppState('background')
  await wait(100)
  const [shift, asked] = [reader.shiftOf(reader.bubble(FERRY)), reader.network.requests.length]
  await wait(6 * MINUTE)
  expect([reader.shiftOf(reader.bubble(FERRY)), reader.network.requests.length]).toEqual([shift, asked])
  jest.setSystemTime(Date.now() + 6 * HOUR)
  for (const { url } of DESKS) reader.network.itemsByUrl[url] = ['Volcano grounds northern flights']
  await reader.setAppState('active')
  expect(screen.getByText(/^Updating…/)).toBeOnTheScreen()
  await wait(REFRESH_MS)
  expect(reader.labels()[0]).toMatch(/^Volcano/)
  expect(reader.styleOf(reader.bubbles()[0]).top).toBeLessThan(300)
})

test('the system’s word on the network raises the banner and lowers it', async () => {
  await reader.setConnected(false)
  expect(screen.getByText(/^Offline – showing stories from /)).toBeOnTheScreen()
  await reader.setConnected(true)
  await wait(REFRESH_MS)
  expect(screen.queryByText(/^Offline/)).toBeNull()
})

test('with a screen reader the board is a list in order of importance, whose rows open stories', async () => {
  const labels = reader.labels()
  await reader.setScreenReader(true)
  const rows = screen.getAllByRole('button', { name: /sources?, / })
  expect(reader.bubbles()).toEqual([])
  rows.forEach((row, rank) => expect(row).toHaveTextContent(labels[rank]))
  expect(rows).toHaveLength(labels.length)
  fireEvent.press(rows[0])
  await wait()
  expect(sheet().getByRole('heading')).toHaveTextContent(/^Volcano/)
  expect(screen.queryAllByRole('button', { name: /sources?, / })).toEqual([])
  await reader.press('button', 'Close')
  await reader.setScreenReader(false)
})

test('Saved has the story with its summary, and a long press removes it with an Undo', async () => {
  await reader.openTab('Saved')
  expect(screen.getByTestId('saved')).toHaveTextContent(/No boats sail until Friday\./)
  fireEvent(screen.getByText(FERRY), 'longPress')
  await wait()
  await reader.press('button', 'Remove')
  expect(screen.getByText('Tap Save on any story to keep it here.')).toBeOnTheScreen()
  await reader.press('button', 'Undo')
  expect(screen.getByTestId('saved')).toBeOnTheScreen()
})

test('Settings changes the interval and the country', async () => {
  await reader.openTab('Settings')
  await reader.press('button', /^Refresh interval/)
  await reader.press('radio', '15 minutes')
  await reader.press('button', /^Home country/)
  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'tuvalu')
  await wait()
  expect(screen.getByText('No built-in sources')).toBeOnTheScreen()
  await reader.press('radio', 'Tuvalu')
  for (const text of ['15 minutes', 'Tuvalu', 'Oceania']) expect(screen.getByText(text)).toBeOnTheScreen()
})

test('Sources adds a feed and finds it, and About lists it', async () => {
  await reader.press('link', /^Sources/)
  reader.network.itemsByUrl['https://blog.example/rss'] = [BRIDGE]
  await wait(REFRESH_MS)
  fireEvent.changeText(screen.getByLabelText('Add feed URL'), 'blog.example/rss')
  await reader.press('button', 'Add')
  expect(screen.getByText(/was added\. Its stories show when they rank in the top 40 for Tuvalu, Oceania or Global\./)).toBeOnTheScreen()
  fireEvent.changeText(screen.getByPlaceholderText('Search by name or country'), 'blog.example')
  await wait()
  expect(screen.getAllByRole('switch')).toHaveLength(1)
  await reader.press('button', 'Back')
  await reader.press('link', /^About/)
  for (const text of [`Version ${version}`, 'https://blog.example/rss']) expect(screen.getByText(text)).toBeOnTheScreen()
})
