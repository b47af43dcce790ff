import { feed } from '../testing/storyFixtures'
import { summaryOf } from './summary'

const SENTENCE = 'No boats will sail to the islands until Friday at the earliest, the union said.'
const sourced = (id, summary, fields = {}) => ({
  article: { title: 'Ferry strike halts crossings', link: `https://${id}.example/a`, summary, ...fields },
  feed: feed(id, fields)
})

test.each([
  ['its own if that is whole', SENTENCE, [], [SENTENCE, 'lead']],
  ['its whole sentences if it is cut', `${SENTENCE} Talks with Gov. Maltby are due to…`, [], [SENTENCE, 'lead']],
  ['another report’s if it has no whole sentence', 'No boats will…', [sourced('a', ''), sourced('b', SENTENCE)], [SENTENCE, 'b']],
  [
    'its own cut one before a column’s or a foreign one',
    'No boats will…',
    [sourced('a', SENTENCE, { title: 'Opinion: shame' }), sourced('b', SENTENCE, { language: 'fr' })],
    ['No boats will…', 'lead']
  ],
  ['none if there is none', '', [sourced('a', '')], [undefined, undefined]]
])('the summary is %s', (_, own, others, expected) => {
  const summary = summaryOf(sourced('lead', own), others)
  expect([summary?.text, summary?.from.feed.id]).toEqual(expected)
})
