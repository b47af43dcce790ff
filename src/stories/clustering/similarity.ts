import { millisecondsInHour } from 'date-fns/constants'
import type { Group } from './indexTypes'
import { isName, type Profile } from './profiles'

// These values were fitted together. docs/grouping.md says on what.
const SUMMARY_SCALE = 0.7
/** Slices overlap, so one shared word shows up as several. */
const SLICE_SCALE = 0.7
const NAME_CONFLICT_COST = 0.3
const COST_WITH_NO_SHARED_NAME = 3
const SMALLER_SIZE_POWER = -0.19
const TIME_CONSTANT_HOURS = 42
const LEAST_SHARED_TERMS = 2

/** Whether the first term that two lone articles share is followed by the same one in both, as in "Supreme Court". */
function shareAPhrase(group: Group, other: Group): boolean {
  if (group.articles.length + other.articles.length > 2) return false
  const own = group.vector.terms
  const theirs = other.vector.terms
  const start = theirs.findIndex((term) => own.includes(term))
  return own[own.indexOf(theirs[start]) + 1] === theirs[start + 1]
}

/** Two big groups on one topic have many words in common by chance, and reports that are hours apart are often two events. */
function plausibility(a: Group, b: Group): number {
  const smaller = Math.min(a.articles.length, b.articles.length)
  const hoursApart = Math.abs(a.meanAt - b.meanAt) / millisecondsInHour
  return smaller ** SMALLER_SIZE_POWER * Math.exp(-hoursApart / TIME_CONSTANT_HOURS)
}

/** The cosine of two groups' terms, corrected for what else is known of them. */
export function similarity(longer: Profile, shorter: Profile): number {
  const { group, places } = longer
  const other = shorter.group
  let titleTerms = 0
  let inBothTitles = 0
  let inOneTitle = 0
  let inSummaries = 0
  let ownNames = 0
  let otherNames = 0
  const own = group.vector
  const { terms, strengths, titleTermCount } = other.vector
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    const place = term.groupCount > 1 ? places.get(term.stem) : undefined
    if (place === undefined) continue
    const ownValue = own.strengths[place] * term.weight
    const otherValue = strengths[at] * term.weight
    if (isName(term)) {
      ownNames += ownValue * ownValue
      otherNames += otherValue * otherValue
    }
    const product = ownValue * otherValue * (term.kind === 'slice' || term.kind === 'weakSlice' ? SLICE_SCALE : 1)
    const titles = Number(place < own.titleTermCount) + Number(at < titleTermCount)
    if (titles === 2) inBothTitles += product
    else if (titles === 1) inOneTitle += product
    else inSummaries += product
    if (titles > 0) titleTerms++
  }
  if (titleTerms < LEAST_SHARED_TERMS || (titleTerms === LEAST_SHARED_TERMS && shareAPhrase(group, other))) return 0

  // What only the summaries of one publisher share is most often boilerplate.
  const onePublisher = group.solePublisher !== null && group.solePublisher === other.solePublisher
  const shared = inBothTitles + SUMMARY_SCALE * (onePublisher ? inOneTitle : inOneTitle + inSummaries)
  const norm = Math.sqrt(longer.size * shorter.size)
  // High when each group has names that the other lacks, as the same kind of event in two towns has.
  const conflict = Math.sqrt(Math.max(0, (longer.nameSize - ownNames) * (shorter.nameSize - otherNames))) / norm
  const nameAgreement = 1 - conflict * (ownNames > 0 ? NAME_CONFLICT_COST : COST_WITH_NO_SHARED_NAME)
  return (shared / norm) * nameAgreement * plausibility(group, other)
}
