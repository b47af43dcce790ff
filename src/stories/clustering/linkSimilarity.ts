import type { Story } from './indexTypes'
import { measure } from './similarity'

// Fitted together. docs/grouping.md has the figures that a change must keep.
/** In shared title terms, of which a country or a weak word counts for half. */
const LEAST_EVIDENCE = 2.5
const EVIDENCE_POWER = 0.25

/** Whether the story is about a country that the other does not mention. */
function hasOtherCountry({ keyTerms }: Story, { vector: { terms } }: Story): boolean {
  return keyTerms.some(({ kind, stem }) => kind === 'country' && !terms.some((term) => term.stem === stem))
}

/**
 * The cosine of two stories in different languages, over the names, numbers, cognates and translations that they share.
 * The terms of `story` must be marked in the language of `other`.
 */
export function linkSimilarity(story: Story, other: Story): number {
  const mark = other.language.lastMark
  const own = story.vector
  const { terms, strengths, titleTermCount } = other.vector
  let shared = 0
  let evidence = 0
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    if (term.mark !== mark) continue
    const ownTerm = own.terms[term.markedAt]
    shared += strengths[at] * term.weight * own.strengths[term.markedAt] * ownTerm.weight
    if (at < titleTermCount || term.markedAt < own.titleTermCount) evidence += term.kind === 'word' && ownTerm.kind === 'word' ? 1 : 0.5
  }
  if (evidence < LEAST_EVIDENCE || (hasOtherCountry(story, other) && hasOtherCountry(other, story))) return 0

  measure(story)
  measure(other)
  return (shared / Math.sqrt(story.size * other.size)) * (evidence / LEAST_EVIDENCE) ** EVIDENCE_POWER
}
