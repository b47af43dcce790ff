import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, Text } from 'react-native-paper'

import { coverageText, statusText } from '@/src/locales/sourceText'
import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import { TOUCH_SIZE, useAppTheme } from '@/src/theme'
import type { Source } from '@/src/types'

import { SwitchRow } from '../common/SwitchRow'

export function SourceRow({ source, onDelete }: { source: Source; onDelete: (source: Source) => void }): ReactElement {
  const { colors } = useAppTheme()
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <SwitchRow title={source.name} on={source.enabled} onChange={(on) => app.sources.setEnabled(source.id, on)}>
          {!source.builtIn && (
            <Text variant="bodyMedium" numberOfLines={2} style={{ color: colors.onSurfaceVariant }}>
              {source.url.replace('https://', '')}
            </Text>
          )}
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {coverageText(source)}
          </Text>
          <Text variant="bodySmall" style={{ color: source.lastStatus === 'error' ? colors.error : colors.onSurfaceVariant }}>
            {statusText(source, app.now())}
          </Text>
        </SwitchRow>
      </View>
      {!source.builtIn && (
        <IconButton
          icon="delete-outline"
          accessibilityLabel={`${t('sources.delete')}, ${source.name}`}
          style={styles.delete}
          onPress={() => onDelete(source)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  delete: { width: TOUCH_SIZE, height: TOUCH_SIZE, marginLeft: 0 }
})
