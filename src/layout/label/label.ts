import { type Badge, badgeOf, type Frame, frameOf, lineWidthsOf } from './labelFrame'
import { splitWords, type Word } from './words'
import { balance, linesOf, wrap, type Wrapping } from './wrap'

interface LabelRequest {
  headline: string
  radius: number
  fontScale: number
  badge: { full: string; short: string }
}

export interface Label extends Omit<Frame, 'badge'>, Badge {
  lines: string[]
  direction: 'ltr' | 'rtl'
}

interface Setting extends Omit<LabelRequest, 'headline'> {
  words: Word[]
  leading: number
}

interface Fit {
  frame: Frame
  lineWidths: number[]
  wrapping: Wrapping
  merit: number
}

const MIN_FONT_SIZE = 11
const MAX_LINES = 3
/** More than three lines can hold. The rest of a headline is not measured. */
const MAX_CHARACTERS = 200
/** Type may shrink to this share of its usual size to show more words, and still tell a big story from a small one. */
const SHRINK = 0.82
/** In em: a long word or two short ones. */
const USEFUL_TEXT = 4.5
/** In em: the badge keeps its word only while that leaves the first line this wide. */
const NARROWEST_LINE = 5.5
const MAX_SKIPPED_WORDS = 6

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
const RIGHT_TO_LEFT_MARK = '\u200f'
/** Arabic, Indic and South-East Asian letters stack, and a tight line would clip them. */
const TALL_SCRIPT = /[\u0600-\u109f\u1780-\u17ff]/

const readable = (size: number): number => Math.max(MIN_FONT_SIZE, Math.round(size))

function badgeFor({ radius, badge, leading }: Setting, fontSize: number): Badge {
  const badgeSize = readable(fontSize * 0.7)
  const full = badgeOf(badge.full, badgeSize)
  const [firstLine] = lineWidthsOf(frameOf(radius, MAX_LINES, fontSize, leading, full), radius, 1)
  return firstLine >= NARROWEST_LINE ? full : badgeOf(badge.short, badgeSize)
}

function bestAtSize({ words, radius, leading }: Setting, start: number, fontSize: number, badge: Badge, rival: Fit | null): Fit | null {
  let best = rival
  for (let lineCount = 1; lineCount <= MAX_LINES; lineCount++) {
    const frame = frameOf(radius, lineCount, fontSize, leading, badge)
    const lineWidths = lineWidthsOf(frame, radius, lineCount)
    const wrapping = wrap(words, start, lineWidths)
    if (!wrapping) continue
    const merit = (wrapping.worth + 1) * Math.sqrt(fontSize) * (wrapping.reachesEnd ? 1.2 : 1)
    if (!best || merit > best.merit) best = { frame, lineWidths, wrapping, merit }
  }
  return best
}

const isUseful = (fit: Fit | null): boolean => fit !== null && (fit.wrapping.reachesEnd || fit.wrapping.worth >= USEFUL_TEXT)

function bestFromStart(setting: Setting): Fit | null {
  const usual = Math.max(MIN_FONT_SIZE, 5.5 + setting.radius * 0.135)
  const smallest = readable(Math.max(MIN_FONT_SIZE, usual * SHRINK) * setting.fontScale)
  let badge = badgeFor(setting, smallest)
  let best: Fit | null = null
  for (let fontSize = readable(usual * setting.fontScale); fontSize >= MIN_FONT_SIZE && !best?.wrapping.reachesEnd; fontSize--) {
    if (fontSize < smallest) {
      if (isUseful(best)) break
      badge = badgeFor(setting, fontSize)
    }
    best = bestAtSize(setting, 0, fontSize, badge, best)
  }
  return best
}

/** A long word near the start would leave "The…" or nothing, so the label may begin after it, with an ellipsis. */
function bestFit(setting: Setting): Fit | null {
  let best = bestFromStart(setting)
  if (isUseful(best)) return best
  const badge = badgeOf(setting.badge.short, MIN_FONT_SIZE)
  best = bestAtSize(setting, 0, MIN_FONT_SIZE, badge, best)
  const toBeat = 2 * (best?.wrapping.worth ?? 0)
  for (let start = 1; start <= MAX_SKIPPED_WORDS && !isUseful(best); start++) {
    const later = setting.words[start]?.afterSpace ? bestAtSize(setting, start, MIN_FONT_SIZE, badge, best) : null
    if (later && later.wrapping.worth > toBeat) best = later
  }
  return best
}

/** Chooses the type size, the lines and the badge that show the most of a headline inside its circle. */
export function fitLabel({ headline, radius, fontScale, badge }: LabelRequest): Label {
  const words = splitWords(headline.slice(0, MAX_CHARACTERS))
  const isRightToLeft = RIGHT_TO_LEFT.test(headline) && 2 * words.filter(({ text }) => RIGHT_TO_LEFT.test(text)).length >= words.length
  const direction = isRightToLeft ? 'rtl' : 'ltr'
  const leading = TALL_SCRIPT.test(headline) ? 1.4 : 1.2
  const fit = bestFit({ words, radius, fontScale, badge, leading })
  const frame = fit?.frame ?? frameOf(radius, 0, MIN_FONT_SIZE, leading, badgeOf(badge.short, MIN_FONT_SIZE))
  const lines = fit ? linesOf(words, fit.wrapping.reachesEnd ? balance(words, fit.wrapping, fit.lineWidths) : fit.wrapping) : []
  // Android takes a line's direction from its first letter, which may be that of a Latin name.
  const marked = isRightToLeft ? lines.map((line) => (RIGHT_TO_LEFT.test(line[0]) ? line : RIGHT_TO_LEFT_MARK + line)) : lines
  return { ...frame, ...frame.badge, lines: marked, direction }
}
