import type { Circle } from '@/src/types'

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

/** Where bubbles gather: mid-screen for a few, rising as they fill the screen, and far above it for a long column. */
export function focusOf(bubbles: { radius: number }[], viewport: Viewport): Point {
  const area = bubbles.reduce((sum, { radius }) => sum + Math.PI * radius * radius, 0)
  const neededHeight = area / USUAL_FILL / viewport.width
  return { x: viewport.width / 2, y: Math.min(viewport.height / 2, viewport.height - neededHeight) }
}

/** The nearest x at which a circle is between the walls, or the middle if it is wider than the canvas. */
export function betweenWalls(x: number, radius: number, width: number): number {
  const inset = Math.min(radius, width / 2)
  return Math.max(inset, Math.min(width - inset, x))
}
