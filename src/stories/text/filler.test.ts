import { withoutAffixes } from './filler'

test.each([
  ['Harbour reopens after dredging (video) | The Example Post', 'Harbour reopens after dredging '],
  ['Harbour reopens after dredging work ends - Marlow - Example Post', 'Harbour reopens after dredging work ends'],
  ['【速報】バルドリアでダム決壊、住民が避難（例新聞）', 'バルドリアでダム決壊、住民が避難'],
  ['Marlow - the town that moved its harbour twice in a year', 'Marlow - the town that moved its harbour twice in a year']
])('%s is grouped as %s', (title, bare) => {
  expect(withoutAffixes(title)).toBe(bare)
})
