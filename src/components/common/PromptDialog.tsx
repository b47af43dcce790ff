import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, Modal, Portal, Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { READING_WIDTH, TOUCH_SIZE, useAppTheme } from '@/src/theme'

import { useCoverScreens } from './HiddenWhenCovered'

interface Props {
  title: string
  /** Beside Cancel. The dialog closes after it. */
  action?: { label: string; onPress: () => void }
  onClose: () => void
  children?: ReactNode
}

/** Material's dialog on Paper's Modal, since Paper's Dialog labels its backdrop in English only. */
export function PromptDialog({ title, action, onClose, children }: Props): ReactElement {
  const { colors } = useAppTheme()
  useCoverScreens()

  function act(): void {
    action?.onPress()
    onClose()
  }

  return (
    <Portal>
      <Modal
        visible
        // A long press opens one, and the end of that press must not close it.
        dismissable={!action}
        dismissableBackButton
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}
        onDismiss={onClose}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge" numberOfLines={4}>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button contentStyle={styles.button} onPress={onClose}>
            {t('common.cancel')}
          </Button>
          {action && (
            <Button contentStyle={styles.button} onPress={act}>
              {action.label}
            </Button>
          )}
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '86%', maxWidth: READING_WIDTH, maxHeight: '90%', borderRadius: 28 },
  content: { gap: 12, padding: 24, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, padding: 16 },
  button: { minHeight: TOUCH_SIZE }
})
