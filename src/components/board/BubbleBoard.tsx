import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Text } from 'react-native-paper'
import { useSharedValue } from 'react-native-reanimated'

import { useBoardScroll } from '@/src/hooks/board/useBoardScroll'
import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { useScreenReader } from '@/src/hooks/useScreenReader'
import { endLineTop } from '@/src/layout/column'
import type { Viewport } from '@/src/layout/geometry'
import { markerKey } from '@/src/layout/markers'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import type { Board } from '@/src/store/state'
import { useAppTheme } from '@/src/theme'

import { BubbleCanvas } from './BubbleCanvas'
import { EdgeMarker } from './EdgeMarker'
import { EmptyBoard } from './EmptyBoard'
import { PullResult } from './PullResult'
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
  const markers = useApp((state) => state.markers)
  const { scroller, scrollY, onScroll } = useBoardScroll(scroll, onScreen)
  const pressedKey = useSharedValue<string | null>(null)

  function scrollToStory(id: string): void {
    const y = (app.board.circleOf(id)?.y ?? 0) - viewport.height / 2
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: !reduceMotion })
  }

  const canvasHeight = stories.length > 0 ? endLineTop(layout.circles, END_LINE_HEIGHT * fontScale + END_MARGIN, viewport) : 0
  return (
    <>
      <PullScroller scroller={scroller} scrollY={scrollY} onScroll={onScroll} minHeight={board.minHeight}>
        {screenReader ? (
          <RankedList stories={stories} />
        ) : (
          <BubbleCanvas
            board={board}
            height={canvasHeight}
            viewportHeight={viewport.height}
            scrollY={scrollY}
            onScreen={onScreen}
            pressedKey={pressedKey}
            scrollToStory={scrollToStory}
          />
        )}
        {emptyReason ? (
          <EmptyBoard reason={emptyReason} view={board.view} viewport={viewport} />
        ) : (
          <Text variant="bodyMedium" style={[styles.end, { color: colors.onSurfaceVariant }]}>
            {t('board.end', { count: stories.length })}
          </Text>
        )}
      </PullScroller>
      {!screenReader &&
        markers.map((marker) => <EdgeMarker key={markerKey(marker)} marker={marker} pressedKey={pressedKey} onPress={scrollToStory} />)}
      <PullResult />
    </>
  )
}

const styles = StyleSheet.create({
  end: { textAlign: 'center', paddingBottom: END_MARGIN }
})
