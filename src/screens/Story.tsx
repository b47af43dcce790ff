import { useEffect, useState, type ReactElement } from 'react'

import { EmptyState } from '@/src/components/common/EmptyState'
import { NoticeBar } from '@/src/components/common/NoticeBar'
import { StoryContent } from '@/src/components/story/StoryContent'
import { SLIDE_MS, StorySheet } from '@/src/components/story/StorySheet'
import { useStoryRoute } from '@/src/hooks/useStoryRoute'
import { t } from '@/src/locales/translate'
import { useApp } from '@/src/store/instance'
import { publisherCount } from '@/src/stories/ranking/score'

/** Once the board is drawn and the articles are read, the thread is free to mount the sheet ahead of the first tap. */
const READY_DELAY_MS = 400
const MOST_SOURCES_IN_SHORT_SHEET = 2

/** The story sheet, over the whole app. It shows the news that the board was ranked from, so it keeps still with the board. */
export function StoryScreen(): ReactElement | null {
  const id = useApp((state) => state.openStoryId)
  const loaded = useApp((state) => state.loaded)
  const board = useApp((state) => (state.openStoryId === null ? null : state.board))
  const { closing, close } = useStoryRoute(id, SLIDE_MS)
  const [ready, setReady] = useState(false)

  useEffect(() => {
    if (!loaded) return
    const timer = setTimeout(setReady, READY_DELAY_MS, true)
    return () => clearTimeout(timer)
  }, [loaded])

  const rankedFrom = board?.rankedFrom
  const cluster = id === null ? undefined : rankedFrom?.news.clusters.get(id)
  const sourceCount = cluster && rankedFrom ? publisherCount(rankedFrom.ranker.articlesOf(cluster)) : 0
  const expectedCount = sourceCount || (board?.stories.find((story) => story.id === id)?.sourceCount ?? 0)
  const size = expectedCount > MOST_SOURCES_IN_SHORT_SHEET ? 'tall' : 'short'
  if (!ready && id === null) return null

  return (
    <StorySheet size={id === null || closing ? null : size} inUse={id !== null} onDismiss={close} overlay={id !== null && <NoticeBar />}>
      {cluster && board && rankedFrom && sourceCount > 0 ? (
        <StoryContent cluster={cluster} view={board.view} ranker={rankedFrom.ranker} onClose={close} />
      ) : (
        rankedFrom && (
          <EmptyState icon="timer-sand-complete" message={t('story.gone')} steps={[{ label: t('story.toBoard'), onPress: close }]} />
        )
      )}
    </StorySheet>
  )
}
