import { affixesOf, DASHES, type Affix } from './affixes'
import { keyOf, kindOfLabel } from './labels'
import type { LabelKind, LabelPlace } from './labelTable'
import { besideOutlet, namesOutlet, type Outlet } from './outlet'

export interface Title {
  /** What a bubble shows: the title without its outlet and labels. "Opinion" and the like stay, since the reader needs them. */
  text: string
  /** For comparing titles: the text without those too, and without asides such as "(1/2)" or "– Reuters". */
  subject: string
  /** The outlet, desk or columnist that signs the title. */
  outlet: string | null
  labels: LabelKind[]
}

const BARS = '|｜'
const BETWEEN_LABELS = /[,/&+](?!$)/
/** As in "(G+)", which marks what is for subscribers. */
const INITIALS_PLUS = /^[a-z]{1,3}(?:\+|plus)$/
/** "Where they live: …" is no live page. */
const BEFORE_A_VERB = new Set(['to', 'we', 'they', 'you', 'go', 'goes', 'night'])
/** Less than this is not a headline, so what would be cut is not a label. */
const SHORTEST = 20
const MOST_WORDS_IN_ASIDE = 5
const MOST_AFFIXES = 6

/** "Photos/Video" counts as its first label. */
function kindOfLabels(key: string, place: LabelPlace): LabelKind | undefined {
  if (!BETWEEN_LABELS.test(key)) return kindOfLabel(key, place)
  const kinds = key.split(BETWEEN_LABELS).map((part) => kindOfLabel(part, place))
  return kinds.every(Boolean) ? kinds[0] : undefined
}

function kindOfAffix({ place, words }: Affix, key: string, feed: Outlet): LabelKind | undefined {
  if (place === 'brackets' && INITIALS_PLUS.test(key)) return 'notice'
  const isInCapitals = place === 'before' && words === words.toUpperCase()
  const listed = kindOfLabels(key, place) ?? (isInCapitals ? kindOfLabel(key, 'capitals') : undefined)
  return (
    listed ??
    besideOutlet(key, feed)
      .map((beside) => kindOfLabel(beside, 'withOutlet'))
      .find(Boolean)
  )
}

/** After a bar comes an outlet, a desk or a columnist. After a dash may come a speaker or a team, so only the feed's own name signs. */
function meaningOf(affix: Affix, feed: Outlet): LabelKind | 'signature' | undefined {
  const { place, isAtStart, mark, words, rest } = affix
  const key = keyOf(words)
  if (place === 'lastClause') return kindOfLabel(key, place)
  if (!isAtStart && namesOutlet(key, feed)) return 'signature'
  const followsBar = place === 'after' && BARS.includes(mark) && words.length < rest.length
  return kindOfAffix(affix, key, feed) ?? (followsBar ? 'signature' : undefined)
}

/** "Harbour strike live: …" is a live page. Its label is not cut, since it also names the subject. */
function namesLiveSubject({ place, words }: Affix): boolean {
  const [before = '', last = ''] = place === 'before' ? words.toLowerCase().split(' ').slice(-2) : []
  return !BEFORE_A_VERB.has(before) && (kindOfLabel(last, place) ?? kindOfLabel(before + last, place)) === 'live'
}

/** A credit, date, series or speaker, which unrelated titles share. */
function isAside({ place, isAtStart, mark, words, written, rest }: Affix): boolean {
  if (place === 'brackets') return !isAtStart || written.startsWith('【')
  return place === 'after' && DASHES.includes(mark) && words.length < 2 * rest.length && words.split(' ').length <= MOST_WORDS_IN_ASIDE
}

const leavesHeadline = ({ rest, written }: Affix): boolean => rest.length >= Math.min(SHORTEST, written.length)

/** Takes labels, signatures and asides off both ends of a title for as long as it finds any. */
export function parseTitle(title: string, feed: Outlet): Title {
  const labels: LabelKind[] = []
  let outlet: string | null = null
  let subject = title
  let shownBefore = ''
  let shownAfter = ''

  function takeOffIfKnown(affix: Affix): boolean {
    const meaning = meaningOf(affix, feed)
    const label = meaning ?? (namesLiveSubject(affix) ? 'live' : undefined)
    if (label && label !== 'signature' && !labels.includes(label)) labels.push(label)
    if (!meaning || !leavesHeadline(affix)) return false
    if (meaning === 'signature') outlet ??= affix.words
    takeOff(affix, meaning === 'opinion')
    return true
  }

  function takeOff({ isAtStart, written, rest }: Affix, isShown: boolean): void {
    if (isShown && isAtStart) shownBefore += written
    if (isShown && !isAtStart) shownAfter = written + shownAfter
    subject = rest
  }

  for (let taken = 0; taken < MOST_AFFIXES; taken++) {
    const affixes = affixesOf(subject)
    if (affixes.some(takeOffIfKnown)) continue
    const aside = affixes.find((affix) => isAside(affix) && leavesHeadline(affix))
    if (!aside) break
    takeOff(aside, true)
  }
  return { text: shownBefore + subject + shownAfter, subject, outlet, labels }
}
