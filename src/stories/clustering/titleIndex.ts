import type { Time } from '@/src/types'
import { byTimeThenLink } from '../order'
import { jaccard, LEAST_JACCARD, sharedCount } from '../text/titleWords'
import { byStanding, latestOf, STORY_WINDOW } from './clusters'
import type { IndexedArticle, IndexedCluster } from './indexTypes'

/** Of the titles that have one word, only this many of the newest are searched, so that a flood of like titles costs linear time. */
const MOST_TITLES_PER_WORD = 150

/** Where the article belongs in a list that is oldest first. */
function placeOf({ article }: IndexedArticle, titles: IndexedArticle[]): number {
  let low = 0
  let high = titles.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (byTimeThenLink(titles[middle].article, article) < 0) low = middle + 1
    else high = middle
  }
  return low
}

/** The first step of grouping: an article joins the cluster that holds its most similar title. */
export class TitleIndex {
  private readonly titlesByWord = new Map<number, IndexedArticle[]>()

  add(indexed: IndexedArticle): void {
    const { words } = indexed
    for (let index = 0; index < words.length; index++) {
      const titles = this.titlesByWord.get(words[index])
      if (!titles) this.titlesByWord.set(words[index], [indexed])
      else if (byTimeThenLink(titles[titles.length - 1].article, indexed.article) < 0) titles.push(indexed)
      else titles.splice(placeOf(indexed, titles), 0, indexed)
    }
  }

  remove(indexed: IndexedArticle): void {
    for (const word of indexed.words) {
      const titles = this.titlesByWord.get(word)!
      if (titles.length === 1) this.titlesByWord.delete(word)
      else titles.splice(placeOf(indexed, titles), 1)
    }
  }

  clusterFor(words: number[], publishedAt: Time): IndexedCluster | undefined {
    // A match shares more than this many words, so the long lists of that many common ones need no search.
    const unsearched = Math.ceil(words.length * LEAST_JACCARD) - 1
    const lists = this.shortestFirst(words)
    const candidates: IndexedArticle[] = []
    let cutLists = 0
    for (let index = 0; index < lists.length - unsearched && index < lists.length; index++) {
      const titles = lists[index]
      if (titles.length > MOST_TITLES_PER_WORD) cutLists++
      for (let at = Math.max(0, titles.length - MOST_TITLES_PER_WORD); at < titles.length; at++) {
        if (titles[at].sharedWords++ === 0) candidates.push(titles[at])
      }
    }

    let best: IndexedCluster | undefined
    let bestSimilarity = LEAST_JACCARD
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index]
      const total = words.length + candidate.words.length
      const mostShared = Math.min(candidate.sharedWords + unsearched + cutLists, candidate.words.length)
      candidate.sharedWords = 0
      if (jaccard(mostShared, total) < bestSimilarity) continue
      const { cluster } = candidate.story
      const similarity = jaccard(sharedCount(words, candidate.words), total)
      if (similarity < bestSimilarity || (similarity === bestSimilarity && best && (best === cluster || byStanding(best, cluster) < 0)))
        continue
      if (publishedAt - latestOf(cluster) > STORY_WINDOW) continue
      best = cluster
      bestSimilarity = similarity
    }
    return best
  }

  /** The titles of each word that has any. An insertion sort is much quicker than `sort` for so few. */
  private shortestFirst(words: number[]): IndexedArticle[][] {
    const lists: IndexedArticle[][] = []
    for (let index = 0; index < words.length; index++) {
      const titles = this.titlesByWord.get(words[index])
      if (!titles) continue
      let at = lists.length
      for (; at > 0 && lists[at - 1].length > titles.length; at--) lists[at] = lists[at - 1]
      lists[at] = titles
    }
    return lists
  }
}
