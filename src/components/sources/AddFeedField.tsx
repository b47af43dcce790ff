import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, HelperText, TextInput } from 'react-native-paper'

import { addFeedText } from '@/src/locales/sourceText'
import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import type { AddFeedResult } from '@/src/store/sources/sources'
import { TOUCH_SIZE } from '@/src/theme'

export function AddFeedField(): ReactElement {
  const [address, setAddress] = useState('')
  const [outcome, setOutcome] = useState<AddFeedResult | null>(null)
  const [checking, setChecking] = useState(false)

  async function add(): Promise<void> {
    if (checking) return
    setChecking(true)
    setOutcome(null)
    const found = await app.sources.add(address)
    setChecking(false)
    setOutcome(found)
    if (found.result === 'added') setAddress((typed) => (typed === address ? '' : typed))
  }

  async function switchOn(id: string): Promise<void> {
    await app.sources.setEnabled(id, true)
    setOutcome(null)
    setAddress('')
  }

  const isError = outcome !== null && outcome.result !== 'added'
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
          onChangeText={(typed) => {
            setAddress(typed)
            setOutcome(null)
          }}
          onSubmitEditing={add}
          style={styles.field}
        />
        <Button mode="contained-tonal" loading={checking} disabled={checking} contentStyle={styles.button} onPress={add}>
          {t('sources.add')}
        </Button>
      </View>
      {outcome && (
        <HelperText type={isError ? 'error' : 'info'} role="alert">
          {addFeedText(outcome)}
        </HelperText>
      )}
      {outcome?.result === 'listed' && !outcome.source.enabled && (
        <Button style={styles.offer} contentStyle={styles.button} onPress={() => switchOn(outcome.source.id)}>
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
