import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useApp } from '@/src/store/instance'

const SetDialogOpen = createContext<(open: boolean) => void>(() => {})

/** For a dialog: the screens count as covered while it is mounted. */
export function useCoverScreens(): void {
  const setDialogOpen = use(SetDialogOpen)
  useEffect(() => {
    setDialogOpen(true)
    return () => setDialogOpen(false)
  }, [setDialogOpen])
}

/** Keeps VoiceOver and TalkBack from reading what lies under the story sheet or a dialog. */
export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const [dialogOpen, setDialogOpen] = useState(false)
  const storyOpen = useApp((state) => state.openStoryId !== null)
  const covered = storyOpen || dialogOpen
  return (
    <View
      testID="screens"
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}>
      <SetDialogOpen value={setDialogOpen}>{children}</SetDialogOpen>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
