import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, HelperText, TextInput } from 'react-native-paper'

import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { addFeedText } from '@/src/locales/sourceText'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import { TOUCH_SIZE } from '@/src/theme'

export function AddFeedField(): ReactElement {
  const { address, checking, outcome } = useApp((state) => state.feedForm)
  const sourceId = outcome && 'sourceId' in outcome ? outcome.sourceId : null
  const source = useApp((state) => state.sources.find(({ id }) => id === sourceId))
  const message = outcome && addFeedText(outcome, source)
  const isError = Boolean(message) && outcome?.result !== 'added'
  useAnnouncement(message ?? null)

  function add(): void {
    if (!checking) void app.sources.add(address)
  }

  async function switchOn(id: string): Promise<void> {
    await app.sources.setEnabled(id, true)
    app.sources.typeAddress('')
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextInput
          mode="outlined"
          label={t('sources.address')}
          aria-label={t('sources.address')}
          value={address}
          error={isError}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={app.sources.typeAddress}
          onSubmitEditing={add}
          style={styles.field}
        />
        <Button mode="contained-tonal" loading={checking} disabled={checking} contentStyle={styles.button} onPress={add}>
          {t('sources.add')}
        </Button>
      </View>
      {message && (
        <HelperText type={isError ? 'error' : 'info'} role="alert">
          {message}
        </HelperText>
      )}
      {outcome?.result === 'listed' && source?.enabled === false && (
        <Button style={styles.offer} contentStyle={styles.button} onPress={() => switchOn(source.id)}>
          {t('sources.switchOn')}
        </Button>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: 16, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1, minWidth: 0 },
  offer: { alignSelf: 'flex-start' },
  button: { minHeight: TOUCH_SIZE }
})
