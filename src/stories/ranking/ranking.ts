import { millisecondsInHour } from 'date-fns/constants'
import type { BoardView, News, RankedStory, StoryCluster, Time } from '@/src/types'
import { compareText } from '../order'
import { isKept } from '../retention'

const BOARD_SIZE = 40
const MIN_RADIUS = 28
const MAX_RADIUS = 110
const DECAY_HOURS = 6
const FRESH_ARTICLE_POINTS = 0.5
const LIVE_SOURCES = 2

interface Scored {
  cluster: StoryCluster
  score: number
}

/** After the clock is set back, a time in the future counts as that far in the past, so it inflates nothing. */
function ageHours(time: Time, now: Time): number {
  return Math.abs(now - time) / millisecondsInHour
}

function isInView(cluster: StoryCluster, view: BoardView): boolean {
  if (view.category !== 'All' && cluster.category !== view.category) return false
  if (view.scope === 'region') return cluster.regions.includes(view.region)
  return view.scope === 'global' || cluster.countries.includes(view.country)
}

function articlesInLastHour(cluster: StoryCluster, news: News, now: Time): number {
  if (ageHours(cluster.latestAt, now) > 1) return 0
  return cluster.articleIds.filter((id) => {
    const article = news.articles.get(id)
    return article && !article.timeUnknown && ageHours(article.publishedAt, now) <= 1
  }).length
}

function outranks(score: number, cluster: StoryCluster, other: Scored): boolean {
  return (score - other.score || compareText(other.cluster.id, cluster.id)) > 0
}

/** The stories of a view, best first. */
export function rankStories(news: News, view: BoardView, now: Time): RankedStory[] {
  const best: Scored[] = []
  news.clusters.forEach((cluster) => {
    if (!isInView(cluster, view) || !isKept(cluster.latestAt, now)) return
    const fresh = articlesInLastHour(cluster, news, now)
    if (view.liveOnly && (fresh === 0 || cluster.sourceCount < LIVE_SOURCES)) return
    const score = cluster.sourceCount * Math.exp(-ageHours(cluster.latestAt, now) / DECAY_HOURS) + FRESH_ARTICLE_POINTS * fresh

    // Most stories fail the first comparison, which is far cheaper than sorting them all.
    let place = best.length
    while (place > 0 && outranks(score, cluster, best[place - 1])) place--
    if (place === BOARD_SIZE) return
    best.splice(place, 0, { cluster, score })
    if (best.length > BOARD_SIZE) best.pop()
  })
  return best.map(({ cluster, score }) => ({
    ...cluster,
    score,
    radius: MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * Math.sqrt(score / best[0].score)
  }))
}
