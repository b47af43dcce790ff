import { RobotoCondensed_500Medium } from '@expo-google-fonts/roboto-condensed/500Medium'
import { loadAsync } from 'expo-font'
import { useEffect, useState } from 'react'

import { app } from '@/src/store/instance'
import { BUBBLE_FONT } from '@/src/theme'

/** Enough for the screen to be measured, and then for the stored board to be drawn. */
const FRAMES_TO_BOARD = 4

async function untilDrawn(): Promise<void> {
  for (let frame = 0; frame < FRAMES_TO_BOARD; frame++) await new Promise(requestAnimationFrame)
}

/** A phone does not lay text out again when its font arrives. If the font fails, the system's is used. */
const loadFont = (): Promise<void> => loadAsync({ [BUBBLE_FONT]: RobotoCondensed_500Medium }).catch(() => {})

export function useAppStart(): void {
  const [canDraw] = useState(loadFont)
  // Not in the first render, which React begins again if the store changes under it.
  useEffect(() => void app.load({ canDraw, untilDrawn }), [canDraw])
}
