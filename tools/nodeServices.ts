import { createHash } from 'node:crypto'

import type { FeedClient } from '@/src/feeds/http/client'
import { createMemoryStore } from '@/src/storage/memory'
import { openStorage } from '@/src/storage/storage'
import type { Services } from '@/src/store/state'
import type { CatalogueEntry, Time } from '@/src/types'
import { runAtOnce } from '@/src/work'

/** What the app needs to run in Node, with all the given sources on. */
export const nodeServices = (client: FeedClient, sources: CatalogueEntry[], now: () => Time): Services => ({
  client,
  storage: openStorage(createMemoryStore(), runAtOnce),
  now,
  hash: async (text) => createHash('sha256').update(text).digest('hex'),
  run: runAtOnce,
  deviceCountry: 'US',
  language: 'en',
  catalogue: () => sources,
  defaults: () => sources
})
