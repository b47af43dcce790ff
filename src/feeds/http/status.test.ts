import { isDue, isOffline, NEVER_FETCHED, statusAfter } from './status'

const NOW = Date.UTC(2026, 3, 9)
const HOUR = 3_600_000
const READ = { result: 'read', feed: { kind: 'atom' } }
const UNCHANGED = { result: 'unchanged' }
const failed = (reason, status?, retryAt = null) => ({ result: 'failed', fault: { reason, status }, retryAt })
const after = (...outcomes) => outcomes.reduce((status, outcome, index) => statusAfter(status, outcome, NOW + index), NEVER_FETCHED)
const dueAt = (status, now) => [isDue(status, 'cycle', now), isDue(status, 'pull', now)]
const ERROR = failed('http', 500)

test('a failure records its fault and keeps the last success', () => {
  expect(after(READ, ERROR)).toMatchObject({ kind: 'atom', lastStatus: 'error', lastError: ERROR.fault, lastFetchedAt: NOW })
})

test('"not modified" is a success that clears the failures', () => {
  expect(after(READ, failed('http', 429, NOW + HOUR), UNCHANGED)).toEqual({ ...after(READ), lastFetchedAt: NOW + 2 })
})

test('from three failures in a row, only the timed cycle tries a feed', () => {
  expect(dueAt(after(ERROR, ERROR), NOW)).toEqual([true, true])
  expect(dueAt(after(ERROR, ERROR, ERROR), NOW)).toEqual([true, false])
  expect(dueAt(after(ERROR, ERROR, READ, ERROR), NOW)).toEqual([true, true])
})

test('Retry-After holds back both kinds of refresh, for an hour at most', () => {
  const status = after(failed('http', 429, NOW + 24 * HOUR))
  expect(dueAt(status, NOW + HOUR - 1)).toEqual([false, false])
  expect(dueAt(status, NOW + HOUR)).toEqual([true, true])
})

test('a clock set back does not lengthen the wait past an hour', () => {
  expect(dueAt(after(failed('http', 429, NOW + 60_000)), NOW - 24 * HOUR)).toEqual([true, true])
})

test.each([
  [[failed('unreachable'), failed('invalid'), failed('http', 511)], true],
  [[failed('unreachable'), ERROR], false],
  [[failed('unreachable'), failed('too-large')], false],
  [[failed('unreachable'), UNCHANGED], false],
  [[], false]
])('%j is offline: %s', (outcomes, offline) => {
  expect(isOffline(outcomes)).toBe(offline)
})
