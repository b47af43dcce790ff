import { MIN_FONT_SIZE, type Label } from './label'
import { chordAt } from './labelFrame'
import { textWidth } from './textWidth'

/** The line under a headline. */
export interface Badge {
  /** Empty if no wording fits. */
  text: string
  fontSize: number
  lineHeight: number
  /** From the bubble's centre down to its top. With no headline it stands in the middle. */
  offset: number
}

/** The headline has the middle of the bubble, and the badge is the first of `wordings` that fits in what is left. */
export function fitBadge(wordings: string[], label: Label, radius: number, fontScale: number): Badge {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(label.fontSize, Math.round(Math.max(MIN_FONT_SIZE, radius * 0.12) * fontScale)))
  const lineHeight = Math.round(fontSize * 1.17)
  const gap = Math.max(0, Math.round((radius - 30) / 10))
  const offset = label.lines.length === 0 ? -lineHeight / 2 : (label.lines.length * label.lineHeight) / 2 + gap
  const room = chordAt(radius, offset + lineHeight - 1)
  return { text: wordings.find((wording) => textWidth(wording) * fontSize <= room) ?? '', fontSize, lineHeight, offset }
}
