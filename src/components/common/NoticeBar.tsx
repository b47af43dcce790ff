import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { noticeText } from '@/src/locales/noticeText'
import { t } from '@/src/locales/translate'
import { app, useApp } from '@/src/store/instance'
import type { Notice } from '@/src/store/state'

interface Props {
  /** The tab bar or the page already keeps clear of the home bar, and Paper would add that inset again. */
  aboveTabs?: boolean
  /** Which of the notices that belong to one screen are this one's. */
  own?: Notice['kind'][]
}

export const SOURCES_NOTICES: Notice['kind'][] = ['sourceLimit']

const NOTICE_MS = 5000

const dismiss = (): void => app.store.setState({ notice: null })

/** Only the screen in front mounts one, since a bar at the root would lie under the sheet and over the tabs. */
export function NoticeBar({ aboveTabs = false, own = [] }: Props): ReactElement | null {
  const notice = useApp((state) => state.notice)
  const isElsewhere = notice !== null && SOURCES_NOTICES.includes(notice.kind) && !own.includes(notice.kind)

  useAnnouncement(notice && !isElsewhere ? noticeText(notice) : null)

  // Paper's own timer would not start again for a notice that replaces another.
  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(dismiss, isElsewhere ? 0 : NOTICE_MS)
    return () => clearTimeout(timer)
  }, [notice, isElsewhere])

  if (!notice || isElsewhere) return null
  const undo = notice.kind === 'removed' ? { label: t('notices.undo'), onPress: notice.undo } : undefined
  return (
    <Snackbar
      testID="notice"
      role="alert"
      accessibilityLiveRegion="none"
      visible
      duration={Infinity}
      action={undo}
      wrapperStyle={aboveTabs && styles.aboveTabs}
      onDismiss={dismiss}>
      {noticeText(notice)}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  aboveTabs: { paddingBottom: 0 }
})
