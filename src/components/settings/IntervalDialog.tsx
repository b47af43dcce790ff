import type { ReactElement } from 'react'
import { View } from 'react-native'

import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import { REFRESH_MINUTES } from '@/src/types'

import { ChoiceRow } from '../common/ChoiceRow'
import { PromptDialog } from '../common/PromptDialog'

export function IntervalDialog({ onClose }: { onClose: () => void }): ReactElement {
  const chosen = useApp((state) => state.preferences.refreshMinutes)
  return (
    <PromptDialog title={t('settings.interval')} onClose={onClose}>
      <View role="radiogroup">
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
      </View>
    </PromptDialog>
  )
}
