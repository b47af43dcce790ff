import type BottomSheet from '@gorhom/bottom-sheet'
import { startTransition, useDeferredValue, useRef, useState, type ReactElement } from 'react'

import { NoticeBar } from '@/src/components/common/NoticeBar'
import { StoryContent } from '@/src/components/story/StoryContent'
import { StorySheet, type SheetPosition } from '@/src/components/story/StorySheet'
import { useStoryRoute } from '@/src/hooks/useStoryRoute'
import { setOpenStory } from '@/src/navigation/actions'
import { useApp } from '@/src/store/instance'
import type { AppState } from '@/src/store/state'

const MOST_SOURCES_IN_SHORT_SHEET = 2

function sheetSize({ openStoryId, board }: AppState): 'short' | 'tall' | null {
  if (openStoryId === null) return null
  const sourceCount = board?.stories.find(({ id }) => id === openStoryId)?.sourceCount ?? 0
  return sourceCount > MOST_SOURCES_IN_SHORT_SHEET ? 'tall' : 'short'
}

/**
 * The story sheet, over the whole app. The store's `openStoryId` says which story is open, from the tap until the sheet is down again.
 * Every way of closing only slides the sheet down.
 */
export function StoryScreen(): ReactElement | null {
  const id = useApp((state) => state.openStoryId)
  const size = useApp(sheetSize)
  // Once the articles are read, the thread is free to mount the sheet ahead of the first tap.
  const loaded = useDeferredValue(useApp((state) => state.loaded))
  const sheet = useRef<BottomSheet>(null)
  const [inSight, setInSight] = useState(false)
  const [hasArrived, setHasArrived] = useState(false)
  const close = (): void => sheet.current?.close()
  const leaveRoute = useStoryRoute(inSight ? id : null, close)

  function finishClosing(): void {
    setInSight(false)
    setHasArrived(false)
    setOpenStory(null)
    leaveRoute()
  }

  function follow(position: SheetPosition): void {
    if (position === 'down') return finishClosing()
    // A browser slides on React's thread, and a transition leaves it time for that.
    startTransition(() => {
      setInSight(true)
      if (position === 'up') setHasArrived(true)
    })
  }

  if (!loaded && id === null) return null
  return (
    <StorySheet ref={sheet} size={size} overlay={<NoticeBar />} onMove={follow}>
      {/* Drawing it at the tap would hold back the slide. Its key gives each story a scroll offset of its own. */}
      {inSight && id !== null && <StoryContent key={id} id={id} allRows={hasArrived} onClose={close} />}
    </StorySheet>
  )
}
