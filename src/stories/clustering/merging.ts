import type { Work } from '@/src/work'
import { neighboursOf } from './neighbours'
import { compareText } from '../order'
import { similarity, subjectOf } from './similarity'
import { byStanding, type Story } from './story'

const LEAST_SIMILARITY = 0.34
/** A match that earlier merges have weakened below this share waits for the next round, where a better one may win. */
const LEAST_SHARE_LEFT = 0.85
const TERMS_PER_STEP = 150

interface Match {
  story: Story
  other: Story
  similarity: number
}

function bestFirst(a: Match, b: Match): number {
  return b.similarity - a.similarity || compareText(a.story.id, b.story.id) || compareText(a.other.id, b.other.id)
}

function survivorOf(story: Story): Story {
  while (story.mergedInto) story = story.mergedInto
  return story
}

function* matchesOf(stories: Set<Story>): Work<Match[]> {
  const matches: Match[] = []
  let terms = 0
  for (const story of stories) {
    if ((terms += story.termCounts.length) > TERMS_PER_STEP) {
      terms = 0
      yield
    }
    const neighbours = neighboursOf(story, stories.size)
    if (neighbours.length === 0) continue
    const subject = subjectOf(story)
    for (const other of neighbours) {
      const match = { story, other, similarity: similarity(subject, other) }
      if (match.similarity >= LEAST_SIMILARITY) matches.push(match)
    }
  }
  yield
  return matches.sort(bestFirst)
}

/**
 * The second step of grouping: merges stories that are evidently one, the most similar first, in rounds until none is left.
 * Only stories that have just grown look for a match, so the rest of the board stays as it is. Both sides of a merge go into `touched`.
 */
export function* mergeStories(grown: Set<Story>, touched: Set<Story>): Work<void> {
  while (grown.size > 0) {
    const matches = yield* matchesOf(grown)
    grown = new Set()
    for (const match of matches) {
      const [kept, other] = [survivorOf(match.story), survivorOf(match.other)].sort(byStanding)
      if (kept === other) continue
      yield
      if (similarity(subjectOf(kept), other) < Math.max(LEAST_SIMILARITY, match.similarity * LEAST_SHARE_LEFT)) continue
      kept.absorb(other)
      grown.add(kept).delete(other)
      touched.add(kept).add(other)
    }
  }
}
