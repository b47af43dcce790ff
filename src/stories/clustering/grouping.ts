import type { Article, FeedsById } from '@/src/types'
import type { Work } from '@/src/work'
import { byTimeThenLink } from '../order'
import { Lexicons } from './lexicons'
import { mergeStories } from './merging'
import { Story, type IndexedArticle } from './story'
import { TitleIndex } from './titleIndex'

const ARTICLES_PER_STEP = 2
const STORIES_PER_STEP = 40

/** Decides which cluster each article is in. `feeds` has every feed that an article names, except those that were deleted. */
export class Grouping {
  private readonly entries = new Map<string, IndexedArticle>()
  private readonly stories = new Map<string, Story>()
  private readonly titles = new TitleIndex()
  private readonly lexicons = new Lexicons()
  /** Stories whose articles changed in this update. */
  private readonly touched = new Set<Story>();

  /** Indexes articles that already have their cluster ids. */
  *restore(articles: Iterable<Article>, feeds: FeedsById): Work<void> {
    let done = 0
    for (const article of articles) {
      this.add(article, feeds)
      if (++done % ARTICLES_PER_STEP === 0) yield
    }
    yield* this.settle()
  }

  /** A written article without a cluster id is new. Returns every article that was given another cluster id. */
  *apply(gone: Iterable<string>, written: Article[], feeds: FeedsById): Work<Article[]> {
    let done = 0
    for (const id of [...gone, ...written.map((article) => article.id)]) {
      if (this.remove(id) && ++done % ARTICLES_PER_STEP === 0) yield
    }
    yield
    // Altered articles go back to their stories before a new one looks for a match.
    const queue = written.filter(({ clusterId }) => clusterId).concat(written.filter(({ clusterId }) => !clusterId).sort(byTimeThenLink))
    const grown = new Set<Story>()
    for (const article of queue) {
      if (done++ % ARTICLES_PER_STEP === 0) yield
      grown.add(this.add(article, feeds))
    }
    yield
    this.lexicons.tidy()
    yield
    yield* mergeStories(grown, this.touched)
    return yield* this.settle()
  }

  private *settle(): Work<Article[]> {
    const moved: Article[] = []
    let done = 0
    for (const story of this.touched) {
      if (done++ % STORIES_PER_STEP === 0) yield
      story.shownSources = story.entries.length === 1 ? 1 : new Set(story.entries.map(({ publisher }) => publisher)).size
      if (story.entries.length === 0) this.stories.delete(story.id)
      for (const entry of story.entries) {
        if (entry.article.clusterId !== story.id) moved.push((entry.article = { ...entry.article, clusterId: story.id }))
      }
    }
    this.touched.clear()
    return moved
  }

  private open(id: string): Story {
    // A story is named after its first article, which can expire and be published again while the story goes on.
    if (this.stories.has(id)) return this.open(`${id}+`)
    const story = new Story(id)
    this.stories.set(id, story)
    return story
  }

  private add(article: Article, feeds: FeedsById): Story {
    const feed = feeds.get(article.sourceId)
    const lexicon = this.lexicons.forArticle(article, feed?.language ?? null, feeds)
    const tokens = lexicon.read(article)
    const { words, titleTerms } = tokens
    const joined = article.clusterId ? this.stories.get(article.clusterId) : this.titles.storyFor(words, article.publishedAt)
    const story = joined ?? this.open(article.clusterId || article.id)
    const publisher = feed?.publisher ?? article.sourceId
    const entry: IndexedArticle = {
      article,
      publisher,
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
