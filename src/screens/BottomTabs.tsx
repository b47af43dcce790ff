import { router } from 'expo-router'
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { useEffect, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { BottomNavigation } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'

const TABS = [
  { key: '(board)', title: t('tabs.board'), focusedIcon: 'chart-bubble' },
  { key: 'saved', title: t('tabs.saved'), focusedIcon: 'bookmark', unfocusedIcon: 'bookmark-outline' },
  { key: 'settings', title: t('tabs.settings'), focusedIcon: 'cog', unfocusedIcon: 'cog-outline' }
].map((tab) => ({ ...tab, accessibilityLabel: tab.title }))

const drawBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => (
  <BottomNavigation.Bar
    navigationState={{ index: state.index, routes: TABS }}
    safeAreaInsets={insets}
    onTabPress={({ route }) => navigation.navigate(route.key)}
  />
)

export function BottomTabs(): ReactElement {
  // A browser's first history entry lacks the routes' keys until the state changes, and Back to it would mount the board anew.
  const hasBoard = useApp((state) => state.loaded && state.board !== null)
  useEffect(() => {
    if (hasBoard && Platform.OS === 'web') router.setParams({})
  }, [hasBoard])

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={drawBar}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  )
}
