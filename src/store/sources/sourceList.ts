import { followAddressChanges } from '@/src/feeds/catalogue/addressChanges'
import { deadFeedIds } from '@/src/feeds/catalogue/health'
import { NEVER_FETCHED } from '@/src/feeds/http/status'
import { feedIdentity } from '@/src/feeds/links/address'
import type { CatalogueEntry, Feed, Home, Source, SourceChoices } from '@/src/types'

import type { AppState, AppStore, Services } from '../state'
import { publisherOf } from './publishers'

export const MAX_ENABLED_SOURCES = 50
/** Some feeds give a whole paragraph as their title. */
const LONGEST_NAME = 60

export interface SourceList {
  /** Sets state that the list of sources follows from, and the list with it. */
  setState(patch: Partial<AppState>): void
  /** Whether the limit keeps any default feed off. */
  hasWaitingDefaults(): boolean
}

interface BuiltIn {
  catalogue: CatalogueEntry[]
  defaults: CatalogueEntry[]
  /** Those that would be defaults if they worked. */
  replaced: CatalogueEntry[]
}

export const enabledSources = (sources: Source[]): Source[] => sources.filter(({ enabled }) => enabled)

export const isFull = (sources: Source[]): boolean => enabledSources(sources).length >= MAX_ENABLED_SOURCES

function shortName(name: string): string {
  const characters = [...name]
  return characters.length > LONGEST_NAME ? `${characters.slice(0, LONGEST_NAME).join('').trimEnd()}…` : name
}

/** The defaults that the reader has neither switched, nor added by hand before the catalogue had them. */
function untouchedDefaults({ defaults }: BuiltIn, { custom, switches }: SourceChoices): CatalogueEntry[] {
  const added = new Set(custom.map(({ url }) => feedIdentity(url)))
  return defaults.filter(({ id, url }) => !(id in switches) && !added.has(feedIdentity(url)))
}

/** The reader's own choices come first. Defaults take the room that is left, which a change of country can make too small. */
function enabledIds(builtIn: BuiltIn, choices: SourceChoices): Set<string> {
  const { custom, switches, freedPlaces = 0 } = choices
  const chosen = [...custom.filter(({ id }) => switches[id] !== false), ...builtIn.catalogue.filter(({ id }) => switches[id])]
  const places = Math.min(MAX_ENABLED_SOURCES, Math.max(chosen.length, MAX_ENABLED_SOURCES - freedPlaces))
  return new Set([...chosen, ...untouchedDefaults(builtIn, choices)].slice(0, places).map(({ id }) => id))
}

function listSources(builtIn: BuiltIn, { choices, statuses }: AppState): Source[] {
  const { catalogue, defaults, replaced } = builtIn
  const { custom, switches } = choices
  const on = enabledIds(builtIn, choices)
  const toSource = (feed: Feed, isBuiltIn: boolean): Source => ({
    ...feed,
    ...(statuses[feed.id] ?? NEVER_FETCHED),
    builtIn: isBuiltIn,
    enabled: on.has(feed.id),
    replaced: !(feed.id in switches) && replaced.some(({ id }) => id === feed.id)
  })
  const defaultsFirst = [...new Map([...defaults, ...catalogue].map((feed) => [feed.id, feed])).values()]
  return [
    ...custom.map((feed) =>
      toSource({ ...feed, name: shortName(feed.name), publisher: publisherOf(feed, defaultsFirst, custom, statuses) }, false)
    ),
    ...defaultsFirst.map((feed) => toSource(feed, true))
  ]
}

export function createSourceList(store: AppStore, services: Services): SourceList {
  let known: { key: string; builtIn: BuiltIn } | undefined

  function builtInFor(home: Home, deadIds: string[]): BuiltIn {
    const key = [home.country, home.region, ...deadIds].join()
    if (known?.key === key) return known.builtIn
    const defaults = services.defaults(home, deadIds)
    const catalogue = services.catalogue(home)
    const wouldBeDefault = (id: string): boolean =>
      services
        .defaults(
          home,
          deadIds.filter((other) => other !== id)
        )
        .some((feed) => feed.id === id)
    const replaced = catalogue.filter(
      (feed) => deadIds.includes(feed.id) && !defaults.some(({ id }) => id === feed.id) && wouldBeDefault(feed.id)
    )
    known = { key, builtIn: { catalogue, defaults, replaced } }
    return known.builtIn
  }

  function builtInOf({ preferences, statuses, choices }: AppState): BuiltIn {
    // A feed that the reader switched by hand keeps its place, dead or not.
    return builtInFor(
      preferences,
      deadFeedIds(statuses).filter((id) => !(id in choices.switches))
    )
  }

  return {
    setState(patch) {
      const before = store.getState()
      const state = { ...before, ...patch }
      if (!state.loaded) return store.setState(patch)
      if (!before.loaded) state.statuses = followAddressChanges(state.statuses, services.catalogue(state.preferences))
      const lastBuiltIn = known?.builtIn
      const builtIn = builtInOf(state)
      const isSame = builtIn === lastBuiltIn && state.choices === before.choices && state.statuses === before.statuses
      store.setState(isSame ? patch : { ...patch, statuses: state.statuses, sources: listSources(builtIn, state) })
    },
    hasWaitingDefaults() {
      const state = store.getState()
      const builtIn = builtInOf(state)
      const on = enabledIds(builtIn, state.choices)
      return untouchedDefaults(builtIn, state.choices).some(({ id }) => !on.has(id))
    }
  }
}
