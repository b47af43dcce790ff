import { compareText } from './order'
import type { Story } from './story'
import { newMark, UNIT } from './terms'

/** A term in more stories than this is not followed, which bounds the cost of an article however many there are. */
const MOST_STORIES_PER_TITLE_TERM = 80
const MOST_STORIES_PER_SUMMARY_TERM = 20
/** Far under what a merge takes. The rough measure below is a cosine times a typical squared weight. */
const LEAST_OVERLAP = 1.5 * UNIT * UNIT
const SPARE_NEIGHBOURS = 4

/** The few stories that are worth an exact comparison with this one. */
export function neighboursOf(story: Story): Story[] {
  const mark = newMark()
  const found: Story[] = []
  const uses = story.uses
  story.mark = mark
  for (let index = 0; index < uses.length; index++) {
    const { term, titles, strength } = uses[index]
    const others = term.uses
    const count = others.length
    if (count === 1 || count > (titles > 0 ? MOST_STORIES_PER_TITLE_TERM : MOST_STORIES_PER_SUMMARY_TERM)) continue
    const value = strength * term.weight * term.weight
    for (let at = 0; at < count; at++) {
      const use = others[at]
      const other = use.story
      if (other.mark === mark) other.overlap += value * use.strength
      else {
        other.mark = mark
        other.overlap = value * use.strength
        found.push(other)
      }
    }
  }

  const near: Story[] = []
  const least = LEAST_OVERLAP * LEAST_OVERLAP * story.mass
  for (let index = 0; index < found.length; index++) {
    const other = found[index]
    other.overlap *= other.overlap / other.mass
    if (other.overlap > least) near.push(other)
  }
  const most = SPARE_NEIGHBOURS + story.entries.length
  return near.length > most ? near.sort((a, b) => b.overlap - a.overlap || compareText(a.id, b.id)).slice(0, most) : near
}
