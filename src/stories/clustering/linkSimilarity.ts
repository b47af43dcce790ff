import type { Group } from './indexTypes'
import type { Profile } from './profiles'

/** In shared title terms, of which a country or a weak word counts for half. */
const LEAST_EVIDENCE = 2.5
const EVIDENCE_POWER = 0.35

/** Whether the group is about a country that the other does not mention. */
function hasOtherCountry({ keyTerms }: Group, { vector: { terms } }: Group): boolean {
  return keyTerms.some(({ kind, stem }) => kind === 'country' && !terms.some((term) => term.stem === stem))
}

/** The cosine of two groups in different languages, over the names, numbers, cognates and translations that they share. */
export function linkSimilarity(longer: Profile, shorter: Profile): number {
  const { group, places } = longer
  const other = shorter.group
  const own = group.vector
  const { terms, strengths, titleTermCount } = other.vector
  let shared = 0
  let evidence = 0
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    const place = places.get(term.stem)
    if (place === undefined) continue
    const ownTerm = own.terms[place]
    shared += strengths[at] * term.weight * own.strengths[place] * ownTerm.weight
    if (at < titleTermCount || place < own.titleTermCount) evidence += term.kind === 'word' && ownTerm.kind === 'word' ? 1 : 0.5
  }
  if (evidence < LEAST_EVIDENCE || (hasOtherCountry(group, other) && hasOtherCountry(other, group))) return 0
  return (shared / Math.sqrt(longer.size * shorter.size)) * (evidence / LEAST_EVIDENCE) ** EVIDENCE_POWER
}
