import { addNetworkStateListener } from 'expo-network'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, AppState, BackHandler, StyleSheet } from 'react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { rssOf, START } from '@/src/store/testing/feedFixtures'

import { onUiRuntime } from './uiRuntime'

/** In steps, since React renders only when an `act` ends. */
export async function wait(ms = 1000) {
  const steps = Math.min(60, Math.ceil(ms / 50) || 1)
  for (let step = 0; step < steps; step++) await act(() => jest.advanceTimersByTimeAsync(ms / steps))
}

const layout = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } })

/** Keeps the listeners that the app adds through `target.addEventListener`, latest first, by event name. */
function listenersOf(target) {
  const listeners = new Set()
  jest.spyOn(target, 'addEventListener').mockImplementation((name, listener) => {
    const added = { name, listener }
    listeners.add(added)
    return { remove: () => listeners.delete(added) }
  })
  return (name) => [...listeners].reverse().flatMap((one) => (one.name === name ? [one.listener] : []))
}

export function failOnConsoleMessages() {
  beforeAll(() => {
    jest.spyOn(console, 'error')
    jest.spyOn(console, 'warn').mockImplementation(() => {})
  })
  afterEach(() => {
    // The test renderer gives views no native handles.
    const warnings = console.warn.mock.calls.filter(([message]) => !String(message).includes('scrollable node handle'))
    expect([...console.error.mock.calls, ...warnings]).toEqual([])
  })
}

/** Starts the app through its own routes, on a stand-in network. What a reader does and sees follows. */
export async function launch(itemsByUrl) {
  jest.useFakeTimers({ now: START })
  const [appState, back, accessibility] = [AppState, BackHandler, AccessibilityInfo].map(listenersOf)
  AppState.currentState = 'active'
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false)

  const network = { itemsByUrl, offline: false, delayMs: 500, requests: [] }
  globalThis.fetch = async (url, init) => {
    network.requests.push({ url, ...init })
    await new Promise((resume) => setTimeout(resume, network.delayMs))
    if (network.offline) throw new Error('fetch failed: no route')
    const chunks = [
      new TextEncoder().encode(
        rssOf(
          `host${[...url].reduce((sum, letter) => sum * 31 + letter.charCodeAt(0), 0) % 1e9}`,
          network.itemsByUrl[url] ?? [],
          Date.now()
        )
      )
    ]
    return { ok: true, status: 200, headers: new Map(), body: { getReader: () => ({ read: async () => ({ value: chunks.pop() }) }) } }
  }

  const router = renderRouter('./app')
  await wait(0)
  fireEvent(screen.getByTestId('board-area'), 'layout', layout(580))
  // Paper's tab bar ignores presses until it is measured.
  fireEvent(screen.getByTestId('bottom-navigation-bar'), 'layout', layout(80))

  const gesture = (testId, callback, ...args) => act(() => onUiRuntime(getByGestureTestId(testId).handlers[callback])(...args))
  /** Shows the guard a finger that comes down and lifts, always on the same spot. False if the guard keeps it from the views inside. */
  function touch() {
    const event = { nativeEvent: { pageX: 195, pageY: 400, timestamp: Date.now() }, stopPropagation: jest.fn() }
    const guard = screen.getByTestId('double-tap-guard').props
    guard.onStartShouldSetResponderCapture(event)
    guard.onTouchEnd(event)
    return event.stopPropagation.mock.calls.length === 0
  }
  const reader = {
    network,
    path: () => router.getPathname(),
    bubbles: () => screen.queryAllByTestId('bubble', { includeHiddenElements: true }),
    labels: () => reader.bubbles().map(({ props }) => props['aria-label']),
    bubble: (headline) => reader.bubbles().find(({ props }) => props['aria-label'].startsWith(headline)),
    /** React's own style, without what is animated. */
    styleOf: (bubble) => StyleSheet.flatten(bubble.props.jestInlineStyle),
    shiftOf: (bubble) => bubble.props.jestAnimatedStyle.value.transform,
    async press(role, name) {
      fireEvent.press(screen.getByRole(role, { name }))
      await wait()
    },
    tap: (element) => touch() && fireEvent.press(element),
    async openTab(name) {
      fireEvent.press(screen.getByLabelText(name))
      await wait()
    },
    async tapBubble(headline) {
      const { left, top, width } = reader.styleOf(reader.bubble(headline))
      touch()
      await gesture('canvas-tap', 'onBegin', { x: left + width / 2, y: top + width / 2 })
      await gesture('canvas-tap', 'onFinalize', {}, true)
      await wait(0)
    },
    async pull() {
      await gesture('pull', 'onBegin', {})
      await gesture('pull', 'onUpdate', { translationY: 120 })
      await gesture('pull', 'onFinalize', {}, true)
    },
    scrollTo: (y) => fireEvent.scroll(screen.getByTestId('board'), { nativeEvent: { contentOffset: { x: 0, y } } }),
    setAppState(state) {
      AppState.currentState = state
      return act(async () => appState('change').forEach((listener) => listener(state)))
    },
    pressBack: () => act(async () => back('hardwareBackPress').some((listener) => listener())),
    setScreenReader(on) {
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(on)
      return act(async () => accessibility('screenReaderChanged').forEach((listener) => listener(on)))
    },
    setConnected: (isConnected) => act(async () => addNetworkStateListener.mock.calls.at(-1)[0]({ isConnected }))
  }
  return reader
}
