import { Lexicon } from './lexicon'
import { HOUR, NOON } from '../testing/storyFixtures'
import { TitleIndex } from './titleIndex'

const words = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`)
const entry = (titleWords, story = { latestAt: NOON }) => ({
  words: titleWords,
  story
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
  const held = entry([...words('s', shared), ...words('o', old)])
  expect(indexOf(held).storyFor([...words('s', shared), ...words('f', fresh)], NOON)).toBe(joins ? held.story : undefined)
})

test('the most similar title wins', () => {
  const [near, nearest] = [entry(['a', 'b', 'c', 'x']), entry(['a', 'b', 'c', 'd', 'y'])]
  expect(indexOf(near, nearest).storyFor(['a', 'b', 'c', 'd'], NOON)).toBe(nearest.story)
})

test('the window is 24 hours from the latest article of the story, not from the matching one', () => {
  const held = entry(['a', 'b'], { latestAt: NOON + 10 * HOUR })
  expect(indexOf(held).storyFor(['a', 'b'], NOON + 34 * HOUR)).toBe(held.story)
  expect(indexOf(held).storyFor(['a', 'b'], NOON + 34 * HOUR + 1)).toBeUndefined()
})

test('a removed title matches no more', () => {
  const held = entry(['a', 'b'])
  const index = indexOf(held)
  index.remove(held)
  expect(index.storyFor(['a', 'b'], NOON)).toBeUndefined()
})

test.each([
  ['en', 'The U.S. envoy’s plane, at last, LANDS in Valdoria!', ['us', 'envoy', 'plane', 'last', 'lands', 'valdoria']],
  ['en', 'Floods displace 12,000 — floods worsen', ['floods', 'displace', '12000', 'worsen']],
  ['en', '🔴 … ?!', []],
  ['fr', "L'Élysée annonce la réforme", ['elysee', 'annonce', 'reforme']],
  ['de', 'Neues Recht für die Straße', ['neues', 'recht', 'strasse']],
  ['ro', 'Acord în Iaşi şi Iași', ['acord', 'iasi']],
  ['vi', 'Giá cá và giá đô', ['giá', 'cá', 'đô']],
  ['ja', '新空港でＡＩ実験', ['ai', '実験', '新空', '空港']]
])('the content words in %s of "%s"', (language, title, expected) => {
  expect(new Lexicon(language).read({ title, summary: '' }).words.sort()).toEqual(expected.sort())
})
