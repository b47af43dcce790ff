import { useEffect, useState } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

export function useScreenReader(): boolean {
  const [on, setOn] = useState(false)
  useEffect(() => {
    // A browser cannot tell, and needs no help: it reads the bubbles in the order that they are listed.
    if (Platform.OS === 'web') return
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn)
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn)
    return () => subscription.remove()
  }, [])
  return on
}
