import { MOST_DEFAULT_SOURCES } from '@/src/feeds/catalogue/defaults'
import type { SourceChoices } from '@/src/types'

import { createOptimisticValue } from '../optimisticValue'
import type { AppStore, Services } from '../state'
import { createFeedAdder, type AdderParts } from './addFeed'
import { enabledSources, isFull, MAX_ENABLED_SOURCES, type SourceList } from './sourceList'
import { NO_SOURCES, type AddFeedResult, type FeedForm } from './sourcesState'

export interface SourceActions {
  load(): Promise<void>
  setEnabled(id: string, enabled: boolean): Promise<void>
  typeAddress(address: string): void
  /** Its result also stays in the form, until the reader types again. */
  add(typedAddress: string): Promise<AddFeedResult>
  remove(id: string): Promise<void>
}

interface Parts extends AdderParts {
  sourceList: SourceList
  fetchNewSources(): void
}

/** Beyond the room that a default set leaves anyway, a freed place goes to a waiting default. */
const MOST_FREED_PLACES = MAX_ENABLED_SOURCES - MOST_DEFAULT_SOURCES

export function createSources(store: AppStore, services: Services, { sourceList, fetchNewSources, ...parts }: Parts): SourceActions {
  const stored = createOptimisticValue(services.storage.sourceChoices, NO_SOURCES.choices, (choices) => sourceList.setState({ choices }))
  const setForm = (patch: Partial<FeedForm>): void => store.setState(({ feedForm }) => ({ feedForm: { ...feedForm, ...patch } }))

  /** Were waiting defaults to take each place that the reader frees, there would never be room for another source. */
  function freedPlacesAfter(id: string, enabled: boolean): number {
    if (!sourceList.hasWaitingDefaults()) return 0
    const othersOn = enabledSources(store.getState().sources).filter((source) => source.id !== id).length
    return Math.min(MOST_FREED_PLACES, MAX_ENABLED_SOURCES - othersOn - (enabled ? 1 : 0))
  }

  /** Stores an edit that leaves one source on or off, and answers whether it could. */
  function change(id: string, enabled: boolean, edit: (choices: SourceChoices) => SourceChoices): Promise<boolean> {
    const freedPlaces = freedPlacesAfter(id, enabled)
    return stored.change((choices) => ({ ...edit(choices), freedPlaces }))
  }

  function afterChange(isStored: boolean): void {
    if (!isStored) store.setState({ notice: { kind: 'changeFailed' } })
    fetchNewSources()
  }

  const addFeed = createFeedAdder(store, services, parts, (feed) =>
    change(feed.id, true, ({ custom, switches }) => ({
      custom: [feed, ...custom.filter(({ id }) => id !== feed.id)],
      switches: { ...switches, [feed.id]: true }
    }))
  )

  return {
    load: stored.load,
    typeAddress: (address) => setForm({ address, outcome: null }),
    async add(typedAddress) {
      setForm({ address: typedAddress, checking: true, outcome: null })
      const outcome = await addFeed(typedAddress)
      const { address } = store.getState().feedForm
      setForm({ address: outcome.result === 'added' && address === typedAddress ? '' : address, checking: false, outcome })
      return outcome
    },
    async setEnabled(id, enabled) {
      if (enabled && isFull(store.getState().sources)) return store.setState({ notice: { kind: 'sourceLimit' } })
      afterChange(await change(id, enabled, ({ custom, switches }) => ({ custom, switches: { ...switches, [id]: enabled } })))
    },
    async remove(id) {
      const without = ({ custom, switches: { [id]: _removed, ...switches } }: SourceChoices): SourceChoices => ({
        custom: custom.filter((feed) => feed.id !== id),
        switches
      })
      afterChange(await change(id, false, without))
    }
  }
}
