import { Gesture, type TapGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { bubbleAt, type Motion } from '@/src/layout/drift/motion'
import { markerAt, markerKey } from '@/src/layout/markers'
import { openStory } from '@/src/navigation/actions'
import { claimTap } from '@/src/navigation/doubleTap'
import { useApp } from '@/src/store/instance'

const TAP_SLOP_PT = 10
/** A slow press is still a tap: the board has no long press. */
const LONGEST_TAP_MS = 5000

interface Parts {
  motion: SharedValue<Motion>
  scrollY: SharedValue<number>
  /** Set to the key of the marker or bubble under the finger. */
  pressedKey: SharedValue<string | null>
  scrollToStory: (id: string) => void
}

/** One gesture for the whole canvas, so that the target is a bubble's circle and not its box. A marker comes before the bubble under it. */
export function useBoardTap({ motion, scrollY, pressedKey, scrollToStory }: Parts): TapGesture {
  const markers = useApp((state) => state.markers)
  const pressed = useSharedValue<{ storyId: string; isMarker: boolean } | null>(null)

  function act(storyId: string, isMarker: boolean): void {
    if (!claimTap()) return
    if (isMarker) scrollToStory(storyId)
    else openStory(storyId)
  }

  return Gesture.Tap()
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(LONGEST_TAP_MS)
    .onBegin(({ x, y }) => {
      const { keys, circles } = motion.get()
      const marker = markerAt(markers, x, y - scrollY.get())
      const index = bubbleAt(motion.get(), x, y)
      if (marker) {
        pressedKey.set(markerKey(marker))
        pressed.set({ storyId: marker.targetId, isMarker: true })
      } else if (index >= 0) {
        pressedKey.set(keys[index])
        pressed.set({ storyId: circles[index].id, isMarker: false })
      }
    })
    .onFinalize((_event, tapped) => {
      const target = pressed.get()
      if (tapped && target) scheduleOnRN(act, target.storyId, target.isMarker)
      pressed.set(null)
      pressedKey.set(null)
    })
    .withTestId('canvas-tap')
}
