import type { Article, Category, SavedArticle } from '@/src/types'

import { createOptimisticValue } from './optimisticValue'
import type { AppStore, Services } from './state'

export interface SavedActions {
  load(): Promise<void>
  save(article: Article, sourceName: string, category: Category): Promise<void>
  remove(articleId: string): Promise<void>
}

/** The place is counted from the oldest end, which later saves do not shift. */
function withItem(list: SavedArticle[], item: SavedArticle, olderCount: number = list.length): SavedArticle[] {
  if (list.some(({ articleId }) => articleId === item.articleId)) return list
  const index = Math.max(0, list.length - olderCount)
  return [...list.slice(0, index), item, ...list.slice(index)]
}

export function createSaved(store: AppStore, { storage, now }: Services): SavedActions {
  const stored = createOptimisticValue(storage.saved, [], (saved) => store.setState({ saved }))

  async function insert(item: SavedArticle, olderCount?: number): Promise<void> {
    if (!(await stored.change((list) => withItem(list, item, olderCount)))) store.setState({ notice: { kind: 'saveFailed' } })
  }

  return {
    load: stored.load,
    save: ({ id, title, summary, link, publishedAt }, sourceName, category) =>
      insert({ articleId: id, title, summary, link, sourceName, category, publishedAt, savedAt: now() }),
    async remove(articleId) {
      const { saved } = store.getState()
      const index = saved.findIndex((item) => item.articleId === articleId)
      if (index < 0) return
      store.setState({ notice: { kind: 'removed', undo: () => insert(saved[index], saved.length - 1 - index) } })
      const removed = await stored.change((list) => list.filter((item) => item.articleId !== articleId))
      if (!removed) store.setState({ notice: { kind: 'changeFailed' } })
    }
  }
}
