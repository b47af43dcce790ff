import { useIsFocused } from 'expo-router'
import { useLayoutEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import Animated, { useAnimatedRef, useSharedValue } from 'react-native-reanimated'

import { useForeground } from '@/src/hooks/useForeground'
import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { useScene } from '@/src/hooks/board/useBoardMotion'
import { useScreenReader } from '@/src/hooks/useScreenReader'
import type { Viewport } from '@/src/layout/geometry'
import { t } from '@/src/locales/translate'
import { isHeld } from '@/src/store/board/board'
import { useApp } from '@/src/store/instance'
import type { Board } from '@/src/store/state'
import { useAppTheme } from '@/src/theme'

import { BubbleCanvas } from './BubbleCanvas'
import { EmptyBoard } from './EmptyBoard'
import { LeadMarker } from './LeadMarker'
import { PullScroller } from './PullScroller'
import { RankedList } from './RankedList'

interface Props {
  board: Board
  viewport: Viewport
}

const offsetOfView = new Map<string, number>()

/** One view's bubbles. It is mounted anew for each view, and returns to where that view was scrolled. */
export function BubbleBoard({ board, viewport }: Props): ReactElement {
  const { viewKey, stories } = board
  const { colors } = useAppTheme()
  const reduceMotion = useReduceMotion()
  const held = useApp(isHeld)
  const focused = useIsFocused()
  const foreground = useForeground()
  const screenReader = useScreenReader()
  const [startAt] = useState(offsetOfView.get(viewKey) ?? 0)
  const scrollY = useSharedValue(startAt)
  const hasBubbles = stories.length > 0 && !screenReader
  const stage = useScene(board, scrollY, viewport.height, hasBubbles && focused && foreground && !held && !reduceMotion)
  const scroller = useAnimatedRef<Animated.ScrollView>()

  useLayoutEffect(() => {
    // A browser ignores `contentOffset`.
    if (startAt > 0) scroller.current?.scrollTo({ y: startAt, animated: false })
    return () => void offsetOfView.set(viewKey, scrollY.get())
  }, [viewKey, startAt, scroller, scrollY])

  return (
    <>
      <PullScroller scroller={scroller} scrollY={scrollY} startAt={startAt} empty={stories.length === 0}>
        {screenReader ? <RankedList stories={stories} /> : <BubbleCanvas board={board} stage={stage} startAt={startAt} />}
        {stories.length === 0 ? (
          <EmptyBoard viewport={viewport} />
        ) : (
          <Text variant="bodyMedium" style={[styles.end, { color: colors.onSurfaceVariant }]}>
            {t('board.end', { count: stories.length })}
          </Text>
        )}
      </PullScroller>
      {hasBubbles && (
        <LeadMarker lead={stories[0]} stage={stage} onScrollTo={(y) => scroller.current?.scrollTo({ y, animated: !reduceMotion })} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  end: { textAlign: 'center', paddingBottom: 28 }
})
