const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

/** A layer may import only from those before it. */
const PORTABLE_LAYERS = ['feeds', 'stories', 'layout', 'storage']
const LAYERS = [...PORTABLE_LAYERS, 'store', 'locales', 'search', 'navigation', 'hooks', 'components', 'screens']
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', 'zustand']

const zones = [
  { target: ['src', 'app'], from: ['tools', 'e2e'] },
  { target: LAYERS.slice(0, LAYERS.indexOf('hooks')).map((layer) => `src/${layer}`), from: ['src/theme'] },
  ...LAYERS.slice(0, -1).map((layer, index) => ({ target: `src/${layer}`, from: LAYERS.slice(index + 1).map((later) => `src/${later}`) }))
]

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', '.expo', 'android', 'ios'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // Both rules judge the file that an import resolves to, however its path is written.
    rules: { 'import/no-restricted-paths': ['error', { zones }], 'import/no-cycle': ['error', { ignoreExternal: true }] }
  },
  {
    // These layers run unchanged on the phone, in tests and in the tools.
    files: PORTABLE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: ['**/*.test.ts', '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: PLATFORM }] }
  }
])
