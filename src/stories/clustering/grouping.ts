import type { Article, FeedsById } from '@/src/types'
import type { Work } from '@/src/work'
import { byTimeThenLink } from '../order'
import { Clusters } from './clusters'
import type { IndexedArticle, Story } from './indexTypes'
import { Lexicons } from './lexicons'
import { linkStories } from './linking'
import { mergeStories } from './merging'
import { NeighbourSearch } from './neighbours'
import { TitleIndex } from './titleIndex'

const ARTICLES_PER_STEP = 10

/** Decides which cluster each article is in. `feeds` has every feed that an article names, except those that were deleted. */
export class Grouping {
  private readonly articles = new Map<string, IndexedArticle>()
  private readonly clusters = new Clusters()
  private readonly titles = new TitleIndex()
  private readonly lexicons = new Lexicons();

  /** Indexes articles that already have their cluster ids. */
  *restore(articles: Article[], feeds: FeedsById): Work<void> {
    this.lexicons.setFeeds(feeds)
    yield* this.addAll(articles, feeds)
    yield* this.clusters.settle()
  }

  /** A written article without a cluster id is new. Returns every article that was given another cluster id. */
  *apply(gone: Iterable<string>, written: Article[], feeds: FeedsById): Work<Article[]> {
    const altered = written.filter(({ clusterId }) => clusterId)
    const arrivals = written.filter(({ clusterId }) => !clusterId).sort(byTimeThenLink)
    yield
    this.lexicons.setFeeds(feeds)
    yield* this.removeAll([...gone, ...altered.map(({ id }) => id)])
    // Altered articles go back to their clusters before a new one looks for a match.
    const grown = yield* this.addAll(altered.concat(arrivals), feeds)
    yield* this.lexicons.tidy()

    const context = { clusters: this.clusters, search: new NeighbourSearch(), languages: this.lexicons.bestCoveredFirst() }
    const changed = yield* mergeStories(grown, context)
    yield* linkStories(changed, context)
    return yield* this.clusters.settle()
  }

  private *addAll(articles: Article[], feeds: FeedsById): Work<Set<Story>> {
    const grown = new Set<Story>()
    for (let index = 0; index < articles.length; index++) {
      if (index % ARTICLES_PER_STEP === 0) yield
      grown.add(this.add(articles[index], feeds))
    }
    yield* this.clusters.recount()
    return grown
  }

  private *removeAll(ids: string[]): Work<void> {
    for (let index = 0; index < ids.length; index++) {
      if (index % ARTICLES_PER_STEP === 0) yield
      this.remove(ids[index])
    }
    yield* this.clusters.recount()
  }

  private add(article: Article, feeds: FeedsById): Story {
    const { id, clusterId, sourceId, publishedAt } = article
    const feed = feeds.get(sourceId)
    const lexicon = feed?.language ? this.lexicons.of(feed.language) : this.lexicons.guessFor(article)
    const { words, vector } = lexicon.add(article)
    const joined = clusterId ? this.clusters.get(clusterId) : this.titles.clusterFor(words, publishedAt)
    const story = this.clusters.storyFor(joined ?? this.clusters.open(clusterId || id), lexicon.language)
    const indexed = { article, publisher: feed?.publisher ?? sourceId, story, words, vector, sharedWords: 0 }
    this.clusters.add(indexed)
    this.titles.add(indexed)
    this.articles.set(id, indexed)
    return story
  }

  private remove(id: string): void {
    const indexed = this.articles.get(id)
    if (!indexed) return
    this.lexicons.of(indexed.story.language.code).remove(indexed.article)
    this.clusters.remove(indexed)
    this.titles.remove(indexed)
    this.articles.delete(id)
  }
}
