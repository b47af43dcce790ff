import { plainName } from '../text/plainName'
import { kindOfLabel } from './labels'
import type { LabelKind, LabelPlace } from './labelTable'
import { besideOutlet, isOutlet, type Outlet } from './outlet'

export interface Title {
  /** What a bubble shows: the title without its outlet and labels. "Opinion" and the like stay, since the reader needs them. */
  text: string
  /** The text without those too, for comparing titles. */
  subject: string
  /** The outlet, desk or columnist that signs the title. */
  outlet: string | null
  labels: LabelKind[]
}

/** A part at one end of a title, with its punctuation, that may be a label. The pattern's first group is the part's words. */
interface Affix {
  pattern: RegExp
  place: LabelPlace
  isAtStart: boolean
}

const AFFIXES: Affix[] = [
  { pattern: /^[[(（【［<]([^\])）】］>]{1,32})[\])）】］>][ :.–-]*/, place: 'brackets', isAtStart: true },
  { pattern: /^\+{2,3} ?([^+]{2,32}?) ?\+{2,3} */, place: 'brackets', isAtStart: true },
  { pattern: /^([^:|：｜]{2,40}?)(?: ?[:|.!] | [-–—] | ?[：｜] ?)/, place: 'before', isAtStart: true },
  { pattern: / ?[[(（【［]([^[(（【［]{1,32})[\])）】］]\.?$/, place: 'brackets', isAtStart: false },
  { pattern: /(?: ?[|｜] ?| [-–—―] | ?[:;] )((?:(?! - |[:;] )[^|｜–—―]){2,40}?)\.?$/, place: 'after', isAtStart: false },
  { pattern: /[.,] ([^.,]{7,40})\.?$/, place: 'lastClause', isAtStart: false }
]
/** Most titles have no mark that could set a label apart. */
const HAS_MARK = /[[(（【［<+:：;|｜–—―]|[-.,!] /
const STARTS_WITH_BAR = /^ ?[|｜]/
const SEVERAL_LABELS = / ?[,/&] ?| (?:and|et|y|und|i) /
/** "Gazette+" and "(G+)" mark what is for subscribers. */
const PLUS_SIGN = /\+$/
const INITIALS_PLUS = /^[a-z]{1,3} plus$/
/** "Harbour strike live: …" is a live page, and its label also names the subject. */
const LIVE_SUBJECT = / (?<!\b(?:to|we|they|you|go|goes|night) )(?:live(?: updates?| blog)?|en direct|en vivo|en directo) ?: /i
/** Less than this is not a headline, so what would be cut is not a label. */
const SHORTEST = 20
const LONGEST_SIGNATURE = 42
const MOST_AFFIXES = 5

function kindOf(name: string, place: LabelPlace, feed: Outlet): LabelKind | undefined {
  if (place === 'brackets' && INITIALS_PLUS.test(name)) return 'notice'
  const parts = place === 'brackets' ? name.split(SEVERAL_LABELS) : [name]
  const kinds = parts.map((part) => kindOfLabel(part, place))
  if (kinds.every(Boolean)) return kinds[0]
  return besideOutlet(name, feed)
    .map((rest) => kindOfLabel(rest, 'withOutlet'))
    .find(Boolean)
}

/** After a bar comes an outlet, a desk or a columnist. After a dash may come a speaker or a team, which is part of the news. */
const isAfterBar = (affix: string, rest: string): boolean =>
  STARTS_WITH_BAR.test(affix) && affix.length <= LONGEST_SIGNATURE && affix.length < rest.length

/** Takes labels and signatures off both ends of a title for as long as it finds any. */
export function parseTitle(title: string, feed: Outlet): Title {
  if (!HAS_MARK.test(title)) return { text: title, subject: title, outlet: null, labels: [] }
  const labels: LabelKind[] = []
  let outlet: string | null = null
  let subject = title
  let shownBefore = ''
  let shownAfter = ''

  function takeOff({ pattern, place, isAtStart }: Affix): boolean {
    const match = pattern.exec(subject)
    if (!match) return false
    const [whole, words] = match
    const rest = isAtStart ? subject.slice(whole.length) : subject.slice(0, match.index)
    const name = plainName(words.replace(PLUS_SIGN, ' plus'))
    const namesOutlet = !isAtStart && place !== 'lastClause' && isOutlet(name, feed)
    const kind = namesOutlet ? undefined : kindOf(name, place, feed)
    if (kind && !labels.includes(kind)) labels.push(kind)

    const isSignature = namesOutlet || (!kind && isAfterBar(whole, rest))
    const leavesHeadline = rest.length >= Math.min(SHORTEST, whole.length)
    if (!(kind || isSignature) || !leavesHeadline) return false
    if (isSignature) outlet ??= words
    if (kind === 'opinion' && isAtStart) shownBefore += whole
    if (kind === 'opinion' && !isAtStart) shownAfter = whole + shownAfter
    subject = rest
    return true
  }

  for (let taken = 0; taken < MOST_AFFIXES; taken++) if (!AFFIXES.some(takeOff)) break
  if (!labels.includes('live') && LIVE_SUBJECT.test(subject)) labels.push('live')
  return { text: shownBefore + subject + shownAfter, subject, outlet, labels }
}
