export interface LabelRequest {
  headline: string
  radius: number
  fontScale: number
  badge: { full: string; short: string }
}

export interface Label {
  fontSize: number
  lineHeight: number
  lines: string[]
  direction: 'ltr' | 'rtl'
  badge: string
  badgeFontSize: number
  badgeHeight: number
  badgeWidth: number
  /** Between the last line and the badge. */
  gap: number
  /** Of the first line, from the circle's top. */
  top: number
}

export function fitLabel({ headline, radius, fontScale, badge }: LabelRequest): Label {
  const fontSize = Math.max(11, Math.round(radius * 0.17 * fontScale))
  const lineHeight = Math.round(fontSize * 1.2)
  const count = radius < 38 ? 1 : 3
  const top = radius - (count * lineHeight + 18) / 2
  const words = headline.split(' ')
  const lines: string[] = []
  for (let line = 0; line < count && words.length; line++) {
    const room = (2 * Math.sqrt(Math.max(0, (radius - 3) ** 2 - (radius - top - line * lineHeight) ** 2))) / (fontSize * 0.58)
    let text = words.shift() ?? ''
    while (words.length && text.length + words[0].length + 2 < room) text += ` ${words.shift()}`
    lines.push(line === count - 1 && words.length ? `${text}…` : text)
  }
  const text = radius < 50 ? badge.short : badge.full
  const badgeWidth = text.length * 6.5 + 10
  return { fontSize, lineHeight, lines, direction: 'ltr', badge: text, badgeFontSize: 11, badgeHeight: 16, badgeWidth, gap: 2, top }
}
