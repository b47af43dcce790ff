import { finish } from '@/src/work'
import { passOnIds } from './clusterIds'

/** An article is written as its publisher, a number and its old cluster, such as "a1:X". Returns the cluster ids afterwards. */
function idsAfter(clusters, { leftOut = '', maySplitOff = true } = {}) {
  const read = (text) => (text.match(/\S+/g) ?? []).map((one) => ({ id: one.split(':')[0], clusterId: one.split(':')[1] ?? '' }))
  const regrouped = clusters.map((text) => ({ articles: read(text), maySplitOff }))
  const all = [...regrouped.flatMap(({ articles }) => articles), ...read(leftOut)]
  const moved = finish(passOnIds(regrouped, all, ({ id }) => id[0]))
  return Object.fromEntries([...all, ...moved].map(({ id, clusterId }) => [id, clusterId]))
}

test('a cluster keeps its id as it grows, and a new one is named after its first article', () => {
  expect(idsAfter(['a1:X b1', 'c1 d1'])).toEqual({ a1: 'X', b1: 'X', c1: 'c1', d1: 'c1' })
})

test('in a merge the id with more publishers survives, however many articles the other has', () => {
  expect(new Set(Object.values(idsAfter(['a1:X a2:X a3:X b1:Y c1:Y'])))).toEqual(new Set(['Y']))
})

test('in a split the larger part keeps the id, and the older articles stay with it', () => {
  expect(idsAfter(['a1:X', 'b1:X c1:X'], { leftOut: 'd1:X' })).toEqual({ a1: 'a1', b1: 'X', c1: 'X', d1: 'X' })
})

test('older articles follow their cluster into a merge, and a cluster that is all old stays as it is', () => {
  expect(idsAfter(['a1:X b1:Y c1:Y'], { leftOut: 'd1:X e1:Z' })).toMatchObject({ d1: 'Y', e1: 'Z' })
})

test('the article that named a cluster does not take the id with it when it leaves', () => {
  const { a1, b1 } = idsAfter(['a1:a1', 'b1:a1 c1:a1'])
  expect(b1).toBe('a1')
  expect(a1).not.toBe('a1')
})

test('a part with nothing recent does not split off', () => {
  expect(idsAfter(['a1:X', 'b1:X c1:X'], { maySplitOff: false })).toEqual({ a1: 'X', b1: 'X', c1: 'X' })
})
