import type { Work } from '@/src/work'
import { groupIn } from './groups'
import type { Group, Language } from './indexTypes'
import { linkSimilarity } from './linkSimilarity'
import { bestFirst, Matcher, mayJoin, type Match, type StepContext } from './matches'

/** Fitted with the values in linkSimilarity.ts. */
const LEAST_LINK_SIMILARITY = 0.35

const ARTICLES_PER_STEP = 10

/** Searches from each group in another language, with pauses. */
function* searchAll(groups: Group[], language: Language, matcher: Matcher): Work<Match[][]> {
  const found: Match[][] = []
  let articles = 0
  for (const group of groups) {
    if (group.language === language) continue
    found.push(matcher.matchesOf(group, language).filter(({ similarity }) => similarity >= LEAST_LINK_SIMILARITY))
    if ((articles += group.articles.length) < ARTICLES_PER_STEP) continue
    articles = 0
    yield
  }
  return found
}

/** The groups of that language that have changed, or that match one that has. */
function* seekersIn(language: Language, changed: Group[], matcher: Matcher): Work<Group[]> {
  const seekers = changed.filter((group) => group.language === language)
  if (seekers.length === language.groupCount) return seekers
  const matches = yield* searchAll(changed, language, matcher)
  return [...new Set([...seekers, ...matches.flat().map(({ other }) => other)])]
}

/**
 * The third step of grouping: a group outside the hub language is linked to its best match in each language that its cluster lacks.
 * The most similar are linked first.
 */
export function* linkGroups(changed: Set<Group>, context: StepContext): Work<void> {
  const matcher = new Matcher(linkSimilarity)
  let proposals: Match[] = []
  for (const own of context.languages.slice(1)) {
    const seekers = yield* seekersIn(own, [...changed], matcher)
    for (const language of context.languages) {
      const unlinked = seekers.filter(({ cluster }) => !groupIn(language, cluster))
      proposals = proposals.concat((yield* searchAll(unlinked, language, matcher)).flatMap((matches) => matches.slice(0, 1)))
    }
  }
  for (const { group, other } of proposals.sort(bestFirst)) if (mayJoin(group, other, context)) context.groups.link(other, group)
}
