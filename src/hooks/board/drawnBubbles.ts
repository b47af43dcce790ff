import type { Board } from '@/src/store/state'
import type { Circle, RankedStory } from '@/src/types'

export interface CastMember {
  story: RankedStory
  circle: Circle
  isLead: boolean
  /** The radius that the label must fit: while a bubble grows, the one that it grows from. */
  labelRadius: number
  presence: 'entering' | 'present' | 'leaving'
}

/** By story id, most important first. */
export type Cast = Map<string, CastMember>

export function settledCast({ stories, layout }: Board): Cast {
  const members = stories.map((story, rank): [string, CastMember] => [
    story.id,
    { story, circle: layout.circles[rank], isLead: rank === 0, labelRadius: story.radius, presence: 'present' }
  ])
  return new Map(members)
}

/** The cast while a refresh plays: newcomers enter, and dropped stories stay at the end to fade out. */
export function changingCast(before: Cast, board: Board): Cast {
  const cast = settledCast(board)
  for (const [id, member] of cast) {
    const was = before.get(id)
    cast.set(id, was ? { ...member, labelRadius: Math.min(was.labelRadius, member.labelRadius) } : { ...member, presence: 'entering' })
  }
  for (const [id, was] of before) if (!cast.has(id) && was.presence !== 'leaving') cast.set(id, { ...was, presence: 'leaving' })
  return cast
}

const looksTheSame = (a: CastMember | undefined, b: CastMember): boolean =>
  a?.story === b.story && a.labelRadius === b.labelRadius && (a.presence === 'leaving') === (b.presence === 'leaving')

/** Brings the `count` bubbles nearest to `y` up to date. Once all are, the answer is `target` itself. */
export function castTowards(drawn: Cast, target: Cast, y: number, count: number): Cast {
  const distance = ({ circle }: CastMember): number => Math.abs(circle.y - y) - circle.radius
  const outdated = [...target.values()].filter((member) => !looksTheSame(drawn.get(member.story.id), member))
  if (outdated.length <= count) return target
  const waiting = new Set(outdated.sort((a, b) => distance(a) - distance(b)).slice(count))
  const cast: Cast = new Map()
  for (const [id, member] of target) {
    const shown = waiting.has(member) ? drawn.get(id) : member
    if (shown) cast.set(id, shown)
  }
  return cast
}
