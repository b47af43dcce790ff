import type { Cluster, SourcedArticle, Story } from '@/src/types'
import { coverageOf, type Coverage } from './coverage'
import type { Ranker } from './ranking'
import type { ScopeView } from './scope'
import { summaryOf, type Summary } from './summary'

/** All that a story's sheet shows. */
export interface StoryDetails {
  story: Story
  /** The headline's article. */
  lead: SourcedArticle
  summary: Summary | null
  coverage: Coverage
  /** Oldest first. */
  articles: SourcedArticle[]
  /** Without the earlier coverage. */
  current: SourcedArticle[]
}

/** A story that the scope in use lacks, as one opened by a link may be, is shown as Global has it. Null if its sources are all off. */
export function detailsOf(cluster: Cluster, chosen: ScopeView, ranker: Ranker): StoryDetails | null {
  const view: ScopeView = ranker.storyOf(cluster, chosen) ? chosen : { scope: 'global' }
  const story = ranker.storyOf(cluster, view)
  if (!story) return null
  const articles = ranker.articlesOf(cluster)
  const lead = articles.find(({ article }) => article.id === story.leadArticleId)!
  const scoped = ranker.articlesInScope(cluster, view)!
  return {
    story,
    lead,
    summary: summaryOf(lead, scoped.current, ranker.titles),
    coverage: coverageOf(scoped, ranker.language),
    articles,
    current: scoped.current
  }
}
