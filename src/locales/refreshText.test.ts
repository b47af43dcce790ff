import { refreshText, updatedAgo, warningOf } from './refreshText'
import { clockTime } from './times'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }, { languageCode: 'en' }] }))

test.each([
  [-30, 'Updated 0s ago'],
  [59, 'Updated 59s ago'],
  [60, 'Updated 1m ago'],
  [7300, 'Updated 2h ago'],
  [3 * 86_400, 'Updated 3d ago']
])('%i seconds is %j', (seconds, text) => {
  expect(updatedAgo(0, seconds * 1000)).toBe(text)
})

const WELL = { problem: null, answered: 45, total: 45, updatedAt: 0 }

test.each([
  [{}, { done: 0, total: 0 }, 'Updating…'],
  [{}, { done: 3, total: 45 }, 'Updating… 3 of 45'],
  [{}, null, 'Updated 6h ago'],
  [{ problem: 'unanswered' }, { done: 3, total: 43 }, 'Updated 6h ago'],
  [{ problem: 'unanswered', updatedAt: null }, null, '']
])('%j with progress %j reads %j', (status, progress, text) => {
  expect(refreshText({ ...WELL, ...status }, progress, 6 * 3_600_000)).toBe(text)
})

test.each([
  [{}, 0, undefined],
  [{ problem: 'offline' }, 3_600_000, 'Offline'],
  [{ problem: 'unanswered', answered: 2 }, 0, 'Only 2 of 45 sources answered'],
  [{ problem: 'unanswered', answered: 0 }, 0, 'No source answered'],
  [{}, 3 * 86_400_000 - 900, 'Your phone’s clock is 3 days behind'],
  [{}, -3_599_000, 'Your phone’s clock is 1 hour ahead'],
  [{}, 45 * 60_000, 'Your phone’s clock is 45 minutes behind']
])('%j with a clock offset of %d ms warns %j', (status, offset, text) => {
  expect(warningOf({ ...WELL, ...status }, offset)?.text).toBe(text)
})

test('the offline time has its day unless that is today', () => {
  const time = new Date(2026, 4, 12, 23, 50).getTime()
  expect([5, 15].map((minutes) => clockTime(time, time + minutes * 60_000))).toEqual(['23:50', 'Tue 12 May, 23:50'])
})
