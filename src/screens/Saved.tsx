import { FlashList } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'

import { CategoryChips } from '@/src/components/common/CategoryChips'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Page } from '@/src/components/common/Page'
import { PromptDialog } from '@/src/components/common/PromptDialog'
import { SavedRow } from '@/src/components/saved/SavedRow'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import type { CategoryFilter, SavedArticle } from '@/src/types'

function SavedList(): ReactElement {
  const loaded = useApp((state) => state.loaded)
  const saved = useApp((state) => state.saved)
  const [category, setCategory] = useState<CategoryFilter>('All')
  const [offered, setOffered] = useState<SavedArticle | null>(null)
  const shown = saved.filter((item) => category === 'All' || item.category === category)

  const empty =
    saved.length === 0 ? (
      <EmptyState icon="bookmark-outline" message={t('saved.empty')} />
    ) : (
      <EmptyState
        icon="filter-off-outline"
        message={t('saved.noMatch')}
        steps={[{ label: t('saved.showAll'), onPress: () => setCategory('All') }]}
      />
    )

  return (
    <>
      {saved.length > 0 && <CategoryChips chosen={category} onChoose={setCategory} />}
      {shown.length > 0 ? (
        <FlashList
          key={category}
          testID="saved-list"
          data={shown}
          // Anchored, the list would keep a new or restored first item out of sight above the top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={({ articleId }) => articleId}
          renderItem={({ item }) => <SavedRow item={item} onLongPress={setOffered} />}
        />
      ) : (
        loaded && empty
      )}
      {offered && (
        <PromptDialog
          title={offered.title}
          action={{ label: t('saved.remove'), onPress: () => app.saved.remove(offered.articleId) }}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  )
}

export function SavedScreen(): ReactElement {
  const focused = useIsFocused()
  const [savesElsewhere, setSavesElsewhere] = useState(0)

  useEffect(() => {
    if (focused) return
    return app.store.subscribe(({ saved }, before) => {
      if (saved.length > before.saved.length) setSavesElsewhere((count) => count + 1)
    })
  }, [focused])

  return (
    <Page title={t('tabs.saved')}>
      {/* A new save starts the list afresh, since an old filter or scroll offset would hide it. */}
      <SavedList key={savesElsewhere} />
    </Page>
  )
}
