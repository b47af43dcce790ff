import { CATEGORIES, type Article, type Category, type Feed } from '@/src/types'
import { CATEGORY_TAGS } from './categoryTags'
import { fold } from './folding'

export type Labelled = Pick<Article, 'category' | 'uncategorised'>

/** An untagged article says little about its story, so it has a third of a vote. */
const LABEL_VOTES = 3
const TAG_PARTS = /\s*[,/|>:&()]\s*| (?:and|et|y|e|und|i) | - /
const FILLER = /^(?:us|uk|latest|top) | (?:news|desk|stories)$/g

let knownTags: Map<string, Category> | undefined

function plainTag(tag: string): string {
  return fold(tag).replace(/[-_]/g, ' ').replace(FILLER, '').trim()
}

/** A tag such as "Sport/Tennis" or "Economy, Business and Finance" is read part by part. */
function categoryOfTag(tag: string): Category | undefined {
  knownTags ??= new Map(
    CATEGORIES.flatMap((name) =>
      fold(CATEGORY_TAGS[name])
        .split(/,\s*/)
        .map((known) => [known, name] as const)
    )
  )
  const named = tag.split(TAG_PARTS).flatMap((part) => knownTags?.get(plainTag(part)) ?? [])
  return named.find((category) => category !== 'World') ?? named[0]
}

/** Of equals, the first. */
function commonest(votes: Category[]): Category | undefined {
  const counts = new Map<Category, number>()
  for (const vote of votes) counts.set(vote, (counts.get(vote) ?? 0) + 1)
  const most = Math.max(...counts.values())
  return votes.find((vote) => counts.get(vote) === most)
}

export function labelOf(tags: string[], feed: Feed): Labelled {
  const tagged = tags.length > 0 ? commonest(tags.flatMap((tag) => categoryOfTag(tag) ?? [])) : undefined
  const category = tagged ?? feed.defaultCategory
  return { category: category ?? 'World', uncategorised: !category }
}

export function specificity({ category, uncategorised }: Labelled): number {
  return uncategorised ? 0 : category === 'World' ? 1 : 2
}

/** A tie goes to the more specific category. */
export function voteCategory(articles: Labelled[]): Category {
  if (articles.length === 1) return articles[0].category
  const votes = CATEGORIES.map(() => 0)
  for (const { category, uncategorised } of articles) votes[CATEGORIES.indexOf(category)] += uncategorised ? 1 : LABEL_VOTES
  return CATEGORIES[votes.lastIndexOf(Math.max(...votes))]
}
