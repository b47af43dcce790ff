import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Divider, List, Text } from 'react-native-paper'

import { Page } from '@/src/components/common/Page'
import { SectionHeading } from '@/src/components/common/SectionHeading'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { enabledSources } from '@/src/store/sources/sourceList'

export function AboutScreen(): ReactElement {
  const sources = useApp((state) => state.sources)
  return (
    <Page pushed title={t('about.title')}>
      <ScrollView>
        <List.Item title={Constants.expoConfig?.name} description={t('about.version', { version: Constants.expoConfig?.version })} />
        <Divider />
        <SectionHeading>{t('about.privacy')}</SectionHeading>
        <Text variant="bodyMedium" style={styles.paragraph}>
          {t('about.privacyText')}
        </Text>
        <Divider />
        <SectionHeading>{t('about.inUse')}</SectionHeading>
        {enabledSources(sources).map(({ id, name, url }) => (
          <List.Item key={id} title={name} description={url} />
        ))}
      </ScrollView>
    </Page>
  )
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 16, paddingBottom: 16 }
})
