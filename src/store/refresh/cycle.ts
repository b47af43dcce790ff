import { isDueAnotherTry } from '@/src/feeds/catalogue/health'
import type { ClockRange } from '@/src/feeds/http/reader'
import { mustWait } from '@/src/feeds/http/status'
import type { Source, Time } from '@/src/types'

import { hasFailed, isWave, type Attempt, type Failure } from './verdicts'

/** What is known since the last timed refresh or pull. Retries, and the fetch of a source that has just come on, add to it. */
export class Cycle {
  /** The ids of sources that need no further request. */
  readonly settled: Set<string>
  private readonly failures: Failure[] = []
  private answerCount = 0
  private readonly clocksByPublisher = new Map<string, ClockRange>()

  constructor(skipped: Source[] = []) {
    this.settled = new Set(skipped.map(({ id }) => id))
  }

  note(attempt: Attempt): void {
    if (hasFailed(attempt)) return void this.failures.push(attempt)
    const { feed, outcome } = attempt
    this.answerCount++
    this.settled.add(feed.id)
    if (outcome.hostClock) this.clocksByPublisher.set(feed.publisher, outcome.hostClock)
  }

  get hostClocks(): ClockRange[] {
    return [...this.clocksByPublisher.values()]
  }

  /** Every request counts, retries too, or a network that loses most of them would look sound once each feed had got through. */
  get mostHostsFail(): boolean {
    return this.failures.length > this.answerCount && isWave(this.failures)
  }

  /** The sources that are still to be asked. A replaced feed has its daily try only once the network has proved sound. */
  owed(sources: Source[], now: Time): Source[] {
    const isNetworkSound = this.answerCount > 0 && !this.mostHostsFail
    const isWanted = (source: Source): boolean => source.enabled || (source.replaced && isNetworkSound && isDueAnotherTry(source, now))
    return sources.filter((source) => isWanted(source) && !this.settled.has(source.id) && !mustWait(source, now))
  }
}
