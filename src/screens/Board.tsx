import { Slot } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { BoardHeader } from '@/src/components/board/BoardHeader'
import { BubbleBoard } from '@/src/components/board/BubbleBoard'
import { NoticeBar } from '@/src/components/common/NoticeBar'
import { useOnScreen } from '@/src/hooks/useOnScreen'
import type { Viewport } from '@/src/layout/geometry'
import { app, useApp } from '@/src/store/instance'

function BoardNotices(): ReactElement | null {
  return useApp((state) => state.openStoryId === null) ? <NoticeBar aboveTabs /> : null
}

/** The layout of its two routes, the board alone and the board under a story. Neither draws anything itself. */
export function BoardScreen(): ReactElement {
  const board = useApp((state) => state.board)
  const onScreen = useOnScreen()
  const [viewport, setViewport] = useState<Viewport | null>(null)

  useEffect(() => {
    if (!onScreen) return
    app.board.setVisible(true)
    return () => app.board.setVisible(false)
  }, [onScreen])

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures nothing, which is no change of width.
    if (layout.width === 0 || layout.height === 0) return
    const measured = { width: Math.round(layout.width), height: Math.round(layout.height) }
    setViewport(measured)
    app.board.setViewport(measured)
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <BoardHeader />
      <View testID="board-area" style={styles.fill} onLayout={measure}>
        {viewport && board && <BubbleBoard board={board} viewport={viewport} onScreen={onScreen} />}
      </View>
      {onScreen && <BoardNotices />}
      <Slot />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
