import { useEffect, useRef, useState } from 'react'
import { Easing, ReduceMotion, useFrameCallback, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { advanceDrift, driftedLayout, startDrift, type Drift } from '@/src/layout/drift/drift'
import { app } from '@/src/store/instance'
import type { Board } from '@/src/store/state'
import type { ViewLayout } from '@/src/types'

/** Kept under reduced motion too: it is slight, and a jump would lose the reader's place. */
export const REFRESH_TIMING = { duration: 600, easing: Easing.inOut(Easing.quad), reduceMotion: ReduceMotion.Never }

const STORE_POSITIONS_MS = 15_000

export interface Point {
  x: number
  y: number
}

/** Lives on the UI thread. */
interface Scene {
  serial: number
  /** Each bubble's index in `drift`. */
  slots: Record<string, number>
  drift: Drift
  /** Where bubbles were drawn as the last refresh came: they glide from there, or fade out there. */
  origins: Record<string, Point>
}

export interface Stage {
  scene: SharedValue<Scene>
  /** From 0 to 1 over a refresh. */
  progress: SharedValue<number>
  scrollY: SharedValue<number>
  viewportHeight: number
}

export function centreOf({ slots, drift, origins }: Scene, progress: number, id: string): Point | undefined {
  'worklet'
  const slot = slots[id]
  const origin = origins[id]
  if (slot === undefined) return origin
  const x = drift.x[slot]
  const y = drift.y[slot]
  return origin && progress < 1 ? { x: origin.x + (x - origin.x) * progress, y: origin.y + (y - origin.y) * progress } : { x, y }
}

function sceneOf(layout: ViewLayout, viewportHeight: number, serial: number): Scene {
  const slots = Object.fromEntries(layout.circles.map(({ id }, slot) => [id, slot]))
  return { serial, slots, drift: startDrift(layout, viewportHeight, Date.now()), origins: {} }
}

/** Moves the bubbles on the UI thread, with no render per frame, and tells the store where they are when it asks. */
export function useScene({ layout }: Board, scrollY: SharedValue<number>, viewportHeight: number, drifting: boolean): Stage {
  const [firstScene] = useState(() => sceneOf(layout, viewportHeight, 0))
  const scene = useSharedValue(firstScene)
  const progress = useSharedValue(1)
  const staged = useRef({ layout, serial: 0 })

  useEffect(() => {
    if (staged.current.layout === layout) return
    staged.current = { layout, serial: staged.current.serial + 1 }
    const next = sceneOf(layout, viewportHeight, staged.current.serial)
    scheduleOnUI(() => {
      'worklet'
      const before = scene.get()
      const origins: Scene['origins'] = {}
      for (const id of Object.keys(before.slots)) origins[id] = centreOf(before, progress.get(), id)!
      scene.set({ ...next, origins })
      progress.set(0)
      progress.set(withTiming(1, REFRESH_TIMING))
    })
  }, [layout, viewportHeight, scene, progress])

  useEffect(() => {
    app.board.followDrift((board) => {
      if (board.layout !== staged.current.layout) return null
      const { serial, drift } = scene.get()
      return serial === staged.current.serial ? driftedLayout(board.layout, drift) : null
    })
  }, [scene])

  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet'
    scene.modify((current) => {
      advanceDrift(current.drift, timeSincePreviousFrame ?? 0)
      return current
    })
  }, false)

  useEffect(() => {
    if (!drifting) return
    frames.setActive(true)
    const timer = setInterval(app.board.storePositions, STORE_POSITIONS_MS)
    return () => {
      frames.setActive(false)
      clearInterval(timer)
      void app.board.storePositions()
    }
  }, [drifting, frames])

  return { scene, progress, scrollY, viewportHeight }
}
