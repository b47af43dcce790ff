import type { Story } from './story'

/** A stem in one language, with the stories that use it. */
export interface Term {
  /** How much it says beside an ordinary word. */
  scale: number
  /** Cut from a script without spaces. */
  isSlice: boolean
  /** Shared by all the terms of its language. */
  corpus: { articles: number }
  termCounts: TermCount[]
  articles: number
  /** How many more of those articles write it as a name than without a capital. */
  nameVotes: number
  /** How well it tells stories apart. */
  weight: number
  /** Scratch space that spares the hot loops a Map: `use` holds only while `mark` is the current one. */
  mark: number
  termCount: TermCount | undefined
}

/** How one story uses one term. */
export interface TermCount {
  term: Term
  story: Story
  titles: number
  /** Articles that have it in the summary only. */
  summaries: number
  strength: number
}

/** Fixed, since the true number says too little in a country with 150 headlines. */
const STORIES_IN_A_DAY = 3000
const TITLE_POINTS = 10
const SUMMARY_POINTS = 7
/** Under 1, so that neither one rare word nor one much repeated word decides alone. */
const RARITY_POWER = 0.77
const REPETITION_POWER = 0.72

let lastMark = 0

export function newMark(): number {
  return ++lastMark
}

/**
 * Weights and strengths are whole multiples of 1/UNIT. Their sums are then exact, so no result depends on the order
 * in which a restart rebuilt the index, and engines store them without boxing.
 */
export const UNIT = 32

const rarities: number[] = []

/** Counts stories, not articles, or the key words of the day's biggest story would be the weakest. */
export function weightOf({ termCounts, scale }: Term): number {
  const rarity = (rarities[termCounts.length] ??= UNIT * Math.log(1 + STORIES_IN_A_DAY / (termCounts.length + 1)) ** RARITY_POWER)
  return (scale * rarity + 0.5) | 0
}

const strengths: number[] = []

export function strengthOf({ titles, summaries }: TermCount): number {
  const points = titles * TITLE_POINTS + summaries * SUMMARY_POINTS
  return (strengths[points] ??= Math.round(UNIT * (points / TITLE_POINTS) ** REPETITION_POWER))
}
