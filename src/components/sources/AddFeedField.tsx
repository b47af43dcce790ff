import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, HelperText, TextInput } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import type { AddFeedProblem } from '@/src/store/sources/sources'
import { TOUCH_SIZE } from '@/src/theme'

export function AddFeedField(): ReactElement {
  const [address, setAddress] = useState('')
  const [problem, setProblem] = useState<AddFeedProblem | null>(null)
  const [checking, setChecking] = useState(false)

  async function add(): Promise<void> {
    if (checking) return
    setChecking(true)
    setProblem(null)
    const found = await app.sources.add(address)
    setChecking(false)
    setProblem(found)
    if (!found) setAddress((typed) => (typed === address ? '' : typed))
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextInput
          mode="outlined"
          label={t('sources.address')}
          aria-label={t('sources.address')}
          value={address}
          error={problem !== null}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(typed) => {
            setAddress(typed)
            setProblem(null)
          }}
          onSubmitEditing={add}
          style={styles.field}
        />
        <Button mode="contained-tonal" loading={checking} disabled={checking} contentStyle={styles.button} onPress={add}>
          {t('sources.add')}
        </Button>
      </View>
      {problem && (
        <HelperText type="error" role="alert">
          {t(problem === 'limit' ? 'notices.sourceLimit' : `sources.problems.${problem}`)}
        </HelperText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: 16, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1, minWidth: 0 },
  button: { minHeight: TOUCH_SIZE }
})
