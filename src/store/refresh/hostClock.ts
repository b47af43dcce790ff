import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

import type { FeedOutcome } from '@/src/feeds/http/reader'

/** Under the hour by which a wrong time zone shifts a clock that was set by hand. */
const TOLERANCE = 30 * millisecondsInMinute
/** One feed may list coming events, so dates in the future count only if several feeds have them. */
const FEWEST_FEEDS_WITHOUT_HEADER = 3

/** Of two in the middle, the one nearer to zero. */
function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b)
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]]
  return Math.abs(low) < Math.abs(high) ? low : high
}

/** Items can only show that the clock is behind, and by more than any mistaken time zone explains. */
function aheadByItems(outcome: FeedOutcome): number[] {
  if (outcome.result !== 'read') return []
  const ahead = outcome.feed.items.flatMap(({ publishedAt }) => (publishedAt === null ? [] : publishedAt - outcome.endedAt))
  if (ahead.length === 0) return []
  return [median(ahead) > millisecondsInDay ? ahead.reduce((most, one) => Math.max(most, one)) : 0]
}

/** How far the hosts' clocks are ahead of the phone's, by the answers to one refresh. */
export class HostClock {
  private readonly byHeader: number[] = []
  private readonly byItems: number[] = []

  note(outcome: FeedOutcome): void {
    if (outcome.result === 'failed') return
    if (outcome.hostClockAhead === null) this.byItems.push(...aheadByItems(outcome))
    else this.byHeader.push(outcome.hostClockAhead)
  }

  get hasDateHeaders(): boolean {
    return this.byHeader.length > 0
  }

  /** Zero if the two are near enough, and null if no answer tells. */
  offset(): number | null {
    const fromItems = this.byItems.length >= FEWEST_FEEDS_WITHOUT_HEADER ? this.byItems : this.byItems.map(() => 0)
    const samples = this.hasDateHeaders ? this.byHeader : fromItems
    if (samples.length === 0) return null
    const offset = median(samples)
    return Math.abs(offset) > TOLERANCE ? offset : 0
  }

  /** One host alone disagrees with the offset in use, and may itself be the one that is wrong. */
  isInDoubt(offsetInUse: number): boolean {
    return this.byHeader.length === 1 && Math.abs(this.byHeader[0] - offsetInUse) > TOLERANCE
  }
}
