import { groupIn, type Groups } from './groups'
import type { Group, Language } from './indexTypes'
import { neighboursOf } from './neighbours'
import { profileOf, type Profile } from './profiles'

export interface Match {
  group: Group
  other: Group
  similarity: number
}

/** What the second and third steps work with. */
export interface StepContext {
  groups: Groups
  /** Those that have articles. The first is the hub: the one with the most publishers. */
  languages: Language[]
}

/** It goes through the terms of the shorter vector. */
type Similarity = (longer: Profile, shorter: Profile) => number

export const bestFirst = (a: Match, b: Match): number =>
  b.similarity - a.similarity || a.group.number - b.group.number || a.other.number - b.other.number

/** Finds the groups that are like a group. It remembers their profiles, so it serves only until the terms are counted again. */
export class Matcher {
  private readonly profiles = new Map<Group, Profile>()

  constructor(private readonly similarityOf: Similarity) {}

  /** The group's nearest neighbours in that language, the most similar first. */
  matchesOf(group: Group, language: Language): Match[] {
    return neighboursOf(group, language)
      .map((other) => ({ group, other, similarity: this.compare(this.profileOf(group), this.profileOf(other)) }))
      .filter(({ similarity }) => similarity > 0)
      .sort(bestFirst)
  }

  private compare(a: Profile, b: Profile): number {
    return a.places.size >= b.places.size ? this.similarityOf(a, b) : this.similarityOf(b, a)
  }

  private profileOf(group: Group): Profile {
    let profile = this.profiles.get(group)
    if (!profile) this.profiles.set(group, (profile = profileOf(group)))
    return profile
  }
}

/** Only a merge in the hub language may put two of its groups in one cluster. No other join may, even through a third group. */
export function mayJoin(a: Group, b: Group, { languages: [hub] }: StepContext): boolean {
  const isMergeInHub = a.language === hub && b.language === hub
  return isMergeInHub || a.cluster === b.cluster || !groupIn(hub, a.cluster) || !groupIn(hub, b.cluster)
}
