import { textWidth } from './textWidth'
import { joinWords, splitWords } from './words'

test.each([
  ['spaces', 'Ferry talks stall', 'Ferry|talks|stall'],
  ['hyphens, but not in a short prefix or a score', 'Ex-mayor e-mails 2-1', 'Ex-|mayor|e-mails|2-1'],
  ['French punctuation', 'Port : « un succès » ?', 'Port :|« un|succès » ?'],
  ['a dash between words', 'Ferries - the facts', 'Ferries -|the|facts'],
  ['Japanese brackets, stops and small kana', '港で「ショー」、AI船も。', '港|で|「ショー」、|AI|船|も。'],
  ['Chinese beyond the basic plane', '𠮷野家', '𠮷|野|家'],
  ['Korean, which has words', '항구 의회 승인', '항구|의회|승인'],
  ['Thai vowels and tone marks', 'เรือน้ำวัน', 'เรื|อ|น้ำ|วัน'],
  ['stacked Khmer consonants', 'ខ្មែរ', 'ខ្មែ|រ'],
  ['joined emoji', '家族👨‍👩‍👧の日', '家|族|👨‍👩‍👧|の|日']
])('lines break at %s', (_, text, expected) => {
  const words = splitWords(text)
  expect(words.map((word) => word.text).join('|')).toBe(expected)
  expect(joinWords(words)).toBe(text)
})

test('an accent adds no width, however it is encoded', () => {
  expect([textWidth('é'), textWidth('e\u0301')]).toEqual([textWidth('e'), textWidth('e')])
})
