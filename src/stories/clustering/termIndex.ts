import type { Group, IndexedArticle, Term, TermVector } from './indexTypes'

/** Fixed, since the true number says too little in a country with 150 headlines. */
const GROUPS_IN_A_DAY = 1500
const WEAK_TERM_SCALE = 0.5
/** Under 1, so that one much repeated word does not decide alone. */
const REPETITION_POWER = 0.85
/** A key term is used at least this share as much as the group's most used one. */
const KEY_TERM_SHARE = 0.2

export const NO_TERMS: TermVector = { terms: [], titleTermCount: 0, strengths: [] }

/** Counts groups, not articles, or the key words of the day's biggest story would be the weakest. */
function changeGroupCounts({ terms }: TermVector, change: 1 | -1): void {
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    term.groupCount += change
    const rarity = Math.log(1 + GROUPS_IN_A_DAY / (term.groupCount + 1))
    term.weight = term.kind === 'weakWord' || term.kind === 'weakSlice' ? WEAK_TERM_SCALE * rarity : rarity
  }
}

function keyTermsOf({ terms, strengths, titleTermCount }: TermVector): Term[] {
  let most = 0
  for (let at = 0; at < titleTermCount; at++) if (strengths[at] > most) most = strengths[at]
  const least = KEY_TERM_SHARE * most
  return terms.slice(0, titleTermCount).filter((_, at) => strengths[at] >= least)
}

function setKeyTerms(group: Group, keyTerms: Term[]): void {
  for (const term of group.keyTerms) term[group.listedAs].splice(term[group.listedAs].indexOf(group), 1)
  group.listedAs = group.articles.length > 1 ? 'grownGroups' : 'loneGroups'
  group.keyTerms = keyTerms
  for (const term of keyTerms) term[group.listedAs].push(group)
}

function sumOfVectors(articles: IndexedArticle[]): TermVector {
  const sums = new Map<Term, number>()
  const add = ({ terms, strengths }: TermVector, from: number, to: number): void => {
    for (let at = from; at < to; at++) sums.set(terms[at], (sums.get(terms[at]) ?? 0) + strengths[at])
  }
  for (const { vector } of articles) add(vector, 0, vector.titleTermCount)
  const titleTermCount = sums.size
  for (const { vector } of articles) add(vector, vector.titleTermCount, vector.terms.length)
  return { terms: [...sums.keys()], titleTermCount, strengths: [...sums.values()].map((sum) => (sum > 1 ? sum ** REPETITION_POWER : sum)) }
}

/** Brings a group's vector, and the weights and lists of its terms, in line with its articles. */
export function indexTerms(group: Group): void {
  const { articles } = group
  changeGroupCounts(group.vector, -1)
  group.vector = articles.length > 1 ? sumOfVectors(articles) : (articles[0]?.vector ?? NO_TERMS)
  changeGroupCounts(group.vector, 1)
  setKeyTerms(group, keyTermsOf(group.vector))
}
