import { isInJoinWindow } from './groups'
import type { Group, Language } from './indexTypes'

/** A term in the titles of more groups than this is not followed, which bounds the cost of an article however many there are. */
const MOST_VISITS = 15
const MOST_VISITS_OF_GROWN_GROUP = 120
/** Nearness is about the cosine of two groups' key terms, times a typical squared weight. This is well under what a merge takes. */
const LEAST_NEARNESS = 2.5
const SPARE_NEIGHBOURS = 3

/** For each group in that language, the weight of the key terms that it shares with this one. */
function overlapsOf(group: Group, language: Language): Map<Group, number> {
  const overlaps = new Map<Group, number>()
  const mostVisits = group.articles.length > 1 ? MOST_VISITS_OF_GROWN_GROUP : MOST_VISITS
  const visit = (others: Group[], value: number): void => {
    if (others.length > mostVisits) return
    for (let at = 0; at < others.length; at++) {
      const other = others[at]
      if (other !== group) overlaps.set(other, (overlaps.get(other) ?? 0) + value)
    }
  }
  for (const own of group.keyTerms) {
    const term = language === group.language ? own : language.terms.get(own.stem)
    if (!term) continue
    visit(term.loneGroups, own.weight * term.weight)
    visit(term.grownGroups, own.weight * term.weight)
  }
  return overlaps
}

/** The few groups in that language that are worth an exact comparison, by the rarer terms of their titles. */
export function neighboursOf(group: Group, language: Language): Group[] {
  const near: { other: Group; nearness: number }[] = []
  overlapsOf(group, language).forEach((overlap, other) => {
    const nearness = overlap / Math.sqrt(group.keyTerms.length * other.keyTerms.length)
    if (nearness >= LEAST_NEARNESS && isInJoinWindow(group, other.earliestAt, other.latestAt)) near.push({ other, nearness })
  })
  near.sort((a, b) => b.nearness - a.nearness || a.other.number - b.other.number)
  return near.slice(0, SPARE_NEIGHBOURS + group.articles.length).map(({ other }) => other)
}
