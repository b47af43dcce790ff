import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'

import { useAppLifecycle } from '@/src/hooks/useAppLifecycle'
import { useSystemTheme } from '@/src/theme'

export function RootStack(): ReactElement {
  useAppLifecycle()
  const theme = useSystemTheme()
  const base = theme.dark ? DarkTheme : DefaultTheme

  return (
    <GestureHandlerRootView>
      <PaperProvider theme={theme}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.colors.background } }}>
          <StatusBar />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
              name="story/[id]"
              options={{ presentation: 'transparentModal', animation: 'none', contentStyle: { backgroundColor: 'transparent' } }}
            />
          </Stack>
        </ThemeProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  )
}
