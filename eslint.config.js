const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const platform = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', 'zustand']
const layers = ['feeds', 'stories', 'layout', 'storage', 'store', 'hooks', 'components', 'screens']

/** Data flows one way, and the layers under the store run unchanged on the phone, in tests and in the tools. */
const portableLayer = (layer) => ({
  files: [`src/${layer}/**`],
  ignores: ['**/*.test.ts', '**/testing/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...platform, ...layers.slice(layers.indexOf(layer) + 1).map((later) => `@/src/${later}/*`)] }
    ]
  }
})

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', '.expo', 'android', 'ios'] },
  ...['feeds', 'stories', 'layout', 'storage'].map(portableLayer)
])
