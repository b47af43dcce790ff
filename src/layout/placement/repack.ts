import type { Circle, ViewLayout } from '@/src/types'
import { fitsOneScreen, type Bubble, type Viewport } from '../geometry'
import { isOnFirstScreen } from '../sight'
import { arrange } from './arrange'
import { finishColumn, pack, startColumn } from './pack'

const TOP_STORIES = 5

/** Every way to merge two lists that keeps the order within each. */
function interleavings<Item>(a: Item[], b: Item[]): Item[][] {
  if (a.length === 0 || b.length === 0) return [[...a, ...b]]
  return [...interleavings(a.slice(1), b).map((rest) => [a[0], ...rest]), ...interleavings(a, b.slice(1)).map((rest) => [b[0], ...rest])]
}

/** Ways to begin a column with `top`. Those that are `staying` keep their order down the screen, and the others go between them. */
function columnStarts(top: Bubble[], staying: Circle[], viewport: Viewport): Circle[][] {
  const kept = [...staying].sort((a, b) => a.y - b.y).map(({ id }) => top.find((story) => story.id === id)!)
  const arriving = top.filter((story) => !kept.includes(story))
  return interleavings(arriving, kept).flatMap((order) => [startColumn(order, 'left', viewport), startColumn(order, 'right', viewport)])
}

/**
 * Packs a view again for a reader who has been away. The first screen shows as many of the top five as a first layout would, and
 * the whole lead. Of the layouts that do, it takes the one that least moves those of the five that were there already.
 */
export function repack(stories: Bubble[], previous: ViewLayout, viewport: Viewport): ViewLayout {
  const { width, height } = viewport
  const top = stories.slice(0, TOP_STORIES)
  const topOnFirstScreen = (circles: Circle[]): Circle[] =>
    circles.filter((circle) => top.some(({ id }) => id === circle.id) && isOnFirstScreen(circle, viewport))
  const staying = topOnFirstScreen(previous.circles)
  const fresh = pack(stories, viewport)
  if (staying.length === 0) return { width, circles: fresh }

  const showsEnough = (circles: Circle[]): boolean =>
    topOnFirstScreen(circles).length >= topOnFirstScreen(fresh).length &&
    circles.some(({ id, y, radius }) => id === top[0].id && y + radius <= height)
  const totalMove = (circles: Circle[]): number =>
    staying.reduce((sum, was) => {
      const { x, y } = circles.find(({ id }) => id === was.id)!
      return sum + Math.hypot(x - was.x, y - was.y)
    }, 0)

  const candidates = fitsOneScreen(stories, viewport)
    ? [arrange(stories, previous, viewport).circles]
    : columnStarts(top, staying, viewport)
  const [best] = [...candidates.filter(showsEnough), fresh].sort((a, b) => totalMove(a) - totalMove(b))
  return { width, circles: finishColumn(stories, best, viewport) }
}
