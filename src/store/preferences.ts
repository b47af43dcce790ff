import { regionOf } from '@/src/feeds/catalogue/countries'
import type { Preferences } from '@/src/types'

import type { SourceList } from './sources/sourceList'
import type { AppStore, Services } from './state'

export interface PreferenceActions {
  load(): Promise<void>
  set(patch: Partial<Preferences>): Promise<void>
  setCountry(country: string): Promise<void>
  /** The scope is not a filter, and stays. */
  clearFilters(): Promise<void>
}

interface Parts {
  sourceList: SourceList
  fetchNewSources(): void
  replanRefreshes(): void
}

export const defaultPreferences = (country: string): Preferences => ({
  scope: 'global',
  country,
  region: regionOf(country),
  category: 'All',
  liveOnly: false,
  refreshMinutes: 5,
  reduceMotion: null
})

export function createPreferences(store: AppStore, { storage, deviceCountry }: Services, parts: Parts): PreferenceActions {
  // Every write carries all of them, so the filters work on a full disk and a later write makes up for a failed one.
  let changes: Partial<Preferences> = {}
  const withChanges = (stored: Preferences | null): Preferences => ({ ...(stored ?? defaultPreferences(deviceCountry)), ...changes })

  async function set(patch: Partial<Preferences>): Promise<void> {
    changes = { ...changes, ...patch }
    parts.sourceList.setState({ preferences: { ...store.getState().preferences, ...patch } })
    if (patch.country || patch.region) parts.fetchNewSources()
    if (patch.refreshMinutes) parts.replanRefreshes()
    await storage.preferences.update(withChanges).catch(() => store.setState({ notice: { kind: 'changeFailed' } }))
  }

  async function load(): Promise<void> {
    const stored = await storage.preferences.read()
    parts.sourceList.setState({ preferences: withChanges(stored) })
    // The phone's language gives the home country once. On a full disk the next start tries again.
    if (!stored) storage.preferences.update(withChanges).catch(() => {})
  }

  return {
    set,
    load,
    setCountry: (country) => set({ country, region: regionOf(country) }),
    clearFilters: () => set({ category: 'All', liveOnly: false })
  }
}
