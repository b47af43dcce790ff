import { array, boolean, is, nullable, number, object, optional, picklist, strictTuple, string, type InferOutput } from 'valibot'
import { CATEGORIES, type BoardRecord, type Marks, type ViewState } from '@/src/types'
import type { Table } from '../pages'
import { plainTable } from './plainTable'

const toHundredths = (points: number): number => Math.round(points * 100) / 100

const viewRow = strictTuple([
  string(),
  number(),
  array(strictTuple([string(), number(), number(), number()])),
  optional(object({ scrollY: number(), seenAt: nullable(number()) }))
])

export const VIEWS: Table<ViewState, InferOutput<typeof viewRow>> = {
  name: 'layouts',
  rowsPerPage: 1,
  isRow: (row) => is(viewRow, row),
  // The width stays exact: one that differs from the screen's would lay the view out afresh.
  toRow: ({ layout: { width, circles }, ...place }, viewKey) => [
    viewKey,
    width,
    circles.map(({ id, x, y, radius }) => [id, toHundredths(x), toHundredths(y), toHundredths(radius)]),
    place
  ],
  fromRow: ([, width, circles, place]) => ({
    layout: { width, circles: circles.map(([id, x, y, radius]) => ({ id, x, y, radius })) },
    scrollY: place?.scrollY ?? 0,
    seenAt: place?.seenAt ?? null
  })
}

const story = object({
  id: string(),
  headline: string(),
  leadArticleId: string(),
  headlineFetchedAt: optional(number(), 0),
  sourceCount: number(),
  scopeSourceCount: number(),
  latestAt: number(),
  timeUnknown: boolean(),
  category: picklist(CATEGORIES),
  score: number(),
  radius: number()
})

export const BOARD = plainTable<BoardRecord>('board', 1, object({ viewKey: string(), stories: array(story) }))

const openedStory = object({ storyId: string(), articleId: string(), newsAt: number() })

export const MARKS = plainTable<Marks>(
  'marks',
  1,
  object({ lastVisibleAt: nullable(number()), previousVisitAt: nullable(number()), opened: array(openedStory) })
)
