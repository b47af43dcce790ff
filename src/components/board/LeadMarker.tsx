import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from 'react-native-paper'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { centreOf, type Stage } from '@/src/hooks/board/useBoardMotion'
import { t } from '@/src/locales/translate'
import { TOUCH_SIZE, useAppTheme } from '@/src/theme'
import type { RankedStory } from '@/src/types'

interface Props {
  lead: RankedStory
  stage: Stage
  onScrollTo: (offset: number) => void
}

/** Names the lead story whenever its centre is below the viewport. */
export function LeadMarker({ lead: { id, headline, category }, stage, onScrollTo }: Props): ReactElement | null {
  const { scene, progress, scrollY, viewportHeight } = stage
  const { colors, tints } = useAppTheme()
  const [below, setBelow] = useState(false)

  function leadY(): number {
    'worklet'
    return centreOf(scene.get(), progress.get(), id)?.y ?? 0
  }

  useAnimatedReaction(
    () => leadY() > scrollY.get() + viewportHeight,
    (isBelow, before) => isBelow !== before && scheduleOnRN(setBelow, isBelow)
  )

  if (!below) return null
  return (
    <View style={styles.edge}>
      <Button
        mode="elevated"
        icon="arrow-down"
        buttonColor={tints[category].bold}
        textColor={colors.onPrimary}
        accessibilityLabel={`${t('board.lead')}, ${headline}`}
        style={styles.marker}
        contentStyle={styles.target}
        labelStyle={styles.name}
        onPress={() => onScrollTo(leadY() - viewportHeight / 2)}>
        {headline}
      </Button>
    </View>
  )
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 32, right: 32, bottom: 12, alignItems: 'center', pointerEvents: 'box-none' },
  marker: { maxWidth: '100%', borderRadius: TOUCH_SIZE / 2 },
  target: { minHeight: TOUCH_SIZE },
  name: { flexShrink: 1 }
})
