import { millisecondsInMinute } from 'date-fns/constants'

import type { Time } from '@/src/types'

import type { AppStore } from '../state'
import type { Refresher, Trigger } from './refresh'

/** Decides when to refresh. Every refresh starts here. */
export interface Schedule {
  refresh(trigger: Trigger): Promise<number>
  /** Timed refreshes and retries run in the foreground only. One that fell due in the background runs on return. */
  setForeground(foreground: boolean): void
  /** What the system says of the network. */
  setConnected(connected: boolean): void
  /** Follows a new refresh interval. */
  replan(): void
}

/** What the reader has stored. Parts of it may have been unreadable at the start. */
interface ReaderData {
  /** Whether it is known which feeds are on. Until then none may be asked. */
  areFeedsKnown(): boolean
  readAgain(): Promise<void>
}

const FIRST_RETRY_MS = 5000
const LONGEST_RETRY_MS = 60_000

export function createSchedule(store: AppStore, now: () => Time, refresher: Refresher, readerData: ReaderData): Schedule {
  let inForeground = false
  let lastCycleAt = -Infinity
  let retryMs = FIRST_RETRY_MS
  let cycleTimer: ReturnType<typeof setTimeout> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function refresh(trigger: Trigger): Promise<number> {
    if (!store.getState().loaded) return 0
    clearTimeout(retryTimer)
    if (!readerData.areFeedsKnown()) await readerData.readAgain()
    else if (trigger !== 'owed') void readerData.readAgain()
    const asked = readerData.areFeedsKnown() ? await refresher.refresh(trigger) : 0
    planRetry()
    planCycle()
    return asked
  }

  /** The system can be wrong about being offline, and only a request can show it, even if no source is owed. */
  const askAgain = (): void => void refresh(store.getState().offline && !refresher.hasOwedSources() ? 'cycle' : 'owed')

  function planRetry(): void {
    clearTimeout(retryTimer)
    const isNeeded = refresher.hasOwedSources() || store.getState().offline
    if (!isNeeded) retryMs = FIRST_RETRY_MS
    else if (inForeground && !refresher.isFetching()) retryTimer = setTimeout(retry, retryMs)
  }

  function retry(): void {
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS)
    askAgain()
  }

  /** The network may be back, so requests that hang on the old one are not waited for. */
  function retryNow(): void {
    retryMs = FIRST_RETRY_MS
    if (store.getState().offline) refresher.interrupt()
    askAgain()
  }

  function untilNextCycle(): number {
    const elapsed = now() - lastCycleAt
    // A clock that was set back says nothing of how long it has really been.
    return elapsed < 0 ? 0 : store.getState().preferences.refreshMinutes * millisecondsInMinute - elapsed
  }

  /** On a slow link a round can outlast the interval. The cycle then waits for it, or the last feeds would never be reached. */
  function planCycle(): void {
    clearTimeout(cycleTimer)
    if (!inForeground || refresher.isFetching()) return
    if (untilNextCycle() > 0) return void (cycleTimer = setTimeout(planCycle, untilNextCycle()))
    lastCycleAt = now()
    void refresh('cycle')
  }

  return {
    refresh,
    replan: planCycle,
    setForeground(foreground) {
      inForeground = foreground
      if (foreground && untilNextCycle() > 0) retryNow()
      planCycle()
      if (foreground) return
      clearTimeout(retryTimer)
      // Requests cannot be trusted across a suspension: their timers all fire on return.
      refresher.interrupt()
    },
    setConnected(connected) {
      refresher.setConnected(connected)
      if (!inForeground) return
      if (connected) retryNow()
      else planRetry()
    }
  }
}
