import type { Category } from '@/src/types'
import { plainName } from '../text/plainName'
import { categoriesOfName } from './nameCategory'

const LIST_BREAKS = /[;|؛；]/
/** A comma lists tags only where a feed packs them all into one. Among several it is part of a name: "Economy, Business and Finance". */
const PACKED_LIST_BREAKS = /[;|؛；,،，]/
const LEVEL_BREAKS = /[/>»:()]| [-–] /
/** Among more tags than this, a category that only one of them names is an aside. */
const MOST_TAGS_FOR_ONE = 5

/** "World > Economy" is Business, but "Politics & Economy" and "Health/Science" each name two categories and decide nothing. */
function categoryOfTag(tag: string, language: string | null): Category | undefined {
  let found: Category | undefined
  for (const level of tag.split(LEVEL_BREAKS)) {
    const [category, second] = categoriesOfName(plainName(level), language)
    if (second) return undefined
    if (!found || found === 'World') found = category ?? found
    else if (category && category !== 'World' && category !== found) return undefined
  }
  return found
}

/** The category that most of an item's tags name. World loses a tie, and any other tie decides nothing. */
export function categoryOfTags(feedTags: string[], language: string | null): Category | undefined {
  if (feedTags.length === 0) return undefined
  const breaks = feedTags.length === 1 ? PACKED_LIST_BREAKS : LIST_BREAKS
  const tags = feedTags.flatMap((tag) => tag.split(breaks)).filter((tag) => tag.trim())
  const counts = new Map<Category, number>()
  for (const tag of tags) {
    const category = categoryOfTag(tag, language)
    if (category) counts.set(category, (counts.get(category) ?? 0) + 1)
  }
  const most = Math.max(tags.length > MOST_TAGS_FOR_ONE ? 2 : 1, ...counts.values())
  const leaders = [...counts.keys()].filter((category) => counts.get(category) === most)
  const specific = leaders.filter((category) => category !== 'World')
  return specific.length > 1 ? undefined : (specific[0] ?? leaders[0])
}
