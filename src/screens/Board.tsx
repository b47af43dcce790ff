import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { BoardHeader } from '@/src/components/board/BoardHeader'
import { BubbleBoard } from '@/src/components/board/BubbleBoard'
import { NoticeBar } from '@/src/components/common/NoticeBar'
import type { Viewport } from '@/src/layout/geometry'
import { app, useApp } from '@/src/store/instance'

export function BoardScreen(): ReactElement {
  const board = useApp((state) => state.board)
  const [viewport, setViewport] = useState<Viewport | null>(null)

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
      <View style={styles.fill} onLayout={measure}>
        {viewport && board && <BubbleBoard key={board.viewKey} board={board} viewport={viewport} />}
      </View>
      <NoticeBar />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
