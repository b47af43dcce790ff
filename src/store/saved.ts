import type { Storage } from '@/src/storage/storage'
import type { SavedArticle, Time } from '@/src/types'

import { createOptimisticValue } from './optimisticValue'
import type { AppStore } from './state'

export interface SavedActions {
  load(): Promise<void>
  save(article: Omit<SavedArticle, 'savedAt'>): Promise<void>
  /** Removals that follow each other under one notice are undone together. */
  remove(articleId: string): Promise<void>
}

/** The place is counted from the oldest end, which later saves do not shift. */
function withItem(list: SavedArticle[], item: SavedArticle, olderCount: number = list.length): SavedArticle[] {
  if (list.some(({ articleId }) => articleId === item.articleId)) return list
  const index = Math.max(0, list.length - olderCount)
  return [...list.slice(0, index), item, ...list.slice(index)]
}

export function createSaved(store: AppStore, storage: Storage, now: () => Time): SavedActions {
  const stored = createOptimisticValue(storage.saved, [], (saved) => store.setState({ saved }))

  async function insert(item: SavedArticle, olderCount?: number): Promise<void> {
    if (!(await stored.change((list) => withItem(list, item, olderCount)))) store.setState({ notice: { kind: 'saveFailed' } })
  }

  return {
    load: stored.load,
    save: (article) => insert({ ...article, savedAt: now() }),
    async remove(articleId) {
      const { saved, notice } = store.getState()
      const index = saved.findIndex((item) => item.articleId === articleId)
      if (index < 0) return
      const earlier = notice?.kind === 'removed' ? notice : null
      const undo = (): void => {
        void insert(saved[index], saved.length - 1 - index)
        earlier?.undo()
      }
      store.setState({ notice: { kind: 'removed', count: (earlier?.count ?? 0) + 1, undo } })
      const removed = await stored.change((list) => list.filter((item) => item.articleId !== articleId))
      if (!removed) store.setState({ notice: { kind: 'changeFailed' } })
    }
  }
}
