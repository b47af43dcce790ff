import { compareText } from '../order'
import type { Story } from './story'
import { newMark, UNIT, type TermCount } from './terms'

/** How many uses of its terms a story may follow, which bounds the cost of an article however many there are. */
const VISITS_PER_ARTICLE = 600
/** When a whole day comes at once, the first pass is hasty: what it merges is searched again with care. */
const HASTY_VISITS_PER_ARTICLE = 80
const MOST_CAREFUL_SEARCHES = 500
/** A term in the summary only is followed if it is this much rarer than one in a title. */
const SUMMARY_COST = 4
/** Far under what a merge takes. The overlap, over both masses' roots, is about a cosine times a typical squared weight. */
const LEAST_OVERLAP = 1.5
const SPARE_NEIGHBOURS = 4

function costOf({ term, titles }: TermCount): number {
  return titles > 0 ? term.termCounts.length : term.termCounts.length * SUMMARY_COST
}

/** The uses of the rarest terms that other stories have too, as many as the budget allows. */
function leadsOf({ termCounts, entries }: Story, visitsPerArticle: number): TermCount[] {
  for (let limit = visitsPerArticle / 2; ; limit *= 0.75) {
    const leads: TermCount[] = []
    let visits = 0
    for (let index = 0; index < termCounts.length; index++) {
      const count = termCounts[index].term.termCounts.length
      if (count === 1 || costOf(termCounts[index]) > limit) continue
      leads.push(termCounts[index])
      visits += count
    }
    if (visits <= visitsPerArticle * entries.length) return leads
  }
}

function nearness({ overlap, mass }: Story): number {
  return (overlap * overlap) / mass
}

/** The few stories that are worth an exact comparison with this one, which is one of so many `searches` in its round. */
export function neighboursOf(story: Story, searches: number): Story[] {
  const mark = newMark()
  const found: Story[] = []
  const termCounts = leadsOf(story, searches > MOST_CAREFUL_SEARCHES ? HASTY_VISITS_PER_ARTICLE : VISITS_PER_ARTICLE)
  story.mark = mark
  for (let index = 0; index < termCounts.length; index++) {
    const { term, strength } = termCounts[index]
    const others = term.termCounts
    const count = others.length
    // A small whole number, which engines add up without boxing.
    const value = ((strength * term.weight * term.weight) / (UNIT * UNIT)) | 0
    for (let at = 0; at < count; at++) {
      const termCount = others[at]
      const other = termCount.story
      if (other.mark === mark) other.overlap += value * termCount.strength
      else {
        other.mark = mark
        other.overlap = value * termCount.strength
        found.push(other)
      }
    }
  }

  const near: Story[] = []
  const least = LEAST_OVERLAP * LEAST_OVERLAP * story.mass
  for (let index = 0; index < found.length; index++) {
    if (nearness(found[index]) > least) near.push(found[index])
  }
  const most = SPARE_NEIGHBOURS + story.entries.length
  return near.length > most ? near.sort((a, b) => nearness(b) - nearness(a) || compareText(a.id, b.id)).slice(0, most) : near
}
