import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'

import { useAppLifecycle } from '@/src/hooks/useAppLifecycle'
import { useAppStart } from '@/src/hooks/useAppStart'
import { useApp } from '@/src/store/instance'
import { AppThemeContext, useSystemThemes } from '@/src/theme'

import { StoryScreen } from './Story'

/** TalkBack has no modal views, so what lies under the sheet must be hidden from it. */
function HiddenUnderStory({ children }: { children: ReactNode }): ReactElement {
  const covered = useApp((state) => state.openStoryId !== null)
  return (
    <View collapsable={false} importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'} style={styles.fill}>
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
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
