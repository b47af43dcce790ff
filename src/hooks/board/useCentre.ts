import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated'

import type { Circle } from '@/src/types'

import { centreOf, type Point, type Stage } from './useBoardMotion'

/** Most bubbles are out of sight, where moving in steps this long saves most of a frame's work. */
const UNSEEN_STEP_PT = 0.5

/** Where to draw a bubble. */
export function useCentre(circle: Circle, { scene, progress, scrollY, viewportHeight }: Stage): SharedValue<Point> {
  const drawn = useSharedValue<Point>({ x: circle.x, y: circle.y })
  useAnimatedReaction(
    () => centreOf(scene.get(), progress.get(), circle.id),
    (centre) => {
      if (!centre) return
      const { x, y } = drawn.get()
      const inSight = Math.abs(centre.y - scrollY.get() - viewportHeight / 2) < viewportHeight / 2 + circle.radius
      if (Math.hypot(centre.x - x, centre.y - y) > (inSight ? 0 : UNSEEN_STEP_PT)) drawn.set(centre)
    }
  )
  return drawn
}
