import { millisecondsInDay } from 'date-fns/constants'
import type { Time } from '@/src/types'
import { byTimeThenLink } from './order'
import { removeFrom, type Entry, type Story } from './story'
import { newMark } from './terms'

const LEAST_JACCARD = 0.45

/** A story takes nothing that comes longer than this after its latest article. */
export const STORY_WINDOW = millisecondsInDay

/** The first step of grouping: an article joins the story that holds its most similar title. */
export class TitleIndex {
  private readonly entriesByWord = new Map<string, Entry[]>()

  add(entry: Entry): void {
    for (const word of entry.words) if (!this.entriesByWord.get(word)?.push(entry)) this.entriesByWord.set(word, [entry])
  }

  remove(entry: Entry): void {
    for (const word of entry.words) {
      const entries = this.entriesByWord.get(word) ?? []
      removeFrom(entries, entry)
      if (entries.length === 0) this.entriesByWord.delete(word)
    }
  }

  storyFor(words: string[], publishedAt: Time): Story | undefined {
    const lists = words.map((word) => this.entriesByWord.get(word) ?? []).sort((a, b) => a.length - b.length)
    // A match shares at least this many words, so it has one of the rarer ones, and the long lists of the commonest need no search.
    const leastShared = Math.ceil(words.length * LEAST_JACCARD)
    const searched = words.length - leastShared + 1
    const mark = newMark()
    const candidates: Entry[] = []
    for (let rank = 0; rank < searched && rank < lists.length; rank++) {
      const entries = lists[rank]
      for (let index = 0; index < entries.length; index++) {
        const entry = entries[index]
        if (entry.mark !== mark) {
          entry.mark = mark
          entry.shared = 0
          candidates.push(entry)
        }
        entry.shared++
      }
    }

    let best: Entry | undefined
    let bestSimilarity = LEAST_JACCARD
    for (let index = 0; index < candidates.length; index++) {
      const entry = candidates[index]
      const total = words.length + entry.words.length
      if (
        jaccard(Math.min(entry.shared + leastShared - 1, entry.words.length), total) < bestSimilarity ||
        publishedAt - entry.story.latestAt > STORY_WINDOW
      )
        continue
      const similarity = jaccard(words.filter((word) => entry.words.includes(word)).length, total)
      if (similarity < bestSimilarity || (best && similarity === bestSimilarity && byTimeThenLink(best.article, entry.article) > 0))
        continue
      best = entry
      bestSimilarity = similarity
    }
    return best?.story
  }
}

function jaccard(shared: number, total: number): number {
  return shared / (total - shared)
}
