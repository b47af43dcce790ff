import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { Appbar } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { t } from '@/src/locales/translate'
import { goBack } from '@/src/navigation/actions'
import type { Notice } from '@/src/store/state'
import { READING_WIDTH } from '@/src/theme'

import { NoticeBar } from './NoticeBar'

interface Props {
  title: string
  /** Opened over the tabs, so it has a way back and reaches the bottom of the screen. */
  pushed?: boolean
  /** Notices that belong to this screen alone. */
  ownNotices?: Notice['kind'][]
  children: ReactNode
}

export function Page({ title, pushed = false, ownNotices, children }: Props): ReactElement {
  const focused = useIsFocused()
  return (
    <SafeAreaView edges={pushed ? undefined : ['top', 'left', 'right']} style={styles.page}>
      {/* Android draws edge to edge, so its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView testID="page" behavior="padding" enabled={pushed} style={styles.column}>
        <View style={styles.fill}>
          <Appbar.Header mode="small" statusBarHeight={0}>
            {pushed && <Appbar.BackAction accessibilityLabel={t('common.back')} onPress={goBack} />}
            <Appbar.Content title={title} />
          </Appbar.Header>
          {children}
          {focused && <NoticeBar aboveTabs own={ownNotices} />}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH }
})
