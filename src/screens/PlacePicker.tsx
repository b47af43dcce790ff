import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'

import { ChoiceRow } from '@/src/components/common/ChoiceRow'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Page } from '@/src/components/common/Page'
import { SearchField } from '@/src/components/common/SearchField'
import { COUNTRIES } from '@/src/feeds/catalogue/countries'
import { countryName } from '@/src/locales/countryNames'
import { LANGUAGE, t } from '@/src/locales/translate'
import { goBack, type PlaceKind } from '@/src/navigation/actions'
import { searchPlaces, searchRegions, type Place } from '@/src/search/placeSearch'
import { app, useApp } from '@/src/store/instance'
import { REGIONS, type Region } from '@/src/types'

function findPlaces(kind: PlaceKind, query: string, chosen: string): Place[] {
  const countries = COUNTRIES.map((code) => ({ code, name: countryName(code, LANGUAGE) }))
  const regions = REGIONS.map((code) => ({ code, name: t(`regions.${code}`) }))
  return kind === 'region' ? searchRegions(regions, countries, query, chosen) : searchPlaces(countries, query, chosen)
}

export function PlacePickerScreen(): ReactElement {
  const kind: PlaceKind = useLocalSearchParams().kind === 'region' ? 'region' : 'country'
  const chosen = useApp((state) => state.preferences[kind])
  const [query, setQuery] = useState('')
  const sources = useApp((state) => state.sources)
  const covered = new Set(sources.map((source) => source[kind]))
  const places = findPlaces(kind, query, chosen)

  function choose(code: string): void {
    if (code !== chosen) void (kind === 'region' ? app.preferences.set({ region: code as Region }) : app.preferences.setCountry(code))
    goBack()
  }

  return (
    <Page pushed title={t(`settings.${kind}`)}>
      <SearchField label={t('place.search')} query={query} onChange={setQuery} />
      <FlashList
        key={query}
        data={places}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        keyExtractor={({ code }) => code}
        ListEmptyComponent={<EmptyState icon="map-search-outline" message={t('place.noMatch')} />}
        renderItem={({ item }) => (
          <ChoiceRow
            label={item.name}
            hint={item.foundBy ?? (covered.has(item.code) ? undefined : t('place.noFeeds'))}
            chosen={item.code === chosen}
            onPress={() => choose(item.code)}
          />
        )}
      />
    </Page>
  )
}
