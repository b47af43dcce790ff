import type BottomSheet from '@gorhom/bottom-sheet'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/src/components/common/EmptyState'
import { NoticeBar } from '@/src/components/common/NoticeBar'
import { StoryDetails } from '@/src/components/story/StoryDetails'
import { StorySheet } from '@/src/components/story/StorySheet'
import { t } from '@/src/locales/translate'
import { goBack } from '@/src/navigation/actions'
import { app, useApp } from '@/src/store/instance'

export function StoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const loaded = useApp((state) => state.loaded)
  const story = useApp((state) => state.news.clusters.get(id))
  const sheet = useRef<BottomSheet>(null)
  const close = (): void => sheet.current?.close()

  useEffect(() => {
    app.board.setHold('sheet', true)
    return () => app.board.setHold('sheet', false)
  }, [])

  return (
    <View aria-modal style={styles.fill} onAccessibilityEscape={close}>
      {loaded && (
        <StorySheet ref={sheet} rowCount={story?.sourceCount ?? 0} onClose={goBack}>
          {story ? (
            <StoryDetails story={story} onClose={close} />
          ) : (
            <EmptyState icon="timer-sand-complete" message={t('story.gone')} steps={[{ label: t('story.toBoard'), onPress: close }]} />
          )}
        </StorySheet>
      )}
      <NoticeBar />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
