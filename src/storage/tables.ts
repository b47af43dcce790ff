import {
  array,
  boolean,
  is,
  literal,
  nullable,
  number,
  object,
  picklist,
  record,
  strictTuple,
  string,
  variant,
  type GenericSchema,
  type InferOutput
} from 'valibot'
import { CATEGORIES, REFRESH_MINUTES, REGIONS, SCOPES } from '@/src/types'
import type { FeedStatus, Preferences, RefreshRecord, SourceChoices, ViewLayout } from '@/src/types'
import type { Table } from './pages'

/** For small collections, whose items are stored as they are. */
function plainTable<Item>(name: string, rowsPerPage: number, item: GenericSchema<Item>): Table<Item, [string, Item]> {
  const schema = strictTuple([string(), item])
  return {
    name,
    rowsPerPage,
    isRow: (row) => is(schema, row),
    toRow: (value, id) => [id, value],
    fromRow: ([, value]) => value
  }
}

export const PREFERENCES = plainTable<Preferences>(
  'preferences',
  1,
  object({
    scope: picklist(SCOPES),
    country: string(),
    region: picklist(REGIONS),
    category: picklist([...CATEGORIES, 'All']),
    liveOnly: boolean(),
    refreshMinutes: picklist(REFRESH_MINUTES),
    reduceMotion: nullable(boolean())
  })
)

const feed = object({
  id: string(),
  name: string(),
  url: string(),
  publisher: string(),
  region: picklist([...REGIONS, 'global']),
  country: nullable(string()),
  language: nullable(string()),
  defaultCategory: nullable(picklist(CATEGORIES)),
  priority: picklist([1, 2, 3])
})

export const SOURCE_CHOICES = plainTable<SourceChoices>(
  'sources',
  1,
  object({ custom: array(feed), switches: record(string(), boolean()) })
)

const fault = variant('reason', [
  object({ reason: picklist(['unreachable', 'invalid', 'too-large']) }),
  object({ reason: literal('http'), status: number() })
])

export const STATUSES = plainTable<FeedStatus>(
  'statuses',
  50,
  object({
    kind: picklist(['rss', 'atom']),
    lastFetchedAt: nullable(number()),
    lastStatus: picklist(['ok', 'error', 'never']),
    lastError: nullable(fault),
    consecutiveFailures: number(),
    retryAt: nullable(number())
  })
)

const toHundredths = (points: number): number => Math.round(points * 100) / 100

const layoutRow = strictTuple([string(), number(), array(strictTuple([string(), number(), number(), number()]))])

export const LAYOUTS: Table<ViewLayout, InferOutput<typeof layoutRow>> = {
  name: 'layouts',
  rowsPerPage: 1,
  isRow: (row) => is(layoutRow, row),
  // The width stays exact: one that differs from the screen's would lay the view out afresh.
  toRow: ({ width, circles }, view) => [
    view,
    width,
    circles.map(({ id, x, y, radius }) => [id, toHundredths(x), toHundredths(y), toHundredths(radius)])
  ],
  fromRow: ([, width, circles]) => ({ width, circles: circles.map(([id, x, y, radius]) => ({ id, x, y, radius })) })
}

export const LAST_REFRESH = plainTable<RefreshRecord>('refresh', 1, object({ updatedAt: nullable(number()), rankedAt: nullable(number()) }))
