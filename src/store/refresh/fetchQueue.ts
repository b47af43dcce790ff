import { PARALLEL_FETCHES, type FeedOutcome } from '@/src/feeds/http/reader'
import type { Source } from '@/src/types'

import type { Attempt } from './verdicts'

interface Parts {
  /** The sources still wanted, in the order to ask them. Called before each request, so it may change as the queue runs. */
  wanted(): Source[]
  read(source: Source, signal: AbortSignal): Promise<FeedOutcome>
  onAttempt(attempt: Attempt): void
}

/** The requests of one refresh, six at a time. It asks each source once, unless told to ask again. */
export class FetchQueue {
  /** In the order that the requests started. A request under way is null. */
  private readonly slots: (Attempt | null)[] = []
  private readonly asked = new Set<string>()
  private readonly underWay = new Map<string, Promise<void>>()
  private readonly controller = new AbortController()

  constructor(private readonly parts: Parts) {}

  get stopped(): boolean {
    return this.controller.signal.aborted
  }

  /** The requests that have ended, in the order that they started. */
  get attempts(): Attempt[] {
    return this.slots.filter((slot) => slot !== null)
  }

  /** The first requests, once they have all ended. */
  get firstWave(): Attempt[] | null {
    const wave = this.slots.slice(0, PARALLEL_FETCHES)
    return wave.length === PARALLEL_FETCHES && wave.every((slot) => slot !== null) ? wave : null
  }

  get progress(): { done: number; total: number } {
    return { done: this.asked.size - this.underWay.size, total: this.asked.size + this.waiting().length }
  }

  /** Starts as many requests as there is room for. */
  fill(): void {
    if (!this.stopped) for (const source of this.waiting().slice(0, PARALLEL_FETCHES - this.underWay.size)) this.start(source)
  }

  /** Sources whose requests have ended may be asked again. */
  forgetEnded(): void {
    for (const id of this.asked) if (!this.underWay.has(id)) this.asked.delete(id)
  }

  /** Requests under way are abandoned, and count as never made. */
  stop(): void {
    this.controller.abort()
  }

  async untilEmpty(): Promise<void> {
    for (this.fill(); this.underWay.size > 0;) await Promise.all(this.underWay.values())
  }

  /** Asks a source apart from the queue, only to learn whether it answers. */
  async answers(source: Source): Promise<boolean> {
    return (await this.parts.read(source, this.controller.signal)).result !== 'failed'
  }

  private waiting(): Source[] {
    return this.parts.wanted().filter(({ id }) => !this.asked.has(id))
  }

  private start(feed: Source): void {
    const slot = this.slots.push(null) - 1
    const request = this.parts.read(feed, this.controller.signal).then((outcome) => {
      this.underWay.delete(feed.id)
      if (this.stopped) return
      this.parts.onAttempt((this.slots[slot] = { feed, outcome }))
      this.fill()
    })
    this.asked.add(feed.id)
    this.underWay.set(feed.id, request)
  }
}
