import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { BottomNavigation } from 'react-native-paper'

import { t } from '@/src/locales/translate'

const TABS = [
  { key: 'index', title: t('tabs.board'), focusedIcon: 'chart-bubble' },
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
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={drawBar}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  )
}
