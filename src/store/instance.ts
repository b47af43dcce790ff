import AsyncStorage from '@react-native-async-storage/async-storage'
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { useStore } from 'zustand'

import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { createFeedClient } from '@/src/feeds/http/client'
import { homeCountryOf } from '@/src/feeds/catalogue/countries'
import { defaultSources } from '@/src/feeds/catalogue/defaults'
import { openStorage } from '@/src/storage/storage'
import { finishInSlices } from '@/src/work'

import { createApp } from './app'
import { preview } from './preview'
import type { AppState } from './state'

const locales = getLocales()

/** The app, wired to the device. */
export const app = createApp({
  client: createFeedClient({ fetch: (...request) => fetch(...request), now: () => Date.now() }),
  storage: openStorage(AsyncStorage, finishInSlices),
  now: () => Date.now(),
  hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  run: finishInSlices,
  deviceCountry: homeCountryOf(locales),
  builtInFeeds(home) {
    const previewed = preview.sources?.(home)
    return { catalogue: previewed ?? CATALOGUE, defaults: previewed ?? defaultSources(CATALOGUE, home, locales[0].languageCode ?? 'en') }
  }
})

export const useApp = <Slice>(select: (state: AppState) => Slice): Slice => useStore(app.store, select)
