import { millisecondsInHour } from 'date-fns/constants'
import type { Story, Term } from './indexTypes'

// These values were fitted together. docs/grouping.md has the figures that a change must keep.
const LEAST_SHARED_TERMS = 2
const LONE_TERM_POWER = -0.24
const SUMMARY_SCALE = 0.7
/** Slices overlap, so one shared word shows up as several. */
const SLICE_SCALE = 0.72
const NAME_CONFLICT_COST = 0.4
const NO_SHARED_NAME_SCALE = 0.65
const BIGGER_SIZE_POWER = 0.08
const SMALLER_SIZE_POWER = -0.19
const TIME_CONSTANT_HOURS = 80

/** A word that has only ever begun a sentence may be one too. */
const isName = ({ nameVotes }: Term): boolean => nameVotes >= 0

/** A word that no other article has is mostly a turn of phrase, and the more surely the more articles there are. */
export function measure(story: Story): void {
  const { language } = story
  if (story.sizeVersion === language.version) return
  const { terms, strengths } = story.vector
  const loneScale = language.articleCount ** LONE_TERM_POWER
  let size = 0
  let nameSize = 0
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    const value = term.articleCount > 1 ? strengths[at] * term.weight : (strengths[at] * term.weight * loneScale) | 0
    size += value * value
    if (isName(term)) nameSize += value * value
  }
  story.size = size
  story.nameSize = nameSize
  story.sizeVersion = language.version
}

/** Whether the first term that two lone articles share is followed by the same one in both, as in "Supreme Court". */
function shareAPhrase(story: Story, other: Story): boolean {
  if (story.articles.length + other.articles.length > 2) return false
  const own = story.vector.terms
  const theirs = other.vector.terms
  const start = theirs.findIndex((term) => own.includes(term))
  return own[own.indexOf(theirs[start]) + 1] === theirs[start + 1]
}

/** A stray article is likelier to belong to a big story, but two big stories on one topic have many words in common by chance. */
function plausibility(a: Story, b: Story): number {
  const bigger = Math.max(a.articles.length, b.articles.length)
  const smaller = Math.min(a.articles.length, b.articles.length)
  const hoursApart = Math.abs(a.meanAt - b.meanAt) / millisecondsInHour
  return bigger ** BIGGER_SIZE_POWER * smaller ** SMALLER_SIZE_POWER * Math.exp(-hoursApart / TIME_CONSTANT_HOURS)
}

/** The cosine of two stories' terms, corrected for what else is known of them. The terms of `story` must be marked. */
export function similarity(story: Story, other: Story): number {
  const mark = story.language.lastMark
  let titleTerms = 0
  let inBothTitles = 0
  let inOneTitle = 0
  let inSummaries = 0
  let ownNames = 0
  let otherNames = 0
  const own = story.vector
  const { terms, strengths, titleTermCount } = other.vector
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    if (term.mark !== mark) continue
    const ownValue = own.strengths[term.markedAt] * term.weight
    const otherValue = strengths[at] * term.weight
    if (isName(term)) {
      ownNames += ownValue * ownValue
      otherNames += otherValue * otherValue
    }
    const product =
      term.kind === 'slice' || term.kind === 'weakSlice' ? Math.round(SLICE_SCALE * ownValue * otherValue) : ownValue * otherValue
    const titles = Number(term.markedAt < own.titleTermCount) + Number(at < titleTermCount)
    if (titles === 2) inBothTitles += product
    else if (titles === 1) inOneTitle += product
    else inSummaries += product
    if (titles > 0) titleTerms++
  }
  if (titleTerms < LEAST_SHARED_TERMS || (titleTerms === LEAST_SHARED_TERMS && shareAPhrase(story, other))) return 0

  // What only the summaries of one publisher share is most often boilerplate.
  const onePublisher = story.solePublisher !== null && story.solePublisher === other.solePublisher
  const shared = inBothTitles + SUMMARY_SCALE * (onePublisher ? inOneTitle : inOneTitle + inSummaries)
  measure(story)
  measure(other)
  const norm = Math.sqrt(story.size * other.size)
  // High when each story has names that the other lacks, as the same kind of event in two towns has.
  const conflict = Math.sqrt((story.nameSize - ownNames) * (other.nameSize - otherNames)) / norm
  const nameAgreement = (1 - NAME_CONFLICT_COST * conflict) * (conflict > 0 && ownNames === 0 ? NO_SHARED_NAME_SCALE : 1)
  return (shared / norm) * nameAgreement * plausibility(story, other)
}
