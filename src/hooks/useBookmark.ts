import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

import { summarySourceName } from '@/src/locales/storyText'
import { app, useApp } from '@/src/store/instance'
import type { StoryDetails } from '@/src/stories/ranking/details'
import type { Category, SavedArticle, SourcedArticle } from '@/src/types'

type Copy = Omit<SavedArticle, 'savedAt'>

interface Bookmark {
  isSaved: boolean
  toggle: () => void
}

function copyOf({ article, feed }: SourcedArticle, category: Category): Copy {
  const { id: articleId, title, summary, link, publishedAt } = article
  return { articleId, title, summary, link, sourceName: feed.name, category, publishedAt }
}

/** Save keeps `copy`, and Unsave removes the saved articles that match. */
function useBookmark(copy: Copy, matches: (item: SavedArticle) => boolean): Bookmark {
  const isSaved = useApp(({ saved }) => saved.some(matches))

  function save(): void {
    void app.saved.save(copy)
    // A phone with nothing to vibrate rejects.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
  }

  function unsave(): void {
    for (const { articleId } of app.store.getState().saved.filter(matches)) void app.saved.remove(articleId)
  }

  return { isSaved, toggle: isSaved ? unsave : save }
}

export function useArticleBookmark(row: SourcedArticle, category: Category): Bookmark {
  return useBookmark({ ...copyOf(row, category), articleOnly: true }, ({ articleId }) => articleId === row.article.id)
}

/**
 * Saves the headline's article. That differs from scope to scope and from hour to hour, so a save under another headline counts too,
 * until it has become earlier coverage.
 */
export function useStoryBookmark({ story, lead, summary, current }: StoryDetails): Bookmark {
  const ids = new Set(current.map(({ article }) => article.id))
  return useBookmark(
    { ...copyOf(lead, story.category), summary: summary?.text ?? '', summarySourceName: summarySourceName(summary, lead) },
    ({ articleId, articleOnly }) => (articleOnly ? articleId === lead.article.id : ids.has(articleId))
  )
}
