import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '@/src/components/EmptyState'
import { NoticeBar } from '@/src/components/NoticeBar'
import { StoryDetails } from '@/src/components/StoryDetails'
import { t } from '@/src/locales/translate'
import { goBack } from '@/src/navigation/actions'
import { app, useApp } from '@/src/store/instance'
import { READING_WIDTH, useAppTheme } from '@/src/theme'

/** Leaves a strip of the board in sight, to keep the reader's bearings and to tap on. */
const TALLEST_SHARE = 0.8
const SLIDE = { duration: 250 }

const drawBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} accessibilityLabel={t('common.close')} />
)

export function StoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { colors } = useAppTheme()
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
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
        <BottomSheet
          ref={sheet}
          accessible={false}
          enablePanDownToClose
          animationConfigs={SLIDE}
          maxDynamicContentSize={height * TALLEST_SHARE}
          style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
          backgroundStyle={[styles.corners, { backgroundColor: colors.elevation.level1 }]}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
          backdropComponent={drawBackdrop}
          onClose={goBack}>
          <BottomSheetScrollView testID="story" contentContainerStyle={{ paddingBottom: bottom + 16 }}>
            {story ? (
              <StoryDetails story={story} onClose={close} />
            ) : (
              <EmptyState icon="timer-sand-complete" message={t('story.gone')} steps={[{ label: t('story.toBoard'), onPress: close }]} />
            )}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
      <NoticeBar />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corners: { borderTopLeftRadius: 28, borderTopRightRadius: 28, borderRadius: 0 }
})
