import { regionOf } from '@/src/feeds/catalogue/countries'
import type { FeedOutcome, ReadFeed } from '@/src/feeds/http/reader'
import { cleanAddress, isSameFeed, siteOf } from '@/src/feeds/links/address'
import { newestItems } from '@/src/stories/retention'
import type { Feed, FeedFault, Source, SourceChoices } from '@/src/types'

import { createOptimisticValue } from '../optimisticValue'
import type { AppStore, Services } from '../state'
import { enabledSources, MAX_ENABLED_SOURCES, NO_CHOICES, type SourceList } from './sourceList'

export type AddFeedResult =
  | { result: 'added'; feed: Feed; hasRecentItems: boolean }
  | { result: 'listed'; source: Source }
  | { result: 'failed'; fault: FeedFault }
  | { result: 'empty' | 'not-https' | 'malformed' | 'limit' | 'no-items' | 'unsaved' }

export interface SourceActions {
  load(): Promise<void>
  setEnabled(id: string, enabled: boolean): Promise<void>
  add(typedAddress: string): Promise<AddFeedResult>
  remove(id: string): Promise<void>
}

interface Parts {
  sourceList: SourceList
  readFeed: ReadFeed
  fetchNewSources(): void
  dropDeletedFeeds?(): Promise<void>
  /** Takes an answer that was fetched outside a refresh. */
  accept(feed: Feed, outcome: FeedOutcome): Promise<void>
}

/** The middle tier: a feed that nobody has vetted is neither buried nor left to title every story. */
const CUSTOM_PRIORITY = 2

export function createSources(
  store: AppStore,
  services: Services,
  { sourceList, readFeed, fetchNewSources, accept }: Parts
): SourceActions {
  const stored = createOptimisticValue(services.storage.sourceChoices, NO_CHOICES, (choices) => sourceList.setState({ choices }))
  const isFull = (): boolean => enabledSources(store.getState().sources).length >= MAX_ENABLED_SOURCES

  async function change(edit: (choices: SourceChoices) => SourceChoices): Promise<void> {
    // Defaults that the limit keeps off stay off, or one of them would take each place that the reader frees.
    const keptOff = Object.fromEntries(sourceList.defaultsOverLimit().map(({ id }) => [id, false]))
    const changed = await stored.change(({ custom, switches }) => edit({ custom, switches: { ...keptOff, ...switches } }))
    if (!changed) store.setState({ notice: { kind: 'changeFailed' } })
    fetchNewSources()
  }

  function obstacleTo(url: string): AddFeedResult | null {
    const source = store.getState().sources.find((listed) => isSameFeed(listed.url, url))
    if (source) return { result: 'listed', source }
    return isFull() ? { result: 'limit' } : null
  }

  async function add(typedAddress: string): Promise<AddFeedResult> {
    const address = cleanAddress(typedAddress)
    if ('problem' in address) return { result: address.problem }
    const { url } = address
    const obstacle = obstacleTo(url)
    if (obstacle) return obstacle

    const [hash, outcome] = await Promise.all([services.hash(url).catch(() => null), readFeed(url)])
    if (outcome.result === 'failed') return { result: 'failed', fault: outcome.fault }
    if (outcome.result === 'unchanged' || outcome.feed.items.length === 0) return { result: 'no-items' }
    if (hash === null) return { result: 'unsaved' }
    // The list can change during the fetch.
    const lateObstacle = obstacleTo(url)
    if (lateObstacle) return lateObstacle

    const id = `custom-${hash.slice(0, 16)}`
    const { country } = store.getState().preferences
    const { title, language, items } = outcome.feed
    const place = { country, region: regionOf(country) }
    const feed: Feed = {
      id,
      name: title || siteOf(url),
      url,
      publisher: id,
      ...place,
      language,
      defaultCategory: null,
      priority: CUSTOM_PRIORITY
    }
    const isStored = await stored.change(({ custom, switches }) => ({
      custom: [feed, ...custom.filter((other) => other.id !== id)],
      switches: { ...switches, [id]: true }
    }))
    if (!isStored) return { result: 'unsaved' }
    await accept(feed, outcome)
    return { result: 'added', feed, hasRecentItems: newestItems(items, services.now()).length > 0 }
  }

  return {
    load: stored.load,
    add,
    async setEnabled(id, enabled) {
      if (enabled && isFull()) return store.setState({ notice: { kind: 'sourceLimit' } })
      await change(({ custom, switches }) => ({ custom, switches: { ...switches, [id]: enabled } }))
    },
    remove: (id) =>
      change(({ custom, switches: { [id]: _removed, ...switches } }) => ({ custom: custom.filter((feed) => feed.id !== id), switches }))
  }
}
