import { endOfMatch } from '@/src/feeds/patterns'
import type { LabelPlace } from './labelTable'

/** A part at one end of a title that its punctuation sets apart, and which may therefore be a label or a signature. */
export interface Affix {
  place: LabelPlace
  isAtStart: boolean
  /** The punctuation between it and the rest, if there is any but a bracket. */
  mark: string
  words: string
  /** The words with their punctuation. */
  written: string
  rest: string
}

const LONGEST_AFFIX = 44
const FIRST_BRACKETS = /^(?:[[(（【［<]|\+{2,3})([^\])）】］>]{1,32}?)(?:[\])）】］>]|\+{2,3})[ :.–-]*/
/** They may hold one more pair, as in "(Harbour TV (HTV))". */
const LAST_BRACKETS = / ?[[(（【［]([^[(（【［\])）】］]{1,32}(?:[(（][^(（]{1,16}[)）])?)[\])）】］]$/
/** Capitals or a name with a plus before a new sentence, as in "VIDEO Ferry returns", or an emoji. */
const UNMARKED_START =
  /^(?:(?:[A-ZÀ-ÞĚŽА-Я/+& ]{4,24}|\w{1,12}\+) (?=["'„“«]?[A-ZÀ-ÞĀ-ȚА-Я](?![A-ZА-Я]))|(?:[▶⚡]|\ud83c.|\ud83d.)\ufe0f? ?)/
const CLOSING_BRACKETS = '])）】］'
const UP_TO_MARK = /[^:;|｜：.,!–—―-]*/y
export const DASHES = '-–—―'
const NEEDS_NO_SPACE = '|｜：―'
const CLAUSE_ENDS = '.,!'

/** Where the marks are that part a title, unlike those in "U.S.A", "12:30" and "far-right". */
function marksOf(title: string): number[] {
  const marks: number[] = []
  for (let at = endOfMatch(UP_TO_MARK, title, 0); at < title.length - 1; at = endOfMatch(UP_TO_MARK, title, at + 1)) {
    const isSpaced = title[at + 1] === ' ' && (title[at - 1] === ' ' || !DASHES.includes(title[at]))
    if (isSpaced || NEEDS_NO_SPACE.includes(title[at])) marks.push(at)
  }
  return marks
}

function before(title: string, at: number): Affix {
  const rest = title.slice(at + 1).trimStart()
  const written = title.slice(0, title.length - rest.length)
  return { place: 'before', isAtStart: true, mark: title[at], words: title.slice(0, at).trimEnd(), written, rest }
}

function after(title: string, at: number): Affix {
  const mark = title[at]
  const rest = title.slice(0, at).trimEnd()
  const words = title.slice(at + 1, title.endsWith('.') ? -1 : title.length).trim()
  return {
    place: CLAUSE_ENDS.includes(mark) ? 'lastClause' : 'after',
    isAtStart: false,
    mark,
    words,
    written: title.slice(rest.length),
    rest
  }
}

function inBrackets(title: string, [written, words]: RegExpExecArray, isAtStart: boolean): Affix {
  const rest = isAtStart ? title.slice(written.length) : title.slice(0, -written.length)
  return { place: 'brackets', isAtStart, mark: '', words, written, rest }
}

function unmarked(title: string, written: string): Affix {
  return { place: 'before', isAtStart: true, mark: '', words: written.trimEnd(), written, rest: title.slice(written.length) }
}

/** Most titles have none. */
export function affixesOf(title: string): Affix[] {
  const affixes: Affix[] = []
  const first = FIRST_BRACKETS.exec(title)
  if (first) affixes.push(inBrackets(title, first, true))
  const last = CLOSING_BRACKETS.includes(title.slice(-1)) && LAST_BRACKETS.exec(title)
  if (last) affixes.push(inBrackets(title, last, false))

  const marks = marksOf(title)
  const firstMark = marks.find((at) => at <= LONGEST_AFFIX && title[at] !== ',')
  if (firstMark) affixes.push(before(title, firstMark))
  const start = UNMARKED_START.exec(title)
  if (start) affixes.push(unmarked(title, start[0]))
  // A signature may hold marks of its own, as in "| Ann Sample, chief critic".
  for (const at of marks.reverse()) if (title.length - at <= LONGEST_AFFIX) affixes.push(after(title, at))
  return affixes
}
