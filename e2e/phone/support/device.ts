/* eslint-disable @typescript-eslint/no-require-imports -- Jest's module factories cannot use imports. */
// Stands in for the native modules only. The router, the screens, Reanimated and the store's wiring are the real ones.
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))

jest.mock('react-native-worklets', () => {
  const { trustLibrary, withUiRuntime } = require('./uiRuntime')
  const mock = require('react-native-worklets/lib/module/mock')
  const worklets = {
    ...mock,
    scheduleOnUI: withUiRuntime(mock.scheduleOnUI),
    scheduleOnRN: (call, ...args) => mock.scheduleOnRN(call.original ?? call, ...args)
  }
  trustLibrary(worklets)
  return worklets
})

// The router's testing library swaps Reanimated for this mock, which would run no frames.
jest.mock('react-native-reanimated/mock', () => {
  const { trustLibrary, withUiRuntime } = require('./uiRuntime')
  const real = jest.requireActual('react-native-reanimated')
  trustLibrary(real)
  const hooks = ['useAnimatedStyle', 'useAnimatedReaction', 'useFrameCallback', 'useAnimatedScrollHandler']
  return { __esModule: true, ...real, ...Object.fromEntries(hooks.map((name) => [name, withUiRuntime(real[name])])) }
})

// The preset's digest is always empty, which would make all articles one.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').createHash(algorithm).update(text).digest('hex')
}))

// With a global Buffer, which a phone lacks, it takes Expo's UTF-8-only TextDecoder for a whole one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis
  globalThis.Buffer = undefined
  try {
    return jest.requireActual('@exodus/bytes/encoding.js')
  } finally {
    globalThis.Buffer = Buffer
  }
})

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: require('@/app.json').expo }
}))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-FR', languageCode: 'en', regionCode: 'FR' }] }))
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => {}) }))

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default
  const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } }
  return { ...mock, initialWindowMetrics: metrics, useSafeAreaFrame: () => metrics.frame, useSafeAreaInsets: () => metrics.insets }
})

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 })
}))
