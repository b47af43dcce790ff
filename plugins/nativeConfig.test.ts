import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const LIBRARY = 'node_modules/@react-native-async-storage/async-storage'
const USED_PERMISSIONS = ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET', 'android.permission.VIBRATE']

function ask(command, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return JSON.parse(execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args, '--json'], { env, encoding: 'utf8' }))
}

const { android, ios } = ask('cli', 'config', '--type', 'introspect')._internal.modResults
const { manifest } = android.manifest
const [application] = manifest.application

/** Gradle merges these into the app's manifest. */
function permissionsOfLibraries() {
  const { modules } = ask('autolinking', 'resolve', '--platform', 'android')
  const { dependencies } = ask('autolinking', 'react-native-config', '--platform', 'android')
  return [...modules.flatMap(({ projects }) => projects), ...Object.values(dependencies).map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name))
}

test('Android asks only for the network and haptics, whatever the template and the libraries add', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $)
  const blocked = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name'])
  const ofLibraries = permissionsOfLibraries()
  const asked = [...declared.map((entry) => entry['android:name']), ...ofLibraries].filter((name) => !blocked.includes(name))
  expect(ofLibraries).toContain('android.permission.VIBRATE')
  expect([...new Set(asked)].sort()).toEqual(USED_PERMISSIONS)
})

test('iOS asks for no permission and no entitlement', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([])
  expect(ios.entitlements).toEqual({})
})

test('nothing is backed up to a cloud', () => {
  expect(application.$['android:allowBackup']).toBe('false')
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true)
  expect(readFileSync(`${LIBRARY}/ios/RNCAsyncStorage.mm`, 'utf8')).toContain('@"RCTAsyncStorageExcludeFromBackup"')
})

test('over-the-air updates are off', () => {
  expect(application['meta-data']).toContainEqual({ $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' } })
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false)
})

test('the storage limit is raised under the name that AsyncStorage reads', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' })
  expect(readFileSync(`${LIBRARY}/android/config.gradle`, 'utf8')).toContain("'AsyncStorage_db_size_in_MB'")
})

test('a right-to-left phone does not mirror the board, whose positions count from the left', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false)
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false'
  })
})
