import type { Story } from './story'

/** A stem in one language, with the stories that use it. */
export interface Term {
  /** How much it says beside an ordinary word. */
  scale: number
  /** Shared by all the terms of its language. */
  corpus: { articles: number }
  uses: Use[]
  articles: number
  /** How many of those articles write it without a capital. */
  inLowerCase: number
  /** How well it tells stories apart. */
  weight: number
  /** Scratch space that spares the hot loops a Map: `use` holds only while `mark` is the current one. */
  mark: number
  use: Use | undefined
}

/** How one story uses one term. */
export interface Use {
  term: Term
  story: Story
  titles: number
  /** Articles that have it in the summary only. */
  summaries: number
  strength: number
}

/** Fixed, since the true number says too little in a country with 150 headlines. */
const STORIES_IN_A_DAY = 3000
const SUMMARY_SHARE = 0.7
/** Under 1, so that neither one rare word nor one much repeated word decides alone. */
const DAMPING = 0.75

let lastMark = 0

export function newMark(): number {
  return ++lastMark
}

/** Sums of such values are exact, so no result depends on the order in which a restart rebuilt the index. */
export function coarse(value: number): number {
  return Math.round(value * 32) / 32
}

/** Counts stories, not articles, or the key words of the day's biggest story would be the weakest. */
export function weightOf({ uses, scale }: Term): number {
  return coarse(scale * Math.log(1 + STORIES_IN_A_DAY / (uses.length + 1)) ** DAMPING)
}

export function strengthOf({ titles, summaries }: Use): number {
  return coarse((titles + SUMMARY_SHARE * summaries) ** DAMPING)
}
