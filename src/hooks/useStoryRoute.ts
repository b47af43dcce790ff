import { useGlobalSearchParams } from 'expo-router'
import { useEffect, useRef, useState } from 'react'

import { goBack, showStoryRoute } from '@/src/navigation/actions'
import { app } from '@/src/store/instance'

/** The sheet's first frames come before the router's work. */
const ROUTE_DELAY_MS = 80

/** Keeps the story route in step with the open story, so that Back closes the sheet and a link opens it. Gives the way to close it. */
export function useStoryRoute(id: string | null, slideMs: number): { closing: boolean; close: () => void } {
  const routeId = useGlobalSearchParams<{ storyId?: string }>().storyId
  const [closingId, setClosingId] = useState<string | null>(null)
  const closing = id !== null && closingId === id
  const routed = useRef(false)

  useEffect(() => {
    if (routeId) app.board.setOpenStory(routeId)
    else if (routed.current) setClosingId(app.store.getState().openStoryId)
    routed.current = Boolean(routeId)
  }, [routeId])

  useEffect(() => {
    if (id === null) return
    function finish(): void {
      if (routed.current) goBack()
      routed.current = false
      app.board.setOpenStory(null)
      setClosingId(null)
    }
    const timer = closing ? setTimeout(finish, slideMs) : setTimeout(() => routed.current || showStoryRoute(id), ROUTE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [id, closing, slideMs])

  return { closing, close: () => setClosingId(app.store.getState().openStoryId) }
}
