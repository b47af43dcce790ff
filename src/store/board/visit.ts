import type { Viewport } from '@/src/layout/geometry'
import type { Storage } from '@/src/storage/storage'
import type { Time, ViewState } from '@/src/types'

import type { AppStore } from '../state'
import { CatchUp } from './catchUp'
import { Places } from './places'

const STORE_DELAY_MS = 5000

/** Follows what the reader has in sight: it keeps the markers true, stores their place, and knows whether they are catching up. */
export class Visit {
  readonly places: Places
  viewport: Viewport | null = null
  visible = false
  /** That of the view in use, while it lasts. */
  catchUp: CatchUp | null = null
  private openViewKey: string | null = null
  private storeTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly store: AppStore,
    private readonly storage: Storage,
    private readonly now: () => Time
  ) {
    this.places = new Places(storage)
  }

  /** Does nothing if that view is already open. */
  open(viewKey: string): void {
    if (viewKey !== this.openViewKey) this.reopen(viewKey)
  }

  reopen(viewKey: string): void {
    this.openViewKey = viewKey
    this.catchUp = CatchUp.ifDue(this.places.of(viewKey), this.now())
  }

  endCatchUp(viewKey: string): void {
    this.openViewKey = viewKey
    this.catchUp = null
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
    const { board } = this.store.getState()
    if (this.visible && board?.viewKey === this.openViewKey && !this.catchUp) this.places.update(board.viewKey, { seenAt: this.now() })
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
