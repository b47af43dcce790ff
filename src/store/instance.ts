import AsyncStorage from '@react-native-async-storage/async-storage'
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { useStore } from 'zustand'

import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { homeCountryOf } from '@/src/feeds/catalogue/countries'
import { catalogueLanguageOf, defaultSources } from '@/src/feeds/catalogue/defaults'
import { createFeedClient } from '@/src/feeds/http/client'
import { openStorage } from '@/src/storage/storage'
import { createSlicedRunner } from '@/src/work'

import { createApp } from './app'
import { preview } from './preview'
import { REQUEST_HEADERS } from './requestHeaders'
import type { AppState } from './state'

const locales = getLocales()
const language = catalogueLanguageOf(locales[0].languageCode ?? 'en')
const run = createSlicedRunner()

/** The app, wired to the device. */
export const app = createApp({
  client: createFeedClient({ fetch: (...request) => fetch(...request), now: () => Date.now(), headers: REQUEST_HEADERS }),
  storage: openStorage(AsyncStorage, run),
  now: () => Date.now(),
  hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  run,
  deviceCountry: homeCountryOf(locales),
  language,
  catalogue: (home) => preview.sources?.(home) ?? CATALOGUE,
  defaults: (home, deadIds) => preview.sources?.(home) ?? defaultSources(CATALOGUE, home, language, deadIds)
})

export const useApp = <Slice>(select: (state: AppState) => Slice): Slice => useStore(app.store, select)
