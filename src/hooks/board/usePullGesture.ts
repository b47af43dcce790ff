import { useEffect, useState } from 'react'
import { Gesture, type NativeGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { app } from '@/src/store/instance'

export const PULL_TO_REFRESH_PT = 80
const PULL_SLOP_PT = 12
/** The board stays still a moment after the finger lifts, which also covers the step from a tap to its sheet. */
const LINGER_MS = 300

let linger: ReturnType<typeof setTimeout> | undefined

function hold(): void {
  clearTimeout(linger)
  app.board.setHold('touch', true)
}

function letGo(): void {
  clearTimeout(linger)
  linger = setTimeout(app.board.setHold, LINGER_MS, 'touch', false)
}

export interface Pull {
  gesture: PanGesture
  /** The scroll view's own gesture, which runs alongside. */
  scrolling: NativeGesture
  distance: SharedValue<number>
  /** A refresh that the reader pulled for is under way. */
  waiting: boolean
}

/** Follows a finger on the board: any touch holds the board still, and a drag down from the top refreshes. */
export function usePullGesture(scrollY: SharedValue<number>): Pull {
  const distance = useSharedValue(0)
  const fromTop = useSharedValue(false)
  const [waiting, setWaiting] = useState(false)

  function release(pulled: boolean): void {
    letGo()
    if (!pulled) return
    setWaiting(true)
    // The spinner gets its frame before the requests go out.
    setTimeout(() => app.refresh('pull').finally(() => setWaiting(false)))
  }

  useEffect(() => letGo, [])

  const scrolling = Gesture.Native()
  const gesture = Gesture.Pan()
    .activeOffsetY(PULL_SLOP_PT)
    .simultaneousWithExternalGesture(scrolling)
    .onBegin(() => {
      fromTop.set(scrollY.get() <= 0)
      scheduleOnRN(hold)
    })
    .onUpdate(({ translationY }) => {
      if (fromTop.get()) distance.set(scrollY.get() > 0 ? 0 : Math.max(0, translationY))
    })
    .onFinalize((_event, completed) => {
      scheduleOnRN(release, completed && distance.get() >= PULL_TO_REFRESH_PT)
      distance.set(withTiming(0))
    })

  return { gesture, scrolling, distance, waiting }
}
