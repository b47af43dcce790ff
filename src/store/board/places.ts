import type { Storage } from '@/src/storage/storage'
import type { News, Time, ViewState } from '@/src/types'

import { withoutExpired, type Views } from './views'

/** Keeps the reader's place in every view: where its bubbles stand, how far it is scrolled, and when it was last seen. */
export class Places {
  private views: Views = {}

  constructor(private readonly storage: Storage) {}

  /** `seenAt` stands in for views that release 1.0 stored without one. */
  async load(seenAt: Time | null): Promise<void> {
    const views = await this.storage.views.read()
    this.views = Object.fromEntries(Object.entries(views).map(([key, view]) => [key, { ...view, seenAt: view.seenAt ?? seenAt }]))
  }

  of(viewKey: string): ViewState | undefined {
    const view = this.views[viewKey]
    return view?.layout.circles.length ? view : undefined
  }

  update(viewKey: string, change: Partial<ViewState>): void {
    const view = this.views[viewKey] ?? { layout: { width: 0, circles: [] }, scrollY: 0, seenAt: 0 }
    this.views = { ...this.views, [viewKey]: { ...view, ...change } }
  }

  store(news: News): Promise<boolean> {
    this.views = withoutExpired(this.views, news)
    return this.storage.views.write(this.views)
  }
}
