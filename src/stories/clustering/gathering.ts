import type { Work } from '@/src/work'
import { addTo } from '../lists'
import { isInJoinWindow, survivorOf } from './groups'
import type { Group, Term } from './indexTypes'
import { mayJoin, type StepContext } from './matches'
import { isName } from './profiles'

const LEAST_PIECES = 4
const LEAST_PUBLISHERS = 5
/** The pieces must be this share of all groups that have the name, and of all that have the word, or the two meet by chance. */
const LEAST_SHARE_OF_TERM = 0.25
/** Coverage is spread out if this share of its pieces are lone articles, and no piece has more than that share of its publishers. */
const LEAST_LONE_SHARE = 0.5
const MOST_PUBLISHER_SHARE = 0.6
/** A piece with more publishers is an event of its own. */
const MOST_PUBLISHERS_OF_PIECE = 5
const MOST_SHARE_SIDE_BY_SIDE = 0.6

/** How many groups have it as a key term. */
const keyUsesOf = ({ loneGroups, grownGroups }: Term): number => loneGroups.length + grownGroups.length

const publisherCountOf = (groups: Group[]): number =>
  new Set(groups.flatMap(({ articles }) => articles.map(({ publisher }) => publisher))).size

const isNameOfMany = (term: Term): boolean =>
  (term.kind === 'word' || term.kind === 'country') && isName(term) && keyUsesOf(term) >= LEAST_PIECES

function isSpreadOut(pieces: Group[]): boolean {
  const publishers = publisherCountOf(pieces)
  return (
    publishers >= LEAST_PUBLISHERS &&
    pieces.filter(({ articles }) => articles.length === 1).length >= LEAST_LONE_SHARE * pieces.length &&
    pieces.every((piece) => publisherCountOf([piece]) <= MOST_PUBLISHER_SHARE * publishers)
  )
}

/** Two words that mostly stand side by side name one thing, such as "White House", and no event. */
function isFixedPhrase(name: Term, word: Term, pieces: Group[]): boolean {
  const distances = pieces
    .flatMap(({ articles }) => articles.map(({ vector }) => vector.terms))
    .filter((terms) => terms.includes(name) && terms.includes(word))
    .map((terms) => Math.abs(terms.indexOf(name) - terms.indexOf(word)))
  return distances.filter((distance) => distance === 1).length > MOST_SHARE_SIDE_BY_SIDE * distances.length
}

/** For each word that keeps coming up with the name in spread-out coverage, the groups that have both. */
function piecesAround(name: Term): Group[][] {
  const byWord = new Map<Term, Group[]>()
  for (const group of [...name.grownGroups, ...name.loneGroups]) {
    for (const word of group.keyTerms.filter((term) => term.kind === 'word' && !isName(term))) addTo(byWord, word, group)
  }
  const leastWith = (word: Term): number => Math.max(LEAST_PIECES, LEAST_SHARE_OF_TERM * Math.max(keyUsesOf(name), keyUsesOf(word)))
  return [...byWord]
    .filter(([word, pieces]) => pieces.length >= leastWith(word))
    .filter(([word, pieces]) => isSpreadOut(pieces) && !isFixedPhrase(name, word, pieces))
    .map(([, pieces]) => pieces)
}

/**
 * Gathers coverage in which no two reports are alike enough to merge, but many publishers keep to one name and one word,
 * such as a country and "protests". Returns the groups that it made.
 */
export function* gatherGroups(changed: Set<Group>, context: StepContext): Work<Set<Group>> {
  const gathered: Group[] = []
  for (const name of new Set([...changed].flatMap(({ keyTerms }) => keyTerms.filter(isNameOfMany)))) {
    yield
    for (const pieces of piecesAround(name)) {
      const [kept, ...others] = [...new Set(pieces.map(survivorOf))].sort((a, b) => b.articles.length - a.articles.length)
      for (const other of others.filter((piece) => publisherCountOf([piece]) <= MOST_PUBLISHERS_OF_PIECE)) {
        if (isInJoinWindow(kept, other.earliestAt, other.latestAt) && mayJoin(kept, other, context)) context.groups.merge(kept, other)
      }
      gathered.push(kept)
      yield* context.groups.recount()
    }
  }
  return new Set(gathered.map(survivorOf))
}
