import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { Divider, List, Text } from 'react-native-paper'

import { IntervalDialog } from '@/src/components/settings/IntervalDialog'
import { Page } from '@/src/components/common/Page'
import { SectionHeading } from '@/src/components/common/SectionHeading'
import { SwitchRow } from '@/src/components/common/SwitchRow'
import { useReduceMotion } from '@/src/hooks/useReduceMotion'
import { placeName, t } from '@/src/locales/translate'
import { openPlacePicker, openSources } from '@/src/navigation/actions'
import { app, useApp } from '@/src/store/instance'
import { enabledSources, MAX_ENABLED_SOURCES } from '@/src/store/sources/sourceList'
import { useAppTheme } from '@/src/theme'

const drawChevron = ({ color }: { color: string }): ReactElement => <List.Icon icon="chevron-right" color={color} />

export function PreferencesScreen(): ReactElement {
  const { colors } = useAppTheme()
  const preferences = useApp((state) => state.preferences)
  const count = useApp((state) => enabledSources(state.sources).length)
  const reduceMotion = useReduceMotion()
  const [choosingInterval, setChoosingInterval] = useState(false)

  return (
    <Page title={t('tabs.settings')}>
      <ScrollView>
        <SectionHeading>{t('settings.home')}</SectionHeading>
        {(['country', 'region'] as const).map((kind) => (
          <List.Item
            key={kind}
            role="button"
            title={t(`settings.${kind}`)}
            description={placeName(kind, preferences)}
            onPress={() => openPlacePicker(kind)}
          />
        ))}
        <Divider />
        <SectionHeading>{t('tabs.board')}</SectionHeading>
        <List.Item
          role="button"
          title={t('settings.interval')}
          description={t('settings.minutes', { count: preferences.refreshMinutes })}
          onPress={() => setChoosingInterval(true)}
        />
        <SwitchRow title={t('settings.reduceMotion')} on={reduceMotion} onChange={(on) => app.preferences.set({ reduceMotion: on })}>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {t('settings.reduceMotionHint')}
          </Text>
        </SwitchRow>
        <Divider />
        <SectionHeading>{t('settings.more')}</SectionHeading>
        <List.Item
          role="link"
          title={t('sources.title')}
          description={t('sources.count', { count, limit: MAX_ENABLED_SOURCES })}
          right={drawChevron}
          onPress={openSources}
        />
        <List.Item role="link" title={t('about.title')} right={drawChevron} onPress={() => router.navigate('/about')} />
      </ScrollView>
      {choosingInterval && <IntervalDialog onClose={() => setChoosingInterval(false)} />}
    </Page>
  )
}
