import { useState, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Divider } from 'react-native-paper'
import Animated, { useAnimatedReaction, useAnimatedScrollHandler, type AnimatedRef, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { usePullGesture } from '@/src/hooks/board/usePullGesture'

import { PullIndicator } from './PullIndicator'

interface Props {
  scroller: AnimatedRef<Animated.ScrollView>
  scrollY: SharedValue<number>
  startAt: number
  empty: boolean
  children: ReactNode
}

/** A browser keeps for itself a drag in any direction that `touchAction` names, so at the top it is left only one. */
const LEAVES_PULLS = Platform.select({ web: { touchAction: 'pan-down' } as ViewStyle })

export function PullScroller({ scroller, scrollY, startAt, empty, children }: Props): ReactElement {
  const { gesture, scrolling, distance, waiting } = usePullGesture(scrollY)
  const [atTop, setAtTop] = useState(startAt <= 0)
  const [height, setHeight] = useState(0)
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y))

  useAnimatedReaction(
    () => scrollY.get() <= 0,
    (top, before) => top !== before && scheduleOnRN(setAtTop, top)
  )

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={scrolling} touchAction="pan-y">
        <Animated.ScrollView
          ref={scroller}
          testID="board"
          contentOffset={{ x: 0, y: startAt }}
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={16}
          onScroll={onScroll}
          contentContainerStyle={[styles.grow, atTop && LEAVES_PULLS]}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            {/* While scrolled it never gets shorter, which would drag the reader along. */}
            <View
              collapsable={false}
              onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
              style={[styles.grow, !atTop && !empty && { minHeight: height }]}>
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
