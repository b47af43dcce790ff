import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useApp } from '@/src/store/instance'

/** The reader's own choice, else the system's setting. */
export function useReduceMotion(): boolean {
  const [system, setSystem] = useState(useReducedMotion())
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setSystem)
    return () => subscription.remove()
  }, [])
  return useApp((state) => state.preferences.reduceMotion) ?? system
}
