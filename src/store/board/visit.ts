import type { Viewport } from '@/src/layout/geometry'
import type { Storage } from '@/src/storage/storage'
import { NO_MARKS, type Marks, type Time, type ViewState } from '@/src/types'

import type { AppStore } from '../state'
import { isLongAgo } from './absence'
import { CatchUp } from './catchUp'
import { MarkerTargets } from './markerTargets'
import { onReturn, withOpened } from './marks'
import { Places } from './places'

const STORE_DELAY_MS = 5000

/** What is known of the reader: where they are in each view, what they have met, and whether they are catching up. */
export class Visit {
  readonly places: Places
  readonly markerTargets = new MarkerTargets()
  marks: Marks = NO_MARKS
  viewport: Viewport | null = null
  visible = false
  /** That of the view in use. */
  private catchUp: CatchUp | null = null
  private storeTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly store: AppStore,
    private readonly storage: Storage,
    private readonly now: () => Time
  ) {
    this.places = new Places(storage)
  }

  async load(): Promise<void> {
    // Earlier releases did not store when the reader last looked, but their last refresh is near that.
    const { rankedAt } = this.store.getState()
    const [marks] = await Promise.all([this.storage.marks.read(), this.places.load(rankedAt)])
    this.marks = { ...marks, lastVisibleAt: marks.lastVisibleAt ?? rankedAt }
    if (this.visible) this.marks = onReturn(this.marks, this.now())
  }

  show(): void {
    this.visible = true
    this.marks = onReturn(this.marks, this.now())
    const isCatchingUp = this.catchUp !== null && !this.catchUp.isOver && !isLongAgo(this.catchUp.startedAt, this.now())
    if (!isCatchingUp) this.catchUp = null
  }

  hide(): void {
    this.save()
    this.visible = false
  }

  /** Each time that a view comes on screen it may have to catch up. */
  catchUpOf(viewKey: string): CatchUp {
    if (this.catchUp?.viewKey !== viewKey) {
      this.noteSeen()
      this.catchUp = new CatchUp(viewKey, this.places.of(viewKey), this.now())
    }
    return this.catchUp
  }

  noteTouch(): void {
    this.catchUp?.noteTouch()
  }

  noteOpened(storyId: string | null): void {
    const { board } = this.store.getState()
    const story = board?.stories.find(({ id }) => id === storyId)
    if (!board || !story) return
    this.marks = withOpened(this.marks, story, board.newsAt)
    void this.storage.marks.write(this.marks)
  }

  place(): ViewState | undefined {
    return this.places.of(this.store.getState().board?.viewKey ?? '')
  }

  notePlace(change: Partial<ViewState>): void {
    this.places.update(this.store.getState().board!.viewKey, change)
    this.storeTimer ??= setTimeout(() => this.save(), STORE_DELAY_MS)
  }

  updateMarkers(): void {
    const { markers: shown } = this.store.getState()
    const place = this.place()
    const markers = place && this.viewport && this.visible ? this.markerTargets.look(place, this.viewport, shown) : []
    if (JSON.stringify(markers) !== JSON.stringify(shown)) this.store.setState({ markers })
  }

  save(): void {
    clearTimeout(this.storeTimer)
    this.storeTimer = undefined
    this.noteSeen()
    const { board, news, loaded } = this.store.getState()
    if (!loaded || !board) return
    void this.places.store(news)
    void this.storage.marks.write(this.marks)
    void this.storage.board.write(board.view.liveOnly ? null : { viewKey: board.viewKey, stories: board.stories })
  }

  /** The old board does not count as seen, so a glance while offline does not cancel the catch-up. */
  private noteSeen(): void {
    if (!this.visible) return
    this.marks = { ...this.marks, lastVisibleAt: this.now() }
    if (this.catchUp?.hasShownResults) this.places.update(this.catchUp.viewKey, { seenAt: this.now() })
  }
}
