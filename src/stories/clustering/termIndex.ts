import type { Language, Story, Term, TermVector } from './indexTypes'

/**
 * Weights and strengths are whole multiples of 1/UNIT. Their sums are then exact, so no result depends on the order
 * in which a restart rebuilt the index.
 */
export const UNIT = 16
/** Beside a UNIT for a term in the title. */
export const SUMMARY_STRENGTH = 12
export const NO_TERMS: TermVector = { terms: [], titleTermCount: 0, strengths: [] }

/** Fixed, since the true number says too little in a country with 150 headlines. */
const STORIES_IN_A_DAY = 1500
/** Under 1, so that one much repeated word does not decide alone. */
const REPETITION_POWER = 0.85
const KEY_TERM_SHARE = 0.3

/** Counts stories, not articles, or the key words of the day's biggest story would be the weakest. */
function changeStoryCounts({ vector: { terms }, language: { rarities } }: Story, change: 1 | -1): void {
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]
    const count = (term.storyCount += change)
    if (count === rarities.length) rarities.push(Math.round(UNIT * Math.log(1 + STORIES_IN_A_DAY / (count + 1))))
    term.weight = term.kind === 'weakWord' || term.kind === 'weakSlice' ? rarities[count] >> 1 : rarities[count]
  }
}

function keyTermsOf({ terms, strengths, titleTermCount }: TermVector): Term[] {
  let strongest = 0
  for (let at = 0; at < titleTermCount; at++) if (strengths[at] > strongest) strongest = strengths[at]
  const titleTerms = terms.slice(0, titleTermCount)
  return strongest === UNIT ? titleTerms : titleTerms.filter((_, at) => strengths[at] >= KEY_TERM_SHARE * strongest)
}

function setKeyTerms(story: Story, keyTerms: Term[]): void {
  for (let at = 0; at < story.keyTerms.length; at++) {
    const stories = story.keyTerms[at][story.listedAs]!
    stories[stories.indexOf(story)] = stories[stories.length - 1]
    stories.pop()
  }
  const list = (story.listedAs = story.articles.length > 1 ? 'grownStories' : 'loneStories')
  for (let at = 0; at < keyTerms.length; at++) {
    const stories = keyTerms[at][list]
    if (stories) stories.push(story)
    else keyTerms[at][list] = [story]
  }
  story.keyTerms = keyTerms
}

function sumOfVectors({ articles, language }: Story): TermVector {
  const mark = ++language.lastMark
  const terms: Term[] = []
  const strengths: number[] = []
  const add = (vector: TermVector, from: number, to: number): void => {
    for (let at = from; at < to; at++) {
      const term = vector.terms[at]
      if (term.mark === mark) strengths[term.markedAt] += vector.strengths[at]
      else {
        term.mark = mark
        term.markedAt = terms.length
        terms.push(term)
        strengths.push(vector.strengths[at])
      }
    }
  }
  articles.forEach(({ vector }) => add(vector, 0, vector.titleTermCount))
  const titleTermCount = terms.length
  articles.forEach(({ vector }) => add(vector, vector.titleTermCount, vector.terms.length))
  const damped = strengths.map((sum) => (sum > UNIT ? (UNIT * (sum / UNIT) ** REPETITION_POWER + 0.5) | 0 : sum))
  return { terms, titleTermCount, strengths: damped }
}

/** Brings a story's vector, and the weights and lists of its terms, in line with its articles. */
export function indexTerms(story: Story): void {
  const { articles, language } = story
  language.version++
  changeStoryCounts(story, -1)
  story.vector = articles.length > 1 ? sumOfVectors(story) : (articles[0]?.vector ?? NO_TERMS)
  changeStoryCounts(story, 1)
  setKeyTerms(story, keyTermsOf(story.vector))
}

/** Until the language's next mark, each of its terms whose stem the story has points at that stem's place in the story's vector. */
export function markTerms(story: Story, language: Language): void {
  const mark = ++language.lastMark
  const { terms } = story.vector
  for (let at = 0; at < terms.length; at++) {
    const term = language === story.language ? terms[at] : language.terms.get(terms[at].stem)
    if (!term) continue
    term.mark = mark
    term.markedAt = at
  }
}
