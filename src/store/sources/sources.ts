import { cleanAddress, isSameFeed } from '@/src/feeds/links/address'
import type { FeedReader } from '@/src/feeds/http/reader'
import type { Feed, SourceChoices } from '@/src/types'

import { createOptimisticValue } from '../optimisticValue'
import type { Refresher } from '../refresh/refresh'
import { enabledSources, MAX_ENABLED_SOURCES, NO_CHOICES } from './sourceList'
import type { AppStore, Services } from '../state'

export type AddFeedProblem = 'empty' | 'not-https' | 'malformed' | 'listed' | 'limit' | 'unreachable' | 'invalid' | 'too-large' | 'unsaved'

export interface SourceActions {
  load(): Promise<void>
  setEnabled(id: string, enabled: boolean): Promise<void>
  /** Answers null once the feed is added. */
  add(typedAddress: string): Promise<AddFeedProblem | null>
  remove(id: string): Promise<void>
}

/** The middle tier: a feed that nobody has vetted is neither buried nor left to title every story. */
const CUSTOM_PRIORITY = 2

export function createSources(store: AppStore, services: Services, reader: FeedReader, refresher: Refresher): SourceActions {
  const stored = createOptimisticValue(services.storage.sourceChoices, NO_CHOICES, (choices) => store.setState({ choices }))
  const isFull = (): boolean => enabledSources(store.getState().sources).length >= MAX_ENABLED_SOURCES

  /** Defaults that the limit keeps off stay off, or one of them would take each place that the reader frees. */
  function defaultsOverLimit(): Record<string, boolean> {
    const { preferences, sources } = store.getState()
    const on = new Set(enabledSources(sources).map(({ id }) => id))
    const left = services.builtInFeeds(preferences).defaults.filter(({ id }) => !on.has(id))
    return Object.fromEntries(left.map(({ id }) => [id, false]))
  }

  async function change(edit: (choices: SourceChoices) => SourceChoices): Promise<void> {
    const keptOff = defaultsOverLimit()
    const changed = await stored.change(({ custom, switches }) => edit({ custom, switches: { ...keptOff, ...switches } }))
    if (!changed) store.setState({ notice: { kind: 'changeFailed' } })
  }

  function obstacleTo(url: string): AddFeedProblem | null {
    if (store.getState().sources.some((source) => isSameFeed(source.url, url))) return 'listed'
    return isFull() ? 'limit' : null
  }

  async function add(typedAddress: string): Promise<AddFeedProblem | null> {
    const address = cleanAddress(typedAddress)
    if ('problem' in address) return address.problem
    const { url } = address
    const obstacle = obstacleTo(url)
    if (obstacle) return obstacle

    const id = `custom-${(await services.hash(url)).slice(0, 16)}`
    reader.forget(url)
    const outcome = await reader.read(url)
    if (outcome.result === 'failed') return outcome.fault.reason === 'http' ? 'unreachable' : outcome.fault.reason
    if (outcome.result === 'unchanged' || outcome.feed.items.length === 0) return 'invalid'
    // The list can change during the fetch.
    const lateObstacle = obstacleTo(url)
    if (lateObstacle) return lateObstacle

    const { country, region } = store.getState().preferences
    const name = outcome.feed.title || new URL(url).hostname
    const { language } = outcome.feed
    const feed: Feed = { id, name, url, publisher: id, region, country, language, defaultCategory: null, priority: CUSTOM_PRIORITY }
    refresher.supply(id, outcome)
    const withFeed = ({ custom, switches }: SourceChoices): SourceChoices => ({
      custom: [feed, ...custom.filter((other) => other.id !== id)],
      switches: { ...switches, [id]: true }
    })
    return (await stored.change(withFeed)) ? null : 'unsaved'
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
