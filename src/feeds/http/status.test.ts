import { keepsFailing, mustWait, NEVER_FETCHED, statusAfterAnswer, statusAfterFailure } from './status'

const NOW = Date.UTC(2026, 3, 9)
const HOUR = 3_600_000
const read = (...links) => ({
  result: 'read',
  validators: { a: '1' },
  responseMs: 5,
  feed: { kind: 'atom', items: links.map((link) => ({ link, publishedAt: NOW - HOUR })) }
})
const READ = read('https://www.gazette.example/a')
const UNCHANGED = { result: 'unchanged', responseMs: 5 }
const failed = (status, retryAfterMs = null) => ({ fault: { reason: 'http', status }, retryAfterMs })
const after = (...outcomes) =>
  outcomes.reduce(
    (status, outcome, index) =>
      outcome.fault ? statusAfterFailure(status, outcome, true, NOW + index) : statusAfterAnswer(status, outcome, NOW + index),
    NEVER_FETCHED
  )
const ERROR = failed(500)

test('a failure records its fault and keeps the last success', () => {
  expect(after(READ, ERROR, ERROR)).toMatchObject({
    kind: 'atom',
    lastStatus: 'error',
    lastError: ERROR.fault,
    lastFetchedAt: NOW,
    failingSince: NOW + 1
  })
})

test('"not modified" is a success that clears the failures and keeps the validators', () => {
  expect(after(READ, failed(429, HOUR), UNCHANGED)).toEqual({
    ...after(READ),
    lastFetchedAt: NOW + 2,
    lastTriedAt: NOW + 2,
    lastFailedAt: NOW + 1
  })
})

test('a feed keeps failing from three counted failures in a row', () => {
  const uncounted = statusAfterFailure(after(ERROR, ERROR), ERROR, false, NOW)
  expect([after(ERROR, ERROR, ERROR), after(ERROR, ERROR, READ, ERROR), uncounted].map(keepsFailing)).toEqual([true, false, false])
})

test('Retry-After holds for an hour at most, also if the clock is set back', () => {
  const status = after(failed(429, 24 * HOUR))
  expect([NOW + HOUR - 1, NOW + HOUR, NOW - 24 * HOUR].map((now) => mustWait(status, now))).toEqual([true, false, false])
})

test('a feed’s site is the one that most of its items link to', () => {
  const links = ['https://www.gazette.example/a', 'https://gazette.example/b', 'https://herald.example/c']
  expect([after(read(...links)).site, after(read(...links.slice(1))).site]).toEqual(['gazette.example', null])
})
