import { millisecondsInHour } from 'date-fns/constants'
import type { Article, FeedsById, News, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { JOIN_WINDOW, STORY_WINDOW } from '../windows'
import { passOnIds } from './clusterIds'
import { Grouping } from './grouping'

const REGROUP_AFTER = millisecondsInHour

export interface Arrivals {
  /** All that are held, with the new ones, which have no cluster id yet. */
  articles: News['articles']
  /** Those that are new, or have another title. */
  changed: Set<Article>
  clustersBefore: News['clusters']
  /** Those that have articles. */
  feeds: FeedsById
  now: Time
}

/** Adds articles to the clusters, and groups the last day afresh once an hour, so that no early join binds for long. */
export class Clusterer {
  private last: { grouping: Grouping; madeAt: Time } | undefined;

  /** Returns every article that was given another cluster id. */
  *update({ articles, changed, clustersBefore, feeds, now }: Arrivals): Work<Article[]> {
    const all = [...articles.values()]
    const isOfLastDay = (article: Article): boolean => now - article.publishedAt <= JOIN_WINDOW || changed.has(article)
    const isRecent = (article: Article): boolean => now - article.publishedAt <= STORY_WINDOW || changed.has(article)
    // These are many, and would count for nothing in a story that is still going on.
    const isOldAndAlone = (article: Article): boolean => !isRecent(article) && clustersBefore.get(article.clusterId)?.articles.length === 1

    const kept = this.last && Math.abs(now - this.last.madeAt) < REGROUP_AFTER ? this.last : undefined
    // An update that throws or is abandoned leaves the grouping half changed, so the next one must not find it.
    this.last = undefined
    const { grouping, madeAt } = kept ?? { grouping: new Grouping(), madeAt: now }
    yield* grouping.add(kept ? [...changed] : all.filter(isOfLastDay), feeds, isOldAndAlone)

    // A cluster's oldest articles leave the window first, and without them the rest would seem to fall apart.
    const clusters = grouping.clustersOf(articles).map((members) => ({ articles: members, maySplitOff: members.some(isRecent) }))
    const moved = yield* passOnIds(clusters, all, ({ sourceId }) => feeds.get(sourceId)?.publisher ?? sourceId)
    this.last = { grouping, madeAt }
    return moved
  }
}
