import '@testing-library/react-native/dont-cleanup-after-each'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { openBrowserAsync } from 'expo-web-browser'
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from 'react-native'

import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'

import { FERRY } from '../support/news'
import { failOnConsoleMessages, launch, wait } from './support/reader'

// What the sheet and the pages must do on a phone, where a browser would show no fault. Each test starts where the last one ended.

const FRAME_MS = 16
const HIDDEN_TOO = { includeHiddenElements: true }

let reader
const layer = () => screen.getByTestId('story-layer', HIDDEN_TOO)
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {}
const button = (name) => screen.getByRole('button', { name })
const rows = () => within(layer()).queryAllByRole('link')
const expectClosed = () => expect([screen.queryByTestId('story', HIDDEN_TOO), reader.path()]).toEqual([null, '/'])

function expectScreensHidden() {
  const { props } = screen.getByTestId('screens', HIDDEN_TOO)
  expect(props).toMatchObject({ accessibilityElementsHidden: true, importantForAccessibility: 'no-hide-descendants' })
}

async function openStory() {
  await reader.tapBubble(FERRY)
  await wait()
}

failOnConsoleMessages()

beforeAll(async () => {
  reader = await launch(Object.fromEntries(CATALOGUE.map(({ url }) => [url, [FERRY]])))
  await wait(8000)
})

test('the sheet sets no zIndex and is never flattened, since a change of either detaches native views', async () => {
  const stacking = () => [styleOf(layer()).zIndex, layer().props.collapsable]
  expect(stacking()).toEqual([undefined, false])
  expect(styleOf(layer()).pointerEvents).toBe('none')
  await openStory()
  expect(stacking()).toEqual([undefined, false])
  await reader.press('button', 'Close')
})

test('the sheet draws rows as its slide starts and after it has ended, but not between', async () => {
  await reader.tapBubble(FERRY)
  const counts = []
  for (let frame = 0; frame < 15; frame++) {
    await wait(FRAME_MS)
    counts.push(rows().length)
  }
  expect(new Set(counts.slice(4))).toEqual(new Set([6]))
  await wait()
  expect(rows().length).toBeGreaterThan(15)
  await reader.press('button', 'Close')
})

test(`${Platform.OS === 'android' ? 'the back button' : 'VoiceOver’s escape'} slides the sheet down, and then the story is closed`, async () => {
  await openStory()
  if (Platform.OS === 'android') await reader.pressBack()
  else await act(async () => layer().props.onAccessibilityEscape())
  await wait(100)
  expect(within(layer()).getByRole('heading')).toHaveTextContent(FERRY)
  await wait()
  expectClosed()
})

test('a screen reader starts on the sheet’s headline, and cannot reach the board behind it', async () => {
  await reader.setScreenReader(true)
  await reader.press('button', new RegExp(`^${FERRY}`))
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus')
  expect(layer().props.accessibilityViewIsModal).toBe(true)
  expectScreensHidden()
  expect(screen.queryByTestId('board-area')).toBeNull()
  await reader.press('button', 'Close')
  expect(screen.getByTestId('board-area')).toBeOnTheScreen()
  await reader.setScreenReader(false)
  await wait()
})

test('a double tap on a row opens one article, one on Save saves, and one on Close opens no bubble', async () => {
  async function doubleTap(first, second) {
    first()
    await wait(450)
    await second()
    await wait()
  }
  await openStory()
  const tapRow = () => reader.tap(rows()[0])
  await doubleTap(tapRow, tapRow)
  expect(openBrowserAsync).toHaveBeenCalledTimes(1)
  const tapSave = () => reader.tap(button(/^(Save|Unsave)$/))
  await doubleTap(tapSave, tapSave)
  expect(button('Unsave')).toBeOnTheScreen()
  await doubleTap(
    () => reader.tap(button('Close')),
    () => {
      expectClosed()
      return reader.tapBubble(FERRY)
    }
  )
  expectClosed()
})

test('a notice and the Offline banner are announced', async () => {
  await openStory()
  await reader.press('button', 'Unsave')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Removed/))
  await reader.press('button', 'Close')
  await reader.setConnected(false)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Offline/))
})

test('a screen reader cannot reach the page behind a dialog', async () => {
  await reader.openTab('Settings')
  await reader.press('button', /^Refresh interval/)
  expectScreensHidden()
  await reader.press('button', 'Cancel')
  expect(button(/^Refresh interval/)).toBeOnTheScreen()
})

test.each([
  ['Sources', 'link', /^Sources/],
  ['the country picker', 'button', /^Home country/]
])('%s ends above the keyboard', async (_name, role, label) => {
  await reader.press(role, label)
  const page = () => screen.getAllByTestId('page').at(-1)
  const [show, hide] = Platform.OS === 'android' ? ['keyboardDidShow', 'keyboardDidHide'] : ['keyboardWillShow', 'keyboardWillHide']
  fireEvent(page(), 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 47, width: 390, height: 763 } } })
  await act(async () => DeviceEventEmitter.emit(show, { endCoordinates: { screenY: 510, height: 300 } }))
  expect(styleOf(page()).paddingBottom).toBe(300)
  await act(async () => DeviceEventEmitter.emit(hide, { endCoordinates: { screenY: 844, height: 0 } }))
  expect(styleOf(page()).paddingBottom).toBe(0)
  await reader.press('button', 'Back')
})
