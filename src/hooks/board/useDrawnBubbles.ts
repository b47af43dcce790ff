import { millisecondsInMinute } from 'date-fns/constants'
import { useEffect, useState } from 'react'

import { app } from '@/src/store/instance'
import type { Board } from '@/src/store/state'

import { changingBubbles, drawTowards, keysAfterRefresh, keysForView, settledBubbles, type DrawnBubbles, type Sight } from './drawnBubbles'

export const REFRESH_MS = 600
/** Drawing all forty at once would hold up several frames. */
const BUBBLES_PER_STEP = 3

export interface DrawQueue {
  board: Board
  /** Counts the boards, and makes the keys of new bubbles unique. */
  serial: number
  /** `keys[i]` is the key of the bubble that draws `board.stories[i]`. */
  keys: string[]
  drawn: DrawnBubbles
  target: DrawnBubbles
  isDone: boolean
  /** The board follows another of the same view, so its bubbles glide and fade. */
  isRefresh: boolean
  isSettled: boolean
}

const sightOf = (height: number): Sight => ({ top: app.board.scrollY(), height })

function queueFor(board: Board, before: DrawQueue | null, height: number): DrawQueue {
  const sight = sightOf(height)
  const serial = (before?.serial ?? 0) + 1
  const drawn = before?.drawn ?? new Map()
  const { circles, width } = board.layout
  const isRefresh = before?.board.viewKey === board.viewKey && before.board.layout.width === width
  const keys = isRefresh ? keysAfterRefresh(before.board.layout.circles, before.keys, circles, serial) : keysForView(drawn, circles, serial)
  const settled = settledBubbles(board, keys, app.now())
  const target = isRefresh ? changingBubbles(drawn, settled) : settled
  return { board, serial, keys, target, ...drawTowards(drawn, target, sight, 0), isRefresh, isSettled: !isRefresh }
}

/** The bubbles to draw. What is in sight changes at once and the rest a few at a time. Ages count on while the board is `active`. */
export function useDrawnBubbles(board: Board, viewportHeight: number, active: boolean): DrawQueue {
  const [queue, setQueue] = useState(() => queueFor(board, null, viewportHeight))
  const current = queue.board === board ? queue : queueFor(board, queue, viewportHeight)
  if (current !== queue) setQueue(current)

  useEffect(() => {
    function drawNext(target: DrawnBubbles, isSettled: boolean): void {
      const step = drawTowards(queue.drawn, target, sightOf(viewportHeight), BUBBLES_PER_STEP)
      setQueue((latest) => (latest === queue ? { ...queue, ...step, target, isSettled } : latest))
    }
    if (!queue.isDone) {
      // Every other frame, so that each step is on screen before the next begins.
      let nextFrame = 0
      const frame = requestAnimationFrame(() => (nextFrame = requestAnimationFrame(() => drawNext(queue.target, queue.isSettled))))
      return () => [frame, nextFrame].forEach(cancelAnimationFrame)
    }
    if (queue.isSettled && !active) return
    const settle = (): void => drawNext(settledBubbles(queue.board, queue.keys, app.now()), true)
    const isOverdue = [...settledBubbles(queue.board, queue.keys, app.now())].some(
      ([key, { ageMinutes }]) => queue.drawn.get(key)?.ageMinutes !== ageMinutes
    )
    const timer = setTimeout(settle, !queue.isSettled ? REFRESH_MS : isOverdue ? 0 : millisecondsInMinute)
    return () => clearTimeout(timer)
  }, [queue, viewportHeight, active])

  return current
}
