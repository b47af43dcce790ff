import { articleTimeText, timeSpanText } from './storyText'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))

const at = (hour) => new Date(2026, 4, 12, hour).getTime()
const article = (hour, fields = {}) => ({ publishedAt: at(hour), fetchedAt: at(11), timeUnknown: false, ...fields })

test.each([
  [article(9), 'today at 09:00'],
  [article(11), 'first seen today at 11:00'],
  [article(11, { timeUnknown: true }), 'undated']
])('%j reads %j', (one, text) => {
  expect(articleTimeText(one, at(12))).toBe(text)
})

test('a story’s first and latest times leave out the app’s own', () => {
  const spanOf = (...hours) =>
    timeSpanText(
      hours.map((hour) => ({ article: article(hour) })),
      at(12)
    )
  expect([spanOf(7, 9, 11), spanOf(7, 11)]).toEqual(['First reported today at 07:00 · latest today at 09:00', ''])
})
