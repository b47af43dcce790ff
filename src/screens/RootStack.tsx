import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'

import { DoubleTapGuard } from '@/src/components/common/DoubleTapGuard'
import { useAppLifecycle } from '@/src/hooks/useAppLifecycle'
import { useAppStart } from '@/src/hooks/useAppStart'
import { useApp } from '@/src/store/instance'
import { AppThemeContext, useSystemThemes } from '@/src/theme'

import { StoryScreen } from './Story'

/** Keeps VoiceOver and TalkBack from reading what lies under the sheet. */
function HiddenUnderStory({ children }: { children: ReactNode }): ReactElement {
  const covered = useApp((state) => state.openStoryId !== null)
  return (
    <View
      testID="under-story"
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}>
      {children}
    </View>
  )
}

export function RootStack(): ReactElement {
  useAppStart()
  useAppLifecycle()
  const { paper: theme, app: appTheme } = useSystemThemes()
  const base = theme.dark ? DarkTheme : DefaultTheme

  return (
    <GestureHandlerRootView>
      <DoubleTapGuard>
        <AppThemeContext value={appTheme}>
          <PaperProvider theme={theme}>
            <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.colors.background } }}>
              <StatusBar />
              <HiddenUnderStory>
                <Stack screenOptions={{ headerShown: false }} />
              </HiddenUnderStory>
              <StoryScreen />
            </ThemeProvider>
          </PaperProvider>
        </AppThemeContext>
      </DoubleTapGuard>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
