import type { IndexedArticle, Story } from '../clustering/story'

/** The headline on show has a lower bar to clear, so that it does not flip between refreshes. */
const SITTING_SHARE = 0.9

/** How much of what the story's other titles say is in this one. The story must have marked its terms. */
function typicality({ titleTerms, words }: IndexedArticle): number {
  const echoes = titleTerms.reduce((sum, term) => sum + term.termCount!.titles - 1, 0)
  return echoes / Math.sqrt(words.length + 1)
}

/** The article that titles a story: of the typical ones, that from the highest-priority source, else the earliest. Expects oldest first. */
export function leadOf(story: Story): IndexedArticle {
  const { entries, shown } = story
  if (entries.length === 1) return entries[0]
  story.markTerms()
  const scores = entries.map(typicality)
  // A few titles hardly show what is typical, so the bar rises with their number.
  const bar = scores.reduce((best, score) => Math.max(best, score)) * (1 - 1 / entries.length)
  const choice = entries
    .filter((_, index) => scores[index] >= bar)
    .reduce((lead, entry) => (entry.feed.priority < lead.feed.priority ? entry : lead))
  const sitting = entries.find((entry, index) => entry.article.id === shown?.leadArticleId && scores[index] >= bar * SITTING_SHARE)
  return sitting && sitting.feed.priority <= choice.feed.priority ? sitting : choice
}
