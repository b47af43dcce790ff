import { usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { goBack, setOpenStory, showStoryRoute } from '@/src/navigation/actions'

/**
 * Gives the story in sight an address and a step for Back, and opens the story that a link names.
 * Returns the way to take that step away once the sheet is down.
 */
export function useStoryRoute(idInSight: string | null, onBack: () => void): () => void {
  // From the path, since the router keeps the parameters of the link that started the app after its route has gone.
  const routeId = usePathname().match(/^\/story\/(.+)/)?.[1]

  const followRoute = useEffectEvent(() => (routeId ? setOpenStory(routeId) : onBack()))
  useEffect(() => followRoute(), [routeId])

  const followSheet = useEffectEvent(() => {
    if (idInSight !== null && !routeId) showStoryRoute(idInSight)
  })
  useEffect(() => followSheet(), [idInSight])

  return () => {
    if (routeId) goBack()
  }
}
