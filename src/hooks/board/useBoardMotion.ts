import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

import { driftedLayout } from '@/src/layout/drift/drift'
import { advanceMotion, carryOver, nextShifts, startMotion, type Motion, type Shifts } from '@/src/layout/drift/motion'
import { app } from '@/src/store/instance'

import { REFRESH_MS, type DrawQueue } from './useDrawnBubbles'

/** The curve of the bubbles' own "ease-in-out" transitions. Kept under reduced motion too, since a jump would lose the reader's place. */
const GLIDE = { duration: REFRESH_MS, easing: Easing.bezier(0.42, 0, 0.58, 1), reduceMotion: ReduceMotion.Never }

export interface BoardMotion {
  motion: SharedValue<Motion>
  shifts: SharedValue<Shifts>
}

/** Drifts the bubbles on the UI thread, with no render per frame, and tells the store where they are twice a second. */
export function useBoardMotion(queue: DrawQueue, scrollY: SharedValue<number>, viewportHeight: number, drifting: boolean): BoardMotion {
  const { keys, serial, isRefresh } = queue
  const { layout, scroll } = queue.board
  const top = scroll.y
  const [firstMotion] = useState(() => startMotion(layout, keys, viewportHeight, Date.now(), serial))
  const motion = useSharedValue(firstMotion)
  const shifts = useSharedValue<Shifts>({})
  const carriedShare = useSharedValue(0)
  const moving = useRef({ layout, serial })

  const report = useCallback((reported: number, x: number[], y: number[]): void => {
    const { current } = moving
    if (reported === current.serial) app.board.drifted(current.layout, driftedLayout(current.layout, { x, y }).circles)
  }, [])

  const draw = useCallback(
    (from: number, to: number): void => {
      'worklet'
      const next = nextShifts(motion.get(), shifts.get(), carriedShare.get(), from, to)
      if (next) shifts.set(next)
    },
    [motion, shifts, carriedShare]
  )

  const drawAllAndReport = useCallback((): void => {
    'worklet'
    draw(-Infinity, Infinity)
    const current = motion.get()
    scheduleOnRN(report, current.serial, current.drift.x.slice(), current.drift.y.slice())
  }, [draw, motion, report])

  useLayoutEffect(() => {
    if (moving.current.serial === serial) return
    moving.current = { layout, serial }
    const next = startMotion(layout, keys, viewportHeight, Date.now(), serial)
    scheduleOnUI(() => {
      'worklet'
      if (isRefresh) shifts.set(carryOver(next, motion.get(), shifts.get()))
      motion.set(next)
      carriedShare.set(isRefresh ? 1 : 0)
      if (isRefresh) carriedShare.set(withTiming(0, GLIDE))
      // The drift's next report clears the shifts that are out of sight.
      else if (drifting) draw(top, top + viewportHeight)
      else shifts.set({})
    })
  }, [layout, keys, serial, isRefresh, viewportHeight, drifting, motion, shifts, carriedShare, top, draw])

  useAnimatedReaction(
    () => carriedShare.get(),
    (share, before) => {
      if (before !== null && share !== before) draw(-Infinity, Infinity)
    }
  )

  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet'
    const due = advanceMotion(motion.get(), timeSincePreviousFrame ?? 0)
    if (due === 'report') drawAllAndReport()
    else if (due === 'draw') draw(scrollY.get(), scrollY.get() + viewportHeight)
  }, false)

  useEffect(() => {
    if (!drifting) return
    frames.setActive(true)
    return () => {
      frames.setActive(false)
      scheduleOnUI(drawAllAndReport)
    }
  }, [drifting, frames, drawAllAndReport])

  return { motion, shifts }
}
