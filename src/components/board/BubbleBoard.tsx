import { useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Text } from 'react-native-paper'
import Animated, { useAnimatedRef, useSharedValue } from 'react-native-reanimated'

import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { useScreenReader } from '@/src/hooks/useScreenReader'
import { endLineTop } from '@/src/layout/column'
import type { Viewport } from '@/src/layout/geometry'
import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import type { Board } from '@/src/store/state'
import { useAppTheme } from '@/src/theme'

import { BubbleCanvas } from './BubbleCanvas'
import { EdgeMarkers } from './EdgeMarkers'
import { EmptyBoard } from './EmptyBoard'
import { PullScroller } from './PullScroller'
import { RankedList } from './RankedList'

interface Props {
  board: Board
  viewport: Viewport
  onScreen: boolean
}

const END_LINE_HEIGHT = 20
const END_MARGIN = 28

/** It stays mounted from view to view, and scrolls to wherever the board says. */
export function BubbleBoard({ board, viewport, onScreen }: Props): ReactElement {
  const { stories, layout, scroll, emptyReason } = board
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const reduceMotion = useReduceMotion()
  const screenReader = useScreenReader()
  const scrollY = useSharedValue(scroll.y)
  const scroller = useAnimatedRef<Animated.ScrollView>()

  useLayoutEffect(() => {
    // A phone scrolls before it has the new column's length, and so may stop short. The next frame makes up for that.
    const jump = (): void => scroller.current?.scrollTo({ y: scroll.y, animated: false })
    if (scroll.y === 0 && scrollY.get() === 0) return
    scrollY.set(scroll.y)
    jump()
    const frame = requestAnimationFrame(jump)
    return () => cancelAnimationFrame(frame)
  }, [scroll, scroller, scrollY])

  function scrollToStory(id: string): void {
    const y = (app.board.circleOf(id)?.y ?? 0) - viewport.height / 2
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: !reduceMotion })
  }

  const canvasHeight = stories.length > 0 ? endLineTop(layout.circles, END_LINE_HEIGHT * fontScale + END_MARGIN, viewport) : 0
  return (
    <>
      <PullScroller scroller={scroller} scrollY={scrollY} minHeight={board.minHeight}>
        {screenReader ? (
          <RankedList stories={stories} />
        ) : (
          <BubbleCanvas board={board} height={canvasHeight} viewportHeight={viewport.height} scrollY={scrollY} onScreen={onScreen} />
        )}
        {emptyReason ? (
          <EmptyBoard reason={emptyReason} view={board.view} viewport={viewport} />
        ) : (
          <Text variant="bodyMedium" style={[styles.end, { color: colors.onSurfaceVariant }]}>
            {t('board.end', { count: stories.length })}
          </Text>
        )}
      </PullScroller>
      {!screenReader && <EdgeMarkers stories={stories} onPress={scrollToStory} />}
    </>
  )
}

const styles = StyleSheet.create({
  end: { textAlign: 'center', paddingBottom: END_MARGIN }
})
