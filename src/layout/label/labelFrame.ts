import { textWidth } from './textWidth'

export interface Badge {
  badge: string
  badgeFontSize: number
  badgeHeight: number
  badgeWidth: number
}

/** Where a number of lines and the badge under them sit in a circle. */
export interface Frame {
  badge: Badge
  fontSize: number
  lineHeight: number
  /** Between the last line and the badge. */
  gap: number
  /** Of the first line, from the circle's top. */
  top: number
}

const BADGE_HEIGHT = 1.4
const BADGE_PADDING = 0.8

export function badgeOf(text: string, fontSize: number): Badge {
  const badgeHeight = Math.round(fontSize * BADGE_HEIGHT)
  const badgeWidth = Math.max(badgeHeight, Math.ceil(fontSize * (textWidth(text) + BADGE_PADDING)))
  return { badge: text, badgeFontSize: fontSize, badgeHeight, badgeWidth }
}

/** Half the width of the circle, inside its margin, at `offset` from the centre; 0 beyond its edge. */
function halfChord(radius: number, offset: number, inset = 0): number {
  const inner = Math.max(0, radius * 0.94 - inset)
  return Math.sqrt(Math.max(0, inner * inner - offset * offset))
}

export function frameOf(radius: number, lineCount: number, fontSize: number, leading: number, badge: Badge): Frame {
  const lineHeight = Math.round(fontSize * leading)
  const gap = lineCount === 0 ? 0 : Math.round(radius / 18)
  const textHeight = lineCount * lineHeight
  const cap = badge.badgeHeight / 2
  // The badge is narrow and light, so it gives way downwards and leaves the text the widest part of the circle.
  const preferred = -textHeight / 2 - (gap + badge.badgeHeight) * (lineCount === 0 ? 0.5 : 0.3)
  const lowest = halfChord(radius, badge.badgeWidth / 2 - cap, cap) - cap - gap - textHeight
  return { badge, fontSize, lineHeight, gap, top: radius + Math.min(preferred, lowest) }
}

/** In em. A line is as wide as the circle is at the line's outer edge. */
export function lineWidthsOf({ top, lineHeight, fontSize }: Frame, radius: number, lineCount: number): number[] {
  const widths: number[] = []
  for (let line = 0; line < lineCount; line++) {
    const middle = top + (line + 0.5) * lineHeight - radius
    widths.push((2 * halfChord(radius, Math.abs(middle) + lineHeight / 2)) / fontSize)
  }
  return widths
}
