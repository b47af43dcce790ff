import { CATEGORIES, type Article, type Category, type Feed, type SourcedArticle } from '@/src/types'
import { categoryOfLink } from './linkCategory'
import { categoryOfTags } from './tagCategory'

type Labelled = Pick<Article, 'category' | 'uncategorised'>

/** An article that nothing files says little about its story, so it has a third of a vote. */
const LABEL_VOTES = 3

/** Where the publisher filed an article, if anywhere. A source whose default is World says no more than the fallback does. */
function filingOf({ article, feed }: SourcedArticle): Category | undefined {
  const isFallback = article.uncategorised || (article.category === 'World' && feed.defaultCategory === 'World')
  return isFallback ? categoryOfLink(article.link, feed.language) : article.category
}

/** A tie goes to the more specific category, since World comes first in the list. */
export function voteCategory(articles: SourcedArticle[]): Category {
  if (articles.length === 1) return filingOf(articles[0]) ?? 'World'
  const votes = CATEGORIES.map(() => 0)
  for (const one of articles) {
    const filing = filingOf(one)
    votes[CATEGORIES.indexOf(filing ?? 'World')] += filing ? LABEL_VOTES : 1
  }
  return CATEGORIES[votes.lastIndexOf(Math.max(...votes))]
}

export function labelOf(tags: string[], feed: Feed): Labelled {
  const category = categoryOfTags(tags, feed.language) ?? feed.defaultCategory
  return { category: category ?? 'World', uncategorised: !category }
}

export function specificity({ category, uncategorised }: Labelled): number {
  return uncategorised ? 0 : category === 'World' ? 1 : 2
}
