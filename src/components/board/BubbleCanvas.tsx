import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useBoardMotion } from '@/src/hooks/board/useBoardMotion'
import { useDrawnBubbles } from '@/src/hooks/board/useDrawnBubbles'
import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { bubbleAt } from '@/src/layout/drift/motion'
import { createLabelCache } from '@/src/layout/label/labelCache'
import { openStory } from '@/src/navigation/actions'
import { useApp } from '@/src/store/instance'
import { isHeld, type Board } from '@/src/store/state'
import { useAppTheme } from '@/src/theme'

import { Bubble } from './Bubble'

const TAP_SLOP_PT = 10
/** A slow press is still a tap: the board has no long press. */
const LONGEST_TAP_MS = 5000

interface Props {
  board: Board
  height: number
  viewportHeight: number
  scrollY: SharedValue<number>
  onScreen: boolean
}

export function BubbleCanvas({ board, height, viewportHeight, scrollY, onScreen }: Props): ReactElement {
  const { tones } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const reduceMotion = useReduceMotion()
  const held = useApp(isHeld)
  const [labelOf] = useState(createLabelCache)
  const queue = useDrawnBubbles(board, viewportHeight, onScreen)
  const { motion, shifts } = useBoardMotion(queue, scrollY, viewportHeight, board.stories.length > 0 && onScreen && !held && !reduceMotion)
  const pressedKey = useSharedValue<string | null>(null)

  // One gesture for the whole canvas, so that the target is the circle and not its box.
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(LONGEST_TAP_MS)
    .onBegin(({ x, y }) => {
      pressedKey.set(motion.get().keys[bubbleAt(motion.get(), x, y)] ?? null)
    })
    .onFinalize((_event, tapped) => {
      const { keys, circles } = motion.get()
      const pressed = circles[keys.indexOf(pressedKey.get() ?? '')]
      if (tapped && pressed) scheduleOnRN(openStory, pressed.id)
      pressedKey.set(null)
    })
    .withTestId('canvas-tap')

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View collapsable={false} style={{ height, overflow: 'hidden' }}>
        {[...queue.drawn].map(([key, bubble]) => (
          <Bubble
            key={key}
            bubbleKey={key}
            bubble={bubble}
            label={labelOf(bubble.story.headline, bubble.labelRadius, fontScale)}
            fontScale={fontScale}
            tones={tones}
            shifts={shifts}
            pressedKey={pressedKey}
          />
        ))}
      </View>
    </GestureDetector>
  )
}
