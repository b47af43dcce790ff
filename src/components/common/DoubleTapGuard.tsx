import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'

import { endTouch, startTouch } from '@/src/navigation/doubleTap'

/** It does not take the touch itself, since iOS would then not let that touch scroll. */
function hideSecondTap(event: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = event.nativeEvent
  if (!startTouch({ x: pageX, y: pageY, time: timestamp })) event.stopPropagation()
  return false
}

const noteLift = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => endTouch({ x: pageX, y: pageY })

/** Keeps the second half of a double tap from every button and row inside it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="double-tap-guard" style={styles.fill} onStartShouldSetResponderCapture={hideSecondTap} onTouchEnd={noteLift}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
