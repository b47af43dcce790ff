import { byId, storyIn, survivorOf, type Clusters } from './clusters'
import type { Language, Story } from './indexTypes'
import type { NeighbourSearch } from './neighbours'
import { markTerms } from './termIndex'

export interface Match {
  story: Story
  other: Story
  similarity: number
}

/** What the second and third steps work with. */
export interface StepContext {
  clusters: Clusters
  search: NeighbourSearch
  /** Those that have articles. The first is the hub: the one with the most publishers. */
  languages: Language[]
}

type Similarity = (story: Story, other: Story) => number

export const bestFirst = (a: Match, b: Match): number => b.similarity - a.similarity || byId(a.story, b.story) || byId(a.other, b.other)

/** The story's nearest neighbours in that language, the most similar first. */
export function matchesOf(story: Story, language: Language, similarityOf: Similarity, { search }: StepContext): Match[] {
  const neighbours = search.neighboursOf(story, language)
  const matches: Match[] = []
  if (neighbours.length > 0) markTerms(story, language)
  for (let index = 0; index < neighbours.length; index++) {
    const similarity = similarityOf(story, neighbours[index])
    if (similarity > 0) matches.push({ story, other: neighbours[index], similarity })
  }
  return matches.length > 1 ? matches.sort(bestFirst) : matches
}

/** Makes one cluster of the two, unless that would join two stories of the hub language through their links. Returns whether it did. */
export function unite({ story, other }: Match, { clusters, languages: [hub] }: StepContext): boolean {
  const [a, b] = [survivorOf(story).cluster, survivorOf(other).cluster]
  const isMergeInHub = story.language === hub && other.language === hub
  if (a === b || (!isMergeInHub && storyIn(hub, a) && storyIn(hub, b))) return false
  clusters.unite(a, b)
  return true
}
