import { wasTooSlow, type FeedOutcome, type ReadFeed } from '@/src/feeds/http/reader'
import { MOST_AT_ONCE, type RequestLimit } from '@/src/feeds/http/requestLimit'
import type { Source } from '@/src/types'

import { reachedHost, type Attempt } from './verdicts'

interface Parts {
  /** The sources still wanted, in the order to ask them. Called before each request, so it may change as the queue runs. */
  wanted(): Source[]
  readFeed: ReadFeed
  limit: RequestLimit
  onAttempt(attempt: Attempt): void
}

/** The requests of one round. It asks each source once, and once more, alone, if its download ran out of time among others. */
export class FetchQueue {
  /** By source id, in the order that they started. A request under way is null. */
  private readonly requests = new Map<string, Attempt | null>()
  private readonly idsToAskAlone = new Set<string>()
  private readonly turns = new Set<Promise<unknown>>()
  private isWaitingForTurn = false
  private readonly controller = new AbortController()

  constructor(private readonly parts: Parts) {}

  get stopped(): boolean {
    return this.controller.signal.aborted
  }

  /** The requests that have ended, in the order that they started. */
  get attempts(): Attempt[] {
    return [...this.requests.values()].filter((attempt) => attempt !== null)
  }

  get hasFirstWaveEnded(): boolean {
    const wave = [...this.requests.values()].slice(0, MOST_AT_ONCE)
    return wave.length === MOST_AT_ONCE && !wave.includes(null)
  }

  get progress(): { done: number; total: number } {
    return { done: this.attempts.length, total: this.requests.size + this.waiting().length }
  }

  /** Starts requests as the limit allows. The source is chosen when its turn comes, so only one turn is waited for at a time. */
  fill(): void {
    if (this.isWaitingForTurn || !this.next()) return
    this.isWaitingForTurn = true
    const turn: Promise<unknown> = this.parts.limit.inTurn(() => this.takeTurn()).then(() => this.turns.delete(turn))
    this.turns.add(turn)
  }

  /** Sources whose requests have ended may be asked again. */
  forgetEnded(): void {
    for (const { feed } of this.attempts) this.requests.delete(feed.id)
  }

  /** Requests under way are abandoned, and count as never made. */
  stop(): void {
    this.controller.abort()
  }

  get isEmpty(): boolean {
    return this.turns.size === 0
  }

  async untilEmpty(): Promise<void> {
    this.fill()
    while (!this.isEmpty) await Promise.all(this.turns)
  }

  /** Asks a source apart from the queue, only to learn whether the network works. */
  async reaches(source: Source): Promise<boolean> {
    return reachedHost({ feed: source, outcome: await this.parts.limit.inTurn(() => this.read(source)) })
  }

  private read({ url, validators, country, publisherCountry }: Source): Promise<FeedOutcome> {
    return this.parts.readFeed(url, { signal: this.controller.signal, validators, country: publisherCountry ?? country })
  }

  private waiting(): Source[] {
    return this.parts.wanted().filter(({ id }) => !this.requests.has(id))
  }

  private next(): Source | undefined {
    const idsUnderWay = [...this.requests.keys()].filter((id) => this.requests.get(id) === null)
    if (this.stopped || idsUnderWay.some((id) => this.idsToAskAlone.has(id))) return undefined
    return this.waiting().find(({ id }) => idsUnderWay.length === 0 || !this.idsToAskAlone.has(id))
  }

  private async takeTurn(): Promise<void> {
    this.isWaitingForTurn = false
    const source = this.next()
    if (!source) return
    const request = this.ask(source)
    this.fill()
    await request
    this.fill()
  }

  private async ask(feed: Source): Promise<void> {
    const { limit, onAttempt } = this.parts
    const isAlone = limit.isOneAtATime || this.idsToAskAlone.has(feed.id)
    this.requests.set(feed.id, null)
    const outcome = await this.read(feed)
    if (this.stopped) return
    limit.adjustTo(outcome)
    if (wasTooSlow(outcome) && !isAlone) {
      this.requests.delete(feed.id)
      this.idsToAskAlone.add(feed.id)
    } else {
      const attempt = { feed, outcome }
      this.requests.set(feed.id, attempt)
      onAttempt(attempt)
    }
  }
}
