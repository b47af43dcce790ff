import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'

import { useBoardMotion } from '@/src/hooks/board/useBoardMotion'
import { useBoardTap } from '@/src/hooks/board/useBoardTap'
import { useDrawnBubbles } from '@/src/hooks/board/useDrawnBubbles'
import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { useApp } from '@/src/store/instance'
import { isHeld, type Board } from '@/src/store/state'
import { useAppTheme } from '@/src/theme'

import { Bubble } from './Bubble'

interface Props {
  board: Board
  height: number
  viewportHeight: number
  scrollY: SharedValue<number>
  onScreen: boolean
  pressedKey: SharedValue<string | null>
  scrollToStory: (id: string) => void
}

export function BubbleCanvas({ board, height, viewportHeight, scrollY, onScreen, pressedKey, scrollToStory }: Props): ReactElement {
  const { tones } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const reduceMotion = useReduceMotion()
  const held = useApp(isHeld)
  const queue = useDrawnBubbles(board, viewportHeight, onScreen)
  const { motion, shifts } = useBoardMotion(queue, scrollY, viewportHeight, board.stories.length > 0 && onScreen && !held && !reduceMotion)
  const tap = useBoardTap({ motion, scrollY, pressedKey, scrollToStory })

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View collapsable={false} style={{ height, overflow: 'hidden' }}>
        {[...queue.drawn].map(([key, bubble]) => (
          <Bubble key={key} bubbleKey={key} bubble={bubble} fontScale={fontScale} tones={tones} shifts={shifts} pressedKey={pressedKey} />
        ))}
      </View>
    </GestureDetector>
  )
}
