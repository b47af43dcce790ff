import * as fc from 'fast-check'
import { canonicalLink, isWebLink, resolveLink } from './links'

test.each([
  ['HTTPS://Gazette.Example:443', 'https://gazette.example/'],
  ['http://gazette.example:8080/A/../B', 'http://gazette.example:8080/B'],
  ['https://gazette.example/café au lait?q=%20', 'https://gazette.example/caf%C3%A9%20au%20lait?q=%20']
])('%s is spelt %s', (link, canonical) => {
  expect(canonicalLink(link)).toBe(canonical)
})

test.each([
  ['?UTM_Source=a&id=1&ns_mchannel=b&p=2&WT.mc_id=c', '?id=1&p=2'],
  ['?CMP=a&ito=1&maca=b&gclid=c', ''],
  ['?src=rss&mod=rss_world&from=feed', ''],
  ['?src=archive&source=anatomy&ref=42&cid=7', '?src=archive&source=anatomy&ref=42&cid=7'],
  ['?rss', ''],
  ['?', ''],
  ['#ref=rss', ''],
  ['#tk.rss_all', ''],
  ['?utm_medium=a#post-12', '#post-12'],
  ['#/story?id=1', '#/story?id=1']
])('the ending %s becomes "%s"', (ending, kept) => {
  expect(canonicalLink(`https://gazette.example/a${ending}`)).toBe(`https://gazette.example/a${kept}`)
})

test.each([
  'javascript:alert(1)//https://gazette.example/',
  'file:///a',
  'intent://gazette.example/',
  ' https://gazette.example/',
  'https://',
  'https://gazette.example@other.example/',
  `https://gazette.example/${'a'.repeat(2048)}`
])('%.50s is no web link', (link) => {
  expect([isWebLink(link), canonicalLink(link)]).toEqual([false, null])
})

test('references resolve as the URL standard says', () => {
  const base = 'https://gazette.example/a/b/feed.xml?x=1'
  const path = fc.array(fc.constantFrom('c', 'd.html', '.', '..', 'é'), { maxLength: 5 }).map((segments) => segments.join('/'))
  const reference = fc.tuple(fc.constantFrom('', '/', '//other.example/'), path, fc.constantFrom('', '?id=2', '#part'))
  fc.assert(
    fc.property(reference, (parts) => {
      fc.pre(parts.join('') !== '')
      expect(canonicalLink(resolveLink(parts.join(''), base))).toBe(new URL(parts.join(''), base).href)
    }),
    { seed: 1, numRuns: 500 }
  )
})

test('a canonical link is its own canonical link', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
      const link = canonicalLink(url)
      expect(canonicalLink(link)).toBe(link)
    }),
    { seed: 1, numRuns: 300 }
  )
})
