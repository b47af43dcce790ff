import type { Time } from '@/src/types'
import { jaccard, LEAST_JACCARD, sharedCount } from '../text/titleWords'
import { isInJoinWindow } from './groups'
import type { Group, IndexedArticle } from './indexTypes'

/** Of the titles that have one word, only this many of the newest are searched, so that a flood of like titles costs linear time. */
const MOST_TITLES_PER_WORD = 150

/** The first step of grouping: an article joins the group that holds its most similar title. */
export class TitleIndex {
  private readonly titlesByWord = new Map<number, IndexedArticle[]>()

  add(indexed: IndexedArticle): void {
    for (const word of indexed.words) {
      const titles = this.titlesByWord.get(word)
      if (!titles) this.titlesByWord.set(word, [indexed])
      else if (titles.push(indexed) > MOST_TITLES_PER_WORD) titles.shift()
    }
  }

  groupFor(words: number[], publishedAt: Time): Group | undefined {
    // A match shares more than this many words, so the long lists of that many common ones need no search.
    const unsearched = Math.ceil(words.length * LEAST_JACCARD) - 1
    let best: Group | undefined
    let bestSimilarity = LEAST_JACCARD
    this.sharedByTitle(words, unsearched).forEach((shared, { words: others, group }) => {
      const total = words.length + others.length
      if (jaccard(shared + unsearched, total) < bestSimilarity) return
      const similarity = jaccard(sharedCount(words, others), total)
      const isBetter = best ? similarity > bestSimilarity : similarity >= bestSimilarity
      if (!isBetter || !group.cluster.some((one) => isInJoinWindow(one, publishedAt, publishedAt))) return
      best = group
      bestSimilarity = similarity
    })
    return best
  }

  /** How many of the words each title has, leaving out that many of the commonest. */
  private sharedByTitle(words: number[], unsearched: number): Map<IndexedArticle, number> {
    const lists = words.map((word) => this.titlesByWord.get(word) ?? []).sort((a, b) => b.length - a.length)
    const shared = new Map<IndexedArticle, number>()
    for (const titles of lists.slice(unsearched)) titles.forEach((title) => shared.set(title, (shared.get(title) ?? 0) + 1))
    return shared
  }
}
