const ESM_PACKAGES = [
  '@exodus/bytes',
  'p-limit',
  'yocto-queue',
  'i18n-js',
  'make-plural',
  '@material/material-color-utilities',
  '@pchmn/expo-material3-theme'
]
const NEVER_TRANSFORMED = [
  '@babel',
  'react',
  'react-test-renderer',
  'lodash',
  'date-fns',
  'react-native-(reanimated|worklets)/plugin',
  '@react-native/babel-preset'
]
const ALIAS = { '^@/(.*)$': '<rootDir>/$1' }

/** The logic imports nothing native, and the HTTP tests need a real fetch. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['src', 'tools', 'plugins'],
  moduleNameMapper: ALIAS,
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`]
}

/** The whole app on a phone's preset, compiled as Metro compiles it for that phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['e2e/phone'],
  testMatch: ['**/*.phone.ts'],
  setupFiles: ['./e2e/phone/support/device.ts'],
  // Metro takes these two from their source, where Babel can find their worklets.
  moduleNameMapper: {
    ...ALIAS,
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable'
  },
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } }] },
  transformIgnorePatterns: [`node_modules/(${NEVER_TRANSFORMED.join('|')})/`]
})

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 180_000 }
