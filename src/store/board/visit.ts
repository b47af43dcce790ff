import type { Viewport } from '@/src/layout/geometry'
import type { Storage } from '@/src/storage/storage'
import type { Time, ViewState } from '@/src/types'

import type { AppStore } from '../state'
import { isLongAgo } from './absence'
import { CatchUp } from './catchUp'
import { Places } from './places'

const STORE_DELAY_MS = 5000

/** Follows what the reader has in sight: it keeps the markers true, stores their place, and knows whether they are catching up. */
export class Visit {
  readonly places: Places
  viewport: Viewport | null = null
  visible = false
  /** That of the view in use. */
  catchUp: CatchUp | null = null
  private storeTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly store: AppStore,
    private readonly storage: Storage,
    private readonly now: () => Time
  ) {
    this.places = new Places(storage)
  }

  /** Each time that a view comes on screen it may have to catch up. */
  catchUpOf(viewKey: string): CatchUp {
    if (this.catchUp?.viewKey !== viewKey) this.catchUp = new CatchUp(viewKey, this.places.of(viewKey), this.now())
    return this.catchUp
  }

  setVisible(visible: boolean): void {
    if (!visible) this.storePlaces()
    this.visible = visible
    const isCatchingUp = this.catchUp !== null && !this.catchUp.isOver && !isLongAgo(this.catchUp.startedAt, this.now())
    if (visible && !isCatchingUp) this.catchUp = null
    this.updateMarkers()
  }

  place(): ViewState | undefined {
    return this.places.of(this.store.getState().board?.viewKey ?? '')
  }

  notePlace(change: Partial<ViewState>): void {
    this.places.update(this.store.getState().board!.viewKey, change)
    this.updateMarkers()
    this.storeTimer ??= setTimeout(() => this.storePlaces(), STORE_DELAY_MS)
  }

  /** A view counts as seen only once it is up to date, so a glance while offline does not cancel the catch-up. */
  noteSeen(): void {
    if (this.visible && this.catchUp?.isOver) this.places.update(this.catchUp.viewKey, { seenAt: this.now() })
  }

  updateMarkers(): void {
    const { board, markers: before } = this.store.getState()
    const markers = board && this.viewport && this.visible ? this.places.look(board.viewKey, this.viewport) : []
    if (JSON.stringify(markers) !== JSON.stringify(before)) this.store.setState({ markers })
  }

  storePlaces(): void {
    clearTimeout(this.storeTimer)
    this.storeTimer = undefined
    const { board, news, loaded } = this.store.getState()
    if (!loaded || !board) return
    this.noteSeen()
    void this.places.store(news)
    void this.storage.board.write(board.view.liveOnly ? null : { viewKey: board.viewKey, stories: board.stories })
  }
}
