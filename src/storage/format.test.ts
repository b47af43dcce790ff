import { NEVER_FETCHED } from '@/src/feeds/http/status'
import { ARTICLES, EXPIRED } from './newsTables'
import { SAVED } from './saved'
import { VIEWS } from './tables/board'
import { PREFERENCES, SOURCE_CHOICES } from './tables/choices'
import { LAST_REFRESH, STATUSES } from './tables/refresh'
import { createFaultyStore } from './testing/faultyStore'
import { stored, values } from './testing/format1.json'
import { openWithoutPauses } from './testing/samples'

const WEEK = 7 * 24 * 3_600_000
const mapValues = (record, change) => Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]))

// The file is what release 1.0 leaves on a phone, and what it reads back. Never edit it.
test.each(
  Object.entries({
    preferences: values.preferences,
    sourceChoices: values.sourceChoices,
    saved: values.saved,
    news: {
      articles: values.news.articles,
      clusters: mapValues(values.news.clusters, ({ id, articleIds }) => ({
        id,
        articles: articleIds.map((one) => values.news.articles[one])
      })),
      expired: mapValues(values.news.retired, (listedAt) => ({ publishedAt: 0, forgetAt: listedAt + WEEK }))
    },
    statuses: mapValues(values.statuses, (status) => ({ ...NEVER_FETCHED, ...status })),
    views: mapValues(values.layouts, (layout) => ({ layout, scrollY: 0, seenAt: null })),
    lastRefresh: { rankedAt: values.lastRefresh.rankedAt, clockOffset: 0, articleCount: null }
  })
)('what release 1.0 stored opens whole: %s', async (name, expected) => {
  const value = await openWithoutPauses(createFaultyStore(stored))[name].read()
  expect(JSON.parse(JSON.stringify(value, (_, part) => (part instanceof Map ? Object.fromEntries(part) : part)))).toEqual(expected)
})

test('only its cluster pages, which follow from the articles, are removed', async () => {
  const store = createFaultyStore(stored)
  await Promise.all(Object.values(openWithoutPauses(store)).map((part) => part.read()))
  const { 'bubble/1/clusters/0': _, ...rest } = stored
  expect(store.contents).toEqual(rest)
})

test.each([ARTICLES, EXPIRED, SAVED, LAST_REFRESH, VIEWS, PREFERENCES, SOURCE_CHOICES, STATUSES])(
  'every cell of $name is checked',
  (table) => {
    const [row] = JSON.parse(stored[`bubble/1/${table.name}/0`])
    expect(table.isRow(row)).toBe(true)
    for (const index of row.keys()) for (const wrong of [{}, [{}], undefined]) expect(table.isRow(row.with(index, wrong))).toBe(false)
  }
)
