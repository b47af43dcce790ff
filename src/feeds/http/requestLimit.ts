import pLimit from 'p-limit'
import { TIMEOUT_MS, wasTooSlow, type FeedOutcome } from './reader'

export const MOST_AT_ONCE = 6

/** With twice as many downloads under way, a slower body would run out of time, and a quicker answer would still not be slow. */
const SLOW_BODY_MS = TIMEOUT_MS / 2
const QUICK_ANSWER_MS = TIMEOUT_MS / 4

/** How many feeds are fetched at once. Downloads share the link, so on a slow one six all run out of time where one would not. */
export class RequestLimit {
  readonly inTurn = pLimit(MOST_AT_ONCE)
  private hasDownloaded = false
  private silentCount = 0

  get isOneAtATime(): boolean {
    return this.inTurn.concurrency === 1
  }

  adjustTo(outcome: FeedOutcome): void {
    const { concurrency: atOnce, activeCount: underWay } = this.inTurn
    // A download that was quick with the link to itself says nothing of how six would fare.
    const hasRoomForMore = outcome.result === 'read' && outcome.responseMs < QUICK_ANSWER_MS && underWay >= atOnce
    this.hasDownloaded ||= outcome.result === 'read'
    if (wasTooSlow(outcome) || outcome.bodyMs > SLOW_BODY_MS) this.set(Math.floor(atOnce / 2))
    else if (hasRoomForMore) this.set(atOnce + 1)
    else if (outcome.result === 'failed' && outcome.timedOut === 'headers' && !this.hasDownloaded) this.adjustToSilence()
  }

  reset(): void {
    this.set(MOST_AT_ONCE)
    this.hasDownloaded = false
    this.silentCount = 0
  }

  /**
   * Silence is usually the host's, but a clogged link or a buffering proxy holds back even the headers.
   * So the second silent wave is followed by one request alone. If that is silent too, the link was not the limit.
   */
  private adjustToSilence(): void {
    const wave = Math.ceil(++this.silentCount / MOST_AT_ONCE)
    if (wave === 2) this.set(this.inTurn.concurrency - 1)
    if (wave === 3) this.set(MOST_AT_ONCE)
  }

  private set(atOnce: number): void {
    this.inTurn.concurrency = Math.max(1, Math.min(atOnce, MOST_AT_ONCE))
  }
}
