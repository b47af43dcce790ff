import { useIsFocused } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { Snackbar } from 'react-native-paper'

import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'

const NOTICE_MS = 5000

const dismiss = (): void => app.store.setState({ notice: null })

/** Each screen has its own, since a bar at the root would lie under the sheet and over the tabs. */
export function NoticeBar(): ReactElement | null {
  const notice = useApp((state) => state.notice)
  const focused = useIsFocused()

  // Paper's own timer would not start again for a notice that replaces another.
  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(dismiss, NOTICE_MS)
    return () => clearTimeout(timer)
  }, [notice])

  if (!notice || !focused) return null
  const undo = notice.kind === 'removed' ? { label: t('notices.undo'), onPress: notice.undo } : undefined
  return (
    <Snackbar visible duration={Infinity} action={undo} onDismiss={dismiss}>
      {t(`notices.${notice.kind}`)}
    </Snackbar>
  )
}
