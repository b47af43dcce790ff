import { cleanAddress, isSameFeed } from './address'

test.each([
  'https://gazette.example/RSS?feed=rss2',
  '  https://gazette.example/RSS?feed=rss2\n',
  'HTTPS://Gazette.EXAMPLE/RSS?feed=rss2',
  'gazette.example/RSS?feed=rss2',
  'feed://gazette.example/RSS?feed=rss2',
  'FEED:https://gazette.example/RSS?feed=rss2',
  '//gazette.example/RSS?feed=rss2',
  'gazette.example:443/RSS?feed=rss2#top',
  '\u200ehttps://gazette.example/RSS?feed=rss2\u00a0'
])('%j is the clean address', (typed) => {
  expect(cleanAddress(typed)).toEqual({ url: 'https://gazette.example/RSS?feed=rss2' })
})

test('a port is not taken for a scheme', () => {
  expect(cleanAddress('localhost:8443/rss')).toEqual({ url: 'https://localhost:8443/rss' })
})

test.each([
  [' ', 'empty'],
  ['http://gazette.example/rss', 'not-https'],
  ['HTTP://gazette.example/rss', 'not-https'],
  ['feed:http://gazette.example/rss', 'not-https'],
  ['javascript:alert(1)', 'not-https'],
  ['gazette', 'malformed'],
  ['the gazette.example', 'malformed'],
  ['https://', 'malformed'],
  ['https://gazette..example/', 'malformed'],
  ['desk@gazette.example', 'malformed']
])('%j is refused as %s', (typed, problem) => {
  expect(cleanAddress(typed)).toEqual({ problem })
})

test.each([
  ['http://WWW.gazette.example/rss/?id=1#top', true],
  ['https://gazette.example/rss?utm_source=mail&id=1', true],
  ['https://gazette.example/rss?id=2', false],
  ['https://gazette.example/RSS?id=1', false],
  ['https://sport.gazette.example/rss?id=1', false]
])('%s is the same feed: %s', (url, same) => {
  expect(isSameFeed(url, 'https://gazette.example/rss?id=1')).toBe(same)
})
