import type { Mark, MarkedStory, Marks, News, RankedStory, Story, Time } from '@/src/types'

import { isLongAgo } from './absence'

/** The board comes on screen, which begins a visit if it has long been off it. */
export function onReturn(marks: Marks, now: Time): Marks {
  const previousVisitAt = isLongAgo(marks.lastVisibleAt, now) ? marks.lastVisibleAt : marks.previousVisitAt
  return { ...marks, previousVisitAt, lastVisibleAt: now }
}

/** `newsAt` is the time of the news that the story was shown from. */
export function withOpened(marks: Marks, { id, leadArticleId }: Story, newsAt: Time): Marks {
  const others = marks.opened.filter(({ articleId }) => articleId !== leadArticleId)
  return { ...marks, opened: [...others, { storyId: id, articleId: leadArticleId, newsAt }] }
}

/** An opened story's mark goes where its headline's article is now, and expires with it. */
export function followNews(marks: Marks, { articles }: News): Marks {
  const opened = marks.opened.flatMap((one) => {
    const article = articles.get(one.articleId)
    return article ? { ...one, storyId: article.clusterId } : []
  })
  return { ...marks, opened }
}

export function markOf({ id, headlineFetchedAt }: Story, { opened, previousVisitAt }: Marks): Mark | null {
  if (opened.some(({ storyId, newsAt }) => storyId === id && headlineFetchedAt <= newsAt)) return 'opened'
  return previousVisitAt !== null && headlineFetchedAt > previousVisitAt ? 'new' : null
}

export const withMarks = (stories: RankedStory[], marks: Marks): MarkedStory[] =>
  stories.map((story) => ({ ...story, mark: markOf(story, marks) }))
