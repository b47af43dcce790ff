import { useState, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Divider } from 'react-native-paper'
import Animated, { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { BoardScroll } from '@/src/hooks/board/useBoardScroll'
import { usePullGesture } from '@/src/hooks/board/usePullGesture'

import { PullIndicator } from './PullIndicator'

interface Props extends BoardScroll {
  minHeight: number
  children: ReactNode
}

/** A browser keeps for itself a drag in any direction that `touchAction` names, so at the top it is left only one. */
const LEAVES_PULLS = Platform.select({ web: { touchAction: 'pan-down' } as ViewStyle })

export function PullScroller({ scroller, scrollY, onScroll, minHeight, children }: Props): ReactElement {
  const { gesture, scrolling, distance, waiting } = usePullGesture(scrollY)
  const [atTop, setAtTop] = useState(true)

  useAnimatedReaction(
    () => scrollY.get() < 1,
    (top, before) => top !== before && scheduleOnRN(setAtTop, top)
  )

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={scrolling} touchAction="pan-y">
        <Animated.ScrollView
          ref={scroller}
          testID="board"
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={16}
          onScroll={onScroll}
          contentContainerStyle={[styles.grow, atTop && LEAVES_PULLS]}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={[styles.grow, { minHeight }]}>
              {children}
            </View>
          </GestureDetector>
        </Animated.ScrollView>
      </GestureDetector>
      {!atTop && <Divider style={styles.edge} />}
      <PullIndicator distance={distance} waiting={waiting} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  edge: { position: 'absolute', left: 0, right: 0 },
  grow: { flexGrow: 1 }
})
