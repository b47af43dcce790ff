import { useEffect } from 'react'

import { app, useApp } from '@/src/store/instance'

import { useForeground } from './useForeground'

/** Time for the cached board to be drawn before feeds compete for the thread. */
const HEAD_START_MS = 300

export function useAppLifecycle(): void {
  const loaded = useApp((state) => state.loaded)
  const foreground = useForeground()

  useEffect(() => void app.load(), [])

  useEffect(() => {
    if (!loaded || !foreground) return
    const timer = setTimeout(app.schedule.setForeground, HEAD_START_MS, true)
    return () => {
      clearTimeout(timer)
      app.schedule.setForeground(false)
    }
  }, [loaded, foreground])
}
