import { noticeText } from './noticeText'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))

test.each([
  [{ added: 0, updated: 0 }, 'Nothing new'],
  [{ added: 1, updated: 3 }, '1 new story, 3 stories updated']
])('a pull that brought %j reads %j', (counts, text) => {
  expect(noticeText({ kind: 'pulled', ...counts })).toBe(text)
})
