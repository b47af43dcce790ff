import { useEffect, useState } from 'react'

import type { Board } from '@/src/store/state'

import { castTowards, changingCast, settledCast, type Cast, type CastMember } from './drawnBubbles'
import { REFRESH_TIMING, type Stage } from './useBoardMotion'

/** Drawing all forty at once would hold up several frames. */
const BUBBLES_PER_FRAME = 3

interface Staging {
  board: Board
  drawn: Cast
  target: Cast
  settled: boolean
}

/** A view shows what is in sight at once. */
function firstStaging(board: Board, top: number, height: number): Staging {
  const target = settledCast(board)
  const inSight = [...target].filter(([, { circle }]) => circle.y + circle.radius > top && circle.y - circle.radius < top + height)
  return { board, drawn: new Map(inSight), target, settled: true }
}

/** The bubbles to draw, most important first. Changes spread outwards from the middle of the screen, a few each frame. */
export function useCast(board: Board, { scrollY, viewportHeight }: Stage, startAt: number): CastMember[] {
  const [staging, setStaging] = useState(() => firstStaging(board, startAt, viewportHeight))
  if (staging.board !== board) setStaging({ board, drawn: staging.drawn, target: changingCast(staging.drawn, board), settled: false })

  useEffect(() => {
    const { drawn, target, settled } = staging
    const advance = (change: Partial<Staging>): void => setStaging((latest) => (latest === staging ? { ...staging, ...change } : latest))
    if (drawn !== target) {
      const step = (): void => advance({ drawn: castTowards(drawn, target, scrollY.get() + viewportHeight / 2, BUBBLES_PER_FRAME) })
      const frame = requestAnimationFrame(step)
      return () => cancelAnimationFrame(frame)
    }
    if (settled) return
    const timer = setTimeout(() => advance({ target: settledCast(staging.board), settled: true }), REFRESH_TIMING.duration)
    return () => clearTimeout(timer)
  }, [staging, scrollY, viewportHeight])

  return [...staging.drawn.values()]
}
