import { deadFeedIds } from '@/src/feeds/catalogue/health'
import { keepsFailing, NEVER_FETCHED } from '@/src/feeds/http/status'
import { siteOf } from '@/src/feeds/links/address'
import type { CatalogueEntry, Feed, FeedStatus, Home, Source, SourceChoices } from '@/src/types'

import type { AppState, AppStore, Services } from '../state'

export const MAX_ENABLED_SOURCES = 50
export const NO_CHOICES: SourceChoices = { custom: [], switches: {} }

export interface SourceList {
  /** Sets state that the list of sources follows from, and the list with it. */
  setState(patch: Partial<AppState>): void
  /** The default feeds that the limit keeps off. */
  defaultsOverLimit(): CatalogueEntry[]
}

interface BuiltIn {
  catalogue: CatalogueEntry[]
  defaults: CatalogueEntry[]
  /** Those that would be defaults if they worked. */
  replaced: CatalogueEntry[]
}

export const enabledSources = (sources: Source[]): Source[] => sources.filter(({ enabled }) => enabled)

/** The sources that a refresh can be expected to hear from, with the given statuses. */
export const workingSources = (sources: Source[], statuses: Record<string, FeedStatus>): Source[] =>
  enabledSources(sources)
    .map((source) => ({ ...source, ...statuses[source.id] }))
    .filter((source) => !keepsFailing(source))

/** A custom feed belongs to the publisher whose site its articles link to. */
function withPublisher(feed: Feed, others: Feed[], statuses: Record<string, FeedStatus>): Feed {
  const site = statuses[feed.id]?.site
  const sibling = site && others.find(({ id, url }) => (statuses[id]?.site ?? (url.includes(site) && siteOf(url))) === site)
  return sibling ? { ...feed, publisher: sibling.publisher } : feed
}

/** The reader's own choices come first. Defaults take the room that is left, which a change of country can make too small. */
function listSources({ catalogue, defaults, replaced }: BuiltIn, { choices: { custom, switches }, statuses }: AppState): Source[] {
  const chosen = [...custom.filter(({ id }) => switches[id] !== false), ...catalogue.filter(({ id }) => switches[id])]
  const on = new Set([...chosen, ...defaults.filter(({ id }) => !(id in switches))].slice(0, MAX_ENABLED_SOURCES).map(({ id }) => id))
  const toSource = (feed: Feed, builtIn: boolean): Source => ({
    ...feed,
    ...(statuses[feed.id] ?? NEVER_FETCHED),
    builtIn,
    enabled: on.has(feed.id),
    replaced: !(feed.id in switches) && replaced.some(({ id }) => id === feed.id)
  })
  const defaultsFirst = [...new Map([...defaults, ...catalogue].map((feed) => [feed.id, feed])).values()]
  return [
    ...custom.map((feed) => toSource(withPublisher(feed, [...defaultsFirst, ...custom], statuses), false)),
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
      const lastBuiltIn = known?.builtIn
      const builtIn = builtInOf(state)
      const isSame = builtIn === lastBuiltIn && state.choices === before.choices && state.statuses === before.statuses
      store.setState(isSame ? patch : { ...patch, sources: listSources(builtIn, state) })
    },
    defaultsOverLimit() {
      const state = store.getState()
      const on = new Set(enabledSources(state.sources).map(({ id }) => id))
      return builtInOf(state).defaults.filter(({ id }) => !on.has(id))
    }
  }
}
