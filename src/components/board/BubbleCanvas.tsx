import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useCast } from '@/src/hooks/board/useDrawnBubbles'
import { centreOf, type Stage } from '@/src/hooks/board/useBoardMotion'
import { canvasHeight } from '@/src/layout/placement/arrange'
import { DRIFT_ROOM } from '@/src/layout/drift/drift'
import { openStory } from '@/src/navigation/actions'
import type { Board } from '@/src/store/state'

import { Bubble } from './Bubble'

const TAP_SLOP_PT = 10
/** A slow press is still a tap: the board has no long press. */
const LONGEST_TAP_MS = 5000

interface Props {
  board: Board
  stage: Stage
  /** The scroll offset that the view opens at. */
  startAt: number
}

export function BubbleCanvas({ board, stage, startAt }: Props): ReactElement {
  const { scene, progress } = stage
  const { fontScale } = useWindowDimensions()
  const cast = useCast(board, stage, startAt)
  const pressedId = useSharedValue<string | null>(null)
  const { circles } = board.layout

  // One gesture for the whole canvas, so that the target is the circle and not its box.
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(LONGEST_TAP_MS)
    .onBegin(({ x, y }) => {
      const hit = circles.find((circle) => {
        const centre = centreOf(scene.get(), progress.get(), circle.id) ?? circle
        return Math.hypot(x - centre.x, y - centre.y) <= circle.radius
      })
      pressedId.set(hit?.id ?? null)
    })
    .onFinalize((_event, tapped) => {
      const id = pressedId.get()
      if (tapped && id) scheduleOnRN(openStory, id)
      pressedId.set(null)
    })

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View collapsable={false} style={{ height: circles.length > 0 ? canvasHeight(circles) + DRIFT_ROOM : 0 }}>
        {cast.map((member) => (
          <Bubble key={member.story.id} {...member} stage={stage} fontScale={fontScale} pressedId={pressedId} />
        ))}
      </View>
    </GestureDetector>
  )
}
