import { RobotoCondensed_500Medium } from '@expo-google-fonts/roboto-condensed/500Medium'
import { loadAsync } from 'expo-font'
import { useEffect, useState } from 'react'

import { app } from '@/src/store/instance'
import { BUBBLE_FONT } from '@/src/theme'

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame)

/** A phone does not lay text out again when its font arrives. If the font fails, the system's is used. */
const loadFont = (): Promise<void> => loadAsync({ [BUBBLE_FONT]: RobotoCondensed_500Medium }).catch(() => {})

/** Loads the store. Gives the root view's `onLayout`, since the stored board is drawn once it has been measured. */
export function useAppStart(): () => void {
  const [font] = useState(loadFont)
  const [layout] = useState(() => {
    let resolve = (): void => {}
    return { done: new Promise<void>((onDone) => (resolve = onDone)), resolve }
  })

  // Not in the first render, which React begins again if the store changes under it.
  useEffect(() => {
    void app.load({ canDraw: font, untilDrawn: async () => void (await layout.done.then(nextFrame).then(nextFrame)) })
  }, [font, layout])

  return layout.resolve
}
