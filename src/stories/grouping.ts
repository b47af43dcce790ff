import { millisecondsInDay } from 'date-fns/constants'
import type { Article, Feed, StoryCluster } from '@/src/types'
import { fold } from './folding'
import { stopwordsOf } from './stopwords'

export interface Entry {
  article: Article
  feed: Feed
  words: string[]
  story: Story
}
export interface Story {
  id: string
  entries: Entry[]
  latestAt: number
  shown: StoryCluster | undefined
}

export class Grouping {
  entries = new Map<string, Entry>()
  stories = new Map<string, Story>()
  touched = new Set<Story>()
  private postings = new Map<string, Set<Entry>>()
  private stopwords = new Map<string | null, Set<string>>()

  add(article: Article, feed: Feed, shown?: StoryCluster): void {
    if (!this.stopwords.has(feed.language)) this.stopwords.set(feed.language, stopwordsOf(feed.language))
    const words = [...new Set(fold(article.title).match(/[\p{L}\p{N}\p{M}]+/gu))].filter(
      (word) => !this.stopwords.get(feed.language)?.has(word)
    )
    let story = article.clusterId ? this.stories.get(article.clusterId) : this.match(words, article)
    if (!story) {
      story = { id: article.clusterId || article.id, entries: [], latestAt: 0, shown }
      this.stories.set(story.id, story)
    }
    const entry = { article, feed, words, story }
    story.entries.push(entry)
    story.latestAt = Math.max(story.latestAt, article.publishedAt)
    this.touched.add(story)
    this.entries.set(article.id, entry)
    for (const word of words) this.postings.set(word, (this.postings.get(word) ?? new Set<Entry>()).add(entry))
  }

  remove(id: string): void {
    const entry = this.entries.get(id)
    if (!entry) return
    this.entries.delete(id)
    entry.story.entries = entry.story.entries.filter((other) => other !== entry)
    this.touched.add(entry.story)
    for (const word of entry.words) this.postings.get(word)?.delete(entry)
  }

  private match(words: string[], article: Article): Story | undefined {
    const shared = new Map<Entry, number>()
    for (const word of words) this.postings.get(word)?.forEach((entry) => shared.set(entry, (shared.get(entry) ?? 0) + 1))
    let best: Story | undefined
    let most = 0
    shared.forEach((count, entry) => {
      const similarity = count / (words.length + entry.words.length - count)
      if (similarity >= 0.45 && similarity > most && article.publishedAt - entry.story.latestAt <= millisecondsInDay)
        [best, most] = [entry.story, similarity]
    })
    return best
  }
}
