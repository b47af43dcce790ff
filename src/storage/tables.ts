import {
  array,
  boolean,
  is,
  literal,
  nullable,
  nullish,
  optional,
  parse,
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
import type { BoardRecord, FeedStatus, Preferences, RefreshRecord, SourceChoices, ViewState } from '@/src/types'
import type { Table } from './pages'

/** For small collections, whose items are stored as they are. A field added since release 1.0 is optional, with a default. */
function plainTable<Item>(name: string, rowsPerPage: number, item: GenericSchema<unknown, Item>): Table<Item, [string, unknown]> {
  const schema = strictTuple([string(), item])
  return {
    name,
    rowsPerPage,
    isRow: (row): row is [string, unknown] => is(schema, row),
    toRow: (value, id) => [id, value],
    fromRow: ([, value]) => parse(item, value)
  }
}

const orNull = <Value>(schema: GenericSchema<Value>): GenericSchema<unknown, Value | null> => nullish(schema, null)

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
  object({ reason: picklist(['unreachable', 'invalid', 'too-large', 'insecure-redirect']) }),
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
    retryAt: nullable(number()),
    failingSince: orNull(number()),
    lastTriedAt: orNull(number()),
    validators: orNull(record(string(), string())),
    responseMs: orNull(number()),
    newestItemAt: orNull(number()),
    site: orNull(string())
  })
)

const toHundredths = (points: number): number => Math.round(points * 100) / 100

const viewRow = strictTuple([
  string(),
  number(),
  array(strictTuple([string(), number(), number(), number()])),
  optional(object({ scrollY: number(), seenAt: nullable(number()), sightedIds: array(string()) }))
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
  fromRow: ([, width, circles, place = { scrollY: 0, seenAt: null, sightedIds: [] }]) => ({
    layout: { width, circles: circles.map(([id, x, y, radius]) => ({ id, x, y, radius })) },
    ...place
  })
}

const story = object({
  id: string(),
  headline: string(),
  leadArticleId: string(),
  sourceCount: number(),
  scopeSourceCount: number(),
  latestAt: number(),
  timeUnknown: boolean(),
  category: picklist(CATEGORIES),
  score: number(),
  radius: number()
})

export const BOARD = plainTable<BoardRecord>('board', 1, object({ viewKey: string(), stories: array(story) }))

export const LAST_REFRESH = plainTable<RefreshRecord>(
  'refresh',
  1,
  object({ updatedAt: nullable(number()), rankedAt: nullable(number()), articleCount: orNull(number()) })
)
