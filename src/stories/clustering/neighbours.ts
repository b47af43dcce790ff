import { byId, STORY_WINDOW } from './clusters'
import type { Language, Story } from './indexTypes'
import { UNIT } from './termIndex'

/** A term in the titles of more stories than this is not followed, which bounds the cost of an article however many there are. */
const MOST_VISITS = 15
const MOST_VISITS_OF_GROWN_STORY = 120
/** An overlap is about the cosine of two stories' key terms, times a typical squared weight. This is far under what a merge takes. */
const LEAST_OVERLAP = 1.25
const SPARE_NEIGHBOURS = 2

const isInWindow = (a: Story, b: Story): boolean => Math.max(a.earliestAt - b.latestAt, b.earliestAt - a.latestAt) <= STORY_WINDOW

function isNearer(a: Story, b: Story): boolean {
  const lead = a.overlap * a.overlap * b.keyTerms.length - b.overlap * b.overlap * a.keyTerms.length
  return lead > 0 || (lead === 0 && byId(a, b) < 0)
}

/** Finds the few stories that are worth an exact comparison, by the rarer terms of their titles. */
export class NeighbourSearch {
  /** Scratch space. */
  private readonly found: Story[] = []
  private foundCount = 0

  neighboursOf(story: Story, language: Language): Story[] {
    this.addUpOverlaps(story, language)
    const { found, foundCount } = this
    const least = LEAST_OVERLAP * LEAST_OVERLAP * story.keyTerms.length
    const most = SPARE_NEIGHBOURS + story.articles.length
    const nearest: Story[] = []
    for (let index = 0; index < foundCount; index++) {
      const other = found[index]
      if (other.overlap * other.overlap < least * other.keyTerms.length || other === story) continue
      let at = nearest.length
      if ((at === most && !isNearer(other, nearest[--at])) || !isInWindow(story, other)) continue
      for (; at > 0 && isNearer(other, nearest[at - 1]); at--) nearest[at] = nearest[at - 1]
      nearest[at] = other
    }
    for (let index = 0; index < foundCount; index++) found[index].overlap = 0
    return nearest
  }

  private addUpOverlaps(story: Story, language: Language): void {
    const { keyTerms } = story
    const mostVisits = story.articles.length > 1 ? MOST_VISITS_OF_GROWN_STORY : MOST_VISITS
    this.foundCount = 0
    for (let at = 0; at < keyTerms.length; at++) {
      const term = language === story.language ? keyTerms[at] : language.terms.get(keyTerms[at].stem)
      if (!term) continue
      // A small whole number, which engines add up without boxing.
      const value = 1 + (((keyTerms[at].weight * term.weight) / (UNIT * UNIT)) | 0)
      if (term.loneStories && term.loneStories.length <= mostVisits) this.visit(term.loneStories, value)
      if (term.grownStories && term.grownStories.length <= mostVisits) this.visit(term.grownStories, value)
    }
  }

  private visit(stories: Story[], value: number): void {
    for (let index = 0; index < stories.length; index++) {
      const story = stories[index]
      if (story.overlap === 0) this.found[this.foundCount++] = story
      story.overlap += value
    }
  }
}
