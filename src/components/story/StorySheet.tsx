import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Easing, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { t } from '@/src/locales/translate'
import { READING_WIDTH, useAppTheme } from '@/src/theme'

interface Props {
  ref: Ref<BottomSheet>
  rowCount: number
  onClose: () => void
  children: ReactNode
}

/** Leaves a strip of the board in sight, to keep the reader's bearings and to tap on. */
const TALLEST_SHARE = 0.8
const USUAL_HEAD_HEIGHT = 370
const USUAL_ROW_HEIGHT = 82
const SLIDE = { duration: 280, easing: Easing.out(Easing.cubic) }

const drawBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} accessibilityLabel={t('common.close')} />
)

/** It is told its sizes and slides before its content is drawn, since measuring them would delay it by several frames. */
export function StorySheet({ ref, rowCount, onClose, children }: Props): ReactElement {
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const { width, height } = useSafeAreaFrame()
  const { bottom } = useSafeAreaInsets()
  const container = useSharedValue({ height, offset: { top: 0, bottom: 0, left: 0, right: 0 } })
  const filled = useDeferredValue(true, false)

  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      enablePanDownToClose
      enableDynamicSizing={false}
      containerLayoutState={container}
      snapPoints={[Math.min(height * TALLEST_SHARE, fontScale * (USUAL_HEAD_HEIGHT + rowCount * USUAL_ROW_HEIGHT) + bottom)]}
      animationConfigs={SLIDE}
      style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
      backgroundStyle={[styles.corners, { backgroundColor: colors.elevation.level1 }]}
      handleComponent={null}
      backdropComponent={drawBackdrop}
      onClose={onClose}>
      <View testID="story" style={styles.fill}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        {filled && <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>{children}</BottomSheetScrollView>}
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corners: { borderTopLeftRadius: 28, borderTopRightRadius: 28, borderRadius: 0 },
  handle: { alignSelf: 'center', width: 32, height: 4, marginVertical: 10, borderRadius: 2 }
})
