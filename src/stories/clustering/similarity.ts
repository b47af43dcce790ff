import { millisecondsInHour } from 'date-fns/constants'
import type { Story } from './story'
import type { Term, TermCount } from './terms'
import { STORY_WINDOW } from './titleIndex'

// These values were fitted together. docs/stories.md has the figures that a change must keep.
const LEAST_SHARED_TERMS = 2
const LONE_TERM_SCALE = 0.17
const LONE_NAME_SCALE = 0.35
const FEW_ARTICLES = 20
const NAME_CONFLICT_COST = 0.3
const NO_SHARED_NAME_SCALE = 0.65
/** Slices overlap, so one shared word shows up as several. */
const SHARED_SLICE_SCALE = 0.8
const MOST_SUMMARY_RATIO = 2
const ONE_PUBLISHER_SCALE = 0.9
const BIGGER_SIZE_POWER = 0.07
const SMALLER_SIZE_POWER = -0.2
const TIME_CONSTANT = 115 * millisecondsInHour

/** Sums of squared term values. */
interface Size {
  total: number
  names: number
}

/** A story made ready to be compared with others. It holds until another story marks its terms. */
interface Subject {
  story: Story
  mark: number
  size: Size
}

function isName(term: Term): boolean {
  return term.nameVotes > 0
}

/** A word that no other article has is mostly a turn of phrase, unless there are hardly any other articles. */
function loneValueOf({ term, strength }: TermCount): number {
  const scale = isName(term) ? LONE_NAME_SCALE : LONE_TERM_SCALE
  const doubt = FEW_ARTICLES / (FEW_ARTICLES + term.corpus.articles)
  return Math.round(strength * term.weight * (scale + (1 - scale) * doubt))
}

function sizeOf({ termCounts }: Story): Size {
  let total = 0
  let names = 0
  for (let index = 0; index < termCounts.length; index++) {
    const termCount = termCounts[index]
    const term = termCount.term
    const value = term.articles > 1 ? termCount.strength * term.weight : loneValueOf(termCount)
    total += value * value
    if (isName(term)) names += value * value
  }
  return { total, names }
}

export function subjectOf(story: Story): Subject {
  return { story, mark: story.markTerms(), size: sizeOf(story) }
}

/** Whether the first term that two lone articles share is followed by the same one in both titles, as in "Supreme Court". */
function shareAPhrase({ story, mark }: Subject, other: Story): boolean {
  if (story.entries.length + other.entries.length > 2) return false
  const [own, theirs] = [story, other].map(({ entries }) => entries[0].titleTerms)
  const start = theirs.findIndex((term) => term.mark === mark)
  const ownStart = own.indexOf(theirs[start])
  return ownStart >= 0 && start + 1 < theirs.length && own[ownStart + 1] === theirs[start + 1]
}

/** `conflict` is high when each story has names that the other lacks, as the same kind of event in two towns has. */
function nameAgreement(conflict: number, mayShareName: boolean): number {
  return (1 - NAME_CONFLICT_COST * conflict) * (conflict > 0 && !mayShareName ? NO_SHARED_NAME_SCALE : 1)
}

/** A stray article is likelier to belong to a big story, but two big stories on one topic have many words in common by chance. */
function plausibility(a: Story, b: Story): number {
  const bigger = Math.max(a.entries.length, b.entries.length)
  const smaller = Math.min(a.entries.length, b.entries.length)
  return bigger ** BIGGER_SIZE_POWER * smaller ** SMALLER_SIZE_POWER * Math.exp(-Math.abs(a.meanAt - b.meanAt) / TIME_CONSTANT)
}

/** The cosine of two stories' terms, corrected for what else is known of them. Zero if they cannot be one story. */
export function similarity(subject: Subject, other: Story): number {
  const { story, mark, size } = subject
  if (Math.max(story.earliestAt - other.latestAt, other.earliestAt - story.latestAt) > STORY_WINDOW) return 0

  let mayShareName = false
  let titleTerms = 0
  let inTitles = 0
  let inSummaries = 0
  let ownNames = 0
  let otherNames = 0
  const termCounts = other.termCounts
  for (let index = 0; index < termCounts.length; index++) {
    const termCount = termCounts[index]
    const term = termCount.term
    if (term.mark !== mark) continue
    const ownValue = term.termCount!.strength * term.weight
    const otherValue = termCount.strength * term.weight
    if (isName(term)) {
      ownNames += ownValue * ownValue
      otherNames += otherValue * otherValue
    }
    // A word that has only ever begun a sentence may be a name.
    if (term.nameVotes >= 0) mayShareName = true
    const product = term.isSlice ? Math.round(SHARED_SLICE_SCALE * ownValue * otherValue) : ownValue * otherValue
    if (term.termCount!.titles + termCount.titles === 0) inSummaries += product
    else {
      inTitles += product
      titleTerms++
    }
  }
  if (titleTerms < LEAST_SHARED_TERMS || (titleTerms === LEAST_SHARED_TERMS && shareAPhrase(subject, other))) return 0

  // What only the summaries share may be boilerplate, and from one publisher it most often is.
  const onePublisher = story.solePublisher !== null && story.solePublisher === other.solePublisher
  const shared = onePublisher ? inTitles * ONE_PUBLISHER_SCALE : inTitles + Math.min(inSummaries, MOST_SUMMARY_RATIO * inTitles)
  const otherSize = sizeOf(other)
  const norm = Math.sqrt(size.total * otherSize.total)
  const conflict = Math.sqrt((size.names - ownNames) * (otherSize.names - otherNames)) / norm
  return (shared / norm) * nameAgreement(conflict, mayShareName) * plausibility(story, other)
}
