import type { ReactElement } from 'react'
import { Button, Dialog, Portal, Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import type { Source } from '@/src/types'

/** Asks first, since the address may be one that the reader cannot find again. */
export function DeleteFeedDialog({ source, onClose }: { source: Source; onClose: () => void }): ReactElement {
  function confirm(): void {
    void app.sources.remove(source.id)
    onClose()
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose}>
        <Dialog.Title numberOfLines={2}>{source.name}</Dialog.Title>
        <Dialog.Content>
          <Text variant="bodyMedium">{t('sources.confirmDelete')}</Text>
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onClose}>{t('common.cancel')}</Button>
          <Button onPress={confirm}>{t('sources.delete')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  )
}
