import { useEffect, useState } from 'react'

import { app, useApp } from '@/src/store/instance'
import type { Time } from '@/src/types'

/** The time, renewed every `intervalMs` while `ticking`, and at once when ticking starts or the clock is corrected. */
export function useNow(intervalMs: number, ticking: boolean): Time {
  const clockOffset = useApp((state) => state.clockOffset)
  const [now, setNow] = useState(app.now)

  useEffect(() => {
    if (!ticking) return
    const tick = (): void => setNow(app.now())
    const first = setTimeout(tick)
    const timer = setInterval(tick, intervalMs)
    return () => {
      clearTimeout(first)
      clearInterval(timer)
    }
  }, [intervalMs, ticking, clockOffset])

  return now
}
