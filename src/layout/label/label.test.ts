import * as fc from 'fast-check'
import { fitLabel } from './label'
import { textWidth } from './textWidth'

const LONG = 'Harbour council approves a second ferry route after months of talks with island residents and local shipping firms'
const fit = (headline, radius, fontScale = 1) => fitLabel({ headline, radius, fontScale, badge: { full: '12 sources', short: '12' } })
const wordsOf = (text) => text.replaceAll('…', '').split(' ').filter(Boolean)

test('a headline that fits is shown whole, in even lines', () => {
  expect(fit('Harbour council approves a ferry', 110)).toMatchObject({
    lines: ['Harbour council', 'approves a ferry'],
    badge: '12 sources'
  })
})

test('a long headline is cut after a word, on the third line', () => {
  const { lines } = fit(LONG, 70)
  expect(lines).toHaveLength(3)
  expect(lines[2]).toMatch(/\w…$/)
  expect(LONG.startsWith(lines.join(' ').replace('…', ' '))).toBe(true)
})

test('type grows with the bubble and with the system font size', () => {
  const sizes = [fit(LONG, 40), fit(LONG, 80), fit(LONG, 110), fit(LONG, 110, 1.5)].map(({ fontSize }) => fontSize)
  sizes.slice(1).forEach((size, index) => expect(size).toBeGreaterThan(sizes[index]))
})

test('as room runs out the badge shrinks to its number, then lines drop', () => {
  const shapes = [60, 40, 29].map((radius) => fit('Oil tops gold as yen sinks and Asian banks rally again', radius))
  expect(shapes.map(({ badge, lines }) => [badge, lines.length])).toEqual([
    ['12 sources', 3],
    ['12', 3],
    ['12', 2]
  ])
})

test('a huge system font gives way in a small bubble, so that it still says something', () => {
  expect(fit(LONG, 45, 3).lines.join(' ')).toMatch(/^Harbour council/)
})

test('a word too long for the bubble is skipped, not split', () => {
  expect(fit('Die Hafenverwaltungsgesellschaft plant neue Fähren', 40).lines.join(' ')).toBe('…plant neue Fähren')
  expect(fit('Hafenverwaltungsgesellschaft', 30)).toMatchObject({ lines: [], badge: '12' })
})

test('no comma or dash is left before the ellipsis', () => {
  expect(fit('Ferry talks stall, Hafenverwaltungsgesellschaft says', 40).lines.at(-1)).toMatch(/stall…$/)
})

test.each([
  ['مجلس الميناء يوافق على خط جديد للعبارات', 'rtl'],
  ['ACME משיקה קו מעבורות חדש בנמל', 'rtl'],
  ['Harbour names its new ferry שלום', 'ltr'],
  ['港の議会が新しい航路を承認', 'ltr']
])('%s runs %s, and so does each of its lines', (headline, direction) => {
  const label = fit(headline, 70)
  expect(label.direction).toBe(direction)
  expect(label.lines.map((line) => /^[\u200f\u0590-\u06ff]/.test(line))).toEqual(label.lines.map(() => direction === 'rtl'))
})

const anyWord = fc.stringMatching(/^[a-zA-Zéжш]{1,14}$/)
const anyRadius = fc.double({ min: 28, max: 110, noNaN: true })
const anyScale = fc.double({ min: 0.8, max: 3.2, noNaN: true })
const anyHeadline = fc.array(anyWord, { maxLength: 30, size: 'max' }).map((words) => words.join(' '))
const SEEDED = { seed: 4, numRuns: 500 }

test('any label is readable and inside its circle', () => {
  fc.assert(
    fc.property(
      fc.oneof(anyHeadline, fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' })),
      anyRadius,
      anyScale,
      (headline, radius, scale) => {
        const { lines, fontSize, lineHeight, top, gap, badgeFontSize, badgeWidth, badgeHeight } = fit(headline, radius, scale)
        expect(Math.min(fontSize, badgeFontSize)).toBeGreaterThanOrEqual(11)
        expect(lines.length).toBeLessThanOrEqual(3)
        lines.forEach((line, index) => {
          const edge = Math.abs(top + (index + 0.5) * lineHeight - radius) + lineHeight / 2
          expect(Math.hypot((textWidth(line) * fontSize) / 2, edge)).toBeLessThan(radius)
        })
        const badgeMiddle = top + lines.length * lineHeight + gap + badgeHeight / 2 - radius
        expect(Math.hypot((badgeWidth - badgeHeight) / 2, badgeMiddle) + badgeHeight / 2).toBeLessThan(radius)
      }
    ),
    SEEDED
  )
})

test('any label is an unbroken run of whole words, with an ellipsis wherever some are left out', () => {
  fc.assert(
    fc.property(anyHeadline, anyRadius, anyScale, (headline, radius, scale) => {
      const shown = fit(headline, radius, scale).lines.join(' ')
      fc.pre(shown !== '')
      expect(headline).toMatch(
        new RegExp(`^${shown.startsWith('…') ? '.+ ' : ''}${wordsOf(shown).join(' ')}${shown.endsWith('…') ? ' .+' : ''}$`)
      )
    }),
    SEEDED
  )
})
