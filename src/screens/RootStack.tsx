import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'

import { DoubleTapGuard } from '@/src/components/common/DoubleTapGuard'
import { HiddenWhenCovered } from '@/src/components/common/HiddenWhenCovered'
import { useAppLifecycle } from '@/src/hooks/useAppLifecycle'
import { useAppStart } from '@/src/hooks/useAppStart'
import { AppThemeContext, useSystemThemes } from '@/src/theme'

import { StoryScreen } from './Story'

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
              <HiddenWhenCovered>
                <Stack screenOptions={{ headerShown: false }} />
              </HiddenWhenCovered>
              <StoryScreen />
            </ThemeProvider>
          </PaperProvider>
        </AppThemeContext>
      </DoubleTapGuard>
    </GestureHandlerRootView>
  )
}
