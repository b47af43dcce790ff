import type { Ranker } from '@/src/stories/ranking/ranking'
import type { News, Time } from '@/src/types'
import type { Work } from '@/src/work'

import type { AppState, Notice } from '../state'
import { rankView } from './deriveBoard'

/** What a pull that made so many requests brought to the view in use. */
export function* pullNotice(requests: number, before: News, state: AppState, ranker: Ranker, now: Time): Work<Notice> {
  if (requests === 0) return { kind: 'nothingAsked' }
  const stories = yield* rankView(state, ranker, now)
  const newShares = stories.map(({ id }) => {
    const articles = ranker.articlesOf(state.news.clusters.get(id)!)
    return articles.filter(({ article }) => !before.articles.has(article.id)).length / articles.length
  })
  const added = newShares.filter((share) => share === 1).length
  const updated = newShares.filter((share) => share > 0 && share < 1).length
  return state.problem && added + updated === 0 ? { kind: 'pullFailed' } : { kind: 'pulled', added, updated }
}
