import type { BoardView, Category, Cluster, Feed, News, RankedStory, SourcedArticle, Story, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { voteCategory } from '../categories/category'
import { compareText } from '../order'
import { RETENTION } from '../retention'
import { TitleReader } from '../text/titleWords'
import { parseTitle } from '../title/title'
import { chooseLead } from './headline'
import { scopedArticles, scopeKeyOf, visibleArticles, type ScopedArticles, type ScopeView } from './scope'
import { highestScoreOf, isLive, latestOf, publisherCount, radiusOf, scoreOf, scoreShareIn } from './score'

const BOARD_SIZE = 40
const CLUSTERS_PER_STEP = 200
const GLOBAL = { scope: 'global' } as const

/** What has been worked out for one cluster. */
interface Description {
  articles: SourcedArticle[]
  category?: Category
  articlesByScope: Record<string, ScopedArticles | null>
  storyByScope: Record<string, Story>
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
  readonly titles = new TitleReader()
  private readonly feedsOn: ReadonlyMap<string, Feed>
  private readonly descriptions = new WeakMap<Cluster, Description>()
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
      const articles = this.articlesInView(cluster, view, now)
      if (!articles) continue
      const sourceCount = publisherCount(articles.current)
      const scored = { cluster, score: scoreOf(articles.own, now, this.titles) * scoreShareIn(view.scope, sourceCount), sourceCount }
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
    for (const cluster of news.clusters.values()) if (this.articlesInView(cluster, view, now)) return true
    return false
  }

  /** Null if none of the scope's sources has it. */
  storyOf(cluster: Cluster, view: ScopeView): Story | null {
    const stories = this.describe(cluster).storyByScope
    const scoped = this.articlesInScope(cluster, view)
    return scoped && (stories[scopeKeyOf(view)] ??= this.newStory(cluster, scoped))
  }

  /** Oldest first, with the earlier ones. */
  articlesOf(cluster: Cluster): SourcedArticle[] {
    return this.describe(cluster).articles
  }

  /** Null if none of the scope's sources has it. */
  articlesInScope(cluster: Cluster, view: ScopeView): ScopedArticles | null {
    const { articles, articlesByScope } = this.describe(cluster)
    return (articlesByScope[scopeKeyOf(view)] ??= scopedArticles(articles, view, this.feedsOn))
  }

  private newStory(cluster: Cluster, { current, own }: ScopedArticles): Story {
    const { article: lead, feed } = chooseLead(own, this.language, this.titles)
    const latest = latestOf(current).article
    return {
      id: cluster.id,
      headline: parseTitle(lead.title, feed).text,
      leadArticleId: lead.id,
      headlineFetchedAt: lead.fetchedAt,
      sourceCount: publisherCount(current),
      scopeSourceCount: publisherCount(own),
      latestAt: latest.publishedAt,
      timeUnknown: latest.timeUnknown,
      category: this.categoryOf(cluster)
    }
  }

  /** Null if the view leaves the cluster out. */
  private articlesInView(cluster: Cluster, view: BoardView, now: Time): ScopedArticles | null {
    const scoped = this.articlesInScope(cluster, view)
    if (!scoped || Math.abs(now - latestOf(scoped.own).article.publishedAt) > RETENTION) return null
    if (view.liveOnly && !isLive(this.currentAnywhere(cluster), now)) return null
    return view.category === 'All' || this.categoryOf(cluster) === view.category ? scoped : null
  }

  /** Live and the category judge the whole cluster, so they are the same in every scope. */
  private currentAnywhere(cluster: Cluster): SourcedArticle[] {
    return this.articlesInScope(cluster, GLOBAL)!.current
  }

  private categoryOf(cluster: Cluster): Category {
    return (this.describe(cluster).category ??= voteCategory(this.currentAnywhere(cluster)))
  }

  private describe(cluster: Cluster): Description {
    let description = this.descriptions.get(cluster)
    if (!description) {
      description = { articles: visibleArticles(cluster, this.feedsOn), articlesByScope: {}, storyByScope: {} }
      this.descriptions.set(cluster, description)
    }
    return description
  }
}
