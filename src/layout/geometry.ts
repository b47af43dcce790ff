import type { Circle } from '@/src/types'

export interface Bubble extends Pick<Circle, 'id' | 'radius'> {
  /** How many publishers have its story, where that is known. */
  sourceCount?: number
}

export interface Point {
  x: number
  y: number
}

export interface Viewport {
  width: number
  height: number
}

/** The share of the canvas that packed bubbles cover. */
const USUAL_FILL = 0.68

export function canvasHeight(circles: Circle[]): number {
  return circles.reduce((height, { y, radius }) => Math.max(height, y + radius), 0)
}

/** The height of a canvas of which the bubbles would cover the share `fill`. */
export function heightToFill(bubbles: Bubble[], width: number, fill: number): number {
  return bubbles.reduce((area, { radius }) => area + Math.PI * radius * radius, 0) / fill / width
}

export function fitsOneScreen(bubbles: Bubble[], { width, height }: Viewport): boolean {
  return heightToFill(bubbles, width, USUAL_FILL) < height
}

/** The least y for a bubble's centre. A story of one publisher does not fill a gap on a first screen that better stories fill. */
export function ceilingOf(bubble: Bubble, bestFirst: Bubble[], viewport: Viewport): number {
  const isKeptBelow = bubble.sourceCount === 1 && !fitsOneScreen(bestFirst.slice(0, bestFirst.indexOf(bubble)), viewport)
  return isKeptBelow ? viewport.height : 0
}

/** Where bubbles gather: mid-screen for a few, rising as they fill the screen, and far above it for a long column. */
export function focusOf(bubbles: Bubble[], { width, height }: Viewport): Point {
  return { x: width / 2, y: Math.min(height / 2, height - heightToFill(bubbles, width, USUAL_FILL)) }
}

/** The nearest x at which a circle is between the walls, or the middle if it is wider than the canvas. */
export function betweenWalls(x: number, radius: number, width: number): number {
  const inset = Math.min(radius, width / 2)
  return Math.max(inset, Math.min(width - inset, x))
}
