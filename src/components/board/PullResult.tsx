import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { MARKER_SIZE } from '@/src/layout/markers'
import { pullText } from '@/src/locales/pullText'
import { app, useApp } from '@/src/store/instance'
import { useAppTheme } from '@/src/theme'

const SHOWN_MS = 4000
const MARGIN = 8

const dismiss = (): void => app.store.setState({ pullNotice: null })

/** Says what a pull brought. It stands where the pull's spinner did, clear of the markers. */
export function PullResult(): ReactElement | null {
  const { inverseSurface, inverseOnSurface } = useAppTheme().colors
  const notice = useApp((state) => state.pullNotice)
  const isUnderMarker = useApp((state) => state.markers.some(({ edge }) => edge === 'above'))
  const text = notice && pullText(notice)
  useAnnouncement(text)

  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(dismiss, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [notice])

  if (!text) return null
  return (
    <View style={[styles.row, { top: isUnderMarker ? MARKER_SIZE.height : MARGIN }]}>
      <View testID="pull-notice" role="alert" style={[styles.notice, { backgroundColor: inverseSurface }]}>
        <Text variant="labelLarge" style={[styles.text, { color: inverseOnSurface }]}>
          {text}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  notice: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: 8, boxShadow: '0 1px 4px #0005' },
  text: { textAlign: 'center' }
})
