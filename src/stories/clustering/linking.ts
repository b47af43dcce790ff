import type { Work } from '@/src/work'
import { storyIn } from './clusters'
import type { Language, Story } from './indexTypes'
import { linkSimilarity } from './linkSimilarity'
import { bestFirst, matchesOf, unite, type Match, type StepContext } from './matches'

/** Fitted with the values in linkSimilarity.ts. */
const LEAST_LINK_SIMILARITY = 0.35

const ARTICLES_PER_STEP = 10

/** Searches from each story in another language, with pauses. */
function* searchAll(stories: Story[], language: Language, context: StepContext): Work<Match[][]> {
  const found: Match[][] = []
  let articles = 0
  for (const story of stories) {
    if (story.language === language) continue
    found.push(matchesOf(story, language, linkSimilarity, context).filter(({ similarity }) => similarity >= LEAST_LINK_SIMILARITY))
    if ((articles += story.articles.length) < ARTICLES_PER_STEP) continue
    articles = 0
    yield
  }
  return found
}

/** The stories of that language that have changed, or that match one that has. */
function* seekersIn(language: Language, changed: Story[], context: StepContext): Work<Story[]> {
  const seekers = changed.filter((story) => story.language === language)
  if (seekers.length === language.storyCount) return seekers
  const matches = yield* searchAll(changed, language, context)
  return [...new Set([...seekers, ...matches.flat().map(({ other }) => other)])]
}

/**
 * The third step of grouping: a story outside the hub language is linked to its best match in each language that its cluster lacks.
 * The most similar are linked first.
 */
export function* linkStories(changed: Set<Story>, context: StepContext): Work<void> {
  let proposals: Match[] = []
  for (const own of context.languages.slice(1)) {
    const seekers = yield* seekersIn(own, [...changed], context)
    for (const language of context.languages) {
      const unlinked = seekers.filter(({ cluster }) => !storyIn(language, cluster))
      proposals = proposals.concat((yield* searchAll(unlinked, language, context)).flatMap((matches) => matches.slice(0, 1)))
    }
  }
  for (const proposal of proposals.sort(bestFirst)) if (unite(proposal, context)) yield
  yield* context.clusters.recount()
}
