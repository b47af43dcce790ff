import { isDueAnotherTry } from '@/src/feeds/catalogue/health'
import { keepsFailing, mustWait } from '@/src/feeds/http/status'
import type { Source, Time } from '@/src/types'

/** The response time assumed for a feed that has never answered. */
const USUAL_RESPONSE_MS = 1000

const expectedMs = ({ lastStatus, responseMs }: Source): number =>
  lastStatus === 'error' ? Number.MAX_VALUE : (responseMs ?? USUAL_RESPONSE_MS)
const quickestFirst = (sources: Source[]): Source[] => sources.sort((a, b) => expectedMs(a) - expectedMs(b))

/** From one timed refresh or pull to the next. Retries, and the fetch of a source that has just come on, belong to the cycle in force. */
export class Cycle {
  /** Sources that need no further request: they answered, or failed through their own fault. */
  readonly settled = new Set<string>()
  readonly answered = new Set<string>()

  /** A pull skips the sources that keep failing. */
  restart(trigger: 'cycle' | 'pull', sources: Source[]): void {
    this.settled.clear()
    if (trigger === 'pull')
      for (const source of sources) if (source.replaced || (source.enabled && keepsFailing(source))) this.settled.add(source.id)
  }

  noteAnswer(id: string): void {
    this.settled.add(id)
    this.answered.add(id)
  }

  noteDropped(id: string): void {
    this.settled.delete(id)
    this.answered.delete(id)
  }

  /** Quickest first, so that one slow host does not hold up the others. */
  owed(sources: Source[], now: Time): Source[] {
    const isWanted = (source: Source): boolean => source.enabled || (source.replaced && isDueAnotherTry(source, now))
    return quickestFirst(sources.filter((source) => isWanted(source) && !this.settled.has(source.id) && !mustWait(source, now)))
  }

  /** A source that is on and has answered in this cycle, which can show whether the network works. */
  knownToWork(sources: Source[]): Source | undefined {
    return quickestFirst(sources.filter(({ id, enabled }) => enabled && this.answered.has(id) && this.settled.has(id)))[0]
  }
}
