import { useEffect, useState } from 'react'

import type { Board } from '@/src/store/state'
import type { Circle, RankedStory } from '@/src/types'

import { REFRESH_TIMING } from './useScene'

export interface CastMember {
  story: RankedStory
  circle: Circle
  /** The radius that the label must fit: while a bubble grows, the one that it grows from. */
  labelRadius: number
  presence: 'entering' | 'present' | 'leaving'
}

const settledCast = ({ stories, layout }: Board): CastMember[] =>
  stories.map((story, index) => ({ story, circle: layout.circles[index], labelRadius: story.radius, presence: 'present' }))

function changingCast(before: CastMember[], board: Board): CastMember[] {
  const earlier = new Map(before.filter(({ presence }) => presence !== 'leaving').map((member) => [member.story.id, member]))
  const staying = settledCast(board).map((member): CastMember => {
    const was = earlier.get(member.story.id)
    earlier.delete(member.story.id)
    return was ? { ...member, labelRadius: Math.min(was.labelRadius, member.labelRadius) } : { ...member, presence: 'entering' }
  })
  return [...staying, ...[...earlier.values()].map((member): CastMember => ({ ...member, presence: 'leaving' }))]
}

/** The bubbles to draw, most important first, followed during a refresh by those that are fading out. */
export function useCast(board: Board): CastMember[] {
  const [shown, setShown] = useState(() => ({ board, cast: settledCast(board), settled: true }))
  if (shown.board !== board) setShown({ board, cast: changingCast(shown.cast, board), settled: false })

  useEffect(() => {
    if (shown.settled) return
    const timer = setTimeout(() => setShown({ ...shown, cast: settledCast(shown.board), settled: true }), REFRESH_TIMING.duration)
    return () => clearTimeout(timer)
  }, [shown])

  return shown.cast
}
