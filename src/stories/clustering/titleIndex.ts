import { millisecondsInDay } from 'date-fns/constants'
import type { Time } from '@/src/types'
import { byStanding, removeFrom, type IndexedArticle, type Story } from './story'
import { newMark } from './terms'

const LEAST_JACCARD = 0.45

/** A story takes nothing that comes longer than this after its latest article. */
export const STORY_WINDOW = millisecondsInDay

/** The first step of grouping: an article joins the story that holds its most similar title. */
export class TitleIndex {
  private readonly entriesByWord = new Map<string, IndexedArticle[]>()

  add(entry: IndexedArticle): void {
    for (const word of entry.words) if (!this.entriesByWord.get(word)?.push(entry)) this.entriesByWord.set(word, [entry])
  }

  remove(entry: IndexedArticle): void {
    for (const word of entry.words) {
      const entries = this.entriesByWord.get(word) ?? []
      removeFrom(entries, entry)
      if (entries.length === 0) this.entriesByWord.delete(word)
    }
  }

  storyFor(words: string[], publishedAt: Time): Story | undefined {
    // A match shares more than this many words, so the long lists of that many common ones need no search.
    const unsearched = Math.ceil(words.length * LEAST_JACCARD) - 1
    const lists = words.map((word) => this.entriesByWord.get(word) ?? []).sort((a, b) => b.length - a.length)
    const candidates = countShared(lists.slice(unsearched))

    let best: Story | undefined
    let bestSimilarity = LEAST_JACCARD
    for (let index = 0; index < candidates.length; index++) {
      const { words: theirs, shared, story } = candidates[index]
      const total = words.length + theirs.length
      const atMost = jaccard(Math.min(shared + unsearched, theirs.length), total)
      if (atMost < bestSimilarity || (atMost === bestSimilarity && story === best) || publishedAt - story.latestAt > STORY_WINDOW) continue
      const similarity = jaccard(words.filter((word) => theirs.includes(word)).length, total)
      if (similarity < bestSimilarity || (similarity === bestSimilarity && best && byStanding(best, story) < 0)) continue
      best = story
      bestSimilarity = similarity
    }
    return best
  }
}

/** The entries in these lists, each with the number of lists that hold it in `shared`. */
function countShared(lists: IndexedArticle[][]): IndexedArticle[] {
  const mark = newMark()
  const found: IndexedArticle[] = []
  for (const entries of lists) {
    for (let index = 0; index < entries.length; index++) {
      const entry = entries[index]
      if (entry.mark !== mark) {
        entry.mark = mark
        entry.shared = 0
        found.push(entry)
      }
      entry.shared++
    }
  }
  return found
}

function jaccard(shared: number, total: number): number {
  return shared / (total - shared)
}
