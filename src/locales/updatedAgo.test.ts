import { updatedAgo } from './updatedAgo'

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
