import { useEffect, useState } from 'react'
import { Gesture, type NativeGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { app, useApp } from '@/src/store/instance'
import { scopeStatus } from '@/src/store/refresh/scopeStatus'
import type { AppState } from '@/src/store/state'

export const PULL_TO_REFRESH_PT = 80
const PULL_SLOP_PT = 12
/** The board stays still a moment after the finger lifts, which also covers the step from a tap to its sheet. */
const LINGER_MS = 300

const hasFoundNoNetwork = (state: AppState): boolean => (state.progress?.done ?? 0) > 0 && scopeStatus(state).problem === 'offline'

function createTouchHold(): { hold(): void; letGo(wasPull?: boolean): void } {
  let linger: ReturnType<typeof setTimeout> | undefined
  return {
    hold() {
      clearTimeout(linger)
      app.board.setTouching(true)
    },
    letGo(wasPull) {
      clearTimeout(linger)
      linger = setTimeout(app.board.setTouching, LINGER_MS, false, wasPull)
    }
  }
}

export interface Pull {
  gesture: PanGesture
  /** The scroll view's own gesture, which runs alongside. */
  scrolling: NativeGesture
  distance: SharedValue<number>
  /** A refresh that the reader pulled for has yet to bring its first results, and has not turned out to be offline. */
  waiting: boolean
}

/** Follows a finger on the board: any touch holds the board still, and a drag down from the top refreshes. */
export function usePullGesture(scrollY: SharedValue<number>): Pull {
  const distance = useSharedValue(0)
  const fromTop = useSharedValue(false)
  const [pulledAt, setPulledAt] = useState<Pick<AppState, 'rankedAt'> | null>(null)
  const waiting = useApp((state) => pulledAt?.rankedAt === state.rankedAt && !hasFoundNoNetwork(state))

  const [{ hold, letGo }] = useState(createTouchHold)

  function release(pulled: boolean): void {
    letGo(pulled)
    if (!pulled) return
    setPulledAt({ rankedAt: app.store.getState().rankedAt })
    // The spinner gets its frame before the requests go out.
    setTimeout(() => app.refresh('pull').finally(() => setPulledAt(null)))
  }

  useEffect(() => letGo, [letGo])

  const scrolling = Gesture.Native()
  const gesture = Gesture.Pan()
    .activeOffsetY(PULL_SLOP_PT)
    .simultaneousWithExternalGesture(scrolling)
    .onBegin(() => {
      fromTop.set(scrollY.get() < 1)
      scheduleOnRN(hold)
    })
    .onUpdate(({ translationY }) => {
      if (fromTop.get()) distance.set(scrollY.get() >= 1 ? 0 : Math.max(0, translationY))
    })
    .onFinalize((_event, completed) => {
      scheduleOnRN(release, completed && distance.get() >= PULL_TO_REFRESH_PT)
      distance.set(withTiming(0))
    })
    .withTestId('pull')

  return { gesture, scrolling, distance, waiting }
}
