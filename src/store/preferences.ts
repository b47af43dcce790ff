import { regionOf } from '@/src/feeds/catalogue/countries'
import { SCOPES, type Preferences } from '@/src/types'

import { hasStories } from './board/emptyBoard'
import type { AppStore, Services } from './state'

export interface PreferenceActions {
  load(): Promise<void>
  set(patch: Partial<Preferences>): Promise<void>
  setCountry(country: string): Promise<void>
  clearFilters(): Promise<void>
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

export function createPreferences(store: AppStore, { storage, deviceCountry, now }: Services): PreferenceActions {
  // Every write carries all of them, so the filters work on a full disk and a later write makes up for a failed one.
  let changes: Partial<Preferences> = {}
  const withChanges = (stored: Preferences | null): Preferences => ({ ...(stored ?? defaultPreferences(deviceCountry)), ...changes })

  async function set(patch: Partial<Preferences>): Promise<void> {
    changes = { ...changes, ...patch }
    store.setState(({ preferences }) => ({ preferences: { ...preferences, ...patch } }))
    await storage.preferences.update(withChanges).catch(() => store.setState({ notice: { kind: 'changeFailed' } }))
  }

  return {
    set,
    load: async () => store.setState({ preferences: withChanges(await storage.preferences.read()) }),
    setCountry: (country) => set({ country, region: regionOf(country) }),
    clearFilters() {
      const { news, preferences } = store.getState()
      const cleared = { category: 'All', liveOnly: false } as const
      const narrowestFirst = SCOPES.slice(0, SCOPES.indexOf(preferences.scope) + 1).reverse()
      const scope = narrowestFirst.find((wider) => hasStories(news, { ...preferences, ...cleared, scope: wider }, now()))
      return set({ ...cleared, scope: scope ?? 'global' })
    }
  }
}
