import { ARTICLES, CLUSTERS, EXPIRED_IDS } from './newsTables'
import { SAVED } from './saved'
import { LAST_REFRESH, LAYOUTS, PREFERENCES, SOURCE_CHOICES, STATUSES } from './tables'
import { createFaultyStore } from './testing/faultyStore'
import { stored, values } from './testing/format1.json'
import { openWithoutPauses } from './testing/samples'

// `stored` is what release 1.0 leaves on a phone. Never edit it: a change that fails here needs a new format and a migration.
test.each(Object.keys(values))('format 1 opens whole: %s', async (name) => {
  const value = await openWithoutPauses(createFaultyStore(stored))[name].read()
  const plain = JSON.stringify(value, (_, part) => (part instanceof Map ? Object.fromEntries(part) : part))
  expect(JSON.parse(plain)).toEqual(values[name])
})

test.each([ARTICLES, CLUSTERS, EXPIRED_IDS, SAVED, LAST_REFRESH, LAYOUTS, PREFERENCES, SOURCE_CHOICES, STATUSES])(
  'every cell of $name is checked',
  (table) => {
    const [row] = JSON.parse(stored[`bubble/1/${table.name}/0`])
    expect(table.isRow(row)).toBe(true)
    for (const index of row.keys()) for (const wrong of [{}, [{}], undefined]) expect(table.isRow(row.with(index, wrong))).toBe(false)
  }
)
