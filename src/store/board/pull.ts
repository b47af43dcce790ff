import type { Ranker } from '@/src/stories/ranking/ranking'
import type { RankedStory, Time } from '@/src/types'

import { scopeStatus } from '../refresh/scopeStatus'
import type { AppState, AppStore, PullNotice, Services } from '../state'
import type { BoardActions } from './board'
import { rankView } from './deriveBoard'
import { viewKeyOf } from './views'

interface Parts {
  store: AppStore
  services: Services
  board: BoardActions
  now(): Time
}

/** The ids of the stories that have a new article in this scope: those that came to the board with a new headline, and the others. */
function broughtBy(stories: RankedStory[], before: AppState, after: AppState, ranker: Ranker): { added: string[]; updated: string[] } {
  const isNewArticle = (id: string): boolean => !before.news.articles.has(id)
  const hasNewArticle = ({ id }: RankedStory): boolean =>
    ranker.articlesInScope(after.news.clusters.get(id)!, after.preferences)!.own.some(({ article }) => isNewArticle(article.id))
  const shownIds = new Set(before.board?.stories.map(({ id }) => id))
  const changed = stories.filter(hasNewArticle)
  const added = changed.filter(({ id, leadArticleId }) => !shownIds.has(id) && isNewArticle(leadArticleId)).map(({ id }) => id)
  return { added, updated: changed.map(({ id }) => id).filter((id) => !added.includes(id)) }
}

function whyNothingCame(state: AppState, requests: number): PullNotice {
  const { problem, answered, total } = scopeStatus(state)
  if (problem === 'offline') return { kind: 'offline' }
  if (requests === 0) return { kind: 'nothingAsked' }
  return problem === 'unanswered' ? { kind: 'unanswered', answered, total } : { kind: 'pulled', added: 0, updated: 0 }
}

/** A notice is about one view, and one that names an outage ends with it. */
export function isPullNoticeStale(state: AppState, before: AppState): boolean {
  const kind = state.pullNotice?.kind
  if (kind === undefined) return false
  const namesOutage = kind === 'offline' || kind === 'unanswered'
  return viewKeyOf(state.preferences) !== viewKeyOf(before.preferences) || (namesOutage && scopeStatus(state).problem !== kind)
}

/** A refresh that the reader asked for, which ends with a notice of what it brought. `refresh` answers how many requests it made. */
export async function pull({ store, services, board, now }: Parts, refresh: () => Promise<number>): Promise<void> {
  const before = store.getState()
  const requests = await refresh()
  await board.whenCurrent()
  const after = store.getState()
  const ranker = board.ranker()
  const stories = await services.run(rankView(after, ranker, now()))
  const hasLeftView = viewKeyOf(store.getState().preferences) !== viewKeyOf(before.preferences)
  if (!before.loaded || hasLeftView) return

  const { added, updated } = broughtBy(stories, before, after, ranker)
  if (added.length + updated.length === 0) return store.setState({ pullNotice: whyNothingCame(after, requests) })
  store.setState({ pullNotice: { kind: 'pulled', added: added.length, updated: updated.length } })
  if (added.length > 0) board.pointTo(added, 'added')
  else board.pointTo(updated, 'updated')
}
