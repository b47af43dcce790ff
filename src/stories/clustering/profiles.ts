import type { Group, Term } from './indexTypes'

const LONE_TERM_POWER = -0.24

/** A word that has only ever begun a sentence may be one too. */
export const isName = ({ nameVotes }: Term): boolean => nameVotes >= 0

/** A group made ready to be compared with others. It holds until the terms are counted again. */
export interface Profile {
  group: Group
  /** The place of each stem in its vector. */
  places: Map<number, number>
  /** Sums of its squared term values: of all terms, and of the names. */
  size: number
  nameSize: number
}

export function profileOf(group: Group): Profile {
  const { terms, strengths } = group.vector
  // A word that no other article has is mostly a turn of phrase, and the more surely the more articles there are.
  const loneScale = group.language.articleCount ** LONE_TERM_POWER
  const places = new Map<number, number>()
  let size = 0
  let nameSize = 0
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    const value = strengths[at] * term.weight * (term.articleCount > 1 ? 1 : loneScale)
    places.set(term.stem, at)
    size += value * value
    if (isName(term)) nameSize += value * value
  }
  return { group, places, size, nameSize }
}
