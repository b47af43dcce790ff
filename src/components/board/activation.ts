import type { ViewProps } from 'react-native'

/** Opens a bubble without a finger, which the canvas's own gesture handles. */
export const activationProps = (open: () => void): ViewProps => ({
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: open
})
