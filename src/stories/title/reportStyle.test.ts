import { isLivePage, reportStyleOf } from './reportStyle'
import { parseTitle } from './title'

const NEWS = 'Ferry strike halts island crossings'
const parsed = (title) => parseTitle(title, { name: 'Tribune', publisher: 'tribune' })

test.each([
  [NEWS, '/news/1', 1, false],
  [`Exclusive: ${NEWS} - Tribune`, '/news/1', 1, false],
  [NEWS, '/news/videos/1', 0.85, false],
  [`"We are stuck": ${NEWS}`, '/news/1', 0.65, false],
  ['Ferry crews set to strike on Monday', '/news/1', 0.65, false],
  [`Why the ${NEWS}`, '/news/1', 0.4, false],
  [`${NEWS} – in pictures`, '/news/1', 0.4, false],
  [NEWS, '/op-ed/2030/ferry-strike', 0.4, false],
  [NEWS, '/news/live/1', 0.4, true],
  [`DIRECT. ${NEWS}`, '/news/1', 0.4, true]
])('%j at %s has the style %d', (title, path, style, isLive) => {
  const link = `https://tribune.example${path}`
  expect([reportStyleOf(parsed(title), link), isLivePage(parsed(title), link)]).toEqual([style, isLive])
})
