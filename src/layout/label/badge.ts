import { MIN_FONT_SIZE, type Label } from './label'
import { chordAt } from './labelFrame'
import { textWidth } from './textWidth'

/** The line under a headline. The category's icon and the mark take the same room above it. */
export interface Badge {
  /** Empty if no wording fits. */
  text: string
  fontSize: number
  lineHeight: number
  /** Between it and the headline. */
  gap: number
  /** How wide the circle is there, in points. */
  room: number
}

/** The headline has the middle of the bubble, and the badge is the first of `wordings` that fits in what is left. */
export function fitBadge(wordings: string[], label: Label, radius: number, fontScale: number): Badge {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(label.fontSize, Math.round(Math.max(MIN_FONT_SIZE, radius * 0.12) * fontScale)))
  const lineHeight = Math.round(fontSize * 1.17)
  const gap = label.lines.length === 0 ? 0 : Math.max(0, Math.round((radius - 30) / 10))
  const bottom = label.lines.length === 0 ? lineHeight / 2 : (label.lines.length * label.lineHeight) / 2 + gap + lineHeight - 1
  const room = chordAt(radius, bottom)
  return { text: wordings.find((wording) => textWidth(wording) * fontSize <= room) ?? '', fontSize, lineHeight, gap, room }
}
