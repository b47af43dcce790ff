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

const FIRST_RETRY_MS = 5000
const LONGEST_RETRY_MS = 60_000

export function createSchedule(store: AppStore, now: () => Time, refresher: Refresher, beforeCycle: () => void): Schedule {
  let inForeground = false
  let lastCycleAt = -Infinity
  let retryMs = FIRST_RETRY_MS
  let cycleTimer: ReturnType<typeof setTimeout> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function planRetry(): void {
    clearTimeout(retryTimer)
    if (!refresher.hasOwedSources()) retryMs = FIRST_RETRY_MS
    else if (inForeground) retryTimer = setTimeout(retry, retryMs)
  }

  function retry(): void {
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS)
    void refresh('owed')
  }

  function refresh(trigger: Trigger): Promise<number> {
    if (!store.getState().loaded) return Promise.resolve(0)
    clearTimeout(retryTimer)
    if (trigger !== 'owed') beforeCycle()
    return refresher.refresh(trigger).finally(planRetry)
  }

  function runCycle(): void {
    lastCycleAt = now()
    void refresh('cycle')
    planCycle()
  }

  function untilNextCycle(): number {
    const elapsed = now() - lastCycleAt
    // A clock that was set back says nothing of how long it has really been.
    return elapsed < 0 ? 0 : store.getState().preferences.refreshMinutes * millisecondsInMinute - elapsed
  }

  function planCycle(): void {
    clearTimeout(cycleTimer)
    if (!inForeground) return
    if (untilNextCycle() <= 0) runCycle()
    else cycleTimer = setTimeout(runCycle, untilNextCycle())
  }

  /** The network may be back, so requests that hang on the old one are not waited for. */
  function tryAgain(): void {
    const offline = store.getState().problem?.kind === 'offline'
    retryMs = FIRST_RETRY_MS
    if (offline) refresher.interrupt()
    void refresh(offline && !refresher.hasOwedSources() ? 'cycle' : 'owed')
  }

  return {
    refresh,
    replan: planCycle,
    setForeground(foreground) {
      inForeground = foreground
      if (foreground && untilNextCycle() > 0) tryAgain()
      planCycle()
      if (foreground) return
      clearTimeout(retryTimer)
      // Requests cannot be trusted across a suspension: their timers all fire on return.
      refresher.interrupt()
    },
    setConnected(connected) {
      refresher.setConnected(connected)
      if (connected && inForeground) tryAgain()
    }
  }
}
