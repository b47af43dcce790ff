import { NEVER_FETCHED } from '@/src/feeds/http/status'
import type { CatalogueEntry, Feed, FeedStatus, Source, SourceChoices } from '@/src/types'

export const MAX_ENABLED_SOURCES = 50
export const NO_CHOICES: SourceChoices = { custom: [], switches: {} }

/** The reader's own choices come first. Defaults take the room that is left, which a change of country can make too small. */
export function listSources(
  { catalogue, defaults }: { catalogue: CatalogueEntry[]; defaults: CatalogueEntry[] },
  { custom, switches }: SourceChoices,
  statuses: Record<string, FeedStatus>
): Source[] {
  const chosen = [...custom.filter(({ id }) => switches[id] !== false), ...catalogue.filter(({ id }) => switches[id])]
  const on = new Set([...chosen, ...defaults.filter(({ id }) => !(id in switches))].slice(0, MAX_ENABLED_SOURCES).map(({ id }) => id))
  const toSource = (feed: Feed, builtIn: boolean): Source => ({
    ...feed,
    ...(statuses[feed.id] ?? NEVER_FETCHED),
    builtIn,
    enabled: on.has(feed.id)
  })
  const defaultsFirst = new Set([...defaults, ...catalogue])
  return [...custom.map((feed) => toSource(feed, false)), ...[...defaultsFirst].map((feed) => toSource(feed, true))]
}

export const enabledSources = (sources: Source[]): Source[] => sources.filter(({ enabled }) => enabled)
