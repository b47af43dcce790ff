import type { ReactElement } from 'react'
import { Text } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { app } from '@/src/store/instance'
import type { Source } from '@/src/types'

import { PromptDialog } from '../common/PromptDialog'

/** Asks first, since the address may be one that the reader cannot find again. */
export function DeleteFeedDialog({ source, onClose }: { source: Source; onClose: () => void }): ReactElement {
  return (
    <PromptDialog
      title={source.name}
      action={{ label: t('sources.delete'), onPress: () => app.sources.remove(source.id) }}
      onClose={onClose}>
      <Text variant="bodySmall">{source.url}</Text>
      <Text variant="bodyMedium">{t('sources.confirmDelete')}</Text>
    </PromptDialog>
  )
}
