import { addNetworkStateListener } from 'expo-network'
import { useEffect } from 'react'

import { app, useApp } from '@/src/store/instance'

import { useForeground } from './useForeground'

/** Tells the store when the app is in the foreground, and what the system says of the network. */
export function useAppLifecycle(): void {
  const loaded = useApp((state) => state.loaded)
  const foreground = useForeground()

  useEffect(() => {
    if (!loaded || !foreground) return
    app.schedule.setForeground(true)
    return () => app.schedule.setForeground(false)
  }, [loaded, foreground])

  useEffect(() => {
    let last: string | undefined
    const subscription = addNetworkStateListener(({ isConnected, isInternetReachable, type }) => {
      // Android repeats itself at every change of signal strength, which must not restart the retries.
      const state = [isConnected, isInternetReachable, type].join()
      if (state !== last) app.schedule.setConnected(isConnected !== false)
      last = state
    })
    return () => subscription.remove()
  }, [])
}
