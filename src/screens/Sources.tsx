import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { AddFeedField } from '@/src/components/sources/AddFeedField'
import { DeleteFeedDialog } from '@/src/components/sources/DeleteFeedDialog'
import { Page } from '@/src/components/common/Page'
import { SectionHeading } from '@/src/components/common/SectionHeading'
import { SourceRow } from '@/src/components/sources/SourceRow'
import { placeText } from '@/src/locales/sourceText'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { enabledSources, MAX_ENABLED_SOURCES } from '@/src/store/sources/sourceList'
import { fold } from '@/src/stories/text/folding'
import type { Source } from '@/src/types'

/** Headings and rows in one list: the reader's feeds, those that are on, then the rest by region and country. */
function listRows(sources: Source[], listedAsOn: Set<string>): (string | Source)[] {
  const groups = new Map<string, { order: string; members: Source[] }>()
  for (const source of sources) {
    const [tier, heading] = !source.builtIn
      ? [0, t('sources.custom')]
      : listedAsOn.has(source.id)
        ? [1, t('sources.on')]
        : [source.region === 'global' ? 2 : 3, placeText(source)]
    if (!groups.has(heading)) groups.set(heading, { order: tier + fold(heading), members: [] })
    groups.get(heading)!.members.push(source)
  }
  return [...groups].sort(([, a], [, b]) => (a.order < b.order ? -1 : 1)).flatMap(([heading, { members }]) => [heading, ...members])
}

function SourceList(): ReactElement {
  const sources = useApp((state) => state.sources)
  // Fixed while the screen is open, so that a row does not leap away from the finger that switched it.
  const [listedAsOn] = useState(() => new Set(enabledSources(sources).map(({ id }) => id)))
  const [deleting, setDeleting] = useState<Source | null>(null)

  return (
    <>
      <AddFeedField />
      <Text variant="bodySmall" style={styles.count}>
        {t('sources.count', { count: enabledSources(sources).length, limit: MAX_ENABLED_SOURCES })}
      </Text>
      <FlashList
        testID="source-list"
        data={listRows(sources, listedAsOn)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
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
    <Page pushed title={t('sources.title')}>
      {loaded && <SourceList />}
    </Page>
  )
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 16, paddingBottom: 4 }
})
