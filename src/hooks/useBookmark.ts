import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useRef } from 'react'

import { app, useApp } from '@/src/store/instance'
import type { Category, SourcedArticle } from '@/src/types'

/** A second tap this soon is half of a double tap, not a change of mind. */
const DOUBLE_TAP_MS = 350

export function useBookmark(
  { article, feed }: SourcedArticle,
  summary: string,
  category: Category
): { isSaved: boolean; toggle: () => void } {
  const { id: articleId, title, link, publishedAt } = article
  const isSaved = useApp(({ saved }) => saved.some((item) => item.articleId === articleId))
  const tappedAt = useRef(-Infinity)

  function toggle(): void {
    if (Math.abs(Date.now() - tappedAt.current) < DOUBLE_TAP_MS) return
    tappedAt.current = Date.now()
    if (isSaved) return void app.saved.remove(articleId)
    void app.saved.save({ articleId, title, summary, link, sourceName: feed.name, category, publishedAt })
    // A phone with nothing to vibrate rejects.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
  }

  return { isSaved, toggle }
}
