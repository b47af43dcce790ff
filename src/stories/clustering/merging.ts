import type { Work } from '@/src/work'
import { survivorOf } from './clusters'
import type { Language, Story } from './indexTypes'
import { bestFirst, matchesOf, unite, type Match, type StepContext } from './matches'
import { similarity } from './similarity'

// Fitted with the values in similarity.ts.
const LEAST_SIMILARITY = 0.29
const STORY_SHARE_POWER = 0.05
const RUNNER_UP_SHARE = 0.1

const ARTICLES_PER_STEP = 20

/** Lower where many articles have already found a story, since the rest are then likelier to have one too. */
const barIn = ({ storyCount, articleCount }: Language): number => LEAST_SIMILARITY * (storyCount / articleCount) ** STORY_SHARE_POWER

/** Each story's best match, if it clears the bar. A good runner-up is the sign of a crowded topic, and raises it. */
function* proposalsOf(grown: Set<Story>, context: StepContext): Work<Match[]> {
  const proposals: Match[] = []
  const seekers = [...grown]
  const woken = new Set<Story>()
  let articles = 0
  for (let index = 0; index < seekers.length; index++) {
    const story = seekers[index]
    if ((articles += story.articles.length) > ARTICLES_PER_STEP) {
      articles = 0
      yield
    }
    const matches = matchesOf(story, story.language, similarity, context)
    if (matches.length === 0) continue
    const bar = barIn(story.language)
    if (matches[0].similarity >= bar + RUNNER_UP_SHARE * (matches.length > 1 ? matches[1].similarity : 0)) proposals.push(matches[0])

    // A story that has grown may now be the best match of one that has not.
    for (let at = 0; index < grown.size && at < matches.length && matches[at].similarity >= bar; at++) {
      const { other } = matches[at]
      if (!grown.has(other) && !woken.has(other)) seekers.push(other)
      woken.add(other)
    }
  }
  yield
  return proposals.sort(bestFirst)
}

/**
 * The second step of grouping: merges stories of one language that are evidently one, in rounds until none is left.
 * Only stories that have just grown start a search, so the rest of the board stays as it is. Returns those and all that merged.
 */
export function* mergeStories(grown: Set<Story>, context: StepContext): Work<Set<Story>> {
  const changed = [...grown]
  while (grown.size > 0) {
    const joiners = new Set<Story>()
    const joined = new Set<Story>()
    const waiting: Story[] = []
    for (const proposal of yield* proposalsOf(grown, context)) {
      const { story, other } = proposal
      // A story that has merged is no longer the one that was compared. Only lone articles may still join it in this round.
      if (joined.has(story) || joiners.has(other) || (joined.has(other) && story.articles.length > 1)) waiting.push(story)
      else if (unite(proposal, context)) {
        joiners.add(story)
        joined.add(other)
        changed.push(other)
        yield
      }
    }
    yield* context.clusters.recount()
    grown = new Set([...joined, ...waiting].map(survivorOf))
  }
  return new Set(changed.map(survivorOf))
}
