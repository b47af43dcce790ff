import { millisecondsInMinute } from 'date-fns/constants'

import type { Board } from '@/src/store/state'
import type { Circle, MarkedStory, Time } from '@/src/types'

export interface DrawnBubble {
  story: MarkedStory
  circle: Circle
  isLead: boolean
  /** Whole hours from the first hour on, so that an old story is seldom redrawn. Null if its time is unknown. */
  ageMinutes: number | null
  /** The radius that the label must fit: while a bubble grows, the one that it grows from. */
  labelRadius: number
  /** Changes of its place, size and visibility take time, as they do in a refresh. */
  glides: boolean
  /** It is fading out, or is about to fade in. */
  isHidden: boolean
}

/** By React key. A key outlasts its story, since changing a bubble's content costs far less than mounting one. */
export type DrawnBubbles = Map<string, DrawnBubble>

/** The stretch of the canvas that is on screen. */
export interface Sight {
  top: number
  height: number
}

/** Zero or less for a bubble that is in sight. */
const distanceFrom = ({ top, height }: Sight, { y, radius }: Circle): number => Math.abs(y - top - height / 2) - height / 2 - radius

function ageOf({ latestAt, timeUnknown }: MarkedStory, now: Time): number | null {
  const minutes = Math.max(0, Math.floor((now - latestAt) / millisecondsInMinute))
  return timeUnknown ? null : minutes < 60 ? minutes : minutes - (minutes % 60)
}

/** A key for each circle of another view. They take the keys in use, in order, so that no bubble is mounted or moved in the tree. */
export function keysForView(drawn: DrawnBubbles, circles: Circle[], serial: number): string[] {
  const keys = [...drawn.keys()]
  return circles.map((_, index) => keys[index] ?? `${serial}/${index}`)
}

/** A key for each circle after a refresh. A story that stays keeps its own. */
export function keysAfterRefresh(before: Circle[], keys: string[], circles: Circle[], serial: number): string[] {
  return circles.map(({ id }, index) => keys[before.findIndex((circle) => circle.id === id)] ?? `${serial}/${index}`)
}

/** The board at rest, most important first. */
export function settledBubbles({ stories, layout }: Board, keys: string[], now: Time): DrawnBubbles {
  return new Map(
    stories.map((story, rank): [string, DrawnBubble] => [
      keys[rank],
      {
        story,
        circle: layout.circles[rank],
        isLead: rank === 0,
        ageMinutes: ageOf(story, now),
        labelRadius: Math.floor(story.radius),
        glides: false,
        isHidden: false
      }
    ])
  )
}

/** The board while a refresh plays. The order stays as it was, since a browser ends the transitions of an element that is moved. */
export function changingBubbles(before: DrawnBubbles, settled: DrawnBubbles): DrawnBubbles {
  const bubbles: DrawnBubbles = new Map()
  for (const [key, was] of before) {
    const next = settled.get(key)
    if (!next) bubbles.set(key, { ...was, glides: true, isHidden: true })
    else if (next.story.id !== was.story.id) bubbles.set(key, next)
    else bubbles.set(key, { ...next, labelRadius: Math.min(was.labelRadius, next.labelRadius), glides: true })
  }
  for (const [key, next] of settled) if (!bubbles.has(key)) bubbles.set(key, { ...next, glides: true })
  return bubbles
}

const STORY_FIELDS = ['id', 'headline', 'sourceCount', 'scopeSourceCount', 'category', 'mark'] as const
const CIRCLE_FIELDS = ['x', 'y', 'radius'] as const
const OWN_FIELDS = ['isLead', 'ageMinutes', 'labelRadius', 'isHidden'] as const

function looksTheSame(a: DrawnBubble | undefined, b: DrawnBubble | undefined): boolean {
  if (!a || !b) return a === b
  return (
    STORY_FIELDS.every((field) => a.story[field] === b.story[field]) &&
    CIRCLE_FIELDS.every((field) => a.circle[field] === b.circle[field]) &&
    OWN_FIELDS.every((field) => a[field] === b[field])
  )
}

/** Brings the bubbles in sight up to date, and `spare` more, nearest first. A bubble that looks the same keeps its identity. */
export function drawTowards(
  drawn: DrawnBubbles,
  target: DrawnBubbles,
  sight: Sight,
  spare: number
): { drawn: DrawnBubbles; isDone: boolean } {
  const keys = [...new Set([...target.keys(), ...drawn.keys()])]
  const distanceOf = (key: string): number =>
    Math.min(...[drawn.get(key), target.get(key)].map((one) => (one ? distanceFrom(sight, one.circle) : Infinity)))
  const isInSight = (key: string): boolean => distanceOf(key) <= 0
  const isNewcomer = (key: string): boolean => !drawn.has(key) && target.get(key)!.glides

  // Mounting is slow, so a refresh's newcomers wait their turn even in sight.
  const isUrgent = (key: string): boolean => isInSight(key) && !isNewcomer(key)
  const outdated = keys.filter((key) => !looksTheSame(drawn.get(key), target.get(key)))
  const queued = outdated.filter((key) => !isUrgent(key)).sort((a, b) => distanceOf(a) - distanceOf(b))
  const due = new Set([...outdated.filter(isUrgent), ...queued.slice(0, spare)])

  function nextLook(key: string): DrawnBubble | undefined {
    if (!due.has(key)) return drawn.get(key)
    // A phone starts an animation only after the view has been shown once, so a newcomer is mounted hidden and fades in a step later.
    return isNewcomer(key) && isInSight(key) ? { ...target.get(key)!, isHidden: true } : target.get(key)
  }

  const next: DrawnBubbles = new Map()
  for (const key of keys) {
    const bubble = nextLook(key)
    if (bubble) next.set(key, bubble)
  }
  return { drawn: next, isDone: outdated.every((key) => looksTheSame(next.get(key), target.get(key))) }
}
