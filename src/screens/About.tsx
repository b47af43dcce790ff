import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Divider, List, Text } from 'react-native-paper'

import { Page } from '@/src/components/common/Page'
import { SectionHeading } from '@/src/components/common/SectionHeading'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { enabledSources } from '@/src/store/sources/sourceList'
import type { Feed } from '@/src/types'

const toRow = ({ id, name, url }: Feed): ReactElement => <List.Item key={id} title={name} description={url} />

function Section({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <>
      <Divider />
      <SectionHeading>{title}</SectionHeading>
      <Text variant="bodyMedium" style={styles.paragraph}>
        {text}
      </Text>
    </>
  )
}

export function AboutScreen(): ReactElement {
  const sources = useApp((state) => state.sources)
  const replaced = sources.filter((source) => source.replaced)
  return (
    <Page pushed title={t('about.title')}>
      <ScrollView>
        <List.Item title={Constants.expoConfig?.name} description={t('about.version', { version: Constants.expoConfig?.version })} />
        <Section title={t('about.privacy')} text={t('about.privacyText')} />
        <Section title={t('about.kept')} text={t('about.marksText')} />
        <Divider />
        <SectionHeading>{t('about.inUse')}</SectionHeading>
        {enabledSources(sources).map(toRow)}
        {replaced.length > 0 && <Section title={t('about.replaced')} text={t('about.replacedText')} />}
        {replaced.map(toRow)}
      </ScrollView>
    </Page>
  )
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 16, paddingBottom: 16 }
})
