import * as fc from 'fast-check'
import { toRss } from './testing/rss'
import { isWebLink } from './links/links'
import { parseFeed } from './parser'
import { damagedFeed } from './testing/damage'
import { FEED_CASES, PAGE, rss } from './testing/feedCases'
import { parse } from './testing/parseAll'

test.each(FEED_CASES)('reads %s', (_, feed, items) => {
  expect(parse(feed).items).toMatchObject(items)
})

test.each([
  ['RSS', '<rss><channel><image><title>Logo</title></image><title>Gazette</title><language>fr_CA</language></channel></rss>', 'rss', 'fr'],
  ['RDF', '<rdf:RDF><channel><title>Gazette</title><dc:language>DE</dc:language></channel></rdf:RDF>', 'rss', 'de'],
  ['Atom', '<feed xml:lang="pt-BR"><title>Gazette</title></feed>', 'atom', 'pt'],
  ['vague', '<rss><channel><title>Gazette</title><language>Estonian</language></channel></rss>', 'rss', null]
])('an empty %s feed is a feed, with its title and language', (_, feed, kind, language) => {
  expect(parse(feed)).toEqual({ kind, title: 'Gazette', language, items: [], isWhole: true })
})

test("an item's date is read in its feed's language", () => {
  const feed = rss(`<title>A</title><link>${PAGE}</link><pubDate>09/04/2026</pubDate>`).replace('<item>', '<language>es</language><item>')
  expect(parse(feed).items[0].publishedAt).toBe(Date.UTC(2026, 3, 9))
})

test.each([
  ['nothing', ''],
  ['JSON', '{"items":[]}'],
  ['a page that shows a feed', `<!doctype html><html><body>${rss(`<title>A</title><link>${PAGE}</link>`)}</body></html>`],
  ['a sitemap', `<urlset><url><loc>${PAGE}</loc></url></urlset>`],
  ['RDF that is no feed', '<rdf:RDF><rdf:Description/></rdf:RDF>'],
  ['a feed cut short before its first item', '<rss><channel><title>Gazette</title>']
])('%s is not a feed', (_, text) => {
  expect(parse(text)).toBeNull()
})

test.each(['<', '<a>', '</a>', '<!--x-->', '<item></item>'])('a long run of %s is read in many steps', (piece) => {
  expect([...parseFeed(rss(piece.repeat(50_000)), PAGE)].length).toBeGreaterThan(200)
})

test('what the RSS writer wrote is read back', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aZ9é新🐟&>"\'[]'), minLength: 1, maxLength: 8 })
  const line = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '))
  const item = fc.record({
    title: line.map((text) => `Title ${text}`),
    link: fc.nat().map((id) => `${PAGE}?id=${id}&page=2`),
    summary: line.map((text) => `Summary ${text}`),
    publishedAt: fc.option(fc.integer({ min: 1e9, max: 2e9 }).map((seconds) => seconds * 1000)),
    categories: fc.array(line, { maxLength: 3 })
  })
  fc.assert(
    fc.property(line, fc.array(item), (title, items) => {
      expect(parse(toRss(title, items))).toEqual({ kind: 'rss', title, language: null, items, isWhole: true })
    }),
    { seed: 1 }
  )
})

test('a feed cut anywhere gives its whole items and no others', () => {
  const items = [1, 2, 3].map((id) => ({ title: `Story ${id}`, link: `${PAGE}/${id}`, summary: 'More', publishedAt: null, categories: [] }))
  const feed = toRss('Gazette', items)
  for (let length = 0; length <= feed.length; length++) {
    const start = feed.slice(0, length)
    expect(parse(start)?.items ?? []).toEqual(items.slice(0, start.split('</item>').length - 1))
    expect(parse(start)?.isWhole ?? false).toBe(start.includes('</rss>'))
  }
})

test('damaged feeds never throw, and give only tidy items', () => {
  const isTidy = (text) => text.length <= 300 && text === text.trim() && !/[\0-\x1f]| {2}/.test(text)
  const isSound = ({ title, link, summary, publishedAt, categories }) =>
    title !== '' &&
    [title, summary, ...categories].every(isTidy) &&
    isWebLink(link) &&
    (publishedAt === null || Number.isInteger(publishedAt))
  fc.assert(
    fc.property(damagedFeed, (feed) => (parse(feed)?.items ?? []).every(isSound)),
    { seed: 1, numRuns: 10_000 }
  )
})
