import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

import { app, useApp } from '@/src/store/instance'
import type { Article, Category } from '@/src/types'

export function useBookmark(article: Article, sourceName: string, category: Category): { isSaved: boolean; toggle: () => void } {
  const isSaved = useApp(({ saved }) => saved.some(({ articleId }) => articleId === article.id))

  function toggle(): void {
    if (isSaved) return void app.saved.remove(article.id)
    void app.saved.save(article, sourceName, category)
    void impactAsync(ImpactFeedbackStyle.Light)
  }

  return { isSaved, toggle }
}
