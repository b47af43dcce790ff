import { millisecondsInDay } from 'date-fns/constants'
import type { Article, Time } from '@/src/types'
import type { Work } from '@/src/work'
import { compareText } from '../order'
import type { IndexedArticle, IndexedCluster, Language, Story } from './indexTypes'
import { indexTerms, NO_TERMS } from './termIndex'

/** Nothing joins a story longer than this after its latest article. */
export const STORY_WINDOW = millisecondsInDay

const ARTICLES_PER_STEP = 50

export const storyIn = (language: Language, { stories }: IndexedCluster): Story | undefined =>
  stories.find((story) => story.language === language)

export const latestOf = ({ stories }: IndexedCluster): Time => stories.reduce((time, { latestAt }) => Math.max(time, latestAt), -Infinity)
const earliestOf = ({ stories }: IndexedCluster): Time => stories.reduce((time, { earliestAt }) => Math.min(time, earliestAt), Infinity)
const articleCountOf = ({ stories }: IndexedCluster): number => stories.reduce((count, { articles }) => count + articles.length, 0)

/** The reader is likeliest to be looking at the one that was bigger in the last snapshot. */
export function byStanding(a: IndexedCluster, b: IndexedCluster): number {
  return (
    b.shownSources - a.shownSources || articleCountOf(b) - articleCountOf(a) || earliestOf(a) - earliestOf(b) || compareText(a.id, b.id)
  )
}

/** An order that is the same after a restart. */
export const byId = (a: Story, b: Story): number => compareText(a.cluster.id, b.cluster.id) || compareText(a.language.code, b.language.code)

export function survivorOf(story: Story): Story {
  while (story.mergedInto) story = story.mergedInto
  return story
}

function newStory(language: Language, cluster: IndexedCluster): Story {
  const story: Story = {
    language,
    cluster,
    articles: [],
    earliestAt: Infinity,
    latestAt: -Infinity,
    meanAt: NaN,
    solePublisher: null,
    vector: NO_TERMS,
    keyTerms: NO_TERMS.terms,
    listedAs: 'loneStories',
    size: 0,
    nameSize: 0,
    sizeVersion: -1,
    mergedInto: null,
    overlap: 0
  }
  language.storyCount++
  cluster.stories = cluster.stories.length === 0 ? [story] : [...cluster.stories, story]
  return story
}

function include(story: Story, indexed: IndexedArticle): void {
  indexed.story = story
  // Most stories never grow, and a first push would reserve room for many articles.
  if (story.articles.length === 0) story.articles = [indexed]
  else story.articles.push(indexed)
  story.earliestAt = Math.min(story.earliestAt, indexed.article.publishedAt)
  story.latestAt = Math.max(story.latestAt, indexed.article.publishedAt)
}

function summarise(story: Story): void {
  const { articles } = story
  let sum = 0
  story.earliestAt = Infinity
  story.latestAt = -Infinity
  story.solePublisher = articles.length > 0 ? articles[0].publisher : null
  for (let index = 0; index < articles.length; index++) {
    const { article, publisher } = articles[index]
    sum += article.publishedAt
    story.earliestAt = Math.min(story.earliestAt, article.publishedAt)
    story.latestAt = Math.max(story.latestAt, article.publishedAt)
    if (publisher !== story.solePublisher) story.solePublisher = null
  }
  story.meanAt = sum / articles.length
}

function publisherCountOf({ stories }: IndexedCluster): number {
  if (stories.length === 1 && stories[0].solePublisher !== null) return 1
  return new Set(stories.flatMap(({ articles }) => articles.map(({ publisher }) => publisher))).size
}

/** Holds the clusters and moves articles between them. A change reaches the terms at the next `recount`. */
export class Clusters {
  private readonly byId = new Map<string, IndexedCluster>()
  private readonly uncounted = new Set<Story>()
  /** Those that changed in this update. */
  private readonly touched = new Set<IndexedCluster>()

  get(id: string): IndexedCluster | undefined {
    return this.byId.get(id)
  }

  open(id: string): IndexedCluster {
    // A cluster is named after its first article, which can expire and be published again while the cluster goes on.
    if (this.byId.has(id)) return this.open(`${id}+`)
    const cluster = { id, stories: [], shownSources: 0 }
    this.byId.set(id, cluster)
    return cluster
  }

  /** Made if the cluster has none in that language. */
  storyFor(cluster: IndexedCluster, language: Language): Story {
    return storyIn(language, cluster) ?? newStory(language, cluster)
  }

  add(indexed: IndexedArticle): void {
    include(indexed.story, indexed)
    this.uncounted.add(indexed.story)
    this.touched.add(indexed.story.cluster)
  }

  remove(indexed: IndexedArticle): void {
    const { story } = indexed
    story.articles.splice(story.articles.indexOf(indexed), 1)
    this.uncounted.add(story)
    this.touched.add(story.cluster)
  }

  /** Stories of one language become one story, as they would in a restart. */
  unite(a: IndexedCluster, b: IndexedCluster): void {
    const [kept, lost] = byStanding(a, b) < 0 ? [a, b] : [b, a]
    for (const story of lost.stories) {
      const same = storyIn(story.language, kept)
      if (same) this.absorb(same, story)
      else kept.stories.push(story)
      story.cluster = kept
    }
    lost.stories = []
    this.touched.add(kept).add(lost)
  }

  *recount(): Work<void> {
    let articles = 0
    for (const story of this.uncounted) {
      summarise(story)
      indexTerms(story)
      if (story.articles.length === 0) {
        story.language.storyCount--
        story.cluster.stories = story.cluster.stories.filter((other) => other !== story)
      }
      if ((articles += story.articles.length + 1) < ARTICLES_PER_STEP) continue
      articles = 0
      yield
    }
    this.uncounted.clear()
  }

  /** Ends an update. Returns every article that was given another cluster id. */
  *settle(): Work<Article[]> {
    const moved: Article[] = []
    let done = 0
    for (const cluster of this.touched) {
      if (++done % ARTICLES_PER_STEP === 0) yield
      const { id, stories } = cluster
      if (stories.length === 0) this.byId.delete(id)
      else cluster.shownSources = publisherCountOf(cluster)
      stories.forEach(({ articles }) =>
        articles.forEach((indexed) => {
          if (indexed.article.clusterId !== id) moved.push((indexed.article = { ...indexed.article, clusterId: id }))
        })
      )
    }
    this.touched.clear()
    return moved
  }

  private absorb(kept: Story, lost: Story): void {
    for (const indexed of lost.articles) include(kept, indexed)
    lost.articles = []
    lost.mergedInto = kept
    this.uncounted.add(kept).add(lost)
  }
}
