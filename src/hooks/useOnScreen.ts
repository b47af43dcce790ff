import { useIsFocused } from 'expo-router'

import { useForeground } from './useForeground'

/** Whether the screen that calls this is the one in front of the reader. */
export function useOnScreen(): boolean {
  const focused = useIsFocused()
  return useForeground() && focused
}
