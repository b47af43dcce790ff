import { CATEGORIES, type Article, type Category, type Feed, type SourcedArticle } from '@/src/types'
import { CATEGORY_TAGS } from './categoryTags'
import { fold } from '../text/folding'

type Labelled = Pick<Article, 'category' | 'uncategorised'>

/** An untagged article says little about its story, so it has a third of a vote. */
const LABEL_VOTES = 3
const TAG_PARTS = /\s*[,/|>:&()]\s*| (?:and|et|y|e|und|i) | - /
const FILLER = /^(?:us|uk|latest|top) | (?:news|storyIndex|stories)$/g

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

/** A tie goes to the more specific category, since World comes first in the list. */
function vote(labels: Labelled[]): Category {
  if (labels.length === 1) return labels[0].category
  const votes = CATEGORIES.map(() => 0)
  for (const { category, uncategorised } of labels) votes[CATEGORIES.indexOf(category)] += uncategorised ? 1 : LABEL_VOTES
  return CATEGORIES[votes.lastIndexOf(Math.max(...votes))]
}

export const voteCategory = (articles: SourcedArticle[]): Category => vote(articles.map(({ article }) => article))

export function labelOf(tags: string[], feed: Feed): Labelled {
  const labels = tags.flatMap((tag) => categoryOfTag(tag) ?? []).map((category) => ({ category, uncategorised: false }))
  const category = labels.length > 0 ? vote(labels) : feed.defaultCategory
  return { category: category ?? 'World', uncategorised: !category }
}

export function specificity({ category, uncategorised }: Labelled): number {
  return uncategorised ? 0 : category === 'World' ? 1 : 2
}
