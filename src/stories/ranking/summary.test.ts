import { feed } from '../testing/storyFixtures'
import { TitleReader } from '../text/titleWords'
import { summaryOf } from './summary'

const SENTENCE = 'No boats will sail to the islands until Friday at the earliest, the union said.'
const sourced = (id, summary, fields = {}) => ({
  article: { title: 'Ferry strike halts Valdoria crossings', link: `https://${id}.example/a`, summary, ...fields },
  feed: feed(id, fields)
})
const NONE = [undefined, undefined]

test.each([
  ['its own', SENTENCE, [], [SENTENCE, 'lead']],
  ['its own without a full stop', `${SENTENCE} Talks go on`, [sourced('a', SENTENCE)], [`${SENTENCE} Talks go on`, 'lead']],
  ['its whole sentences if it is cut', `${SENTENCE} Talks with Gov. Maltby are due to…`, [], [SENTENCE, 'lead']],
  ['its own if that is cut in its first sentence', 'No boats will…', [sourced('a', SENTENCE)], ['No boats will…', 'lead']],
  [
    'that of the report nearest to the headline if it has none',
    '',
    [sourced('a', 'Other.', { title: 'Valdoria ferry strike enters third day' }), sourced('b', SENTENCE), sourced('c', '')],
    [SENTENCE, 'b']
  ],
  ['not that of a side angle', '', [sourced('a', SENTENCE, { title: 'Hotels in Valdoria fill up during ferry dispute' })], NONE],
  ['not a column’s', '', [sourced('a', SENTENCE, { title: 'Opinion: Ferry strike halts Valdoria crossings' })], NONE],
  ['not one in another language', '', [sourced('a', SENTENCE, { language: 'fr' })], NONE]
])('the summary is %s', (_, own, others, expected) => {
  const summary = summaryOf(sourced('lead', own), others, new TitleReader())
  expect([summary?.text, summary?.from.feed.id]).toEqual(expected)
})
