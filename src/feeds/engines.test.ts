import * as fc from 'fast-check'
import { hermesMissing, runOnHermes, runOnNode } from '@/tools/bench/hermes'
import { damagedFeed } from './testing/damage'
import { DATE_CASES } from './testing/dateCases'
import { FEED_CASES, PAGE, rss } from './testing/feedCases'
import { main } from './testing/parseAll'

const name = 'Hermes reads feeds as Node does'

if (hermesMissing) test.skip(`${name}: ${hermesMissing}`, () => {})
else {
  test(name, () => {
    const feeds = [
      ...FEED_CASES.map(([, feed]) => feed),
      ...DATE_CASES.map(([written]) => rss(`<title>A</title><link>${PAGE}</link><pubDate>${written}</pubDate>`)),
      ...fc.sample(damagedFeed, { seed: 2, numRuns: 2000 })
    ]
    expect(runOnHermes(require.resolve('./testing/parseAll'), feeds)).toEqual(main(feeds))
  })
}

test('what was read does not keep its feed in memory on V8', () => {
  const text = 'Long enough to be a slice'
  const feed = rss(
    `<title>${text}</title><link>${PAGE}?utm_source=a&id=12345678901234</link><summary>${text}</summary><category>${text}</category>`
  )
  expect(runOnNode(require.resolve('./testing/keepItems'), feed)).toBeLessThan(0.9)
})
