import * as fc from 'fast-check'
import { fitBadge } from './badge'
import { fitLabel } from './label'
import { textWidth } from './textWidth'

const LONG = 'Harbour council approves a second ferry route after months of talks with island residents and local shipping firms'
const SHORT = 'Harbour council approves a ferry'
const fit = (headline, radius, fontScale = 1) => fitLabel(headline, radius, fontScale)
const BADGES = ['12 sources · 25m', '12 sources', '12']
const wordsOf = (text) => text.replaceAll('…', '').split(' ').filter(Boolean)

test('a headline that fits is shown whole, in even lines', () => {
  expect(fit('Harbour council approves a ferry', 110)).toMatchObject({
    lines: ['Harbour council', 'approves a ferry']
  })
})

test('a long headline is cut after a word, on the third line', () => {
  const { lines } = fit(LONG, 60)
  expect(lines).toHaveLength(3)
  expect(lines[2]).toMatch(/\w…$/)
  expect(LONG.startsWith(lines.join(' ').replace('…', ' '))).toBe(true)
})

test('type grows with the bubble and with the system font size', () => {
  const sizes = [fit(SHORT, 50), fit(SHORT, 80), fit(SHORT, 110), fit(SHORT, 110, 1.5)].map(({ fontSize }) => fontSize)
  sizes.slice(1).forEach((size, index) => expect(size).toBeGreaterThan(sizes[index]))
})

test('type shrinks to complete a headline, but a lead keeps 15 pt', () => {
  const whole = fit('Harbour council approves a second ferry route after months of talks with residents', 80)
  expect([whole.lines.join(' ').includes('…'), whole.fontSize < fit(SHORT, 80).fontSize]).toEqual([false, true])
  expect(fit(LONG + LONG, 110).fontSize).toBeGreaterThanOrEqual(15)
})

test('as room runs out the badge gives way, and the words stay', () => {
  const shapes = [70, 46, 39, 29].map((radius) => {
    const label = fit('Oil tops gold as yen sinks and Asian banks rally again on hopes of a cut', radius)
    return [fitBadge(BADGES, label, radius, 1).text, label.lines.length]
  })
  expect(shapes).toEqual([...BADGES, ''].map((text) => [text, 3]))
})

test('a huge system font gives way in a small bubble, so that it still says something', () => {
  expect(fit(LONG, 45, 3).lines.join(' ')).toMatch(/^Harbour council/)
})

test('a word too long for the bubble is skipped, not split', () => {
  expect(fit('Die Hafenverwaltungsgesellschaft plant neue Fähren', 40).lines.join(' ')).toBe('…plant neue Fähren')
  expect(fit('Hafenverwaltungsgesellschaft', 30)).toMatchObject({ lines: [] })
})

test('no comma or dash is left before the ellipsis', () => {
  expect(fit('Ferry talks stall, Hafenverwaltungsgesellschaftsvorstand says', 50).lines.at(-1)).toMatch(/stall…$/)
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
        const label = fit(headline, radius, scale)
        const { lines, fontSize, lineHeight } = label
        const badge = fitBadge(BADGES, label, radius, scale)
        expect(Math.min(fontSize, badge.fontSize)).toBeGreaterThanOrEqual(11)
        expect(lines.length).toBeLessThanOrEqual(3)
        lines.forEach((line, index) => {
          const edge = Math.abs(index - (lines.length - 1) / 2) * lineHeight + fontSize * 0.4
          expect(Math.hypot((textWidth(line) * fontSize) / 2, edge)).toBeLessThan(radius)
        })
        const badgeFoot = lines.length > 0 ? badge.offset + badge.fontSize : badge.fontSize / 2
        if (badge.text) expect(Math.hypot((textWidth(badge.text) * badge.fontSize) / 2, badgeFoot)).toBeLessThan(radius)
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
