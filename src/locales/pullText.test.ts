import { pullText } from './pullText'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))

test.each([
  [{ kind: 'pulled', added: 0, updated: 0 }, 'Nothing new'],
  [{ kind: 'pulled', added: 1, updated: 3 }, '1 new story, 3 stories updated'],
  [{ kind: 'offline' }, 'You’re offline'],
  [{ kind: 'unanswered', answered: 0, total: 4 }, 'No source answered'],
  [{ kind: 'unanswered', answered: 15, total: 50 }, 'Only 15 of 50 sources answered']
])('%j reads %j', (notice, text) => {
  expect(pullText(notice)).toBe(text)
})
