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
  /** Counts the layouts. The drift starts again with each, and it makes the keys of new bubbles unique. */
  serial: number
  /** `keys[i]` is the key of the bubble that draws `board.stories[i]`. */
  keys: string[]
  drawn: DrawnBubbles
  target: DrawnBubbles
  /** `drawn` has reached `target`. */
  isDone: boolean
  /** The board follows another of the same view, so its bubbles glide and fade. */
  isRefresh: boolean
  /** `target` is the board at rest, with no glide or fade in it. */
  isSettled: boolean
}

const sightOf = (height: number): Sight => ({ top: app.board.scrollY(), height })

function queueFor(board: Board, before: DrawQueue | null, height: number): DrawQueue {
  const sight = sightOf(height)
  const serial = before?.board.layout === board.layout ? before.serial : (before?.serial ?? 0) + 1
  const drawn = before?.drawn ?? new Map()
  const { circles, width } = board.layout
  const isRefresh = before?.board.viewKey === board.viewKey && before.board.layout.width === width
  const keys = isRefresh ? keysAfterRefresh(before.board.layout.circles, before.keys, circles, serial) : keysForView(drawn, circles, serial)
  const settled = settledBubbles(board, keys, app.now())
  const target = isRefresh ? changingBubbles(drawn, settled) : settled
  return { board, serial, keys, target, ...drawTowards(drawn, target, sight, 0), isRefresh, isSettled: !isRefresh }
}

/** Waits two frames, so that one step is on screen before the next begins. Returns what cancels it. */
function afterTwoFrames(step: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(step)))
  return () => cancelAnimationFrame(frame)
}

/** The board is drawn at rest when a refresh has played, and again whenever the ages on it have changed. */
function msUntilSettling({ board, keys, drawn, isSettled }: DrawQueue): number {
  if (!isSettled) return REFRESH_MS
  const hasOldAges = [...settledBubbles(board, keys, app.now())].some(([key, { ageMinutes }]) => drawn.get(key)?.ageMinutes !== ageMinutes)
  return hasOldAges ? 0 : millisecondsInMinute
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
    if (!queue.isDone) return afterTwoFrames(() => drawNext(queue.target, queue.isSettled))
    if (queue.isSettled && !active) return
    const timer = setTimeout(() => drawNext(settledBubbles(queue.board, queue.keys, app.now()), true), msUntilSettling(queue))
    return () => clearTimeout(timer)
  }, [queue, viewportHeight, active])

  return current
}
