import type { Mark } from '@/src/types'
import type { Badge } from './badge'
import { chordAt } from './labelFrame'
import { textWidth } from './textWidth'

export const TAG_PADDING = 5
export const TOP_LINE_GAP = 3

/** What stands over a headline, as far from it as the badge is under it. */
export interface TopLine {
  /** A new story has a tag, or a dot where the tag does not fit. An opened one has a tick. */
  sign: 'tag' | 'dot' | 'tick' | null
  hasRoomForIcon: boolean
  /** Of the dot, the tick and the category's icon. */
  iconSize: number
}

/** The line takes only the room that the headline leaves. The mark always shows, and the category's icon where it fits beside it. */
export function fitTopLine(mark: Mark | null, tagText: string, { fontSize, lineHeight, offset }: Badge, radius: number): TopLine {
  const room = chordAt(radius, Math.abs(offset) + lineHeight - 1)
  const iconSize = Math.min(lineHeight, radius - Math.abs(offset))
  const tagWidth = textWidth(tagText) * fontSize + 2 * TAG_PADDING
  const lineOf = (sign: TopLine['sign'], width: number): TopLine => ({ sign, iconSize, hasRoomForIcon: width + iconSize <= room })

  if (mark === null) return lineOf(null, 0)
  if (mark === 'new' && tagWidth <= room) return lineOf('tag', tagWidth + TOP_LINE_GAP)
  return lineOf(mark === 'new' ? 'dot' : 'tick', iconSize + TOP_LINE_GAP)
}
