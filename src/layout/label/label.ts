import { lineWidthsOf } from './labelFrame'
import { splitWords, type Word } from './words'
import { balance, linesOf, wrap, type Wrapping } from './wrap'

/** A headline as it is set in the middle of its bubble. */
export interface Label {
  lines: string[]
  fontSize: number
  lineHeight: number
  direction: 'ltr' | 'rtl'
}

interface Setting {
  words: Word[]
  radius: number
  leading: number
}

interface Fit {
  fontSize: number
  lineHeight: number
  /** In em. */
  lineWidths: number[]
  wrapping: Wrapping
}

export const MIN_FONT_SIZE = 11
const MAX_LINES = 3
/** More than three lines can hold. The rest of a headline is not measured. */
const MAX_CHARACTERS = 200
/** In em: a long word or two short ones. */
const USEFUL_TEXT = 4
const MAX_SKIPPED_WORDS = 6

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
const RIGHT_TO_LEFT_MARK = '\u200f'
/** Arabic, Indic and South-East Asian letters stack, and a tight line would clip them. */
const TALL_SCRIPT = /[\u0600-\u109f\u1780-\u17ff]/

/** Type shrinks to complete a headline, but only within a band that follows the radius, so that size still reads as importance. */
function sizesFor(radius: number, fontScale: number): { largest: number; smallest: number } {
  const scaled = (size: number): number => Math.max(MIN_FONT_SIZE, Math.round(Math.max(MIN_FONT_SIZE, size) * fontScale))
  return { largest: scaled(4.5 + radius * 0.14), smallest: scaled(radius * 0.135) }
}

/** The fewest lines that hold the rest of the headline, or else those that show most of it. */
function fitAtSize({ words, radius, leading }: Setting, start: number, fontSize: number): Fit | null {
  const lineHeight = Math.round(fontSize * leading)
  let best: Fit | null = null
  for (let lineCount = 1; lineCount <= MAX_LINES && !best?.wrapping.reachesEnd; lineCount++) {
    const lineWidths = lineWidthsOf(radius, lineCount, lineHeight).map((width) => width / fontSize)
    const wrapping = wrap(words, start, lineWidths)
    if (wrapping && (!best || wrapping.reachesEnd || wrapping.worth > best.wrapping.worth))
      best = { fontSize, lineHeight, lineWidths, wrapping }
  }
  return best
}

const worthOf = (fit: Fit | null): number => fit?.wrapping.worth ?? 0
const isUseful = (fit: Fit | null): boolean => fit !== null && (fit.wrapping.reachesEnd || worthOf(fit) >= USEFUL_TEXT)

function bestFit(setting: Setting, fontScale: number): Fit | null {
  const { largest, smallest } = sizesFor(setting.radius, fontScale)
  let best: Fit | null = null
  // A large system font gives way only where it would leave too little to read.
  for (let size = largest; size >= MIN_FONT_SIZE && !best?.wrapping.reachesEnd && (size >= smallest || !isUseful(best)); size--) {
    const fit = fitAtSize(setting, 0, size)
    if (fit && (!best || fit.wrapping.reachesEnd || worthOf(fit) > worthOf(best))) best = fit
  }
  // A long word near the start would leave "The…" or nothing, so the label may begin after it.
  const toBeat = 2 * worthOf(best)
  for (let start = 1; start <= MAX_SKIPPED_WORDS && !isUseful(best); start++) {
    const later = setting.words[start]?.afterSpace ? fitAtSize(setting, start, MIN_FONT_SIZE) : null
    if (worthOf(later) > Math.max(toBeat, worthOf(best))) best = later
  }
  return best
}

/** Chooses the type size and the lines that show the most of a headline inside its circle. */
export function fitLabel(headline: string, radius: number, fontScale: number): Label {
  const words = splitWords(headline.slice(0, MAX_CHARACTERS))
  const isRightToLeft = RIGHT_TO_LEFT.test(headline) && 2 * words.filter(({ text }) => RIGHT_TO_LEFT.test(text)).length >= words.length
  const direction = isRightToLeft ? 'rtl' : 'ltr'
  const fit = bestFit({ words, radius, leading: TALL_SCRIPT.test(headline) ? 1.4 : 1.17 }, fontScale)
  if (!fit) return { lines: [], fontSize: MIN_FONT_SIZE, lineHeight: MIN_FONT_SIZE, direction }
  const lines = linesOf(words, fit.wrapping.reachesEnd ? balance(words, fit.wrapping, fit.lineWidths) : fit.wrapping)
  // Android takes a line's direction from its first letter, which may be that of a Latin name.
  const marked = isRightToLeft ? lines.map((line) => (RIGHT_TO_LEFT.test(line[0]) ? line : RIGHT_TO_LEFT_MARK + line)) : lines
  return { lines: marked, fontSize: fit.fontSize, lineHeight: fit.lineHeight, direction }
}
