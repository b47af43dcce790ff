import type { Article, News, StoryCluster } from '@/src/types'
import type { Work } from '@/src/work'
import { describe } from '../ranking/describe'
import type { FeedsById, Intake } from '../intake'
import { Lexicons } from './lexicons'
import { mergeStories } from './merging'
import { byTimeThenLink } from '../order'
import { Story, type IndexedArticle } from './story'
import { TitleIndex } from './titleIndex'

const ARTICLES_PER_STEP = 2
const STORIES_PER_STEP = 40

/** The index behind the clusters, for one set of feeds. It keeps in step with one line of snapshots. */
export class Grouping {
  private readonly entries = new Map<string, IndexedArticle>()
  private readonly stories = new Map<string, Story>()
  private readonly titles = new TitleIndex()
  private readonly lexicons: Lexicons
  /** Stories to describe anew in the next snapshot. */
  private readonly touched = new Set<Story>()

  constructor(private readonly feeds: FeedsById) {
    this.lexicons = new Lexicons([...feeds.values()])
  }

  /** Indexes a snapshot as it is grouped, but for the articles that the intake is about to drop or replace. */
  *restore(news: News, { gone, written }: Intake): Work<void> {
    let done = 0
    for (const cluster of news.clusters.values()) {
      this.open(cluster.id, cluster)
      if (++done % STORIES_PER_STEP === 0) yield
    }
    for (const article of news.articles.values()) {
      if (!gone.has(article.id) && !written.has(article.id)) this.add(article)
      if (++done % ARTICLES_PER_STEP === 0) yield
    }
  }

  *apply(news: News, intake: Intake): Work<News> {
    let done = 0
    for (const id of [...intake.gone, ...intake.written.keys()]) {
      if (this.remove(id) && ++done % ARTICLES_PER_STEP === 0) yield
    }
    yield
    // Altered articles go back to their stories before a new one looks for a match.
    const written = [...intake.written.values()]
    const queue = written.filter(({ clusterId }) => clusterId).concat(written.filter(({ clusterId }) => !clusterId).sort(byTimeThenLink))
    const grown = new Set<Story>()
    for (const article of queue) {
      if (done++ % ARTICLES_PER_STEP === 0) yield
      grown.add(this.add(article))
    }
    yield
    this.lexicons.tidy()
    yield
    yield* mergeStories(grown, this.touched)
    return yield* this.snapshot(news, intake)
  }

  private *snapshot(news: News, { gone, written, expiredIds }: Intake): Work<News> {
    const articles = new Map(news.articles)
    for (const id of gone) articles.delete(id)
    yield
    const clusters = new Map(news.clusters)
    let differs = gone.size + written.size > 0 || expiredIds !== news.expiredIds
    let done = 0
    for (const story of this.touched) {
      if (done++ % STORIES_PER_STEP === 0) yield
      const cluster = story.entries.length > 0 ? describe(story, this.feeds) : undefined
      differs ||= cluster !== story.shown
      story.shown = cluster
      if (cluster) clusters.set(story.id, cluster)
      else {
        clusters.delete(story.id)
        this.stories.delete(story.id)
      }
      for (const entry of story.entries) {
        if (entry.article.clusterId !== story.id) entry.article = { ...entry.article, clusterId: story.id }
        articles.set(entry.article.id, entry.article)
      }
    }
    this.touched.clear()
    return differs ? { articles, clusters, expiredIds } : news
  }

  private open(id: string, shown?: StoryCluster): Story {
    // A story is named after its first article, which can expire and be published again while the story goes on.
    if (this.stories.has(id)) return this.open(`${id}+`)
    const story = new Story(id, shown)
    this.stories.set(id, story)
    this.touched.add(story)
    return story
  }

  private add(article: Article): Story {
    const feed = this.feeds.get(article.sourceId)!
    const lexicon = this.lexicons.forArticle(article, feed)
    const tokens = lexicon.read(article)
    const { words, titleTerms } = tokens
    const joined = article.clusterId ? this.stories.get(article.clusterId) : this.titles.storyFor(words, article.publishedAt)
    const story = joined ?? this.open(article.id)
    const entry: IndexedArticle = {
      article,
      feed,
      lexicon,
      story,
      words: words.slice(),
      titleTerms: titleTerms.slice(),
      mark: 0,
      shared: 0
    }
    story.add(entry, tokens)
    this.titles.add(entry)
    this.entries.set(article.id, entry)
    this.touched.add(story)
    return story
  }

  private remove(id: string): boolean {
    const entry = this.entries.get(id)
    if (!entry) return false
    entry.story.remove(entry)
    this.titles.remove(entry)
    this.entries.delete(id)
    this.touched.add(entry.story)
    return true
  }
}
