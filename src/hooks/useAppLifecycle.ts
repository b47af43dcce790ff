import { RobotoCondensed_500Medium } from '@expo-google-fonts/roboto-condensed/500Medium'
import { loadAsync } from 'expo-font'
import { addNetworkStateListener } from 'expo-network'
import { useEffect, useState } from 'react'

import { app, useApp } from '@/src/store/instance'
import { BUBBLE_FONT } from '@/src/theme'

import { useForeground } from './useForeground'

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame)

function load(): Promise<void> {
  return app.load({
    // A phone does not lay text out again when its font arrives. If the font fails, the system's is used.
    canDraw: loadAsync({ [BUBBLE_FONT]: RobotoCondensed_500Medium }).catch(() => {}),
    untilDrawn: async () => void (await nextFrame().then(nextFrame))
  })
}

/** Loads the store, and tells it when the app is in the foreground, and what the system says of the network. */
export function useAppLifecycle(): void {
  const loaded = useApp((state) => state.loaded)
  const foreground = useForeground()

  // Begun in the first render, so that storage is read while the screens mount.
  useState(load)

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
