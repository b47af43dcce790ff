import type { ReactElement } from 'react'
import { Button, Dialog, Portal } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import { REFRESH_MINUTES } from '@/src/types'

import { ChoiceRow } from '../common/ChoiceRow'

export function IntervalDialog({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const chosen = useApp((state) => state.preferences.refreshMinutes)
  return (
    <Portal>
      <Dialog visible={visible} onDismiss={onClose}>
        <Dialog.Title>{t('settings.interval')}</Dialog.Title>
        <Dialog.Content>
          {REFRESH_MINUTES.map((refreshMinutes) => (
            <ChoiceRow
              key={refreshMinutes}
              label={t('settings.minutes', { count: refreshMinutes })}
              chosen={refreshMinutes === chosen}
              onPress={() => {
                void app.preferences.set({ refreshMinutes })
                onClose()
              }}
            />
          ))}
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onClose}>{t('common.cancel')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  )
}
