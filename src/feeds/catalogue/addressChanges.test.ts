import { NEVER_FETCHED } from '../http/status'
import { followAddressChanges } from './addressChanges'
import { CATALOGUE } from './catalogue'

test('of the statuses that name no address, only a moved feed’s starts afresh', () => {
  const failing = { ...NEVER_FETCHED, lastStatus: 'error', consecutiveFailures: 9, lastFetchedAt: 5, validators: { 'If-None-Match': '1' } }
  const statuses = followAddressChanges({ news24: failing, punch: failing }, CATALOGUE)
  expect(statuses).toEqual({
    news24: { ...NEVER_FETCHED, fetchedUrl: expect.stringContaining('capi24'), lastFetchedAt: 5 },
    punch: failing
  })
})
