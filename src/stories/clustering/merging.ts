import type { Work } from '@/src/work'
import { survivorOf } from './groups'
import type { Group, Language } from './indexTypes'
import { bestFirst, Matcher, mayJoin, type Match, type StepContext } from './matches'
import { similarity } from './similarity'

// Fitted with the values in similarity.ts.
const LEAST_SIMILARITY = 0.259
const GROUP_SHARE_POWER = 0.08
const RUNNER_UP_SHARE = 0.05

const ARTICLES_PER_STEP = 20

/** Lower where many articles have already found a group, since the rest are then likelier to have one too. */
const barIn = ({ groupCount, articleCount }: Language): number => LEAST_SIMILARITY * (groupCount / articleCount) ** GROUP_SHARE_POWER

/** Each group's best match, if it clears the bar. A good runner-up is the sign of a crowded topic, and raises it. */
function* proposalsOf(grown: Set<Group>): Work<Match[]> {
  const proposals: Match[] = []
  const matcher = new Matcher(similarity)
  const seekers = new Set(grown)
  let articles = 0
  for (const group of seekers) {
    articles += group.articles.length
    if (articles > ARTICLES_PER_STEP) {
      articles = 0
      yield
    }
    const matches = matcher.matchesOf(group, group.language)
    const [best, runnerUp] = matches
    if (!best) continue
    const bar = barIn(group.language)
    if (best.similarity >= bar + RUNNER_UP_SHARE * (runnerUp?.similarity ?? 0)) proposals.push(best)
    // A group that has grown may now be the best match of one that has not.
    if (grown.has(group)) for (const match of matches) if (match.similarity >= bar) seekers.add(match.other)
  }
  yield
  return proposals.sort(bestFirst)
}

/**
 * The second step of grouping: merges groups of one language that are evidently one, in rounds until none is left.
 * Only groups that have just grown start a search, so the rest of the board stays as it is. Returns those and all that merged.
 */
export function* mergeGroups(grown: Set<Group>, context: StepContext): Work<Set<Group>> {
  const changed = [...grown]
  while (grown.size > 0) {
    const joined = new Set<Group>()
    const waiting: Group[] = []
    for (const { group, other } of yield* proposalsOf(grown)) {
      // A group that has merged is no longer the one that was compared. Only lone articles may still join it in this round.
      const isOutdated = joined.has(group) || other.mergedInto || (joined.has(other) && group.articles.length > 1)
      if (isOutdated) waiting.push(group)
      else if (mayJoin(group, other, context)) {
        context.groups.merge(other, group)
        joined.add(other)
        changed.push(other)
        yield
      }
    }
    yield* context.groups.recount()
    grown = new Set([...joined, ...waiting].map(survivorOf))
  }
  return new Set(changed.map(survivorOf))
}
