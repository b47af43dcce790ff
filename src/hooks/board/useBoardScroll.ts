import { useCallback, useLayoutEffect, useRef } from 'react'
import type Animated from 'react-native-reanimated'
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { app } from '@/src/store/instance'
import type { Board } from '@/src/store/state'

export interface BoardScroll {
  scroller: AnimatedRef<Animated.ScrollView>
  /** The scroll view's offset. */
  scrollY: SharedValue<number>
  onScroll: ScrollHandlerProcessed
}

const RETRY_MS = 16
/** A column that has become too short for the offset never gets there. */
const MOST_TRIES = 60

/** A scroll view rounds its offset to pixels. */
const isNear = (y: number, other: number): boolean => Math.abs(y - other) <= 1

/**
 * Scrolls to wherever the board says, and tells the store where the reader scrolls to.
 * Android runs a scroll before the mount that lengthens the column, and so stops short. The scroll is therefore repeated until the
 * view reports that it is there, and no offset is stored meanwhile. A hidden tab may not scroll, so it is tried again on return.
 */
export function useBoardScroll(scroll: Board['scroll'], onScreen: boolean): BoardScroll {
  const scroller = useAnimatedRef<Animated.ScrollView>()
  const scrollY = useSharedValue(0)
  const offsets = useRef<{ reported: number; wanted: number | null }>({ reported: 0, wanted: null })

  const report = useCallback((y: number): void => {
    const { current } = offsets
    current.reported = y
    if (current.wanted === null) app.board.scrolled(y)
    else if (isNear(y, current.wanted)) current.wanted = null
  }, [])

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y)
    scheduleOnRN(report, contentOffset.y)
  })

  useLayoutEffect(() => {
    const { current } = offsets
    let timer: ReturnType<typeof setTimeout> | undefined
    function jump(tries: number): void {
      const readerHasTakenOver = tries > 0 && app.store.getState().touching
      if (tries === MOST_TRIES || readerHasTakenOver) current.wanted = null
      if (current.wanted === null) return
      scroller.current?.scrollTo({ y: current.wanted, animated: false })
      timer = setTimeout(jump, RETRY_MS, tries + 1)
    }
    const y = app.board.scrollY()
    current.wanted = isNear(y, current.reported) ? null : y
    jump(0)
    return () => clearTimeout(timer)
  }, [scroll, scroller, onScreen])

  return { scroller, scrollY, onScroll }
}
