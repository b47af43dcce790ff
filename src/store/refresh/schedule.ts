import { millisecondsInMinute } from 'date-fns/constants'

import type { Time } from '@/src/types'

import type { AppStore } from '../state'

export interface Schedule {
  /** Timed refreshes run in the foreground only. One that fell due in the background runs on return. */
  setForeground(foreground: boolean): void
}

export function createSchedule(store: AppStore, now: () => Time, refresh: () => void): Schedule {
  let inForeground = false
  let lastCycleAt = -Infinity
  let timer: ReturnType<typeof setTimeout> | undefined

  function runCycle(): void {
    lastCycleAt = now()
    refresh()
    plan()
  }

  function plan(): void {
    clearTimeout(timer)
    if (!inForeground) return
    const elapsed = now() - lastCycleAt
    const wait = store.getState().preferences.refreshMinutes * millisecondsInMinute - elapsed
    // A clock that was set back says nothing of how long it has really been.
    if (wait <= 0 || elapsed < 0) runCycle()
    else timer = setTimeout(runCycle, wait)
  }

  store.subscribe(({ preferences }, before) => preferences.refreshMinutes !== before.preferences.refreshMinutes && plan())

  return {
    setForeground(foreground) {
      inForeground = foreground
      plan()
    }
  }
}
