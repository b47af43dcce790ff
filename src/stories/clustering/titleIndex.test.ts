import { HOUR, NOON } from '../testing/storyFixtures'
import { TitleIndex } from './titleIndex'

const words = (first, count) => Array.from({ length: count }, (_, index) => first + index)
const entry = (titleWords, latestAt = NOON) => ({
  article: { link: String(titleWords), publishedAt: NOON },
  words: titleWords,
  group: { cluster: [{ earliestAt: NOON, latestAt }] }
})

function indexOf(...entries) {
  const index = new TitleIndex()
  entries.forEach((one) => index.add(one))
  return index
}

test.each([
  { shared: 9, old: 5, fresh: 6, joins: true },
  { shared: 9, old: 0, fresh: 11, joins: true },
  { shared: 9, old: 11, fresh: 0, joins: true },
  { shared: 5, old: 3, fresh: 3, joins: true },
  { shared: 1, old: 0, fresh: 1, joins: true },
  { shared: 9, old: 6, fresh: 6, joins: false },
  { shared: 4, old: 2, fresh: 3, joins: false },
  { shared: 22, old: 14, fresh: 13, joins: false },
  { shared: 0, old: 0, fresh: 0, joins: false }
])('$shared shared words beside $old and $fresh others: joins at a Jaccard of 0.45 or more ($joins)', ({ shared, old, fresh, joins }) => {
  const held = entry([...words(0, shared), ...words(100, old)])
  expect(indexOf(held).groupFor([...words(0, shared), ...words(200, fresh)], NOON)).toBe(joins ? held.group : undefined)
})

test('the most similar title wins', () => {
  const [near, nearest] = [entry([1, 2, 3, 8]), entry([1, 2, 3, 4, 9])]
  expect(indexOf(near, nearest).groupFor([1, 2, 3, 4], NOON)).toBe(nearest.group)
})

test('the window is 24 hours from the latest article of the cluster, not from the matching one', () => {
  const held = entry([1, 2], NOON + 10 * HOUR)
  expect(indexOf(held).groupFor([1, 2], NOON + 34 * HOUR)).toBe(held.group)
  expect(indexOf(held).groupFor([1, 2], NOON + 34 * HOUR + 1)).toBeUndefined()
})

test('the window also ends 24 hours before the earliest article', () => {
  const held = entry([1, 2], NOON + 10 * HOUR)
  expect(indexOf(held).groupFor([1, 2], NOON - 24 * HOUR)).toBe(held.group)
  expect(indexOf(held).groupFor([1, 2], NOON - 24 * HOUR - 1)).toBeUndefined()
})
