import { withoutLabels } from './titleLabels'

const NEWS = 'Ferry strike halts island crossings'

test.each([
  `Watch: ${NEWS}`,
  `Live updates: ${NEWS}`,
  `WATCH LIVE: ${NEWS}`,
  `[Video] ${NEWS}`,
  `EN DIRECT. ${NEWS}`,
  `${NEWS} – latest updates`,
  `${NEWS} – business live`,
  `${NEWS}. Here's what to know.`,
  `${NEWS} [WIDEO]`,
  `${NEWS} | First Thing`,
  `${NEWS} - The Harbour Gazette`
])('%j loses its label', (title) => {
  expect(withoutLabels(title)).toBe(NEWS)
})

test.each([
  `Opinion: ${NEWS}`,
  `${NEWS} | Opinion`,
  `${NEWS} – but only until Friday`,
  `${NEWS}: officials`,
  `Valdoria: ${NEWS}`,
  'Live music returns to the harbour after ten years',
  'Ferry Strike Halts Island Crossings - And Nobody Noticed'
])('%j keeps what it says', (title) => {
  expect(withoutLabels(title)).toBe(title)
})
