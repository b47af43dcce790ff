import { textWidth } from './textWidth'
import { joinWords, type Word } from './words'

/** A run of words, from `start`, broken into lines. */
export interface Wrapping {
  start: number
  /** For each line, the index after its last word. */
  ends: number[]
  /** The worth of the words shown. */
  worth: number
  reachesEnd: boolean
}

const ELLIPSIS = '…'
const ELLIPSIS_WIDTH = textWidth(ELLIPSIS)
const SPACE_WIDTH = textWidth(' ')
const LOOSE_END = /(?:[\s,.:;…|–—、。，：；・]| -)+$/
const BALANCE_STEP = 0.9

/** Fills lines of the given widths, in em, leaving room for ellipses. Null if a line would be empty. */
export function wrap(words: Word[], start: number, lineWidths: number[]): Wrapping | null {
  const ends: number[] = []
  let next = start
  let worth = 0
  for (let line = 0; line < lineWidths.length; line++) {
    const first = next
    let room = lineWidths[line] - (line === 0 && start > 0 ? ELLIPSIS_WIDTH : 0)
    let end = first
    for (; next < words.length; next++) {
      room -= words[next].width + (next > first && words[next].afterSpace ? SPACE_WIDTH : 0)
      if (room < 0) break
      if (line < lineWidths.length - 1 || next === words.length - 1 || room >= ELLIPSIS_WIDTH) end = next + 1
    }
    if (end === first) return null
    for (next = first; next < end; next++) worth += words[next].worth
    ends.push(end)
  }
  return { start, ends, worth, reachesEnd: next === words.length }
}

/** Evens out the lines of text that fits whole, so that no word is left alone on the last. */
export function balance(words: Word[], wrapping: Wrapping, lineWidths: number[]): Wrapping {
  const narrower = lineWidths.map((width) => width * BALANCE_STEP)
  const tighter = wrap(words, wrapping.start, narrower)
  return tighter?.reachesEnd ? balance(words, tighter, narrower) : wrapping
}

export function linesOf(words: Word[], { start, ends, reachesEnd }: Wrapping): string[] {
  return ends.map((end, line) => {
    const text = (line === 0 && start > 0 ? ELLIPSIS : '') + joinWords(words.slice(line === 0 ? start : ends[line - 1], end))
    return line === ends.length - 1 && !reachesEnd ? text.replace(LOOSE_END, '') + ELLIPSIS : text
  })
}
