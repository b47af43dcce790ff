import { CATALOGUE } from '@/src/feeds/catalogue/catalogue'
import { searchSources } from './sourceSearch'

const found = (query) => searchSources(CATALOGUE, query).map(({ id }) => id)
const idsWhere = (test) => CATALOGUE.filter(test).map(({ id }) => id)

test.each([
  ['new-york-times', ['New York Times', 'the new york times', 'nytimes.com', 'https://www.nytimes.com/']],
  ['financial-times', ['Financial Times']],
  ['south-china-morning-post', ['South China Morning Post', 'scmp']],
  ['der-spiegel', ['Der Spiegel', 'spiegel.de']]
])('every feed of %s is found by %j', (publisher, queries) => {
  const feeds = idsWhere((feed) => feed.publisher === publisher)
  expect(feeds.length).toBeGreaterThan(1)
  for (const query of queries) expect(found(query)).toEqual(feeds)
})

test('a feed is found by its name, its whole address or its country', () => {
  const { id, url } = CATALOGUE.find(({ name }) => name === 'BBC World')
  expect([found('bbc world'), found(url)]).toEqual([[id], expect.arrayContaining([id])])
  expect(found('Côte d’Ivoire')).toEqual(idsWhere(({ country }) => country === 'CI'))
})
