import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { AddFeedField } from '@/src/components/sources/AddFeedField'
import { DeleteFeedDialog } from '@/src/components/sources/DeleteFeedDialog'
import { EmptyState } from '@/src/components/common/EmptyState'
import { SOURCES_NOTICES } from '@/src/components/common/NoticeBar'
import { SearchField } from '@/src/components/common/SearchField'
import { Page } from '@/src/components/common/Page'
import { SectionHeading } from '@/src/components/common/SectionHeading'
import { SourceRow } from '@/src/components/sources/SourceRow'
import { t } from '@/src/locales/translate'
import { sourceRows } from '@/src/search/sourceRows'
import { useApp } from '@/src/store/instance'
import { enabledSources, MAX_ENABLED_SOURCES } from '@/src/store/sources/sourceList'
import type { Source } from '@/src/types'

function SourceList(): ReactElement {
  const sources = useApp((state) => state.sources)
  // Fixed while the screen is open, so that a row does not leap away from the finger that switched it.
  const [listedAsOn] = useState(() => new Set(enabledSources(sources).map(({ id }) => id)))
  const homeCountry = useApp((state) => state.preferences.country)
  const [query, setQuery] = useState('')
  const [deleting, setDeleting] = useState<Source | null>(null)

  return (
    <>
      <AddFeedField />
      <SearchField label={t('sources.search')} query={query} onChange={setQuery} />
      <Text variant="bodySmall" style={styles.count}>
        {t('sources.count', { count: enabledSources(sources).length, limit: MAX_ENABLED_SOURCES })}
      </Text>
      <FlashList
        key={query}
        testID="source-list"
        data={sourceRows(sources, homeCountry, listedAsOn, query.trim())}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="magnify" message={t('sources.noMatch')} />}
        keyboardDismissMode="on-drag"
        getItemType={(row) => typeof row}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionHeading>{item}</SectionHeading> : <SourceRow source={item} onDelete={setDeleting} />
        }
      />
      {deleting && <DeleteFeedDialog source={deleting} onClose={() => setDeleting(null)} />}
    </>
  )
}

export function SourcesScreen(): ReactElement {
  const loaded = useApp((state) => state.loaded)
  return (
    <Page pushed ownNotices={SOURCES_NOTICES} title={t('sources.title')}>
      {loaded && <SourceList />}
    </Page>
  )
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 16, paddingBottom: 4 }
})
