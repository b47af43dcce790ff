import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { Text } from 'react-native-paper'

import { updatedAgo } from '@/src/locales/updatedAgo'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { preview } from '@/src/store/preview'
import { useAppTheme } from '@/src/theme'

export function UpdatedLabel(): ReactElement {
  const { colors } = useAppTheme()
  const updatedAt = useApp((state) => state.lastRefresh.updatedAt)
  const refreshing = useApp((state) => state.refreshing)
  const focused = useIsFocused()
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    if (!focused) return
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [focused])

  const parts = [preview.notice, updatedAt === null ? refreshing && t('board.updating') : updatedAgo(updatedAt, now)]
  return (
    <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
      {parts.filter(Boolean).join(' · ') || ' '}
    </Text>
  )
}
