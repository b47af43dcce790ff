import type { BoardView, Category, Cluster, Feed, News, RankedStory, SourcedArticle, Story, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { voteCategory } from '../categories/category'
import { compareText } from '../order'
import { RETENTION } from '../retention'
import { TitleReader } from '../text/titleWords'
import { chooseLead } from './headline'
import { isInScope, scopeKeyOf, visibleArticles, type ScopeView } from './scope'
import { highestScoreOf, isLive, latestOf, publisherCount, radiusOf, scoreOf } from './score'

const BOARD_SIZE = 40
const CLUSTERS_PER_STEP = 200

/** What has been worked out for one cluster. */
interface Description {
  articles: SourcedArticle[]
  category?: Category
  storyByScope?: Record<string, Story>
}

interface Scored {
  cluster: Cluster
  score: number
  sourceCount: number
}

/** Ties go to the wider story. */
const outranks = (a: Scored, b: Scored): boolean =>
  (a.score - b.score || a.sourceCount - b.sourceCount || compareText(b.cluster.id, a.cluster.id)) > 0

/** Reads the news as the feeds that are on show it. It remembers each cluster's description for as long as the cluster is unchanged. */
export class Ranker {
  private readonly feedsOn: ReadonlyMap<string, Feed>
  private readonly descriptions = new WeakMap<Cluster, Description>()
  private readonly titles = new TitleReader()
  private last: { news: News; key: string; stories: RankedStory[] } | undefined

  /** `language` is the phone's. */
  constructor(
    feedsOn: Feed[],
    readonly language: string
  ) {
    this.feedsOn = new Map(feedsOn.map((feed) => [feed.id, feed]))
  }

  /** The stories of a view, best first. */
  *rank(news: News, view: BoardView, now: Time): Work<RankedStory[]> {
    const key = [scopeKeyOf(view), view.category, view.liveOnly, now].join()
    if (this.last?.news !== news || this.last.key !== key) this.last = { news, key, stories: yield* this.rankAfresh(news, view, now) }
    return this.last.stories
  }

  private *rankAfresh(news: News, view: BoardView, now: Time): Work<RankedStory[]> {
    const best: Scored[] = []
    const clusters = [...news.clusters.values()]
    // Newest first, so that the board fills early and most clusters fail the cheap test.
    for (let index = clusters.length - 1; index >= 0; index--) {
      if (index % CLUSTERS_PER_STEP === 0) yield
      const cluster = clusters[index]
      if (best.length === BOARD_SIZE && highestScoreOf(cluster, now) < best[BOARD_SIZE - 1].score) continue
      const own = this.articlesInView(cluster, view, now)
      if (own.length === 0) continue
      const scored = { cluster, score: scoreOf(own, now, this.titles), sourceCount: publisherCount(this.articlesOf(cluster)) }
      let place = best.length
      while (place > 0 && outranks(scored, best[place - 1])) place--
      best.splice(place, 0, scored)
      if (best.length > BOARD_SIZE) best.pop()
    }

    const stories: RankedStory[] = []
    for (const { cluster, score } of best) {
      // The first category and the first headline each build their tables, so they get a step each.
      this.categoryOf(cluster)
      yield
      stories.push({ ...this.storyOf(cluster, view)!, score, radius: radiusOf(score, best[0].score) })
      yield
    }
    return stories
  }

  hasStories(news: News, view: BoardView, now: Time): boolean {
    for (const cluster of news.clusters.values()) if (this.articlesInView(cluster, view, now).length > 0) return true
    return false
  }

  /** Null if none of the scope's sources has it. */
  storyOf(cluster: Cluster, view: ScopeView): Story | null {
    const stories = (this.describe(cluster).storyByScope ??= {})
    const known = stories[scopeKeyOf(view)]
    if (known) return known
    const own = this.articlesInScope(cluster, view)
    if (own.length === 0) return null
    const all = this.articlesOf(cluster)
    const lead = chooseLead(own, this.language, this.titles).article
    const latest = latestOf(all).article
    return (stories[scopeKeyOf(view)] = {
      id: cluster.id,
      headline: lead.title,
      leadArticleId: lead.id,
      sourceCount: publisherCount(all),
      scopeSourceCount: publisherCount(own),
      latestAt: latest.publishedAt,
      timeUnknown: latest.timeUnknown,
      category: this.categoryOf(cluster)
    })
  }

  /** Oldest first. */
  articlesOf(cluster: Cluster): SourcedArticle[] {
    return this.describe(cluster).articles
  }

  articlesInScope(cluster: Cluster, view: ScopeView): SourcedArticle[] {
    const all = this.articlesOf(cluster)
    return view.scope === 'global' ? all : all.filter((one) => isInScope(one, view, this.feedsOn))
  }

  /** The articles that size the cluster in this view: none if the view leaves it out. Live and the category judge the whole cluster. */
  private articlesInView(cluster: Cluster, view: BoardView, now: Time): SourcedArticle[] {
    const own = this.articlesInScope(cluster, view)
    if (own.length === 0 || Math.abs(now - latestOf(own).article.publishedAt) > RETENTION) return []
    if (view.liveOnly && !isLive(this.articlesOf(cluster), now)) return []
    return view.category === 'All' || this.categoryOf(cluster) === view.category ? own : []
  }

  private categoryOf(cluster: Cluster): Category {
    const description = this.describe(cluster)
    return (description.category ??= voteCategory(description.articles))
  }

  private describe(cluster: Cluster): Description {
    let description = this.descriptions.get(cluster)
    if (!description) this.descriptions.set(cluster, (description = { articles: visibleArticles(cluster, this.feedsOn) }))
    return description
  }
}
