import { reportStyleOf } from './reportStyle'
import { parseTitle } from './title'

const NEWS = 'Ferry strike halts island crossings'
const parsed = (title) => parseTitle(title, { name: 'Tribune', publisher: 'tribune', url: 'https://tribune.example/rss' })

test.each([
  [NEWS, '/news/1', 1],
  [`Exclusive: ${NEWS} - Tribune`, '/news/1', 1],
  [NEWS, '/news/videos/1', 0.85],
  [`"We are stuck": ${NEWS}`, '/news/1', 0.65],
  ['Ferry crews set to strike on Monday', '/news/1', 0.65],
  ['Coastguard attempts to board ferry', '/news/1', 0.65],
  ['Minister moves to end ferry strike', '/news/1', 0.65],
  ['Attempt to refloat ferry fails', '/news/1', 1],
  ['Skipper jailed for trying to sink ferry', '/news/1', 1],
  [`Why the ${NEWS}`, '/news/1', 0.4],
  [`${NEWS} – in pictures`, '/news/1', 0.4],
  [NEWS, '/op-ed/2030/ferry-strike', 0.4],
  [NEWS, '/news/live/1', 0.4],
  [`DIRECT. ${NEWS}`, '/news/1', 0.4]
])('%j at %s has the style %d', (title, path, style) => {
  const link = `https://tribune.example${path}`
  expect(reportStyleOf(parsed(title), link)).toBe(style)
})
